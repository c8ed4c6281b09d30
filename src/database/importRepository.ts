import { getLocalDate } from '../utils/localDate';

import type { Trip, TripPoint } from './entities';
import { createPlaceholders, getFirstRow, type SqlExecutor, type SqlReader } from './sqlConnection';
import { POINTS_OF_TRIP } from './tripPointRepository';
import { getTripValues, TRIP_COLUMNS } from './tripRow';

const MS_PER_DAY = 86_400_000;

/** How long before a given time a trip that contains it is searched for. The bound keeps the search on the date index. */
const SEARCH_WINDOW_DAYS = 7;

/** About 10 cm: more than the rounding of an exported coordinate. */
const COORDINATE_TOLERANCE_DEGREES = 1e-6;

function getSearchDates(timeMs: number): [string, string] {
  return [getLocalDate(timeMs - SEARCH_WINDOW_DAYS * MS_PER_DAY, 0), getLocalDate(timeMs + MS_PER_DAY, 0)];
}

/** Also finds the trip under another id, as when the same track was imported on two phones. */
export async function hasTrip(
  reader: SqlReader,
  trip: Pick<Trip, 'id' | 'localStartDate' | 'startedAtMs' | 'pointCount' | 'distanceM'>,
): Promise<boolean> {
  const row = await getFirstRow(
    reader,
    `SELECT 1 FROM trips WHERE id = ?
     UNION ALL
     SELECT 1 FROM trips
     WHERE state = 'finished' AND localStartDate = ? AND startedAtMs = ? AND pointCount = ? AND distanceM = ?`,
    [trip.id, trip.localStartDate, trip.startedAtMs, trip.pointCount, trip.distanceM],
  );
  return row !== null;
}

/** Tells whether a finished or staged trip other than `excludedTripId` has a point at the same time and position. */
export async function hasPoint(reader: SqlReader, point: TripPoint, excludedTripId: string): Promise<boolean> {
  const row = await getFirstRow(
    reader,
    `SELECT 1 FROM trips CROSS JOIN tripPoints USING (tripKey)
     WHERE state IN ('finished', 'importing') AND localStartDate BETWEEN ? AND ? AND id != ?
       AND ? BETWEEN startedAtMs AND endedAtMs AND timeMs = ? AND MAX(ABS(lat - ?), ABS(lon - ?)) < ?
     LIMIT 1`,
    [
      ...getSearchDates(point.timeMs),
      excludedTripId,
      point.timeMs,
      point.timeMs,
      point.lat,
      point.lon,
      COORDINATE_TOLERANCE_DEGREES,
    ],
  );
  return row !== null;
}

export async function updateStagedTrip(transaction: SqlExecutor, trip: Trip): Promise<void> {
  const values = getTripValues(trip);
  await transaction.run(`UPDATE trips SET (${TRIP_COLUMNS}) = (${createPlaceholders(values.length)}) WHERE id = ?`, [
    ...values,
    trip.id,
  ]);
}

export async function assignTrips(transaction: SqlExecutor, tripIds: string[], vehicleId: string): Promise<void> {
  await transaction.run('UPDATE trips SET vehicleId = ? WHERE id IN (SELECT value FROM json_each(?))', [
    vehicleId,
    JSON.stringify(tripIds),
  ]);
}

/** Makes every staged trip part of the log. */
export async function publishStagedTrips(transaction: SqlExecutor): Promise<void> {
  await transaction.run("UPDATE trips SET state = 'finished' WHERE state = 'importing'");
}

export async function listStagedTripIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>("SELECT id FROM trips WHERE state = 'importing'");
  return rows.map((row) => row.id);
}

/** Deletes the trip's last points, at most `maxPointCount`, and returns how many remain. */
export async function deleteLastPoints(
  transaction: SqlExecutor,
  tripId: string,
  maxPointCount: number,
): Promise<number> {
  const row = await getFirstRow<{ lastIndex: number | null }>(
    transaction,
    `SELECT MAX(pointIndex) AS lastIndex FROM tripPoints WHERE ${POINTS_OF_TRIP}`,
    [tripId],
  );
  const remainingCount = Math.max(0, (row?.lastIndex ?? -1) + 1 - maxPointCount);
  await transaction.run(`DELETE FROM tripPoints WHERE ${POINTS_OF_TRIP} AND pointIndex >= ?`, [tripId, remainingCount]);
  return remainingCount;
}
