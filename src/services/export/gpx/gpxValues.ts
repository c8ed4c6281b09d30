import { z } from 'zod';

import { MS_PER_MINUTE } from '../../../constants/units';

export interface GpxTime {
  timeMs: number;
  /** Null for a time in UTC, which says nothing about the local time. */
  utcOffsetMinutes: number | null;
}

const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export function isValidUtcOffset(utcOffsetMinutes: number): boolean {
  return Number.isInteger(utcOffsetMinutes) && Math.abs(utcOffsetMinutes) <= MAX_UTC_OFFSET_MINUTES;
}

/** Some apps format numbers in the phone's locale, so a decimal comma is accepted. Returns null for other text. */
export function parseGpxNumber(text: string | undefined): number | null {
  const trimmedText = text?.trim() ?? '';
  if (!NUMBER_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Parses ISO 8601. A time without an offset is in UTC, as GPX defines. Returns null for other text. */
export function parseGpxTime(text: string | undefined): GpxTime | null {
  const match = TIME_PATTERN.exec(text?.trim() ?? '');
  if (!match) return null;
  const [, date = '', time, seconds = ':00', fraction = '', sign, offsetHours = 0, offsetMinutes = 0] = match;
  // Date.parse accepts 30 February, and only this one format is defined for every engine.
  if (!z.regexes.date.test(date)) return null;
  const localTimeMs = Date.parse(`${date}T${time}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}Z`);
  const utcOffsetMinutes = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  if (Number.isNaN(localTimeMs) || !isValidUtcOffset(utcOffsetMinutes)) return null;
  return { timeMs: localTimeMs - utcOffsetMinutes * MS_PER_MINUTE, utcOffsetMinutes: utcOffsetMinutes || null };
}
