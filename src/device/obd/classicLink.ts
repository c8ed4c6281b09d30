import BluetoothClassic, { type BluetoothEventSubscription } from 'react-native-bluetooth-classic';

import type { BluetoothDevice } from '../../services/obd/bluetoothSource';
import type { SerialLink } from '../../services/obd/transport/obdTransport';

// Android only. The library is not linked on iOS, where importing it touches no native code.

const CONNECTION_OPTIONS = {
  // The default delimiter, a line feed, would hold back every reply after ATL0.
  delimiter: '',
  charset: 'ISO-8859-1',
  // Many clones refuse a secure socket. The Java code reads `secure`, and ignores the typed `secureSocket`.
  secure: false,
};

const ALREADY_CLOSED_CODES: unknown[] = ['NOT_CURRENTLY_CONNECTED', 'BLUETOOTH_NOT_ENABLED'];

async function disconnectDevice(address: string): Promise<void> {
  try {
    await BluetoothClassic.disconnectFromDevice(address);
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && ALREADY_CLOSED_CODES.includes(error.code))) throw error;
  }
}

export async function listPairedDevices(): Promise<BluetoothDevice[]> {
  const devices = await BluetoothClassic.getBondedDevices();
  return devices.map(({ address, name, type }) => ({
    address: { transport: type === 'LOW_ENERGY' ? 'ble' : 'bluetooth', btAddress: address },
    label: name,
    signalDbm: null,
  }));
}

export function createClassicLink(address: string): SerialLink {
  let subscriptions: BluetoothEventSubscription[] | null = null;
  let isClosed = false;

  return {
    async open({ onChunk, onClose }) {
      await BluetoothClassic.connectToDevice(address, CONNECTION_OPTIONS);
      // The library cannot cancel an attempt, so one that succeeds after `close` is undone here.
      if (isClosed) return disconnectDevice(address);
      subscriptions = [
        // The Java code throws when this listener is added before the connection exists.
        BluetoothClassic.onDeviceRead(address, ({ data }) => onChunk(data)),
        // This event is raised only in the foreground. In the background the next write rejects.
        BluetoothClassic.onDeviceDisconnected(({ device }) => {
          if (device.address === address) onClose();
        }),
      ];
    },
    async write(text) {
      await BluetoothClassic.writeToDevice(address, text, 'ascii');
    },
    async close() {
      isClosed = true;
      if (!subscriptions) return;
      subscriptions.forEach((subscription) => subscription.remove());
      await disconnectDevice(address);
    },
  };
}
