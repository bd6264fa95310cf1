import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, showOverlay } from '@/src/components/ui';
import { useTransactionLink } from '@/src/hooks/useLinks';
import { explainReview } from './describeReview';
import { LinkReviewSheet } from './LinkReviewSheet';
import type { UnlinkProps } from './UnlinkRows';

/** Renders nothing unless `transaction` needs a review. */
export function LinkReviewNotice({ transaction, onDeleted }: UnlinkProps): ReactNode {
  const { t } = useTranslation('links');
  const { review } = useTransactionLink(transaction);
  if (!review) return null;
  return (
    <Notice
      tone="warning"
      icon="link-outline"
      message={explainReview(review)}
      action={{
        label: t('review.open'),
        onPress: () => showOverlay(<LinkReviewSheet review={review} onDeleted={onDeleted} />),
      }}
    />
  );
}
