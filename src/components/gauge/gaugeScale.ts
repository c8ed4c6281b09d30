import type { SpeedUnit } from '../../constants/units';
import type { VehicleType } from '../../database/entities';
import { convertSpeedFromKmh, getDisplayedSpeed } from '../../utils/units';

/** In the displayed unit. `step` is the distance between labelled ticks. */
export interface GaugeScale {
  max: number;
  step: number;
}

const LARGEST_SCALE: GaugeScale = { max: 1200, step: 200 };
const SCALES: GaugeScale[] = [
  { max: 16, step: 2 },
  { max: 20, step: 2 },
  { max: 30, step: 5 },
  { max: 40, step: 5 },
  { max: 60, step: 10 },
  { max: 80, step: 10 },
  { max: 100, step: 10 },
  { max: 120, step: 20 },
  { max: 160, step: 20 },
  { max: 200, step: 20 },
  { max: 240, step: 30 },
  { max: 300, step: 30 },
  { max: 400, step: 50 },
  { max: 600, step: 100 },
  LARGEST_SCALE,
];

const TYPICAL_TOP_SPEED_KMH: Record<VehicleType, number> = {
  car: 190,
  truck: 125,
  motorcycle: 190,
  boat: 28,
  bicycle: 55,
  other: 120,
};

/** Returns the smallest scale that covers both the vehicle type's typical top speed and `highestSpeedKmh`. */
export function selectGaugeScale(vehicleType: VehicleType, unit: SpeedUnit, highestSpeedKmh: number): GaugeScale {
  const requiredMax = Math.max(
    convertSpeedFromKmh(TYPICAL_TOP_SPEED_KMH[vehicleType], unit),
    getDisplayedSpeed(highestSpeedKmh, unit),
  );
  return SCALES.find((scale) => scale.max >= requiredMax) ?? LARGEST_SCALE;
}
