import { MINUTE_S, startRecording } from '../../../../test/helpers/startRecording';
import { createTemporaryPath } from '../../../../test/helpers/temporaryDirectory';

type App = Awaited<ReturnType<typeof startRecording>>;

function getRunningUpdates({ locationSource }: App) {
  return [
    locationSource.isForegroundRunning && 'foreground',
    locationSource.isBackgroundRunning && 'background',
  ].filter(Boolean);
}

async function startHiddenWithLimiter() {
  const app = await startRecording();
  await app.getServices().limiter.updateConfig({ enabled: true, thresholdKmh: 50 });
  await app.waitSeconds(0);
  await app.hideApp();
  return app;
}

test('a visible app without a trip runs only foreground updates', async () => {
  expect(getRunningUpdates(await startRecording())).toEqual(['foreground']);
});

test('a hidden app without a trip runs none', async () => {
  const app = await startRecording();
  await app.hideApp();
  expect(getRunningUpdates(app)).toEqual([]);
});

test('Start begins background updates while the app is still visible', async () => {
  const app = await startRecording();
  await app.startTrip();
  expect(getRunningUpdates(app)).toEqual(['foreground', 'background']);
});

test('Stop ends background updates', async () => {
  const app = await startRecording();
  await app.startTrip();
  await app.getServices().recording.stopTrip();
  expect(getRunningUpdates(app)).toEqual(['foreground']);
});

test('auto-start keeps background updates running without a trip', async () => {
  const app = await startRecording();
  await app.enableAutoStart();
  await app.hideApp();
  await app.parkVehicle(30 * MINUTE_S, { batchSize: 60 });
  expect(getRunningUpdates(app)).toEqual(['background']);
});

test('without background permission a trip starts no background updates', async () => {
  const app = await startRecording();
  await app.setPermissions({ backgroundLocation: 'denied' });
  await app.startTrip();
  expect(getRunningUpdates(app)).toEqual(['foreground']);
});

test.each([{ location: 'denied' }, { isLocationEnabled: false }] as const)(
  'updates stop with %o, and start again when that is undone',
  async (change) => {
    const app = await startRecording();
    await app.setPermissions(change);
    expect(getRunningUpdates(app)).toEqual([]);
    await app.setPermissions({ location: 'granted', isLocationEnabled: true });
    expect(getRunningUpdates(app)).toEqual(['foreground']);
  },
);

test('a headless start never starts background updates, and the return to the app does', async () => {
  const app = await startRecording({ databasePath: createTemporaryPath('log.db') });
  await app.startTrip();
  await app.hideApp();
  await app.killServices();
  const startUpdates = jest.spyOn(app.locationSource, 'startBackgroundUpdates');
  await app.restartServices();
  expect(startUpdates).not.toHaveBeenCalled();
  await app.showApp();
  expect(startUpdates).toHaveBeenCalledTimes(1);
});

test('background updates that a killed process left behind are stopped when nothing needs them', async () => {
  const app = await startRecording({ databasePath: createTemporaryPath('log.db') });
  await app.killServices();
  app.locationSource.isBackgroundRunning = true;
  await app.restartServices();
  expect(getRunningUpdates(app)).toEqual(['foreground']);
});

test('a failed start is reported and retried', async () => {
  const app = await startRecording({ shouldWriteFail: () => false });
  const error = new Error('Location provider is unavailable');
  jest.spyOn(app.locationSource, 'startBackgroundUpdates').mockRejectedValueOnce(error);
  await app.enableAutoStart();
  expect(app.reportedErrors).toEqual([error]);
  await app.waitSeconds(10);
  expect(getRunningUpdates(app)).toEqual(['foreground', 'background']);
});

test('a start that keeps failing is not retried on every fix', async () => {
  const app = await startRecording({ shouldWriteFail: () => false });
  jest.spyOn(app.locationSource, 'startBackgroundUpdates').mockRejectedValue(new Error('Refused'));
  await app.startTrip();
  await app.driveAtSpeed(60, 25);
  expect(app.reportedErrors).toHaveLength(3);
});

describe('an enabled limiter in a hidden app', () => {
  test('keeps updates running while the vehicle moves', async () => {
    const app = await startHiddenWithLimiter();
    await app.driveAtSpeed(40, 15 * MINUTE_S, { batchSize: 5 });
    expect(getRunningUpdates(app)).toEqual(['background']);
  });

  test('ends them after 10 min without movement, with timers frozen', async () => {
    const app = await startHiddenWithLimiter();
    app.timeSource.setTimersFrozen(true);
    await app.driveAtSpeed(40, MINUTE_S);
    await app.parkVehicle(10 * MINUTE_S - 1);
    expect(getRunningUpdates(app)).toEqual(['background']);
    await app.parkVehicle(1);
    expect(getRunningUpdates(app)).toEqual([]);
  });

  test('ends them after 10 min without any fix', async () => {
    const app = await startHiddenWithLimiter();
    await app.waitSeconds(10 * MINUTE_S);
    expect(getRunningUpdates(app)).toEqual([]);
  });

  test('counts the 10 min from the moment of hiding', async () => {
    const app = await startHiddenWithLimiter();
    await app.showApp();
    await app.waitSeconds(15 * MINUTE_S);
    await app.hideApp();
    await app.parkVehicle(5 * MINUTE_S);
    expect(getRunningUpdates(app)).toEqual(['background']);
  });
});
