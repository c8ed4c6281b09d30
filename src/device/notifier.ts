import * as Notifications from 'expo-notifications';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';

import type { LocalNotification, Notifier } from '../services/notifications/notifier';

import { ALERT_VIBRATION_PATTERN_MS } from './alertPlayer';

interface Presentation {
  /** A file that app.config.ts bundles, or true for the system's sound. */
  sound: string | true;
  /** Android fixes these when it first creates the channel; changing them needs a new channel id. */
  channel: Omit<Notifications.NotificationChannelInput, 'name'>;
}

const ALERT_SOUND_FILE = 'speed_alert.wav';

const PRESENTATIONS: Record<LocalNotification['kind'], Presentation> = {
  speedAlertSound: {
    sound: ALERT_SOUND_FILE,
    channel: {
      importance: Notifications.AndroidImportance.HIGH,
      sound: ALERT_SOUND_FILE,
      // Navigation guidance follows the media volume, like the alert in the app, rather than the ringer's.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ASSISTANCE_NAVIGATION_GUIDANCE },
    },
  },
  speedAlertVibration: {
    // iOS vibrates only for a notification that has a sound, and expo-notifications mutes one without on Android.
    sound: 'silence.wav',
    channel: {
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
      enableVibrate: true,
      vibrationPattern: ALERT_VIBRATION_PATTERN_MS,
    },
  },
  trip: { sound: true, channel: { importance: Notifications.AndroidImportance.DEFAULT } },
};

/** No notification handler is set, so nothing is shown while the app is active: the screens show the same events. */
export function createDeviceNotifier(translate: TFunction): Notifier {
  return {
    async showNotification({ kind, title, body }) {
      // iOS rejects a notification that is not permitted.
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      const { sound, channel } = PRESENTATIONS[kind];
      if (Platform.OS === 'android') {
        // Creating an existing channel keeps the user's settings for it.
        const name = translate(`notifications.channels.${kind}`);
        await Notifications.setNotificationChannelAsync(kind, { ...channel, name });
      }
      await Notifications.scheduleNotificationAsync({
        identifier: kind,
        content: { title, body, sound },
        trigger: { channelId: kind },
      });
    },
  };
}
