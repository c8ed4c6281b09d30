import type { SeriesName } from '../../database/tripSeriesRepository';
import type { LinePoint, LineRuns, TripSeries } from '../../services/history/tripSeries';

import {
  buildLinePaths,
  createValueAxis,
  type GraphAxis,
  type GraphUnits,
  type LinePaths,
  type ValueAxis,
} from './graphGeometry';

const SINGLE_LANE_HEIGHT = 112;
const COMPARED_LANE_HEIGHT = 58;
/** The space above each lane, which also holds the cursor's dot at a peak. */
const LANE_MARGIN = 8;

/** One series of a graph. Lanes are stacked, and share the horizontal axis. */
export interface GraphLane extends LinePaths {
  name: SeriesName;
  runs: LineRuns;
  valueAxis: ValueAxis;
  topY: number;
  baselineY: number;
  getY: (storedValue: number) => number;
}

export interface GraphModel {
  width: number;
  height: number;
  /** The first and last position on the horizontal axis. */
  domain: [number, number];
  lanes: GraphLane[];
  getX: (point: Pick<LinePoint, GraphAxis>) => number;
  /** The inverse of `getX`. */
  getPosition: (x: number) => number;
}

export interface GraphOptions {
  series: TripSeries;
  names: SeriesName[];
  axis: GraphAxis;
  units: GraphUnits;
  width: number;
}

export function createGraphModel({ series, names, axis, units, width }: GraphOptions): GraphModel {
  const start = series.samples[0]?.[axis] ?? 0;
  const end = series.samples.at(-1)?.[axis] ?? 0;
  const span = Math.max(end - start, 1);
  const getX: GraphModel['getX'] = (point) => ((point[axis] - start) / span) * width;
  const laneHeight = names.length > 1 ? COMPARED_LANE_HEIGHT : SINGLE_LANE_HEIGHT;

  const lanes = names.map((name, laneIndex): GraphLane => {
    const runs = series.lines[name];
    const valueAxis = createValueAxis(name, runs, units);
    const topY = laneIndex * laneHeight + LANE_MARGIN;
    const baselineY = (laneIndex + 1) * laneHeight;
    const getY = (storedValue: number): number => baselineY - valueAxis.getFraction(storedValue) * (baselineY - topY);
    const paths = buildLinePaths(runs, getX, (point) => getY(point.value), baselineY);
    return { name, runs, valueAxis, topY, baselineY, getY, ...paths };
  });

  return {
    width,
    height: names.length * laneHeight + LANE_MARGIN,
    domain: [start, end],
    lanes,
    getX,
    getPosition: (x) => start + (x / width) * span,
  };
}
