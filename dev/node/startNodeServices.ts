import { createServices, type Dependencies, type Services } from '../../src/services/createServices';
import type { VehicleInput } from '../../src/services/vehicles/vehicleService';

export const DEFAULT_VEHICLE: VehicleInput = {
  name: 'Golf',
  type: 'car',
  showsEnginePanel: true,
  fuelType: null,
  engineDisplacementL: null,
  odometerReadingM: null,
};

/** Starts the services as they are after onboarding: an empty database gets `DEFAULT_VEHICLE`. */
export async function startNodeServices(dependencies: Dependencies): Promise<Services> {
  const services = createServices(dependencies);
  await services.start();
  const startup = services.startupStore.getState();
  if (startup.status === 'failed') throw startup.error;
  if (!services.liveStore.getState().activeVehicle) await services.vehicles.addVehicle(DEFAULT_VEHICLE);
  return services;
}
