import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { AdapterAddress } from '../database/adapterRepository';
import { NO_ENGINE_SAMPLE, type EngineSample } from '../database/entities';

import type { Store } from './store';

export type ObdStatus = 'disconnected' | 'connecting' | 'initialising' | 'live' | 'error';

export type ObdFailure =
  | 'bluetoothDenied'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'unreachable'
  | 'noResponse'
  | 'connectionLost'
  | 'noVehicle';

/** The first three name where the fuel rate comes from; the others say why there is none. */
export type FuelSource =
  'fuelRate' | 'airFlow' | 'estimate' | 'diesel' | 'otherFuel' | 'needsVehicleDetails' | 'notReported';

/** The readings that are each the value of one PID. */
export const DIRECT_READINGS = ['rpm', 'loadPct', 'coolantC', 'oilC', 'fuelLevelPct'] as const;
export type ReadingName = (typeof DIRECT_READINGS)[number] | 'consumptionLph';

export interface AdapterChoice {
  address: AdapterAddress;
  label: string;
}

export interface ObdState {
  status: ObdStatus;
  /** The cause of the last error. It stays set during the automatic retries, so that its message does not flicker. */
  failure: ObdFailure | null;
  /** The adapter that the user has just chosen, otherwise the active vehicle's remembered one. */
  adapter: AdapterChoice | null;
  isAdapterRemembered: boolean;
  readings: EngineSample;
  /** Like `fuelSource`, meaningful while `status` is `live`. */
  supportedReadings: ReadingName[];
  fuelSource: FuelSource;
}

export type ObdStore = Store<ObdState>;

/** Apart from the live store, so that four replies per second wake only the engine's own subscribers. */
export function createObdStore(): ObdStore {
  const initialState: ObdState = {
    status: 'disconnected',
    failure: null,
    adapter: null,
    isAdapterRemembered: false,
    readings: NO_ENGINE_SAMPLE,
    supportedReadings: [],
    fuelSource: 'notReported',
  };
  return createStore<ObdState>()(subscribeWithSelector(() => initialState));
}
