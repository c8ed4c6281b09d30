import { getFirstRow, type SqlExecutor, type SqlReader } from './sqlConnection';

/** Returns null when no trip is open. `Checkpoint` is the type that was saved. */
export async function getTripCheckpoint<Checkpoint>(reader: SqlReader): Promise<Checkpoint | null> {
  const row = await getFirstRow<{ checkpoint: string }>(reader, 'SELECT checkpoint FROM tripCheckpoints');
  return row && (JSON.parse(row.checkpoint) as Checkpoint);
}

export async function saveTripCheckpoint(transaction: SqlExecutor, tripId: string, checkpoint: object): Promise<void> {
  const values = [tripId, JSON.stringify(checkpoint)];
  await transaction.run('INSERT OR REPLACE INTO tripCheckpoints (tripId, checkpoint) VALUES (?, ?)', values);
}

export async function deleteTripCheckpoint(transaction: SqlExecutor, tripId: string): Promise<void> {
  await transaction.run('DELETE FROM tripCheckpoints WHERE tripId = ?', [tripId]);
}
