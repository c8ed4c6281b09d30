import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.waymeter';
const GOOGLE_MAPS_KEYS = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };

const BACKGROUND_COLOR = '#0B1220';
const PRIMARY_COLOR = '#FF8A3D';

/** `audio` plays the speed alert, and `bluetooth-central` keeps reading the adapter, while the phone is locked. */
const IOS_BACKGROUND_MODES = ['location', 'audio', 'bluetooth-central'];

/** expo-task-manager adds the `fetch` background mode and expo-notifications the push entitlement. Neither is used. */
const withoutUnusedIosCapabilities: ConfigPlugin = (config) => {
  const configWithModes = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = IOS_BACKGROUND_MODES;
    return modConfig;
  });
  return withEntitlementsPlist(configWithModes, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};

const config: ExpoConfig = {
  name: 'Waymeter',
  slug: 'waymeter',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  icon: './assets/icon/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSBluetoothAlwaysUsageDescription: 'Waymeter uses Bluetooth to read engine data from your OBD-II adapter.',
      NSLocalNetworkUsageDescription:
        'Waymeter uses the local network to read engine data from your Wi-Fi OBD-II adapter.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon/adaptive-foreground.png',
      monochromeImage: './assets/icon/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Android's automatic backup would upload the trip log to the user's Google account.
    allowBackup: false,
    // The Bluetooth libraries declare their permissions themselves, with the attributes that each API level needs.
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      // The location task schedules persisted jobs, which throw without it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Waymeter uses your location to show your speed and record your trips.',
        locationAlwaysAndWhenInUsePermission:
          'Waymeter uses your location to keep recording trips and warn you of your speed while the screen is off or another app is open.',
        locationAlwaysPermission: false,
        // App Store Connect rejects a build without this text, because expo-location links Core Motion.
        motionUsagePermission: 'Waymeter does not read your motion or fitness activity.',
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    // `enableBackgroundPlayback` would add an Android media service; the background alert there is a notification.
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-notifications',
      {
        icon: './assets/icon/notification.png',
        color: PRIMARY_COLOR,
        sounds: ['./assets/sounds/speed_alert.wav', './assets/sounds/silence.wav'],
      },
    ],
    // The app is in English only, so a right-to-left system language must not mirror its layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-splash-screen', { image: './assets/icon/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_KEYS.android, iosGoogleMapsApiKey: GOOGLE_MAPS_KEYS.ios },
    ],
  ],
  extra: {
    // react-native-maps crashes without a key, so the app draws its grid instead.
    hasGoogleMapsKey: { android: Boolean(GOOGLE_MAPS_KEYS.android), ios: Boolean(GOOGLE_MAPS_KEYS.ios) },
  },
};

export default withoutUnusedIosCapabilities(config);
