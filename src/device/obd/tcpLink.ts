import TcpSocket from 'react-native-tcp-socket';

import type { SerialLink } from '../../services/obd/transport/obdTransport';

/** The library's default is no timeout. */
const CONNECT_TIMEOUT_MS = 8000;

export function createTcpLink(host: string, port: number): SerialLink {
  let connectedSocket: TcpSocket.Socket | null = null;
  let isClosed = false;

  return {
    open: ({ onChunk, onClose }) =>
      new Promise((resolve, reject) => {
        // The adapter's network has no internet, so without `interface` Android routes the socket over mobile data.
        const options = { host, port, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS } as const;
        const socket = TcpSocket.createConnection(options, () => {
          // Android ignores `destroy` while it selects the network, and the socket would then occupy the adapter.
          if (isClosed) socket.destroy();
          else connectedSocket = socket;
          resolve();
        });
        socket.setEncoding('latin1');
        socket.on('data', (chunk) => onChunk(chunk.toString()));
        socket.on('error', (error) => (connectedSocket ? onClose() : reject(error)));
        // `close` follows `end` only later, and a write between the two throws in the Java code.
        socket.on('end', onClose);
        socket.on('close', onClose);
      }),
    async write(text) {
      if (!connectedSocket) throw new Error(`Cannot write to host=${host} port=${port}: the socket is not connected.`);
      connectedSocket.write(text, 'ascii');
    },
    async close() {
      isClosed = true;
      connectedSocket?.destroy();
      connectedSocket = null;
    },
  };
}
