import type { EngineSample } from '../../../database/entities';
import { NO_ENGINE_SAMPLE } from '../../../database/entities';
import { offsetCoordinate } from '../../../utils/geo';
import { createTrackProcessor } from '../trackProcessor';

/** A fix as a GPX file has it, with no speed and no accuracy. */
function createFix(timeS: number, eastM: number) {
  const position = offsetCoordinate({ lat: 45, lon: 14 }, 0, eastM);
  return { ...position, timeMs: timeS * 1000, altM: null, speedMps: null, accuracyM: null };
}

function createFixes(count: number, intervalS: number, stepM: number, startS = 0, startM = 0) {
  return Array.from({ length: count }, (_, index) => createFix(startS + index * intervalS, startM + index * stepM));
}

function processSegments(
  segments: ReturnType<typeof createFix>[][],
  getEngineSample: (timeS: number) => Partial<EngineSample> = () => ({}),
) {
  const processor = createTrackProcessor();
  const points = segments.flatMap((fixes) => [
    ...fixes.flatMap((fix) => processor.addFix(fix, { ...NO_ENGINE_SAMPLE, ...getEngineSample(fix.timeMs / 1000) })),
    ...processor.endSegment(),
  ]);
  return { points, summary: processor.getSummary() };
}

test('points two minutes apart give distance, speed and moving time', () => {
  expect(processSegments([createFixes(6, 120, 3000)]).summary).toMatchObject({
    distanceM: expect.closeTo(15_000, 0),
    movingTimeS: 600,
    maxSpeedKmh: expect.closeTo(90, 1),
    pointCount: 6,
  });
});

test('a segment of two points counts', () => {
  expect(processSegments([createFixes(2, 200, 900)]).summary?.distanceM).toBeCloseTo(900, 0);
});

test('a single point gives no summary', () => {
  expect(processSegments([createFixes(1, 1, 0)]).summary).toBeNull();
});

test('the gap between segments adds no distance and no duration', () => {
  const { summary } = processSegments([createFixes(11, 1, 10), createFixes(11, 1, 10, 600, 5000)]);
  expect(summary).toMatchObject({ distanceM: expect.closeTo(200, 0), durationS: 20, endedAtMs: 610_000 });
});

test('a segment that is dated before the previous one does not turn the timeline back', () => {
  const { points } = processSegments([createFixes(3, 1, 10, 100), createFixes(3, 1, 10, 0)]);
  expect(points.map((point) => point.timeMs)).toEqual([100_000, 101_000, 102_000, 102_001, 103_001, 104_001]);
});

test('a held fix keeps its own engine sample', () => {
  const { points } = processSegments([createFixes(4, 1, 10)], (timeS) => ({ rpm: 1000 + timeS }));
  expect(points.map((point) => point.rpm)).toEqual([1000, 1001, 1002, 1003]);
});

describe('engine figures', () => {
  test('are absent without readings', () => {
    const { summary } = processSegments([createFixes(20, 1, 10)]);
    expect(summary).toMatchObject({ hadObd: false, fuelUsedL: null, fuelDistanceM: 0 });
  });

  test('have no fuel when only other readings were known', () => {
    const { summary } = processSegments([createFixes(20, 1, 10)], () => ({ rpm: 900 }));
    expect(summary).toMatchObject({ hadObd: true, fuelUsedL: null });
  });

  test('include the fuel used while idling', () => {
    const fixes = [...createFixes(101, 1, 10), ...createFixes(100, 1, 0, 101, 1000)];
    const { summary } = processSegments([fixes], (timeS) => ({ consumptionLph: timeS <= 100 ? 7.2 : 0.9 }));
    expect(summary).toMatchObject({ fuelUsedL: expect.closeTo(0.225, 5), fuelDistanceM: expect.closeTo(1000, 0) });
  });

  test('cover only the distance that had a fuel rate', () => {
    const { summary } = processSegments([createFixes(101, 1, 10)], (timeS) => ({
      consumptionLph: timeS > 50 ? 7.2 : null,
    }));
    expect(summary).toMatchObject({ fuelUsedL: expect.closeTo(0.1, 5), fuelDistanceM: expect.closeTo(500, 0) });
  });

  test('leave out a signal gap', () => {
    const fixes = [...createFixes(51, 1, 10), ...createFixes(51, 1, 10, 150, 1500)];
    const { summary } = processSegments([fixes], () => ({ consumptionLph: 7.2 }));
    expect(summary).toMatchObject({ fuelUsedL: expect.closeTo(0.2, 5), fuelDistanceM: expect.closeTo(1000, 0) });
  });
});
