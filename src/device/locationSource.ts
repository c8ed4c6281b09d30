import * as Location from 'expo-location';
import type { TFunction } from 'i18next';

import type { FixListener, LocationSource } from '../services/gps/locationSource';

import { convertToFix } from './locationFix';
import { LOCATION_TASK_NAME } from './locationTask';

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Otherwise Android rejects the watcher when the user declines network positioning, which GPS does not need.
  mayShowUserSettingsDialog: false,
};

export interface DeviceLocationSource extends LocationSource {
  /** Passes fixes to the subscribers. The location task delivers its fixes through it. */
  deliverFixes: FixListener;
}

export function createDeviceLocationSource(
  translate: TFunction,
  reportError: (error: unknown) => void,
): DeviceLocationSource {
  const listeners = new Set<FixListener>();
  let watcher: Location.LocationSubscription | null = null;

  const deliverFixes: FixListener = async (fixes) => {
    await Promise.all([...listeners].map((listener) => listener(fixes)));
  };

  function removeWatcher(): void {
    watcher?.remove();
    watcher = null;
  }

  /** An error ends the native stream on iOS, so the next start must create a new watcher. */
  function handleWatcherError(reason: string): void {
    removeWatcher();
    reportError(new Error(`The location watcher ended: ${reason}`));
  }

  return {
    deliverFixes,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async startForegroundUpdates() {
      watcher ??= await Location.watchPositionAsync(
        UPDATE_OPTIONS,
        (location) => void deliverFixes([convertToFix(location)]).catch(reportError),
        handleWatcherError,
      );
    },
    stopForegroundUpdates: async () => removeWatcher(),
    // A registered task is started again, because one that Android restored after a kill has no foreground service.
    startBackgroundUpdates: () =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...UPDATE_OPTIONS,
        // The automotive type snaps positions to roads, which is wrong for boats and bicycles.
        activityType: Location.ActivityType.OtherNavigation,
        // The native default is true, and iOS does not resume paused updates.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: translate('notifications.locationService.title'),
          notificationBody: translate('notifications.locationService.body'),
          killServiceOnDestroy: false,
        },
      }),
    async stopBackgroundUpdates() {
      // Stopping a task that is not registered rejects.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
