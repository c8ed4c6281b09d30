import { shallow } from 'zustand/vanilla/shallow';

import {
  deleteAdapter,
  listAdapters,
  recordAdapterConnection,
  saveAdapter,
  type StoredAdapter,
} from '../../database/adapterRepository';
import { createObdStore, type AdapterChoice, type ObdStore } from '../../store/obdStore';
import type { Service, ServiceContext } from '../serviceContext';

import type { BluetoothSource } from './bluetoothSource';
import { createEngineReadings, type EngineReadings } from './engine/engineReadings';
import { maintainConnection } from './session/maintainConnection';
import type { ObdDependencies } from './session/openConnection';
import type { SessionEvent } from './session/runSession';

export type { ObdDependencies };

export interface ObdService extends Service {
  store: ObdStore;
  bluetooth: BluetoothSource;
  /**
   * Connects the active vehicle to `choice` now. It is remembered once it answers as an ELM327, so that a tap on
   * the wrong device does not replace a working adapter.
   */
  connectAdapter: (choice: AdapterChoice) => void;
  /** Also stops the automatic reconnection, until `connectAdapter`, a vehicle switch or the next start of the app. */
  disconnectAdapter: () => void;
  forgetAdapter: () => Promise<void>;
  /** The readings of the last 5 s; older ones are null. */
  getEngineSample: EngineReadings['getSample'];
  subscribeToReadings: EngineReadings['subscribe'];
}

const EMPTY_ADAPTER_FIELDS = { btAddress: null, host: null, port: null, supportedPids: [], lastConnectedAtMs: null };

function isSameAdapter(first: StoredAdapter | undefined, second: StoredAdapter | undefined): boolean {
  return first?.vehicleId === second?.vehicleId && shallow(first?.address, second?.address);
}

/** Keeps the active vehicle's adapter connected while the app is visible or a trip is open. */
export function createObdService(context: ServiceContext, dependencies: ObdDependencies): ObdService {
  const { clock, createId, database, dataChanges, liveStore, reportError } = context;
  const store = createObdStore();
  const readings = createEngineReadings(context, store);
  let storedAdapters: StoredAdapter[] = [];
  let chosenAdapter: StoredAdapter | undefined;
  let isDisconnectedByUser = false;
  let isDisposed = false;
  let connection: { adapter: StoredAdapter; stop: () => void } | undefined;

  const getActiveVehicleId = (): string | undefined => liveStore.getState().activeVehicle?.id;
  const isRemembered = (adapter: StoredAdapter): boolean =>
    storedAdapters.some((stored) => isSameAdapter(stored, adapter));

  async function loadAdapters(): Promise<void> {
    storedAdapters = await listAdapters(database);
    updateConnection();
  }

  async function rememberAdapter({ vehicleId, address, label }: StoredAdapter): Promise<void> {
    const adapter = { ...EMPTY_ADAPTER_FIELDS, ...address, id: createId(), vehicleId, label };
    await database.write((transaction) => saveAdapter(transaction, adapter));
    dataChanges.emit('vehicles');
  }

  function handleSessionEvent(adapter: StoredAdapter, event: SessionEvent): void {
    switch (event.type) {
      case 'initialising':
        store.setState({ status: 'initialising' });
        break;
      case 'identified':
        if (!isRemembered(adapter)) rememberAdapter(adapter).catch(reportError);
        break;
      case 'discovered': {
        const record = {
          vehicleId: adapter.vehicleId,
          supportedPids: event.supportedPids,
          lastConnectedAtMs: clock.getTimeMs(),
        };
        database.write((transaction) => recordAdapterConnection(transaction, record)).catch(reportError);
        break;
      }
      case 'reply':
        if (store.getState().status !== 'live' && Object.keys(event.values).length > 0) {
          store.setState({ status: 'live', failure: null });
        }
        readings.recordReply(event.values, event.refusedNames, event.capabilities);
    }
  }

  function startConnection(adapter: StoredAdapter): void {
    const stop = maintainConnection({
      address: adapter.address,
      clock,
      dependencies,
      reportError,
      selectPolledNames: readings.selectPolledNames,
      onAttempt: () => store.setState({ status: 'connecting' }),
      onEvent: (event) => handleSessionEvent(adapter, event),
      onFailure(failure) {
        readings.clearReadings();
        store.setState({ status: 'error', failure });
      },
    });
    connection = { adapter, stop };
  }

  function stopConnection(): void {
    if (!connection) return;
    connection.stop();
    connection = undefined;
    readings.clearReadings();
    store.setState({ status: 'disconnected', failure: null });
  }

  function updateConnection(): void {
    const { isAppVisible, trip } = liveStore.getState();
    const adapter = chosenAdapter ?? storedAdapters.find(({ vehicleId }) => vehicleId === getActiveVehicleId());
    store.setState({ adapter: adapter ?? null, isAdapterRemembered: adapter !== undefined && isRemembered(adapter) });

    const shouldConnect = (isAppVisible || trip !== null) && !isDisconnectedByUser && !isDisposed;
    if (!shouldConnect || !isSameAdapter(adapter, connection?.adapter)) stopConnection();
    if (shouldConnect && adapter && !connection) startConnection(adapter);
  }

  function setUserChoice(adapter: StoredAdapter | undefined, isDisconnected: boolean): void {
    chosenAdapter = adapter;
    isDisconnectedByUser = isDisconnected;
    stopConnection();
    updateConnection();
  }

  const subscriptions = [
    liveStore.subscribe(({ isAppVisible, trip }) => isAppVisible || trip !== null, updateConnection),
    liveStore.subscribe(
      ({ activeVehicle }) => activeVehicle?.id,
      () => setUserChoice(undefined, false),
    ),
    dataChanges.subscribe((change) => {
      if (change === 'vehicles') loadAdapters().catch(reportError);
    }),
  ];

  return {
    store,
    bluetooth: dependencies.bluetooth,
    start: loadAdapters,
    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopConnection();
    },
    connectAdapter({ address, label }) {
      const vehicleId = getActiveVehicleId();
      if (vehicleId === undefined) throw new Error(`Cannot connect label=${label}: no vehicle is active.`);
      setUserChoice({ vehicleId, address, label }, false);
    },
    disconnectAdapter: () => setUserChoice(undefined, true),
    async forgetAdapter() {
      const vehicleId = getActiveVehicleId();
      if (vehicleId === undefined) throw new Error('Cannot forget an adapter: no vehicle is active.');
      setUserChoice(undefined, true);
      await database.write((transaction) => deleteAdapter(transaction, vehicleId));
      await loadAdapters();
      // An adapter that a later restore adds connects by itself.
      isDisconnectedByUser = false;
      dataChanges.emit('vehicles');
    },
    getEngineSample: readings.getSample,
    subscribeToReadings: readings.subscribe,
  };
}
