import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PETROL_CAR_PIDS, PETROL_CAR_READINGS } from '../../../test/helpers/scriptedAdapter';
import { startTcpSimulator } from '../../simulation/vehicle/tcpSimulator';

async function runProbe(...args: string[]) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'dev/commands/obdProbe.ts',
    ...args,
  ]);
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('prints each state, then the readings of each reply', async () => {
  const { host, port, close } = await startTcpSimulator({ getPidData: () => PETROL_CAR_PIDS });
  const events = await runProbe('--host', host, '--port', String(port), '--seconds', '5').finally(close);

  const timeMs = expect.any(Number);
  expect(events.slice(0, 4)).toEqual([
    { timeMs, state: 'connecting' },
    { timeMs, state: 'initialising' },
    { timeMs, state: 'live' },
    { timeMs, readings: PETROL_CAR_READINGS },
  ]);
});

test('prints the cause when the port is closed', async () => {
  const { host, port, close } = await startTcpSimulator({ getPidData: () => null });
  await close();
  const events = await runProbe('--host', host, '--port', String(port), '--seconds', '2');

  expect(events.at(-1)).toMatchObject({ state: 'error', cause: 'unreachable' });
});

test.each([
  [[], '--host is required.'],
  [['--host', '127.0.0.1', '--port', '70000'], '--port must be an integer from 1 to 65535.'],
  [['--host', '127.0.0.1', '--seconds', 'ten'], '--seconds must be above 0'],
])('refuses the arguments %j', async (args, message) => {
  await expect(runProbe(...args)).rejects.toMatchObject({ code: 2, stderr: expect.stringContaining(message) });
});
