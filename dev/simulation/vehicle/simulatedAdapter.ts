import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TimeSource } from '../../../src/services/clock/clock';
import type { ObdDependencies } from '../../../src/services/obd/obdService';
import { createTransport, type ObdTransport } from '../../../src/services/obd/transport/obdTransport';
import { createFakeBluetoothSource, type FakeBluetoothSource } from '../../standins/fakeBluetoothSource';

import { createElm327, type PidData } from './elm327';
import { createEngineModel } from './engineModel';
import { createMemoryLink, type MemoryLink } from './memoryLink';

export const REPLY_LATENCY_MS = 80;

/** A diesel of the kind that reports no fuel rate. */
const DIESEL_OVERRIDES: PidData = { '51': '04', '5E': null };

export interface SimulatedAdapterState {
  isIgnitionOn: boolean;
  /** `silent`: the link stays open, but no reply arrives. `unplugged`: the link closes and cannot be opened. */
  condition: 'working' | 'silent' | 'unplugged';
  /** A change, like one of `acceptsMultiPid`, closes the link: the session reads both once per connection. */
  isDiesel: boolean;
  acceptsMultiPid: boolean;
}

export interface SimulatedAdapter {
  dependencies: ObdDependencies & { bluetooth: FakeBluetoothSource };
  store: StoreApi<SimulatedAdapterState>;
}

/** An ELM327 in a car that drives at `getSpeedKmh()`. Every address leads to it, and no socket is opened. */
export function createSimulatedAdapter(timeSource: TimeSource, getSpeedKmh: () => number): SimulatedAdapter {
  const store = createStore<SimulatedAdapterState>(() => ({
    isIgnitionOn: true,
    condition: 'working',
    isDiesel: false,
    acceptsMultiPid: true,
  }));
  const advanceEngine = createEngineModel();
  let currentLink: MemoryLink | undefined;

  function createSimulatedTransport(): ObdTransport {
    const { isDiesel, acceptsMultiPid } = store.getState();
    const answerCommand = createElm327({
      multiPid: acceptsMultiPid ? 'supported' : 'firstOnly',
      getPidData() {
        if (!store.getState().isIgnitionOn) return null;
        return { ...advanceEngine(timeSource.getMonotonicTimeMs(), getSpeedKmh()), ...(isDiesel && DIESEL_OVERRIDES) };
      },
    });
    const link = createMemoryLink(timeSource, (command) =>
      store.getState().condition === 'silent' ? [] : [{ text: answerCommand(command), delayMs: REPLY_LATENCY_MS }],
    );
    currentLink = link;
    return createTransport({
      ...link,
      async open(listener) {
        if (store.getState().condition === 'unplugged') throw new Error('The simulated adapter is unplugged.');
        await link.open(listener);
      },
    });
  }

  store.subscribe((state, previous) => {
    const isReplaced = state.isDiesel !== previous.isDiesel || state.acceptsMultiPid !== previous.acceptsMultiPid;
    if (state.condition === 'unplugged' || isReplaced) currentLink?.dropLink();
  });

  return { store, dependencies: { bluetooth: createFakeBluetoothSource(), createTransport: createSimulatedTransport } };
}
