import { extent, nice, quantile } from 'd3-array';
import { line } from 'd3-shape';

import type { UnitSettings } from '../../constants/units';
import type { SeriesName } from '../../database/tripSeriesRepository';
import type { LinePoint, LineRuns } from '../../services/history/tripSeries';
import { convertConsumptionFromL100, convertLengthFromMeters, convertSpeedFromKmh } from '../../utils/units';

export const GRAPH_AXES = ['timeMs', 'distanceM'] as const;
export type GraphAxis = (typeof GRAPH_AXES)[number];

export type GraphUnits = Pick<UnitSettings, 'unit' | 'consumptionUnit'>;

const NICE_TICK_COUNT = 5;
/** A smaller range would magnify the noise of GPS altitude into hills. */
const MIN_ALTITUDE_SPAN = 20;
/** Consumption per distance diverges when pulling away, and mpg when coasting. The axis omits those spikes. */
const CONSUMPTION_AXIS_QUANTILE = 0.95;

/** The vertical axis of a series, in the unit that the user sees. */
export interface ValueAxis {
  minValue: number;
  maxValue: number;
  /** True when some values exceed `maxValue`; they are drawn at the top. */
  isClipped: boolean;
  /** Maps a stored value to the range from 0 (bottom) to 1 (top). */
  getFraction: (storedValue: number) => number;
}

export interface LinePaths {
  linePath: string;
  areaPath: string;
}

function getConverter(name: SeriesName, units: GraphUnits): (storedValue: number) => number {
  const converters: Record<SeriesName, (storedValue: number) => number> = {
    speedKmh: (value) => convertSpeedFromKmh(value, units.unit),
    altM: (value) => convertLengthFromMeters(value, units.unit),
    rpm: (value) => value,
    consumptionL100: (value) => convertConsumptionFromL100(value, units.consumptionUnit) ?? Infinity,
  };
  return converters[name];
}

function getValueRange(name: SeriesName, values: number[]): [number, number] {
  const [lowest = 0, highest = 0] = extent(values);
  if (name === 'altM') {
    const margin = Math.max(0, MIN_ALTITUDE_SPAN - (highest - lowest)) / 2;
    return [lowest - margin, highest + margin];
  }
  const top = name === 'consumptionL100' ? (quantile(values, CONSUMPTION_AXIS_QUANTILE) ?? 0) : highest;
  return [0, Math.max(top, 1)];
}

export function createValueAxis(name: SeriesName, runs: LineRuns, units: GraphUnits): ValueAxis {
  const convert = getConverter(name, units);
  const values = runs.flat().map((point) => convert(point.value));
  const [minValue, maxValue] = nice(...getValueRange(name, values.filter(Number.isFinite)), NICE_TICK_COUNT);
  return {
    minValue,
    maxValue,
    isClipped: values.some((value) => value > maxValue),
    getFraction: (storedValue) => Math.min(1, (convert(storedValue) - minValue) / (maxValue - minValue)),
  };
}

/** Returns one subpath per run, so that a gap stays empty. The area is closed along `baselineY`. */
export function buildLinePaths(
  runs: LineRuns,
  getX: (point: LinePoint) => number,
  getY: (point: LinePoint) => number,
  baselineY: number,
): LinePaths {
  const buildPath = line(getX, getY).digits(1);
  const paths: LinePaths = { linePath: '', areaPath: '' };
  for (const run of runs) {
    const [firstPoint] = run;
    if (!firstPoint) continue;
    const path = buildPath(run) ?? '';
    paths.linePath += path;
    paths.areaPath += `${path}V${baselineY}H${getX(firstPoint).toFixed(1)}Z`;
  }
  return paths;
}
