import type { Coordinate } from '../../database/entities';
import { roundTo } from '../../utils/round';

const MAX_POSITION_COUNT = 48;
const INITIAL_SPACING_M = 10;

/** About one meter. */
const COORDINATE_FRACTION_DIGITS = 5;

/** A bounded number of positions, evenly spaced by distance, however long the route grows. */
export interface RouteSample {
  positions: Coordinate[];
  spacingM: number;
  nextDistanceM: number;
}

export const EMPTY_ROUTE_SAMPLE: RouteSample = { positions: [], spacingM: INITIAL_SPACING_M, nextDistanceM: 0 };

function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: roundTo(lat, COORDINATE_FRACTION_DIGITS), lon: roundTo(lon, COORDINATE_FRACTION_DIGITS) };
}

/** `distanceM` is the trip's cumulative distance at `position`. */
export function addToRouteSample(sample: RouteSample, position: Coordinate, distanceM: number): RouteSample {
  if (distanceM < sample.nextDistanceM) return sample;
  let positions = [...sample.positions, roundCoordinate(position)];
  let { spacingM } = sample;
  if (positions.length > MAX_POSITION_COUNT) {
    positions = positions.filter((_, index) => index % 2 === 0);
    spacingM = distanceM / (positions.length - 1);
  }
  return { positions, spacingM, nextDistanceM: distanceM + spacingM };
}

export function getRoutePreview(sample: RouteSample, endPosition: Coordinate): Coordinate[] {
  return [...sample.positions, roundCoordinate(endPosition)];
}
