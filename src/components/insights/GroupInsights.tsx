import orderBy from 'lodash/orderBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Totals } from '@/core/records/projections';
import { isCurrentMember } from '@/core/teams/access';
import { BarList } from '@/src/components/charts';
import { NewExpenseSheet } from '@/src/components/expenses/NewExpenseSheet';
import {
  Card,
  LeadAmount,
  MonthPicker,
  Notice,
  ScreenScroll,
  Section,
  showOverlay,
  Stack,
  Text,
} from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useGroupSpending, usePeriod } from '@/src/hooks/useInsights';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';
import { CategoryBreakdown, TopChangeSection } from './CategoryBreakdown';
import { EmptyMonth } from './EmptyMonth';
import { TrendChart } from './TrendChart';

export function GroupInsights({ group }: { group: TeamDetails }): ReactNode {
  const { t } = useTranslation('insights');
  const { openScreen } = useAppNavigation();
  const { id: teamId, currency } = group.team;
  const [period, selectMonth] = usePeriod();
  const { current, previous, trend } = useGroupSpending(teamId, period);
  const maxMemberAmount = Math.max(0, ...current.paidAmounts.values(), ...current.shares.values());

  function openCategory(categoryId: string, month: string): void {
    openScreen('ExpenseSearch', { teamId, categoryId, month });
  }

  function renderMemberTotals(title: string, totals: Totals): ReactNode {
    const items = Array.from(totals, ([memberId, amount]) => ({
      key: memberId,
      label: group.getMemberName(memberId),
      value: amount,
      valueLabel: formatMoney(amount, currency),
      onPress: () => openScreen('ExpenseSearch', { teamId, memberId, month: period.month }),
    }));
    return (
      <Section title={title}>
        <Card paddingY="sm">
          <BarList items={orderBy(items, 'value', 'desc')} maxValue={maxMemberAmount} />
        </Card>
      </Section>
    );
  }

  return (
    <ScreenScroll>
      <Card gap="sm" paddingY="sm">
        <MonthPicker month={period.month} onChange={selectMonth} />
        <Stack accessible align="center">
          <LeadAmount>{formatMoney(current.total, currency)}</LeadAmount>
          <Text variant="caption" color="muted">
            {t('groupSpending')}
          </Text>
        </Stack>
        <TrendChart
          trend={trend.map(({ month, total }) => ({ month, totals: [{ flowKind: 'spending', amount: total }] }))}
          currency={currency}
          selectedMonth={period.month}
          onSelectMonth={selectMonth}
        />
      </Card>
      {!isCurrentMember(group.actor) && <Notice message={t('formerMember')} />}
      {current.categories.length === 0 ? (
        <EmptyMonth
          month={period.month}
          hasHistory={trend.some(({ total }) => total !== 0)}
          onAddExpense={group.canEdit ? () => showOverlay(<NewExpenseSheet group={group} />) : undefined}
        />
      ) : (
        <>
          <Section title={t('byCategory')}>
            <CategoryBreakdown breakdown={current} currency={currency} onOpenCategory={openCategory} />
          </Section>
          <TopChangeSection breakdown={current} previous={previous} currency={currency} onOpenCategory={openCategory} />
          {renderMemberTotals(t('whoPaid'), current.paidAmounts)}
          {renderMemberTotals(t('whoConsumed'), current.shares)}
        </>
      )}
    </ScreenScroll>
  );
}
