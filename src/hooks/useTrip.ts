import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Trip } from '../database/entities';
import { getTrip, type TripDetails } from '../database/tripRepository';
import { loadDrivingStyle, type DrivingStyle } from '../services/history/drivingStyle';
import { deleteFinishedTrip, saveTripDetails } from '../services/history/tripChanges';
import { loadTripSeries, type TripSeries } from '../services/history/tripSeries';

import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** The points of a finished trip never change, so a 'trips' change does not reload them. They are freed on leaving. */
const POINT_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/** The data is null when no trip has `tripId`. */
export function useTrip(tripId: string): UseQueryResult<Trip | null> {
  const { database } = useServices();
  return useQuery({ queryKey: ['trips', 'trip', tripId], queryFn: () => getTrip(database, tripId) });
}

export function useTripSeries(trip: Trip): UseQueryResult<TripSeries> {
  const { database } = useServices();
  return useQuery({
    ...POINT_QUERY_OPTIONS,
    queryKey: ['tripPoints', 'series', trip.id],
    queryFn: () => loadTripSeries(database, trip),
  });
}

export function useDrivingStyle(trip: Trip): UseQueryResult<DrivingStyle> {
  const { database } = useServices();
  const unit = useSettings((settings) => settings.unit);
  return useQuery({
    ...POINT_QUERY_OPTIONS,
    queryKey: ['tripPoints', 'style', trip.id, unit],
    queryFn: () => loadDrivingStyle(database, trip, unit),
  });
}

export function useSaveTripDetails(tripId: string): UseMutationResult<void, Error, TripDetails> {
  const services = useServices();
  return useMutation({ mutationFn: (details) => saveTripDetails(services, tripId, details) });
}

/** `onDeleted` is called even if the deletion has unmounted the caller. */
export function useDeleteTrip(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (tripId) => deleteFinishedTrip(services, tripId), onSuccess: onDeleted });
}
