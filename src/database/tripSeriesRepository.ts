import { MIN_MOVING_SPEED_KMH } from '../constants/trips';
import { MS_PER_SECOND, SECONDS_PER_HOUR } from '../constants/units';

import type { TripPoint } from './entities';
import type { SqlReader } from './sqlConnection';
import { POINTS_OF_TRIP } from './tripPointRepository';

export const SERIES_NAMES = ['speedKmh', 'altM', 'rpm', 'consumptionL100'] as const;
export type SeriesName = (typeof SERIES_NAMES)[number];

const SAMPLE_COLUMNS = [
  'segmentIndex',
  'timeMs',
  'distanceM',
  'lat',
  'lon',
  'consumptionLph',
  ...SERIES_NAMES,
] as const;
export type TripSample = Pick<TripPoint, (typeof SAMPLE_COLUMNS)[number]>;

/** Both indexes are inclusive. */
export type PointRange = [firstIndex: number, lastIndex: number];

/** The extremes of a range of points. Those of a series are null when no point of the range has a value for it. */
export type TripBucket = Record<`${SeriesName}${'Min' | 'Max'}`, number | null> &
  Record<`${'timeMs' | 'distanceM'}${'Min' | 'Max'}`, number> & { firstIndex: number };

export interface BandTotals {
  /** Null at a standstill. */
  speedBandIndex: number | null;
  /** Null without an RPM reading, and while the engine is off. */
  rpmBandIndex: number | null;
  timeS: number;
  /** Null when no interval had a fuel rate. */
  fuelUsedL: number | null;
  fuelDistanceM: number;
}

export interface BandWidths {
  speedBandKmh: number;
  /** Added to each speed, so that one which is displayed as a band's lower bound falls into that band. */
  speedOffsetKmh: number;
  rpmBand: number;
}

const BUCKET_COLUMNS = ['timeMs', 'distanceM', ...SERIES_NAMES]
  .map((name) => `MIN(${name}) AS ${name}Min, MAX(${name}) AS ${name}Max`)
  .join(', ');

/** Pairs each point of a trip with its predecessor. The one parameter is the trip id. */
const POINT_PAIRS = `(SELECT * FROM tripPoints WHERE ${POINTS_OF_TRIP}) AS point
  CROSS JOIN tripPoints AS previous ON previous.tripKey = point.tripKey AND previous.pointIndex = point.pointIndex - 1`;
const INTERVAL_MS = '(point.timeMs - previous.timeMs)';
const IS_NEW_SEGMENT = '(point.segmentIndex <> previous.segmentIndex)';
/** The one parameter is the longest interval that is not a gap. */
const IS_GAP = `(${IS_NEW_SEGMENT} OR ${INTERVAL_MS} > ?)`;

/** Returns the index of the first point after each gap. Beyond `limit`, segment breaks and long gaps are preferred. */
export async function listGapEndIndexes(
  reader: SqlReader,
  tripId: string,
  maxIntervalMs: number,
  limit: number,
): Promise<number[]> {
  const rows = await reader.getAll<{ pointIndex: number }>(
    `SELECT point.pointIndex FROM ${POINT_PAIRS} WHERE ${IS_GAP}
     ORDER BY ${IS_NEW_SEGMENT} DESC, ${INTERVAL_MS} DESC LIMIT ?`,
    [tripId, maxIntervalMs, limit],
  );
  return rows.map((row) => row.pointIndex);
}

export function listTripSamples(reader: SqlReader, tripId: string, pointIndexes: number[]): Promise<TripSample[]> {
  return reader.getAll<TripSample>(
    `SELECT ${SAMPLE_COLUMNS.join(', ')} FROM tripPoints
     WHERE ${POINTS_OF_TRIP} AND pointIndex IN (SELECT value FROM json_each(?)) ORDER BY pointIndex`,
    [tripId, JSON.stringify(pointIndexes)],
  );
}

/** Returns one bucket per range, in the order of `ranges`. CROSS JOIN makes SQLite read the points range by range. */
export function listTripBuckets(reader: SqlReader, tripId: string, ranges: PointRange[]): Promise<TripBucket[]> {
  return reader.getAll<TripBucket>(
    `SELECT MIN(pointIndex) AS firstIndex, ${BUCKET_COLUMNS}
     FROM json_each(?) AS pointRange CROSS JOIN tripPoints
     WHERE ${POINTS_OF_TRIP} AND pointIndex BETWEEN pointRange.value ->> 0 AND pointRange.value ->> 1
     GROUP BY pointRange.rowid ORDER BY pointRange.rowid`,
    [JSON.stringify(ranges), tripId],
  );
}

/** Sums the intervals that are not gaps, by the speed and RPM of the point that ends each. */
export function listBandTotals(
  reader: SqlReader,
  tripId: string,
  maxIntervalMs: number,
  widths: BandWidths,
): Promise<BandTotals[]> {
  return reader.getAll<BandTotals>(
    `SELECT
       IIF(point.speedKmh > ${MIN_MOVING_SPEED_KMH}, CAST((point.speedKmh + ?) / ? AS INTEGER), NULL) AS speedBandIndex,
       IIF(point.rpm > 0, CAST(point.rpm / ? AS INTEGER), NULL) AS rpmBandIndex,
       TOTAL(${INTERVAL_MS}) / ${MS_PER_SECOND} AS timeS,
       SUM(point.consumptionLph * ${INTERVAL_MS}) / ${MS_PER_SECOND * SECONDS_PER_HOUR} AS fuelUsedL,
       TOTAL(point.distanceM - previous.distanceM) FILTER (WHERE point.consumptionLph IS NOT NULL) AS fuelDistanceM
     FROM ${POINT_PAIRS} WHERE NOT ${IS_GAP} GROUP BY speedBandIndex, rpmBandIndex`,
    [widths.speedOffsetKmh, widths.speedBandKmh, widths.rpmBand, tripId, maxIntervalMs],
  );
}
