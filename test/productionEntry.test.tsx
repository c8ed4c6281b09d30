import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { scheduleNotificationAsync } from 'expo-notifications';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createNodeDependencies } from '../dev/node/createNodeDependencies';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import { startNodeServices } from '../dev/node/startNodeServices';
import type { SqlConnection } from '../src/database/sqlConnection';

import { createDriver } from './helpers/driver';
import { createTemporaryPath } from './helpers/temporaryDirectory';

const mockGetPermission = async () => ({ status: 'granted', granted: true, canAskAgain: true });

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: () => mockGetPermission(),
  getBackgroundPermissionsAsync: () => mockGetPermission(),
  hasServicesEnabledAsync: async () => true,
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: () => mockGetPermission(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('react-native-ble-plx', () => ({ BleErrorCode: {}, State: {} }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-tcp-socket', () => ({}));

const BATCH_DURATION_S = 20;
let connection: SqlConnection;

/** Leaves a database with an open trip and a limiter at 50 km/h, and returns the next seconds of that drive. */
async function recordUntilKilled(databasePath: string) {
  const dependencies = { ...createNodeDependencies({ databasePath }), settingsStorage: AsyncStorage };
  const services = await startNodeServices(dependencies);
  const driver = createDriver(dependencies);
  await services.limiter.updateConfig({ enabled: true, thresholdKmh: 50, alertType: 'vibration' });
  await services.recording.startTrip();
  await driver.driveAtSpeed(60, 30);
  await services.dispose();

  const locations = [];
  for (let elapsedS = 0; elapsedS < BATCH_DURATION_S; elapsedS++) {
    await driver.driveWithoutSignal(60, 1);
    const { timeMs, lat, lon, speedMps } = driver.createFix(60);
    locations.push({ timestamp: timeMs, coords: { latitude: lat, longitude: lon, speed: speedMps, accuracy: 5 } });
  }
  return { locations, nowMs: dependencies.timeSource.getTimeMs() };
}

// The process starts for one task event: no screen is mounted and no timer fires.
beforeAll(async () => {
  const databasePath = createTemporaryPath('waymeter.db');
  const { locations, nowMs } = await recordUntilKilled(databasePath);
  connection = await openNodeConnection(databasePath);
  (openDatabaseAsync as jest.Mock).mockResolvedValue({
    getAllAsync: connection.getAll,
    runAsync: connection.run,
    execAsync: connection.execute,
  });
  AppState.currentState = 'background';
  jest.useFakeTimers({ now: nowMs, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  jest.requireActual('../index');
  const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0];
  await runTask({ data: { locations }, error: null, executionInfo: { eventId: '1', taskName } });
  await new Promise(setImmediate);
});

afterAll(async () => {
  await connection.close();
});

describe('a headless start of the production entry', () => {
  it('adds the delivered fixes to the open trip', async () => {
    const trips = await connection.getAll<{ state: string; distanceM: number }>('SELECT state, distanceM FROM trips');
    expect(trips).toMatchObject([{ state: 'recording' }]);
    // 50 s at 60 km/h, of which the first process recorded 500 m.
    expect(trips[0].distanceM).toBeGreaterThan(790);
    expect(trips[0].distanceM).toBeLessThan(840);
  });

  it('raises the speed alert as a notification', () => {
    expect(jest.mocked(scheduleNotificationAsync).mock.calls).toMatchObject([
      [{ identifier: 'speedAlertVibration', content: { body: '60 km/h, and your limit is 50 km/h.' } }],
    ]);
  });

  it('registers the app for a later launch', () => {
    expect(registerRootComponent).toHaveBeenCalledTimes(1);
  });
});
