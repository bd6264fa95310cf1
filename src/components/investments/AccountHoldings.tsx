import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { isOpenPosition } from '@/core/investments/position';
import { IconButton, Inline, LinkButton, ListRow, RowGroup, Section, showOverlay } from '@/src/components/ui';
import { useValuations } from '@/src/hooks/useInvestments';
import { usePriceRefresh } from '@/src/hooks/usePrices';
import { HoldingList } from './HoldingList';
import { NewHoldingSheet } from './HoldingSheets';

/** The holdings section of an investment account's screen. */
export function AccountHoldings({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('investments');
  const valuations = useValuations(account.id);
  const { isRefreshing, onRefresh } = usePriceRefresh(valuations);
  const addHolding = (): Promise<void> => showOverlay(<NewHoldingSheet account={account} />);

  if (valuations.length === 0) {
    return (
      <Section title={t('holdings')}>
        <RowGroup>
          <ListRow
            icon="trending-up-outline"
            title={t('empty.action')}
            subtitle={t('empty.examples')}
            hasChevron
            onPress={addHolding}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      title={t('holdings')}
      trailing={
        <Inline gap="sm">
          {valuations.some(isOpenPosition) && (
            <IconButton
              icon="refresh-outline"
              color="primary"
              label={t('refresh.action')}
              isDisabled={isRefreshing}
              onPress={onRefresh}
            />
          )}
          <LinkButton label={t('add')} onPress={addHolding} />
        </Inline>
      }
    >
      <HoldingList valuations={valuations} />
    </Section>
  );
}
