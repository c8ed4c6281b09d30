import * as fc from 'fast-check';

import type { TimedChunk } from '../../../../dev/simulation/vehicle/memoryLink';
import { PETROL_CAR_READINGS } from '../../../../test/helpers/scriptedAdapter';

import { ONLY_CORRECT_VALUES, startSession } from './startSession';

/** Outlasts a suspended PID's retry interval, and a protocol search that a fault left unfinished. */
const RECOVERY_DURATION_MS = 50_000;

const FAULTS: Record<string, (reply: string, position: number) => string | TimedChunk[]> = {
  dropped: () => [],
  late: (text, position) => [{ text, delayMs: 2000 + position }],
  duplicated: (text, position) => [
    { text, delayMs: 80 },
    { text, delayMs: 80 + position },
  ],
  cutOff: (text, position) => text.slice(0, position % text.length),
  characterCorrupted: (text, position) =>
    `${text.slice(0, position % text.length)}ü${text.slice((position % text.length) + 1)}`,
  stalePrompt: (text) => `\r>${text}`,
  noData: () => 'NO DATA\r\r>',
  stopped: () => 'STOPPED\r\r>',
  busError: () => 'CAN ERROR\r\r>',
  reset: () => 'LV RESET\r\r>',
};

const arbitraryFault = fc.record({ name: fc.constantFrom(...Object.keys(FAULTS)), position: fc.nat(600) });
const arbitraryFaults = fc.array(fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, arbitraryFault), {
  minLength: 20,
  maxLength: 60,
  size: 'max',
});

test('any sequence of faults publishes only correct values, and every reading returns', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryFaults, fc.constantFrom('supported', 'firstOnly'), async (faults, multiPid) => {
      const remainingFaults = [...faults];
      const { advanceTime, getPublishedValues, obd } = await startSession({
        multiPid,
        script(_command, reply) {
          const fault = remainingFaults.shift();
          return fault ? FAULTS[fault.name]!(reply, fault.position) : undefined;
        },
      });
      while (remainingFaults.length > 0) await advanceTime(1000);
      await advanceTime(RECOVERY_DURATION_MS);

      expect(getPublishedValues()).toEqual(ONLY_CORRECT_VALUES);
      expect(obd.getEngineSample()).toMatchObject(PETROL_CAR_READINGS);
    }),
    { seed: 327, numRuns: 60 },
  );
});
