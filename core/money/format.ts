import memoize from 'lodash/memoize';
import { getCurrencyDecimals } from './currency';
import { toDecimalString } from './decimal';

// Constructing an Intl.NumberFormat costs far more than formatting with it.
const getCurrencyFormatter = memoize(
  (currency: string, locale: string): Intl.NumberFormat => {
    const decimals = getCurrencyDecimals(currency);
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  },
  (currency, locale) => `${currency}:${locale}`
);

/** Reads the separators from formatted samples, because Hermes on iOS has no `formatToParts`. */
export const getLocaleSeparators = memoize((locale: string): { decimal: string; grouping: string | null } => {
  const formatter = new Intl.NumberFormat(locale);
  return {
    decimal: formatter.format(1.5).includes(',') ? ',' : '.',
    grouping: /[.,]/.exec(formatter.format(1_000_000))?.[0] ?? null,
  };
});

/** Formats minor units for display. A negative amount gets a minus sign, a positive one a plus if `showsPlusSign`. */
export function formatAmount(amount: number, currency: string, locale = 'en', showsPlusSign = false): string {
  // Hermes formats only numbers. A double holds the 15 significant digits of any permitted amount exactly.
  const magnitude = getCurrencyFormatter(currency, locale).format(Number(toDecimalString(Math.abs(amount), currency)));
  if (amount < 0) return `−${magnitude}`;
  return showsPlusSign && amount > 0 ? `+${magnitude}` : magnitude;
}

/** Formats a decimal string as editable text that `parseDecimal` reads back unchanged. */
export function formatDecimalInput(decimal: string, locale: string): string {
  return decimal.replace('.', getLocaleSeparators(locale).decimal);
}

/** Formats minor units as editable text that `parseAmount` reads back unchanged. */
export function formatAmountInput(amount: number, currency: string, locale: string): string {
  return formatDecimalInput(toDecimalString(amount, currency), locale);
}
