import { offsetCoordinate } from '../../../utils/geo';
import { createFixFilter } from '../fixFilter';
import type { LocationFix } from '../locationSource';

const ORIGIN = { lat: 53.35, lon: -6.26 };
const DAY_MS = 86_400_000;

/** Returns `count` fixes due east, one each `intervalS`, with `changes` applied by index. */
function createFixes(
  speedKmh: number,
  count: number,
  changes: (fix: LocationFix, index: number) => Partial<LocationFix> | false = () => false,
  intervalS = 1,
): LocationFix[] {
  return Array.from({ length: count }, (_, index) => {
    const position = offsetCoordinate(ORIGIN, 0, (speedKmh / 3.6) * index * intervalS);
    const fix = { ...position, timeMs: index * intervalS * 1000, altM: null, speedMps: speedKmh / 3.6, accuracyM: 5 };
    return { ...fix, ...changes(fix, index) };
  });
}

const filterFixes = (fixes: LocationFix[]) => fixes.flatMap(createFixFilter().addFix);
const getSpeeds = (fixes: LocationFix[]) => filterFixes(fixes).map((fix) => Math.round(fix.speedKmh));
const getSeconds = (fixes: LocationFix[]) => filterFixes(fixes).map((fix) => fix.timeMs / 1000);

describe('speed', () => {
  test('a reported speed is passed on at once and unsmoothed', () => {
    const filter = createFixFilter();
    createFixes(60, 5).forEach(filter.addFix);
    const nextFix = { ...createFixes(60, 6)[5]!, speedMps: 20 };
    expect(filter.addFix(nextFix)).toEqual([expect.objectContaining({ speedKmh: 72 })]);
  });

  test('a speed under 2 km/h is 0', () => {
    expect(getSpeeds(createFixes(1.9, 4))).toEqual([0, 0, 0, 0]);
  });

  test.each([null, -1, 0])('with speedMps=%s it is derived from the positions', (speedMps) => {
    expect(getSpeeds(createFixes(60, 5, () => ({ speedMps })))).toEqual([60, 60, 60, 60, 60]);
  });

  test('it is derived from fixes a minute apart', () => {
    expect(getSpeeds(createFixes(90, 5, () => ({ speedMps: null }), 60))).toEqual([90, 90, 90, 90]);
  });

  test.each([null, 0])('one noisy position of a parked phone creates none, with speedMps=%s', (speedMps) => {
    const fixes = createFixes(0, 10, (fix, index) => ({ speedMps, ...offsetCoordinate(fix, index === 5 ? 25 : 0, 0) }));
    expect(getSpeeds(fixes)).toEqual(Array(10).fill(0));
  });

  test('one noisy position raises a derived speed by at most 15%', () => {
    const fixes = createFixes(60, 10, (fix, index) => ({
      speedMps: null,
      ...offsetCoordinate(fix, 0, index === 5 ? 12 : 0),
    }));
    expect(Math.max(...getSpeeds(fixes))).toBeLessThanOrEqual(69);
  });

  test.each([
    ['on the first fix', [0]],
    ['on the second fix', [1]],
    ['during the drive', [4]],
    ['of three fixes', [3, 4, 5]],
  ])('a spike %s is replaced by the true speed', (_, spikeIndexes) => {
    const fixes = createFixes(60, 8, (_fix, index) => spikeIndexes.includes(index) && { speedMps: 50 });
    expect(getSpeeds(fixes)).toEqual(Array(8).fill(60));
  });

  test('a spike under 50 km/h is replaced when the positions contradict it', () => {
    expect(getSpeeds(createFixes(60, 6, (_, index) => index === 4 && { speedMps: 28 }))).toEqual(Array(6).fill(60));
  });

  test('a spike on the first fix after a gap is replaced', () => {
    const fixes = createFixes(60, 25, (_, index) => index === 22 && { speedMps: 50 });
    expect(Math.max(...getSpeeds([...fixes.slice(0, 4), ...fixes.slice(22)]))).toBe(60);
  });
});

describe('position', () => {
  test.each<[string, Partial<LocationFix>]>([
    ['a negative accuracy', { accuracyM: -1 }],
    ['a latitude out of range', { lat: 91 }],
    ['a longitude out of range', { lon: -181 }],
    ['a coordinate that is not a number', { lat: NaN }],
    ['a duplicate timestamp', { timeMs: 2000 }],
    ['an out-of-order timestamp', { timeMs: 500 }],
    ['a timestamp far in the future', { timeMs: DAY_MS }],
    ['the position (0, 0)', { lat: 0, lon: 0 }],
    ['a position 200 m off the road', offsetCoordinate(ORIGIN, 200, 50)],
    ['a position in another country', { lat: 40, lon: 3 }],
  ])('a fix with %s is dropped, and the next one passes', (_, change) => {
    expect(getSeconds(createFixes(60, 5, (_fix, index) => index === 3 && change))).toEqual([0, 1, 2, 4]);
  });

  test('a first fix is held until the second confirms it', () => {
    expect(createFixes(60, 2).map(createFixFilter().addFix)).toMatchObject([[], [{ timeMs: 0 }, { timeMs: 1000 }]]);
  });

  test('a first fix that arrives twice does not confirm itself', () => {
    const fixes = createFixes(60, 1);
    expect(getSeconds([...fixes, ...fixes])).toEqual([]);
  });

  test.each<[string, Partial<LocationFix>]>([
    ['days old', { timeMs: -3 * DAY_MS, ...offsetCoordinate(ORIGIN, 40_000, 0) }],
    ['100 m off', offsetCoordinate(ORIGIN, 100, 0)],
    ['in another country', { lat: 40, lon: 3 }],
  ])('a first fix that is %s is dropped', (_, change) => {
    expect(getSeconds(createFixes(60, 4, (_fix, index) => index === 0 && change))).toEqual([1, 2, 3]);
  });

  test('a jump is accepted once the following fixes stay with it', () => {
    const fixes = createFixes(60, 10, (fix, index) => index >= 3 && offsetCoordinate(fix, 1000, 0));
    expect(getSeconds(fixes)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  test('a jump of three fixes that returns is dropped', () => {
    const fixes = createFixes(60, 8, (fix, index) => index >= 3 && index <= 5 && offsetCoordinate(fix, 1000, 0));
    expect(getSeconds(fixes)).toEqual([0, 1, 2, 6, 7]);
  });

  test('an outlier between fixes minutes apart is dropped', () => {
    const fixes = createFixes(0, 8, (fix, index) => index === 4 && offsetCoordinate(fix, 5000, 0), 300);
    expect(getSeconds(fixes)).not.toContain(1200);
  });
});
