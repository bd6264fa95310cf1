import { QUOTE_INTERVAL_MS } from '@/core/investments/quotes';
import { startPriceFeed } from '@/dev/priceFeed';
import { fetchFeedQuote } from '@/server/prices/feedClient';
import { parseFeedResponse } from '@/server/prices/parseFeedResponse';
import { parseSettings } from '@/server/settings';
import { startTestServer } from '@/test/support/testServer';

const FEED_KEY = 'operator-key-123';
const QUOTE = { symbol: 'ACME', price: '12.50', at: '2025-01-15T14:30:00Z' };

let feed, server, ana, feedResponse, feedRequests;

beforeAll(async () => {
  feed = await startPriceFeed((_, request) => {
    feedRequests.push(request);
    return feedResponse;
  });
  server = await startTestServer({
    PRICE_FEED_URL: `${feed.origin}/quotes/{symbol}?key=${FEED_KEY}`,
    PRICE_FEED_HEADER: `Authorization: Bearer ${FEED_KEY}`,
  });
  ana = await server.signUp('Ana');
});

afterAll(async () => {
  await server.stop();
  await feed.stop();
});

beforeEach(async () => {
  feedResponse = { body: QUOTE };
  feedRequests = [];
  await server.queryRows('truncate quotes, throttles');
});

const requestPrice = (symbol = 'ACME', user = ana) => user.sendRequest(`/prices?symbol=${encodeURIComponent(symbol)}`);
const expireCache = () => server.queryRows('update quotes set fetched_at = fetched_at - $1', [QUOTE_INTERVAL_MS]);
const buildSettings = (extraSettings) => parseSettings({ ...server.environment.settings, ...extraSettings });

describe('GET /prices', () => {
  test('returns the symbol, price and time', async () => {
    expect((await requestPrice('acme')).body).toEqual(QUOTE);
  });

  test('passes on the currency and the previous close', async () => {
    feedResponse = { body: { ...QUOTE, currency: 'GBp', previousClose: '12.10' } };
    expect((await requestPrice()).body).toEqual(feedResponse.body);
  });

  test('requires sign-in', async () => {
    expect((await server.sendRequest('/prices?symbol=ACME')).status).toBe(401);
  });

  test('sends the configured header', async () => {
    await requestPrice();
    expect(feedRequests[0].headers.authorization).toBe(`Bearer ${FEED_KEY}`);
  });

  test('encodes the symbol as one path segment', async () => {
    await requestPrice('^A/B&KEY=C:D');
    expect(feedRequests[0].url).toBe(`/quotes/%5EA%2FB%26KEY%3DC%3AD?key=${FEED_KEY}`);
  });

  test.each(['', '.', '..', 'A/../B', 'A B', 'A?B', 'A#B', 'A%2F', 'A'.repeat(25)])(
    'refuses the symbol %j without asking the feed',
    async (symbol) => {
      expect((await requestPrice(symbol)).status).toBe(400);
      expect(feedRequests).toEqual([]);
    }
  );
});

describe('the cache', () => {
  test('serves another user without asking the feed', async () => {
    await requestPrice();
    expect((await requestPrice('ACME', await server.signUp('Ben'))).body).toEqual(QUOTE);
    expect(feedRequests).toHaveLength(1);
  });

  test('makes one feed request for concurrent calls', async () => {
    await Promise.all(Array.from({ length: 20 }, () => requestPrice()));
    expect(feedRequests).toHaveLength(1);
  });

  test('expires after five minutes', async () => {
    await requestPrice();
    await expireCache();
    feedResponse = { body: { ...QUOTE, price: '13' } };
    expect((await requestPrice()).body.price).toBe('13');
  });

  test('supplies the last price of an earlier day as the previous close', async () => {
    await requestPrice();
    await expireCache();
    feedResponse = { body: { price: '13', at: '2025-01-16T09:00:00Z' } };
    expect((await requestPrice()).body.previousClose).toBe('12.50');
  });

  test('supplies no previous close from a quote in another currency', async () => {
    feedResponse = { body: { ...QUOTE, currency: 'GBp' } };
    await requestPrice();
    await expireCache();
    feedResponse = { body: { price: '0.13', currency: 'GBP', at: '2025-01-16T09:00:00Z' } };
    expect((await requestPrice()).body).toEqual({ symbol: 'ACME', ...feedResponse.body });
  });

  test('does not serve an expired quote when the feed fails', async () => {
    await requestPrice();
    await expireCache();
    feedResponse = { status: 500 };
    expect((await requestPrice()).status).toBe(502);
  });

  test('refuses a miss by a user who has reached the limit', async () => {
    await requestPrice();
    await server.queryRows('update throttles set attempt_count = 300');
    expect((await requestPrice('OTHER')).status).toBe(429);
  });
});

