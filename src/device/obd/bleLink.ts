import { BleError, BleErrorCode, type BleManager, type Characteristic, type Subscription } from 'react-native-ble-plx';

import type { SerialLink } from '../../services/obd/transport/obdTransport';

import { selectSerialCharacteristics } from './bleCharacteristics';

const ALREADY_CLOSED_CODES = [
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.DeviceNotFound,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.OperationCancelled,
  BleErrorCode.BluetoothPoweredOff,
];

/** `getManager` is called only by `open`, because creating the manager shows the permission prompt on iOS. */
export function createBleLink(getManager: () => BleManager, deviceId: string): SerialLink {
  const subscriptions: Subscription[] = [];
  let manager: BleManager | null = null;
  let sender: Characteristic | null = null;
  let isClosed = false;

  return {
    async open({ onChunk, onClose }) {
      manager = getManager();
      // The longest command has 15 bytes, which fits the default MTU.
      const device = await manager.connectToDevice(deviceId);
      // On Android the library awaits a state query before it connects, and `close` may have come between the two.
      if (isClosed) return void (await device.cancelConnection());
      await device.discoverAllServicesAndCharacteristics();
      const services = await device.services();
      const characteristics = await Promise.all(services.map((service) => service.characteristics()));
      if (isClosed) return;
      const pair = selectSerialCharacteristics(characteristics.flat());
      if (!pair) throw new Error('The device has no service with a notifying and a writable characteristic.');
      sender = pair.sender;
      subscriptions.push(
        device.onDisconnected(onClose),
        pair.receiver.monitor((error, characteristic) => {
          if (error) onClose();
          else if (characteristic?.value) onChunk(atob(characteristic.value));
        }),
      );
    },
    async write(text) {
      if (!sender) throw new Error('Cannot write: the Bluetooth LE link is not open.');
      if (sender.isWritableWithResponse) await sender.writeWithResponse(btoa(text));
      else await sender.writeWithoutResponse(btoa(text));
    },
    async close() {
      isClosed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      try {
        // This also cancels a pending attempt, which iOS would otherwise continue forever.
        await manager?.cancelDeviceConnection(deviceId);
      } catch (error) {
        if (!(error instanceof BleError && ALREADY_CLOSED_CODES.includes(error.errorCode))) throw error;
      }
    },
  };
}
