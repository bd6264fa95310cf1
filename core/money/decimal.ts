import Big from 'big.js';
import { getCurrencyDecimals } from './currency';

/** Converts minor units to a plain decimal string: 1538 in EUR is "15.38". */
export function toDecimalString(amount: number, currency: string): string {
  const decimals = getCurrencyDecimals(currency);
  return new Big(`${amount}e-${decimals}`).toFixed(decimals);
}

/** Converts major units to minor units, rounding half away from zero. */
export function toMinorUnits(majorUnits: Big | string, currency: string): number {
  const minorUnits = new Big(majorUnits).times(`1e${getCurrencyDecimals(currency)}`).round(0, Big.roundHalfUp);
  return minorUnits.eq(0) ? 0 : minorUnits.toNumber();
}

/** `rate` is the price of one major unit of `fromCurrency` in `toCurrency`. */
export function convertAmount(amount: number, fromCurrency: string, toCurrency: string, rate: string): number {
  return toMinorUnits(new Big(toDecimalString(amount, fromCurrency)).times(rate), toCurrency);
}
