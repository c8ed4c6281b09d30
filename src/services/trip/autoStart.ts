import { MIN_MOVING_SPEED_KMH } from '../../constants/trips';
import { MS_PER_MINUTE } from '../../constants/units';
import type { EngineSample } from '../../database/entities';
import { computeImpliedSpeedKmh } from '../gps/fixMath';
import type { AcceptedFix } from '../gps/speedFilter';

const TRIGGER_SPEED_KMH = 5;
const TRIGGER_DURATION_MS = 10_000;

/** Nothing is known about the speed during a longer gap, so the count starts again. */
const MAX_TRIGGER_GAP_MS = 30_000;

/** A vehicle that was stopped in a garage shows no standstill, only a long gap. */
const STANDSTILL_GAP_MS = 10 * MS_PER_MINUTE;

export interface SampledFix {
  fix: AcceptedFix;
  engineSample: EngineSample;
}

export interface AutoStartDetector {
  /** Returns the fixes that trigger a trip, oldest first, or none. */
  addFix: (sampledFix: SampledFix) => SampledFix[];
  /** Ignores fixes until one shows a standstill, so that Stop at speed does not start the next trip. */
  waitForStandstill: (timeMs: number) => void;
}

export function createAutoStartDetector(): AutoStartDetector {
  let run: SampledFix[] = [];
  let isWaitingForStandstill = false;
  let lastEventTimeMs = 0;

  return {
    addFix(sampledFix) {
      const { fix } = sampledFix;
      const intervalMs = fix.timeMs - lastEventTimeMs;
      lastEventTimeMs = fix.timeMs;
      if (fix.speedKmh === 0 || intervalMs >= STANDSTILL_GAP_MS) isWaitingForStandstill = false;
      const isFastEnough = fix.speedKmh > TRIGGER_SPEED_KMH;
      if (!isFastEnough || intervalMs > MAX_TRIGGER_GAP_MS) run = [];
      if (!isFastEnough || isWaitingForStandstill) return [];

      run.push(sampledFix);
      const [first = sampledFix] = run;
      if (fix.timeMs - first.fix.timeMs < TRIGGER_DURATION_MS) return [];
      // A parked receiver can report a speed for this long, but then its position stays.
      if (computeImpliedSpeedKmh(first.fix, fix) >= MIN_MOVING_SPEED_KMH) return run.splice(0);
      run.shift();
      return [];
    },
    waitForStandstill(timeMs) {
      lastEventTimeMs = timeMs;
      isWaitingForStandstill = true;
    },
  };
}
