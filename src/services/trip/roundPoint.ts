import type { TripPoint } from '../../database/entities';
import { roundTo } from '../../utils/round';

/** About 1 cm. */
const COORDINATE_FRACTION_DIGITS = 7;
const VALUE_FRACTION_DIGITS = 2;

function roundValue(value: number | null): number | null {
  return value === null ? null : roundTo(value, VALUE_FRACTION_DIGITS);
}

/**
 * Drops the digits that are below any sensor's resolution. They do not compress, and would double a backup's size and
 * time. `distanceM` is a running sum, and stays exact.
 */
export function roundPoint(point: TripPoint): TripPoint {
  return {
    ...point,
    lat: roundTo(point.lat, COORDINATE_FRACTION_DIGITS),
    lon: roundTo(point.lon, COORDINATE_FRACTION_DIGITS),
    altM: roundValue(point.altM),
    accuracyM: roundValue(point.accuracyM),
    loadPct: roundValue(point.loadPct),
    fuelLevelPct: roundValue(point.fuelLevelPct),
    consumptionLph: roundValue(point.consumptionLph),
    consumptionL100: roundValue(point.consumptionL100),
  };
}
