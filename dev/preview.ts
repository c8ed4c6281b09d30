import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { SqlConnection } from '../src/database/sqlConnection';
import { createDeviceAlertPlayer } from '../src/device/alertPlayer';
import { createDeviceExportDependencies } from '../src/device/files';
import { getDeviceLocale } from '../src/device/locale';
import { openSqliteConnection } from '../src/device/sqliteConnection';
import { createServices, type Dependencies, type Services } from '../src/services/createServices';

import type { SampleTripPlan } from './simulation/sampleTripPlans';
import { addSampleTrips } from './simulation/sampleTrips';
import { createSimulation, type Simulation } from './simulation/simulation';
import { createSimulatedAdapter } from './simulation/vehicle/simulatedAdapter';
import { createBrowserExportDependencies } from './standins/browserExportDependencies';
import { createFakeAppVisibility } from './standins/fakeAppVisibility';
import { createFakeLocationDependencies } from './standins/fakeLocationSource';
import { createFakeNotifier } from './standins/fakeNotifier';
import { createFakePermissionSource } from './standins/fakePermissionSource';
import { createFaultyConnection } from './standins/faultyConnection';

export interface Preview {
  services: Services;
  simulation: Simulation;
  adapter: ReturnType<typeof createSimulatedAdapter>;
  dependencies: Dependencies & {
    appVisibility: ReturnType<typeof createFakeAppVisibility>;
    permissionSource: ReturnType<typeof createFakePermissionSource>;
    export: ReturnType<typeof createBrowserExportDependencies>;
  };
  addSampleTrips: (plans?: SampleTripPlan[]) => Promise<void>;
}

declare global {
  /** Lets the browser console, end-to-end tests and screenshots control the simulation. */
  var preview: Preview;
}

/** In a development build on a phone, the real share sheet and document picker are available. */
function createExportDependencies(): Preview['dependencies']['export'] {
  const dependencies = createBrowserExportDependencies();
  return Platform.OS === 'web' ? dependencies : { ...dependencies, files: createDeviceExportDependencies().files };
}

/** Builds the real services on real SQLite, with a simulated drive, adapter and phone around them. */
export function createPreview(): Preview {
  const recording = createFakeLocationDependencies();
  const simulation = createSimulation(recording.locationSource);
  const adapter = createSimulatedAdapter(simulation.time, simulation.getSpeedKmh);

  async function openConnection(): Promise<SqlConnection> {
    if (simulation.store.getState().storage === 'openFails') throw new Error('SQLITE_CANTOPEN (simulated)');
    return createFaultyConnection(
      await openSqliteConnection(),
      () => simulation.store.getState().storage === 'writesFail',
    );
  }

  const dependencies = {
    timeSource: simulation.time,
    openConnection,
    settingsStorage: AsyncStorage,
    appVisibility: createFakeAppVisibility(),
    permissionSource: createFakePermissionSource(simulation.permissionStore),
    notifier: createFakeNotifier(),
    locale: getDeviceLocale(),
    createId: randomUUID,
    reportError: console.error,
    recording,
    limiter: { alertPlayer: createDeviceAlertPlayer() },
    obd: adapter.dependencies,
    export: createExportDependencies(),
  };
  const services = createServices(dependencies);
  return { services, simulation, adapter, dependencies, addSampleTrips: (plans) => addSampleTrips(services, plans) };
}
