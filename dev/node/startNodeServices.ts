import { createServices, type Dependencies, type Services } from '../../src/services/createServices';

import { DEFAULT_VEHICLE } from './defaultVehicle';

/** Starts the services as they are after onboarding: an empty database gets `DEFAULT_VEHICLE`. */
export async function startNodeServices(dependencies: Dependencies): Promise<Services> {
  const services = createServices(dependencies);
  await services.start();
  const startup = services.startupStore.getState();
  if (startup.status === 'failed') throw startup.error;
  if (!services.liveStore.getState().activeVehicle) await services.vehicles.addVehicle(DEFAULT_VEHICLE);
  return services;
}
