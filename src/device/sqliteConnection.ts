import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../database/sqlConnection';

const DATABASE_NAME = 'waymeter.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) => database.getAllAsync<Row>(sql, parameters),
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    execute: (sql) => database.execAsync(sql),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}
