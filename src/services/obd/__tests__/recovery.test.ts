import { PETROL_CAR_PIDS, PETROL_CAR_READINGS } from '../../../../test/helpers/scriptedAdapter';

import { isMultiPidCommand, ONLY_CORRECT_VALUES, startLiveSession, startSession } from './startSession';

const LIVE_STATE = { status: 'live', failure: null, readings: PETROL_CAR_READINGS };

function getIntervalsMs(timesMs: number[]) {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
}

describe('ignition', () => {
  test.each(['NO DATA', 'UNABLE TO CONNECT', 'BUS INIT: ...ERROR', 'CAN ERROR'])(
    '%j to every request means no vehicle',
    async (text) => {
      const { adapter, advanceTime, getState } = await startLiveSession();
      adapter.script = (command) => (command.startsWith('01') ? `${text}\r\r>` : undefined);
      await advanceTime(3000);

      expect(getState()).toMatchObject({
        status: 'error',
        failure: 'noVehicle',
        readings: { rpm: null, coolantC: null },
      });
    },
  );

  test('a gateway that answers only the bitmaps means no vehicle, and never goes live', async () => {
    const { advanceTime, getState, statuses } = await startSession({ pids: { '05': null, '0C': null } });
    await advanceTime(6000);

    expect(getState().failure).toBe('noVehicle');
    expect(statuses).not.toContain('live');
  });

  test.each(['supported', 'rejected'] as const)(
    'readings return by themselves after a cycle, with multi-PID %s',
    async (multiPid) => {
      const { adapter, advanceTime, getPublishedValues, getState } = await startLiveSession({ multiPid });
      adapter.pids = null;
      await advanceTime(45_000);
      adapter.pids = PETROL_CAR_PIDS;
      await advanceTime(15_000);

      expect(getState()).toMatchObject(LIVE_STATE);
      expect(getPublishedValues()).toEqual(ONLY_CORRECT_VALUES);
    },
  );

  test('a second of silence from the ECU while the engine cranks suspends no reading', async () => {
    const { adapter, advanceTime, getState, statuses } = await startLiveSession();
    adapter.pids = null;
    await advanceTime(1200);
    adapter.pids = PETROL_CAR_PIDS;
    await advanceTime(2500);

    expect(getState()).toMatchObject(LIVE_STATE);
    expect(statuses).not.toContain('error');
  });

  test('switching off during the multi-PID probe does not decide it', async () => {
    const { adapter, advanceTime } = await startSession();
    adapter.script = (command) =>
      adapter.commands.some(isMultiPidCommand) && command.startsWith('01') ? 'CAN ERROR\r\r>' : undefined;
    await advanceTime(5000);
    adapter.script = undefined;
    await advanceTime(10_000);

    expect(isMultiPidCommand(adapter.commands.at(-1)!)).toBe(true);
  });
});

describe('timeouts', () => {
  test('two in a row are tolerated', async () => {
    const { adapter, advanceTime, getState, statuses } = await startLiveSession();
    adapter.script = () => [];
    await advanceTime(3000);
    adapter.script = undefined;
    await advanceTime(5000);

    expect(getState()).toMatchObject(LIVE_STATE);
    expect(statuses).not.toContain('error');
  });

  test('three in a row close the link with an error', async () => {
    const { adapter, advanceTime, getState } = await startLiveSession();
    adapter.script = () => [];
    await advanceTime(6300);

    expect(getState()).toMatchObject({ status: 'error', failure: 'noResponse' });
    expect(adapter.links[0]!.isOpen()).toBe(false);
  });
});

describe('link', () => {
  test('a closed link is an error at once', async () => {
    const { adapter, getState } = await startLiveSession();
    adapter.links[0]!.dropLink();

    expect(getState()).toMatchObject({ status: 'error', failure: 'connectionLost', readings: { rpm: null } });
  });

  test('a link that closes without an event is noticed at the next write', async () => {
    const { adapter, advanceTime, getState } = await startLiveSession();
    await advanceTime(100);
    await adapter.links[0]!.close();
    await advanceTime(2300);

    expect(getState().failure).toBe('connectionLost');
  });

  test('a closed link is opened again after 10 s', async () => {
    const { adapter, advanceTime, getState } = await startLiveSession();
    adapter.links[0]!.dropLink();

    await advanceTime(9900);
    expect(adapter.links).toHaveLength(1);
    await advanceTime(2000);
    expect(getState()).toMatchObject(LIVE_STATE);
  });

  test('an unreachable adapter is tried every 10 s', async () => {
    const { adapter, advanceTime, getState } = await startSession({ openResult: 'rejects' });
    await advanceTime(35_000);

    expect(getState()).toMatchObject({ status: 'error', failure: 'unreachable' });
    expect(getIntervalsMs(adapter.attemptTimesMs)).toEqual([10_000, 10_000, 10_000]);
  });

  test('an attempt that never settles ends in an error', async () => {
    const { advanceTime, getState } = await startSession({ openResult: 'hangs' });
    await advanceTime(15_000);

    expect(getState()).toMatchObject({ status: 'error', failure: 'unreachable' });
  });

  test.each([
    ['off', 'bluetoothOff'],
    ['denied', 'bluetoothDenied'],
  ] as const)('Bluetooth %s is named as the cause', async (status, failure) => {
    const { adapter, advanceTime, dependencies, getState } = await startLiveSession();
    dependencies.obd.bluetooth.store.setState({ status });
    adapter.links[0]!.dropLink();
    await advanceTime(10_000);

    expect(getState()).toMatchObject({ status: 'error', failure });
  });
});

describe('adapter reset', () => {
  test.each(['LV RESET\r\r>', '\r\rELM327 v1.5\r\r>'])(
    '%j as a reply starts initialization again on the same link',
    async (text) => {
      const { adapter, advanceTime, getPublishedValues, statuses } = await startLiveSession();
      adapter.replyOnce(/^010C/, text);
      await advanceTime(3000);

      expect(adapter.commands.filter((command) => command === 'ATSP0')).toHaveLength(2);
      expect(statuses).toEqual(['connecting', 'initialising', 'live', 'initialising', 'live']);
      expect(getPublishedValues()).toEqual(ONLY_CORRECT_VALUES);
    },
  );

  test.each(['LV RESET\r\r>', 'LV RESET\r'])('%j at any moment starts initialization again', async (text) => {
    const { adapter, advanceTime } = await startLiveSession();
    for (let offsetMs = 0; offsetMs < 240; offsetMs += 40) {
      adapter.commands.length = 0;
      adapter.links[0]!.deliverChunk(text);
      await advanceTime(3000 + offsetMs);
      expect(adapter.commands.filter((command) => command === 'ATZ')).toHaveLength(1);
    }
  });

  test('an adapter that resets on every request ends in an error', async () => {
    const { advanceTime, getState } = await startSession({
      script: (command) => (command === '0100' ? 'LV RESET\r\r>' : undefined),
    });
    await advanceTime(3000);

    expect(getState()).toMatchObject({ status: 'error', failure: 'noResponse' });
  });
});
