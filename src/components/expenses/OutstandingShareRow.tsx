import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutstandingShare } from '@/core/balances/shareStatus';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import { ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useRecord } from '@/src/hooks/useRecordView';
import { formatDate, formatMoney } from '@/src/utils/format';
import { getExpenseTitle } from './ExpenseRow';

export function OutstandingShareRow({
  share: { expense, amount, status },
  currency,
  onOpen,
}: {
  share: OutstandingShare;
  currency: string;
  onOpen?: () => void;
}): ReactNode {
  const { t } = useTranslation('expenses');
  const { openScreen } = useAppNavigation();
  const category = useRecord('category', expense.categoryId);

  function openExpense(): void {
    onOpen?.();
    openScreen('Expense', { expenseId: expense.id });
  }
  return (
    <ListRow
      {...getCategoryAppearance(category)}
      title={getExpenseTitle(expense, category)}
      subtitle={formatDate(expense.date)}
      value={formatMoney(amount, currency)}
      valueCaption={t(`detail.statuses.${status}`)}
      onPress={openExpense}
    />
  );
}
