import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { ScanMode, State, type BleManager } from 'react-native-ble-plx';

import type { BluetoothSource, BluetoothStatus } from '../../services/obd/bluetoothSource';

import { listPairedDevices } from './classicLink';

/** Android 12. Earlier versions grant Bluetooth at installation. */
const FIRST_RUNTIME_PERMISSION_API_LEVEL = 31;
const IOS_PROMPT_STORAGE_KEY = 'waymeter.hasShownBluetoothPrompt';

type PlatformSource = Omit<BluetoothSource, 'scanDevices'>;

const STATUS_BY_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: 'granted',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

/** The state is Unknown just after the manager is created, and while the iOS prompt is open. */
function waitForStatus(manager: BleManager): Promise<BluetoothStatus> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const status = STATUS_BY_STATE[state];
      if (!status) return;
      subscription.remove();
      resolve(status);
    }, true);
  });
}

function createAndroidSource(getManager: () => BleManager, apiLevel: number): PlatformSource {
  const { BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  const permissions = apiLevel >= FIRST_RUNTIME_PERMISSION_API_LEVEL ? [BLUETOOTH_CONNECT, BLUETOOTH_SCAN] : [];
  // Android reveals a refusal only as the result of a request.
  let hasShownPrompt = false;
  return {
    async getStatus() {
      const grants = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
      if (grants.every(Boolean)) return waitForStatus(getManager());
      return hasShownPrompt ? 'denied' : 'requestable';
    },
    async requestPermission() {
      await PermissionsAndroid.requestMultiple(permissions);
      hasShownPrompt = true;
    },
    openBluetoothSettings: () => Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
    supportsPairedDevices: true,
    listPairedDevices,
  };
}

/** Creating the manager shows the prompt, and the library has no other way to read the permission. */
function createIosSource(getManager: () => BleManager): PlatformSource {
  return {
    async getStatus() {
      const hasShownPrompt = (await AsyncStorage.getItem(IOS_PROMPT_STORAGE_KEY)) !== null;
      return hasShownPrompt ? waitForStatus(getManager()) : 'requestable';
    },
    async requestPermission() {
      await waitForStatus(getManager());
      await AsyncStorage.setItem(IOS_PROMPT_STORAGE_KEY, 'true');
    },
    // iOS has no public link to its Bluetooth page.
    openBluetoothSettings: () => Linking.openSettings(),
    supportsPairedDevices: false,
    listPairedDevices: async () => [],
  };
}

export function createBluetoothSource(getManager: () => BleManager): BluetoothSource {
  return {
    ...(Platform.OS === 'android' ? createAndroidSource(getManager, Platform.Version) : createIosSource(getManager)),
    scanDevices(onDevice, onError) {
      const manager = getManager();
      // No service filter: many adapters do not advertise their serial service.
      manager
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          const label = device?.localName ?? device?.name;
          if (error) onError(error);
          else if (device && label) {
            onDevice({ address: { transport: 'ble', btAddress: device.id }, label, signalDbm: device.rssi });
          }
        })
        .catch(onError);
      return () => void manager.stopDeviceScan().catch(onError);
    },
  };
}
