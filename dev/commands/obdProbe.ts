import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { DEFAULT_WIFI_ADDRESS, MAX_PORT } from '../../src/constants/adapter';
import { MS_PER_SECOND } from '../../src/constants/units';
import { timeSource } from '../../src/device/timeSource';
import { createTransport } from '../../src/services/obd/transport/obdTransport';
import { createNodeDependencies } from '../node/createNodeDependencies';
import { createNodeTcpLink } from '../node/nodeTcpLink';
import { startNodeServices } from '../node/startNodeServices';

const USAGE = 'Usage: npm run -s obd:probe -- --host HOST [--port PORT] [--seconds N]';
const USAGE_EXIT_CODE = 2;
const DEFAULT_DURATION_S = 10;
const MAX_DURATION_S = 86_400;

const optionsSchema = z.object({
  host: z.string('--host is required.').trim().min(1, '--host is required.'),
  port: z.coerce
    .number(`--port must be an integer from 1 to ${MAX_PORT}.`)
    .int()
    .min(1)
    .max(MAX_PORT)
    .default(DEFAULT_WIFI_ADDRESS.port),
  seconds: z.coerce
    .number(`--seconds must be above 0 and at most ${MAX_DURATION_S}.`)
    .positive()
    .max(MAX_DURATION_S)
    .default(DEFAULT_DURATION_S),
});
type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const { values } = parseArgs({
    options: { host: { type: 'string' }, port: { type: 'string' }, seconds: { type: 'string' } },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(result.error.issues.map(({ message }) => message).join(' '));
  return result.data;
}

async function runProbe({ host, port, seconds }: Options): Promise<void> {
  const dependencies = createNodeDependencies();
  const services = await startNodeServices({
    ...dependencies,
    timeSource,
    obd: { ...dependencies.obd, createTransport: () => createTransport(createNodeTcpLink(host, port)) },
  });
  const { obd } = services;
  const startTimeMs = timeSource.getMonotonicTimeMs();

  function printEvent(fields: object): void {
    console.log(JSON.stringify({ timeMs: Math.round(timeSource.getMonotonicTimeMs() - startTimeMs), ...fields }));
  }

  const unsubscribeStatus = obd.store.subscribe(
    ({ status }) => status,
    (state) => printEvent(state === 'error' ? { state, cause: obd.store.getState().failure } : { state }),
  );
  obd.subscribeToReadings((readings) => printEvent({ readings }));
  obd.connectAdapter({ address: { transport: 'wifi', host, port }, label: host });

  await setTimeout(seconds * MS_PER_SECOND);
  unsubscribeStatus();
  await services.dispose();
}

async function main(): Promise<void> {
  let options: Options;
  try {
    options = parseOptions();
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
    process.exitCode = USAGE_EXIT_CODE;
    return;
  }
  await runProbe(options);
}

void main();
