import { randomUUID } from 'node:crypto';
import { toUtcDate } from '@/core/dates';
import { getCreatorMemberId } from '@/core/teams/teamCommands';

/**
 * Creates a group owned by `owner`. Each of `others` is a user, who joins, or a string, for a name-only member.
 * Returns `{id, currency, memberIds}`, where `memberIds` maps each name to its membership id, in list order.
 */
export async function createGroup(owner, others = [], fields = {}) {
  const input = { id: randomUUID(), name: 'Maple Street', kind: 'household', currency: 'USD', ...fields };
  const members = others.map((other) => ({ id: randomUUID(), name: other.name ?? other }));
  await owner.runCommand('team.create', { ...input, members });
  for (const [index, other] of others.entries()) await other.joinTeam?.(members[index].id, owner);
  const memberIds = {
    [owner.name]: getCreatorMemberId(input.id),
    ...Object.fromEntries(members.map(({ id, name }) => [name, id])),
  };
  return { id: input.id, currency: input.currency, memberIds };
}

/**
 * Builds an expense's `money`. `paidBy` is a name or `{name: amount}`, by default the owner. `split` is a list of
 * names or `{name: value}`, by default everyone.
 */
export function buildMoney(
  { currency, memberIds },
  { amount, paidBy = Object.keys(memberIds)[0], split = Object.keys(memberIds), ...fields }
) {
  const paidAmounts = typeof paidBy === 'string' ? { [paidBy]: amount } : paidBy;
  const splitValues = Array.isArray(split) ? split.map((name) => [name, 1]) : Object.entries(split);
  return {
    amount,
    currency,
    payers: Object.entries(paidAmounts).map(([name, paid]) => ({ memberId: memberIds[name], amount: paid })),
    splitMode: 'equal',
    participants: splitValues.map(([name, value]) => ({ memberId: memberIds[name], value: String(value) })),
    ...fields,
  };
}

export function buildExpense(
  group,
  { id = randomUUID(), note = 'Groceries', date = toUtcDate(Date.now()), categoryId = null, ...money }
) {
  return { id, teamId: group.id, note, date, categoryId, money: buildMoney(group, money) };
}

/** Returns the new expense's id. */
export async function addExpense(user, group, fields) {
  const input = buildExpense(group, fields);
  await user.runCommand('expense.create', input);
  return input.id;
}

/** Records a payment between two member names as `user`, and returns its id. */
export async function addPayment(user, group, { from, to, ...fields }) {
  const input = {
    id: randomUUID(),
    teamId: group.id,
    fromId: group.memberIds[from],
    toId: group.memberIds[to],
    date: toUtcDate(Date.now()),
    ...fields,
  };
  await user.runCommand('settlement.create', input);
  return input.id;
}
