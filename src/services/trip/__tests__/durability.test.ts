import { pairs, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import * as fc from 'fast-check';

import { startRecording } from '../../../../test/helpers/startRecording';
import { createTemporaryPath } from '../../../../test/helpers/temporaryDirectory';
import type { Trip, TripPoint } from '../../../database/entities';
import { computeImpliedSpeedKmh } from '../../gps/fixMath';

const PROPERTY_OPTIONS = { seed: 20270104, numRuns: 20 };

const legArbitrary = fc.record({
  speedKmh: fc.constantFrom(0, 18, 36, 54),
  durationS: fc.integer({ min: 3, max: 30 }),
  batchSize: fc.integer({ min: 1, max: 4 }),
  areTimersFrozen: fc.boolean(),
});
const legsArbitrary = fc.array(legArbitrary, { minLength: 2, maxLength: 6 });

function expectConsistentFigures(trip: Trip, points: TripPoint[]) {
  const steps = pairs(points);
  expect(points.map((point) => point.pointIndex)).toEqual([...Array(trip.pointCount).keys()]);
  expect(steps.filter(([from, to]) => to.timeMs <= from.timeMs || to.distanceM < from.distanceM)).toEqual([]);
  expect(trip.distanceM).toBe(points.at(-1)?.distanceM);
  expect(trip.maxSpeedKmh).toBeLessThanOrEqual(Math.max(...points.map((point) => point.speedKmh)));
  const movingSteps = steps.filter(([from, to]) =>
    to.timeMs - from.timeMs > 5000 ? computeImpliedSpeedKmh(from, to) > 2 : to.speedKmh > 0,
  );
  expect(trip.movingTimeS).toBe(sum(movingSteps, ([from, to]) => (to.timeMs - from.timeMs) / 1000));
}

test('kills at random moments leave one consistent trip, and each loses at most 5 s of points', async () => {
  const property = fc.asyncProperty(legsArbitrary, async (legs) => {
    const app = await startRecording({ databasePath: createTemporaryPath('log.db') });
    await app.startTrip();
    const tripId = app.getLiveState().trip!.id;
    await app.driveAtSpeed(36, 15);

    for (const { speedKmh, durationS, batchSize, areTimersFrozen } of legs) {
      app.timeSource.setTimersFrozen(areTimersFrozen);
      await app.driveAtSpeed(speedKmh, durationS, { batchSize });
      await app.killServices();
      await app.restartServices();
      const lastPoint = (await app.listPoints(tripId)).at(-1)!;
      expect(app.timeSource.getTimeMs() - lastPoint.timeMs).toBeLessThanOrEqual(5000);
    }

    await app.driveAtSpeed(36, 10);
    const trip = await app.saveTrip();
    expect(await app.getServices().database.getAll('SELECT id FROM trips')).toEqual([{ id: tripId }]);
    expect(trip.distanceM).toBeCloseTo(app.getDistanceM() - 10, 0);
    expectConsistentFigures(trip, await app.listPoints(tripId));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('writes that fail at random lose and duplicate no point', async () => {
  const property = fc.asyncProperty(legsArbitrary, fc.integer({ min: 1, max: 1e9 }), async (legs, seed) => {
    const getRandom = randomLcg(seed);
    let failureProbability = 0;
    const app = await startRecording({ shouldWriteFail: () => getRandom() < failureProbability });
    failureProbability = 0.3;
    await app.startTrip();
    await app.driveAtSpeed(36, 15);

    for (const { speedKmh, durationS, batchSize, areTimersFrozen } of legs) {
      app.timeSource.setTimersFrozen(areTimersFrozen);
      await app.driveAtSpeed(speedKmh, durationS, { batchSize });
    }
    await app.getServices().recording.stopTrip();
    failureProbability = 0;
    app.timeSource.setTimersFrozen(false);
    await app.waitSeconds(5);

    const trips = await app.listTrips();
    expect(trips).toMatchObject([{ pointCount: 15 + sum(legs, (leg) => leg.durationS) }]);
    expectConsistentFigures(trips[0]!, await app.listPoints(trips[0]!.id));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('kills while writes fail at random leave one consistent trip', async () => {
  const property = fc.asyncProperty(legsArbitrary, fc.integer({ min: 1, max: 1e9 }), async (legs, seed) => {
    const getRandom = randomLcg(seed);
    let failureProbability = 0;
    const shouldWriteFail = () => getRandom() < failureProbability;
    const app = await startRecording({ databasePath: createTemporaryPath('log.db'), shouldWriteFail });
    await app.startTrip();
    await app.driveAtSpeed(36, 15);

    failureProbability = 0.2;
    for (const { speedKmh, durationS, batchSize } of legs) {
      await app.driveAtSpeed(speedKmh, durationS, { batchSize });
      await app.killServices();
      await app.restartServices();
    }

    failureProbability = 0;
    await app.driveAtSpeed(36, 10);
    const trip = await app.saveTrip();
    expect(await app.getServices().database.getAll('SELECT id FROM trips')).toHaveLength(1);
    expect(trip.distanceM).toBeCloseTo(app.getDistanceM() - 10, 0);
    expectConsistentFigures(trip, await app.listPoints(trip.id));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
