import { buildLinePaths, createValueAxis } from '../graphGeometry';

const METRIC = { unit: 'kmh', consumptionUnit: 'l100km' } as const;
const IMPERIAL = { unit: 'mph', consumptionUnit: 'mpgUs' } as const;

const createRun = (values: number[], firstTimeMs = 0) =>
  values.map((value, index) => ({ timeMs: firstTimeMs + index, distanceM: 0, value }));

test("the speed axis runs from zero to a round value in the user's unit", () => {
  const runs = [createRun([30, 104])];

  expect(createValueAxis('speedKmh', runs, METRIC)).toMatchObject({ minValue: 0, maxValue: 120, isClipped: false });
  expect(createValueAxis('speedKmh', runs, IMPERIAL)).toMatchObject({ minValue: 0, maxValue: 70 });
});

test('a level road is drawn in the middle of the altitude axis', () => {
  expect(createValueAxis('altM', [createRun([-20, -20])], METRIC).getFraction(-20)).toBe(0.5);
});

test('a consumption spike is drawn at the top instead of flattening the line', () => {
  const axis = createValueAxis('consumptionL100', [createRun([...Array(99).fill(6), 80])], METRIC);

  expect([axis.maxValue, axis.isClipped, axis.getFraction(80)]).toEqual([6, true, 1]);
});

test('fuel cut-off is drawn at the top of a miles-per-gallon axis', () => {
  expect(createValueAxis('consumptionL100', [createRun([0, 6, 8])], IMPERIAL).getFraction(0)).toBe(1);
});

test('neither the line nor its area crosses a gap', () => {
  const runs = [createRun([1, 2]), createRun([3, 4], 5)];

  expect(
    buildLinePaths(
      runs,
      (point) => point.timeMs,
      (point) => point.value,
      10,
    ),
  ).toEqual({
    linePath: 'M0,1L1,2M5,3L6,4',
    areaPath: 'M0,1L1,2V10H0.0ZM5,3L6,4V10H5.0Z',
  });
});
