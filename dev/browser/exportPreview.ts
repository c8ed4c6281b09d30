import { execFile } from 'node:child_process';
import { mkdir, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

/** Exports the preview as static files into a new directory under dev/dist/, and returns that directory. */
export async function exportPreview(): Promise<string> {
  const buildDirectory = path.resolve('dev/dist');
  await mkdir(buildDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(buildDirectory, 'preview-'));
  const expoArguments = ['export', 'dev', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  return outputDirectory;
}
