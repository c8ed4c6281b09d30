import { startPreviewServer } from '../../dev/browser/previewServer';

export default async function startServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  globalThis.previewServer = server;
}
