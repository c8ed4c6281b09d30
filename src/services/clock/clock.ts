export type CancelTimer = () => void;

export interface TimeSource {
  /** Whole milliseconds since the Unix epoch, by the phone's clock. It jumps when that clock is set. */
  getTimeMs: () => number;
  /** Never jumps and never runs backwards. Only differences are meaningful. */
  getMonotonicTimeMs: () => number;
  /** The phone's offset from UTC at `timeMs`, positive to the east. */
  getUtcOffsetMinutes: (timeMs: number) => number;
  /** A platform timer. Android does not fire it while the app is in the background. */
  setTimer: (callback: () => void, delayMs: number) => CancelTimer;
}

export interface Clock extends TimeSource {
  /** Fires the timers that are overdue. Location and adapter events call it, so that work advances in the background. */
  runDueTimers: () => void;
  cancelAllTimers: () => void;
}

interface Timer {
  dueTimeMs: number;
  callback: () => void;
  cancelPlatformTimer: CancelTimer;
}

export function createClock(timeSource: TimeSource): Clock {
  const timers = new Set<Timer>();

  function cancelTimer(timer: Timer): void {
    timers.delete(timer);
    timer.cancelPlatformTimer();
  }

  function fireTimer(timer: Timer): void {
    if (!timers.has(timer)) return;
    cancelTimer(timer);
    timer.callback();
  }

  return {
    getTimeMs: timeSource.getTimeMs,
    getMonotonicTimeMs: timeSource.getMonotonicTimeMs,
    getUtcOffsetMinutes: timeSource.getUtcOffsetMinutes,
    setTimer(callback, delayMs) {
      const timer: Timer = {
        dueTimeMs: timeSource.getMonotonicTimeMs() + delayMs,
        callback,
        cancelPlatformTimer: timeSource.setTimer(() => fireTimer(timer), delayMs),
      };
      timers.add(timer);
      return () => cancelTimer(timer);
    },
    runDueTimers() {
      const nowMs = timeSource.getMonotonicTimeMs();
      const dueTimers = [...timers].filter((timer) => timer.dueTimeMs <= nowMs);
      dueTimers.sort((first, second) => first.dueTimeMs - second.dueTimeMs).forEach(fireTimer);
    },
    cancelAllTimers() {
      timers.forEach(cancelTimer);
    },
  };
}
