import type { Account, Transaction } from '@/core/accounts/records';
import type { CommandContext } from '@/core/commands/context';
import { findLinkedTransaction } from '@/core/links/lookup';
import { getLinkedMoney, getMemberPayment, isExpense, type LinkTarget } from '@/core/links/payments';
import type { RecordView } from '@/core/records/memoryDatabase';

type SharedEntryView = RecordView<'team' | 'membership' | 'expense' | 'settlement' | 'transaction'>;

/** A group expense or payment that moved the user's money but is in none of their accounts. */
export interface SharedEntry {
  target: LinkTarget;
  date: string;
  /** As a statement has it: negative for money out. */
  amount: number;
}

/** Undefined unless `target` states what `memberId` paid or received in `accountCurrency`. */
function toSharedEntry(
  target: LinkTarget,
  memberId: string,
  groupCurrency: string,
  accountCurrency: string
): SharedEntry | undefined {
  const payment = getMemberPayment(target, memberId, groupCurrency);
  const money = payment && getLinkedMoney(payment, accountCurrency);
  if (money?.linkedCurrency !== accountCurrency) return undefined;
  return { target, date: target.date, amount: -money.linkedAmount };
}

/** Returns the user's shared entries whose amount is one of `amounts`. */
export function listSharedEntries(view: SharedEntryView, account: Account, amounts: Set<number>): SharedEntry[] {
  return view.list('membership', 'userId', account.userId).flatMap(({ id: memberId, teamId }) => {
    const team = view.get('team', teamId);
    if (!team) return [];
    return [...view.list('expense', 'teamId', teamId), ...view.list('settlement', 'teamId', teamId)]
      .flatMap((target) => toSharedEntry(target, memberId, team.currency, account.currency) ?? [])
      .filter(({ amount, target }) => amounts.has(amount) && !findLinkedTransaction(view, target, account.userId));
  });
}

/** Returns, by id, those of `targetIds` that are shared entries of the account's owner. */
export async function loadSharedEntries(
  { records }: CommandContext,
  account: Account,
  targetIds: readonly string[]
): Promise<Map<string, SharedEntry>> {
  const entries = new Map<string, SharedEntry>();
  if (targetIds.length === 0) return entries;
  const targets = [
    ...(await records.getMany('expense', targetIds)),
    ...(await records.getMany('settlement', targetIds)),
  ];
  const memberships = await records.list('membership', 'userId', account.userId);
  const teams = await records.getMany(
    'team',
    memberships.map(({ teamId }) => teamId)
  );
  const transactions = await records.list('transaction', 'userId', account.userId);
  const linkedIds = new Set(transactions.map(({ linkedId }) => linkedId));

  for (const target of targets.filter(({ id }) => !linkedIds.has(id))) {
    const member = memberships.find(({ teamId }) => teamId === target.teamId);
    const team = teams.find(({ id }) => id === target.teamId);
    const entry = member && team && toSharedEntry(target, member.id, team.currency, account.currency);
    if (entry) entries.set(target.id, entry);
  }
  return entries;
}

/** The fields that link a transaction of `account` to `entry`. */
export function toLinkFields({ target, amount }: SharedEntry, account: Account): Partial<Transaction> {
  return {
    purpose: isExpense(target) ? 'shared_expense' : 'settlement',
    linkedId: target.id,
    linkedAmount: -amount,
    linkedCurrency: account.currency,
  };
}
