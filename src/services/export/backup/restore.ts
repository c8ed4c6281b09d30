import { getLogSummary } from '../../../database/backupRepository';
import { assignTrips, hasTrip, publishStagedTrips } from '../../../database/importRepository';
import { insertTripPoints } from '../../../database/tripPointRepository';
import { insertTrip } from '../../../database/tripRepository';
import type { ServiceContext } from '../../serviceContext';
import { InputFileError } from '../inputFileError';
import type { CompleteStep } from '../operation';
import { runStaged } from '../stagedTrips';

import type { BackupReader } from './backupReader';
import { pointPageSchema, tripSchema, type BackupTrip } from './backupSchema';
import { restoreVehicles } from './restoreVehicles';

export interface RestoreResult {
  addedTripCount: number;
  /** The backup's trips that the log already had. */
  existingTripCount: number;
  addedVehicleCount: number;
  hasRestoredSettings: boolean;
}

type StagedTrip = Pick<BackupTrip, 'id' | 'vehicleId'>;

/** Reads the next trip with its points, and stages it unless the log has it. */
async function stageNextTrip(
  { database }: ServiceContext,
  backup: BackupReader,
  completeStep: CompleteStep,
): Promise<StagedTrip | null> {
  const trip = backup.readRecord(tripSchema);
  const isMissing = !(await hasTrip(database, trip));
  if (isMissing) {
    // The vehicle is assigned at the end, because it may not exist before then.
    await database.write((transaction) =>
      insertTrip(transaction, { ...trip, vehicleId: null, state: 'importing', pauseReason: null }),
    );
  }
  for (let readCount = 0; readCount < trip.pointCount;) {
    const points = backup.readRecord(pointPageSchema);
    if (points.some((point, index) => point.pointIndex !== readCount + index)) {
      throw new InputFileError(
        { kind: 'damagedBackup' },
        `The point indexes of tripId=${trip.id} are not consecutive.`,
      );
    }
    if (isMissing) await database.write((transaction) => insertTripPoints(transaction, trip.id, points));
    readCount += points.length;
    await completeStep(backup.getReadFraction());
  }
  return isMissing ? { id: trip.id, vehicleId: trip.vehicleId } : null;
}

/** Adds what the phone lacks, or nothing at all. The settings are applied only while the log has no trips. */
export function restoreBackup(
  context: ServiceContext,
  backup: BackupReader,
  completeStep: CompleteStep,
): Promise<RestoreResult> {
  const { createId, database, dataChanges, liveStore, settingsStore } = context;
  const { log, settings, vehicles } = backup.header;

  return runStaged(context, async () => {
    const stagedTrips: StagedTrip[] = [];
    for (let tripIndex = 0; tripIndex < log.tripCount; tripIndex += 1) {
      const trip = await stageNextTrip(context, backup, completeStep);
      if (trip) stagedTrips.push(trip);
    }
    backup.verifyEnd();
    await completeStep(1);

    const { localIds, addedCount, wasLogEmpty } = await database.write(async (transaction) => {
      const { tripCount } = await getLogSummary(transaction);
      const restoredVehicles = await restoreVehicles(transaction, vehicles, createId);
      for (const [backupId, localId] of restoredVehicles.localIds) {
        const tripIds = stagedTrips.filter((trip) => trip.vehicleId === backupId).map((trip) => trip.id);
        await assignTrips(transaction, tripIds, localId);
      }
      await publishStagedTrips(transaction);
      return { ...restoredVehicles, wasLogEmpty: tripCount === 0 };
    });

    // A trip can start by itself during the restore, and its vehicle must then stay the active one.
    const hasRestoredSettings = wasLogEmpty && !liveStore.getState().trip;
    if (hasRestoredSettings) {
      const activeVehicleId = localIds.get(settings.activeVehicleId ?? '') ?? null;
      await settingsStore.saveSettings({ ...settings, activeVehicleId }).catch(context.reportError);
    }
    dataChanges.emit('vehicles');
    dataChanges.emit('trips');
    return {
      addedTripCount: stagedTrips.length,
      existingTripCount: log.tripCount - stagedTrips.length,
      addedVehicleCount: addedCount,
      hasRestoredSettings,
    };
  });
}
