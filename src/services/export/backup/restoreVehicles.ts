import { getVehicleAdapter, saveAdapter } from '../../../database/adapterRepository';
import type { Vehicle } from '../../../database/entities';
import { getLimiterConfig, saveLimiterConfig } from '../../../database/limiterRepository';
import type { SqlExecutor } from '../../../database/sqlConnection';
import { listVehicles, saveVehicle } from '../../../database/vehicleRepository';

import type { BackupVehicle } from './backupSchema';

export interface RestoredVehicles {
  /** By a vehicle's id in the backup, its id on this phone. */
  localIds: Map<string, string>;
  addedCount: number;
}

function isNamesake(first: Pick<Vehicle, 'name' | 'type'>, second: Pick<Vehicle, 'name' | 'type'>): boolean {
  return first.type === second.type && first.name.toLowerCase() === second.name.toLowerCase();
}

function fillEmptyFields(local: Vehicle, vehicle: BackupVehicle): Vehicle {
  const { odometerReadingM, odometerReadAtMs } = local.odometerReadingM === null ? vehicle : local;
  return {
    ...local,
    fuelType: local.fuelType ?? vehicle.fuelType,
    engineDisplacementL: local.engineDisplacementL ?? vehicle.engineDisplacementL,
    odometerReadingM,
    odometerReadAtMs,
  };
}

/**
 * Adds the missing vehicles, limiter configurations and adapters, and overwrites no value.
 * A vehicle that the user entered again on the new phone has another id, and is recognized by its name and type.
 */
export async function restoreVehicles(
  transaction: SqlExecutor,
  vehicles: BackupVehicle[],
  createId: () => string,
): Promise<RestoredVehicles> {
  const localVehicles = await listVehicles(transaction);
  let unmatchedVehicles = localVehicles.filter((local) => vehicles.every(({ id }) => id !== local.id));
  const result: RestoredVehicles = { localIds: new Map(), addedCount: 0 };

  for (const vehicle of vehicles) {
    const local =
      localVehicles.find(({ id }) => id === vehicle.id) ??
      unmatchedVehicles.find((candidate) => isNamesake(candidate, vehicle));
    unmatchedVehicles = unmatchedVehicles.filter((candidate) => candidate !== local);
    const vehicleId = local?.id ?? vehicle.id;
    result.localIds.set(vehicle.id, vehicleId);
    if (!local) result.addedCount += 1;

    await saveVehicle(transaction, local ? fillEmptyFields(local, vehicle) : vehicle);
    if (vehicle.limiterConfig && !(await getLimiterConfig(transaction, vehicleId))) {
      await saveLimiterConfig(transaction, { ...vehicle.limiterConfig, vehicleId });
    }
    if (vehicle.adapter && !(await getVehicleAdapter(transaction, vehicleId))) {
      // The adapter's id stays with the vehicle's id, so that a later restore cannot insert it a second time.
      const id = vehicleId === vehicle.id ? vehicle.adapter.id : createId();
      await saveAdapter(transaction, { ...vehicle.adapter, id, vehicleId });
    }
  }
  return result;
}
