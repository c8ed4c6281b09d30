import { SPEED_UNITS } from '../../../constants/units';
import { createI18n } from '../../../i18n/createI18n';
import { convertSpeedToKmh, getDisplayedSpeed } from '../../../utils/units';
import { getSteppedLimit, parseLimit } from '../limitInput';

const { t } = createI18n();

it.each([
  ['1', 'kmh', 1],
  [' 400 ', 'mph', 400],
  ['050', 'kmh', 50],
  ['5,5', 'kn', 5.5],
] as const)('accepts "%s" in %s', (text, unit, limit) => {
  expect(parseLimit(text, unit, 'en-IE', t)).toEqual({ limit });
});

it.each([
  ['', 'kmh', 'Enter a limit from 1 to 400 km/h.'],
  ['0', 'kmh', 'Enter a limit from 1 to 400 km/h.'],
  ['401', 'mph', 'Enter a limit from 1 to 400 mph.'],
  ['-50', 'kn', 'Enter a limit from 1 to 400 knots.'],
  ['50.5', 'kmh', 'Enter a whole number of km/h.'],
  ['5.25', 'kn', 'Use at most one decimal place.'],
] as const)('rejects "%s" in %s', (text, unit, error) => {
  expect(parseLimit(text, unit, 'en-IE', t)).toEqual({ error });
});

it.each(SPEED_UNITS)('reads back every whole limit in %s as it was entered', (unit) => {
  const limits = Array.from({ length: 400 }, (_, index) => index + 1);
  expect(limits.map((limit) => getDisplayedSpeed(convertSpeedToKmh(limit, unit), unit))).toEqual(limits);
});

it.each([
  [100, 1, 105],
  [62, 1, 65],
  [62, -1, 60],
  [5, -1, 1],
  [400, 1, 400],
  [644, -1, 400],
] as const)('steps from %d in direction %d to %d', (limit, direction, expectedLimit) => {
  expect(getSteppedLimit(limit, 5, direction)).toBe(expectedLimit);
});
