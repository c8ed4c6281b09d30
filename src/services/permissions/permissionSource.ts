/** `requestable`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';
export type PermissionName = 'location' | 'backgroundLocation' | 'notifications';

export interface PermissionState extends Record<PermissionName, PermissionStatus> {
  /** False when only approximate location is granted. */
  isLocationPrecise: boolean;
  /** False when Location is switched off for the whole phone. */
  isLocationEnabled: boolean;
}

export interface PermissionSource {
  getState: () => Promise<PermissionState>;
  /** Shows the system prompt and resolves when it is answered. */
  request: (name: PermissionName) => Promise<void>;
  openAppSettings: () => Promise<void>;
  openLocationSettings: () => Promise<void>;
}
