import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { exportPreview } from './exportPreview';

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Builds the preview and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const directory = await exportPreview();
  const server = createServer(sirv(directory, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await rm(directory, { recursive: true });
    },
  };
}
