import type { Trip, TripPoint } from '../../database/entities';
import type { SqlReader } from '../../database/sqlConnection';
import { listTripPoints } from '../../database/tripPointRepository';

/** The work between two yields. It bounds both the memory in use and the delay of a location event. */
const POINTS_PER_STEP = 500;

/** Passes the trip's points to `handlePage` in order, one page at a time, with the fraction of the trip read so far. */
export async function forEachPointPage(
  reader: SqlReader,
  trip: Pick<Trip, 'id' | 'pointCount'>,
  handlePage: (points: TripPoint[], fraction: number) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < trip.pointCount; startIndex += POINTS_PER_STEP) {
    const points = await listTripPoints(reader, trip.id, startIndex, POINTS_PER_STEP);
    const expectedCount = Math.min(POINTS_PER_STEP, trip.pointCount - startIndex);
    if (points.length !== expectedCount) {
      throw new Error(
        `tripId=${trip.id} has ${points.length} points at index ${startIndex}; expected ${expectedCount}.`,
      );
    }
    await handlePage(points, (startIndex + points.length) / trip.pointCount);
  }
}
