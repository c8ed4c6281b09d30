import { parseArgs } from 'node:util';

import { timeSource } from '../../src/device/timeSource';
import { createEngineModel } from '../simulation/vehicle/engineModel';
import { startTcpSimulator } from '../simulation/vehicle/tcpSimulator';

const CRUISING_SPEED_KMH = 60;

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'single-pid': { type: 'boolean' } } });
  const advanceEngine = createEngineModel();
  const { host, port } = await startTcpSimulator({
    multiPid: values['single-pid'] ? 'firstOnly' : 'supported',
    getPidData: () => advanceEngine(timeSource.getMonotonicTimeMs(), CRUISING_SPEED_KMH),
  });
  console.log(`--host ${host} --port ${port}`);
}

void main();
