import { Mutex } from 'async-mutex';

import type { LiveState } from '../../store/liveStore';
import type { CancelTimer } from '../clock/clock';
import type { ServiceContext } from '../serviceContext';

import type { LocationSource } from './locationSource';

const RETRY_INTERVAL_MS = 10_000;

export interface LocationUpdates {
  /** Starts and stops the two kinds of updates to match the current state. It never rejects. */
  synchronizeUpdates: () => Promise<void>;
}

/** `keep` leaves the updates as they are. */
type UpdatesAction = 'start' | 'stop' | 'keep';

export function canReceiveFixes({ isAppVisible, permissions }: LiveState): boolean {
  return permissions.location === 'granted' && (isAppVisible || permissions.backgroundLocation === 'granted');
}

function selectForegroundAction({ isAppVisible, permissions }: LiveState): UpdatesAction {
  return isAppVisible && permissions.location === 'granted' && permissions.isLocationEnabled ? 'start' : 'stop';
}

/** Android starts a foreground service only while the app is visible, so these updates start before they are needed. */
function selectBackgroundAction({ isAppVisible, permissions }: LiveState, isNeeded: boolean): UpdatesAction {
  if (!isNeeded || permissions.location !== 'granted' || permissions.backgroundLocation !== 'granted') return 'stop';
  return isAppVisible && permissions.isLocationEnabled ? 'start' : 'keep';
}

/** Returns a function that runs an action when it differs from the last one, and retries a failed one after a while. */
function createActionRunner(
  { clock, reportError }: ServiceContext,
  actions: Record<'start' | 'stop', () => Promise<void>>,
  requestRetry: () => void,
): (action: UpdatesAction) => Promise<void> {
  let lastAction: UpdatesAction | null = null;
  let cancelRetry: CancelTimer | undefined;

  function retryAction(): void {
    lastAction = null;
    requestRetry();
  }

  return async (action) => {
    if (action === lastAction) return;
    lastAction = action;
    cancelRetry?.();
    try {
      if (action !== 'keep') await actions[action]();
    } catch (error) {
      reportError(error);
      cancelRetry = clock.setTimer(retryAction, RETRY_INTERVAL_MS);
    }
  };
}

export function createLocationUpdates(
  context: ServiceContext,
  source: LocationSource,
  needsBackgroundUpdates: () => boolean,
): LocationUpdates {
  const { liveStore } = context;
  const mutex = new Mutex();
  const requestRetry = (): void => void synchronizeUpdates();
  const runForegroundAction = createActionRunner(
    context,
    { start: () => source.startForegroundUpdates(), stop: () => source.stopForegroundUpdates() },
    requestRetry,
  );
  const runBackgroundAction = createActionRunner(
    context,
    { start: () => source.startBackgroundUpdates(), stop: () => source.stopBackgroundUpdates() },
    requestRetry,
  );

  function synchronizeUpdates(): Promise<void> {
    return mutex.runExclusive(async () => {
      await runBackgroundAction(selectBackgroundAction(liveStore.getState(), needsBackgroundUpdates()));
      await runForegroundAction(selectForegroundAction(liveStore.getState()));
    });
  }

  return { synchronizeUpdates };
}
