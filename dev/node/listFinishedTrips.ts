import type { Trip } from '../../src/database/entities';
import type { SqlReader } from '../../src/database/sqlConnection';
import { ALL_VEHICLES } from '../../src/database/tripFilter';
import { getTripPage } from '../../src/database/tripLogRepository';

const UNLIMITED_PAGE_SIZE = 2 ** 31;

/** Returns the whole log, oldest first. */
export async function listFinishedTrips(reader: SqlReader): Promise<Trip[]> {
  const { trips } = await getTripPage(reader, { vehicle: ALL_VEHICLES }, null, UNLIMITED_PAGE_SIZE);
  return trips.reverse();
}
