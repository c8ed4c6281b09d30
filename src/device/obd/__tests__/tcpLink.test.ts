import { EventEmitter } from 'node:events';
import TcpSocket from 'react-native-tcp-socket';

import { createTcpLink } from '../tcpLink';

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }));

const createConnection = TcpSocket.createConnection as jest.Mock;

function startOpening() {
  const socket = Object.assign(new EventEmitter(), { setEncoding: jest.fn(), write: jest.fn(), destroy: jest.fn() });
  createConnection.mockImplementation((_options, onConnect) => socket.once('connect', onConnect));
  const listener = { onChunk: jest.fn(), onClose: jest.fn() };
  const link = createTcpLink('127.0.0.1', 35000);
  return { socket, listener, link, opening: link.open(listener) };
}

async function openLink() {
  const attempt = startOpening();
  attempt.socket.emit('connect');
  await attempt.opening;
  return attempt;
}

test('connects over Wi-Fi with a timeout', async () => {
  await openLink();
  expect(createConnection.mock.lastCall[0]).toEqual({
    host: '127.0.0.1',
    port: 35000,
    interface: 'wifi',
    connectTimeout: 8000,
  });
});

test('passes on received bytes as Latin-1 text', async () => {
  const { listener, socket } = await openLink();
  socket.emit('data', 'üELM327\r>');

  expect(socket.setEncoding).toHaveBeenCalledWith('latin1');
  expect(listener.onChunk).toHaveBeenCalledWith('üELM327\r>');
});

test('writes text unchanged', async () => {
  const { link, socket } = await openLink();
  await link.write('ATZ\r');
  expect(socket.write).toHaveBeenCalledWith('ATZ\r', 'ascii');
});

test('an error while connecting rejects open', async () => {
  const { opening, socket } = startOpening();
  socket.emit('error', new Error('Interface wifi unreachable'));
  await expect(opening).rejects.toThrow('Interface wifi unreachable');
});

test.each(['end', 'close', 'error'])('the %s event reports a closed link', async (eventName) => {
  const { listener, socket } = await openLink();
  socket.emit(eventName, new Error());
  expect(listener.onClose).toHaveBeenCalled();
});

test('a write after close rejects without reaching the library', async () => {
  const { link, socket } = await openLink();
  await link.close();

  await expect(link.write('ATZ\r')).rejects.toThrow('not connected');
  expect(socket.write).not.toHaveBeenCalled();
});

test('a socket that connects after close is destroyed then', async () => {
  const { link, socket } = startOpening();
  await link.close();
  expect(socket.destroy).not.toHaveBeenCalled();

  socket.emit('connect');
  expect(socket.destroy).toHaveBeenCalledTimes(1);
});
