import { useState } from 'react';

import { ALL_VEHICLES, type VehicleFilter } from '../database/tripFilter';

import { useTripLogOverview } from './useTripLog';
import { useVehicles } from './useVehicles';

/** A selected vehicle filter. It falls back to all vehicles when its vehicle, or the last unassigned trip, is deleted. */
export function useVehicleFilter(): [VehicleFilter, (filter: VehicleFilter) => void] {
  const vehicles = useVehicles();
  const hasUnassignedTrips = useTripLogOverview().data?.hasUnassignedTrips;
  const [filter, setFilter] = useState(ALL_VEHICLES);
  const isObsolete =
    (filter.kind === 'vehicle' && !vehicles.some((vehicle) => vehicle.id === filter.vehicleId)) ||
    (filter.kind === 'unassigned' && !hasUnassignedTrips);
  return [isObsolete ? ALL_VEHICLES : filter, setFilter];
}
