import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

interface ManifestElement {
  $: Record<string, string>;
}

/** Runs every config plugin, as a native build does. */
function introspectConfig(environment: Record<string, string>) {
  const expoArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, expoArguments, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
  });
  const { _internal, extra } = JSON.parse(output);
  const { android, ios } = _internal.modResults;
  const { manifest } = android.manifest;
  const metadata: ManifestElement[] = manifest.application[0]['meta-data'];
  const androidMapsKey = metadata.find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');
  return { extra, manifest, ios, androidMapsKey: androidMapsKey?.$['android:value'] };
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

describe('without Google Maps keys', () => {
  let config: ReturnType<typeof introspectConfig>;
  beforeAll(() => {
    config = introspectConfig({ GOOGLE_MAPS_ANDROID_KEY: '', GOOGLE_MAPS_IOS_KEY: '' });
  });

  it('requests exactly these Android permissions, those of the libraries included', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $ } of config.manifest['uses-permission'] as ManifestElement[]) {
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
      else permissions.add($['android:name']);
    }
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('keeps the trip log out of the Android cloud backup', () => {
    expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('declares exactly these iOS background modes', () => {
    expect(config.ios.infoPlist.UIBackgroundModes).toEqual(['location', 'audio', 'bluetooth-central']);
  });

  it('has exactly these iOS purpose strings, none of them a library default', () => {
    const purposeStrings = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ownText = expect.stringMatching(/^Waymeter /);
    expect(Object.fromEntries(purposeStrings)).toEqual({
      NSBluetoothAlwaysUsageDescription: ownText,
      NSLocalNetworkUsageDescription: ownText,
      NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
    });
  });

  it('needs no iOS entitlement', () => {
    expect(config.ios.entitlements).toEqual({});
  });

  it('tells the app that it has no map', () => {
    expect(config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: false });
  });
});

it('passes each Google Maps key to its own platform', () => {
  const config = introspectConfig({ GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: 'ios-key' });
  expect(config.androidMapsKey).toBe('android-key');
  expect(config.ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: true });
});
