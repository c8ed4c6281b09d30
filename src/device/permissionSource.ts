import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionName, PermissionSource, PermissionStatus } from '../services/permissions/permissionSource';

const PROMPTS: Record<PermissionName, () => Promise<unknown>> = {
  location: () => Location.requestForegroundPermissionsAsync(),
  backgroundLocation: () => Location.requestBackgroundPermissionsAsync(),
  notifications: () => Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
};

/** Reads `status`, because `granted` stays true on Android when the user switches the app's notifications off. */
function getStatus({ status, canAskAgain }: Location.PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export const permissionSource: PermissionSource = {
  async getState() {
    const [location, backgroundLocation, notifications, isLocationEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Notifications.getPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const isApproximate = location.ios?.accuracy === 'reduced' || location.android?.accuracy === 'coarse';
    return {
      location: getStatus(location),
      backgroundLocation: getStatus(backgroundLocation),
      notifications: getStatus(notifications),
      isLocationPrecise: !(location.granted && isApproximate),
      isLocationEnabled,
    };
  },
  async request(name) {
    await PROMPTS[name]();
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the Location Services switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
