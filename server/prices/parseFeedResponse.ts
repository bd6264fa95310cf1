import Big from 'big.js';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import attempt from 'lodash/attempt';
import get from 'lodash/get';
import isError from 'lodash/isError';
import toPath from 'lodash/toPath';
import { quoteSchema, toPrice, type PricePoint } from '@/core/investments/quotes';
import { positiveDecimalSchema } from '@/core/records/fields';
import type { Settings } from '@/server/settings';
import { SYMBOL_PLACEHOLDER } from './settings';

dayjs.extend(utc);

const JSON_STRING_OR_NUMBER = /"[^"\\]*(?:\\.[^"\\]*)*"|-?\d[\d.eE+-]*/g;
const DECIMAL_PATTERN = /^\d{1,40}(\.\d{1,60})?(e[+-]?\d{1,2})?$/i;
const EPOCH_PATTERN = /^\d+(\.\d+)?$/;
/** As milliseconds this is 1973, and as seconds the year 5138. */
const MIN_EPOCH_MILLISECONDS = 10 ** 11;

export interface FeedQuote extends PricePoint {
  currency: string | null;
}

/** The feed's response is unusable. `message` is safe to log: it quotes neither the URL nor the body. */
export class FeedResponseError extends Error {}

/** Parses JSON with every number as its source text, so that no price passes through a float. */
function parseJsonWithExactNumbers(body: string): unknown {
  if (isError(attempt(JSON.parse, body))) throw new FeedResponseError('the body is not JSON');
  return JSON.parse(body.replace(JSON_STRING_OR_NUMBER, (token) => (token.startsWith('"') ? token : `"${token}"`)));
}

function parsePrice(text: string | undefined): string | null {
  if (text === undefined || !DECIMAL_PATTERN.test(text)) return null;
  // A plain decimal is passed on as the feed wrote it, trailing zeros included.
  return positiveDecimalSchema.safeParse(text).data ?? toPrice(new Big(text));
}

/** Accepts epoch seconds, epoch milliseconds and ISO 8601, where no offset means UTC. Returns NaN otherwise. */
function parseTimestamp(text: string): number {
  if (!EPOCH_PATTERN.test(text)) return dayjs.utc(text).valueOf();
  const epochTime = Math.floor(Number(text));
  return epochTime < MIN_EPOCH_MILLISECONDS ? epochTime * 1000 : epochTime;
}

/** Reads a quote at the field paths in `settings`. A missing or future time becomes `now`. */
export function parseFeedResponse(body: string, symbol: string, settings: Settings, now: number): FeedQuote {
  const document = parseJsonWithExactNumbers(body);

  function readField(path: string): string | undefined {
    // The path is split first, because a symbol can contain a point.
    const value: unknown = get(
      document,
      toPath(path).map((key) => key.replaceAll(SYMBOL_PLACEHOLDER, symbol))
    );
    return typeof value === 'string' && value !== '' ? value : undefined;
  }

  const price = parsePrice(readField(settings.PRICE_FEED_PRICE_PATH));
  if (price === null) throw new FeedResponseError('no positive number at PRICE_FEED_PRICE_PATH');

  const timeText = readField(settings.PRICE_FEED_TIME_PATH);
  const priceAt = timeText === undefined ? now : parseTimestamp(timeText);
  if (Number.isNaN(priceAt) || priceAt <= 0) throw new FeedResponseError('invalid time at PRICE_FEED_TIME_PATH');

  const currency = quoteSchema.shape.currency.safeParse(readField(settings.PRICE_FEED_CURRENCY_PATH));
  if (!currency.success) throw new FeedResponseError('invalid code at PRICE_FEED_CURRENCY_PATH');

  return {
    price,
    priceAt: Math.min(priceAt, now),
    currency: currency.data ?? null,
    previousClose: parsePrice(readField(settings.PRICE_FEED_PREVIOUS_CLOSE_PATH)),
  };
}
