import type { Account, Transaction } from '@/core/accounts/records';
import type { RecordView } from '@/core/records/memoryDatabase';
import { compareNewestFirst, defineSortedList, defineTotals } from '@/core/records/projections';
import { findLinkedTransaction, findLinkTarget, findUserPayment } from './lookup';
import {
  getLinkedMoney,
  isExpense,
  isLinkedToGroup,
  isReviewedFor,
  type LinkedMoney,
  type LinkTarget,
  type MemberPayment,
} from './payments';

export const LINK_RECORD_TYPES = ['account', 'transaction', 'expense', 'settlement', 'team', 'membership'] as const;
type LinkView = RecordView<(typeof LINK_RECORD_TYPES)[number]>;

type BrokenLinkReason = 'missing' | 'deleted' | 'notPayer' | 'declined' | 'withdrawn' | 'voided' | 'duplicate';

/** A linked transaction that no longer agrees with its shared record. Derived, never stored. */
export type LinkReview = { transaction: Transaction; account: Account } & (
  { reason: 'changed'; target: LinkTarget; payment: MemberPayment; money: LinkedMoney } | { reason: BrokenLinkReason }
);

const linkedTransactionsByDate = defineSortedList('transaction', 'userId', compareNewestFirst, isLinkedToGroup);

const linkCountByTargetId = defineTotals('transaction', 'userId', ({ linkedId }, addToTotal) => {
  if (linkedId) addToTotal(linkedId, 1);
});

function isDuplicateLink(view: LinkView, { id, userId }: Transaction, target: LinkTarget): boolean {
  // Skips the lookup in the common case. A payment can also be linked through the claims merged into it.
  if (isExpense(target) && view.project(linkCountByTargetId, userId).get(target.id) === 1) return false;
  return findLinkedTransaction(view, target, userId)?.id !== id;
}

function getNoPaymentReason(target: LinkTarget): BrokenLinkReason {
  if (isExpense(target)) return target.deletedAt === null ? 'notPayer' : 'deleted';
  const { status } = target;
  return status === 'declined' || status === 'withdrawn' || status === 'voided' ? status : 'missing';
}

export function findLinkReview(view: LinkView, transaction: Transaction): LinkReview | undefined {
  const account = view.get('account', transaction.accountId);
  if (!account || !isLinkedToGroup(transaction)) return undefined;

  const target = findLinkTarget(view, transaction);
  if (!target) return { transaction, account, reason: 'missing' };
  const payment = findUserPayment(view, target, transaction.userId);
  if (!payment) return { transaction, account, reason: getNoPaymentReason(target) };
  if (isDuplicateLink(view, transaction, target)) return { transaction, account, reason: 'duplicate' };
  const money = getLinkedMoney(payment, account.currency);
  return isReviewedFor(transaction, money)
    ? undefined
    : { transaction, account, reason: 'changed', target, payment, money };
}

export function listLinkReviews(view: LinkView, userId: string): LinkReview[] {
  return view
    .project(linkedTransactionsByDate, userId)
    .flatMap((transaction) => findLinkReview(view, transaction) ?? []);
}
