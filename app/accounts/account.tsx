import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountMenuSheet } from '@/src/components/accounts/AccountMenuSheet';
import { AccountSheet } from '@/src/components/accounts/AccountSheet';
import { AccountSummary } from '@/src/components/accounts/AccountSummary';
import { TransactionFilterChips } from '@/src/components/accounts/TransactionFilterChips';
import { TransactionList } from '@/src/components/accounts/TransactionList';
import { TransactionSheet } from '@/src/components/accounts/TransactionSheet';
import { FloatingButton, MissingRecordScreen, Screen, SearchField, showOverlay } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useRecord } from '@/src/hooks/useRecordView';
import type { TransactionFilter } from '@/src/hooks/useTransactions';

export function AccountScreen({ route }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const account = useRecord('account', route.params.accountId);
  const [filter, setFilter] = useState<TransactionFilter>({ query: '' });
  const [isSearching, setIsSearching] = useState(false);
  if (!account) return <MissingRecordScreen title={t('account')} />;

  function closeSearch(): void {
    setIsSearching(false);
    setFilter({ ...filter, query: '' });
  }

  return (
    <Screen
      title={account.name}
      actions={
        isSearching
          ? [{ icon: 'close', label: t('list.closeSearch'), onPress: closeSearch }]
          : [
              { icon: 'search-outline', label: t('common:search'), onPress: () => setIsSearching(true) },
              {
                icon: 'create-outline',
                label: t('form.editTitle'),
                onPress: () => showOverlay(<AccountSheet account={account} />),
              },
              {
                icon: 'ellipsis-horizontal',
                label: t('menu.label'),
                onPress: () => showOverlay(<AccountMenuSheet account={account} />),
              },
            ]
      }
      tabs={
        isSearching && (
          <SearchField
            label={t('list.searchPlaceholder')}
            value={filter.query}
            onChangeText={(query) => setFilter({ ...filter, query })}
            autoFocus
          />
        )
      }
      floatingAction={
        !isSearching && (
          <FloatingButton
            label={t('common:add')}
            onPress={() => showOverlay(<TransactionSheet accountId={account.id} />)}
          />
        )
      }
    >
      <TransactionList
        account={account}
        filter={filter}
        header={
          <>
            {!isSearching && <AccountSummary account={account} />}
            <TransactionFilterChips filter={filter} onChange={setFilter} />
          </>
        }
      />
    </Screen>
  );
}
