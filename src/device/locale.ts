import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../utils/locale';

export function getDeviceLocale(): Locale {
  const [{ languageTag, regionCode, temperatureUnit }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCode, temperatureUnit, uses24HourClock: uses24hourClock };
}
