import type { AlertPlayer } from '../../src/services/limiter/alertPlayer';

interface FakeAlertPlayer extends AlertPlayer {
  /** Every alert played, oldest first. */
  alerts: ('sound' | 'vibration')[];
}

export function createFakeAlertDependencies(): { alertPlayer: FakeAlertPlayer } {
  const alerts: FakeAlertPlayer['alerts'] = [];
  return {
    alertPlayer: {
      alerts,
      canPlaySoundInBackground: false,
      playSound: async () => void alerts.push('sound'),
      vibrate: async () => void alerts.push('vibration'),
    },
  };
}
