import type { AlertType, LimiterConfig } from '../../database/entities';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { createFormatter, joinQuantity } from '../../utils/formatter';
import type { ServiceContext } from '../serviceContext';

import type { AlertPlayer } from './alertPlayer';

export interface AlertDispatcher {
  /** Delivers the active vehicle's alert by a means that works in the app's current visibility. */
  dispatchAlert: () => Promise<void>;
  /** `listener` draws the screen flash. */
  subscribeToFlashes: (listener: () => void) => Unsubscribe;
}

export function createAlertDispatcher(context: ServiceContext, alertPlayer: AlertPlayer): AlertDispatcher {
  const { liveStore, locale, notifier, reportError, settingsStore, translate } = context;
  const flashes = createEmitter<void>();

  async function playAlert(alertType: AlertType): Promise<void> {
    if (alertType === 'sound') await alertPlayer.playSound();
    else if (alertType === 'vibration') await alertPlayer.vibrate();
    else flashes.emit();
  }

  function showNotification({ alertType, thresholdKmh }: LimiterConfig): Promise<void> {
    const { formatSpeed } = createFormatter(locale, settingsStore.getState(), translate);
    return notifier.showNotification({
      kind: alertType === 'sound' ? 'speedAlertSound' : 'speedAlertVibration',
      title: translate('notifications.speedAlert.title'),
      body: translate('notifications.speedAlert.body', {
        speed: joinQuantity(formatSpeed(liveStore.getState().speedKmh)),
        limit: joinQuantity(formatSpeed(thresholdKmh)),
      }),
    });
  }

  async function playSoundOrNotify(config: LimiterConfig): Promise<void> {
    try {
      await alertPlayer.playSound();
    } catch (error) {
      // A phone call, for example, holds the audio session.
      reportError(error);
      await showNotification(config);
    }
  }

  return {
    async dispatchAlert() {
      const { isAppVisible, limiterConfig: config, permissions } = liveStore.getState();
      if (!config) return;
      // Without the notification permission, direct playback is the only means left in the background.
      if (isAppVisible || permissions.notifications !== 'granted') await playAlert(config.alertType);
      else if (config.alertType === 'sound' && alertPlayer.canPlaySoundInBackground) await playSoundOrNotify(config);
      else await showNotification(config);
    },
    subscribeToFlashes: flashes.subscribe,
  };
}
