import { randomLcg, randomNormal } from 'd3-random';

import { HOUR_S, MINUTE_S, startRecording } from '../../../../test/helpers/startRecording';
import { computeDistanceM, offsetCoordinate } from '../../../utils/geo';

async function startTrip(options?: Parameters<typeof startRecording>[0]) {
  const app = await startRecording(options);
  await app.startTrip();
  await app.parkVehicle(2);
  return { ...app, getTrip: () => app.getLiveState().trip! };
}

describe('a drive', () => {
  test('of 2 min at 60 km/h gives 2 km, with a maximum and an average of 60', async () => {
    const app = await startRecording();
    await app.startTrip();
    await app.locationSource.emitFixes([app.createFix(60)]);
    await app.driveAtSpeed(60, 120);
    expect(await app.saveTrip()).toMatchObject({
      distanceM: expect.closeTo(2000, 0),
      movingTimeS: 120,
      durationS: 120,
      maxSpeedKmh: 60,
      avgSpeedKmh: expect.closeTo(60, 1),
      pointCount: 121,
    });
  });

  test('counts a stop in the duration but not in the average', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(36, 60);
    await app.parkVehicle(60);
    await app.driveAtSpeed(36, 60);
    expect(await app.saveTrip()).toMatchObject({
      durationS: 182,
      movingTimeS: 120,
      avgSpeedKmh: expect.closeTo(36, 0),
    });
  });

  test('loses no distance in stop-and-go traffic', async () => {
    const app = await startTrip();
    for (let count = 0; count < 30; count++) {
      await app.driveAtSpeed(7.2, 7);
      await app.parkVehicle(10);
    }
    expect((await app.saveTrip()).distanceM).toBeCloseTo(420, 0);
  });

  test('at walking pace counts up to the last fix', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(3.6, 127);
    expect((await app.saveTrip()).distanceM).toBeCloseTo(127, 0);
  });

  test('across longitude 180 has the right distance', async () => {
    const app = await startTrip({ origin: { lat: -16.8, lon: 179.995 } });
    await app.driveAtSpeed(36, 100);
    expect((await app.saveTrip()).distanceM).toBeCloseTo(1000, 0);
  });

  test('keeps a speed spike out of the maximum', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(36, 20);
    await app.driveAtSpeed(36, 1, { overrides: { speedMps: 60 } });
    await app.driveAtSpeed(36, 20);
    expect((await app.saveTrip()).maxSpeedKmh).toBeCloseTo(36, 1);
  });

  test('never has an average above its maximum', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(30, 10);
    await app.driveWithoutSignal(100, 120);
    await app.driveAtSpeed(30, 10);
    const trip = await app.saveTrip();
    expect(trip.avgSpeedKmh).toBeLessThanOrEqual(trip.maxSpeedKmh);
  });

  test('gains no distance from a lasting jump that no vehicle could make', async () => {
    const app = await startTrip();
    await app.parkVehicle(10, { overrides: { lat: 40, lon: 3 } });
    await app.parkVehicle(10);
    await app.driveAtSpeed(36, 20);
    expect((await app.saveTrip()).distanceM).toBeCloseTo(200, 0);
  });

  test('gets a preview of bounded size from its start to its end', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(100, 20 * MINUTE_S, { batchSize: 20 });
    const { routePreview, distanceM } = await app.saveTrip();
    expect(routePreview.length).toBeGreaterThanOrEqual(24);
    expect(routePreview.length).toBeLessThanOrEqual(49);
    expect(computeDistanceM(routePreview[0]!, routePreview.at(-1)!)).toBeCloseTo(distanceM, -1);
  });
});

