import get from 'lodash/get';
import { Refusal } from '@/core/commands/refusal';
import type { ServerContext } from '@/server/context';
import { FeedResponseError, parseFeedResponse, type FeedQuote } from './parseFeedResponse';
import { SYMBOL_PLACEHOLDER } from './settings';

const FEED_TIMEOUT_MS = 5_000;
const MAX_BODY_BYTES = 1024 * 1024;

async function readBody({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new FeedResponseError(`the body exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** The message of a `fetch` error can contain the URL, and with it the operator's key, so only its code is used. */
function describeFailure(error: unknown): unknown {
  return error instanceof FeedResponseError ? error.message : (get(error, 'cause.code') ?? get(error, 'name'));
}

/** Requests one quote from the operator's feed. Throws a `Refusal` if there is no usable price. */
export async function fetchFeedQuote({ settings, logger }: ServerContext, symbol: string): Promise<FeedQuote> {
  if (!settings.PRICE_FEED_URL) throw new Refusal(503, 'This server has no price source. Enter prices by hand.');

  const signal = AbortSignal.timeout(FEED_TIMEOUT_MS);
  try {
    const response = await fetch(settings.PRICE_FEED_URL.replaceAll(SYMBOL_PLACEHOLDER, encodeURIComponent(symbol)), {
      headers: { accept: 'application/json', ...settings.PRICE_FEED_HEADER },
      // Following a redirect would send the key to a host that the operator did not name.
      redirect: 'manual',
      signal,
    });
    const body = await readBody(response);
    if (response.status === 404) throw new Refusal(404, 'The price source does not know this symbol.');
    if (!response.ok) throw new FeedResponseError(`status ${response.status}`);
    return parseFeedResponse(body, symbol, settings, Date.now());
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logger.warn({ reason: describeFailure(error) }, 'price feed request failed');
    if (signal.aborted) throw new Refusal(504, 'The price source took too long to answer.');
    if (error instanceof FeedResponseError) throw new Refusal(502, 'The price source did not give a usable price.');
    throw new Refusal(502, 'The price source cannot be reached.');
  }
}
