import type { Clock } from '../../clock/clock';

/** Slightly under a quarter of a second, so that retries of single PIDs still leave four refreshes per second. */
const REQUEST_INTERVAL_MS = 240;

/** Covers the time between two location fixes, with a margin. */
const MAX_BACKLOG_MS = 2000;

/**
 * Returns a function that resolves when the next request is due.
 *
 * In Android's background a timer runs only at the next location fix, about once a second. The requests that were due
 * in the meantime are then sent back to back, each on the reply to the one before, which keeps the average rate.
 */
export function createRequestPacer(clock: Clock): () => Promise<void> {
  let dueTimeMs = clock.getMonotonicTimeMs();
  let backlogMs = 0;

  return async function waitUntilDue(): Promise<void> {
    const delayMs = dueTimeMs - clock.getMonotonicTimeMs();
    if (delayMs > 0) {
      await new Promise<void>((resolve) => clock.setTimer(resolve, delayMs));
      backlogMs = Math.min(Math.max(clock.getMonotonicTimeMs() - dueTimeMs, 0), MAX_BACKLOG_MS);
    }
    dueTimeMs = Math.max(dueTimeMs, clock.getMonotonicTimeMs() - backlogMs) + REQUEST_INTERVAL_MS;
  };
}
