import { HOUR_S, MINUTE_S, startRecording } from '../../../../test/helpers/startRecording';
import { createTemporaryPath } from '../../../../test/helpers/temporaryDirectory';

async function startDrivenTrip(durationS = 61) {
  const app = await startRecording({ databasePath: createTemporaryPath('log.db') });
  await app.startTrip();
  await app.driveAtSpeed(36, durationS);
  return app;
}

test('within 10 min the trip continues, as after a signal gap', async () => {
  const app = await startDrivenTrip();
  await app.killServices();
  await app.driveWithoutSignal(36, 9 * MINUTE_S);
  await app.restartServices();
  expect(app.getLiveState().tripNotice).toEqual({ kind: 'continuedAfterRestart' });
  await app.driveAtSpeed(36, 60);
  const trip = await app.saveTrip();
  expect(trip).toMatchObject({ distanceM: expect.closeTo(6600, 0), durationS: 661, movingTimeS: 660 });
  expect((await app.listPoints(trip.id)).at(-1)?.segmentIndex).toBe(0);
});

test('after more than 10 min the trip is finished at its last point', async () => {
  const app = await startDrivenTrip();
  await app.killServices();
  await app.waitSeconds(11 * MINUTE_S);
  await app.restartServices();
  const [trip] = await app.listTrips();
  const lastPoint = (await app.listPoints(trip!.id)).at(-1)!;
  expect(trip).toMatchObject({ endedAtMs: lastPoint.timeMs, distanceM: lastPoint.distanceM });
  expect(app.getLiveState()).toMatchObject({
    trip: null,
    tripNotice: { kind: 'finishedAfterRestart', tripId: trip!.id },
  });
});

test('an abandoned trip under 100 m is discarded, and the user is told', async () => {
  const app = await startDrivenTrip(6);
  await app.killServices();
  await app.waitSeconds(HOUR_S);
  await app.restartServices();
  expect(await app.listTrips()).toEqual([]);
  expect(app.getLiveState().tripNotice).toEqual({ kind: 'discardedAfterRestart' });
});

test('the 10 min count from the kill, not from the start of a pause', async () => {
  const app = await startDrivenTrip();
  await app.pauseTrip();
  await app.waitSeconds(20 * MINUTE_S);
  await app.killServices();
  await app.waitSeconds(MINUTE_S);
  await app.restartServices();
  expect(app.getLiveState().trip).toMatchObject({ pauseReason: 'manual', durationS: 61 });
});

test('a restart does not repeat the reminder', async () => {
  const app = await startDrivenTrip();
  await app.hideApp();
  await app.waitSeconds(HOUR_S);
  await app.killServices();
  await app.restartServices();
  await app.waitSeconds(MINUTE_S);
  expect(app.dependencies.notifier.notifications).toHaveLength(1);
});

test('a clock change before the kill does not count as absence', async () => {
  const app = await startDrivenTrip();
  app.timeSource.setTimeMs(app.timeSource.getTimeMs() + HOUR_S * 1000);
  await app.driveAtSpeed(36, 20);
  await app.killServices();
  await app.restartServices();
  await app.driveAtSpeed(36, 19);
  expect(await app.saveTrip()).toMatchObject({ durationS: 100, distanceM: expect.closeTo(990, 0) });
});

test('a headless start records from location events alone', async () => {
  const app = await startDrivenTrip();
  await app.hideApp();
  await app.killServices();
  app.timeSource.setTimersFrozen(true);
  await app.restartServices();
  await app.driveAtSpeed(36, 60, { batchSize: 10 });
  const points = await app.listPoints(app.getLiveState().trip!.id);
  expect(points.at(-1)?.distanceM).toBeCloseTo(1200, 0);
});

test('a stopped trip is not recovered', async () => {
  const app = await startDrivenTrip();
  await app.saveTrip();
  await app.killServices();
  await app.restartServices();
  expect(app.getLiveState()).toMatchObject({ trip: null, tripNotice: null });
});
