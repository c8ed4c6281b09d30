import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import appConfig from '../../../app.config';
import { createI18n } from '../../i18n/createI18n';
import { createDeviceAlertPlayer } from '../alertPlayer';
import { createDeviceNotifier } from '../notifier';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(), NotificationFeedbackType: { Error: 'error' } }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('the alert player', () => {
  function mockAudioPlayer() {
    const calls: string[] = [];
    (createAudioPlayer as jest.Mock).mockReturnValue({
      play: () => calls.push('play'),
      seekTo: async (positionS: number) => calls.push(`seekTo ${positionS}`),
    });
    return calls;
  }

  it('plays on silent and in the background, and ducks other audio', async () => {
    mockAudioPlayer();
    await createDeviceAlertPlayer().playSound();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('rewinds the same player for the next alert', async () => {
    const calls = mockAudioPlayer();
    const player = createDeviceAlertPlayer();
    await player.playSound();
    await player.playSound();
    expect(calls).toEqual(['play', 'seekTo 0', 'play']);
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['ios', true],
    ['android', false],
  ] as const)('on %s has canPlaySoundInBackground=%s', (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(createDeviceAlertPlayer().canPlaySoundInBackground).toBe(expected);
  });

  it('runs the vibration motor three times on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createDeviceAlertPlayer().vibrate();
    expect(Vibration.vibrate).toHaveBeenCalledWith([0, 400, 150, 400, 150, 400]);
  });

  it('plays three haptics on iOS', async () => {
    jest.useFakeTimers();
    await Promise.all([createDeviceAlertPlayer().vibrate(), jest.runAllTimersAsync()]);
    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['error'], ['error'], ['error']]);
  });
});

describe('the notifier', () => {
  async function showNotification(kind: 'speedAlertSound' | 'speedAlertVibration' | 'trip', granted = true) {
    (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
    await createDeviceNotifier(createI18n().t).showNotification({ kind, title: 'Title', body: 'Body' });
    return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0]?.[0];
  }

  it('uses the kind as identifier and channel, so that a notification replaces the previous one', async () => {
    expect(await showNotification('trip')).toEqual({
      identifier: 'trip',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { channelId: 'trip' },
    });
  });

  it('schedules nothing without the permission', async () => {
    expect(await showNotification('trip', false)).toBeUndefined();
  });

  it.each([
    ['speedAlertSound', { name: 'Speed alerts with sound', sound: 'speed_alert.wav' }],
    ['speedAlertVibration', { name: 'Speed alerts with vibration', sound: null, enableVibrate: true }],
  ] as const)('creates the high-importance %s channel on Android', async (kind, expectedChannel) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await showNotification(kind);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      kind,
      expect.objectContaining({ ...expectedChannel, importance: Notifications.AndroidImportance.HIGH }),
    );
  });

  it.each(['speedAlertSound', 'speedAlertVibration'] as const)('names a bundled sound for %s', async (kind) => {
    const request = await showNotification(kind);
    const sounds = expect.arrayContaining([`./assets/sounds/${request.content.sound}`]);
    expect(appConfig.plugins).toContainEqual(['expo-notifications', expect.objectContaining({ sounds })]);
  });
});
