import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FLOW_KINDS, type CashFlow } from '@/core/insights/cashFlow';
import { BarList } from '@/src/components/charts';
import { Card, KeyValueRow, MonthPicker, Stack } from '@/src/components/ui';
import type { PeriodFigures } from '@/src/hooks/useInsights';
import { formatMoney } from '@/src/utils/format';
import { FLOW_COLORS, TrendChart } from './TrendChart';

interface CashFlowCardProps {
  figures: PeriodFigures<CashFlow>;
  onSelectMonth: (month: string) => void;
}

/** Income against spending in the selected month and over the trend. The horizontal bars double as the legend. */
export function CashFlowCard({ figures: { current, trend }, onSelectMonth }: CashFlowCardProps): ReactNode {
  const { t } = useTranslation('insights');
  const { currency, spending, income } = current;
  const netAmount = income.total - spending.total;
  return (
    <Card gap="sm" paddingY="sm">
      <Stack>
        <MonthPicker month={spending.month} onChange={onSelectMonth} />
        <BarList
          items={FLOW_KINDS.map((flowKind) => ({
            key: flowKind,
            label: t(`flows.${flowKind}`),
            value: current[flowKind].total,
            valueLabel: formatMoney(current[flowKind].total, currency),
            color: FLOW_COLORS[flowKind],
          }))}
        />
        {income.total > 0 && (
          <KeyValueRow
            label={t(netAmount < 0 ? 'overspent' : 'leftOver')}
            value={formatMoney(Math.abs(netAmount), currency)}
            valueColor={netAmount < 0 ? 'negative' : 'positive'}
          />
        )}
      </Stack>
      <TrendChart
        trend={trend.map((flow) => ({
          month: flow.spending.month,
          totals: FLOW_KINDS.map((flowKind) => ({ flowKind, amount: flow[flowKind].total })),
        }))}
        currency={currency}
        selectedMonth={spending.month}
        onSelectMonth={onSelectMonth}
      />
    </Card>
  );
}
