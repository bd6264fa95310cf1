import { useMemo } from 'react';
import type { Account, Transaction } from '@/core/accounts/records';
import { findLinkedTransaction, findLinkTarget, findUserPayment, resolveTarget } from '@/core/links/lookup';
import { findMatchingTransaction, type ExpectedTransaction } from '@/core/links/matching';
import type { LinkTarget, LinkTargetType, MemberPayment } from '@/core/links/payments';
import { findLinkReview, LINK_RECORD_TYPES, listLinkReviews, type LinkReview } from '@/core/links/reviews';
import { useSelectableAccounts } from './useAccounts';
import { useUserId } from './useCurrentUser';
import { useLastChoice } from './usePreferences';
import { useRecordView } from './useRecordView';

/** The user's linked transactions that need a decision, newest first. Key a row by `review.transaction.id`. */
export function useLinkReviews(): LinkReview[] {
  const view = useRecordView(...LINK_RECORD_TYPES);
  const userId = useUserId();
  return useMemo(() => listLinkReviews(view, userId), [view, userId]);
}

/** The shared side of a transaction. */
export function useTransactionLink(transaction: Transaction): { target?: LinkTarget; review?: LinkReview } {
  const view = useRecordView(...LINK_RECORD_TYPES);
  return { target: findLinkTarget(view, transaction), review: findLinkReview(view, transaction) };
}

interface OwnLink {
  payment: MemberPayment | null;
  transaction?: Transaction;
  review?: LinkReview;
}

/** The user's private side of a shared expense or payment. */
export function useOwnLink(target: LinkTarget): OwnLink {
  const view = useRecordView(...LINK_RECORD_TYPES);
  const userId = useUserId();
  const resolvedTarget = resolveTarget(view, target);
  const transaction = findLinkedTransaction(view, resolvedTarget, userId);
  return {
    payment: findUserPayment(view, resolvedTarget, userId),
    transaction,
    review: transaction && findLinkReview(view, transaction),
  };
}

export function useMatchingTransaction(expected: ExpectedTransaction | undefined): Transaction | undefined {
  const view = useRecordView('transaction');
  return expected && findMatchingTransaction(view, expected);
}

/** The account last used in a group, unless it is archived. Expenses and payments are remembered separately. */
export function useRememberedAccount(
  teamId: string,
  targetType: LinkTargetType
): [Account | undefined, (accountId: string | null) => void] {
  const [accountId, rememberAccountId] = useLastChoice(`account:${targetType}:${teamId}`);
  return [useSelectableAccounts().find(({ id }) => id === accountId), rememberAccountId];
}
