import type { TFunction } from 'i18next';

import type { Formatter, Quantity } from '../../utils/formatter';
import type { LocalDate } from '../../utils/localDate';

import { addDays, containsDate, getPeriod, type Period } from './periods';

export interface LabelContext {
  formatter: Formatter;
  translate: TFunction;
  today: LocalDate;
}

const SHORT_DISTANCE_M = 1000;

/** A short trip gets a second decimal, so that 150 m does not read as 0.2 km. */
export function formatTripDistance(formatter: Formatter, distanceM: number): Quantity {
  return formatter.formatDistance(distanceM, distanceM > 0 && distanceM < SHORT_DISTANCE_M ? 2 : 1);
}

/** Sets "AM" or "PM" apart as a unit, so that the time fits a tile. */
export function formatTileTime(formatter: Formatter, timeMs: number, utcOffsetMinutes: number): Quantity | string {
  const text = formatter.formatTime(timeMs, utcOffsetMinutes);
  const [, value, unit] = /^([\d:.]+)\s(.+)$/.exec(text) ?? [];
  return value && unit ? { value, unit } : text;
}

/** The year is shown only for a date outside the current one. */
function getYearOption(date: LocalDate, today: LocalDate): Intl.DateTimeFormatOptions {
  return containsDate(getPeriod('year', today), date) ? {} : { year: 'numeric' };
}

/** "Today", "Yesterday", "Friday 8 January" (long) or "8 Jan" (short). */
export function formatDayLabel(context: LabelContext, date: LocalDate, length: 'long' | 'short'): string {
  const { formatter, translate, today } = context;
  if (date === today) return translate('trips.today');
  if (date === addDays(today, -1)) return translate('trips.yesterday');
  const weekday = length === 'long' ? length : undefined;
  return formatter.formatDate(date, { weekday, day: 'numeric', month: length, ...getYearOption(date, today) });
}

/** "4 to 10 January", or "28 Dec to 3 Jan" across months and in locales that put the month first. */
function formatWeekLabel({ formatter, translate, today }: LabelContext, { firstDate, lastDate }: Period): string {
  const yearOption = getYearOption(lastDate, today);
  const formatDay = (date: LocalDate, options?: Intl.DateTimeFormatOptions): string =>
    formatter.formatDate(date, { day: 'numeric', ...options });
  const last = formatDay(lastDate, { month: 'long', ...yearOption });
  if (containsDate(getPeriod('month', firstDate), lastDate) && last.startsWith(formatDay(lastDate))) {
    return translate('odometer.range', { first: formatDay(firstDate), last });
  }
  return translate('odometer.range', {
    first: formatDay(firstDate, { month: 'short' }),
    last: formatDay(lastDate, { month: 'short', ...yearOption }),
  });
}

export function formatPeriodLabel(context: LabelContext, period: Period): string {
  const { kind, firstDate, lastDate } = period;
  // A month can clip a week to a single day.
  if (firstDate === lastDate) return formatDayLabel(context, firstDate, 'long');
  if (kind === 'week') return formatWeekLabel(context, period);
  return context.formatter.formatDate(firstDate, { year: 'numeric', month: kind === 'month' ? 'long' : undefined });
}
