import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { KMH_PER_MPS, MS_PER_SECOND } from '../../src/constants/units';
import type { PermissionState } from '../../src/services/permissions/permissionSource';
import type { FakeLocationSource } from '../standins/fakeLocationSource';
import { FIRST_LAUNCH_PERMISSIONS } from '../standins/fakePermissionSource';
import { createSimulatedTime, flushMicrotasks, type SimulatedTime } from '../standins/simulatedTime';

import { ROUTES, type RouteName } from './routes';
import { advanceDrive, createDriveState, createSimulatedReceiver, type DriveState } from './simulatedDrive';

const TICK_INTERVAL_MS = 50;
const WEAK_SIGNAL_ACCURACY_M = 180;
const RECEIVER_SEED = 0.42;

export interface SimulationState {
  routeName: RouteName;
  /** Null follows the route's speeds and stops. */
  fixedSpeedKmh: number | null;
  /** Simulated seconds per real second. */
  timeScale: number;
  signal: 'good' | 'weak' | 'lost';
  storage: 'working' | 'writesFail' | 'openFails';
  isPanelHidden: boolean;
  drive: DriveState;
  lastFixTimeMs: number;
}

export interface Simulation {
  store: StoreApi<SimulationState>;
  permissionStore: StoreApi<PermissionState>;
  time: SimulatedTime;
  getSpeedKmh: () => number;
  selectRoute: (routeName: RouteName) => void;
  /** Runs `durationMs` of simulated time as fast as the app can process it. */
  advanceSimulation: (durationMs: number) => Promise<void>;
  /** Restores the state from before the reload, then follows real time at `timeScale`. */
  start: () => Promise<void>;
}

function createPersistedStore<State>(
  name: string,
  initialState: State,
): StoreApi<State> & { persist: { rehydrate: () => Promise<void> | void } } {
  return createStore<State>()(
    persist(() => initialState, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
}

/** The preview's world: a clock, and a vehicle whose receiver delivers one fix per simulated second. */
export function createSimulation(locationSource: FakeLocationSource): Simulation {
  const store = createPersistedStore<SimulationState>('waymeter.simulation', {
    routeName: 'commute',
    fixedSpeedKmh: null,
    timeScale: 1,
    signal: 'good',
    storage: 'working',
    isPanelHidden: false,
    drive: createDriveState(ROUTES.commute),
    lastFixTimeMs: 0,
  });
  const permissionStore = createPersistedStore('waymeter.simulatedPermissions', FIRST_LAUNCH_PERMISSIONS);
  const time = createSimulatedTime({
    startTimeMs: Date.now(),
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
    flushPromises: flushMicrotasks,
  });
  const measureFix = createSimulatedReceiver(RECEIVER_SEED);
  const mutex = new Mutex();

  async function driveOneSecond(): Promise<void> {
    const { routeName, fixedSpeedKmh, signal, drive: previousDrive } = store.getState();
    const drive = advanceDrive(ROUTES[routeName], previousDrive, fixedSpeedKmh);
    const fix = measureFix(ROUTES[routeName], drive, time.getTimeMs());
    store.setState({ drive, lastFixTimeMs: fix.timeMs });
    if (signal === 'lost') return;
    await locationSource.emitFixes([signal === 'weak' ? { ...fix, accuracyM: WEAK_SIGNAL_ACCURACY_M } : fix]);
  }

  async function advanceInSteps(durationMs: number): Promise<void> {
    let remainingMs = durationMs;
    while (remainingMs > 0) {
      const untilNextFixMs = MS_PER_SECOND - (time.getMonotonicTimeMs() % MS_PER_SECOND);
      const stepMs = Math.min(remainingMs, untilNextFixMs);
      await time.advanceTime(stepMs);
      if (stepMs === untilNextFixMs) await driveOneSecond();
      remainingMs -= stepMs;
    }
  }

  const advanceSimulation = (durationMs: number): Promise<void> => mutex.runExclusive(() => advanceInSteps(durationMs));

  function followRealTime(): void {
    let previousTickMs = Date.now();
    setInterval(() => {
      if (mutex.isLocked()) return;
      // A throttled browser tab does not catch up: the simulation waits for it.
      const elapsedMs = Math.min(Date.now() - previousTickMs, MS_PER_SECOND);
      previousTickMs = Date.now();
      advanceSimulation(elapsedMs * store.getState().timeScale).catch(console.error);
    }, TICK_INTERVAL_MS);
  }

  return {
    store,
    permissionStore,
    time,
    advanceSimulation,
    getSpeedKmh: () => store.getState().drive.speedMps * KMH_PER_MPS,
    selectRoute(routeName) {
      // The vehicle stays where it is: a jump to the route's origin would be part of an open trip.
      const { position } = store.getState().drive;
      store.setState({ routeName, drive: { ...createDriveState(ROUTES[routeName]), position } });
    },
    async start() {
      await Promise.all([store.persist.rehydrate(), permissionStore.persist.rehydrate()]);
      // A time scale above 1 leaves simulated time ahead of real time; it must not run backwards on a reload.
      time.setTimeMs(Math.max(Date.now(), store.getState().lastFixTimeMs));
      followRealTime();
    },
  };
}
