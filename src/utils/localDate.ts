import { MS_PER_MINUTE } from '../constants/units';

/** A calendar date without a time zone, as "YYYY-MM-DD". Such strings sort chronologically. */
export type LocalDate = string;

/** Returns a Date whose UTC fields equal the local time at `timeMs`. */
export function shiftToLocalTime(timeMs: number, utcOffsetMinutes: number): Date {
  return new Date(timeMs + utcOffsetMinutes * MS_PER_MINUTE);
}

export function getLocalDate(timeMs: number, utcOffsetMinutes: number): LocalDate {
  return shiftToLocalTime(timeMs, utcOffsetMinutes).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
