import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Refusal } from '@/core/commands/refusal';
import { DAY_MS } from '@/core/dates';
import { QUOTE_INTERVAL_MS } from '@/core/investments/quotes';
import { FakeApi } from '@/test/support/fakeApi';
import { addHolding, buildQuote, buildTrade, createBrokerage } from '@/test/support/investments';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

const PORTFOLIO_PATH = '/finance/investments';

let fakeApi, user, accountId, getQuote;

beforeEach(async () => {
  fakeApi = new FakeApi();
  getQuote = jest.fn(({ query }) => buildQuote('12.50', query));
  fakeApi.routes['GET /prices'] = getQuote;
  user = await fakeApi.signUp('Ana');
  accountId = await createBrokerage(user);
});

const findRow = (name) => screen.findByRole('button', { name });

async function openPortfolio(holding = {}, dependencies = {}) {
  await addHolding(user, accountId, holding);
  await renderApp(fakeApi, user, PORTFOLIO_PATH, dependencies);
}

async function openHolding(...trades) {
  const holdingId = await addHolding(user, accountId);
  for (const trade of trades) await user.runCommand('trade.create', buildTrade(holdingId, ...trade));
  await renderApp(fakeApi, user, `/finance/holding/${holdingId}`);
  await screen.findByText('Last price');
}

async function fillHolding(symbol, quantity, totalCost) {
  await fillField('Symbol', symbol);
  await fillField('Quantity', quantity);
  await fillField('Total cost', totalCost);
}

describe('the portfolio', () => {
  test('leads a new user from an account to a priced holding', async () => {
    await renderApp(fakeApi, await fakeApi.signUp('Ben'), PORTFOLIO_PATH);
    await pressButton('Create first investment account');
    await fillField('Name', 'Pension');
    await pressButton('Save');
    await pressButton('Create first holding');
    await fillHolding('acme', '10', '100');
    await pressButton('Save');
    expect(await findRow('10 × $12.50')).toHaveTextContent(/ACME.*\$125\.00.*10 × \$12\.50.*\+\$25\.00 \(25%\)/);
  });

  test('adds a symbol that is already held to its holding', async () => {
    await openPortfolio();
    await pressButton('Add holding');
    await fillHolding('ACME', '0,5', '6');
    await pressButton('Save');
    expect(await screen.findByText('10.5 × $12.50')).toBeOnTheScreen();
  });

  test.each([
    ['0.00148673', '10000.56', '0.00148673 × $10,000.56'],
    ['5000000', '0.0000126', '5,000,000 × $0.0000126'],
  ])('shows every decimal of %s at %s', async (quantity, price, expectedText) => {
    getQuote.mockReturnValue(buildQuote(price));
    await openPortfolio({ quantity });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says why a quote in another currency is not used', async () => {
    getQuote.mockReturnValue(buildQuote('12.50', { currency: 'EUR' }));
    await openPortfolio();
    expect(await findRow(/quoted in EUR/)).toHaveTextContent(
      /\$100\.00.*Price unavailable.*quoted in EUR, and this account is in USD/
    );
  });

  test("shows the server's reason for a missing price", async () => {
    getQuote.mockRejectedValue(new Refusal(404, 'The price source does not know this symbol.'));
    await openPortfolio();
    expect(await findRow(/does not know/)).toHaveTextContent(/Price unavailable.*does not know this symbol/);
  });

  test('marks a price older than 24 hours as stale', async () => {
    getQuote.mockReturnValue(buildQuote('12.50', { at: new Date(Date.now() - 2 * DAY_MS).toISOString() }));
    await openPortfolio();
    expect(await findRow('Stale')).toHaveTextContent(/\$125\.00.*Stale/);
  });

  test('requests a symbol once in five minutes, even if two accounts hold it', async () => {
    await addHolding(user, await createBrokerage(user, { name: 'Pension' }));
    await openPortfolio();
    await pressButton('Refresh prices');
    await screen.findByText('Prices were checked less than five minutes ago');
    expect(getQuote).toHaveBeenCalledTimes(1);
  });

  test('refreshes on a pull after five minutes', async () => {
    await openPortfolio();
    await screen.findByText('10 × $12.50');
    jest.setSystemTime(Date.now() + QUOTE_INTERVAL_MS);
    getQuote.mockReturnValue(buildQuote('13'));
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText('10 × $13.00')).toBeOnTheScreen();
  });
});

describe('a holding', () => {
  test('records a sale entered per unit', async () => {
    await openHolding();
    await pressButton('Sell');
    await fillField('Quantity', '4');
    await pressControl('tab', 'Per unit');
    await fillField('Price per unit', '15');
    expect(screen.getByText('$60.00 in total')).toBeOnTheScreen();
    await pressButton('Save');
    expect(await findRow('Sold 4')).toHaveTextContent(/Sold 4.*\$60\.00.*to cash/);
  });

  test('blocks a sale of more than is held', async () => {
    await openHolding();
    await pressButton('Sell');
    await fillField('Quantity', '11');
    await pressButton('Save');
    expect(await screen.findByText('You hold only 10')).toBeOnTheScreen();
  });

  test('edits a trade', async () => {
    await openHolding(['buy', '2', 2_000]);
    await pressButton(/Bought 2/);
    await fillField('Quantity', '6');
    await pressButton('Save');
    expect(await screen.findByText('$200.00')).toBeOnTheScreen();
  });

  test('deletes a trade', async () => {
    await openHolding(['buy', '2', 2_000]);
    await pressButton(/Bought 2/);
    await pressButton('Delete trade');
    await pressButton('Delete');
    expect(await screen.findByText('$125.00')).toBeOnTheScreen();
  });

  test('marks a manual price', async () => {
    await openHolding();
    await pressButton('Enter price by hand');
    await fillField('Price per unit', '14');
    await pressButton('Save');
    expect(await screen.findByText('$140.00')).toBeOnTheScreen();
    expect(screen.getByText('Entered by hand')).toBeOnTheScreen();
  });

  test('is edited', async () => {
    await openHolding();
    await pressButton('Edit holding');
    await fillField('Quantity', '20');
    await pressButton('Save');
    expect(await screen.findByText('$250.00')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openHolding();
    await pressButton('Delete holding');
    await pressButton('Delete');
    await waitFor(() => expect(fakeApi.view.listAll('holding')).toEqual([]));
  });
});
