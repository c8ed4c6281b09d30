import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createI18n } from '../../i18n/createI18n';
import { convertToFix } from '../locationFix';
import { createDeviceLocationSource } from '../locationSource';
import { defineLocationTask } from '../locationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const removeWatcher = jest.fn();

function createLocation(coords: Partial<Location.LocationObjectCoords> = {}, timestamp = 1000) {
  const defaults = { latitude: 53, longitude: -6, altitude: 20, altitudeAccuracy: 3, accuracy: 5, speed: 10 };
  return { timestamp, coords: { ...defaults, heading: 90, ...coords } };
}

function createSource() {
  const reportError = jest.fn();
  return { source: createDeviceLocationSource(createI18n().t, reportError), reportError };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.watchPositionAsync.mockResolvedValue({ remove: removeWatcher });
});

describe('convertToFix', () => {
  it('maps the fields and rounds the timestamp', () => {
    expect(convertToFix(createLocation({}, 1000.6))).toEqual({
      timeMs: 1001,
      lat: 53,
      lon: -6,
      altM: 20,
      speedMps: 10,
      accuracyM: 5,
    });
  });

  it.each([
    ['an unknown altitude on iOS', { altitude: 0, altitudeAccuracy: -1 }, { altM: null }],
    ['an unknown altitude on Android', { altitude: 0, altitudeAccuracy: 0 }, { altM: null }],
    ['sea level', { altitude: 0, altitudeAccuracy: 4 }, { altM: 0 }],
    ['an altitude without an accuracy', { altitude: -12, altitudeAccuracy: null }, { altM: -12 }],
    ['an unknown accuracy on Android', { accuracy: 0 }, { accuracyM: null }],
    ['an invalid position on iOS', { accuracy: -1, speed: -1 }, { accuracyM: -1, speedMps: -1 }],
  ])('maps %s', (_description, coords, expectedFields) => {
    expect(convertToFix(createLocation(coords))).toMatchObject(expectedFields);
  });
});

describe('foreground updates', () => {
  it('request a navigation fix every second, without the settings dialog', async () => {
    await createSource().source.startForegroundUpdates();
    expect(library.watchPositionAsync.mock.calls[0][0]).toEqual({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it('deliver each location to the subscriber', async () => {
    const { source } = createSource();
    const listener = jest.fn();
    source.subscribe(listener);
    await source.startForegroundUpdates();
    library.watchPositionAsync.mock.calls[0][1](createLocation());
    expect(listener).toHaveBeenCalledWith([expect.objectContaining({ lat: 53, speedMps: 10 })]);
  });

  it('create and remove one watcher for repeated calls', async () => {
    const { source } = createSource();
    await source.startForegroundUpdates();
    await source.startForegroundUpdates();
    await source.stopForegroundUpdates();
    await source.stopForegroundUpdates();
    expect(library.watchPositionAsync).toHaveBeenCalledTimes(1);
    expect(removeWatcher).toHaveBeenCalledTimes(1);
  });

  it('create a new watcher after an error has ended the previous one', async () => {
    const { source, reportError } = createSource();
    await source.startForegroundUpdates();
    library.watchPositionAsync.mock.calls[0][2]!('Cannot obtain current location');
    await source.startForegroundUpdates();
    expect(library.watchPositionAsync).toHaveBeenCalledTimes(2);
    expect(reportError).toHaveBeenCalledTimes(1);
  });
});

describe('background updates', () => {
  it('register the defined task with a foreground service and without automatic pauses', async () => {
    defineLocationTask(jest.fn(), jest.fn());
    await createSource().source.startBackgroundUpdates();
    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(
      jest.mocked(defineTask).mock.calls[0][0],
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
      }),
    );
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with hasStarted=%s, unregister the task %d times', async (hasStarted, expectedCount) => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
    await createSource().source.stopBackgroundUpdates();
    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('the location task', () => {
  function runTask(body: { data: unknown; error: { code: number; message: string } | null }, onFixes = jest.fn()) {
    const reportError = jest.fn();
    defineLocationTask(onFixes, reportError);
    const executor = jest.mocked(defineTask).mock.calls[0][1];
    const completion = executor({ ...body, executionInfo: { eventId: '1', taskName: 'location' } });
    return { completion, onFixes, reportError };
  }

  it('delivers every location of a batch', async () => {
    const locations = [createLocation({}, 1000), createLocation({}, 2000)];
    const { completion, onFixes } = runTask({ data: { locations }, error: null });
    await completion;
    expect(onFixes.mock.calls).toMatchObject([[[{ timeMs: 1000 }, { timeMs: 2000 }]]]);
  });

  it('finishes only after the fixes are processed', async () => {
    const events: string[] = [];
    const onFixes = jest.fn(() => new Promise(setImmediate).then(() => events.push('processed')));
    await runTask({ data: { locations: [createLocation()] }, error: null }, onFixes).completion;
    expect(events).toEqual(['processed']);
  });

  it.each([
    ['ignores a temporarily unknown location', 0, 0],
    ['reports a denied permission', 1, 1],
  ])('%s', async (_description, code, expectedReportCount) => {
    const { completion, onFixes, reportError } = runTask({ data: null, error: { code, message: 'kCLErrorDomain' } });
    await completion;
    expect(reportError).toHaveBeenCalledTimes(expectedReportCount);
    expect(onFixes).not.toHaveBeenCalled();
  });
});
