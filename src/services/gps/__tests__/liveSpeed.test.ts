import { startRecording } from '../../../../test/helpers/startRecording';

const INACCURATE = { overrides: { accuracyM: 80 } };

async function startWithSpeedLog() {
  const app = await startRecording();
  const speeds: (number | null)[] = [];
  app.getServices().liveStore.subscribe(
    (state) => state.speedKmh,
    (speedKmh) => speeds.push(speedKmh),
  );
  return { ...app, speeds };
}

test('an accepted fix shows its speed and accuracy', async () => {
  const app = await startRecording();
  await app.driveAtSpeed(60, 2);
  expect(app.getLiveState()).toMatchObject({ speedKmh: 60, gpsFix: 'good', accuracyM: 5 });
});

test('the speed is cleared 5 s after the last fix', async () => {
  const app = await startRecording();
  await app.driveAtSpeed(60, 2);
  await app.waitSeconds(4.9);
  expect(app.getLiveState().speedKmh).toBe(60);
  await app.waitSeconds(0.1);
  expect(app.getLiveState()).toMatchObject({ speedKmh: null, gpsFix: 'none', accuracyM: null });
});

test('5 s of inaccurate fixes clear the speed and show a weak signal', async () => {
  const app = await startRecording();
  await app.driveAtSpeed(60, 2);
  await app.driveAtSpeed(60, 5, INACCURATE);
  expect(app.getLiveState()).toMatchObject({ speedKmh: null, gpsFix: 'weak', accuracyM: 80 });
});

test('one inaccurate fix leaves the speed in place', async () => {
  const app = await startRecording();
  await app.driveAtSpeed(60, 2);
  await app.driveAtSpeed(60, 1, INACCURATE);
  expect(app.getLiveState()).toMatchObject({ speedKmh: 60, gpsFix: 'good' });
});

test('a weak signal becomes no signal when fixes stop', async () => {
  const app = await startRecording();
  await app.driveAtSpeed(60, 2, INACCURATE);
  await app.waitSeconds(5);
  expect(app.getLiveState().gpsFix).toBe('none');
});

test('the accuracy filter follows its setting', async () => {
  const app = await startRecording();
  app.getServices().settingsStore.setState({ minAccuracyM: 100 });
  await app.driveAtSpeed(60, 2, INACCURATE);
  expect(app.getLiveState()).toMatchObject({ speedKmh: 60, accuracyM: 80 });
});

test('a spike never reaches the live store', async () => {
  const app = await startWithSpeedLog();
  await app.driveAtSpeed(60, 1, { overrides: { speedMps: 70 } });
  await app.driveAtSpeed(60, 5);
  await app.driveAtSpeed(60, 1, { overrides: { speedMps: 70 } });
  expect(app.speeds.map((speedKmh) => Math.round(speedKmh!))).toEqual([60]);
});

test('every fix of a batch is published', async () => {
  const app = await startWithSpeedLog();
  const fixes = [];
  for (const speedKmh of [50, 50, 55, 60]) {
    await app.driveWithoutSignal(speedKmh, 1);
    fixes.push(app.createFix(speedKmh));
  }
  await app.locationSource.emitFixes(fixes);
  expect(app.speeds).toEqual([50, 55, 60]);
});

test('fixes that arrive minutes late show no speed', async () => {
  const app = await startWithSpeedLog();
  const firstFix = app.createFix(10);
  await app.driveWithoutSignal(10, 1);
  const secondFix = app.createFix(10);
  await app.waitSeconds(120);
  await app.locationSource.emitFixes([firstFix, secondFix]);
  expect(app.speeds).toEqual([]);
});