describe('a parked phone', () => {
  test('gains no distance from position and speed noise', async () => {
    const app = await startTrip();
    const getNoise = randomNormal.source(randomLcg(1))();
    const position = app.createFix(0);
    for (let count = 0; count < 500; count++) {
      const noisyPosition = offsetCoordinate(position, 3 * getNoise(), 3 * getNoise());
      await app.parkVehicle(1, {
        overrides: { ...noisyPosition, accuracyM: 10, speedMps: Math.abs(0.4 * getNoise()) },
      });
    }
    expect(app.getTrip()).toMatchObject({ distanceM: 0, maxSpeedKmh: 0 });
  });

  test.each([0, HOUR_S])('gains no distance from a 70 m jump that returns, after a gap of %d s', async (gapS) => {
    const app = await startTrip();
    await app.waitSeconds(gapS);
    await app.parkVehicle(20, { overrides: offsetCoordinate(app.createFix(0), 70, 0) });
    await app.parkVehicle(20);
    expect(app.getTrip().distanceM).toBe(0);
  });

  test.each([70, 220])('gains no distance from a %d m jump that returns only after minutes', async (jumpM) => {
    const app = await startTrip();
    await app.parkVehicle(3 * MINUTE_S, { overrides: offsetCoordinate(app.createFix(0), jumpM, 0) });
    await app.parkVehicle(3 * MINUTE_S);
    expect(app.getTrip().distanceM).toBe(0);
  });

  test('shows no speed when a jump follows a step of noise', async () => {
    const app = await startTrip();
    const position = app.createFix(0);
    await app.parkVehicle(10);
    await app.parkVehicle(1, { overrides: offsetCoordinate(position, 1.5, 0) });
    await app.parkVehicle(20, { overrides: offsetCoordinate(position, 70, 0) });
    expect(app.getTrip().movingTimeS).toBe(0);
  });

  test('differs from a boat that drifts under 2 km/h, which gains distance', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(1.8, 20 * MINUTE_S, { batchSize: 10 });
    expect(app.getTrip().distanceM).toBeGreaterThan(500);
  });
});

describe('a signal gap', () => {
  test('in a tunnel counts as straight distance and as moving time', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(36, 30);
    await app.driveWithoutSignal(36, 120);
    await app.driveAtSpeed(36, 30);
    expect(await app.saveTrip()).toMatchObject({ distanceM: expect.closeTo(1800, 0), movingTimeS: 180 });
  });

  test('of inaccurate fixes counts like a tunnel', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(36, 30);
    await app.driveAtSpeed(36, 120, { overrides: { accuracyM: 65 } });
    await app.driveAtSpeed(36, 30);
    expect(await app.saveTrip()).toMatchObject({
      distanceM: expect.closeTo(1800, 0),
      movingTimeS: 180,
      pointCount: 62,
    });
  });

  test('that begins just after pulling away counts although the speeds at its ends are low', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(3.6, 3);
    await app.driveWithoutSignal(18, 24);
    await app.driveAtSpeed(3.6, 3);
    expect((await app.saveTrip()).distanceM).toBeCloseTo(126, 0);
  });

  test('of hours in a garage adds its displacement but no moving time', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(18, 40);
    await app.driveWithoutSignal(18, 12);
    await app.waitSeconds(2 * HOUR_S);
    await app.parkVehicle(3);
    expect(await app.saveTrip()).toMatchObject({ distanceM: expect.closeTo(260, 0), movingTimeS: 40 });
  });

  test('with a displacement under 50 m adds nothing while the vehicle stays parked', async () => {
    const app = await startTrip();
    await app.driveAtSpeed(18, 40);
    await app.driveWithoutSignal(0.36, 400);
    await app.parkVehicle(100);
    expect((await app.saveTrip()).distanceM).toBeCloseTo(200, 0);
  });

  test('does not stop the duration from ticking each second', async () => {
    const app = await startRecording();
    await app.startTrip();
    const durations: (number | undefined)[] = [];
    app.getServices().liveStore.subscribe(
      (state) => state.trip?.durationS,
      (durationS) => durations.push(durationS),
    );
    await app.waitSeconds(3);
    expect(durations).toEqual([1, 2, 3]);
  });
});
