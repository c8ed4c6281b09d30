import type { LimiterConfig } from './entities';
import { getFirstRow, type SqlExecutor, type SqlReader } from './sqlConnection';

type LimiterRow = Omit<LimiterConfig, 'enabled'> & { enabled: number };

export async function getLimiterConfig(reader: SqlReader, vehicleId: string): Promise<LimiterConfig | null> {
  const row = await getFirstRow<LimiterRow>(reader, 'SELECT * FROM limiterConfigs WHERE vehicleId = ?', [vehicleId]);
  return row && { ...row, enabled: row.enabled === 1 };
}

export async function saveLimiterConfig(transaction: SqlExecutor, config: LimiterConfig): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO limiterConfigs (vehicleId, enabled, thresholdKmh, alertType, hysteresisKmh)
     VALUES (?, ?, ?, ?, ?)`,
    [config.vehicleId, Number(config.enabled), config.thresholdKmh, config.alertType, config.hysteresisKmh],
  );
}
