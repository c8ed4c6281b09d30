import * as fc from 'fast-check';

import { createMemoryLink } from '../../../../dev/simulation/vehicle/memoryLink';
import { createSimulatedTime, flushMicrotasks } from '../../../../dev/standins/simulatedTime';
import { createClock } from '../../clock/clock';
import { parseReply } from '../protocol/parseReply';
import { createCommandChannel } from '../session/commandChannel';
import { AdapterResetError } from '../session/obdError';
import { createLineSplitter, MAX_LINE_LENGTH, PROMPT } from '../transport/lineSplitter';
import { createTransport } from '../transport/obdTransport';

import replyCases from './replyCases.json';

const PROPERTY_OPTIONS = { seed: 327, numRuns: 300 };
const PAST_REPLY_TIMEOUT_MS = 2500;

/** Sends `command` through the real transport and channel, and returns the result shortly after the usual timeout. */
async function receiveReply(command: string, chunks: string[]) {
  const time = createSimulatedTime({ startTimeMs: 0, utcOffsetMinutes: 0, flushPromises: flushMicrotasks });
  const transport = createTransport(
    createMemoryLink(time, () => chunks.map((text, index) => ({ text, delayMs: index + 1 }))),
  );
  await transport.open();
  let result: object = { outcome: 'incomplete' };
  createCommandChannel(transport, createClock(time))
    .request(command)
    .then(
      (reply) => (result = reply),
      (error) => (result = error instanceof AdapterResetError ? { outcome: 'adapterReset' } : error),
    );
  await time.advanceTime(PAST_REPLY_TIMEOUT_MS);
  return result;
}

function countDiscardedReplies(command: string, chunks: string[]) {
  const frames = createLineSplitter()(chunks.join('')).join('\r').split(PROMPT).slice(0, -1);
  return frames.filter((frame) => parseReply(command, frame.split('\r')).outcome === 'unrelated').length;
}

function splitAt(text: string, offsets: number[]) {
  const boundaries = [
    0,
    ...offsets.map((offset) => offset % (text.length + 1)).sort((first, second) => first - second),
  ];
  return boundaries.map((start, index) => text.slice(start, boundaries[index + 1]));
}

describe('replies of real adapters', () => {
  test.each(replyCases)('$title', async ({ request, chunks, expected }) => {
    const { discardedReplyCount = 0, values, ...fields } = expected;
    const closeValues =
      values && Object.fromEntries(Object.entries(values).map(([name, value]) => [name, expect.closeTo(value, 2)]));

    expect(await receiveReply(request, chunks)).toEqual({ ...fields, values: closeValues });
    expect(countDiscardedReplies(request, chunks)).toBe(discardedReplyCount);
  });
});

describe('corrupt replies give no value', () => {
  test.each([
    ['two replies joined by a lost terminator', '010C', '410C1A4100BE1FB810'],
    ['a cut-off reply joined to a shorter one', '010C', '410C41057B'],
    ['a lost digit', '010C', '410C1F8'],
    ['a character that is not hexadecimal', '010C', '410C1A?8'],
    ['a short first frame', '0104050B0C', '00A\r0:41043F440B\r1:210C17B8000000'],
    ['frames out of order', '0104050B0C', '00A\r1:210C17B8000000\r0:41043F05440B'],
    ['frames without a length line', '0104050B0C', '0:41043F05440B\r1:210C17B8000000'],
    ['a PID that occurs twice', '01040C', '41043F0440'],
    ['CAN headers', '010C', '7E8 04 41 0C 1A F8'],
    ['a corrupt bitmap beside another ECU’s', '0100', '4100BE1?B810\r410080000000'],
    ['a truncated bitmap', '0100', '4100BE1F'],
  ])('%s', (_title, command, text) => {
    expect(parseReply(command, text.split('\r'))).toEqual({ outcome: 'malformed' });
  });

  test('data before BUFFER FULL', () => {
    expect(parseReply('010C', ['410C1AF8', 'BUFFER FULL'])).toEqual({ outcome: 'adapterError' });
  });

  test('a sensor value with all bits set', () => {
    expect(parseReply('01052F', ['4105FF2FFF'])).toEqual({ outcome: 'values', values: { fuelLevelPct: 100 } });
  });
});

describe('replies of two ECUs', () => {
  test('a single frame between the frames of another ECU is kept apart', () => {
    const reply = parseReply('0104050B0C2F', ['00A', '0:41043305440B', '412F99', '1:210C17B8000000']);
    expect(reply).toEqual({
      outcome: 'values',
      values: { loadPct: 20, coolantC: 28, manifoldPressureKpa: 33, rpm: 1518, fuelLevelPct: 60 },
    });
  });

  test('a refusal by one does not hide the value of the other', () => {
    expect(parseReply('015C', ['7F0112', '415C88'])).toEqual({ outcome: 'values', values: { oilC: 96 } });
  });
});

describe('timeouts', () => {
  test.each(['BUS INIT: ...', 'SEARCHING...', '7F 01 78 \r'])('%j extends the timeout', async (text) => {
    expect(await receiveReply('010C', [text])).toEqual({ outcome: 'incomplete' });
  });

  test('data without a prompt times out', async () => {
    expect(await receiveReply('010C', ['410C1AF8\r'])).toEqual({ outcome: 'timeout' });
  });
});

describe('properties', () => {
  const arbitraryOffsets = fc.array(fc.nat(), { maxLength: 12 });
  const arbitraryByte = fc.integer({ min: 0, max: 255 }).map((byte) => String.fromCharCode(byte));
  const arbitraryToken = fc.constantFrom(
    '\r',
    '>',
    '41',
    '0C',
    '00A',
    '0:',
    '1:',
    '7F0178',
    'FF',
    'SEARCHING',
    'ELM327',
  );
  const arbitraryStream = fc.string({ unit: fc.oneof(arbitraryByte, arbitraryToken), maxLength: 200, size: 'max' });

  test('chunk boundaries never change a result', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...replyCases), arbitraryOffsets, async ({ request, chunks }, offsets) => {
        expect(await receiveReply(request, splitAt(chunks.join(''), offsets))).toEqual(
          await receiveReply(request, chunks),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('chunk boundaries never change the lines of arbitrary bytes', () => {
    fc.assert(
      fc.property(arbitraryStream, arbitraryOffsets, (text, offsets) => {
        expect(splitAt(text, offsets).flatMap(createLineSplitter())).toEqual(createLineSplitter()(text));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('arbitrary bytes never throw', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('ATZ', 'ATE0', 'ATDPN', '0100', '010C', '010C0405'),
        arbitraryStream,
        async (command, text) => {
          expect(await receiveReply(command, [text, PROMPT])).toHaveProperty('outcome');
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('bytes without a terminator never grow the line beyond its limit', () => {
    fc.assert(
      fc.property(arbitraryStream, (text) => {
        const lines = createLineSplitter()(`${text.replace(/[\r\n>]/g, '').repeat(20)}\r`);
        expect(lines.filter((line) => line.length > MAX_LINE_LENGTH)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('lines without a prompt are dropped, oldest first', async () => {
    const reply = await receiveReply('010C', ['410C0000\r', 'noise\r'.repeat(1000), '410C1AF8\r>']);
    expect(reply).toEqual({ outcome: 'values', values: { rpm: 1726 } });
  });
});
