import type { LocalDate } from '../utils/localDate';

import type { Trip } from './entities';
import { getFirstRow, type SqlReader } from './sqlConnection';
import { createTripCondition, type TripFilter } from './tripFilter';
import { parseTripRow, TRIP_COLUMNS, type TripRow } from './tripRow';

/** The sort key of the last trip of a page. Unlike an offset, it costs the same at any depth of the log. */
export type TripLogCursor = [localStartDate: LocalDate, startedAtMs: number, tripKey: number];

export interface TripPage {
  trips: Trip[];
  /** Null on the last page. */
  nextCursor: TripLogCursor | null;
}

export interface TripLogOverview {
  /** Null while the log is empty. */
  latestDate: LocalDate | null;
  hasUnassignedTrips: boolean;
}

/** Returns the finished trips after `cursor`, newest first. */
export async function getTripPage(
  reader: SqlReader,
  filter: TripFilter,
  cursor: TripLogCursor | null,
  pageSize: number,
): Promise<TripPage> {
  const condition = createTripCondition(filter);
  const rows = await reader.getAll<TripRow & { tripKey: number }>(
    `SELECT tripKey, ${TRIP_COLUMNS} FROM trips
     WHERE ${condition.sql} ${cursor ? 'AND (localStartDate, startedAtMs, tripKey) < (?, ?, ?)' : ''}
     ORDER BY localStartDate DESC, startedAtMs DESC, tripKey DESC LIMIT ?`,
    [...condition.parameters, ...(cursor ?? []), pageSize + 1],
  );
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    trips: rows.slice(0, pageSize).map(parseTripRow),
    nextCursor: lastRow ? [lastRow.localStartDate, lastRow.startedAtMs, lastRow.tripKey] : null,
  };
}

export async function getTripLogOverview(reader: SqlReader): Promise<TripLogOverview> {
  const row = await getFirstRow<{ latestDate: LocalDate | null; hasUnassignedTrips: number }>(
    reader,
    `SELECT (SELECT MAX(localStartDate) FROM trips WHERE state = 'finished') AS latestDate,
       EXISTS (SELECT 1 FROM trips WHERE vehicleId IS NULL AND state = 'finished') AS hasUnassignedTrips`,
  );
  return { latestDate: row?.latestDate ?? null, hasUnassignedTrips: row?.hasUnassignedTrips === 1 };
}
