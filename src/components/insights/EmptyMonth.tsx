import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui';
import { formatMonth } from '@/src/utils/format';

interface EmptyMonthProps {
  month: string;
  /** True if another month of the trend has entries. */
  hasHistory: boolean;
  /** Undefined if the user cannot add one. */
  onAddExpense: (() => unknown) | undefined;
}

export function EmptyMonth({ month, hasHistory, onAddExpense }: EmptyMonthProps): ReactNode {
  const { t } = useTranslation('insights');
  return (
    <EmptyState
      icon="pie-chart-outline"
      title={t('empty.title', { month: formatMonth(month) })}
      message={t(onAddExpense ? 'empty.message' : 'empty.readOnlyMessage')}
      action={onAddExpense && { label: t(hasHistory ? 'empty.action' : 'empty.firstAction'), onPress: onAddExpense }}
    />
  );
}
