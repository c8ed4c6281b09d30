import { KMH_PER_MPS, MS_PER_SECOND } from '../../constants/units';
import type { EngineSample, Trip, TripPoint } from '../../database/entities';
import { insertTripPoints } from '../../database/tripPointRepository';
import { insertTrip } from '../../database/tripRepository';
import { computeDistanceM } from '../../utils/geo';
import type { LocationFix, LocationSource } from '../gps/locationSource';
import type { Service, ServiceContext } from '../serviceContext';
import { createNewTrip } from './newTrip';
import { createRoutePreview } from './routePreview';

export interface RecordingDependencies {
  locationSource: LocationSource;
}

export type StopResult = { status: 'saved'; tripId: string } | { status: 'pending' } | { status: 'discarded' };

export interface RecordingService extends Service {
  startTrip: () => Promise<void>;
  pauseTrip: () => Promise<void>;
  resumeTrip: () => Promise<void>;
  stopTrip: () => Promise<StopResult>;
  discardTrip: () => Promise<void>;
  dismissNotice: () => void;
}

export function createRecordingService(
  context: ServiceContext,
  { locationSource }: RecordingDependencies,
  getEngineSample: () => EngineSample,
): RecordingService {
  const { clock, liveStore } = context;
  let trip: Trip | null = null;
  let points: TripPoint[] = [];

  function setTrip(next: Trip | null): void {
    trip = next;
    liveStore.setState({ trip });
  }

  function handleFix({ speedMps, ...fix }: LocationFix): void {
    const speedKmh = (speedMps ?? 0) * KMH_PER_MPS;
    liveStore.setState({ speedKmh, gpsFix: 'good', accuracyM: fix.accuracyM });
    if (!trip || trip.pauseReason) return;
    const previous = points.at(-1);
    const distanceM = previous ? previous.distanceM + computeDistanceM(previous, fix) : 0;
    points.push({ ...fix, ...getEngineSample(), speedKmh, distanceM, pointIndex: points.length, segmentIndex: 0 });
    const movingTimeS = points.length - 1;
    setTrip({
      ...trip,
      distanceM,
      movingTimeS,
      durationS: Math.round((clock.getTimeMs() - trip.startedAtMs) / MS_PER_SECOND),
      maxSpeedKmh: Math.max(trip.maxSpeedKmh, speedKmh),
      avgSpeedKmh: movingTimeS && (distanceM / movingTimeS) * KMH_PER_MPS,
      pointCount: points.length,
    });
  }

  return {
    start: locationSource.startForegroundUpdates,
    dispose: locationSource.subscribe(async (fixes) => {
      fixes.forEach(handleFix);
      clock.runDueTimers();
    }),
    async startTrip() {
      const startedAtMs = clock.getTimeMs();
      const utcOffsetMinutes = clock.getUtcOffsetMinutes(startedAtMs);
      const vehicle = liveStore.getState().activeVehicle;
      points = [];
      setTrip(createNewTrip({ id: context.createId(), vehicle, startedAtMs, utcOffsetMinutes }, context.translate));
    },
    pauseTrip: async () => setTrip(trip && { ...trip, pauseReason: 'manual' }),
    resumeTrip: async () => setTrip(trip && { ...trip, pauseReason: null }),
    async stopTrip() {
      const stopped = trip;
      setTrip(null);
      if (!stopped || stopped.distanceM < 100) return { status: 'discarded' };
      await context.database.write(async (transaction) => {
        const routePreview = createRoutePreview(points);
        const endedAtMs = clock.getTimeMs();
        await insertTrip(transaction, { ...stopped, state: 'finished', pauseReason: null, endedAtMs, routePreview });
        await insertTripPoints(transaction, stopped.id, points);
      });
      context.dataChanges.emit('trips');
      return { status: 'saved', tripId: stopped.id };
    },
    discardTrip: async () => setTrip(null),
    dismissNotice: () => liveStore.setState({ tripNotice: null }),
  };
}
