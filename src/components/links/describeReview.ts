import { t } from 'i18next';
import { getSignedAmount } from '@/core/accounts/transactions';
import { getPaymentKind } from '@/core/links/payments';
import type { LinkReview } from '@/core/links/reviews';
import { formatMoney, formatSignedMoney } from '@/src/utils/format';

export function describeReviewReason(review: LinkReview): string {
  if (review.reason !== 'changed') return t(`links:review.reasons.${review.reason}`);
  const { linkedAmount, linkedCurrency } = review.money;
  return t(`links:review.changed.${getPaymentKind(review.payment)}`, {
    amount: formatMoney(Math.abs(linkedAmount), linkedCurrency),
  });
}

/** The reason, followed by what the account shows. */
export function explainReview(review: LinkReview): string {
  const { account, transaction } = review;
  return t('links:review.explanation', {
    reason: describeReviewReason(review),
    name: account.name,
    amount: formatSignedMoney(getSignedAmount(transaction), account.currency),
  });
}
