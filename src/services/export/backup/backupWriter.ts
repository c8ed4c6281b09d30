import { Gzip } from 'fflate';

import { getVehicleAdapter } from '../../../database/adapterRepository';
import { getLogSummary, listFinishedTripIds } from '../../../database/backupRepository';
import { getLimiterConfig } from '../../../database/limiterRepository';
import type { SqlReader } from '../../../database/sqlConnection';
import { getTrip } from '../../../database/tripRepository';
import { listVehicles } from '../../../database/vehicleRepository';
import type { ServiceContext } from '../../serviceContext';
import type { CompleteStep } from '../operation';
import type { FileWriter } from '../outputFile';
import { forEachPointPage } from '../pointPages';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  encodePoint,
  headerSchema,
  tripSchema,
  type BackupVehicle,
} from './backupSchema';

/** Compression runs in JavaScript, so the fastest level is used. */
const COMPRESSION_LEVEL = 1;

async function listBackupVehicles(reader: SqlReader): Promise<BackupVehicle[]> {
  const vehicles: BackupVehicle[] = [];
  for (const vehicle of await listVehicles(reader)) {
    const limiterConfig = await getLimiterConfig(reader, vehicle.id);
    vehicles.push({ ...vehicle, limiterConfig, adapter: await getVehicleAdapter(reader, vehicle.id) });
  }
  return vehicles;
}

/** Writes gzip-compressed JSON Lines: the header, then each finished trip followed by its pages of points. */
export async function writeBackup(
  { clock, database, settingsStore }: ServiceContext,
  writer: FileWriter,
  completeStep: CompleteStep,
): Promise<void> {
  const encoder = new TextEncoder();
  const gzip = new Gzip({ level: COMPRESSION_LEVEL }, (bytes) => writer.writeBytes(bytes));
  const writeRecord = (record: unknown): void => gzip.push(encoder.encode(`${JSON.stringify(record)}\n`));

  // One transaction, so that a trip that finishes meanwhile is either in both the summary and the list, or in neither.
  const { tripIds, ...content } = await database.write(async (transaction) => ({
    tripIds: await listFinishedTripIds(transaction),
    log: await getLogSummary(transaction),
    vehicles: await listBackupVehicles(transaction),
  }));
  const signature = { format: BACKUP_FORMAT, version: BACKUP_VERSION };
  // Parsing drops the derived fields, and fails now rather than on the day of the restore.
  writeRecord(
    headerSchema.parse({
      ...signature,
      ...content,
      createdAtMs: clock.getTimeMs(),
      settings: settingsStore.getState(),
    }),
  );

  for (const [tripIndex, tripId] of tripIds.entries()) {
    const trip = tripSchema.parse(await getTrip(database, tripId));
    writeRecord(trip);
    await forEachPointPage(database, trip, (points, tripFraction) => {
      writeRecord(points.map(encodePoint));
      return completeStep((tripIndex + tripFraction) / tripIds.length);
    });
  }
  gzip.push(new Uint8Array(), true);
}
