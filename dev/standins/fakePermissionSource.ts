import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionSource, PermissionState } from '../../src/services/permissions/permissionSource';

export interface FakePermissionSource extends PermissionSource {
  store: StoreApi<PermissionState>;
  /** How the simulated user answers the system prompts. */
  promptAnswer: 'granted' | 'denied';
  openedSettings: ('app' | 'location')[];
}

export const GRANTED_PERMISSIONS: PermissionState = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  isLocationPrecise: true,
  isLocationEnabled: true,
};

export const FIRST_LAUNCH_PERMISSIONS: PermissionState = {
  ...GRANTED_PERMISSIONS,
  location: 'requestable',
  backgroundLocation: 'requestable',
  notifications: 'requestable',
};

export function createFakePermissionSource(store = createStore(() => GRANTED_PERMISSIONS)): FakePermissionSource {
  const source: FakePermissionSource = {
    store,
    promptAnswer: 'granted',
    openedSettings: [],
    getState: async () => store.getState(),
    request: async (name) => store.setState({ [name]: source.promptAnswer }),
    openAppSettings: async () => void source.openedSettings.push('app'),
    openLocationSettings: async () => void source.openedSettings.push('location'),
  };
  return source;
}
