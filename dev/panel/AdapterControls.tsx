import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { BluetoothStatus } from '../../src/services/obd/bluetoothSource';
import type { SimulatedAdapter, SimulatedAdapterState } from '../simulation/vehicle/simulatedAdapter';

import { PanelChoice } from './PanelChoice';

const CONDITION_OPTIONS: [string, SimulatedAdapterState['condition']][] = [
  ['Working', 'working'],
  ['Silent', 'silent'],
  ['Unplugged', 'unplugged'],
];
const BLUETOOTH_OPTIONS: [string, BluetoothStatus][] = [
  ['On', 'granted'],
  ['Off', 'off'],
  ['Not asked', 'requestable'],
  ['Denied', 'denied'],
];
const IGNITION_OPTIONS: [string, boolean][] = [
  ['On', true],
  ['Off', false],
];
const DIESEL_OPTIONS: [string, boolean][] = [
  ['Petrol', false],
  ['Diesel', true],
];
const MULTI_PID_OPTIONS: [string, boolean][] = [
  ['Six PIDs', true],
  ['One PID', false],
];

export function AdapterControls({ adapter: { store, dependencies } }: { adapter: SimulatedAdapter }): ReactElement {
  const state = useStore(store);
  const bluetoothStore = dependencies.bluetooth.store;
  const bluetoothStatus = useStore(bluetoothStore, ({ status }) => status);
  return (
    <>
      <PanelChoice
        label="Ignition"
        options={IGNITION_OPTIONS}
        value={state.isIgnitionOn}
        onValueChange={(isIgnitionOn) => store.setState({ isIgnitionOn })}
      />
      <PanelChoice
        label="Adapter"
        options={CONDITION_OPTIONS}
        value={state.condition}
        onValueChange={(condition) => store.setState({ condition })}
      />
      <PanelChoice
        label="Requests"
        options={MULTI_PID_OPTIONS}
        value={state.acceptsMultiPid}
        onValueChange={(acceptsMultiPid) => store.setState({ acceptsMultiPid })}
      />
      <PanelChoice
        label="Engine"
        options={DIESEL_OPTIONS}
        value={state.isDiesel}
        onValueChange={(isDiesel) => store.setState({ isDiesel })}
      />
      <PanelChoice
        label="Bluetooth"
        options={BLUETOOTH_OPTIONS}
        value={bluetoothStatus}
        onValueChange={(status) => bluetoothStore.setState({ status })}
      />
    </>
  );
}
