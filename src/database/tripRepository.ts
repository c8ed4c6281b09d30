import type { Trip } from './entities';
import { createPlaceholders, getFirstRow, type SqlExecutor, type SqlReader } from './sqlConnection';
import { getTripValues, parseTripRow, PROGRESS_COLUMN_NAMES, TRIP_COLUMNS, type TripRow } from './tripRow';

export type TripDetails = Pick<Trip, 'title' | 'purpose' | 'note'>;

const PROGRESS_ASSIGNMENTS = PROGRESS_COLUMN_NAMES.map((name) => `${name} = excluded.${name}`).join(', ');

export async function getTrip(reader: SqlReader, tripId: string): Promise<Trip | null> {
  const row = await getFirstRow<TripRow>(reader, `SELECT ${TRIP_COLUMNS} FROM trips WHERE id = ?`, [tripId]);
  return row && parseTripRow(row);
}

export async function insertTrip(transaction: SqlExecutor, trip: Trip): Promise<void> {
  const values = getTripValues(trip);
  await transaction.run(`INSERT INTO trips (${TRIP_COLUMNS}) VALUES (${createPlaceholders(values.length)})`, values);
}

/** Inserts the trip or updates its progress. A vehicle that was deleted in the meantime leaves it unassigned. */
export async function saveTripProgress(transaction: SqlExecutor, trip: Trip): Promise<void> {
  const vehicle = await getFirstRow(transaction, 'SELECT id FROM vehicles WHERE id = ?', [trip.vehicleId]);
  const values = getTripValues({ ...trip, vehicleId: vehicle ? trip.vehicleId : null });
  await transaction.run(
    `INSERT INTO trips (${TRIP_COLUMNS}) VALUES (${createPlaceholders(values.length)})
     ON CONFLICT (id) DO UPDATE SET ${PROGRESS_ASSIGNMENTS}`,
    values,
  );
}

export async function updateTripDetails(transaction: SqlExecutor, tripId: string, details: TripDetails): Promise<void> {
  const values = [details.title, details.purpose, details.note, tripId];
  await transaction.run('UPDATE trips SET title = ?, purpose = ?, note = ? WHERE id = ?', values);
}

/** The trip's points are deleted with it. */
export async function deleteTrip(transaction: SqlExecutor, tripId: string): Promise<void> {
  await transaction.run('DELETE FROM trips WHERE id = ?', [tripId]);
}

export async function deleteVehicleTrips(transaction: SqlExecutor, vehicleId: string): Promise<void> {
  await transaction.run('DELETE FROM trips WHERE vehicleId = ?', [vehicleId]);
}
