import { HOUR_S, startRecording } from '../../../../test/helpers/startRecording';

type App = Awaited<ReturnType<typeof startRecording>>;

const HOUR_MS = HOUR_S * 1000;
const ROLLOVER_MS = 1024 * 7 * 24 * HOUR_MS;

/** Drives at 36 km/h with the receiver's timestamps shifted by `shiftMs`. */
async function driveWithShiftedReceiver(app: App, durationS: number, shiftMs: number) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
    await app.driveWithoutSignal(36, 1);
    const fix = app.createFix(36);
    await app.locationSource.emitFixes([{ ...fix, timeMs: fix.timeMs + shiftMs }]);
  }
}

function shiftPhoneClock({ timeSource }: App, shiftMs: number) {
  timeSource.setTimeMs(timeSource.getTimeMs() + shiftMs);
}

test.each([-ROLLOVER_MS, -90_000, 90_000])(
  'a receiver that is off by %d ms does not date the trip',
  async (shiftMs) => {
    const app = await startRecording();
    await driveWithShiftedReceiver(app, 5, shiftMs);
    const startedAtMs = app.timeSource.getTimeMs();
    await app.startTrip();
    await driveWithShiftedReceiver(app, 60, shiftMs);
    const trip = await app.saveTrip();
    expect(trip).toMatchObject({ startedAtMs, localStartDate: '2027-01-04', durationS: 60, movingTimeS: 59 });
    expect((await app.listPoints(trip.id)).at(-1)?.timeMs).toBe(startedAtMs + 60_000);
  },
);

describe.each([
  ['keep their own time', 0],
  ['follow it', 1],
])('when the phone’s clock changes and the fixes %s', (_, receiverFactor) => {
  test.each([HOUR_MS, -HOUR_MS, 120_000, -120_000])('a change of %d ms leaves the figures right', async (shiftMs) => {
    const app = await startRecording();
    await app.startTrip();
    await app.hideApp();
    await app.driveAtSpeed(36, 60);
    shiftPhoneClock(app, shiftMs);
    await driveWithShiftedReceiver(app, 60, shiftMs * receiverFactor);
    const trip = await app.saveTrip();
    expect(trip).toMatchObject({ distanceM: expect.closeTo(1190, 0), durationS: 120, movingTimeS: 119 });
    expect(trip.endedAtMs).toBe(trip.startedAtMs + 120_000);
  });
});

test('a trip that starts after a clock change is dated by the new time', async () => {
  const app = await startRecording();
  shiftPhoneClock(app, -24 * HOUR_MS);
  await app.startTrip();
  await app.driveAtSpeed(36, 20);
  expect(await app.saveTrip()).toMatchObject({ localStartDate: '2027-01-03', pointCount: 20 });
});

test('deep sleep, which the monotonic clock misses, counts as elapsed time', async () => {
  const app = await startRecording();
  await app.enableAutoStart();
  await app.hideApp();
  app.timeSource.setTimersFrozen(true);
  await app.driveAtSpeed(36, 60);
  await app.waitSeconds(60);
  shiftPhoneClock(app, 3 * HOUR_MS);
  await driveWithShiftedReceiver(app, 60, 3 * HOUR_MS);
  await app.saveTrip();
  expect((await app.listTrips()).map((trip) => trip.durationS)).toEqual([59, 59]);
});

test('a backlog of events that arrives at once keeps the times of its fixes', async () => {
  const app = await startRecording();
  await app.startTrip();
  await app.driveAtSpeed(36, 10);
  const backlog = [];
  for (let count = 0; count < 30; count++) {
    await app.driveWithoutSignal(36, 1);
    backlog.push(app.createFix(36));
  }
  for (const fix of backlog) await app.locationSource.emitFixes([fix]);
  expect(await app.saveTrip()).toMatchObject({ pointCount: 40, movingTimeS: 39, maxSpeedKmh: 36 });
});

test('a cached fix from before Start is not recorded', async () => {
  const app = await startRecording();
  const cachedFix = app.createFix(36);
  await app.driveWithoutSignal(36, 20);
  await app.startTrip();
  await app.locationSource.emitFixes([cachedFix]);
  await app.driveAtSpeed(36, 21);
  expect((await app.saveTrip()).distanceM).toBeCloseTo(200, 0);
});

test('the local date and offset are those of the start, whatever the time zone at the end', async () => {
  const app = await startRecording();
  app.timeSource.setUtcOffsetMinutes(-600);
  await app.startTrip();
  app.timeSource.setUtcOffsetMinutes(60);
  await app.driveAtSpeed(36, 20);
  expect(await app.saveTrip()).toMatchObject({ localStartDate: '2027-01-03', utcOffsetMinutes: -600 });
});
