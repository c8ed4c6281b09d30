import type { TimeSource } from '../../src/services/clock/clock';

export interface SimulatedTime extends TimeSource {
  /** Moves time forward, firing each timer at its due time and letting the promises that it starts settle. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Sets the phone's clock; monotonic time does not change. */
  setTimeMs: (timeMs: number) => void;
  setUtcOffsetMinutes: (utcOffsetMinutes: number) => void;
  /** While frozen, time passes but no timer fires, as on Android in the background. */
  setTimersFrozen: (isFrozen: boolean) => void;
}

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export interface SimulatedTimeOptions {
  startTimeMs: number;
  utcOffsetMinutes: number;
  /** Resolves after the pending promise callbacks have run. */
  flushPromises: () => Promise<void>;
}

export function createSimulatedTime(options: SimulatedTimeOptions): SimulatedTime {
  const timers = new Set<Timer>();
  let { startTimeMs, utcOffsetMinutes } = options;
  let monotonicTimeMs = 0;
  let areTimersFrozen = false;

  function findNextTimer(endTimeMs: number): Timer | undefined {
    if (areTimersFrozen) return undefined;
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueTimeMs <= endTimeMs && (!nextTimer || timer.dueTimeMs < nextTimer.dueTimeMs)) nextTimer = timer;
    }
    return nextTimer;
  }

  return {
    getTimeMs: () => Math.round(startTimeMs + monotonicTimeMs),
    getMonotonicTimeMs: () => monotonicTimeMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setTimer(callback, delayMs) {
      const timer = { dueTimeMs: monotonicTimeMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advanceTime(durationMs) {
      const endTimeMs = monotonicTimeMs + durationMs;
      await options.flushPromises();
      for (let timer = findNextTimer(endTimeMs); timer; timer = findNextTimer(endTimeMs)) {
        timers.delete(timer);
        monotonicTimeMs = Math.max(monotonicTimeMs, timer.dueTimeMs);
        timer.callback();
        await options.flushPromises();
      }
      monotonicTimeMs = Math.max(monotonicTimeMs, endTimeMs);
    },
    setTimeMs(timeMs) {
      startTimeMs = timeMs - monotonicTimeMs;
    },
    setUtcOffsetMinutes(offsetMinutes) {
      utcOffsetMinutes = offsetMinutes;
    },
    setTimersFrozen(isFrozen) {
      areTimersFrozen = isFrozen;
    },
  };
}

/** Enough for the longest chain of `await`s that a timer starts without waiting for input or output. */
const MICROTASK_FLUSH_COUNT = 50;

/** A `flushPromises` for a browser, where waiting for the next task after every timer would be too slow. */
export async function flushMicrotasks(): Promise<void> {
  for (let count = 0; count < MICROTASK_FLUSH_COUNT; count++) await Promise.resolve();
}
