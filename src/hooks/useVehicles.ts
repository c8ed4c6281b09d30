import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Vehicle } from '../database/entities';
import { getVehicleOdometers } from '../database/vehicleRepository';

import { useServices } from './useServices';

export function useVehicles(): Vehicle[] {
  return useStore(useServices().liveStore, (state) => state.vehicles);
}

export function useActiveVehicle(): Vehicle {
  const vehicle = useStore(useServices().liveStore, (state) => state.activeVehicle);
  if (!vehicle) throw new Error('useActiveVehicle() was called before onboarding created a vehicle.');
  return vehicle;
}

/** The odometers in meters by vehicle id, without the open trip. */
export function useVehicleOdometers(): UseQueryResult<Record<string, number>> {
  const { database } = useServices();
  return useQuery({ queryKey: ['trips', 'odometers'], queryFn: () => getVehicleOdometers(database) });
}
