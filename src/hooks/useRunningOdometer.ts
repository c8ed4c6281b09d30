import type { Vehicle } from '../database/entities';

import { useLiveState } from './useLiveState';
import { useVehicleOdometers } from './useVehicles';

/** Returns the vehicle's odometer in meters, the open trip included, or null until it is loaded. */
export function useRunningOdometer(vehicle: Vehicle): number | null {
  const storedDistanceM = useVehicleOdometers().data?.[vehicle.id];
  const openTripDistanceM = useLiveState(({ trip }) => {
    // A reading entered during the trip already contains it, as it will when the trip is finished.
    const isCounted = trip?.vehicleId === vehicle.id && trip.startedAtMs >= (vehicle.odometerReadAtMs ?? -Infinity);
    return isCounted ? trip.distanceM : 0;
  });
  return storedDistanceM === undefined ? null : storedDistanceM + openTripDistanceM;
}
