import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenPosition } from '@/core/investments/position';
import { AccountRow } from '@/src/components/accounts/AccountRow';
import { AccountSheet } from '@/src/components/accounts/AccountSheet';
import { HoldingList } from '@/src/components/investments/HoldingList';
import { NewHoldingSheet } from '@/src/components/investments/HoldingSheets';
import { PortfolioOverview } from '@/src/components/investments/PortfolioOverview';
import {
  EmptyState,
  FloatingButton,
  pickOption,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  showOverlay,
} from '@/src/components/ui';
import { useInvestments } from '@/src/hooks/useInvestments';
import { usePriceRefresh } from '@/src/hooks/usePrices';

export function InvestmentsScreen(): ReactNode {
  const { t } = useTranslation('investments');
  const { accounts, valuations, portfolios } = useInvestments();
  const refresh = usePriceRefresh(valuations);
  const activeAccounts = accounts.filter(({ archived }) => !archived);
  const closedValuations = valuations.filter((valuation) => !isOpenPosition(valuation));
  const hasAccount = activeAccounts.length > 0;
  const hasOpenPosition = portfolios.length > 0;

  async function addHolding(): Promise<void> {
    if (!hasAccount) return showOverlay(<AccountSheet type="investment" />);
    const options = activeAccounts.map(({ id, name, currency }) => ({ value: id, label: name, description: currency }));
    const accountId = options.length > 1 ? await pickOption({ title: t('chooseAccount'), options }) : options[0]?.value;
    const account = activeAccounts.find(({ id }) => id === accountId);
    if (account) await showOverlay(<NewHoldingSheet account={account} />);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={refresh.isRefreshing ? t('refresh.inProgress') : undefined}
      actions={[hasOpenPosition && { icon: 'refresh-outline', label: t('refresh.action'), onPress: refresh.onRefresh }]}
      floatingAction={valuations.length > 0 && <FloatingButton label={t('add')} onPress={addHolding} />}
    >
      <ScreenScroll refresh={hasOpenPosition ? refresh : undefined}>
        {valuations.length === 0 && (
          <EmptyState
            icon="trending-up-outline"
            title={t('empty.title')}
            message={t(hasAccount ? 'empty.message' : 'empty.accountMessage')}
            action={{ label: t(hasAccount ? 'empty.action' : 'empty.accountAction'), onPress: addHolding }}
          />
        )}
        {hasOpenPosition && <PortfolioOverview portfolios={portfolios} />}
        {closedValuations.length > 0 && (
          <Section title={t('pastHoldings')}>
            <HoldingList valuations={closedValuations} />
          </Section>
        )}
        {hasAccount && (
          <Section title={t('accounts')}>
            <RowGroup>
              {activeAccounts.map((account) => (
                <AccountRow key={account.id} account={account} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}
