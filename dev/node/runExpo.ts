import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the Expo CLI in `projectDirectory`, with no network access. Only its errors are printed. */
export async function runExpo(projectDirectory: string, expoArguments: string[]): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_WEB_SETUP: '0',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`expo ${expoArguments.join(' ')} exited with code ${exitCode}.`);
}
