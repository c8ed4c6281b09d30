import BluetoothClassic from 'react-native-bluetooth-classic';

import { createClassicLink, listPairedDevices } from '../classicLink';

jest.mock('react-native-bluetooth-classic', () => ({
  connectToDevice: jest.fn(),
  disconnectFromDevice: jest.fn(),
  writeToDevice: jest.fn(),
  getBondedDevices: jest.fn(),
  onDeviceRead: jest.fn(),
  onDeviceDisconnected: jest.fn(),
}));

const ADDRESS = '02:00:00:00:00:01';
const library = BluetoothClassic as unknown as Record<keyof typeof BluetoothClassic, jest.Mock>;
const removeSubscription = jest.fn();
const listener = { onChunk: jest.fn(), onClose: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  library.onDeviceRead.mockReturnValue({ remove: removeSubscription });
  library.onDeviceDisconnected.mockReturnValue({ remove: removeSubscription });
});

async function openLink() {
  const link = createClassicLink(ADDRESS);
  await link.open(listener);
  return link;
}

test('opens an insecure socket that delivers raw bytes', async () => {
  await openLink();
  expect(library.connectToDevice).toHaveBeenCalledWith(ADDRESS, {
    delimiter: '',
    charset: 'ISO-8859-1',
    secure: false,
  });
});

test('passes on received text', async () => {
  await openLink();
  library.onDeviceRead.mock.calls[0][1]({ data: 'OK\r>' });
  expect(listener.onChunk).toHaveBeenCalledWith('OK\r>');
});

test('writes text unchanged', async () => {
  await (await openLink()).write('ATZ\r');
  expect(library.writeToDevice).toHaveBeenCalledWith(ADDRESS, 'ATZ\r', 'ascii');
});

test.each([
  [ADDRESS, 1],
  ['02:00:00:00:00:02', 0],
])('a disconnection of %s is reported %d times', async (address, callCount) => {
  await openLink();
  library.onDeviceDisconnected.mock.calls[0][0]({ device: { address } });
  expect(listener.onClose).toHaveBeenCalledTimes(callCount);
});

test('closing a link that is already lost removes its listeners without an error', async () => {
  const link = await openLink();
  library.disconnectFromDevice.mockRejectedValue(Object.assign(new Error(), { code: 'NOT_CURRENTLY_CONNECTED' }));
  await link.close();
  expect(removeSubscription).toHaveBeenCalledTimes(2);
});

test('a connection that succeeds after close is disconnected', async () => {
  const link = createClassicLink(ADDRESS);
  await Promise.all([link.open(listener), link.close()]);

  expect(library.disconnectFromDevice).toHaveBeenCalledTimes(1);
  expect(library.onDeviceRead).not.toHaveBeenCalled();
});

test('a paired device without Bluetooth Classic is listed as LE', async () => {
  library.getBondedDevices.mockResolvedValue([
    { address: 'A', name: 'OBDII', type: 'DUAL' },
    { address: 'B', name: 'OBDBLE', type: 'LOW_ENERGY' },
  ]);
  expect(await listPairedDevices()).toEqual([
    { address: { transport: 'bluetooth', btAddress: 'A' }, label: 'OBDII', signalDbm: null },
    { address: { transport: 'ble', btAddress: 'B' }, label: 'OBDBLE', signalDbm: null },
  ]);
});
