import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import { State, type BleManager } from 'react-native-ble-plx';

import { createBluetoothSource } from '../bluetoothSource';

/** `states` are reported in order to each state listener. */
function createSource(...states: State[]) {
  const manager = {
    onStateChange(listener: (state: State) => void) {
      for (const state of states) queueMicrotask(() => listener(state));
      return { remove: jest.fn() };
    },
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    stopDeviceScan: jest.fn().mockResolvedValue(undefined),
  };
  const getManager = jest.fn(() => manager as unknown as BleManager);
  return { manager, getManager, source: createBluetoothSource(getManager) };
}

function mockAndroid(apiLevel: number, isGranted: boolean) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({} as never);
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => AsyncStorage.clear());

  test('reading the status before the prompt does not create the manager', async () => {
    const { getManager, source } = createSource(State.PoweredOn);

    expect(await source.getStatus()).toBe('requestable');
    expect(getManager).not.toHaveBeenCalled();
  });

  test.each([
    [State.PoweredOn, 'granted'],
    [State.PoweredOff, 'off'],
    [State.Unauthorized, 'denied'],
    [State.Unsupported, 'unsupported'],
  ])('after the prompt, %s means %s', async (state, status) => {
    const { source } = createSource(State.Unknown, state);
    await source.requestPermission();

    expect(await source.getStatus()).toBe(status);
  });
});

describe('on Android', () => {
  test('version 12 is asked for the connect and scan permissions', async () => {
    const requestMultiple = mockAndroid(31, false);
    await createSource().source.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.BLUETOOTH_SCAN',
    ]);
  });

  test('a missing permission counts as denied only after the prompt', async () => {
    mockAndroid(31, false);
    const { source } = createSource();

    expect(await source.getStatus()).toBe('requestable');
    await source.requestPermission();
    expect(await source.getStatus()).toBe('denied');
  });

  test('version 11 needs no runtime permission', async () => {
    mockAndroid(30, false);
    expect(await createSource(State.PoweredOn).source.getStatus()).toBe('granted');
  });
});

test('a scan reports every named device, whatever its name', () => {
  const { manager, source } = createSource();
  const onDevice = jest.fn();
  source.scanDevices(onDevice, jest.fn());
  const [serviceFilter, , reportScanResult] = manager.startDeviceScan.mock.lastCall;
  reportScanResult(null, { id: 'A', localName: null, name: null, rssi: -40 });
  reportScanResult(null, { id: 'B', localName: 'IOS-Vlink', name: null, rssi: -52 });

  expect(serviceFilter).toBeNull();
  expect(onDevice.mock.calls).toEqual([
    [{ address: { transport: 'ble', btAddress: 'B' }, label: 'IOS-Vlink', signalDbm: -52 }],
  ]);
});
