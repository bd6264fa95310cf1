import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditTransaction } from '@/core/accounts/transactions';
import { EditTransactionSheet } from '@/src/components/accounts/EditTransactionSheet';
import { RelatedRecordRows } from '@/src/components/accounts/RelatedRecordRows';
import { TransactionActionRows } from '@/src/components/accounts/TransactionActionRows';
import { TransactionHistory } from '@/src/components/accounts/TransactionHistory';
import { TransactionSummaryCard } from '@/src/components/accounts/TransactionSummaryCard';
import { useDeleteTransaction } from '@/src/components/accounts/useDeleteTransaction';
import { LinkReviewNotice } from '@/src/components/links/LinkReviewNotice';
import { MissingRecordScreen, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useRecord } from '@/src/hooks/useRecordView';

export function TransactionScreen({ route }: ScreenProps<'Transaction'>): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { goBack } = useAppNavigation();
  const deleteTransaction = useDeleteTransaction();
  const transaction = useRecord('transaction', route.params.transactionId);
  const account = useRecord('account', transaction?.accountId);
  if (!transaction || !account) return <MissingRecordScreen title={t('detail.title')} />;

  const canEdit = canEditTransaction(transaction);
  return (
    <Screen
      title={t('detail.title')}
      actions={[
        canEdit && {
          icon: 'create-outline',
          label: t('common:edit'),
          onPress: () => showOverlay(<EditTransactionSheet transaction={transaction} />),
        },
        canEdit && {
          icon: 'trash-outline',
          label: t('common:delete'),
          onPress: async () => (await deleteTransaction(transaction)) && goBack(),
        },
      ]}
    >
      <ScreenScroll>
        <LinkReviewNotice transaction={transaction} onDeleted={goBack} />
        <TransactionSummaryCard transaction={transaction} account={account} />
        <RelatedRecordRows transaction={transaction} />
        <TransactionActionRows transaction={transaction} account={account} />
        <TransactionHistory transaction={transaction} account={account} />
      </ScreenScroll>
    </Screen>
  );
}
