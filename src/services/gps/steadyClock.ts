import type { TimeSource } from '../clock/clock';

/** The two clocks differ by this much from rounding and scheduling alone. */
const MAX_JITTER_MS = 20;

/** A phone that sleeps for longer than this is also awake for longer than this in between. */
const MAX_UNINTERRUPTED_SLEEP_MS = 15_000;

export interface SteadyClock {
  /** Starts at the phone's time, counts deep sleep, and ignores later changes of the phone's clock. */
  getTimeMs: () => number;
}

/**
 * The monotonic clock stops during deep sleep on Android, and the phone's clock jumps when it is set. Time by which
 * the phone's clock gained is taken as sleep, unless it is a large step between two closely spaced readings.
 */
export function createSteadyClock(timeSource: TimeSource): SteadyClock {
  let lastMonotonicTimeMs = timeSource.getMonotonicTimeMs();
  let lastPhoneTimeMs = timeSource.getTimeMs();
  let steadyTimeMs = lastPhoneTimeMs;

  return {
    getTimeMs() {
      const monotonicTimeMs = timeSource.getMonotonicTimeMs();
      const phoneTimeMs = timeSource.getTimeMs();
      const awakeMs = monotonicTimeMs - lastMonotonicTimeMs;
      const gainedMs = phoneTimeMs - lastPhoneTimeMs - awakeMs;
      const wasClockSet = gainedMs > MAX_UNINTERRUPTED_SLEEP_MS && awakeMs <= MAX_UNINTERRUPTED_SLEEP_MS;
      steadyTimeMs += awakeMs + (gainedMs > MAX_JITTER_MS && !wasClockSet ? gainedMs : 0);
      lastMonotonicTimeMs = monotonicTimeMs;
      lastPhoneTimeMs = phoneTimeMs;
      return Math.round(steadyTimeMs);
    },
  };
}
