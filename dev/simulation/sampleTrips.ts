import { KMH_PER_MPS, MS_PER_MINUTE, MS_PER_SECOND } from '../../src/constants/units';
import type { Vehicle } from '../../src/database/entities';
import { getTrip } from '../../src/database/tripRepository';
import { createClock } from '../../src/services/clock/clock';
import type { Services } from '../../src/services/createServices';
import { addDays } from '../../src/services/history/periods';
import { saveTripDetails } from '../../src/services/history/tripChanges';
import { createObdService } from '../../src/services/obd/obdService';
import type { DataChange, ServiceContext } from '../../src/services/serviceContext';
import { createRecordingService } from '../../src/services/trip/recordingService';
import { createLiveStore } from '../../src/store/liveStore';
import { createSettingsStore } from '../../src/store/settingsStore';
import { createEmitter } from '../../src/utils/emitter';
import { getLocalDate } from '../../src/utils/localDate';
import { DEFAULT_VEHICLE } from '../node/defaultVehicle';
import { PAIRED_ADAPTER } from '../standins/fakeBluetoothSource';
import { createFakeLocationDependencies } from '../standins/fakeLocationSource';
import { createFakeNotifier } from '../standins/fakeNotifier';
import { GRANTED_PERMISSIONS } from '../standins/fakePermissionSource';
import { createMemoryStorage } from '../standins/memoryStorage';
import { createSimulatedTime, flushMicrotasks, type SimulatedTime } from '../standins/simulatedTime';

import { SAMPLE_TRIP_PLANS, type SampleTripPlan } from './sampleTripPlans';
import { advanceDrive, createDriveState, createSimulatedReceiver } from './simulatedDrive';
import { createSimulatedAdapter } from './vehicle/simulatedAdapter';

const MOTORCYCLE = { ...DEFAULT_VEHICLE, name: 'Ténéré', type: 'motorcycle' } as const;

class DeferredWriteError extends Error {}

/** A second phone on the app's database, with its own clock and stores, so that the running app is not disturbed. */
function createRecordingContext(services: Services, time: SimulatedTime, vehicle: Vehicle): ServiceContext {
  const liveStore = createLiveStore(true);
  liveStore.setState({ permissions: GRANTED_PERMISSIONS, vehicles: [vehicle], activeVehicle: vehicle });
  return {
    ...services,
    clock: createClock(time),
    liveStore,
    settingsStore: createSettingsStore(createMemoryStorage(), services.locale),
    dataChanges: createEmitter<DataChange>(),
    notifier: createFakeNotifier(),
  };
}

/**
 * Refuses writes while `isDeferred` returns true. The recorder then keeps the trip in memory and writes it once,
 * instead of in a transaction per batch, which would take minutes in a browser.
 */
function deferWrites(context: ServiceContext, isDeferred: () => boolean): ServiceContext {
  const { database, reportError } = context;
  return {
    ...context,
    database: {
      ...database,
      write: (operation) => (isDeferred() ? Promise.reject(new DeferredWriteError()) : database.write(operation)),
    },
    reportError(error) {
      if (!(error instanceof DeferredWriteError)) reportError(error);
    },
  };
}

/** Returns the id of the saved trip. */
async function recordTrip(context: ServiceContext, time: SimulatedTime, plan: SampleTripPlan): Promise<string> {
  const { route } = plan;
  const measureFix = createSimulatedReceiver(plan.durationS);
  let drive = { ...createDriveState(route), legIndex: plan.firstLegIndex ?? 0 };
  let isDriving = true;
  const location = createFakeLocationDependencies();
  const adapter = createSimulatedAdapter(time, () => drive.speedMps * KMH_PER_MPS);
  const drivingContext = deferWrites(context, () => isDriving);
  const obd = createObdService(drivingContext, adapter.dependencies);
  const recording = createRecordingService(drivingContext, location, obd.getEngineSample);

  try {
    await recording.start();
    if (plan.hasAdapter) obd.connectAdapter(PAIRED_ADAPTER);
    await recording.startTrip();

    for (let elapsedS = 1; elapsedS <= plan.durationS; elapsedS++) {
      const interruption = plan.interruptions?.find(({ startS, endS }) => startS <= elapsedS && elapsedS < endS)?.kind;
      const isPaused = context.liveStore.getState().trip?.pauseReason === 'manual';
      if (interruption === 'paused' && !isPaused) await recording.pauseTrip();
      if (interruption !== 'paused' && isPaused) await recording.resumeTrip();
      adapter.store.setState({ condition: interruption === 'adapterSilent' ? 'silent' : 'working' });
      await time.advanceTime(MS_PER_SECOND);
      drive = advanceDrive(route, drive, null);
      if (interruption !== 'tunnel')
        await location.locationSource.emitFixes([measureFix(route, drive, time.getTimeMs())]);
    }

    isDriving = false;
    const result = await recording.stopTrip();
    if (result.status !== 'saved') throw new Error(`The sample trip at ${plan.startTime} has status=${result.status}.`);
    return result.tripId;
  } finally {
    recording.dispose();
    obd.dispose();
  }
}

async function getPlanVehicle(services: Services, plan: SampleTripPlan): Promise<Vehicle> {
  const findMotorcycle = (): Vehicle | undefined =>
    services.liveStore.getState().vehicles.find(({ name }) => name === MOTORCYCLE.name);
  if (plan.vehicle === 'motorcycle' && !findMotorcycle()) await services.vehicles.addVehicle(MOTORCYCLE);
  const vehicle = plan.vehicle === 'motorcycle' ? findMotorcycle() : services.liveStore.getState().activeVehicle;
  if (!vehicle) throw new Error('Cannot add sample trips before onboarding has created a vehicle.');
  return vehicle;
}

/** Drives each plan through the real recorder and adapter session. A plan that would end in the future is moved a day back. */
export async function addSampleTrips(services: Services, plans = SAMPLE_TRIP_PLANS): Promise<void> {
  const nowMs = services.clock.getTimeMs();
  const utcOffsetMinutes = services.clock.getUtcOffsetMinutes(nowMs);
  const today = getLocalDate(nowMs, utcOffsetMinutes);

  for (const plan of plans) {
    // A starting recorder would take the app's open trip for one that survived a restart.
    if (services.liveStore.getState().trip) throw new Error('Cannot add sample trips while a trip is open.');
    const getStartTimeMs = (daysAgo: number): number =>
      Date.parse(`${addDays(today, -daysAgo)}T${plan.startTime}Z`) - utcOffsetMinutes * MS_PER_MINUTE;
    const endsInFuture = getStartTimeMs(plan.daysAgo) + plan.durationS * MS_PER_SECOND > nowMs;
    const startTimeMs = getStartTimeMs(endsInFuture ? plan.daysAgo + 1 : plan.daysAgo);
    const time = createSimulatedTime({ startTimeMs, utcOffsetMinutes, flushPromises: flushMicrotasks });

    const context = createRecordingContext(services, time, await getPlanVehicle(services, plan));
    const trip = await getTrip(services.database, await recordTrip(context, time, plan));
    if (trip) await saveTripDetails(services, trip.id, { ...trip, ...plan.details });
  }
}
