import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FLOW_KINDS, type FlowKind } from '@/core/insights/cashFlow';
import { TransactionSheet } from '@/src/components/accounts/TransactionSheet';
import { Chip, ChipRow, ScreenScroll, Section, showOverlay, Text } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCashFlows, usePeriod } from '@/src/hooks/useInsights';
import { formatMoney, joinDetails } from '@/src/utils/format';
import { CashFlowCard } from './CashFlowCard';
import { CategoryBreakdown, TopChangeSection } from './CategoryBreakdown';
import { EmptyMonth } from './EmptyMonth';

export function PersonalInsights(): ReactNode {
  const { t } = useTranslation('insights');
  const { openScreen } = useAppNavigation();
  const [period, selectMonth] = usePeriod();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const { byCurrency, primary } = useCashFlows(period);
  const figures = byCurrency.find(({ current }) => current.currency === selectedCurrency) ?? primary;
  const { current, previous } = figures;
  const { currency } = current;
  const usedFlowKinds = FLOW_KINDS.filter((flowKind) => current[flowKind].categories.length > 0);

  function changeMonth(month: string): void {
    // Keeps the charts in one currency while the user moves between months.
    setSelectedCurrency(currency);
    selectMonth(month);
  }

  const createEntryOpener = (flowKind: FlowKind) => (categoryId: string, month: string) =>
    openScreen('InsightEntries', { flowKind, month, currency, categoryId });

  return (
    <ScreenScroll>
      {byCurrency.length > 1 && (
        <ChipRow>
          {byCurrency.map(({ current: flow }) => (
            <Chip
              key={flow.currency}
              role="checkbox"
              label={joinDetails(
                flow.currency,
                t('spentAmount', { amount: formatMoney(flow.spending.total, flow.currency) })
              )}
              isSelected={flow.currency === currency}
              onPress={() => setSelectedCurrency(flow.currency)}
            />
          ))}
        </ChipRow>
      )}
      <CashFlowCard figures={figures} onSelectMonth={changeMonth} />
      {usedFlowKinds.length === 0 ? (
        <EmptyMonth
          month={period.month}
          hasHistory={byCurrency.length > 0}
          onAddExpense={() => showOverlay(<TransactionSheet />)}
        />
      ) : (
        <TopChangeSection
          breakdown={current.spending}
          previous={previous.spending}
          currency={currency}
          onOpenCategory={createEntryOpener('spending')}
        />
      )}
      {usedFlowKinds.map((flowKind) => (
        <Section key={flowKind} title={t(`flowsByCategory.${flowKind}`)}>
          <CategoryBreakdown
            breakdown={current[flowKind]}
            currency={currency}
            onOpenCategory={createEntryOpener(flowKind)}
            hidesChart={flowKind === 'income'}
          />
        </Section>
      ))}
      <Text variant="caption" color="muted" align="center">
        {t('definition')}
      </Text>
    </ScreenScroll>
  );
}
