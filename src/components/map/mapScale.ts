import type { SpeedUnit } from '../../constants/units';
import type { Formatter, Quantity } from '../../utils/formatter';
import { convertDistanceFromMeters, convertLengthFromMeters } from '../../utils/units';

const MAX_BAR_WIDTH = 96;
const ROUND_FACTORS = [5, 2];

export interface MapScale {
  barWidth: number;
  label: Quantity;
}

/** Returns the largest 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * (ROUND_FACTORS.find((factor) => factor * power <= value) ?? 1);
}

/** Returns a scale bar of a round length: in the distance unit, or in meters or feet below one of those. */
export function getMapScale(metersPerPixel: number, unit: SpeedUnit, formatter: Formatter): MapScale {
  const maxLengthM = MAX_BAR_WIDTH * metersPerPixel;
  const isLong = convertDistanceFromMeters(maxLengthM, unit) >= 1;
  const unitsPerMeter = isLong ? convertDistanceFromMeters(1, unit) : convertLengthFromMeters(1, unit);
  const lengthM = roundDownToStep(maxLengthM * unitsPerMeter) / unitsPerMeter;
  return {
    barWidth: lengthM / metersPerPixel,
    label: isLong ? formatter.formatDistance(lengthM, 0) : formatter.formatLength(lengthM),
  };
}
