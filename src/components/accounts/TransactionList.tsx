import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { EmptyState, MonthList, showOverlay } from '@/src/components/ui';
import { isFilterActive, useTransactionList, type TransactionFilter } from '@/src/hooks/useTransactions';
import { formatSignedMoney, joinDetails } from '@/src/utils/format';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';

interface TransactionListProps {
  /** If omitted, the list spans every account. */
  account?: Account;
  filter: TransactionFilter;
  header?: ReactNode;
}

export function TransactionList({ account, filter, header }: TransactionListProps): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const deferredFilter = useDeferredValue(filter);
  const { items, getMonthTotals } = useTransactionList(account, deferredFilter);

  function formatMonthTotal(month: string): string {
    return joinDetails(
      ...Array.from(getMonthTotals(month), ([currency, amount]) => formatSignedMoney(amount, currency))
    );
  }

  return (
    <MonthList
      items={items}
      renderRow={({ transaction, runningBalance }) => (
        <TransactionRow transaction={transaction} runningBalance={runningBalance} />
      )}
      formatMonthTotal={formatMonthTotal}
      header={header}
      emptyState={
        isFilterActive(deferredFilter) ? (
          <EmptyState
            icon="search-outline"
            title={t('common:noMatches.title')}
            message={t('common:noMatches.message')}
          />
        ) : (
          <EmptyState
            icon="receipt-outline"
            title={t('list.empty.title')}
            message={t('list.empty.message')}
            action={{
              label: t('list.empty.action'),
              onPress: () => showOverlay(<TransactionSheet accountId={account?.id} />),
            }}
          />
        )
      }
    />
  );
}
