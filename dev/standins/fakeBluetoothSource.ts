import type { BluetoothDevice, BluetoothSource, BluetoothStatus } from '../../src/services/obd/bluetoothSource';

export interface FakeBluetoothSource extends BluetoothSource {
  status: BluetoothStatus;
  /** How the simulated user answers the system prompt. */
  promptAnswer: 'granted' | 'denied';
  devices: BluetoothDevice[];
}

export const PAIRED_ADAPTER: BluetoothDevice = {
  address: { transport: 'bluetooth', btAddress: '02:00:00:00:00:01' },
  label: 'OBDII',
  signalDbm: null,
};

export function createFakeBluetoothSource(): FakeBluetoothSource {
  const source: FakeBluetoothSource = {
    status: 'granted',
    promptAnswer: 'granted',
    devices: [
      PAIRED_ADAPTER,
      { address: { transport: 'bluetooth', btAddress: '02:00:00:00:00:02' }, label: 'Car audio', signalDbm: null },
      { address: { transport: 'ble', btAddress: '02:00:00:00:00:03' }, label: 'IOS-Vlink', signalDbm: -52 },
    ],
    supportsPairedDevices: true,
    getStatus: async () => source.status,
    async requestPermission() {
      source.status = source.promptAnswer;
    },
    async openBluetoothSettings() {
      if (source.status === 'off') source.status = 'granted';
    },
    listPairedDevices: async () => source.devices.filter((device) => device.address.transport === 'bluetooth'),
    scanDevices(onDevice) {
      source.devices.filter((device) => device.address.transport === 'ble').forEach((device) => onDevice(device));
      return () => undefined;
    },
  };
  return source;
}
