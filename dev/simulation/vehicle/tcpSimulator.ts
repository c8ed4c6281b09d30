import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { timeSource } from '../../../src/device/timeSource';

import { createElm327, type Elm327Options } from './elm327';
import { REPLY_LATENCY_MS } from './simulatedAdapter';

export interface TcpSimulator {
  host: string;
  port: number;
  /** Resolves once every client has disconnected. */
  close: () => Promise<void>;
}

/** Serves a simulated ELM327 on a free loopback port, as a Wi-Fi adapter does. */
export async function startTcpSimulator(options: Elm327Options): Promise<TcpSimulator> {
  const server = createServer({ noDelay: true }, (socket) => {
    const answerCommand = createElm327(options);
    let pendingText = '';
    socket.setEncoding('latin1').on('data', (chunk: string) => {
      const commands = (pendingText + chunk).split('\r');
      pendingText = commands.pop() ?? '';
      for (const command of commands) {
        timeSource.setTimer(() => socket.writable && socket.write(answerCommand(command)), REPLY_LATENCY_MS);
      }
    });
    // A client may reset the connection while a reply is in flight.
    socket.on('error', () => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { address, port } = server.address() as AddressInfo;
  return { host: address, port, close: async () => void (await once(server.close(), 'close')) };
}
