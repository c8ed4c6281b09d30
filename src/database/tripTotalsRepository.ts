import type { LocalDate } from '../utils/localDate';

import type { SqlReader } from './sqlConnection';
import { createTripCondition, type TripFilter } from './tripFilter';

export interface TripTotals {
  distanceM: number;
  movingTimeS: number;
  tripCount: number;
}

export type GroupTotals<Key> = TripTotals & { groupKey: Key };

// The second modulo keeps the hour positive for a trip dated before 1970.
const LOCAL_START_HOUR = '(CAST(startedAtMs / 60000 + utcOffsetMinutes AS INTEGER) % 1440 + 1440) % 1440 / 60';

function listGroupTotals<Key>(reader: SqlReader, filter: TripFilter, keySql: string): Promise<GroupTotals<Key>[]> {
  const condition = createTripCondition(filter);
  return reader.getAll<GroupTotals<Key>>(
    `SELECT ${keySql} AS groupKey, TOTAL(distanceM) AS distanceM, TOTAL(movingTimeS) AS movingTimeS, COUNT(*) AS tripCount
     FROM trips WHERE ${condition.sql} GROUP BY groupKey`,
    condition.parameters,
  );
}

export function listTotalsByDate(reader: SqlReader, filter: TripFilter): Promise<GroupTotals<LocalDate>[]> {
  return listGroupTotals(reader, filter, 'localStartDate');
}

/** The key is the local hour (0 to 23) in which a trip started. */
export function listTotalsByHour(reader: SqlReader, filter: TripFilter): Promise<GroupTotals<number>[]> {
  return listGroupTotals(reader, filter, LOCAL_START_HOUR);
}

/** The key is the vehicle id, or null for unassigned trips. */
export function listTotalsByVehicle(reader: SqlReader, filter: TripFilter): Promise<GroupTotals<string | null>[]> {
  return listGroupTotals(reader, filter, 'vehicleId');
}
