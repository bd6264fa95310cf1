import Big from 'big.js';
import { HOUR_MS } from '@/core/dates';
import type { FeedResponse } from '../priceFeed';

const MAX_DRIFT_RATIO = 0.003;
const SIGNIFICANT_DIGITS = 5;

export const SAMPLE_QUOTES = new Map<string, { price: string; previousClose: string; currency?: string }>([
  ['ACME', { price: '125.00', previousClose: '123.10' }],
  ['WORLD', { price: '118.40', previousClose: '117.55' }],
  ['BOND', { price: '101.20', previousClose: '101.75' }],
  ['BTC', { price: '96400', previousClose: '97850', currency: 'USD' }],
  ['TINY', { price: '0.0000126', previousClose: '0.0000121', currency: 'USD' }],
  ['TEA.L', { price: '243.08', previousClose: '241.50', currency: 'GBp' }],
]);

/** Answers for the symbols in `SAMPLE_QUOTES`, with prices that drift over time, and with 404 for any other. */
export function getSampleQuote(symbol: string): FeedResponse {
  const quote = SAMPLE_QUOTES.get(symbol);
  if (!quote) return { status: 404 };
  const drift = 1 + MAX_DRIFT_RATIO * Math.sin(Date.now() / HOUR_MS);
  const price = new Big(quote.price).times(drift).prec(SIGNIFICANT_DIGITS).toFixed();
  return { body: { ...quote, symbol, price, at: new Date().toISOString() } };
}
