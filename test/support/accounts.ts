import { randomUUID } from 'node:crypto';
import { getAccountBalance } from '@/core/accounts/balances';
import { getDefaultCategoryId } from '@/core/categories/defaults';
import { getMonth, toUtcDate } from '@/core/dates';
import { computeCashFlows } from '@/core/insights/cashFlow';

/** Returns the new account's id. */
export async function createAccount(user, fields = {}) {
  const input = { id: randomUUID(), name: 'Everyday', type: 'bank', currency: 'USD', openingBalance: 0, ...fields };
  await user.runCommand('account.create', input);
  return input.id;
}

export function buildTransactionInput(accountId, fields = {}) {
  return { id: randomUUID(), accountId, kind: 'expense', amount: 1000, date: toUtcDate(Date.now()), ...fields };
}

/** Returns the new transaction's id. */
export async function addTransaction(user, accountId, fields = {}) {
  const input = buildTransactionInput(accountId, fields);
  await user.runCommand('transaction.create', input);
  return input.id;
}

export function buildTransferInput(fromAccountId, toAccountId, fields = {}) {
  return { id: randomUUID(), fromAccountId, toAccountId, amount: 1000, date: toUtcDate(Date.now()), ...fields };
}

/** Returns the id of the outgoing leg. */
export async function addTransfer(user, fromAccountId, toAccountId, fields = {}) {
  const input = buildTransferInput(fromAccountId, toAccountId, fields);
  await user.runCommand('transfer.create', input);
  return input.id;
}

/** Returns the id of the user's transaction for the expense or settlement `targetId`. */
export async function saveLink(user, targetType, targetId, accountId, amount = null) {
  await user.runCommand('link.save', { targetType, targetId, accountId, amount });
  return (await user.pullView()).list('transaction', 'linkedId', targetId)[0]?.id;
}

export function listBalances(view, ...accountIds) {
  return accountIds.map((id) => getAccountBalance(view, view.get('account', id)));
}

export function getOwnCategoryId(user, name) {
  return getDefaultCategoryId({ kind: 'user', id: user.id }, name);
}

/** Returns `{spending, income}` as the user's device computes them, for a user with one currency. */
export async function pullCashFlow(user, month = getMonth(toUtcDate(Date.now()))) {
  const [cashFlow] = computeCashFlows(await user.pullView(), user.id, month);
  return { spending: cashFlow?.spending.total ?? 0, income: cashFlow?.income.total ?? 0 };
}