describe('a failing feed', () => {
  test.each([
    ['a zero price', { body: { ...QUOTE, price: 0 } }],
    ['a negative price', { body: { ...QUOTE, price: -1 } }],
    ['a price that rounds to zero', { body: { ...QUOTE, price: 1e-30 } }],
    ['a non-numeric price', { body: { ...QUOTE, price: 'N/A' } }],
    ['a null price', { body: { ...QUOTE, price: null } }],
    ['an invalid time', { body: { ...QUOTE, at: 'soon' } }],
    ['an invalid currency', { body: { ...QUOTE, currency: '$' } }],
    ['HTML', { body: `<html>${FEED_KEY}</html>` }],
    ['an oversized body', { body: { ...QUOTE, padding: 'x'.repeat(2_000_000) } }],
    ['status 401', { status: 401, body: { ...QUOTE, message: FEED_KEY } }],
  ])('that answers with %s gives 502', async (_, response) => {
    feedResponse = response;
    const { status, body } = await requestPrice();
    expect([status, body]).toEqual([502, { message: 'The price source did not give a usable price.' }]);
  });

  test('that does not know the symbol gives 404', async () => {
    feedResponse = { status: 404 };
    expect((await requestPrice()).status).toBe(404);
  });

  test('that never answers gives 504', async () => {
    feedResponse = new Promise(() => {});
    expect((await requestPrice()).status).toBe(504);
  });

  test('that redirects is not followed', async () => {
    feedResponse = { status: 302, headers: { location: `${feed.origin}/moved` } };
    expect((await requestPrice()).status).toBe(502);
    expect(feedRequests).toHaveLength(1);
  });

  test('that is not configured gives 503', async () => {
    await expect(fetchFeedQuote({ settings: buildSettings({}) }, 'ACME')).rejects.toMatchObject({ status: 503 });
  });

  test('that is stopped leaves its URL out of the error and the log', async () => {
    const stoppedFeed = await startPriceFeed(() => feedResponse);
    await stoppedFeed.stop();
    const logger = { warn: jest.fn() };
    const settings = buildSettings({ PRICE_FEED_URL: `${stoppedFeed.url}&key=${FEED_KEY}` });

    const error = await fetchFeedQuote({ settings, logger }, 'ACME').catch((refusal) => refusal);
    expect(error).toMatchObject({ status: 502, message: 'The price source cannot be reached.' });
    expect(logger.warn.mock.calls).toEqual([[{ reason: 'ECONNREFUSED' }, 'price feed request failed']]);
  });
});

describe('parseFeedResponse', () => {
  const NOW = Date.UTC(2026, 0, 1);
  const parseBody = (body, settings = {}) => parseFeedResponse(body, 'BRK.B', buildSettings(settings), NOW);

  test.each([
    ['12345678901.123456789012', '12345678901.123456789012'],
    ['1.26e-5', '0.0000126'],
    ['0.12345678901234567891', '0.123456789012345679'],
  ])('reads the JSON number %s as %s', (number, expectedPrice) => {
    expect(parseBody(`{"note": "a \\" 1", "price": ${number}}`).price).toBe(expectedPrice);
  });

  test.each([1736951400, 1736951400000, '2025-01-15T09:30:00-05:00', '2025-01-15 14:30:00'])(
    'reads the time %j',
    (at) => {
      expect(parseBody(JSON.stringify({ price: 1, at })).priceAt).toBe(Date.parse(QUOTE.at));
    }
  );

  test.each([undefined, '2100-01-01T00:00:00Z'])('replaces the time %j with the time of the request', (at) => {
    expect(parseBody(JSON.stringify({ price: 1, at })).priceAt).toBe(NOW);
  });

  test('reads the configured field paths', () => {
    const body = JSON.stringify({
      'BRK.B': [{ '05. price': 410.5, time: 1736951400 }],
      meta: { unit: 'USD', close: 409 },
    });
    const quote = parseBody(body, {
      PRICE_FEED_PRICE_PATH: '{symbol}[0]["05. price"]',
      PRICE_FEED_TIME_PATH: '{symbol}[0].time',
      PRICE_FEED_CURRENCY_PATH: 'meta.unit',
      PRICE_FEED_PREVIOUS_CLOSE_PATH: 'meta.close',
    });
    expect(quote).toEqual({ price: '410.5', priceAt: Date.parse(QUOTE.at), currency: 'USD', previousClose: '409' });
  });
});

test.each([
  'https://{symbol}.feed.test/quote',
  'https://feed.test{symbol}',
  'https://feed.test/quote',
  'https://user:secret@feed.test/{symbol}',
  'ftp://feed.test/{symbol}',
])('parseSettings refuses the PRICE_FEED_URL %s without quoting it', (url) => {
  expect(() => buildSettings({ PRICE_FEED_URL: url })).toThrow(/^PRICE_FEED_URL must be(?!.*feed\.test)/);
});
