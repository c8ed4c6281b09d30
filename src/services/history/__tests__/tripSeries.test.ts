import { extent, sum } from 'd3-array';
import * as fc from 'fast-check';

import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertTripWithPoints } from '../../../../test/helpers/tripFixtures';
import { createRouteLines } from '../../../components/map/routeGeometry';
import { loadTripSeries } from '../tripSeries';

const TEN_HOUR_POINT_COUNT = 36_000;

async function loadSeries(pointCount, getOverrides?, tripOverrides?) {
  const { services } = await startTestServices();
  const trip = await insertTripWithPoints(services, pointCount, getOverrides, tripOverrides);
  return loadTripSeries(services.database, trip);
}

const getRunTimesS = (runs) => runs.map((run) => [run[0].timeMs / 1000, run.at(-1).timeMs / 1000]);

test('a 10-hour trip with a gap in every minute has at most 2,000 points per line and route', async () => {
  const { samples, lines } = await loadSeries(TEN_HOUR_POINT_COUNT, (index) => ({
    timeMs: (index + 20 * Math.floor(index / 61)) * 1000,
    speedKmh: 60 + 50 * Math.sin(index / 90),
    rpm: 2000,
    consumptionL100: 6,
  }));
  const routeLines = createRouteLines(samples, (speedKmh) => String(speedKmh));

  for (const runs of Object.values(lines)) expect(runs.flat().length).toBeLessThanOrEqual(2000);
  expect(sum(routeLines, (line) => line.coordinates.length)).toBeLessThanOrEqual(2000);
});

test('a peak and a dip of one second survive in a 10-hour trip', async () => {
  const { lines } = await loadSeries(TEN_HOUR_POINT_COUNT, (index) => ({
    speedKmh: { 17_003: 171, 17_004: 3 }[index] ?? 60,
  }));

  expect(extent(lines.speedKmh.flat(), (point) => point.value)).toEqual([3, 171]);
});

test('a line always has the extremes of its points, and never runs backwards', async () => {
  const altitudes = fc.array(fc.integer({ min: -400, max: 5000 }), { minLength: 1, maxLength: 1500, size: 'max' });
  await fc.assert(
    fc.asyncProperty(altitudes, async (altitudesM) => {
      const line = (await loadSeries(altitudesM.length, (index) => ({ altM: altitudesM[index] }))).lines.altM.flat();
      const timesMs = line.map((point) => point.timeMs);

      expect(extent(line, (point) => point.value)).toEqual(extent(altitudesM));
      expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
    }),
    { seed: 5, numRuns: 15 },
  );
});

test('the samples begin and end with the first and last point', async () => {
  const { samples } = await loadSeries(5000, (index) => ({ timeMs: index * 1000 }));

  expect([samples[0].timeMs, samples.at(-1).timeMs]).toEqual([0, 4_999_000]);
});

test('missing readings are a gap, not zero', async () => {
  const { lines } = await loadSeries(100, (index) => ({
    timeMs: index * 1000,
    rpm: index >= 40 && index < 60 ? null : 2000,
  }));

  expect(getRunTimesS(lines.rpm)).toEqual([
    [0, 39],
    [60, 99],
  ]);
});

test('a series that was never recorded has no line', async () => {
  const { lines } = await loadSeries(100);

  expect([lines.rpm, lines.consumptionL100]).toEqual([[], []]);
});

test('a signal gap inside a bucket splits the line at its exact ends', async () => {
  const { lines } = await loadSeries(4000, (index) => ({ timeMs: (index < 1234 ? index : index + 60) * 1000 }));

  expect(getRunTimesS(lines.speedKmh)).toEqual([
    [0, 1233],
    [1294, 4059],
  ]);
});

test('a new segment splits the line however short the pause was', async () => {
  const { lines } = await loadSeries(100, (index) => ({ timeMs: index * 1000, segmentIndex: index < 50 ? 0 : 1 }));

  expect(getRunTimesS(lines.speedKmh)).toEqual([
    [0, 49],
    [50, 99],
  ]);
});

test('an imported track with a point per minute is one line', async () => {
  const { lines } = await loadSeries(100, (index) => ({ timeMs: index * 60_000 }), { durationS: 99 * 60 });

  expect(lines.speedKmh).toHaveLength(1);
});

test('a trip without points has no samples', async () => {
  expect((await loadSeries(0)).samples).toEqual([]);
});
