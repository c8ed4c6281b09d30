import type { Trip } from './entities';
import type { SqlReader } from './sqlConnection';
import { createTripCondition, type TripFilter } from './tripFilter';

export interface MileageEntry extends Pick<
  Trip,
  'localStartDate' | 'startedAtMs' | 'endedAtMs' | 'utcOffsetMinutes' | 'title' | 'purpose' | 'note' | 'distanceM'
> {
  /** Null for an unassigned trip. */
  vehicleName: string | null;
}

/** Returns the finished trips that match `filter`, oldest first. */
export function listMileageEntries(reader: SqlReader, filter: TripFilter): Promise<MileageEntry[]> {
  const condition = createTripCondition(filter);
  return reader.getAll<MileageEntry>(
    `SELECT localStartDate, startedAtMs, endedAtMs, utcOffsetMinutes, title, purpose, note, distanceM,
       vehicles.name AS vehicleName
     FROM trips LEFT JOIN vehicles ON vehicles.id = trips.vehicleId
     WHERE ${condition.sql} ORDER BY localStartDate, startedAtMs`,
    condition.parameters,
  );
}
