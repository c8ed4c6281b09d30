import type { ConsumptionUnit, SpeedUnit, TemperatureUnit } from '../constants/units';

import { roundTo } from './round';

const UNITS_PER_KILOMETER: Record<SpeedUnit, number> = { kmh: 1, mph: 0.621371, kn: 0.539957 };
const METERS_PER_KILOMETER = 1000;
const METERS_PER_FOOT = 0.3048;
const LITERS_PER_VOLUME_UNIT: Record<ConsumptionUnit, number> = { l100km: 1, mpgUs: 3.785411784, mpgUk: 4.54609 };

export function convertSpeedFromKmh(speedKmh: number, unit: SpeedUnit): number {
  return speedKmh * UNITS_PER_KILOMETER[unit];
}

export function convertSpeedToKmh(speed: number, unit: SpeedUnit): number {
  return speed / UNITS_PER_KILOMETER[unit];
}

export function getSpeedFractionDigits(unit: SpeedUnit): number {
  return unit === 'kn' ? 1 : 0;
}

/** Returns the number that the gauge shows for `speedKmh`: converted to `unit` and rounded to its precision. */
export function getDisplayedSpeed(speedKmh: number, unit: SpeedUnit): number {
  return roundTo(convertSpeedFromKmh(speedKmh, unit), getSpeedFractionDigits(unit));
}

/** Converts to kilometers, miles or nautical miles, following the speed `unit`. */
export function convertDistanceFromMeters(distanceM: number, unit: SpeedUnit): number {
  return (distanceM / METERS_PER_KILOMETER) * UNITS_PER_KILOMETER[unit];
}

export function convertDistanceToMeters(distance: number, unit: SpeedUnit): number {
  return (distance / UNITS_PER_KILOMETER[unit]) * METERS_PER_KILOMETER;
}

/** Converts a short length (altitude, accuracy) to feet when the speed `unit` is mph. */
export function convertLengthFromMeters(lengthM: number, unit: SpeedUnit): number {
  return unit === 'mph' ? lengthM / METERS_PER_FOOT : lengthM;
}

export function convertTemperatureFromCelsius(temperatureC: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? temperatureC * 1.8 + 32 : temperatureC;
}

/** Converts to liters, US gallons or imperial gallons, following the consumption `unit`. */
export function convertVolumeFromLiters(volumeL: number, unit: ConsumptionUnit): number {
  return volumeL / LITERS_PER_VOLUME_UNIT[unit];
}

/** Returns null for miles per gallon at zero consumption (fuel cut-off), where the value is infinite. */
export function convertConsumptionFromL100(consumptionL100: number, unit: ConsumptionUnit): number | null {
  if (unit === 'l100km') return consumptionL100;
  if (consumptionL100 <= 0) return null;
  return (100 * UNITS_PER_KILOMETER.mph) / convertVolumeFromLiters(consumptionL100, unit);
}

/** Returns null when `distanceM` is zero. */
export function computeConsumptionL100(fuelUsedL: number, distanceM: number): number | null {
  return distanceM > 0 ? (fuelUsedL / (distanceM / METERS_PER_KILOMETER)) * 100 : null;
}
