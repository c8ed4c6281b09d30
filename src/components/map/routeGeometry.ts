import { extent, groups, mean, range } from 'd3-array';
import { line } from 'd3-shape';

import type { Coordinate, TripPoint } from '../../database/entities';
import type { Size } from '../../hooks/useLayoutSize';
import { getMetersPerDegreeLongitude, METERS_PER_DEGREE_LATITUDE, unwrapLongitude } from '../../utils/geo';

import type { MapRegion, RouteLine } from './mapProvider';

/** Each colored stretch is a native overlay on the tile map, so their number is bounded. */
const MAX_STRETCH_COUNT = 120;
/** About 55 m. It keeps the scale finite for a route that runs exactly along one axis. */
const MIN_SPAN_DEGREES = 0.0005;

export type RoutePoint = Pick<TripPoint, 'lat' | 'lon' | 'segmentIndex' | 'speedKmh'>;

export interface RouteProjection {
  metersPerPixel: number;
  getX: (coordinate: Coordinate) => number;
  getY: (coordinate: Coordinate) => number;
}

/** Returns the smallest region that holds `coordinates`, also when they lie on both sides of longitude 180. */
export function getRouteRegion(coordinates: Coordinate[]): MapRegion {
  const referenceLon = coordinates[0]?.lon ?? 0;
  const [south = 0, north = 0] = extent(coordinates, ({ lat }) => lat);
  const [west = 0, east = 0] = extent(coordinates, ({ lon }) => unwrapLongitude(lon, referenceLon));
  return {
    center: { lat: (south + north) / 2, lon: unwrapLongitude((west + east) / 2, 0) },
    latSpan: Math.max(north - south, MIN_SPAN_DEGREES),
    lonSpan: Math.max(east - west, MIN_SPAN_DEGREES),
  };
}

/** Centers `region` in `size`, north up, with the same scale on both axes. */
export function createRouteProjection(region: MapRegion, size: Size, padding: number): RouteProjection {
  const { center } = region;
  const metersPerDegreeLongitude = getMetersPerDegreeLongitude(center.lat);
  const metersPerPixel = Math.max(
    (region.lonSpan * metersPerDegreeLongitude) / Math.max(1, size.width - 2 * padding),
    (region.latSpan * METERS_PER_DEGREE_LATITUDE) / Math.max(1, size.height - 2 * padding),
  );
  return {
    metersPerPixel,
    getX: ({ lon }) =>
      size.width / 2 + ((unwrapLongitude(lon, center.lon) - center.lon) * metersPerDegreeLongitude) / metersPerPixel,
    getY: ({ lat }) => size.height / 2 - ((lat - center.lat) * METERS_PER_DEGREE_LATITUDE) / metersPerPixel,
  };
}

export function buildRoutePath(coordinates: Coordinate[], { getX, getY }: RouteProjection): string {
  return line(getX, getY).digits(1)(coordinates) ?? '';
}

/** Cuts the route into stretches and colors each by its mean speed. No line joins two segments. */
export function createRouteLines(points: RoutePoint[], getColor: (speedKmh: number) => string): RouteLine[] {
  const stretchLength = Math.ceil(points.length / MAX_STRETCH_COUNT);
  return groups(points, (point) => point.segmentIndex).flatMap(([, segment]) => {
    const lines: RouteLine[] = [];
    for (const startIndex of range(0, segment.length - 1, stretchLength)) {
      // A stretch ends at the first point of the next one.
      const stretch = segment.slice(startIndex, startIndex + stretchLength + 1);
      const color = getColor(mean(stretch, (point) => point.speedKmh) ?? 0);
      const previousLine = lines.at(-1);
      if (previousLine?.color === color) previousLine.coordinates.push(...stretch.slice(1));
      else lines.push({ color, coordinates: stretch });
    }
    return lines;
  });
}
