import { Mutex } from 'async-mutex';

import { applyMigrations } from './migrations/applyMigrations';
import type { SqlConnection, SqlExecutor, SqlReader } from './sqlConnection';

export interface Database extends SqlReader {
  /** Opens the file and migrates it. A failure leaves the file as it was, and the call can be repeated. */
  open: () => Promise<void>;
  /**
   * Runs `operation` in one transaction, after every earlier operation has settled.
   * Inside it, read through `transaction`: a read through the database would wait for the transaction forever.
   */
  write: <Result>(operation: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

// The default journal synchronization (FULL) is kept, so that a committed batch also survives a flat battery.
const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;';

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk.
    if (await connection.isInTransaction()) await connection.execute('ROLLBACK');
    throw error;
  }
}

/**
 * All access shares one connection and one queue. Overlapping transactions on a connection would roll each other
 * back, and a read during a transaction would see rows that may never be committed.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  function runQueued<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (!connection) throw new Error('The database is not open; call open() first.');
      return operation(connection);
    });
  }

  async function open(): Promise<void> {
    if (connection) return;
    const candidate = await openConnection();
    try {
      await candidate.execute(CONNECTION_PRAGMAS);
      await runInTransaction(candidate, applyMigrations);
    } catch (error) {
      await candidate.close();
      throw error;
    }
    connection = candidate;
  }

  async function close(): Promise<void> {
    await connection?.close();
    connection = null;
  }

  return {
    open: () => mutex.runExclusive(open),
    close: () => mutex.runExclusive(close),
    getAll: (sql, parameters) => runQueued((current) => current.getAll(sql, parameters)),
    write: (operation) => runQueued((current) => runInTransaction(current, operation)),
  };
}
