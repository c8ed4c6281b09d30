import { HOUR_S, MINUTE_S, startRecording } from '../../../../test/helpers/startRecording';

const IN_BATCHES = { batchSize: 10 };

type App = Awaited<ReturnType<typeof startRecording>>;

async function hideAndFreezeTimers(app: App) {
  await app.hideApp();
  app.timeSource.setTimersFrozen(true);
}

describe('with timers frozen and fixes in batches', () => {
  test('points are written', async () => {
    const app = await startRecording();
    await app.startTrip();
    await hideAndFreezeTimers(app);
    await app.driveAtSpeed(60, 60, IN_BATCHES);
    expect(await app.listPoints(app.getLiveState().trip!.id)).toHaveLength(60);
  });

  test('the limiter alerts', async () => {
    const app = await startRecording();
    await app.getServices().limiter.updateConfig({ enabled: true, thresholdKmh: 50 });
    await app.startTrip();
    await hideAndFreezeTimers(app);
    await app.driveAtSpeed(60, 20, IN_BATCHES);
    expect(app.dependencies.notifier.notifications).toMatchObject([{ kind: 'speedAlertSound' }]);
  });

  test('the trip pauses and resumes', async () => {
    const app = await startRecording();
    await app.startTrip();
    await hideAndFreezeTimers(app);
    await app.driveAtSpeed(36, 60, IN_BATCHES);
    await app.parkVehicle(11 * MINUTE_S, IN_BATCHES);
    expect(app.getLiveState().trip?.pauseReason).toBe('auto');
    await app.driveAtSpeed(36, 10, IN_BATCHES);
    expect(app.getLiveState().trip?.pauseReason).toBeNull();
  });

  test('two auto-started drives with no event between them do not merge', async () => {
    const app = await startRecording();
    await app.enableAutoStart();
    await hideAndFreezeTimers(app);
    await app.driveAtSpeed(36, 61, IN_BATCHES);
    await app.waitSeconds(8 * HOUR_S);
    await app.driveAtSpeed(36, 31, IN_BATCHES);
    await app.saveTrip();
    expect((await app.listTrips()).map((trip) => Math.round(trip.distanceM))).toEqual([600, 300]);
  });
});

test('fixes that arrive twice are recorded once', async () => {
  const app = await startRecording();
  await app.startTrip();
  expect(app.locationSource).toMatchObject({ isForegroundRunning: true, isBackgroundRunning: true });
  await app.driveAtSpeed(36, 30, IN_BATCHES);
  expect(await app.saveTrip()).toMatchObject({ pointCount: 30, distanceM: expect.closeTo(290, 0) });
});

describe('without background permission', () => {
  async function startHiddenTrip() {
    const app = await startRecording();
    await app.setPermissions({ backgroundLocation: 'denied' });
    await app.startTrip();
    await app.driveAtSpeed(36, 31);
    await app.hideApp();
    return app;
  }

  test('the time hidden adds no distance and starts a segment', async () => {
    const app = await startHiddenTrip();
    await app.driveAtSpeed(36, 120);
    await app.showApp();
    await app.driveAtSpeed(36, 31);
    const trip = await app.saveTrip();
    expect(trip).toMatchObject({ distanceM: expect.closeTo(600, 0), pointCount: 62 });
    expect((await app.listPoints(trip.id)).findIndex((point) => point.segmentIndex === 1)).toBe(31);
  });

  test('the user is warned on return', async () => {
    const app = await startHiddenTrip();
    await app.showApp();
    expect(app.getLiveState().tripNotice).toEqual({ kind: 'notRecordedWhileHidden' });
  });

  test('a cached fix on return does not bridge the gap', async () => {
    const app = await startHiddenTrip();
    await app.driveWithoutSignal(36, 1);
    const cachedFix = app.createFix(36);
    await app.driveWithoutSignal(36, 120);
    await app.showApp();
    await app.locationSource.emitFixes([cachedFix]);
    await app.driveAtSpeed(36, 31);
    expect((await app.saveTrip()).distanceM).toBeCloseTo(600, 0);
  });

  test('a trip that paused while hidden continues in a new segment', async () => {
    const app = await startHiddenTrip();
    await app.driveWithoutSignal(36, 20 * MINUTE_S);
    await app.showApp();
    await app.driveAtSpeed(36, 31);
    const trip = await app.saveTrip();
    expect(trip.distanceM).toBeCloseTo(600, 0);
    expect((await app.listPoints(trip.id)).at(-1)?.segmentIndex).toBe(1);
  });
});
