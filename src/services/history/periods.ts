import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

import type { DateRange } from '../../database/tripFilter';
import type { LocalDate } from '../../utils/localDate';

dayjs.extend(utc);
dayjs.extend(isoWeek);

export const PERIOD_KINDS = ['day', 'week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period extends DateRange {
  kind: PeriodKind;
}

function formatLocalDate(date: Dayjs): LocalDate {
  return date.format('YYYY-MM-DD');
}

// Dates are parsed as UTC, where every day has 24 hours, so the phone's time zone cannot affect the arithmetic.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(dayjs.utc(date).add(dayCount, 'day'));
}

/** Returns the period of `kind` that contains `date`. Weeks start on Monday. */
export function getPeriod(kind: PeriodKind, date: LocalDate): Period {
  const day = dayjs.utc(date);
  const [start, end] =
    kind === 'week' ? [day.startOf('isoWeek'), day.endOf('isoWeek')] : [day.startOf(kind), day.endOf(kind)];
  return { kind, firstDate: formatLocalDate(start), lastDate: formatLocalDate(end) };
}

export function getPreviousPeriod({ kind, firstDate }: Period): Period {
  return getPeriod(kind, addDays(firstDate, -1));
}

export function getNextPeriod({ kind, lastDate }: Period): Period {
  return getPeriod(kind, addDays(lastDate, 1));
}

export function containsDate({ firstDate, lastDate }: DateRange, date: LocalDate): boolean {
  return firstDate <= date && date <= lastDate;
}

/** Splits `range` into periods of `kind`. The first and last are clipped to `range`, as a month clips its weeks. */
export function splitDateRange(range: DateRange, kind: PeriodKind): Period[] {
  const periods: Period[] = [];
  for (let firstDate = range.firstDate; firstDate <= range.lastDate;) {
    const { lastDate } = getPeriod(kind, firstDate);
    periods.push({ kind, firstDate, lastDate: lastDate < range.lastDate ? lastDate : range.lastDate });
    firstDate = addDays(lastDate, 1);
  }
  return periods;
}
