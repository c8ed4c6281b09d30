export type SqlValue = string | number | null;

export interface SqlReader {
  /** Binds `parameters` to the `?` placeholders of `sql`, in order. */
  getAll: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

export interface SqlExecutor extends SqlReader {
  /** Runs one statement that returns no rows. */
  run: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  /** Runs any number of statements that have no parameters. */
  execute: (sql: string) => Promise<void>;
}

export interface SqlConnection extends SqlExecutor {
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
}

export async function getFirstRow<Row>(reader: SqlReader, sql: string, parameters?: SqlValue[]): Promise<Row | null> {
  const [row] = await reader.getAll<Row>(sql, parameters);
  return row ?? null;
}

/** Returns "?, ?, ?" for a `count` of 3. */
export function createPlaceholders(count: number): string {
  return Array.from({ length: count }, () => '?').join(', ');
}
