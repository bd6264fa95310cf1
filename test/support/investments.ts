import { randomUUID } from 'node:crypto';
import { toUtcDate } from '@/core/dates';
import { listValuations } from '@/core/investments/portfolio';
import { createAccount } from './accounts';

/** Returns the id of an investment account with 1,000.00 in cash. */
export function createBrokerage(user, fields = {}) {
  return createAccount(user, { name: 'Brokerage', type: 'investment', openingBalance: 100_000, ...fields });
}

/** Returns the id of a holding, by default 10 ACME that cost 100.00. */
export async function addHolding(user, accountId, fields = {}) {
  const input = { id: randomUUID(), accountId, symbol: 'ACME', quantity: '10', costBasis: 10_000, ...fields };
  await user.runCommand('holding.create', input);
  return input.id;
}

export function buildTrade(holdingId, side, quantity, amount, fields = {}) {
  return {
    id: randomUUID(),
    holdingId,
    side,
    quantity,
    amount,
    date: toUtcDate(Date.now()),
    usesCash: true,
    ...fields,
  };
}

export function buildQuote(price, fields = {}) {
  return { symbol: 'ACME', price, at: new Date().toISOString(), ...fields };
}

/** Returns the valuation of the account's largest holding. */
export async function pullValuation(user, accountId) {
  return listValuations(await user.pullView(), accountId)[0];
}
