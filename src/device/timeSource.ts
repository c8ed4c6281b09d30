import type { TimeSource } from '../services/clock/clock';

export const timeSource: TimeSource = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  // Date's offset is positive to the west. Subtracting, unlike negating, never gives -0.
  getUtcOffsetMinutes: (timeMs) => 0 - new Date(timeMs).getTimezoneOffset(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
