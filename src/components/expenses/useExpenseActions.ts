import { useTranslation } from 'react-i18next';
import type { Expense } from '@/core/expenses/records';
import { confirmAction } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useHasLaterPayments } from '@/src/hooks/useGroupLedger';
import { showUndoToast } from '@/src/hooks/useToast';

interface ExpenseActions {
  /** Warns if people have paid since the expense was added. Resolves to whether to continue. */
  confirmMoneyChange: (expense: Expense, action: 'save' | 'delete') => Promise<boolean>;
  /** Resolves to whether the expense was deleted. */
  deleteExpense: (expense: Expense) => Promise<boolean>;
}

export function useExpenseActions(): ExpenseActions {
  const { t } = useTranslation(['expenses', 'common']);
  const { tryCommand } = useCommand();
  const hasLaterPayments = useHasLaterPayments();

  async function confirmMoneyChange(expense: Expense, action: 'save' | 'delete'): Promise<boolean> {
    if (!hasLaterPayments(expense)) return true;
    return confirmAction({
      title: t('settledWarning.title'),
      message: t('settledWarning.message'),
      confirmLabel: t(`common:${action}`),
      isDestructive: action === 'delete',
    });
  }

  async function deleteExpense(expense: Expense): Promise<boolean> {
    const { id } = expense;
    const isDeleted = (await confirmMoneyChange(expense, 'delete')) && (await tryCommand('expense.delete', { id }));
    if (isDeleted) showUndoToast(t('detail.deletedToast'), () => tryCommand('expense.restore', { id }));
    return isDeleted;
  }

  return { confirmMoneyChange, deleteExpense };
}
