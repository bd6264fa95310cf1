import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account, Transaction } from '@/core/accounts/records';
import { getEntryType, getSignedAmount } from '@/core/accounts/transactions';
import { Card, CardHeading, LeadAmount, PendingSyncLabel } from '@/src/components/ui';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import { formatDate, formatSignedMoney, joinDetails } from '@/src/utils/format';
import { useTransactionDescription } from './useTransactionDescription';

export function TransactionSummaryCard({
  transaction,
  account,
}: {
  transaction: Transaction;
  account: Account;
}): ReactNode {
  const { t } = useTranslation('accounts');
  const { icon, tone, title } = useTransactionDescription(transaction);
  const category = useRecord('category', transaction.categoryId);
  const isPending = useIsPending('transaction', transaction.id);
  const signedAmount = getSignedAmount(transaction);
  return (
    <Card>
      <CardHeading
        icon={icon}
        tone={tone}
        title={title}
        subtitle={joinDetails(
          formatDate(transaction.date),
          t(`entryTypes.${getEntryType(transaction)}`),
          category?.name
        )}
      />
      <LeadAmount color={signedAmount > 0 ? 'positive' : 'text'}>
        {formatSignedMoney(signedAmount, account.currency)}
      </LeadAmount>
      {isPending && <PendingSyncLabel />}
    </Card>
  );
}
