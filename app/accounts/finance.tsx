import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountList } from '@/src/components/accounts/AccountList';
import { AccountSheet } from '@/src/components/accounts/AccountSheet';
import { CreateAccountPrompt } from '@/src/components/accounts/CreateAccountPrompt';
import { FinanceShortcuts } from '@/src/components/accounts/FinanceShortcuts';
import { NetWorthCard } from '@/src/components/accounts/NetWorthCard';
import { TransactionSheet } from '@/src/components/accounts/TransactionSheet';
import { TransferSheet } from '@/src/components/accounts/TransferSheet';
import { Card, FloatingButton, ListRow, RowGroup, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useAccounts, useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';

export function FinanceScreen(): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { openScreen } = useAppNavigation();
  const hasNoAccounts = useAccounts().length === 0;
  const activeAccountCount = useSelectableAccounts().length;
  return (
    <Screen
      isHero
      title={t('common:tabs.Finance')}
      actions={[
        activeAccountCount > 1 && {
          icon: 'swap-horizontal',
          label: t('entryTypes.transfer'),
          onPress: () => showOverlay(<TransferSheet />),
        },
      ]}
      floatingAction={
        activeAccountCount > 0 && (
          <FloatingButton label={t('common:add')} onPress={() => showOverlay(<TransactionSheet />)} />
        )
      }
    >
      <ScreenScroll>
        <NetWorthCard />
        {hasNoAccounts && (
          <Card>
            <CreateAccountPrompt reason="empty" />
          </Card>
        )}
        <FinanceShortcuts />
        <AccountList />
        <RowGroup>
          <ListRow
            icon="add"
            title={t('newAccount')}
            subtitle={t('newAccountDescription')}
            onPress={() => showOverlay(<AccountSheet />)}
          />
          <ListRow
            icon="pricetags-outline"
            tone="neutral"
            title={t('categories.title')}
            subtitle={t('categories.description')}
            hasChevron
            onPress={() => openScreen('Categories')}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
