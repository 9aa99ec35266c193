import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  languageTag: string;
  regionCurrency: string | null;
  uses24HourClock: boolean;
}

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCurrency: currencyCode, uses24HourClock: uses24hourClock ?? true };
}
