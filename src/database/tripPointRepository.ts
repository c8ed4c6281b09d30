import type { TripPoint } from './entities';
import { createPlaceholders, getFirstRow, type SqlExecutor, type SqlReader } from './sqlConnection';

const POINT_COLUMN_NAMES = [
  'pointIndex',
  'segmentIndex',
  'timeMs',
  'lat',
  'lon',
  'altM',
  'speedKmh',
  'accuracyM',
  'distanceM',
  'rpm',
  'loadPct',
  'coolantC',
  'oilC',
  'fuelLevelPct',
  'consumptionLph',
  'consumptionL100',
] as const satisfies (keyof TripPoint)[];

const POINT_COLUMNS = POINT_COLUMN_NAMES.join(', ');
const ROW_PLACEHOLDERS = `(${createPlaceholders(1 + POINT_COLUMN_NAMES.length)})`;

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const MAX_POINTS_PER_INSERT = 250;

/** A WHERE condition on `tripPoints` whose one parameter is the trip id. */
export const POINTS_OF_TRIP = 'tripKey = (SELECT tripKey FROM trips WHERE id = ?)';

export async function insertTripPoints(transaction: SqlExecutor, tripId: string, points: TripPoint[]): Promise<void> {
  const trip = await getFirstRow<{ tripKey: number }>(transaction, 'SELECT tripKey FROM trips WHERE id = ?', [tripId]);
  if (!trip) throw new Error(`Cannot insert points: no trip has tripId=${tripId}.`);
  for (let startIndex = 0; startIndex < points.length; startIndex += MAX_POINTS_PER_INSERT) {
    const batch = points.slice(startIndex, startIndex + MAX_POINTS_PER_INSERT);
    await transaction.run(
      `INSERT INTO tripPoints (tripKey, ${POINT_COLUMNS}) VALUES ${batch.map(() => ROW_PLACEHOLDERS).join(', ')}`,
      batch.flatMap((point) => [trip.tripKey, ...POINT_COLUMN_NAMES.map((name) => point[name])]),
    );
  }
}

export async function deleteTripPointsFrom(
  transaction: SqlExecutor,
  tripId: string,
  startIndex: number,
): Promise<void> {
  await transaction.run(`DELETE FROM tripPoints WHERE ${POINTS_OF_TRIP} AND pointIndex >= ?`, [tripId, startIndex]);
}

/** Returns up to `limit` points in order, beginning at `startIndex`. */
export function listTripPoints(
  reader: SqlReader,
  tripId: string,
  startIndex: number,
  limit: number,
): Promise<TripPoint[]> {
  return reader.getAll<TripPoint>(
    `SELECT ${POINT_COLUMNS} FROM tripPoints WHERE ${POINTS_OF_TRIP} AND pointIndex >= ? ORDER BY pointIndex LIMIT ?`,
    [tripId, startIndex, limit],
  );
}
