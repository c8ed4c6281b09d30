import BetterSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../../src/database/sqlConnection';

/** Opens real SQLite under Node. `path` is a file path or ":memory:". */
export async function openNodeConnection(path: string): Promise<SqlConnection> {
  const connection = new BetterSqlite(path);
  return {
    getAll: async <Row>(sql: string, parameters: SqlValue[] = []) => connection.prepare(sql).all(parameters) as Row[],
    run: async (sql, parameters = []) => void connection.prepare(sql).run(parameters),
    execute: async (sql) => void connection.exec(sql),
    isInTransaction: async () => connection.inTransaction,
    close: async () => void connection.close(),
  };
}
