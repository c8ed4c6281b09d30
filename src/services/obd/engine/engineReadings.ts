import { shallow } from 'zustand/vanilla/shallow';

import { MIN_CONSUMPTION_SPEED_KMH } from '../../../constants/trips';
import type { EngineSample } from '../../../database/entities';
import { DIRECT_READINGS, type FuelSource, type ObdStore, type ReadingName } from '../../../store/obdStore';
import { createEmitter, type Unsubscribe } from '../../../utils/emitter';
import type { CancelTimer } from '../../clock/clock';
import type { ServiceContext } from '../../serviceContext';
import { PID_NAMES, type PidName, type PidValues } from '../protocol/pids';

import {
  computeFuelRateLph,
  FUEL_SOURCE_INPUTS,
  selectFuelSource,
  type EngineSettings,
  type VehicleCapabilities,
} from './fuelRate';

const READING_LIFETIME_MS = 5000;
const UNKNOWN_ENGINE: EngineSettings = { fuelType: null, engineDisplacementL: null };

export type ReadingUpdate = Partial<Record<ReadingName, number>>;

/** Holds the latest PID values, derives the readings from them, and keeps the store's copy current. */
export interface EngineReadings {
  selectPolledNames: (capabilities: VehicleCapabilities) => PidName[];
  recordReply: (values: PidValues, refusedNames: PidName[], capabilities: VehicleCapabilities) => void;
  clearReadings: () => void;
  /** Checks each value's age itself, so the result is right while timers are frozen. */
  getSample: () => EngineSample;
  /** Reports, for each reply, the readings that it updated. */
  subscribe: (listener: (update: ReadingUpdate) => void) => Unsubscribe;
}

export function createEngineReadings({ clock, liveStore }: ServiceContext, store: ObdStore): EngineReadings {
  const entries = new Map<PidName, { value: number; expiryTimeMs: number }>();
  const updates = createEmitter<ReadingUpdate>();
  let fuelSource: FuelSource = 'notReported';
  let cancelExpiry: CancelTimer | undefined;

  const getSettings = (): EngineSettings => liveStore.getState().activeVehicle ?? UNKNOWN_ENGINE;

  function getSample(): EngineSample {
    const nowMs = clock.getMonotonicTimeMs();
    const values: PidValues = {};
    for (const [name, { value, expiryTimeMs }] of entries) if (nowMs < expiryTimeMs) values[name] = value;

    const { speedKmh } = liveStore.getState();
    const consumptionLph = computeFuelRateLph(values, fuelSource, getSettings());
    const isMoving = speedKmh !== null && speedKmh > MIN_CONSUMPTION_SPEED_KMH;
    return {
      rpm: values.rpm ?? null,
      loadPct: values.loadPct ?? null,
      coolantC: values.coolantC ?? null,
      oilC: values.oilC ?? null,
      fuelLevelPct: values.fuelLevelPct ?? null,
      consumptionLph,
      consumptionL100: isMoving && consumptionLph !== null ? (consumptionLph / speedKmh) * 100 : null,
    };
  }

  function publishSample(): void {
    const readings = getSample();
    if (!shallow(readings, store.getState().readings)) store.setState({ readings });

    const nowMs = clock.getMonotonicTimeMs();
    const lifetimesMs = [...entries.values()].map(({ expiryTimeMs }) => expiryTimeMs - nowMs).filter((ms) => ms > 0);
    cancelExpiry?.();
    if (lifetimesMs.length > 0) cancelExpiry = clock.setTimer(publishSample, Math.min(...lifetimesMs));
  }

  function publishCapabilities({ availableNames }: VehicleCapabilities): void {
    const supportedReadings: ReadingName[] = DIRECT_READINGS.filter((name) => availableNames.includes(name));
    if (FUEL_SOURCE_INPUTS[fuelSource].length > 0) supportedReadings.push('consumptionLph');
    if (!shallow(supportedReadings, store.getState().supportedReadings)) store.setState({ supportedReadings });
    if (fuelSource !== store.getState().fuelSource) store.setState({ fuelSource });
  }

  function emitUpdate(values: PidValues): void {
    const update: ReadingUpdate = {};
    for (const name of DIRECT_READINGS) if (name in values) update[name] = values[name];
    const { consumptionLph } = store.getState().readings;
    const hasNewFuelInput = FUEL_SOURCE_INPUTS[fuelSource].some((name) => name in values);
    if (hasNewFuelInput && consumptionLph !== null) update.consumptionLph = consumptionLph;
    if (Object.keys(update).length > 0) updates.emit(update);
  }

  return {
    selectPolledNames(capabilities) {
      const fuelInputs = FUEL_SOURCE_INPUTS[selectFuelSource(capabilities, getSettings())];
      return [...new Set([...DIRECT_READINGS, ...fuelInputs])].filter((name) =>
        capabilities.availableNames.includes(name),
      );
    },
    recordReply(values, refusedNames, capabilities) {
      const expiryTimeMs = clock.getMonotonicTimeMs() + READING_LIFETIME_MS;
      for (const name of PID_NAMES) {
        const value = values[name];
        if (value !== undefined) entries.set(name, { value, expiryTimeMs });
      }
      for (const name of refusedNames) entries.delete(name);
      fuelSource = selectFuelSource(capabilities, getSettings());
      publishCapabilities(capabilities);
      publishSample();
      emitUpdate(values);
    },
    clearReadings() {
      entries.clear();
      publishSample();
    },
    getSample,
    subscribe: updates.subscribe,
  };
}
