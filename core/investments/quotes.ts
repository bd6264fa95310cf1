import Big from 'big.js';
import { z } from 'zod';
import { MINUTE_MS, toUtcDate } from '@/core/dates';
import { positiveDecimalSchema } from '@/core/records/fields';
import { symbolSchema } from './records';

/** A device asks for a symbol, and the server asks the feed, at most once in this interval. */
export const QUOTE_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_PRICE_DECIMALS = 18;

/** The reply of `GET /prices`. */
export const quoteSchema = z.object({
  symbol: symbolSchema,
  price: positiveDecimalSchema,
  at: z.iso.datetime(),
  /** Case matters: GBp is pence. If absent, the quote is taken to be in the account's currency. */
  currency: z
    .string()
    .regex(/^[A-Za-z]{3,5}$/)
    .optional(),
  previousClose: positiveDecimalSchema.optional(),
});
export type Quote = z.infer<typeof quoteSchema>;

export interface PricePoint {
  price: string;
  priceAt: number;
  previousClose: string | null;
}

/** Codes that exchanges use for a hundredth of a currency. */
const CURRENCY_BY_SUBUNIT_CODE = new Map([
  ['GBp', 'GBP'],
  ['GBX', 'GBP'],
  ['ZAc', 'ZAR'],
  ['ZAC', 'ZAR'],
  ['ILA', 'ILS'],
  ['USX', 'USD'],
]);

/** Returns `value` as a storable price, or null if it is not positive or has too many digits. */
export function toPrice(value: Big): string | null {
  return positiveDecimalSchema.safeParse(value.round(MAX_PRICE_DECIMALS).toFixed()).data ?? null;
}

export function isQuotedIn({ currency }: Quote, accountCurrency: string): boolean {
  return !currency || (CURRENCY_BY_SUBUNIT_CODE.get(currency) ?? currency.toUpperCase()) === accountCurrency;
}

/** Returns `quote` in major units of `accountCurrency`, or null if it is in another currency. */
export function toPricePoint(quote: Quote, accountCurrency: string): PricePoint | null {
  const factor = CURRENCY_BY_SUBUNIT_CODE.has(quote.currency ?? '') ? '0.01' : '1';
  const price = toPrice(new Big(quote.price).times(factor));
  if (price === null || !isQuotedIn(quote, accountCurrency)) return null;
  const previousClose = quote.previousClose ? toPrice(new Big(quote.previousClose).times(factor)) : null;
  return { price, priceAt: Date.parse(quote.at), previousClose };
}

/** Returns the previous close of `next`, or else the last price known from an earlier UTC date. */
export function resolvePreviousClose(last: PricePoint | undefined, next: PricePoint): string | null {
  if (next.previousClose !== null || !last) return next.previousClose;
  return toUtcDate(last.priceAt) < toUtcDate(next.priceAt) ? last.price : last.previousClose;
}
