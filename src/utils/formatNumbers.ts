import Big from 'big.js';
import { getCurrencyDecimals } from '@/core/money';
import { getLocaleSeparators } from '@/core/money/format';
import { formatMoney } from './format';
import { LOCALE } from './locale';

const NO_BREAK_SPACE = '\u00a0';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const FORMATTED_ZERO = /0([.,]0+)?/;

const percentFormatter = new Intl.NumberFormat(LOCALE, { style: 'percent', maximumFractionDigits: 1 });

/** "12.5%", without a sign. Undefined unless `whole` is positive. */
export function formatShare(part: number, whole: number): string | undefined {
  return whole > 0 ? percentFormatter.format(Math.abs(part) / whole) : undefined;
}

/** "5,000,000" or "0.00148673". `Intl` is not used, because on Hermes it would convert `decimal` to a float. */
export function formatDecimal(decimal: string, minDecimals = 0): string {
  const separators = getLocaleSeparators(LOCALE);
  const [integer = '', fraction = ''] = new Big(decimal).toFixed().split('.');
  return [integer.replace(THOUSANDS_BOUNDARY, separators.grouping ?? NO_BREAK_SPACE), fraction.padEnd(minDecimals, '0')]
    .filter(Boolean)
    .join(separators.decimal);
}

/** "$12.50" or "$0.0000126", with every decimal of `price`. */
export function formatUnitPrice(price: string, currency: string): string {
  const digits = formatDecimal(price, getCurrencyDecimals(currency));
  const template = formatMoney(0, currency);
  return FORMATTED_ZERO.test(template) ? template.replace(FORMATTED_ZERO, digits) : `${digits} ${currency}`;
}
