import type { PermissionState } from './permissionSource';

export type LocationProblem = 'requestable' | 'denied' | 'disabled' | 'approximate';

/** Returns what prevents measuring speed, or null. */
export function getLocationProblem(permissions: PermissionState): LocationProblem | null {
  // iOS reports the permission as denied while Location is switched off, so this cause comes first.
  if (!permissions.isLocationEnabled) return 'disabled';
  if (permissions.location !== 'granted') return permissions.location;
  return permissions.isLocationPrecise ? null : 'approximate';
}
