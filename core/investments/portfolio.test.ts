import { DAY_MS, HOUR_MS } from '@/core/dates';
import { addHolding, buildQuote, createBrokerage, pullValuation } from '@/test/support/investments';
import { MemoryServer } from '@/test/support/memoryServer';
import { getHoldingsValue, isPriceExpired, summarizePortfolios } from './portfolio';

let server, user;

beforeEach(async () => {
  server = new MemoryServer();
  user = await server.signUp('Ana');
});

/** Creates a holding in an account of its own, applies `quotes` in order, and returns its valuation. */
async function valueWithQuotes({ currency = 'USD', ...holding }, ...quotes) {
  const accountId = await createBrokerage(user, { currency });
  const id = await addHolding(user, accountId, holding);
  for (const quote of quotes) await user.runCommand('holding.applyQuote', { id, quote });
  return pullValuation(user, accountId);
}

const getHoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();

describe('value', () => {
  test('0.00148673 units at 10,000.56 are worth 14.87', async () => {
    const valuation = await valueWithQuotes({ quantity: '0.00148673' }, buildQuote('10000.56'));
    expect(valuation).toMatchObject({ quantity: '0.00148673', value: 1_487 });
  });

  test('5,000,000 units at 0.0000126 that cost 50.00 are worth 63.00 and gained 13.00', async () => {
    const valuation = await valueWithQuotes({ quantity: '5000000', costBasis: 5_000 }, buildQuote('0.0000126'));
    expect(valuation).toMatchObject({ value: 6_300, gain: 1_300 });
  });

  test.each([
    ['GBp', 243_080],
    ['GBX', 243_080],
    ['GBP', 24_308_000],
  ])('1,000 units at 243.08 %s are worth %i pence', async (currency, value) => {
    const valuation = await valueWithQuotes({ currency: 'GBP', quantity: '1000' }, buildQuote('243.08', { currency }));
    expect(valuation.value).toBe(value);
  });

  test.each(['EUR', 'GBp'])('a quote in %s leaves a USD holding at cost', async (currency) => {
    expect(await valueWithQuotes({}, buildQuote('12.50', { currency }))).toMatchObject({
      isPriced: false,
      value: 10_000,
      gain: 0,
    });
  });

  test('a value beyond the amount limit falls back to cost', async () => {
    const valuation = await valueWithQuotes({ quantity: '99999999999999' }, buildQuote('99999999999999'));
    expect(valuation).toMatchObject({ isPriced: false, value: 10_000 });
  });

  test("an account's holdings add up, unpriced ones at cost", async () => {
    const { holding } = await valueWithQuotes({}, buildQuote('12.50'));
    await addHolding(user, holding.accountId, { symbol: 'COOP', costBasis: 700 });
    expect(getHoldingsValue(server.view, holding.accountId)).toBe(13_200);
  });

  test('each currency has its own portfolio', async () => {
    const valuations = [
      await valueWithQuotes({}),
      await valueWithQuotes({}),
      await valueWithQuotes({ currency: 'EUR' }),
    ];
    expect(summarizePortfolios(valuations, Date.now())).toMatchObject([
      { currency: 'USD', value: 20_000 },
      { currency: 'EUR', value: 10_000 },
    ]);
  });
});

describe('day change', () => {
  test('is unknown after a first quote without a previous close', async () => {
    expect((await valueWithQuotes({}, buildQuote('12.50'))).dayChange).toBeNull();
  });

  test("uses the quote's previous close, in the quote's unit", async () => {
    const quote = buildQuote('250', { previousClose: '240', currency: 'GBp' });
    expect((await valueWithQuotes({ currency: 'GBP' }, quote)).dayChange).toBe(100);
  });

  test('falls back to the last price of an earlier day', async () => {
    const valuation = await valueWithQuotes(
      {},
      buildQuote('10', { at: '2025-03-03T10:00:00Z' }),
      buildQuote('11', { at: '2025-03-03T16:00:00Z' }),
      buildQuote('12', { at: '2025-03-04T10:00:00Z' }),
      buildQuote('14', { at: '2025-03-04T16:00:00Z' })
    );
    expect(valuation.dayChange).toBe(3_000);
  });

  test('of a portfolio leaves out expired prices', async () => {
    const valuations = [
      await valueWithQuotes({}, buildQuote('12', { previousClose: '11' })),
      await valueWithQuotes({}, buildQuote('50', { previousClose: '20', at: getHoursAgo(25) })),
    ];
    expect(summarizePortfolios(valuations, Date.now())[0].dayChange).toBe(1_000);
  });
});

describe('price updates', () => {
  test('a price expires after 24 hours', async () => {
    const { holding } = await valueWithQuotes({}, buildQuote('12.50'));
    expect([DAY_MS, DAY_MS + 1].map((age) => isPriceExpired(holding, holding.priceAt + age))).toEqual([false, true]);
  });

  test('an older quote does not replace a newer one', async () => {
    expect((await valueWithQuotes({}, buildQuote('12.50'), buildQuote('9', { at: getHoursAgo(1) }))).value).toBe(
      12_500
    );
  });

  test('a quote for another symbol is dropped', async () => {
    expect((await valueWithQuotes({}, buildQuote('12.50', { symbol: 'OTHER' }))).isPriced).toBe(false);
  });

  test('a quote for a deleted holding is not refused', async () => {
    const { id } = (await valueWithQuotes({})).holding;
    await user.runCommand('holding.delete', { id });
    expect(await user.tryCommand('holding.applyQuote', { id, quote: buildQuote('1') })).toMatchObject({ status: 200 });
  });

  test('a manual price replaces a quote and is marked', async () => {
    const { id } = (await valueWithQuotes({}, buildQuote('12.50'))).holding;
    await user.runCommand('holding.setPrice', { id, price: '13' });
    expect(server.view.get('holding', id)).toMatchObject({ lastPrice: '13', isManualPrice: true });
  });

  test('a quote replaces a manual price that was entered before it', async () => {
    const { id } = (await valueWithQuotes({})).holding;
    await user.runCommand('holding.setPrice', { id, price: '13' }, { stamps: { price: Date.now() - 2 * HOUR_MS } });
    await user.runCommand('holding.applyQuote', { id, quote: buildQuote('14', { at: getHoursAgo(1) }) });
    expect(server.view.get('holding', id)).toMatchObject({ lastPrice: '14', isManualPrice: false });
  });

  test('changing the symbol drops its quote', async () => {
    const { id } = (await valueWithQuotes({}, buildQuote('12.50'))).holding;
    await user.runCommand('holding.update', { id, symbol: 'other' });
    expect(server.view.get('holding', id)).toMatchObject({ symbol: 'OTHER', lastPrice: null, priceAt: null });
  });
});
