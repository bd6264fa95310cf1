import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@/core/accounts/records';
import { canEditTransaction, getSignedAmount } from '@/core/accounts/transactions';
import { Badge, ListRow, showOverlay, SwipeActions } from '@/src/components/ui';
import { ACCOUNT_CAPTION_LENGTH } from '@/src/constants/accounts.config';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useTransactionLink } from '@/src/hooks/useLinks';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import { formatDateWithoutYear, formatSignedMoney, joinDetails } from '@/src/utils/format';
import { describeBalance } from './accountAppearance';
import { EditTransactionSheet } from './EditTransactionSheet';
import { useDeleteTransaction } from './useDeleteTransaction';
import { useTransactionDescription } from './useTransactionDescription';

interface TransactionRowProps {
  transaction: Transaction;
  /** Shown under the amount. If undefined, the account's name is shown there. */
  runningBalance: number | undefined;
}

export function TransactionRow({ transaction, runningBalance }: TransactionRowProps): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { openScreen } = useAppNavigation();
  const deleteTransaction = useDeleteTransaction();
  const account = useRecord('account', transaction.accountId);
  const isPending = useIsPending('transaction', transaction.id);
  const { review } = useTransactionLink(transaction);
  const { detail, ...description } = useTransactionDescription(transaction);
  if (!account) return null;

  const signedAmount = getSignedAmount(transaction);
  const canEdit = canEditTransaction(transaction);
  return (
    <SwipeActions
      rowId={transaction.id}
      actions={[
        canEdit && {
          label: t('common:edit'),
          icon: 'create-outline',
          tone: 'primary',
          onPress: () => showOverlay(<EditTransactionSheet transaction={transaction} />),
        },
        canEdit && {
          label: t('common:delete'),
          icon: 'trash-outline',
          tone: 'negative',
          onPress: () => deleteTransaction(transaction),
        },
      ]}
    >
      <ListRow
        {...description}
        subtitle={joinDetails(formatDateWithoutYear(transaction.date), detail)}
        isPending={isPending}
        footer={review && <Badge tone="warning" label={t('row.needsReview')} />}
        value={formatSignedMoney(signedAmount, account.currency)}
        valueColor={signedAmount > 0 ? 'positive' : 'text'}
        valueCaption={
          runningBalance === undefined
            ? truncate(account.name, { length: ACCOUNT_CAPTION_LENGTH, omission: '…' })
            : describeBalance(account, runningBalance)
        }
        onPress={() => openScreen('Transaction', { transactionId: transaction.id })}
      />
    </SwipeActions>
  );
}
