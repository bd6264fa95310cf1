import { Client } from 'pg';
import { HOUR_MS } from '@/core/dates';
import { QUOTE_INTERVAL_MS } from '@/core/investments/quotes';
import { startPriceFeed } from '@/dev/priceFeed';
import { addHolding, createBrokerage } from '@/test/support/investments';
import { findFreePort } from '@/test/support/serverProcess';
import { test as appTest, expect, getButton, getField, getVisibleText } from './fixtures';

/** `feed` is a loopback feed that serves `feed.quotes` by symbol. `server` is started with its URL. */
const test = appTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  feedPort: [async ({}, provide) => provide(await findFreePort()), { scope: 'worker' }],
  serverSettings: [
    ({ feedPort }, provide) => provide({ PRICE_FEED_URL: `http://127.0.0.1:${feedPort}/quote?symbol={symbol}` }),
    { scope: 'worker' },
  ],
  feed: async ({ feedPort }, provide) => {
    const quotes = {};
    const { stop } = await startPriceFeed((symbol) => ({ body: quotes[symbol] }), feedPort);
    await provide({ quotes, stop });
    await stop();
  },
});

/** Moves the server's cache and the device's clock past their five-minute limits. */
async function skipQuoteInterval(server, page) {
  const client = new Client(server.environment.settings.DATABASE_URL);
  await client.connect();
  await client.query('update quotes set fetched_at = fetched_at - $1', [QUOTE_INTERVAL_MS]);
  await client.end();
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + QUOTE_INTERVAL_MS);
}

const getUtcTime = (isoTimestamp) => isoTimestamp.slice(11, 16);

test('check 6: a refresh values 10 units at 125.00, and the value is kept and marked stale when the source is down', async ({
  server,
  feed,
  openApp,
}) => {
  const user = await server.signUp('Ana');
  await addHolding(user, await createBrokerage(user), { symbol: 'ACME', quantity: '10' });
  feed.quotes.ACME = { price: '11.00', at: new Date(Date.now() - HOUR_MS).toISOString() };
  const page = await openApp(user, '/finance/investments', { timezoneId: 'UTC' });
  const row = page.getByRole('button', { name: /^ACME/ });
  const priceTime = page.getByText(/^Latest price/);
  await expect(row).toContainText('$110.00');
  await expect(priceTime).toContainText(getUtcTime(feed.quotes.ACME.at));

  feed.quotes.ACME = { price: '12.50', at: new Date().toISOString() };
  await skipQuoteInterval(server, page);
  await getButton(page, 'Refresh prices').click();
  await expect(row).toContainText('$125.00');
  await expect(priceTime).toContainText(getUtcTime(feed.quotes.ACME.at));
  await expect(row).not.toContainText('Stale');

  await feed.stop();
  await skipQuoteInterval(server, page);
  await getButton(page, 'Refresh prices').click();
  await expect(row).toContainText('Stale');
  await expect(row).toContainText('$125.00');

  await page.reload();
  await expect(row).toContainText('Stale');
});

test('the five-minute limit holds across a reload', async ({ server, feed, openApp }) => {
  const user = await server.signUp('Ana');
  await addHolding(user, await createBrokerage(user), { symbol: 'WORLD' });
  feed.quotes.WORLD = { price: '20' };
  const page = await openApp(user, '/finance/investments');
  await expect(page.getByText('10 × $20.00')).toBeVisible();

  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.reload();
  await getButton(page, 'Refresh prices').click();
  await expect(page.getByText('Prices were checked less than five minutes ago')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('/prices'))).toEqual([]);
});

test('a holding quoted in pence is bought and partly sold through the cash of a GBP account', async ({
  server,
  feed,
  openApp,
}) => {
  const user = await server.signUp('Ana');
  const accountId = await createBrokerage(user, { currency: 'GBP', openingBalance: 300_000 });
  feed.quotes['TEA.L'] = { price: 243.08, currency: 'GBp' };
  const page = await openApp(user, `/finance/account/${accountId}`);

  await page.getByRole('button', { name: /^Create first holding/ }).click();
  await getField(page, 'Symbol').fill('tea.l');
  await getField(page, 'Quantity').fill('1000');
  await getField(page, 'Total cost').fill('2000');
  await page.getByRole('switch', { name: /Pay from the account’s cash/ }).click();
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /^TEA\.L £2,430\.80/ }).click();

  await getButton(page, 'Sell').click();
  await getField(page, 'Quantity').fill('400');
  await getField(page, 'Total received').fill('970');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '£1,200.00')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '£1,970.00').first()).toBeVisible();
  await expect(getVisibleText(page, '£3,428.48')).toBeVisible();
});
