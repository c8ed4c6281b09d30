import { sum } from 'd3-array';
import * as fc from 'fast-check';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { createDriver } from '../../../../test/helpers/driver';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertFinishedTrip } from '../../../../test/helpers/tripFixtures';
import { ALL_VEHICLES } from '../../../database/tripFilter';
import { addDays, containsDate, getPeriod, PERIOD_KINDS } from '../periods';
import { loadPeriodTotals } from '../periodTotals';

async function startHistory(startTimeMs?: number) {
  const { services, dependencies } = await startTestServices(createNodeDependencies({ startTimeMs }));
  const driver = createDriver(dependencies);
  return {
    services,
    time: dependencies.timeSource,
    getTotals: (kind, date, filter = ALL_VEHICLES) =>
      loadPeriodTotals(services.database, getPeriod(kind, date), filter),
    async recordTrip(durationS: number, onHalfway = () => {}) {
      await services.recording.startTrip();
      await driver.driveAtSpeed(60, durationS / 2);
      onHalfway();
      await driver.driveAtSpeed(60, durationS / 2);
      await services.recording.stopTrip();
    },
  };
}

const getBarDistancesM = (totals) => totals.bars.map((bar) => bar.distanceM);

test('sums distance, moving time and trip count', async () => {
  const { services, getTotals } = await startHistory();
  await insertFinishedTrip(services, { distanceM: 10_000, durationS: 900, movingTimeS: 600 });
  await insertFinishedTrip(services, { distanceM: 5000, durationS: 500, movingTimeS: 300 });

  expect(await getTotals('day', '2027-01-04')).toMatchObject({ distanceM: 15_000, movingTimeS: 900, tripCount: 2 });
});

test.each(['recording', 'paused', 'importing'] as const)('omits a trip that is %s', async (state) => {
  const { services, getTotals } = await startHistory();
  await insertFinishedTrip(services, { state });

  expect(await getTotals('day', '2027-01-04')).toMatchObject({ distanceM: 0, tripCount: 0 });
});

test('a trip across midnight counts in its start day', async () => {
  const { recordTrip, getTotals } = await startHistory(Date.UTC(2027, 0, 4, 23, 59));
  await recordTrip(180);

  expect((await getTotals('day', '2027-01-04')).tripCount).toBe(1);
  expect((await getTotals('day', '2027-01-05')).tripCount).toBe(0);
});

test('a daylight-saving change moves no trip to another day', async () => {
  // 00:30 on Sunday 31 October in summer time, which is still Saturday in UTC and in winter time.
  const { time, recordTrip, getTotals } = await startHistory(Date.UTC(2027, 9, 30, 23, 30));
  time.setUtcOffsetMinutes(60);
  await recordTrip(20);
  // 23:30 on the same Sunday in winter time, 24 hours later.
  time.setUtcOffsetMinutes(0);
  await time.advanceTime(24 * 3600 * 1000);
  await recordTrip(20);

  expect((await getTotals('day', '2027-10-31')).tripCount).toBe(2);
});

test('a change of time zone during a trip leaves it on the date of its start', async () => {
  const { time, recordTrip, getTotals } = await startHistory(Date.UTC(2027, 0, 4, 20));
  time.setUtcOffsetMinutes(9 * 60);
  await recordTrip(20, () => time.setUtcOffsetMinutes(-8 * 60));

  expect((await getTotals('day', '2027-01-05')).tripCount).toBe(1);
  expect((await getTotals('day', '2027-01-04')).tripCount).toBe(0);
});

test('a week that spans New Year holds the trips of both years', async () => {
  const { services, getTotals } = await startHistory();
  await insertFinishedTrip(services, { startedAtMs: Date.UTC(2026, 11, 28, 9), distanceM: 1000 });
  await insertFinishedTrip(services, { startedAtMs: Date.UTC(2027, 0, 3, 23), distanceM: 2000 });
  await insertFinishedTrip(services, { startedAtMs: Date.UTC(2027, 0, 4, 0), distanceM: 4000 });

  expect(getBarDistancesM(await getTotals('week', '2027-01-01'))).toEqual([1000, 0, 0, 0, 0, 0, 2000]);
});

test("a day's bars follow the local start time", async () => {
  const { services, getTotals } = await startHistory();
  await insertFinishedTrip(services, { startedAtMs: Date.UTC(2027, 0, 4, 2, 30), utcOffsetMinutes: 330 });

  expect(getBarDistancesM(await getTotals('day', '2027-01-04'))).toEqual([0, 0, 10_000, 0, 0, 0]);
});

test('the vehicle filter separates a vehicle from unassigned trips', async () => {
  const { services, getTotals } = await startHistory();
  const { vehicleId } = await insertFinishedTrip(services, { distanceM: 1000 });
  await insertFinishedTrip(services, { distanceM: 2000, vehicleId: null });

  expect((await getTotals('week', '2027-01-04', { kind: 'vehicle', vehicleId })).distanceM).toBe(1000);
  expect((await getTotals('week', '2027-01-04', { kind: 'unassigned' })).distanceM).toBe(2000);
});

test('totals read no trip points', async () => {
  const { services, getTotals } = await startHistory();
  await insertFinishedTrip(services);
  await services.database.write((transaction) => transaction.execute('DROP TABLE tripPoints'));

  for (const kind of PERIOD_KINDS) expect((await getTotals(kind, '2027-01-04')).distanceM).toBe(10_000);
});

test("the bars always sum to the period's total", async () => {
  const { services, getTotals } = await startHistory();
  const tripArbitrary = fc.record({
    startedAtMs: fc.integer({ min: 0, max: 60 * 24 * 60 }).map((minutes) => Date.UTC(2026, 11, 1) + minutes * 60_000),
    utcOffsetMinutes: fc.integer({ min: -48, max: 56 }).map((quarterHours) => quarterHours * 15),
    distanceM: fc.integer({ min: 100, max: 900_000 }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(tripArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
      fc.constantFrom(...PERIOD_KINDS),
      fc.integer({ min: -1, max: 1 }),
      async (tripInputs, kind, dayOffset) => {
        await services.database.write((transaction) => transaction.execute('DELETE FROM trips'));
        const trips = await Promise.all(tripInputs.map((input) => insertFinishedTrip(services, input)));
        const totals = await getTotals(kind, addDays(trips[0].localStartDate, dayOffset));

        const expectedM = sum(trips, (trip) => (containsDate(totals.period, trip.localStartDate) ? trip.distanceM : 0));
        expect([sum(getBarDistancesM(totals)), totals.distanceM]).toEqual([expectedM, expectedM]);
      },
    ),
    { seed: 5, numRuns: 80 },
  );
});
