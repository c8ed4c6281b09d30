import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true });
});

/** Returns a path in a new directory, which is deleted after the test file. */
export function createTemporaryPath(fileName: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'waymeter-'));
  directories.push(directory);
  return path.join(directory, fileName);
}
