export interface AlertPlayer {
  /** True where the system keeps playing the app's own sound while the app is hidden. */
  canPlaySoundInBackground: boolean;
  /** Resolves when playback has started. */
  playSound: () => Promise<void>;
  vibrate: () => Promise<void>;
}
