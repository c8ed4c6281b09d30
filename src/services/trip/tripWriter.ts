import { Mutex } from 'async-mutex';

import type { Trip, TripPoint } from '../../database/entities';
import type { SqlExecutor } from '../../database/sqlConnection';
import { deleteTripCheckpoint, saveTripCheckpoint } from '../../database/tripCheckpointRepository';
import { deleteTripPointsFrom, insertTripPoints } from '../../database/tripPointRepository';
import { deleteTrip, saveTripProgress } from '../../database/tripRepository';
import type { CancelTimer } from '../clock/clock';
import type { ServiceContext } from '../serviceContext';

import type { OpenTrip } from './openTrip';

const RETRY_INTERVAL_MS = 4000;

/** What a new process needs to continue a trip. It is stored as JSON, so a change of its shape needs a migration. */
export interface TripCheckpoint {
  openTrip: OpenTrip;
  /** The moment of the checkpoint, on the trip's timeline and by the phone's clock. */
  tripTimeMs: number;
  phoneTimeMs: number;
}

/** `points` are those that no earlier change has carried. */
type TripChange =
  | { kind: 'progress'; trip: Trip; points: TripPoint[]; checkpoint: TripCheckpoint }
  | { kind: 'finish'; trip: Trip; points: TripPoint[] }
  | { kind: 'discard'; trip: Trip; points: TripPoint[] };

export interface TripWriter {
  /** Resolves to false when the write failed. The change is then kept in memory and retried. */
  writeChange: (change: TripChange) => Promise<boolean>;
  /** Resolves when no write is in progress. */
  waitUntilIdle: () => Promise<void>;
  /** Abandons the changes that are not being written yet. */
  dispose: () => void;
}

async function applyChange(transaction: SqlExecutor, change: TripChange): Promise<void> {
  const { trip } = change;
  if (change.kind === 'discard') return deleteTrip(transaction, trip.id);
  // A trip that ends at its last movement has fewer points than were recorded.
  const points = change.points.filter((point) => point.pointIndex < trip.pointCount);
  await saveTripProgress(transaction, trip);
  await deleteTripPointsFrom(transaction, trip.id, points[0]?.pointIndex ?? trip.pointCount);
  await insertTripPoints(transaction, trip.id, points);
  if (change.kind === 'progress') return saveTripCheckpoint(transaction, trip.id, change.checkpoint);
  return deleteTripCheckpoint(transaction, trip.id);
}

/** Writes points, figures and the checkpoint in one transaction, so that they always agree. */
export function createTripWriter({ clock, database, dataChanges, liveStore, reportError }: ServiceContext): TripWriter {
  const mutex = new Mutex();
  const pendingChanges = new Map<string, TripChange>();
  let cancelRetry: CancelTimer | undefined;
  let isDisposed = false;

  function handleFailure(error: unknown): void {
    if (!liveStore.getState().hasWriteFailure) reportError(error);
    liveStore.setState({ hasWriteFailure: true });
    cancelRetry = clock.setTimer(() => void mutex.runExclusive(writePendingChanges), RETRY_INTERVAL_MS);
  }

  async function writePendingChanges(): Promise<boolean> {
    if (isDisposed) return false;
    cancelRetry?.();
    const changes = [...pendingChanges.values()];
    try {
      await database.write(async (transaction) => {
        for (const change of changes) await applyChange(transaction, change);
      });
    } catch (error) {
      handleFailure(error);
      return false;
    }
    pendingChanges.clear();
    if (liveStore.getState().hasWriteFailure) liveStore.setState({ hasWriteFailure: false });
    if (changes.some((change) => change.kind === 'finish')) dataChanges.emit('trips');
    return true;
  }

  return {
    writeChange: (change) =>
      mutex.runExclusive(() => {
        const unwrittenPoints = pendingChanges.get(change.trip.id)?.points ?? [];
        pendingChanges.set(change.trip.id, { ...change, points: unwrittenPoints.concat(change.points) });
        return writePendingChanges();
      }),
    waitUntilIdle: () => mutex.waitForUnlock(),
    dispose() {
      isDisposed = true;
    },
  };
}
