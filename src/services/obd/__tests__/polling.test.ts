import { PAIRED_ADAPTER } from '../../../../dev/standins/fakeBluetoothSource';
import { createDriver } from '../../../../test/helpers/driver';
import {
  createScriptedDependencies,
  PETROL_CAR_PIDS,
  PETROL_CAR_READINGS,
  type Script,
} from '../../../../test/helpers/scriptedAdapter';
import { startTestServices } from '../../../../test/helpers/startTestServices';

import { isMultiPidCommand, ONLY_CORRECT_VALUES, startLiveSession, startSession } from './startSession';

const INTERLEAVED_FRAMES = '00F\r0:410C1AF80433\r008\r0:410C0FA00410\r1:05500000000000\r1:057B5C882F995E\r2:0096\r\r>';

function replyToMultiPid(reply: ReturnType<Script>): Script {
  return (command) => (isMultiPidCommand(command) ? reply : undefined);
}

describe('on CAN', () => {
  test('about four requests per second each refresh every reading', async () => {
    const { adapter, advanceTime, updates } = await startLiveSession();
    adapter.commands.length = 0;
    updates.length = 0;
    await advanceTime(12_000);

    expect(adapter.commands).toHaveLength(50);
    expect(updates).toEqual(Array(50).fill(PETROL_CAR_READINGS));
  });

  test('two ECUs give the union of their PIDs, and the first one’s value', async () => {
    const replies: Record<string, string> = {
      '0100': '410000100000\r410008100000\r\r>',
      '010C05': '410C1AF8\r410C1AE0057B\r\r>',
    };
    const { getPublishedValues } = await startLiveSession({ script: (command) => replies[command] });

    expect(getPublishedValues()).toEqual({ rpm: [1726], coolantC: [83] });
  });

  test('one corrupt reply does not end multi-PID requests', async () => {
    const { adapter, advanceTime } = await startLiveSession();
    adapter.replyOnce(/^010C../, INTERLEAVED_FRAMES);
    adapter.commands.length = 0;
    await advanceTime(3000);

    expect(adapter.commands.filter((command) => !isMultiPidCommand(command))).toEqual([]);
  });
});

describe.each([
  ['rejects a multi-PID request', { multiPid: 'rejected' as const }],
  ['answers only the first PID', { multiPid: 'firstOnly' as const }],
  ['answers a multi-PID request with NO DATA', { script: replyToMultiPid('NO DATA\r\r>') }],
  ['answers a multi-PID request with CAN ERROR', { script: replyToMultiPid('CAN ERROR\r\r>') }],
  ['ignores a multi-PID request', { script: replyToMultiPid([]) }],
  ['restarts on a multi-PID request', { script: replyToMultiPid('\r\rELM327 v2.1\r\r>') }],
  ['interleaves the frames of two ECUs', { script: replyToMultiPid(INTERLEAVED_FRAMES) }],
])('an adapter that %s', (_title, options) => {
  test('is probed once', async () => {
    const { adapter, advanceTime } = await startLiveSession(options);
    await advanceTime(60_000);

    expect(adapter.commands.filter(isMultiPidCommand)).toHaveLength(1);
  });

  test('is asked for RPM in every second request', async () => {
    const { adapter } = await startLiveSession(options);
    expect(
      adapter.commands
        .slice(-6)
        .map((command) => Number(command === '010C'))
        .join(''),
    ).toMatch(/^(101010|010101)$/);
  });

  test('delivers every reading, and no wrong value', async () => {
    const { getPublishedValues } = await startLiveSession(options);
    expect(getPublishedValues()).toEqual(ONLY_CORRECT_VALUES);
  });
});

test('an adapter that answers only as many PIDs as fit one frame falls back to single PIDs', async () => {
  const { adapter, advanceTime, obd } = await startLiveSession({ script: replyToMultiPid('410C1AF80433\r\r>') });
  await advanceTime(5000);

  expect(adapter.commands.slice(-16).filter(isMultiPidCommand)).toEqual([]);
  expect(obd.getEngineSample()).toMatchObject(PETROL_CAR_READINGS);
});

describe('late and duplicate replies', () => {
  test('a late reply is not assigned to a later request for the same PIDs', async () => {
    const { adapter, advanceTime, getPublishedValues, statuses } = await startLiveSession();
    adapter.replyOnce(/^010C/, [{ text: '410C0FA00410\r\r>', delayMs: 2040 }]);
    await advanceTime(5000);

    expect(getPublishedValues()).toEqual(ONLY_CORRECT_VALUES);
    expect(statuses).not.toContain('error');
  });

  test('a duplicate reply is not assigned to the next request', async () => {
    const { getPublishedValues } = await startLiveSession({
      multiPid: 'rejected',
      script: (command, text) =>
        /^01(0[45C]|2F|5.)$/.test(command)
          ? [
              { text, delayMs: 80 },
              { text, delayMs: 260 },
            ]
          : undefined,
    });
    expect(getPublishedValues()).toEqual(ONLY_CORRECT_VALUES);
  });

  test('a reply that is cut off does not merge with the next one into a value', async () => {
    const { adapter, advanceTime, getPublishedValues, getState } = await startLiveSession();
    adapter.replyOnce(/^010C/, '410C1A');
    await advanceTime(6000);

    expect(getPublishedValues()).toEqual(ONLY_CORRECT_VALUES);
    expect(getState()).toMatchObject({ status: 'live', readings: { rpm: 1726 } });
  });
});

