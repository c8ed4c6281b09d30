import { createI18n } from '../../i18n/createI18n';
import { createFormatter, joinQuantity } from '../formatter';
import { getDefaultUnits } from '../locale';

function createRegionFormatter(languageTag, overrides = {}) {
  const locale = {
    languageTag,
    regionCode: languageTag.slice(-2),
    temperatureUnit: null,
    uses24HourClock: null,
    ...overrides,
  };
  return createFormatter(locale, { ...getDefaultUnits(locale), ...overrides }, createI18n().t);
}

it.each([
  ['en-IE', {}, '100 km/h', '100.0 km', '100 m'],
  ['en-US', {}, '62 mph', '62.1 mi', '328 ft'],
  ['en-IE', { unit: 'kn' }, '54.0 kn', '54.0 nmi', '100 m'],
  ['de-DE', {}, '100 km/h', '100,0 km', '100 m'],
])('distance and altitude follow the speed unit in %s %j', (languageTag, overrides, ...expected) => {
  const { formatDistance, formatLength, formatSpeed } = createRegionFormatter(languageTag, overrides);

  expect([formatSpeed(100), formatDistance(100_000), formatLength(100)].map(joinQuantity)).toEqual(expected);
});

it.each([
  ['en-IE', '90 °C', '6.0 L/100'],
  ['en-GB', '90 °C', '47.1 mpg'],
  ['en-US', '194 °F', '39.2 mpg'],
])('temperature and consumption default from %s', (languageTag, ...expected) => {
  const { formatConsumption, formatTemperature } = createRegionFormatter(languageTag);

  expect([formatTemperature(90), formatConsumption(6)].map(joinQuantity)).toEqual(expected);
});

it('shows a dash instead of infinite miles per gallon', () => {
  expect(createRegionFormatter('en-US').formatConsumption(0).value).toBe('—');
});

it('never shows a negative zero', () => {
  expect(createRegionFormatter('en-IE').formatTemperature(-0.2).value).toBe('0');
});

it.each([
  [0, '0:00'],
  [1476, '24:36'],
  [3909, '1:05:09'],
])('shows %d s on the stopwatch as %s', (durationS, expected) => {
  expect(createRegionFormatter('en-IE').formatStopwatch(durationS)).toBe(expected);
});

it.each([
  [45, '45 s'],
  [840, '14 min'],
  [3590, '1 h 0 min'],
  [9660, '2 h 41 min'],
])('describes %d s as %s', (durationS, expected) => {
  expect(createRegionFormatter('en-IE').formatDuration(durationS)).toBe(expected);
});

it.each([
  [true, /^20:12$/],
  [false, /^8:12\sPM$/],
])('shows a time at its own UTC offset with uses24HourClock=%s', (uses24HourClock, expected) => {
  const { formatTime } = createRegionFormatter('en-US', { uses24HourClock });

  expect(formatTime(Date.UTC(2027, 0, 4, 14, 42), 330)).toMatch(expected);
});
