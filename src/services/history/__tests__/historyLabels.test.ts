import { createI18n } from '../../../i18n/createI18n';
import { createFormatter } from '../../../utils/formatter';
import { formatPeriodLabel, formatTileTime } from '../historyLabels';
import { getPeriod } from '../periods';

function createLabelContext(languageTag: string) {
  const translate = createI18n().t;
  const formatter = createFormatter(
    { languageTag, regionCode: null, temperatureUnit: null, uses24HourClock: null },
    { unit: 'kmh', temperatureUnit: 'celsius', consumptionUnit: 'l100km' },
    translate,
  );

  return { formatter, translate, today: '2027-01-10' };
}

test.each([
  ['en-IE', 'day', '2027-01-10', 'Today'],
  ['en-IE', 'day', '2027-01-09', 'Yesterday'],
  ['en-US', 'day', '2027-01-08', 'Friday, January 8'],
  ['en-US', 'day', '2026-01-08', 'Thursday, January 8, 2026'],
  ['en-IE', 'week', '2027-01-08', '4 to 10 January'],
  ['en-US', 'week', '2027-01-08', 'Jan 4 to Jan 10'],
  ['en-IE', 'week', '2027-01-01', '28 Dec to 3 Jan'],
  ['en-IE', 'week', '2026-12-22', '21 to 27 December 2026'],
  ['en-IE', 'month', '2027-01-08', 'January 2027'],
  ['en-IE', 'year', '2027-01-08', '2027'],
] as const)('in %s, the %s of %s is "%s"', (languageTag, kind, date, expected) => {
  expect(formatPeriodLabel(createLabelContext(languageTag), getPeriod(kind, date))).toBe(expected);
});

test.each([
  ['en-US', { value: '5:48', unit: 'PM' }],
  ['en-GB', '17:48'],
])('in %s, a tile shows the time as %j', (languageTag, expected) => {
  expect(formatTileTime(createLabelContext(languageTag).formatter, Date.UTC(2027, 0, 8, 16, 48), 60)).toEqual(expected);
});
