import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getAccountBalance } from '@/core/accounts/balances';
import { startDevice } from '@/test/support/device';
import { FAKE_API_URL, FakeApi } from '@/test/support/fakeApi';
import { addHolding, buildTrade, createBrokerage, pullValuation } from '@/test/support/investments';
import { getCashTransactionId } from './tradeCommands';

let server, user, accountId, holdingId;

async function setUpHolding() {
  server = new FakeApi();
  user = await server.signUp('Ana');
  accountId = await createBrokerage(user, { openingBalance: 0 });
  holdingId = await addHolding(user, accountId, { quantity: '10', costBasis: 10_000 });
}
beforeEach(setUpHolding);

const getPosition = () => pullValuation(user, accountId);
const getCash = () => getAccountBalance(server.view, server.view.get('account', accountId));

async function addTrade(side, quantity, amount, fields?) {
  const trade = buildTrade(holdingId, side, quantity, amount, fields);
  await user.runCommand('trade.create', trade);
  return trade;
}

describe('average cost', () => {
  test('selling 4 of 10 units that cost 100.00 for 60.00 leaves 6 at 60.00 and adds 60.00 to cash', async () => {
    await addTrade('sell', '4', 6_000);
    expect(await getPosition()).toMatchObject({ quantity: '6', costBasis: 6_000, realizedGain: 2_000 });
    expect(getCash()).toBe(6_000);
  });

  test('a purchase adds its quantity and cost and takes the cash', async () => {
    await addTrade('buy', '0.1', 250);
    expect(await getPosition()).toMatchObject({ quantity: '10.1', costBasis: 10_250 });
    expect(getCash()).toBe(-250);
  });

  test('selling everything leaves no cost', async () => {
    for (const quantity of ['3.33333333', '3.33333333', '3.33333334']) await addTrade('sell', quantity, 4_000);
    expect(await getPosition()).toMatchObject({ quantity: '0', costBasis: 0, value: 0, realizedGain: 2_000 });
  });

  test('a back-dated purchase changes the cost of a later sale', async () => {
    await addTrade('sell', '10', 20_000, { date: '2026-03-10' });
    await addTrade('buy', '10', 20_000, { date: '2026-03-01' });
    expect(await getPosition()).toMatchObject({ quantity: '10', costBasis: 15_000 });
  });

  test('a sale of more units than are held is refused', async () => {
    const result = await user.tryCommand('trade.create', buildTrade(holdingId, 'sell', '10.00000001', 100));
    expect(result).toMatchObject({ status: 422, message: expect.stringContaining('more ACME than you held') });
  });

  test('deleting a purchase that a sale depends on is refused', async () => {
    const { id } = await addTrade('buy', '5', 5_000);
    await addTrade('sell', '12', 15_000);
    expect(await user.tryCommand('trade.delete', { id })).toMatchObject({ status: 422 });
  });

  test('lowering the opening quantity below a sale is refused', async () => {
    await addTrade('sell', '8', 8_000);
    const input = { id: holdingId, openingPosition: { quantity: '5', costBasis: 5_000 } };
    expect(await user.tryCommand('holding.update', input)).toMatchObject({ status: 422 });
  });

  test('cash plus cost equals the opening cost plus the realized gain after any history', async () => {
    const step = fc.record({
      side: fc.constantFrom('buy', 'sell'),
      quantity: fc.integer({ min: 1, max: 9_999 }).map((thousandths) => (thousandths / 1000).toFixed(3)),
      amount: fc.nat(50_000),
      date: fc.constantFrom('2026-03-01', '2026-03-02', '2026-03-03'),
      isDeleted: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step), async (steps) => {
        await setUpHolding();
        const trades = steps.map(({ side, quantity, amount, date }) =>
          buildTrade(holdingId, side, quantity, amount, { date })
        );
        for (const trade of trades) await user.tryCommand('trade.create', trade);
        for (const { id } of trades.filter((_, index) => steps[index].isDeleted))
          await user.tryCommand('trade.delete', { id });

        const { costBasis, realizedGain } = await getPosition();
        expect(getCash() + costBasis).toBe(10_000 + realizedGain);
      })
    );
  });
});

