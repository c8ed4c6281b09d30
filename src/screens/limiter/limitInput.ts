import type { TFunction } from 'i18next';

import type { SpeedUnit } from '../../constants/units';
import { parseDecimal } from '../../utils/parseDecimal';
import { getSpeedFractionDigits } from '../../utils/units';

/** In the user's speed unit. */
export const MIN_LIMIT = 1;
export const MAX_LIMIT = 400;

export type LimitInput = { limit: number; error?: undefined } | { limit?: undefined; error: string };

/** Accepts no more decimals than the gauge shows, so that a limit reads back exactly as it was typed. */
export function parseLimit(text: string, unit: SpeedUnit, languageTag: string, translate: TFunction): LimitInput {
  const limit = parseDecimal(text, languageTag);
  const unitName = translate(`units.speedName.${unit}`);
  if (limit === null || limit < MIN_LIMIT || limit > MAX_LIMIT) {
    return { error: translate('limiter.limit.invalid', { min: MIN_LIMIT, max: MAX_LIMIT, unit: unitName }) };
  }
  const fractionDigits = getSpeedFractionDigits(unit);
  if (Number(limit.toFixed(fractionDigits)) === limit) return { limit };
  return {
    error:
      fractionDigits === 0
        ? translate('limiter.limit.notWhole', { unit: unitName })
        : translate('limiter.limit.tooPrecise'),
  };
}

/** Returns the next multiple of `step` above `limit` (`direction` 1) or below it (-1), within the allowed range. */
export function getSteppedLimit(limit: number, step: number, direction: 1 | -1): number {
  const stepCount = direction === 1 ? Math.floor(limit / step) + 1 : Math.ceil(limit / step) - 1;
  return Math.min(MAX_LIMIT, Math.max(MIN_LIMIT, stepCount * step));
}
