import { PETROL_CAR_READINGS } from '../../../../test/helpers/scriptedAdapter';

import { isMultiPidCommand, startLiveSession, startSession } from './startSession';

test('initialization sends the setup commands, then follows the bitmaps', async () => {
  const { adapter, statuses } = await startLiveSession();

  expect(adapter.commands.slice(0, 8)).toEqual(['ATZ', 'ATE0', 'ATL0', 'ATS0', 'ATSP0', '0100', '0120', '0140']);
  expect(statuses).toEqual(['connecting', 'initialising', 'live']);
});

test('the next bitmap is not requested without the continuation bit', async () => {
  const { adapter } = await startLiveSession({ pids: { '0C': '1AF8' } });
  expect(adapter.commands).not.toContain('0120');
});

test('a bitmap that is missed once is requested again', async () => {
  const { adapter, advanceTime, obd } = await startSession();
  adapter.replyOnce(/^0140$/, 'NO DATA\r\r>');
  await advanceTime(3000);

  expect(obd.getEngineSample().oilC).toBe(96);
});

test('the PIDs of a bitmap that never arrives intact are found by polling', async () => {
  const { obd } = await startLiveSession({ script: (command) => (command === '0120' ? '412000\r\r>' : undefined) });
  expect(obd.getEngineSample()).toMatchObject(PETROL_CAR_READINGS);
});

test('nothing is sent during a protocol search of 25 s', async () => {
  const { adapter, advanceTime, getState } = await startSession();
  adapter.replyOnce(/^0100$/, [
    { text: 'SEARCHING...\r', delayMs: 50 },
    { text: '410018100000\r\r>', delayMs: 25_000 },
  ]);

  await advanceTime(25_000);
  expect(adapter.commands.slice(5)).toEqual(['0100']);
  await advanceTime(2000);
  expect(getState()).toMatchObject({ status: 'live', readings: { rpm: 1726 } });
});

test('a protocol search that prints nothing still has 30 s', async () => {
  const { adapter, advanceTime, statuses } = await startSession();
  adapter.replyOnce(/^0100$/, [{ text: '410018100000\r\r>', delayMs: 29_000 }]);
  await advanceTime(31_000);

  expect(statuses).toEqual(['connecting', 'initialising', 'live']);
});

test('a protocol search that reports progress forever ends in an error', async () => {
  const { adapter, advanceTime, statuses } = await startSession();
  adapter.replyOnce(
    /^0100$/,
    Array.from({ length: 20 }, (_, index) => ({ text: 'SEARCHING...\r', delayMs: index * 10_000 })),
  );
  await advanceTime(61_000);

  expect(statuses).toContain('error');
});

test('a reset may take longer than the polling timeout', async () => {
  const { adapter, advanceTime } = await startSession();
  adapter.replyOnce(/^ATZ$/, [{ text: 'ELM327 v2.1\r>', delayMs: 4500 }]);
  await advanceTime(5000);

  expect(adapter.commands.slice(0, 2)).toEqual(['ATZ', 'ATE0']);
});

test.each([
  ['answers the first reset with STOPPED', /^ATZ$/, 'STOPPED\r\r>'],
  ['drops the first reset', /^ATZ$/, []],
  ['has a banner of its own', /^ATZ$/, 'OBDII to RS232 Interpreter\r\r>'],
  ['rejects ATS0', /^ATS0$/, '?\r\r>'],
  ['drops ATE0', /^ATE0$/, []],
  ['does not name its protocol', /^ATDPN$/, '?\r\r>'],
])('a clone that %s goes live on the first connection', async (_title, pattern, reply) => {
  const { adapter, advanceTime, obd, statuses } = await startSession();
  adapter.replyOnce(pattern, reply);
  await advanceTime(8000);

  expect(statuses).toEqual(['connecting', 'initialising', 'live']);
  expect(obd.getEngineSample()).toMatchObject(PETROL_CAR_READINGS);
});

test('no value is requested while the reply to ATDPN may still be in flight', async () => {
  const { adapter } = await startLiveSession({ script: (command) => (command === 'ATDPN' ? 'OK\r\r>' : undefined) });
  expect(adapter.commands[adapter.commands.indexOf('ATDPN') + 1]).toBe('0100');
});

test('a K-line vehicle is never sent a multi-PID request', async () => {
  const { adapter } = await startLiveSession({ script: (command) => (command === 'ATDPN' ? 'A3\r\r>' : undefined) });

  expect(adapter.commands).toContain('010C');
  expect(adapter.commands.filter(isMultiPidCommand)).toEqual([]);
});

test('only AT commands and mode 01 reads are sent', async () => {
  const { adapter, advanceTime } = await startLiveSession();
  adapter.pids = null;
  await advanceTime(30_000);

  expect(
    adapter.commands.filter((command) => !/^(AT(Z|E0|L0|S0|SP0|DPN)|01([0-9A-F]{2}){1,6})$/.test(command)),
  ).toEqual([]);
});
