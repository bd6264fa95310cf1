import { t as translate } from 'i18next';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '@/core/categories/records';
import { findTopChange, NO_CATEGORY_ID, type Breakdown } from '@/core/insights/breakdown';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import { DonutChart } from '@/src/components/charts';
import { ListRow, RowGroup, Section, Stack } from '@/src/components/ui';
import { formatMoney, formatMonth, formatSignedMoney } from '@/src/utils/format';
import { formatShare } from '@/src/utils/formatNumbers';

interface BreakdownProps {
  breakdown: Breakdown;
  currency: string;
  onOpenCategory: (categoryId: string, month: string) => void;
}

export function getCategoryName(category: Category | undefined): string {
  return category?.name ?? translate('categories:uncategorized');
}

/** The donut and the list of one month's categories. */
export function CategoryBreakdown({
  breakdown: { month, categories },
  currency,
  onOpenCategory,
  hidesChart,
}: BreakdownProps & { hidesChart?: boolean }): ReactNode {
  const { t } = useTranslation('insights');
  const positiveTotal = sumBy(categories, ({ amount }) => Math.max(amount, 0));
  return (
    <RowGroup>
      {!hidesChart && positiveTotal > 0 && (
        <Stack paddingY="lg">
          <DonutChart
            label={t('byCategory')}
            slices={categories.map(({ category, amount }) => ({ label: getCategoryName(category), value: amount }))}
          />
        </Stack>
      )}
      {categories.map(({ key, category, amount }) => (
        <ListRow
          key={key}
          {...getCategoryAppearance(category)}
          title={getCategoryName(category)}
          subtitle={amount > 0 ? formatShare(amount, positiveTotal) : t('netRefund')}
          value={formatMoney(amount, currency)}
          onPress={() => onOpenCategory(category?.id ?? NO_CATEGORY_ID, month)}
        />
      ))}
    </RowGroup>
  );
}

/** The spending category that moved most against `previous`. */
export function TopChangeSection({
  breakdown,
  previous,
  currency,
  onOpenCategory,
}: BreakdownProps & { previous: Breakdown }): ReactNode {
  const { t } = useTranslation('insights');
  const change = findTopChange(breakdown, previous);
  if (!change) return null;
  const { category, amount, previousAmount } = change;
  const isIncrease = amount > previousAmount;
  const monthWithEntries = amount === 0 ? previous.month : breakdown.month;
  return (
    <Section title={t('topChange.title')}>
      <RowGroup>
        <ListRow
          icon={isIncrease ? 'trending-up-outline' : 'trending-down-outline'}
          tone={isIncrease ? 'negative' : 'positive'}
          title={getCategoryName(category)}
          subtitle={t(isIncrease ? 'topChange.up' : 'topChange.down', {
            amount: formatMoney(previousAmount, currency),
            month: formatMonth(previous.month),
          })}
          value={formatSignedMoney(amount - previousAmount, currency)}
          onPress={() => onOpenCategory(category?.id ?? NO_CATEGORY_ID, monthWithEntries)}
        />
      </RowGroup>
    </Section>
  );
}
