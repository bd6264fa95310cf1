import { getBalances } from '@/core/balances/balances';
import { getPaymentPlan } from '@/core/balances/plan';
import { getShareState } from '@/core/balances/shareStatus';
import { addExpense, addPayment, createGroup } from './groups';
import { MemoryServer } from './memoryServer';

/** A group on the in-memory server, with results by member name. The first of `names` is the owner. */
export async function createGroupScenario(names = ['A', 'B', 'C'], { nameOnly = [], ...groupFields } = {}) {
  const server = new MemoryServer();
  const users = {};
  for (const name of names) if (!nameOnly.includes(name)) users[name] = await server.signUp(name);
  const owner = users[names[0]];
  const group = await createGroup(
    owner,
    names.slice(1).map((name) => users[name] ?? name),
    groupFields
  );
  const { view } = server;
  const getName = (memberId) => view.get('membership', memberId).name;

  return {
    server,
    view,
    users,
    group,
    getName,
    addExpense: (fields) => addExpense(owner, group, fields),
    /** Recorded by the receiver, so it is confirmed at once. */
    recordPayment: (from, to, amount, fields = {}) => addPayment(users[to], group, { from, to, amount, ...fields }),
    claimPayment: (from, to, amount, fields = {}) => addPayment(users[from], group, { from, to, amount, ...fields }),
    getShares: (expenseId) => view.get('expense', expenseId).shares.map(({ amount }) => amount),
    getBalances: () =>
      Object.fromEntries([...getBalances(view, group.id)].map(([memberId, amount]) => [getName(memberId), amount])),
    getPlan: () =>
      getPaymentPlan(view, group.id).map(({ fromId, toId, amount }) => [getName(fromId), getName(toId), amount]),
    getShareStatus: (expenseId, name) =>
      getShareState(view, view.get('expense', expenseId), group.memberIds[name]).status,
    listNotificationTypes: (name) => view.list('notification', 'userId', users[name].id).map(({ type }) => type),
  };
}
