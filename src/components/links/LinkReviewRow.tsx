import type { ReactNode } from 'react';
import type { LinkReview } from '@/core/links/reviews';
import { useTransactionDescription } from '@/src/components/accounts/useTransactionDescription';
import { ListRow, showOverlay } from '@/src/components/ui';
import { describeReviewReason } from './describeReview';
import { LinkReviewSheet } from './LinkReviewSheet';

/** A dashboard row for a transaction that no longer agrees with its group. Key it by `review.transaction.id`. */
export function LinkReviewRow({ review }: { review: LinkReview }): ReactNode {
  const { title } = useTransactionDescription(review.transaction);
  return (
    <ListRow
      icon="link-outline"
      tone="warning"
      title={title}
      subtitle={describeReviewReason(review)}
      hasChevron
      onPress={() => showOverlay(<LinkReviewSheet review={review} />)}
    />
  );
}
