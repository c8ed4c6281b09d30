import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertTripWithPoints } from '../../../../test/helpers/tripFixtures';
import type { SpeedUnit } from '../../../constants/units';
import type { TripPoint } from '../../../database/entities';
import { loadDrivingStyle } from '../drivingStyle';

/** Each phase lasts `durationS` seconds, with one point per second. */
async function loadStyle(phases: [durationS: number, values: Partial<TripPoint>][], unit: SpeedUnit = 'kmh') {
  const { services } = await startTestServices();
  const values = [phases[0][1], ...phases.flatMap(([durationS, phaseValues]) => Array(durationS).fill(phaseValues))];
  const maxSpeedKmh = Math.max(...values.map((point) => point.speedKmh));
  const trip = await insertTripWithPoints(services, values.length, (index) => values[index], { maxSpeedKmh });
  return loadDrivingStyle(services.database, trip, unit);
}

const getBandTimes = (bands) => bands.map((band) => [band.lowerBound, band.upperBound, band.timeS]);

test('splits the time into standstill and speed bands', async () => {
  const style = await loadStyle([
    [30, { speedKmh: 0 }],
    [60, { speedKmh: 50 }],
    [120, { speedKmh: 90 }],
  ]);

  expect(style.stoppedTimeS).toBe(30);
  expect(getBandTimes(style.speedBands)).toEqual([
    [40, 60, 60],
    [60, 80, 0],
    [80, 100, 120],
  ]);
});

test('a speed belongs to the band of its displayed value', async () => {
  const { speedBands } = await loadStyle([[60, { speedKmh: 59.8 }]]);

  expect(getBandTimes(speedBands)).toEqual([[60, 80, 60]]);
});

test("speed bands have round bounds in the user's unit and suit a slow vehicle", async () => {
  const { speedBands } = await loadStyle([[60, { speedKmh: 12 }]], 'kn');

  expect(getBandTimes(speedBands)).toEqual([[6, 8, 60]]);
});

test('a gap adds no time to any band', async () => {
  const { speedBands } = await loadStyle([
    [10, { speedKmh: 55 }],
    [1, { speedKmh: 55, timeMs: Date.UTC(2027, 0, 4, 9) }],
  ]);

  expect(getBandTimes(speedBands)).toEqual([[50, 60, 10]]);
});

test('has no engine figures without an adapter', async () => {
  const style = await loadStyle([[60, { speedKmh: 50 }]]);

  expect(style).toMatchObject({ rpmBands: [], idleFuelL: null, speedBands: [{ consumptionL100: null }] });
});

test('RPM bands omit the time with the engine off or without a reading', async () => {
  const { rpmBands } = await loadStyle([
    [10, { speedKmh: 0, rpm: 0 }],
    [20, { speedKmh: 0, rpm: 800 }],
    [30, { speedKmh: 50, rpm: null }],
    [40, { speedKmh: 50, rpm: 1900 }],
  ]);

  expect(getBandTimes(rpmBands)).toEqual([
    [0, 1000, 20],
    [1000, 2000, 40],
  ]);
});

test('fuel at idle is the fuel rate over the time at a standstill', async () => {
  const { idleFuelL } = await loadStyle([
    [360, { speedKmh: 0, consumptionLph: 1 }],
    [60, { speedKmh: 50, consumptionLph: 4 }],
  ]);

  expect(idleFuelL).toBeCloseTo(0.1);
});

test("a band's consumption is its fuel over the distance that had a fuel rate", async () => {
  const { speedBands } = await loadStyle([
    [180, { speedKmh: 80, consumptionLph: 2 }],
    [180, { speedKmh: 96, consumptionLph: 12 }],
    [180, { speedKmh: 90, consumptionLph: null }],
  ]);

  expect(speedBands[0].consumptionL100).toBeCloseTo((0.7 / 8.8) * 100);
});

test('a band that covers only a few meters has no consumption', async () => {
  const { speedBands } = await loadStyle([[5, { speedKmh: 50, consumptionLph: 20 }]]);

  expect(speedBands[0].consumptionL100).toBeNull();
});
