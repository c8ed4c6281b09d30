import type { SpeedUnit } from '../../constants/units';
import type { LimiterConfig, Vehicle, VehicleType } from '../../database/entities';
import { convertSpeedToKmh } from '../../utils/units';

/** In one unit: ascending `limits`, the default among them, and the increment of the plus and minus buttons. */
export interface LimitPresets {
  limits: number[];
  initial: number;
  step: number;
}

const DEFAULT_HYSTERESIS_KMH = 3;

const ROAD_PRESETS: Record<SpeedUnit, LimitPresets> = {
  kmh: { limits: [30, 50, 80, 100, 120, 130], initial: 100, step: 5 },
  mph: { limits: [20, 30, 40, 50, 60, 70], initial: 60, step: 5 },
  kn: { limits: [15, 25, 35, 45, 55, 65], initial: 55, step: 5 },
};

const LOW_SPEED_PRESETS: Record<SpeedUnit, LimitPresets> = {
  kmh: { limits: [10, 15, 20, 25, 30, 45], initial: 25, step: 1 },
  mph: { limits: [5, 10, 15, 20, 25, 30], initial: 15, step: 1 },
  kn: { limits: [3, 5, 8, 10, 15, 25], initial: 10, step: 1 },
};

export function getLimitPresets(vehicleType: VehicleType, unit: SpeedUnit): LimitPresets {
  return (vehicleType === 'boat' || vehicleType === 'bicycle' ? LOW_SPEED_PRESETS : ROAD_PRESETS)[unit];
}

export function createDefaultConfig(vehicle: Vehicle, unit: SpeedUnit): LimiterConfig {
  return {
    vehicleId: vehicle.id,
    enabled: false,
    thresholdKmh: convertSpeedToKmh(getLimitPresets(vehicle.type, unit).initial, unit),
    alertType: 'sound',
    hysteresisKmh: DEFAULT_HYSTERESIS_KMH,
  };
}
