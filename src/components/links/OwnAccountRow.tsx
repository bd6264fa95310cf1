import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSignedAmount } from '@/core/accounts/transactions';
import { getPaymentKind, type LinkTarget } from '@/core/links/payments';
import { ACCOUNT_APPEARANCES } from '@/src/components/accounts/accountAppearance';
import { ListRow, RowGroup, showOverlay } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useOwnLink } from '@/src/hooks/useLinks';
import { formatSignedMoney, joinDetails } from '@/src/utils/format';
import { LinkReviewNotice } from './LinkReviewNotice';
import { LinkSheet } from './LinkSheet';

/** The account that the user paid `target` from or received it into. Renders nothing if they did neither. */
export function OwnAccountRow({ target }: { target: LinkTarget }): ReactNode {
  const { t } = useTranslation('links');
  const { payment, transaction, review } = useOwnLink(target);
  const accounts = useSelectableAccounts(transaction?.accountId);
  if (review) return <LinkReviewNotice transaction={review.transaction} />;
  if (!payment || accounts.length === 0) return null;

  const account = accounts.find(({ id }) => id === transaction?.accountId);
  const openSheet = (): Promise<void> =>
    showOverlay(<LinkSheet target={target} payment={payment} transaction={transaction} />);
  return (
    <RowGroup>
      {transaction && account ? (
        <ListRow
          {...ACCOUNT_APPEARANCES[account.type]}
          title={t(`linkedTitles.${getPaymentKind(payment)}`, { name: account.name })}
          subtitle={joinDetails(formatSignedMoney(getSignedAmount(transaction), account.currency), t('private'))}
          hasChevron
          onPress={openSheet}
        />
      ) : (
        <ListRow
          icon="wallet-outline"
          tone="neutral"
          title={t('addToAccount')}
          subtitle={t('private')}
          hasChevron
          onPress={openSheet}
        />
      )}
    </RowGroup>
  );
}
