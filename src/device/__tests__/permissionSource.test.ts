import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { permissionSource } from '../permissionSource';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

function getState({ foreground = {}, background = {}, notifications = {}, isEnabled = true }) {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ ...GRANTED, ...foreground });
  (Location.getBackgroundPermissionsAsync as jest.Mock).mockResolvedValue({ ...GRANTED, ...background });
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ ...GRANTED, ...notifications });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  return permissionSource.getState();
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it('reads each permission from its own response', async () => {
  expect(await getState({ background: UNDETERMINED, notifications: BLOCKED, isEnabled: false })).toEqual({
    location: 'granted',
    backgroundLocation: 'requestable',
    notifications: 'denied',
    isLocationPrecise: true,
    isLocationEnabled: false,
  });
});

it('treats a permission that Android will ask for again as requestable', async () => {
  expect(await getState({ foreground: DENIED_ONCE })).toMatchObject({ location: 'requestable' });
});

it.each([
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ android: { accuracy: 'fine' } }, true],
])('maps %j to isLocationPrecise=%s', async (foreground, isLocationPrecise) => {
  expect(await getState({ foreground })).toMatchObject({ isLocationPrecise });
});

it.each([
  ['location', Location.requestForegroundPermissionsAsync],
  ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
] as const)('shows the prompt for %s', async (name, prompt) => {
  await permissionSource.request(name);
  expect(prompt).toHaveBeenCalledTimes(1);
});

it('opens the Location switch on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await permissionSource.openLocationSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it('opens the settings of the app on iOS, which has no link to the Location switch', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await permissionSource.openLocationSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
