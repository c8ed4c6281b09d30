import { createFinishedTrip, createTripPoints, type PointOverrides } from '../../dev/simulation/syntheticTrips';
import type { Trip, TripPoint } from '../../src/database/entities';
import { insertTripPoints } from '../../src/database/tripPointRepository';
import { insertTrip } from '../../src/database/tripRepository';
import type { ServiceContext } from '../../src/services/serviceContext';

type FixtureContext = Pick<ServiceContext, 'database' | 'dataChanges' | 'liveStore' | 'createId'>;

/** Inserts a finished trip of the active vehicle, with `points` if given, and announces the change. */
export async function insertFinishedTrip(
  services: FixtureContext,
  overrides: Partial<Trip> = {},
  points: TripPoint[] = [],
): Promise<Trip> {
  const vehicleId = services.liveStore.getState().activeVehicle?.id ?? null;
  const trip = createFinishedTrip({ id: services.createId(), vehicleId, pointCount: points.length, ...overrides });
  await services.database.write(async (transaction) => {
    await insertTrip(transaction, trip);
    await insertTripPoints(transaction, trip.id, points);
  });
  services.dataChanges.emit('trips');
  return trip;
}

/** Inserts a finished trip with `pointCount` points, one per second at 60 km/h unless `getOverrides` says otherwise. */
export function insertTripWithPoints(
  services: FixtureContext,
  pointCount: number,
  getOverrides?: PointOverrides,
  overrides: Partial<Trip> = {},
): Promise<Trip> {
  const points = createTripPoints(pointCount, getOverrides, overrides.startedAtMs);
  const durationS = pointCount - 1;
  const figures = {
    distanceM: points.at(-1)?.distanceM ?? 0,
    durationS,
    movingTimeS: durationS,
    hadObd: points.some((point) => point.rpm !== null),
  };
  return insertFinishedTrip(services, { ...figures, ...overrides }, points);
}
