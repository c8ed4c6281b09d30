import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothDevice, BluetoothSource, BluetoothStatus } from '../../src/services/obd/bluetoothSource';

export interface FakeBluetoothState {
  status: BluetoothStatus;
  /** How the simulated user answers the system prompt. */
  promptAnswer: 'granted' | 'denied';
  devices: BluetoothDevice[];
  isScanning: boolean;
}

export interface FakeBluetoothSource extends BluetoothSource {
  store: StoreApi<FakeBluetoothState>;
}

export const PAIRED_ADAPTER: BluetoothDevice = {
  address: { transport: 'bluetooth', btAddress: '02:00:00:00:00:01' },
  label: 'OBDII',
  signalDbm: null,
};

const DEVICES: BluetoothDevice[] = [
  PAIRED_ADAPTER,
  { address: { transport: 'bluetooth', btAddress: '02:00:00:00:00:02' }, label: 'Car audio', signalDbm: null },
  { address: { transport: 'ble', btAddress: '02:00:00:00:00:03' }, label: 'IOS-Vlink', signalDbm: -52 },
];

export function createFakeBluetoothSource(): FakeBluetoothSource {
  const store = createStore<FakeBluetoothState>(() => ({
    status: 'granted',
    promptAnswer: 'granted',
    devices: DEVICES,
    isScanning: false,
  }));
  const listDevices = (transport: 'bluetooth' | 'ble'): BluetoothDevice[] =>
    store.getState().devices.filter(({ address }) => address.transport === transport);

  return {
    store,
    supportsPairedDevices: true,
    getStatus: async () => store.getState().status,
    requestPermission: async () => store.setState({ status: store.getState().promptAnswer }),
    // The simulated user switches Bluetooth on there.
    openBluetoothSettings: async () => store.setState({ status: 'granted' }),
    listPairedDevices: async () => listDevices('bluetooth'),
    scanDevices(onDevice) {
      store.setState({ isScanning: true });
      listDevices('ble').forEach((device) => onDevice(device));
      return () => store.setState({ isScanning: false });
    },
  };
}
