import type { Database } from '../../database/database';
import { deleteLastPoints, listStagedTripIds } from '../../database/importRepository';
import { deleteTrip } from '../../database/tripRepository';
import type { ServiceContext } from '../serviceContext';

const POINTS_PER_DELETE = 20_000;

/** Uses several transactions for a long trip, so that the recorder's writes never wait long. */
export async function deleteStagedTrip(database: Database, tripId: string): Promise<void> {
  let remainingCount: number;
  do {
    remainingCount = await database.write(async (transaction) => {
      const pointCount = await deleteLastPoints(transaction, tripId, POINTS_PER_DELETE);
      if (pointCount === 0) await deleteTrip(transaction, tripId);
      return pointCount;
    });
  } while (remainingCount > 0);
}

export async function deleteStagedTrips(database: Database): Promise<void> {
  for (const tripId of await listStagedTripIds(database)) await deleteStagedTrip(database, tripId);
}

/**
 * Makes `operation` all or nothing without one long transaction, which would block the recorder. It writes its trips
 * in the `importing` state, where no screen shows them, and publishes them in one last transaction.
 * Operations must not overlap, because each one treats every staged trip as its own.
 */
export async function runStaged<Result>(
  { database, reportError }: ServiceContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  await deleteStagedTrips(database);
  try {
    return await operation();
  } catch (error) {
    await deleteStagedTrips(database).catch(reportError);
    throw error;
  }
}
