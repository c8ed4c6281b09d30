import type { LocalDate } from '../utils/localDate';

import { getFirstRow, type SqlReader } from './sqlConnection';

/** Describes the finished trips. The dates are null when there is none. */
export interface LogSummary {
  tripCount: number;
  distanceM: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

export async function getLogSummary(reader: SqlReader): Promise<LogSummary> {
  const summary = await getFirstRow<LogSummary>(
    reader,
    `SELECT COUNT(*) AS tripCount, TOTAL(distanceM) AS distanceM,
       MIN(localStartDate) AS firstDate, MAX(localStartDate) AS lastDate
     FROM trips WHERE state = 'finished'`,
  );
  if (!summary) throw new Error('The aggregate query on trips returned no row.');
  return summary;
}

export async function listFinishedTripIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>("SELECT id FROM trips WHERE state = 'finished' ORDER BY tripKey");
  return rows.map((row) => row.id);
}
