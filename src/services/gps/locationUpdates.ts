import { Mutex } from 'async-mutex';

import type { LiveState } from '../../store/liveStore';
import type { CancelTimer } from '../clock/clock';
import type { ServiceContext } from '../serviceContext';
import type { LocationSource } from './locationSource';

const RETRY_INTERVAL_MS = 10_000;

export interface LocationUpdates {
  /** Starts and stops the two kinds of updates to match the current state. It never rejects. */
  synchronize: () => Promise<void>;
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

/** Returns a function that runs an action unless it was also the last one to succeed. */
function createActionRunner(
  actions: Record<'start' | 'stop', () => Promise<void>>,
): (action: UpdatesAction) => Promise<void> {
  let lastAction: UpdatesAction | null = null;
  return async (action) => {
    if (action === lastAction) return;
    lastAction = null;
    if (action !== 'keep') await actions[action]();
    lastAction = action;
  };
}

export function createLocationUpdates(
  { clock, liveStore, reportError }: ServiceContext,
  source: LocationSource,
  needsBackgroundUpdates: () => boolean,
): LocationUpdates {
  const mutex = new Mutex();
  const runForegroundAction = createActionRunner({
    start: () => source.startForegroundUpdates(),
    stop: () => source.stopForegroundUpdates(),
  });
  const runBackgroundAction = createActionRunner({
    start: () => source.startBackgroundUpdates(),
    stop: () => source.stopBackgroundUpdates(),
  });
  let cancelRetry: CancelTimer | undefined;

  function scheduleRetry(error: unknown): void {
    reportError(error);
    cancelRetry?.();
    cancelRetry = clock.setTimer(() => void synchronize(), RETRY_INTERVAL_MS);
  }

  function synchronize(): Promise<void> {
    return mutex.runExclusive(async () => {
      const backgroundAction = selectBackgroundAction(liveStore.getState(), needsBackgroundUpdates());
      await runBackgroundAction(backgroundAction).catch(scheduleRetry);
      await runForegroundAction(selectForegroundAction(liveStore.getState())).catch(scheduleRetry);
    });
  }

  return { synchronize };
}
