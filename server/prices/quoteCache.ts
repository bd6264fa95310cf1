import { eq } from 'drizzle-orm';
import { QUOTE_INTERVAL_MS, resolvePreviousClose, type Quote } from '@/core/investments/quotes';
import { consumeAttempt, type ThrottleRule } from '@/server/auth/throttle';
import type { ServerContext } from '@/server/context';
import { quotes } from '@/server/db/schema/investments';
import { fetchFeedQuote } from './feedClient';

/** Stops one user from using up the operator's quota at the feed. */
const CACHE_MISSES_PER_USER: ThrottleRule = { name: 'prices:miss', maxAttempts: 300, windowMinutes: 5 };

type QuoteRow = typeof quotes.$inferSelect;

function toQuote({ symbol, price, priceAt, currency, previousClose }: QuoteRow): Quote {
  return {
    symbol,
    price,
    at: new Date(priceAt).toISOString().replace('.000Z', 'Z'),
    currency: currency ?? undefined,
    previousClose: previousClose ?? undefined,
  };
}

/** Serves quotes from PostgreSQL and asks the feed for expired ones. An expired quote is never served. */
export class QuoteCache {
  /** Concurrent misses for one symbol share a feed request. */
  private readonly pendingRefreshes = new Map<string, Promise<QuoteRow>>();

  constructor(private readonly context: ServerContext) {}

  async getQuote(symbol: string, userId: string): Promise<Quote> {
    const cached = await this.findRow(symbol);
    if (cached && isFresh(cached)) return toQuote(cached);

    await consumeAttempt(this.context.database, CACHE_MISSES_PER_USER, userId);
    const refresh =
      this.pendingRefreshes.get(symbol) ?? this.refreshRow(symbol).finally(() => this.pendingRefreshes.delete(symbol));
    this.pendingRefreshes.set(symbol, refresh);
    return toQuote(await refresh);
  }

  private async findRow(symbol: string): Promise<QuoteRow | undefined> {
    return (await this.context.database.select().from(quotes).where(eq(quotes.symbol, symbol)))[0];
  }

  private async refreshRow(symbol: string): Promise<QuoteRow> {
    // Another request may have stored a quote since the caller's read.
    const cached = await this.findRow(symbol);
    if (cached && isFresh(cached)) return cached;

    const fetchedAt = Date.now();
    const feedQuote = await fetchFeedQuote(this.context, symbol);
    const comparableQuote = cached?.currency === feedQuote.currency ? cached : undefined;
    const row = { ...feedQuote, symbol, fetchedAt, previousClose: resolvePreviousClose(comparableQuote, feedQuote) };
    await this.context.database.insert(quotes).values(row).onConflictDoUpdate({ target: quotes.symbol, set: row });
    return row;
  }
}

function isFresh({ fetchedAt }: QuoteRow): boolean {
  return Date.now() - fetchedAt < QUOTE_INTERVAL_MS;
}
