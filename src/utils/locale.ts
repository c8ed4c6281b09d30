import type { UnitSettings } from '../constants/units';

export interface Locale {
  /** BCP 47 tag that selects number and date formats, such as "en-GB". */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  temperatureUnit: UnitSettings['temperatureUnit'] | null;
  /** The phone's clock setting; null follows `languageTag`. */
  uses24HourClock: boolean | null;
}

const US_UNIT_REGIONS = ['US', 'AS', 'GU', 'MP', 'VI', 'PR', 'LR'];
const UK_UNIT_REGIONS = ['GB', 'GG', 'IM', 'JE'];

export function getDefaultUnits(locale: Locale): UnitSettings {
  const regionCode = locale.regionCode ?? '';
  if (US_UNIT_REGIONS.includes(regionCode)) {
    return { unit: 'mph', consumptionUnit: 'mpgUs', temperatureUnit: locale.temperatureUnit ?? 'fahrenheit' };
  }
  const temperatureUnit = locale.temperatureUnit ?? 'celsius';
  if (UK_UNIT_REGIONS.includes(regionCode)) return { unit: 'mph', consumptionUnit: 'mpgUk', temperatureUnit };
  return { unit: 'kmh', consumptionUnit: 'l100km', temperatureUnit };
}

export function usesDecimalComma(languageTag: string): boolean {
  return (0.5).toLocaleString(languageTag).includes(',');
}
