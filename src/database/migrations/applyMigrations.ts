import { getFirstRow, type SqlExecutor } from '../sqlConnection';

import { INITIAL_SCHEMA } from './initialSchema';

/** The migration at index N upgrades schema version N to N + 1. Append to this list; never edit a released entry. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`The database has schema version ${schemaVersion}; this release supports up to ${MIGRATIONS.length}.`);
    this.name = 'NewerSchemaError';
  }
}

export async function applyMigrations(transaction: SqlExecutor): Promise<void> {
  const row = await getFirstRow<{ user_version: number }>(transaction, 'PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion === MIGRATIONS.length) return;
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);
  for (const migration of MIGRATIONS.slice(schemaVersion)) await transaction.execute(migration);
  await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
