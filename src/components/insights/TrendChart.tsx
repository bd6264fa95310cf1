import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlowKind } from '@/core/insights/cashFlow';
import { ColumnChart } from '@/src/components/charts';
import { formatMoney, formatMonth } from '@/src/utils/format';

export const FLOW_COLORS = { spending: 'primary', income: 'positive' } as const;

interface TrendMonth {
  month: string;
  totals: readonly { flowKind: FlowKind; amount: number }[];
}

interface TrendChartProps {
  trend: readonly TrendMonth[];
  currency: string;
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

/** One column per month. Renders nothing if every amount is zero. */
export function TrendChart({ trend, currency, selectedMonth, onSelectMonth }: TrendChartProps): ReactNode {
  const { t } = useTranslation(['insights', 'common']);
  if (trend.every(({ totals }) => totals.every(({ amount }) => amount === 0))) return null;

  const columns = trend.map(({ month, totals }) => ({
    key: month,
    label: dayjs(month).format('MMM'),
    accessibilityLabel: t('common:labelledValue', {
      label: formatMonth(month),
      value: totals
        .map(({ flowKind, amount }) => `${t(`flows.${flowKind}`)} ${formatMoney(amount, currency)}`)
        .join(', '),
    }),
    bars: totals.map(({ flowKind, amount }) => ({ value: amount, color: FLOW_COLORS[flowKind] })),
  }));
  return (
    <ColumnChart
      label={t('trend')}
      columns={columns}
      selectedKey={selectedMonth}
      onSelect={onSelectMonth}
      formatValue={(amount) => formatMoney(amount, currency)}
    />
  );
}
