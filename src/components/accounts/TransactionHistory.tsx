import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Account, Transaction } from '@/core/accounts/records';
import { getEntryType } from '@/core/accounts/transactions';
import type { Activity } from '@/core/activity/records';
import { HistorySection } from '@/src/components/activity/HistorySection';
import { useAccounts } from '@/src/hooks/useAccounts';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { formatDate, formatMoney, joinDetails } from '@/src/utils/format';

function describeCreation({ recurrenceId, importId }: Transaction): string {
  if (recurrenceId) return t('accounts:history.repeated');
  return t(importId ? 'accounts:history.imported' : 'accounts:history.created');
}

export function TransactionHistory({
  transaction,
  account,
}: {
  transaction: Transaction;
  account: Account;
}): ReactNode {
  const accounts = useAccounts();
  const categories = useCategoryList(null);

  function describeValues({ kind, purpose, amount, accountId, date, note, categoryId }: Partial<Transaction>): string {
    const namedAccount = accounts.find(({ id }) => id === accountId);
    const text = joinDetails(
      kind && purpose && t(`accounts:entryTypes.${getEntryType({ kind, purpose })}`),
      amount !== undefined && formatMoney(amount, (namedAccount ?? account).currency),
      namedAccount?.name,
      date && formatDate(date),
      note && t('accounts:history.quoted', { text: note }),
      categories.find(({ id }) => id === categoryId)?.name
    );
    return text || t('accounts:history.nothing');
  }

  function describeActivity({ action, before, after }: Activity): string {
    if (action === 'deleted' || action === 'restored') return t(`accounts:history.${action}`);
    if (action === 'conflict')
      return t('activity:conflict', { kept: describeValues(after), lost: describeValues(before) });
    return t('accounts:history.updated', { before: describeValues(before), after: describeValues(after) });
  }

  return (
    <HistorySection
      entityType="transaction"
      entityId={transaction.id}
      describeActivity={describeActivity}
      creation={{ text: describeCreation(transaction), timestamp: transaction.createdAt }}
    />
  );
}
