import { shallow } from 'zustand/vanilla/shallow';

import type { CancelTimer } from '../clock/clock';
import type { Service, ServiceContext } from '../serviceContext';

import type { PermissionName, PermissionSource } from './permissionSource';

/** Switching Location off in the quick settings raises no event, so the state is polled while the app is visible. */
const POLL_INTERVAL_MS = 3000;

export interface PermissionService extends Service, Pick<PermissionSource, 'openAppSettings' | 'openLocationSettings'> {
  /** Shows the system prompt, or opens the system settings when the prompt can no longer be shown. */
  requestPermission: (name: PermissionName) => Promise<void>;
}

export function createPermissionService(context: ServiceContext, source: PermissionSource): PermissionService {
  const { clock, liveStore, reportError } = context;
  let cancelPoll: CancelTimer | undefined;

  async function refreshState(): Promise<void> {
    const permissions = await source.getState();
    if (!shallow(permissions, liveStore.getState().permissions)) liveStore.setState({ permissions });
  }

  function schedulePoll(): void {
    cancelPoll?.();
    if (liveStore.getState().isAppVisible) cancelPoll = clock.setTimer(pollState, POLL_INTERVAL_MS);
  }

  function pollState(): void {
    refreshState().catch(reportError);
    schedulePoll();
  }

  const unsubscribe = liveStore.subscribe((state) => state.isAppVisible, pollState);

  return {
    async start() {
      await refreshState();
      schedulePoll();
    },
    dispose: unsubscribe,
    async requestPermission(name) {
      if (liveStore.getState().permissions[name] === 'denied') await source.openAppSettings();
      else await source.request(name);
      await refreshState();
    },
    openAppSettings: source.openAppSettings,
    openLocationSettings: source.openLocationSettings,
  };
}
