import type { Vehicle } from './entities';
import type { SqlExecutor, SqlReader } from './sqlConnection';

type VehicleRow = Omit<Vehicle, 'hasAdapter' | 'showsEnginePanel'> & { hasAdapter: number; showsEnginePanel: number };

/** Returns every vehicle, oldest first. */
export async function listVehicles(reader: SqlReader): Promise<Vehicle[]> {
  const rows = await reader.getAll<VehicleRow>(
    `SELECT *, EXISTS (SELECT 1 FROM adapters WHERE vehicleId = vehicles.id) AS hasAdapter
     FROM vehicles ORDER BY createdAtMs, rowid`,
  );
  return rows.map((row) => ({
    ...row,
    hasAdapter: row.hasAdapter === 1,
    showsEnginePanel: row.showsEnginePanel === 1,
  }));
}

/** Inserts the vehicle, or updates the one that has its id. */
export async function saveVehicle(transaction: SqlExecutor, vehicle: Omit<Vehicle, 'hasAdapter'>): Promise<void> {
  await transaction.run(
    `INSERT INTO vehicles
       (id, name, type, showsEnginePanel, fuelType, engineDisplacementL, odometerReadingM, odometerReadAtMs, createdAtMs)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, type = excluded.type, showsEnginePanel = excluded.showsEnginePanel,
       fuelType = excluded.fuelType, engineDisplacementL = excluded.engineDisplacementL,
       odometerReadingM = excluded.odometerReadingM, odometerReadAtMs = excluded.odometerReadAtMs`,
    [
      vehicle.id,
      vehicle.name,
      vehicle.type,
      Number(vehicle.showsEnginePanel),
      vehicle.fuelType,
      vehicle.engineDisplacementL,
      vehicle.odometerReadingM,
      vehicle.odometerReadAtMs,
      vehicle.createdAtMs,
    ],
  );
}

/** The vehicle's limiter configuration and adapter are deleted with it; its trips become unassigned. */
export async function deleteVehicle(transaction: SqlExecutor, vehicleId: string): Promise<void> {
  await transaction.run('DELETE FROM vehicles WHERE id = ?', [vehicleId]);
}

/** Returns, by vehicle id, the last entered reading plus the finished trips that started after it, in meters. */
export async function getVehicleOdometers(reader: SqlReader): Promise<Record<string, number>> {
  const rows = await reader.getAll<{ id: string; odometerM: number }>(
    `SELECT id, COALESCE(odometerReadingM, 0) + (
       SELECT TOTAL(distanceM) FROM trips
       WHERE vehicleId = vehicles.id AND state = 'finished' AND startedAtMs >= COALESCE(odometerReadAtMs, ?)
     ) AS odometerM FROM vehicles`,
    [Number.MIN_SAFE_INTEGER],
  );
  return Object.fromEntries(rows.map((row) => [row.id, row.odometerM]));
}
