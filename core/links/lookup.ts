import sortBy from 'lodash/sortBy';
import type { Transaction } from '@/core/accounts/records';
import type { RecordView } from '@/core/records/memoryDatabase';
import { compareNewestFirst, defineSortedList } from '@/core/records/projections';
import type { Settlement } from '@/core/settlements/records';
import { getMemberPayment, isExpense, type LinkTarget, type MemberPayment } from './payments';

const mergedClaimsByPayer = defineSortedList(
  'settlement',
  'fromId',
  compareNewestFirst,
  ({ status }) => status === 'merged'
);

/** Returns the id of `target` and of the `claims` merged into it. A link to any of them is a link to `target`. */
export function listEquivalentIds(target: LinkTarget, claims: readonly Settlement[]): string[] {
  return [target.id, ...claims.filter(({ mergedIntoId }) => mergedIntoId === target.id).map(({ id }) => id)];
}

/** Of a user's transactions for one target, the oldest is the link and any other is a duplicate. */
export function selectOwnLink(transactions: readonly Transaction[], userId: string): Transaction | undefined {
  const ownTransactions = transactions.filter((transaction) => transaction.userId === userId);
  return sortBy(ownTransactions, 'createdAt', 'id')[0];
}

/** Returns the payment that a merged claim counts through, and any other target unchanged. */
export function resolveTarget(view: RecordView<'settlement'>, target: LinkTarget): LinkTarget {
  return isExpense(target) ? target : (view.get('settlement', target.mergedIntoId) ?? target);
}

/** Undefined if `transaction` is not linked to a group, or its target is gone or no longer visible. */
export function findLinkTarget(
  view: RecordView<'expense' | 'settlement'>,
  { purpose, linkedId }: Transaction
): LinkTarget | undefined {
  if (purpose === 'shared_expense') return view.get('expense', linkedId);
  const settlement = purpose === 'settlement' ? view.get('settlement', linkedId) : undefined;
  return settlement && resolveTarget(view, settlement);
}

export function findLinkedTransaction(
  view: RecordView<'transaction' | 'settlement'>,
  target: LinkTarget,
  userId: string
): Transaction | undefined {
  const claims = isExpense(target) ? [] : view.project(mergedClaimsByPayer, target.fromId);
  const transactions = listEquivalentIds(target, claims).flatMap((id) => view.list('transaction', 'linkedId', id));
  return selectOwnLink(transactions, userId);
}

export function findUserPayment(
  view: RecordView<'team' | 'membership'>,
  target: LinkTarget,
  userId: string
): MemberPayment | null {
  const team = view.get('team', target.teamId);
  const member = view.list('membership', 'userId', userId).find(({ teamId }) => teamId === target.teamId);
  return team && member ? getMemberPayment(target, member.id, team.currency) : null;
}
