import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { PAIRED_ADAPTER } from '../../../../dev/standins/fakeBluetoothSource';
import { createScriptedDependencies, type ScriptedAdapterOptions } from '../../../../test/helpers/scriptedAdapter';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import type { VehicleInput } from '../../vehicles/vehicleService';
import type { ReadingUpdate } from '../engine/engineReadings';

/** Long enough to initialize, and to read every PID once with single-PID requests. */
const STARTUP_DURATION_MS = 6000;

interface SessionOptions extends ScriptedAdapterOptions {
  vehicle?: Partial<VehicleInput>;
}

/** Chooses a scripted adapter on the real services. No time has passed yet. */
export async function startSession(options: SessionOptions = {}) {
  const { adapter, dependencies } = createScriptedDependencies(options);
  const { services, advanceTime } = await startTestServices(dependencies);
  const { obd, liveStore, vehicles } = services;
  await vehicles.updateVehicle(liveStore.getState().activeVehicle!, { ...DEFAULT_VEHICLE, ...options.vehicle });

  const updates: ReadingUpdate[] = [];
  const statuses: string[] = [];
  obd.subscribeToReadings((update) => updates.push(update));
  obd.store.subscribe(
    (state) => state.status,
    (status) => statuses.push(status),
  );
  obd.connectAdapter(PAIRED_ADAPTER);

  return {
    adapter,
    services,
    dependencies,
    advanceTime,
    updates,
    statuses,
    obd,
    getState: obd.store.getState,
    /** Every distinct value that was ever published, by reading. */
    getPublishedValues() {
      const values: Record<string, number[]> = {};
      for (const [name, value] of updates.flatMap((update) => Object.entries(update)))
        values[name] = [...new Set([...(values[name] ?? []), value])];
      return values;
    },
  };
}

export async function startLiveSession(options: SessionOptions = {}) {
  const session = await startSession(options);
  await session.advanceTime(STARTUP_DURATION_MS);
  return session;
}

export const ONLY_CORRECT_VALUES = {
  rpm: [1726],
  loadPct: [20],
  coolantC: [83],
  oilC: [96],
  fuelLevelPct: [60],
  consumptionLph: [7.5],
};

export function isMultiPidCommand(command: string) {
  return /^01(..){2,}$/.test(command);
}
