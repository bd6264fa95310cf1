import { randomUUID } from 'node:crypto';
import { addHolding, buildQuote, buildTrade, createBrokerage } from '@/test/support/investments';
import { DATE } from '../fixture';
import { OWNER, SIGNED_IN } from '../roles';

const POSITION = { quantity: '2.5', costBasis: 4_000 };

const createHolding = async (user) => addHolding(user, await createBrokerage(user));

async function createTrade(user) {
  const trade = buildTrade(await createHolding(user), 'buy', '1', 1_000);
  await user.runCommand('trade.create', trade);
  return trade.id;
}

export const investmentRows = [
  { operation: 'GET /prices', allowed: SIGNED_IN, buildInput: () => ({ query: { symbol: 'ACME' } }) },
  {
    operation: 'holding.create',
    allowed: OWNER,
    async buildInput({ owner }) {
      return { id: randomUUID(), accountId: await createBrokerage(owner), symbol: 'ACME', ...POSITION };
    },
  },
  {
    operation: 'holding.update',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await createHolding(owner), symbol: 'BRK.B', openingPosition: POSITION }),
  },
  {
    operation: 'holding.delete',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await createHolding(owner) }),
  },
  {
    operation: 'holding.setPrice',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await createHolding(owner), price: '12.50' }),
  },
  {
    operation: 'holding.applyQuote',
    allowed: OWNER,
    async buildInput({ owner }) {
      return { id: await createHolding(owner), quote: buildQuote('12.50', { currency: 'USD', previousClose: '12' }) };
    },
  },
  {
    operation: 'trade.create',
    allowed: OWNER,
    buildInput: async ({ owner }) => buildTrade(await createHolding(owner), 'sell', '0.1', 1_000),
  },
  {
    operation: 'trade.update',
    allowed: OWNER,
    async buildInput({ owner }) {
      return { id: await createTrade(owner), terms: { quantity: '3', amount: 3_000, date: DATE, usesCash: true } };
    },
  },
  { operation: 'trade.delete', allowed: OWNER, buildInput: async ({ owner }) => ({ id: await createTrade(owner) }) },
];
