import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { TripFilter, VehicleFilter } from '../database/tripFilter';
import { getTripLogOverview, type TripLogCursor, type TripLogOverview } from '../database/tripLogRepository';
import type { Period } from '../services/history/periods';
import { loadPeriodTotals, type PeriodTotals } from '../services/history/periodTotals';
import { groupPagesByDay, loadTripLogPage, type TripLogDay, type TripLogPage } from '../services/history/tripLog';

import { useServices } from './useServices';

function selectDays({ pages }: InfiniteData<TripLogPage>): TripLogDay[] {
  return groupPagesByDay(pages);
}

export function useTripLog(filter: TripFilter): UseInfiniteQueryResult<TripLogDay[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['trips', 'log', filter],
    queryFn: ({ pageParam }) => loadTripLogPage(database, filter, pageParam),
    initialPageParam: null as TripLogCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectDays,
    placeholderData: keepPreviousData,
  });
}

export function useTripLogOverview(): UseQueryResult<TripLogOverview> {
  const { database } = useServices();
  return useQuery({ queryKey: ['trips', 'overview'], queryFn: () => getTripLogOverview(database) });
}

/** While another period loads, the data is that of the previous one. */
export function usePeriodTotals(period: Period, vehicle: VehicleFilter): UseQueryResult<PeriodTotals> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['trips', 'totals', period, vehicle],
    queryFn: () => loadPeriodTotals(database, period, vehicle),
    placeholderData: keepPreviousData,
  });
}
