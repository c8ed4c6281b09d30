import type { TFunction } from 'i18next';

import type { Trip, Vehicle, VehicleType } from '../../database/entities';
import { getLocalDate, shiftToLocalTime } from '../../utils/localDate';

import { EMPTY_TRACK, getTrackFigures } from './track';

const ACTIVITY_BY_VEHICLE_TYPE = {
  car: 'drive',
  truck: 'drive',
  motorcycle: 'ride',
  bicycle: 'ride',
  boat: 'cruise',
  other: 'trip',
} as const satisfies Record<VehicleType, string>;

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;
const NIGHT_START_HOUR = 22;

export interface TripStart extends Pick<Trip, 'id' | 'startedAtMs' | 'utcOffsetMinutes'> {
  vehicle: Pick<Vehicle, 'id' | 'type'> | null;
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < MORNING_START_HOUR || hour >= NIGHT_START_HOUR) return 'night';
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

/** Returns a `recording` trip with its default title and local date, and no points. */
export function createNewTrip({ id, vehicle, startedAtMs, utcOffsetMinutes }: TripStart, translate: TFunction): Trip {
  const activity = ACTIVITY_BY_VEHICLE_TYPE[vehicle?.type ?? 'other'];
  const dayPeriod = getDayPeriod(shiftToLocalTime(startedAtMs, utcOffsetMinutes).getUTCHours());
  return {
    ...getTrackFigures(EMPTY_TRACK, 0),
    id,
    vehicleId: vehicle?.id ?? null,
    title: translate(`recording.defaultTitle.${activity}.${dayPeriod}`),
    purpose: null,
    note: '',
    startedAtMs,
    endedAtMs: null,
    localStartDate: getLocalDate(startedAtMs, utcOffsetMinutes),
    utcOffsetMinutes,
    state: 'recording',
    pauseReason: null,
    isAutoStarted: false,
    routePreview: [],
  };
}
