import type { Coordinate, Trip } from './entities';
import type { SqlValue } from './sqlConnection';

export type TripRow = Omit<Trip, 'isAutoStarted' | 'hadObd' | 'routePreview'> & {
  isAutoStarted: number;
  hadObd: number;
  routePreview: string;
};

/** The columns that change while a trip is recorded or imported. */
export const PROGRESS_COLUMN_NAMES = [
  'endedAtMs',
  'state',
  'pauseReason',
  'distanceM',
  'movingTimeS',
  'durationS',
  'maxSpeedKmh',
  'avgSpeedKmh',
  'hadObd',
  'fuelUsedL',
  'fuelDistanceM',
  'pointCount',
  'routePreview',
] as const satisfies (keyof TripRow)[];

const TRIP_COLUMN_NAMES = [
  'id',
  'vehicleId',
  'title',
  'purpose',
  'note',
  'startedAtMs',
  'localStartDate',
  'utcOffsetMinutes',
  'isAutoStarted',
  ...PROGRESS_COLUMN_NAMES,
] as const satisfies (keyof TripRow)[];

export const TRIP_COLUMNS = TRIP_COLUMN_NAMES.join(', ');

export function parseTripRow(row: TripRow): Trip {
  return {
    ...row,
    isAutoStarted: row.isAutoStarted === 1,
    hadObd: row.hadObd === 1,
    routePreview: JSON.parse(row.routePreview) as Coordinate[],
  };
}

/** Returns the values in the order of `TRIP_COLUMNS`. */
export function getTripValues(trip: Trip): SqlValue[] {
  const row: TripRow = {
    ...trip,
    isAutoStarted: Number(trip.isAutoStarted),
    hadObd: Number(trip.hadObd),
    routePreview: JSON.stringify(trip.routePreview),
  };
  return TRIP_COLUMN_NAMES.map((name) => row[name]);
}
