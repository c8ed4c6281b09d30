import type { TFunction } from 'i18next';

import { MINUTES_PER_HOUR, SECONDS_PER_HOUR, SECONDS_PER_MINUTE, type UnitSettings } from '../constants/units';

import { shiftToLocalTime, type LocalDate } from './localDate';
import type { Locale } from './locale';
import {
  convertConsumptionFromL100,
  convertDistanceFromMeters,
  convertLengthFromMeters,
  convertTemperatureFromCelsius,
  convertVolumeFromLiters,
  getDisplayedSpeed,
  getSpeedFractionDigits,
} from './units';

export const MISSING_VALUE = '—';

/** A formatted number and its unit, apart, because they are set in different type. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Formats stored values (km/h, meters, °C, liters) in the user's units and locale. Null gives `MISSING_VALUE`. */
export interface Formatter {
  formatNumber: (value: number | null, fractionDigits?: number) => string;
  formatSpeed: (speedKmh: number | null) => Quantity;
  formatDistance: (distanceM: number | null, fractionDigits?: number) => Quantity;
  /** Altitude and accuracy: meters, or feet with mph. */
  formatLength: (lengthM: number | null) => Quantity;
  formatTemperature: (temperatureC: number | null) => Quantity;
  formatConsumption: (consumptionL100: number | null) => Quantity;
  formatFuelRate: (consumptionLph: number | null) => Quantity;
  formatVolume: (volumeL: number | null, fractionDigits?: number) => Quantity;
  formatRpm: (rpm: number | null) => Quantity;
  formatPercent: (percent: number | null) => Quantity;
  /** "24:36" or "1:05:09". */
  formatStopwatch: (durationS: number) => string;
  /** "45 s", "14 min" or "2 h 41 min". */
  formatDuration: (durationS: number) => string;
  formatTime: (timeMs: number, utcOffsetMinutes: number) => string;
  formatDate: (date: LocalDate, options: Intl.DateTimeFormatOptions) => string;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** Constructing an Intl format costs far more than using one, so each is built once. */
function createFormatCache<Options, Format>(createFormat: (options: Options) => Format): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

function formatStopwatch(durationS: number): string {
  const totalSeconds = Math.floor(durationS);
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

function formatDuration(durationS: number, translate: TFunction): string {
  if (durationS < SECONDS_PER_MINUTE) return translate('units.seconds', { seconds: Math.floor(durationS) });
  const totalMinutes = Math.round(durationS / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours > 0 ? translate('units.hoursAndMinutes', { hours, minutes }) : translate('units.minutes', { minutes });
}

export function createFormatter(locale: Locale, units: UnitSettings, translate: TFunction): Formatter {
  const { unit, temperatureUnit, consumptionUnit } = units;
  const getNumberFormat = createFormatCache(
    (digits: number) =>
      new Intl.NumberFormat(locale.languageTag, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const getDateFormat = createFormatCache(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' }),
  );
  const timeOptions = getTimeOptions(locale);

  function formatNumber(value: number | null, fractionDigits = 0): string {
    if (value === null) return MISSING_VALUE;
    // A value that rounds to zero must not be shown as "-0".
    const isZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
    return getNumberFormat(fractionDigits).format(isZero ? 0 : value);
  }

  function createQuantityFormat(
    unitLabel: string,
    defaultFractionDigits: number,
    convert: (value: number) => number | null = (value) => value,
  ): (value: number | null, fractionDigits?: number) => Quantity {
    return (value, fractionDigits = defaultFractionDigits) => ({
      value: formatNumber(value === null ? null : convert(value), fractionDigits),
      unit: unitLabel,
    });
  }

  const convertVolume = (volumeL: number): number => convertVolumeFromLiters(volumeL, consumptionUnit);

  return {
    formatNumber,
    formatSpeed: createQuantityFormat(translate(`units.speed.${unit}`), getSpeedFractionDigits(unit), (speedKmh) =>
      getDisplayedSpeed(speedKmh, unit),
    ),
    formatDistance: createQuantityFormat(translate(`units.distance.${unit}`), 1, (distanceM) =>
      convertDistanceFromMeters(distanceM, unit),
    ),
    formatLength: createQuantityFormat(translate(`units.length.${unit}`), 0, (lengthM) =>
      convertLengthFromMeters(lengthM, unit),
    ),
    formatTemperature: createQuantityFormat(translate(`units.temperature.${temperatureUnit}`), 0, (temperatureC) =>
      convertTemperatureFromCelsius(temperatureC, temperatureUnit),
    ),
    formatConsumption: createQuantityFormat(translate(`units.consumption.${consumptionUnit}`), 1, (consumptionL100) =>
      convertConsumptionFromL100(consumptionL100, consumptionUnit),
    ),
    formatFuelRate: createQuantityFormat(translate(`units.fuelRate.${consumptionUnit}`), 1, convertVolume),
    formatVolume: createQuantityFormat(translate(`units.volume.${consumptionUnit}`), 1, convertVolume),
    formatRpm: createQuantityFormat(translate('units.rpm'), 0),
    formatPercent: createQuantityFormat(translate('units.percent'), 0),
    formatStopwatch,
    formatDuration: (durationS) => formatDuration(durationS, translate),
    formatTime: (timeMs, utcOffsetMinutes) =>
      getDateFormat(timeOptions).format(shiftToLocalTime(timeMs, utcOffsetMinutes)),
    formatDate: (date, options) => getDateFormat(options).format(new Date(`${date}T00:00:00Z`)),
  };
}

function getTimeOptions({ languageTag, uses24HourClock }: Locale): Intl.DateTimeFormatOptions {
  const is24Hour =
    uses24HourClock ?? !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
  return { hour: is24Hour ? '2-digit' : 'numeric', minute: '2-digit', hourCycle: is24Hour ? 'h23' : 'h12' };
}
