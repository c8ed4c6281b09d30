export interface Coordinate {
  lat: number;
  lon: number;
}

/** The mean radius of the WGS 84 ellipsoid. */
const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const FULL_TURN_DEGREES = 360;

export const METERS_PER_DEGREE_LATITUDE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getMetersPerDegreeLongitude(lat: number): number {
  return METERS_PER_DEGREE_LATITUDE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Returns `lon` shifted by whole turns to within 180° of `referenceLon`, so that a route across longitude 180 is
 * continuous. A `referenceLon` of 0 gives the ordinary range.
 */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - FULL_TURN_DEGREES * Math.round((lon - referenceLon) / FULL_TURN_DEGREES);
}

/** Returns `origin` moved by a distance that is small against the Earth's radius. */
export function offsetCoordinate(origin: Coordinate, northM: number, eastM: number): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE_LATITUDE,
    lon: unwrapLongitude(origin.lon + eastM / getMetersPerDegreeLongitude(origin.lat), 0),
  };
}
