import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import { z } from 'zod';
import { parseJson } from '@/core/parseJson';
import { QUOTE_INTERVAL_MS, quoteSchema } from '@/core/investments/quotes';
import type { KeyValueStorage } from '@/src/store/keyValueStorage';
import { ApiError, type UserApi } from './apiClient';

// Leaves connections free for sync: a browser opens six per host.
const MAX_CONCURRENT_REQUESTS = 4;

/** The last `GET /prices` of this device for one symbol. */
const priceCheckSchema = z.object({
  requestedAt: z.number(),
  /** Null if the request failed. */
  quote: quoteSchema.nullable(),
  /** The server's reason for a failure. Null if it gave none. */
  errorMessage: z.string().nullable(),
});
const priceChecksSchema = z.record(z.string(), priceCheckSchema);
export type PriceCheck = z.infer<typeof priceCheckSchema>;
/** Keyed by symbol. */
export type PriceChecks = z.infer<typeof priceChecksSchema>;

const getStorageKey = (userId: string): string => `prices:${userId}`;

export async function loadPriceChecks(storage: KeyValueStorage, userId: string): Promise<PriceChecks> {
  return parseJson(priceChecksSchema, await storage.getItem(getStorageKey(userId))) ?? {};
}

/** Keeps the rate limit and the stale marks across restarts. With storage full, they last until the app closes. */
export function savePriceChecks(storage: KeyValueStorage, userId: string, checks: PriceChecks): Promise<void> {
  return storage.setItem(getStorageKey(userId), JSON.stringify(checks)).catch(noop);
}

export function clearPriceChecks(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.multiRemove([getStorageKey(userId)]);
}

export function isCheckDue(check: PriceCheck | undefined, now: number): boolean {
  // The difference is negative after the device's clock is set back.
  return !check || Math.abs(now - check.requestedAt) >= QUOTE_INTERVAL_MS;
}

async function checkPrice(api: UserApi, symbol: string, requestedAt: number): Promise<PriceCheck> {
  try {
    const quote = quoteSchema.parse(await api.requestJson('/prices', { query: { symbol } }));
    return { requestedAt, quote, errorMessage: null };
  } catch (error) {
    return { requestedAt, quote: null, errorMessage: error instanceof ApiError ? error.message : null };
  }
}

/** Sends one request per symbol. A failure is part of the result and does not affect the other symbols. */
export async function checkPrices(
  api: UserApi,
  symbols: readonly string[],
  getTime: () => number
): Promise<PriceChecks> {
  const checks: PriceChecks = {};
  for (const batch of chunk(symbols, MAX_CONCURRENT_REQUESTS)) {
    await Promise.all(
      batch.map(async (symbol) => {
        checks[symbol] = await checkPrice(api, symbol, getTime());
      })
    );
  }
  return checks;
}
