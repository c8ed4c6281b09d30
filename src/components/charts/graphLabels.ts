import { extent } from 'd3-array';
import type { TFunction } from 'i18next';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/units';
import type { Trip } from '../../database/entities';
import type { SeriesName, TripSample } from '../../database/tripSeriesRepository';
import { formatTileTime, formatTripDistance } from '../../services/history/historyLabels';
import type { LineRuns } from '../../services/history/tripSeries';
import { joinQuantity, MISSING_VALUE, type Formatter, type Quantity } from '../../utils/formatter';

import type { GraphAxis } from './graphGeometry';

// Outside this range, clock times along the axis would repeat, so it shows the time since the start.
const MIN_CLOCK_AXIS_MS = 5 * MS_PER_MINUTE;
const MAX_CLOCK_AXIS_MS = 24 * 60 * MS_PER_MINUTE;

export type FormatPosition = (position: number) => Quantity | string;

export function getQuantityText(quantity: Quantity | string): string {
  return typeof quantity === 'string' ? quantity : joinQuantity(quantity);
}

/** Returns the function that formats a position on `axis`, whose first and last positions are `domain`. */
export function createPositionFormat(
  formatter: Formatter,
  trip: Pick<Trip, 'utcOffsetMinutes'>,
  axis: GraphAxis,
  [start, end]: [number, number],
): FormatPosition {
  if (axis === 'distanceM') return (distanceM) => formatTripDistance(formatter, distanceM);
  if (end - start >= MIN_CLOCK_AXIS_MS && end - start < MAX_CLOCK_AXIS_MS) {
    return (timeMs) => formatTileTime(formatter, timeMs, trip.utcOffsetMinutes);
  }
  return (timeMs) => formatter.formatStopwatch((timeMs - start) / MS_PER_SECOND);
}

function formatSeriesValue(formatter: Formatter, name: SeriesName, value: number | null): Quantity {
  const formats = {
    speedKmh: formatter.formatSpeed,
    altM: formatter.formatLength,
    rpm: formatter.formatRpm,
    consumptionL100: formatter.formatConsumption,
  };
  return formats[name](value);
}

/** At a standstill there is no consumption per distance, so the fuel rate is shown instead. */
export function formatSampleValue(formatter: Formatter, name: SeriesName, sample: TripSample | null): Quantity {
  if (name === 'consumptionL100' && sample?.consumptionL100 === null && sample.consumptionLph !== null) {
    return formatter.formatFuelRate(sample.consumptionLph);
  }
  return formatSeriesValue(formatter, name, sample?.[name] ?? null);
}

/** "0 to 104 km/h". */
export function formatSeriesRange(
  formatter: Formatter,
  translate: TFunction,
  name: SeriesName,
  runs: LineRuns,
): string {
  // Miles per gallon have no value at zero consumption, and fall as the stored value rises.
  const isInverted = name === 'consumptionL100' && formatter.formatConsumption(0).value === MISSING_VALUE;
  const [minValue = null, maxValue = null] = extent(runs.flat(), ({ value }) =>
    isInverted && value === 0 ? null : value,
  );
  return translate('tripDetail.graph.range', {
    lowest: formatSeriesValue(formatter, name, isInverted ? maxValue : minValue).value,
    highest: joinQuantity(formatSeriesValue(formatter, name, isInverted ? minValue : maxValue)),
  });
}

/** "950", "4k" or "4.5k": short enough for an axis or the top of a narrow bar. */
export function formatCompactNumber(formatter: Formatter, translate: TFunction, value: number): string {
  if (value < 1000) return formatter.formatNumber(value, Math.abs(value) < 10 && !Number.isInteger(value) ? 1 : 0);
  const thousands = value / 1000;
  const fractionDigits = thousands < 10 && !Number.isInteger(thousands) ? 1 : 0;
  return translate('tripDetail.graph.thousands', { value: formatter.formatNumber(thousands, fractionDigits) });
}