describe('a listed PID without a value', () => {
  const pids = { ...PETROL_CAR_PIDS, '5C': null };

  test('is cleared at once, while the others continue', async () => {
    const { adapter, advanceTime, getState } = await startLiveSession();
    adapter.pids = pids;
    await advanceTime(1000);

    expect(getState().readings).toMatchObject({ ...PETROL_CAR_READINGS, oilC: null });
    expect(getState().supportedReadings).not.toContain('oilC');
  });

  test.each(['NO DATA', '?', '7F 01 12'])('is retried every 30 s after %j', async (text) => {
    const { adapter, advanceTime } = await startLiveSession({
      pids,
      script: (command) => (command === '015C' ? `${text}\r\r>` : undefined),
    });
    adapter.commands.length = 0;
    await advanceTime(90_000);

    expect(adapter.commands.filter((command) => command.includes('5C'))).toEqual(['015C', '015C', '015C']);
  });

  test('returns when the vehicle answers it again', async () => {
    const { adapter, advanceTime, obd } = await startLiveSession({ pids });
    adapter.pids = PETROL_CAR_PIDS;
    await advanceTime(30_000);

    expect(obd.getEngineSample().oilC).toBe(96);
  });

  test('returns within a second after a single miss', async () => {
    const { adapter, advanceTime, obd } = await startLiveSession({ multiPid: 'rejected' });
    adapter.replyOnce(/^010C$/, 'NO DATA\r\r>');
    await advanceTime(1500);

    expect(obd.getEngineSample().rpm).toBe(1726);
  });
});

test('a PID that the bitmap does not list is never requested', async () => {
  const { adapter, advanceTime } = await startLiveSession({ pids: { '05': '7B', '0C': '1AF8' } });
  await advanceTime(60_000);

  expect(new Set(adapter.commands.slice(7))).toEqual(new Set(['010C05']));
});

describe('stale readings', () => {
  test('are cleared from the store after 5 s', async () => {
    const { adapter, advanceTime, getState } = await startLiveSession();
    adapter.script = () => [];

    await advanceTime(4500);
    expect(getState().readings.rpm).toBe(1726);
    await advanceTime(700);
    expect(getState()).toMatchObject({ status: 'live', readings: { rpm: null } });
  });

  test('are not sampled even when no timer has run', async () => {
    const { advanceTime, dependencies, obd } = await startLiveSession();
    dependencies.timeSource.setTimersFrozen(true);
    await advanceTime(5001);

    expect(obd.getEngineSample().rpm).toBeNull();
  });

  test('include a reply that was held up while the app was suspended', async () => {
    const { adapter, advanceTime, dependencies, obd } = await startLiveSession();
    adapter.script = () => [];
    await advanceTime(500);
    dependencies.timeSource.setTimersFrozen(true);
    await advanceTime(600_000);
    adapter.links[0]!.deliverChunk('410C1AF8\r\r>');
    await advanceTime(0);

    expect(obd.getEngineSample().rpm).toBeNull();
  });
});

test('a slow vehicle is sent one request at a time', async () => {
  const { adapter, advanceTime } = await startSession({ script: (_command, text) => [{ text, delayMs: 1000 }] });
  await advanceTime(19_500);

  expect(adapter.commands).toHaveLength(20);
});

test('in the background, location and adapter events alone keep four requests per second', async () => {
  const { adapter, dependencies } = createScriptedDependencies();
  // The app's timers never fire, while the adapter, which is outside the phone, still answers.
  const { services } = await startTestServices({
    ...dependencies,
    timeSource: { ...dependencies.timeSource, setTimer: () => () => {} },
  });
  const driver = createDriver(dependencies);
  services.obd.connectAdapter(PAIRED_ADAPTER);
  await services.recording.startTrip();
  dependencies.appVisibility.setVisible(false);
  await driver.driveAtSpeed(60, 5);

  adapter.commands.length = 0;
  await driver.driveAtSpeed(60, 60);

  expect(adapter.commands.length / 60).toBeCloseTo(4.17, 1);
  expect(services.obd.getEngineSample().rpm).toBe(1726);
});
