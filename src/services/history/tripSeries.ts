import { pairs, range, sort } from 'd3-array';

import { MS_PER_SECOND } from '../../constants/units';
import type { Trip } from '../../database/entities';
import type { SqlReader } from '../../database/sqlConnection';
import {
  listGapEndIndexes,
  listTripBuckets,
  listTripSamples,
  type PointRange,
  type SeriesName,
  type TripBucket,
  type TripSample,
} from '../../database/tripSeriesRepository';

// Each gap adds at most two samples and one bucket, so that no line or route has more than 2,000 points.
const MAX_SAMPLE_COUNT = 1500;
const MAX_BUCKET_COUNT = 400;
const MAX_GAP_COUNT = 150;

/** A gap is relative to the trip's mean interval, because imported tracks can have minutes between points. */
const GAP_INTERVAL_FACTOR = 10;

export interface LinePoint {
  timeMs: number;
  distanceM: number;
  value: number;
}

/** The stretches of a series that have data. A series that was never recorded has none. */
export type LineRuns = LinePoint[][];

export interface TripSeries {
  /** Recorded points at even steps, and on both sides of each gap: the route, and the positions of the cursor. */
  samples: TripSample[];
  lines: Record<SeriesName, LineRuns>;
}

export type TripExtent = Pick<Trip, 'id' | 'pointCount' | 'durationS'>;

/** Returns the longest time between two points that is not a gap. */
export function getMaxIntervalMs({ durationS, pointCount }: TripExtent): number {
  const meanIntervalS = durationS / Math.max(1, pointCount - 1);
  return GAP_INTERVAL_FACTOR * Math.max(1, meanIntervalS) * MS_PER_SECOND;
}

/** Cuts the points into buckets of equal size, and again at each gap, so that no bucket spans one. */
function getBucketRanges(pointCount: number, gapEndIndexes: number[]): PointRange[] {
  const evenIndexes = range(0, pointCount, Math.ceil(pointCount / MAX_BUCKET_COUNT));
  const boundaries = sort(new Set([...evenIndexes, ...gapEndIndexes, pointCount]));
  return pairs(boundaries, (firstIndex, nextIndex): PointRange => [firstIndex, nextIndex - 1]);
}

function getSampleIndexes(pointCount: number, gapEndIndexes: number[]): number[] {
  const evenIndexes = range(0, pointCount, Math.ceil(pointCount / MAX_SAMPLE_COUNT));
  return [...evenIndexes, ...gapEndIndexes.flatMap((index) => [index - 1, index]), pointCount - 1];
}

/** Draws each bucket as its minimum and maximum, beginning with the one that is nearer to the line so far. */
function createLineRuns(buckets: TripBucket[], gapEndIndexes: Set<number>, name: SeriesName): LineRuns {
  const runs: LineRuns = [];
  let run: LinePoint[] = [];
  for (const bucket of buckets) {
    const minValue = bucket[`${name}Min`];
    const maxValue = bucket[`${name}Max`];
    if (minValue === null || gapEndIndexes.has(bucket.firstIndex)) run = [];
    if (minValue === null || maxValue === null) continue;
    if (run.length === 0) runs.push(run);
    const isFalling = (run.at(-1)?.value ?? minValue) > (minValue + maxValue) / 2;
    run.push({ timeMs: bucket.timeMsMin, distanceM: bucket.distanceMMin, value: isFalling ? maxValue : minValue });
    run.push({ timeMs: bucket.timeMsMax, distanceM: bucket.distanceMMax, value: isFalling ? minValue : maxValue });
  }
  return runs;
}

/** Downsamples in SQLite, so that the number of rows that reach JavaScript does not grow with the trip. */
export async function loadTripSeries(reader: SqlReader, trip: TripExtent): Promise<TripSeries> {
  const gapEndIndexes = await listGapEndIndexes(reader, trip.id, getMaxIntervalMs(trip), MAX_GAP_COUNT);
  const [samples, buckets] = await Promise.all([
    listTripSamples(reader, trip.id, getSampleIndexes(trip.pointCount, gapEndIndexes)),
    listTripBuckets(reader, trip.id, getBucketRanges(trip.pointCount, gapEndIndexes)),
  ]);
  const createRuns = (name: SeriesName): LineRuns => createLineRuns(buckets, new Set(gapEndIndexes), name);
  return {
    samples,
    lines: {
      speedKmh: createRuns('speedKmh'),
      altM: createRuns('altM'),
      rpm: createRuns('rpm'),
      consumptionL100: createRuns('consumptionL100'),
    },
  };
}
