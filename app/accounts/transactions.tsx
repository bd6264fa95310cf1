import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthRange } from '@/core/dates';
import { TransactionFilterChips } from '@/src/components/accounts/TransactionFilterChips';
import { TransactionList } from '@/src/components/accounts/TransactionList';
import { TransactionSheet } from '@/src/components/accounts/TransactionSheet';
import { FloatingButton, Screen, SearchField, showOverlay } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import type { TransactionFilter } from '@/src/hooks/useTransactions';

export function TransactionsScreen({ route }: ScreenProps<'Transactions'>): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { categoryId, month } = route.params ?? {};
  const [filter, setFilter] = useState<TransactionFilter>({
    query: '',
    categoryId: categoryId === 'none' ? null : categoryId,
    dateRange: month ? getMonthRange(month) : undefined,
  });
  return (
    <Screen
      title={t('list.title')}
      tabs={
        <SearchField
          label={t('list.searchPlaceholder')}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
      }
      floatingAction={
        filter.query === '' && (
          <FloatingButton
            label={t('common:add')}
            onPress={() => showOverlay(<TransactionSheet accountId={filter.accountId} />)}
          />
        )
      }
    >
      <TransactionList
        filter={filter}
        header={<TransactionFilterChips filter={filter} onChange={setFilter} showsAccount />}
      />
    </Screen>
  );
}
