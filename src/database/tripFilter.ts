import type { LocalDate } from '../utils/localDate';

import type { TripPurpose } from './entities';
import type { SqlValue } from './sqlConnection';

export type VehicleFilter = { kind: 'all' } | { kind: 'unassigned' } | { kind: 'vehicle'; vehicleId: string };

export const ALL_VEHICLES: VehicleFilter = { kind: 'all' };

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface TripFilter {
  vehicle: VehicleFilter;
  purpose?: TripPurpose;
  /** Compared with each trip's local start date. */
  dateRange?: DateRange;
}

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Returns a WHERE condition on `trips` that selects the finished trips matching `filter`. */
export function createTripCondition({ vehicle, purpose, dateRange }: TripFilter): SqlCondition {
  const conditions: SqlCondition[] = [{ sql: "trips.state = 'finished'", parameters: [] }];
  if (vehicle.kind === 'unassigned') conditions.push({ sql: 'trips.vehicleId IS NULL', parameters: [] });
  if (vehicle.kind === 'vehicle') conditions.push({ sql: 'trips.vehicleId = ?', parameters: [vehicle.vehicleId] });
  if (purpose) conditions.push({ sql: 'trips.purpose = ?', parameters: [purpose] });
  if (dateRange) {
    const parameters = [dateRange.firstDate, dateRange.lastDate];
    conditions.push({ sql: 'trips.localStartDate BETWEEN ? AND ?', parameters });
  }
  return {
    sql: conditions.map((condition) => condition.sql).join(' AND '),
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}
