import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { isCurrencyCode } from '@/core/money';

const [deviceLocale] = getLocales();

/** The locale for numbers. */
export const LOCALE = deviceLocale.languageTag;

export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

/** 0 is Sunday. */
export function getFirstWeekdayIndex(): number {
  const { firstWeekday } = getCalendars()[0];
  if (!firstWeekday) return 1;
  // Phones count from Sunday as 1, and browsers from Monday as 1.
  return Platform.OS === 'web' ? firstWeekday % 7 : firstWeekday - 1;
}

export function suggestCurrency(): string {
  // Browsers report a region but no currency.
  const currencyByRegion: Record<string, string> = countryToCurrency;
  const currency = deviceLocale.currencyCode ?? currencyByRegion[deviceLocale.regionCode ?? ''];
  return currency && isCurrencyCode(currency) ? currency : 'USD';
}
