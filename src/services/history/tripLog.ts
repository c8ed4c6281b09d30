import { group } from 'd3-array';

import type { Trip } from '../../database/entities';
import type { SqlReader } from '../../database/sqlConnection';
import type { TripFilter } from '../../database/tripFilter';
import { getTripPage, type TripLogCursor, type TripPage } from '../../database/tripLogRepository';
import { listTotalsByDate, type GroupTotals } from '../../database/tripTotalsRepository';
import type { LocalDate } from '../../utils/localDate';

export const TRIP_LOG_PAGE_SIZE = 30;

export interface TripLogPage extends TripPage {
  /** Covers whole days, including their trips on other pages. */
  dayTotals: GroupTotals<LocalDate>[];
}

export interface TripLogDay {
  date: LocalDate;
  distanceM: number;
  tripCount: number;
  /** The trips that have been loaded so far, newest first. */
  trips: Trip[];
}

export async function loadTripLogPage(
  reader: SqlReader,
  filter: TripFilter,
  cursor: TripLogCursor | null,
): Promise<TripLogPage> {
  const page = await getTripPage(reader, filter, cursor, TRIP_LOG_PAGE_SIZE);
  const lastDate = page.trips[0]?.localStartDate;
  const firstDate = page.trips.at(-1)?.localStartDate;
  if (!firstDate || !lastDate) return { ...page, dayTotals: [] };
  return { ...page, dayTotals: await listTotalsByDate(reader, { ...filter, dateRange: { firstDate, lastDate } }) };
}

export function groupPagesByDay(pages: TripLogPage[]): TripLogDay[] {
  const totalsByDate = new Map(pages.flatMap((page) => page.dayTotals).map((totals) => [totals.groupKey, totals]));
  const tripsByDate = group(
    pages.flatMap((page) => page.trips),
    (trip) => trip.localStartDate,
  );
  return [...tripsByDate].flatMap(([date, trips]) => {
    // A day has no totals when its trips were deleted between the two queries of a page.
    const totals = totalsByDate.get(date);
    return totals ? [{ date, trips, distanceM: totals.distanceM, tripCount: totals.tripCount }] : [];
  });
}
