import type { VehicleInput } from '../../src/services/vehicles/vehicleService';

export const DEFAULT_VEHICLE: VehicleInput = {
  name: 'Golf',
  type: 'car',
  showsEnginePanel: true,
  fuelType: null,
  engineDisplacementL: null,
  odometerReadingM: null,
};
