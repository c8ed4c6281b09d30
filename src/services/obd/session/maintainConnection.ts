import { openConnection, type ConnectionOptions } from './openConnection';

const RECONNECT_INTERVAL_MS = 10_000;
/** An adapter accepts one client, and needs a moment to release the previous one. */
const MIN_RECONNECT_DELAY_MS = 1000;

export interface MaintainedConnectionOptions extends Omit<ConnectionOptions, 'quirks'> {
  onAttempt: () => void;
}

/** Connects, and reconnects after every failure, until the returned function is called. */
export function maintainConnection(options: MaintainedConnectionOptions): () => void {
  const { clock, onAttempt, onEvent, onFailure } = options;
  const quirks = { failsOnMultiPid: false };
  /** Closes the connection, or cancels the wait for the next attempt. */
  let stopCurrentStep: () => void;

  function startAttempt(): void {
    const startTimeMs = clock.getMonotonicTimeMs();
    let hasPolled = false;
    onAttempt();
    stopCurrentStep = openConnection({
      ...options,
      quirks,
      onEvent(event) {
        hasPolled ||= event.type === 'reply';
        onEvent(event);
      },
      onFailure(failure) {
        // The duration of a failed attempt counts toward the interval.
        const elapsedMs = hasPolled ? 0 : clock.getMonotonicTimeMs() - startTimeMs;
        const delayMs = Math.max(RECONNECT_INTERVAL_MS - elapsedMs, MIN_RECONNECT_DELAY_MS);
        stopCurrentStep = clock.setTimer(startAttempt, delayMs);
        onFailure(failure);
      },
    });
  }

  startAttempt();
  return () => stopCurrentStep();
}
