import type { Coordinate } from '../../database/entities';

const MAX_PREVIEW_POINT_COUNT = 48;
/** About one meter. */
const COORDINATE_FRACTION_DIGITS = 5;

export interface RoutePreviewSampler {
  addPoint: (point: Coordinate & { distanceM: number }) => void;
  getRoutePreview: () => Coordinate[];
}

function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(COORDINATE_FRACTION_DIGITS)), lon: Number(lon.toFixed(COORDINATE_FRACTION_DIGITS)) };
}

export function createRoutePreview(points: Coordinate[]): Coordinate[] {
  const step = Math.ceil(points.length / MAX_PREVIEW_POINT_COUNT);
  return points.filter((_, index) => index % step === 0 || index === points.length - 1).map(roundCoordinate);
}
