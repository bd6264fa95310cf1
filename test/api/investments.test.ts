import { addHolding, buildQuote, buildTrade, createBrokerage, pullValuation } from '@/test/support/investments';
import { startTestServer } from '@/test/support/testServer';

let server, user, accountId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  user = await server.signUp('Ana');
  accountId = await createBrokerage(user);
});

test('a holding keeps every digit of its quantity and price', async () => {
  const quantity = '12345678.000000000000000001';
  const id = await addHolding(user, accountId, { quantity });
  await user.runCommand('holding.applyQuote', { id, quote: buildQuote('0.0000126', { previousClose: '0.000000001' }) });
  expect((await user.pullView()).get('holding', id)).toMatchObject({
    quantity,
    lastPrice: '0.0000126',
    previousClose: '0.000000001',
  });
});

test('a trade is pulled with its cash transaction', async () => {
  const trade = buildTrade(await addHolding(user, accountId), 'sell', '0.00148673', 1_487);
  await user.runCommand('trade.create', trade);
  const view = await user.pullView();
  expect(view.listAll('trade')).toMatchObject([trade]);
  expect(view.listAll('transaction')).toMatchObject([{ kind: 'income', purpose: 'trade', amount: 1_487 }]);
});

test('concurrent sales never sell more than is held', async () => {
  const holdingId = await addHolding(user, accountId, { quantity: '10' });
  await Promise.all(
    Array.from({ length: 6 }, () => user.tryCommand('trade.create', buildTrade(holdingId, 'sell', '3', 100)))
  );
  expect(await pullValuation(user, accountId)).toMatchObject({ quantity: '1', isOversold: false });
});

test('a holding is deleted with its trades', async () => {
  const id = await addHolding(user, accountId);
  await user.runCommand('trade.create', buildTrade(id, 'buy', '1', 100));
  await user.runCommand('holding.delete', { id });
  expect(await server.queryRows('select id from trades where user_id = $1', [user.id])).toEqual([]);
});
