import type { SqlConnection } from '../../src/database/sqlConnection';

/** Wraps a real connection, so that a write fails as on a full disk whenever `shouldFail` returns true. */
export function createFaultyConnection(connection: SqlConnection, shouldFail: () => boolean): SqlConnection {
  return {
    ...connection,
    async run(sql, parameters) {
      if (shouldFail()) throw new Error('SQLITE_FULL: database or disk is full (simulated)');
      await connection.run(sql, parameters);
    },
  };
}
