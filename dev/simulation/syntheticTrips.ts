import { KMH_PER_MPS, MS_PER_SECOND } from '../../src/constants/units';
import { NO_ENGINE_SAMPLE, type Trip, type TripPoint } from '../../src/database/entities';
import { getLocalDate } from '../../src/utils/localDate';

/** Monday 4 January 2027, 07:00 UTC. */
const DEFAULT_STARTED_AT_MS = Date.UTC(2027, 0, 4, 7);
const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export type PointOverrides = (pointIndex: number) => Partial<TripPoint>;

/** Builds a row for tests and benchmarks: 10 km in 10 minutes. The local date and end time follow the overrides. */
export function createFinishedTrip(overrides: Partial<Trip> & Pick<Trip, 'id' | 'vehicleId'>): Trip {
  const { startedAtMs = DEFAULT_STARTED_AT_MS, utcOffsetMinutes = 0, durationS = 600 } = overrides;
  return {
    title: 'Morning drive',
    purpose: null,
    note: '',
    startedAtMs,
    endedAtMs: startedAtMs + durationS * MS_PER_SECOND,
    localStartDate: getLocalDate(startedAtMs, utcOffsetMinutes),
    utcOffsetMinutes,
    state: 'finished',
    pauseReason: null,
    isAutoStarted: false,
    distanceM: 10_000,
    movingTimeS: durationS,
    durationS,
    maxSpeedKmh: 60,
    avgSpeedKmh: 60,
    hadObd: false,
    fuelUsedL: null,
    fuelDistanceM: 0,
    pointCount: 0,
    routePreview: [],
    ...overrides,
  };
}

/** Builds one point per second, heading north at 60 km/h. Distance and position follow an overridden speed. */
export function createTripPoints(
  pointCount: number,
  getOverrides: PointOverrides = () => ({}),
  startedAtMs = DEFAULT_STARTED_AT_MS,
): TripPoint[] {
  let distanceM = 0;
  return Array.from({ length: pointCount }, (_, pointIndex) => {
    const overrides = getOverrides(pointIndex);
    const speedKmh = overrides.speedKmh ?? 60;
    if (pointIndex > 0) distanceM += speedKmh / KMH_PER_MPS;
    return {
      pointIndex,
      segmentIndex: 0,
      timeMs: startedAtMs + pointIndex * MS_PER_SECOND,
      lat: 10 + distanceM / METERS_PER_DEGREE_OF_LATITUDE,
      lon: 8,
      altM: 100,
      speedKmh,
      accuracyM: 5,
      distanceM,
      ...NO_ENGINE_SAMPLE,
      ...overrides,
    };
  });
}
