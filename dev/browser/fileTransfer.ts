import { readFile } from 'node:fs/promises';

import type { MemoryFile } from '../standins/memoryFiles';

import type { PreviewPage } from './previewPage';

/** Presses the control that opens the document picker, and chooses `files` in it. */
export async function pickFiles(
  { page, pressControl }: PreviewPage,
  label: string | RegExp,
  files: MemoryFile[],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(label)]);
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) })),
  );
}

/** Presses the control that shares a file, and returns that file. */
export async function pressAndDownload(
  { page, pressControl }: PreviewPage,
  label: string | RegExp,
): Promise<MemoryFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(label)]);
  return { name: download.suggestedFilename(), bytes: new Uint8Array(await readFile(await download.path())) };
}
