import { createEngineModel } from '../engineModel';

const TEN_MINUTES_MS = 600_000;

/** Returns the raw value of `pid` after each `[timeMs, speedKmh]` step, from a cold start. */
function readRawValues(pid: string, steps: [number, number][]) {
  const advanceEngine = createEngineModel();
  return steps.map(([timeMs, speedKmh]) => parseInt(advanceEngine(timeMs, speedKmh)[pid]!, 16));
}

test('the engine speed drops at an upshift', () => {
  const [, firstGearRpm, secondGearRpm] = readRawValues('0C', [
    [0, 0],
    [10_000, 22],
    [20_000, 24],
  ]);
  expect(secondGearRpm).toBeLessThan(firstGearRpm!);
});

test('the coolant warms from 18 °C to 90 °C', () => {
  expect(
    readRawValues('05', [
      [0, 60],
      [TEN_MINUTES_MS, 60],
    ]).map((rawValue) => rawValue - 40),
  ).toEqual([18, 90]);
});

test('driving lowers the fuel level', () => {
  const [initialLevel, finalLevel] = readRawValues('2F', [
    [0, 100],
    [TEN_MINUTES_MS, 100],
  ]);
  expect(finalLevel).toBeLessThan(initialLevel!);
});
