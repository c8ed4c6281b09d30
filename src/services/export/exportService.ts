import { Mutex } from 'async-mutex';

import type { Vehicle } from '../../database/entities';
import type { DateRange, VehicleFilter } from '../../database/tripFilter';
import { getTrip } from '../../database/tripRepository';
import { getLocalDate } from '../../utils/localDate';
import type { Service, ServiceContext } from '../serviceContext';

import { createBackupReader } from './backup/backupReader';
import type { BackupHeader } from './backup/backupSchema';
import { writeBackup } from './backup/backupWriter';
import { restoreBackup, type RestoreResult } from './backup/restore';
import { writeMileageReport } from './csv/mileageReport';
import { writeTripCsv } from './csv/tripCsv';
import type { ExportDependencies, Files, InputFile } from './files';
import { importGpxFiles, type ImportResult } from './gpx/gpxBatchImport';
import { writeTripGpx } from './gpx/gpxWriter';
import { readInputFile } from './inputFile';
import { createStepHandler, type CompleteStep, type OperationOptions } from './operation';
import { writeOutputFile, type ShareableFile } from './outputFile';
import { deleteStagedTrips } from './stagedTrips';

export type { ExportDependencies };

const TRIP_WRITERS = { gpx: writeTripGpx, csv: writeTripCsv };

export type TripFileFormat = keyof typeof TRIP_WRITERS;

interface MileageFilter {
  vehicle: VehicleFilter;
  dateRange: DateRange;
}

/**
 * Operations run one at a time. Except for the import, which reports both in its result, they reject with an
 * `OperationCancelledError` after a cancellation and with an `InputFileError` for a refused file.
 */
export interface ExportService extends Service, Pick<Files, 'pickFiles'> {
  exportTrip: (tripId: string, format: TripFileFormat, options?: OperationOptions) => Promise<ShareableFile>;
  exportMileageReport: (filter: MileageFilter, options?: OperationOptions) => Promise<ShareableFile>;
  exportBackup: (options?: OperationOptions) => Promise<ShareableFile>;
  /** Reads only the start of the file: damage further on is found by `restoreBackup`. */
  readBackupHeader: (file: InputFile, options?: OperationOptions) => Promise<BackupHeader>;
  /** Rejects while a trip is open. */
  restoreBackup: (file: InputFile, options?: OperationOptions) => Promise<RestoreResult>;
  importGpxFiles: (files: InputFile[], vehicle: Vehicle, options?: OperationOptions) => Promise<ImportResult>;
}

export function createExportService(context: ServiceContext, dependencies: ExportDependencies): ExportService {
  const { clock, database, liveStore, reportError, translate } = context;
  const { files, yieldToEventLoop } = dependencies;
  const mutex = new Mutex();

  function runOperation<Result>(
    options: OperationOptions | undefined,
    operation: (completeStep: CompleteStep) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(() => operation(createStepHandler(options ?? {}, yieldToEventLoop)));
  }

  /** Shared files are deleted only now, because the receiving app may read one long after the share sheet has closed. */
  async function deleteLeftovers(): Promise<void> {
    await deleteStagedTrips(database);
    files.deleteTemporaryFiles();
  }

  return {
    start: () => mutex.runExclusive(deleteLeftovers).catch(reportError),
    dispose: () => mutex.cancel(),
    pickFiles: files.pickFiles,
    exportTrip: (tripId, format, options) =>
      runOperation(options, async (completeStep) => {
        const trip = await getTrip(database, tripId);
        if (!trip) throw new Error(`Cannot export tripId=${tripId}: no such trip.`);
        return writeOutputFile(files, `${trip.localStartDate} ${trip.title}`, format, (writer) =>
          TRIP_WRITERS[format](context, trip, writer, completeStep),
        );
      }),
    exportMileageReport: (filter, options) =>
      runOperation(options, (completeStep) =>
        writeOutputFile(files, translate('data.mileage.fileName', { ...filter.dateRange }), 'csv', (writer) =>
          writeMileageReport(context, filter, writer, completeStep),
        ),
      ),
    exportBackup: (options) =>
      runOperation(options, (completeStep) => {
        const nowMs = clock.getTimeMs();
        const date = getLocalDate(nowMs, clock.getUtcOffsetMinutes(nowMs));
        return writeOutputFile(files, translate('data.backup.fileName', { date }), 'backup', (writer) =>
          writeBackup(context, writer, completeStep),
        );
      }),
    readBackupHeader: (file, options) =>
      runOperation(options, (completeStep) =>
        readInputFile(file, async (reader) => {
          await completeStep(0);
          return createBackupReader(reader).header;
        }),
      ),
    restoreBackup: (file, options) =>
      runOperation(options, (completeStep) => {
        const { trip } = liveStore.getState();
        if (trip) throw new Error(`Cannot restore a backup: tripId=${trip.id} is open.`);
        return readInputFile(file, (reader) => restoreBackup(context, createBackupReader(reader), completeStep));
      }),
    importGpxFiles: (inputFiles, vehicle, options) =>
      runOperation(options, (completeStep) => importGpxFiles(context, inputFiles, vehicle, completeStep)),
  };
}
