import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { runExpo } from '../node/runExpo';

const BUILD_DIRECTORY = path.resolve('dev/dist');

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Exports the preview as static files and serves them on a free loopback port. Several servers can run at once. */
export async function startPreviewServer(): Promise<PreviewServer> {
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(BUILD_DIRECTORY, 'preview-'));
  await runExpo('dev', ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory]);
  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