describe('the cash transaction', () => {
  test.each([
    ['outside the cash', 500, false],
    ['of free units', 0, true],
  ])('is not created for a trade %s', async (_, amount, usesCash) => {
    await addTrade('buy', '1', amount, { usesCash });
    expect(server.view.listAll('transaction')).toEqual([]);
  });

  test('follows an edit of its trade', async () => {
    const { id } = await addTrade('buy', '1', 500);
    await user.runCommand('trade.update', {
      id,
      terms: { quantity: '2', amount: 900, date: '2026-02-01', usesCash: true },
    });
    expect(server.view.listAll('transaction')).toMatchObject([
      { purpose: 'trade', amount: 900, date: '2026-02-01', linkedId: holdingId },
    ]);
  });

  test('is deleted when its trade stops using the cash', async () => {
    const { id, date } = await addTrade('buy', '1', 500);
    await user.runCommand('trade.update', { id, terms: { quantity: '1', amount: 500, date, usesCash: false } });
    expect(getCash()).toBe(0);
  });

  test('is deleted with its trade', async () => {
    const { id } = await addTrade('sell', '4', 6_000);
    await user.runCommand('trade.delete', { id });
    expect(getCash()).toBe(0);
  });

  test('is deleted with the holding', async () => {
    await addTrade('buy', '1', 500);
    await user.runCommand('holding.delete', { id: holdingId });
    expect(['holding', 'trade', 'transaction'].flatMap((type) => server.view.listAll(type))).toEqual([]);
  });

  test.each([
    ['transaction.delete', {}],
    ['transaction.update', { amount: 1 }],
    ['transaction.update', { date: '2020-01-01' }],
  ])('refuses %s %j', async (type, fields) => {
    const { id } = await addTrade('buy', '1', 500);
    expect(await user.tryCommand(type, { id: getCashTransactionId(id), ...fields })).toMatchObject({ status: 422 });
  });
});

describe('two offline devices', () => {
  async function editOnTwoDevices(...calls) {
    const devices = [];
    for (const [type, input] of calls) {
      const device = await startDevice({
        apiUrl: FAKE_API_URL,
        fetch: server.fetch,
        session: server.createSession(user.id),
      });
      await device.syncNow();
      await device.runCommand(type, input);
      devices.push(device);
    }
    for (const device of devices) await device.syncNow();
    return devices;
  }

  test('both trades count', async () => {
    await editOnTwoDevices(
      ['trade.create', buildTrade(holdingId, 'buy', '10', 20_000)],
      ['trade.create', buildTrade(holdingId, 'sell', '4', 9_000)]
    );
    expect(await getPosition()).toMatchObject({ quantity: '16', costBasis: 24_000 });
    expect(getCash()).toBe(-11_000);
  });

  test('a trade survives an edit of the holding', async () => {
    await editOnTwoDevices(
      ['trade.create', buildTrade(holdingId, 'buy', '5', 5_000)],
      ['holding.update', { id: holdingId, openingPosition: { quantity: '11', costBasis: 10_000 } }]
    );
    expect(await getPosition()).toMatchObject({ quantity: '16', costBasis: 15_000 });
  });

  test('the second of two sales that together exceed the position is refused', async () => {
    const [, secondDevice] = await editOnTwoDevices(
      ['trade.create', buildTrade(holdingId, 'sell', '7', 7_000)],
      ['trade.create', buildTrade(holdingId, 'sell', '7', 8_000)]
    );
    expect(secondDevice.getState().refusedEntries).toHaveLength(1);
    expect(getCash()).toBe(7_000);
  });
});

describe('refusals', () => {
  test('a holding needs an investment account', async () => {
    const bankId = await createBrokerage(user, { type: 'bank' });
    await expect(addHolding(user, bankId)).rejects.toThrow('Choose an investment account');
  });

  test('an opening cost needs a quantity', async () => {
    await expect(addHolding(user, accountId, { quantity: '0' })).rejects.toThrow('status 422');
  });

  test('an account with a holding keeps its currency', async () => {
    expect(await user.tryCommand('account.update', { id: accountId, currency: 'EUR' })).toMatchObject({ status: 409 });
  });

  test.each([
    ['holding.create', () => ({ id: randomUUID(), accountId, symbol: 'X', quantity: '1', costBasis: 1 })],
    ['holding.update', () => ({ id: holdingId, symbol: 'X' })],
    ['holding.delete', () => ({ id: holdingId })],
    ['holding.setPrice', () => ({ id: holdingId, price: '1' })],
    [
      'holding.applyQuote',
      () => ({ id: holdingId, quote: { symbol: 'ACME', price: '1', at: '2026-03-01T00:00:00Z' } }),
    ],
    ['trade.create', () => buildTrade(holdingId, 'buy', '1', 1)],
    ['trade.update', ({ id, date }) => ({ id, terms: { quantity: '1', amount: 1, date, usesCash: true } })],
    ['trade.delete', ({ id }) => ({ id })],
  ])('another user cannot run %s', async (type, buildInput) => {
    const trade = await addTrade('buy', '1', 500);
    const otherUser = await server.signUp('Ben');
    expect(await otherUser.tryCommand(type, buildInput(trade))).toMatchObject({ status: 403 });
  });
});
