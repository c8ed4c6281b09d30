import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import alertSound from '../../assets/sounds/speed_alert.wav';
import type { AlertPlayer } from '../services/limiter/alertPlayer';

/** Alternating pauses and pulses. */
export const ALERT_VIBRATION_PATTERN_MS = [0, 400, 150, 400, 150, 400];

const HAPTIC_COUNT = 3;
const HAPTIC_INTERVAL_MS = 550;

async function playHaptics(): Promise<void> {
  for (let index = 0; index < HAPTIC_COUNT; index++) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, HAPTIC_INTERVAL_MS));
    await notificationAsync(NotificationFeedbackType.Error);
  }
}

export function createDeviceAlertPlayer(): AlertPlayer {
  let player: AudioPlayer | null = null;

  return {
    // Android stops background playback that has no media notification.
    canPlaySoundInBackground: Platform.OS === 'ios',
    async playSound() {
      // Each call replaces the whole audio mode, so the three options are set together.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      // A player stays at the end of its sound. It releases the audio focus there, which restores the music's volume.
      if (player) await player.seekTo(0);
      player ??= createAudioPlayer(alertSound);
      player.play();
    },
    async vibrate() {
      // On Android, expo-haptics uses amplitudes that are too low to notice in a vehicle.
      if (Platform.OS === 'android') Vibration.vibrate(ALERT_VIBRATION_PATTERN_MS);
      else await playHaptics();
    },
  };
}
