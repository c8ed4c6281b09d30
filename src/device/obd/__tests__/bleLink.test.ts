import { BleError, BleErrorCode, fullUUID, type BleManager } from 'react-native-ble-plx';

import { createBleLink } from '../bleLink';

const DEVICE_ID = '02:00:00:00:00:03';

function createCharacteristic(service: string, uuid: string, properties: object) {
  return {
    serviceUUID: fullUUID(service),
    uuid: fullUUID(uuid),
    ...properties,
    monitor: jest.fn().mockReturnValue({ remove: jest.fn() }),
    writeWithResponse: jest.fn(),
    writeWithoutResponse: jest.fn(),
  };
}

function createLink(characteristics: ReturnType<typeof createCharacteristic>[]) {
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(),
    services: async () => [{ characteristics: async () => characteristics }],
    onDisconnected: jest.fn().mockReturnValue({ remove: jest.fn() }),
    cancelConnection: jest.fn(),
  };
  const manager = { connectToDevice: jest.fn().mockResolvedValue(device), cancelDeviceConnection: jest.fn() };
  const listener = { onChunk: jest.fn(), onClose: jest.fn() };
  const link = createBleLink(() => manager as unknown as BleManager, DEVICE_ID);
  return { device, manager, listener, link, openLink: () => link.open(listener) };
}

function createSerialCharacteristic() {
  return createCharacteristic('ffe0', 'ffe1', { isNotifiable: true, isWritableWithoutResponse: true });
}

test('a known service is preferred to a vendor service that comes first', async () => {
  const vendor = createCharacteristic('ae30', 'ae01', { isNotifiable: true, isWritableWithResponse: true });
  const receiver = createCharacteristic('fff0', 'fff1', { isNotifiable: true, isWritableWithResponse: true });
  const sender = createCharacteristic('fff0', 'fff2', { isWritableWithResponse: true });
  const { link, openLink } = createLink([vendor, receiver, sender]);
  await openLink();
  await link.write('ATZ\r');

  expect(receiver.monitor).toHaveBeenCalled();
  expect(sender.writeWithResponse).toHaveBeenCalledWith('QVRaDQ==');
});

test.each([
  ['fff0', 'fff2', 'fff1'],
  ['abf0', 'abf1', 'abf2'],
])('in service %s, properties decide the roles', async (service, receiverUuid, senderUuid) => {
  const receiver = createCharacteristic(service, receiverUuid, { isIndicatable: true });
  const sender = createCharacteristic(service, senderUuid, { isWritableWithoutResponse: true });
  const { link, openLink } = createLink([
    createCharacteristic('180f', '2a19', { isNotifiable: true }),
    sender,
    receiver,
  ]);
  await openLink();
  await link.write('ATZ\r');

  expect(receiver.monitor).toHaveBeenCalled();
  expect(sender.writeWithoutResponse).toHaveBeenCalledWith('QVRaDQ==');
});

test('a device without a serial service is refused', async () => {
  const { openLink } = createLink([createCharacteristic('180f', '2a19', { isNotifiable: true })]);
  await expect(openLink()).rejects.toThrow('no service');
});

test('notifications are decoded from Base64, one character per byte', async () => {
  const serial = createSerialCharacteristic();
  const { listener, openLink } = createLink([serial]);
  await openLink();
  serial.monitor.mock.calls[0][0](null, { value: '/E9LDT4=' });

  expect(listener.onChunk).toHaveBeenCalledWith('üOK\r>');
});

test('a disconnection reports a closed link', async () => {
  const { device, listener, openLink } = createLink([createSerialCharacteristic()]);
  await openLink();
  device.onDisconnected.mock.calls[0][0]();

  expect(listener.onClose).toHaveBeenCalled();
});

test('close cancels a pending attempt', async () => {
  const { link, manager, openLink } = createLink([]);
  manager.connectToDevice.mockReturnValue(new Promise(() => {}));
  void openLink();
  await link.close();

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
});

test('a connection that succeeds after close is cancelled', async () => {
  const { device, link, openLink } = createLink([createSerialCharacteristic()]);
  await Promise.all([openLink(), link.close()]);

  expect(device.cancelConnection).toHaveBeenCalled();
});

test('closing a link that is already lost is no error', async () => {
  const { link, manager, openLink } = createLink([createSerialCharacteristic()]);
  await openLink();
  const nativeError = {
    errorCode: BleErrorCode.DeviceNotConnected,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
  };
  manager.cancelDeviceConnection.mockRejectedValue(
    new BleError(nativeError, { [BleErrorCode.DeviceNotConnected]: 'Not connected' } as never),
  );

  await expect(link.close()).resolves.toBeUndefined();
});
