import { once } from 'node:events';
import { Socket } from 'node:net';

import type { SerialLink } from '../../src/services/obd/transport/obdTransport';

export function createNodeTcpLink(host: string, port: number): SerialLink {
  const socket = new Socket().setEncoding('latin1').setNoDelay();
  return {
    async open({ onChunk, onClose }) {
      socket.on('data', onChunk).on('error', onClose).on('close', onClose);
      await once(socket.connect(port, host), 'connect');
    },
    write: async (text) => void socket.write(text),
    close: async () => void socket.destroy(),
  };
}
