import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPaymentKind, getTargetType } from '@/core/links/payments';
import type { LinkReview } from '@/core/links/reviews';
import { useTransactionDescription } from '@/src/components/accounts/useTransactionDescription';
import { ListRow, Notice, Sheet, showOverlay, Stack, useOverlay } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { explainReview } from './describeReview';
import { LinkSheet } from './LinkSheet';
import { UnlinkRows, type UnlinkProps } from './UnlinkRows';

function AmountChangeRows({ review }: { review: Extract<LinkReview, { reason: 'changed' }> }): ReactNode {
  const { t } = useTranslation('links');
  const { close } = useOverlay();
  const { tryCommand } = useCommand();
  const { account, transaction, target, payment, money } = review;

  async function saveAmount(amount: number): Promise<void> {
    const input = { targetType: getTargetType(target), targetId: target.id, accountId: account.id, amount };
    if (await tryCommand('link.save', input)) close();
  }

  async function updateAmount(): Promise<void> {
    if (money.linkedCurrency === account.currency) return saveAmount(Math.abs(money.linkedAmount));
    close();
    await showOverlay(<LinkSheet target={target} payment={payment} transaction={transaction} />);
  }

  return (
    <Stack>
      <ListRow
        icon="sync-outline"
        title={t('review.update')}
        subtitle={t('review.updateDescription')}
        onPress={updateAmount}
      />
      {getPaymentKind(payment) === transaction.kind ? (
        <ListRow
          icon="checkmark-outline"
          tone="neutral"
          title={t('review.keepAmount')}
          subtitle={t('review.keepAmountDescription')}
          onPress={() => saveAmount(transaction.amount)}
        />
      ) : (
        <UnlinkRows transaction={transaction} />
      )}
    </Stack>
  );
}

export function LinkReviewSheet({
  review,
  onDeleted,
}: { review: LinkReview } & Pick<UnlinkProps, 'onDeleted'>): ReactNode {
  const { title } = useTransactionDescription(review.transaction);
  return (
    <Sheet title={title}>
      <Notice tone="warning" message={explainReview(review)} />
      {review.reason === 'changed' ? (
        <AmountChangeRows review={review} />
      ) : (
        <UnlinkRows transaction={review.transaction} onDeleted={onDeleted} />
      )}
    </Sheet>
  );
}
