import { getNextPeriod, getPeriod, getPreviousPeriod, splitDateRange } from '../periods';

test.each([
  ['day', '2027-01-10', '2027-01-10', '2027-01-10'],
  ['week', '2027-01-10', '2027-01-04', '2027-01-10'],
  ['week', '2027-01-11', '2027-01-11', '2027-01-17'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2027-06-15', '2027-01-01', '2027-12-31'],
] as const)('the %s of %s runs from %s to %s', (kind, date, firstDate, lastDate) => {
  expect(getPeriod(kind, date)).toEqual({ kind, firstDate, lastDate });
});

test('the month after one of 31 days is February, not March', () => {
  expect(getNextPeriod(getPeriod('month', '2027-01-31'))).toEqual(getPeriod('month', '2027-02-01'));
});

test('the week before the first of a year starts in the previous year', () => {
  expect(getPreviousPeriod(getPeriod('week', '2027-01-04')).firstDate).toBe('2026-12-28');
});

test('a month clips its first and last week', () => {
  const weeks = splitDateRange(getPeriod('month', '2026-12-01'), 'week');

  expect(weeks.map(({ firstDate, lastDate }) => `${firstDate.slice(-2)}-${lastDate.slice(-2)}`)).toEqual([
    '01-06',
    '07-13',
    '14-20',
    '21-27',
    '28-31',
  ]);
});
