import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { expenseMoneySchema, type Expense } from '@/core/expenses/records';
import { useCommand } from '@/src/hooks/useCommand';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import type { ExpenseDraft } from '@/src/validation/expenses';
import { ExpenseFormSheet } from './form/ExpenseFormSheet';
import { useExpenseActions } from './useExpenseActions';

export function EditExpenseSheet({ group, expense }: { group: TeamDetails; expense: Expense }): ReactNode {
  const { t } = useTranslation('expenses');
  const { runCommand } = useCommand();
  const { confirmMoneyChange } = useExpenseActions();

  async function saveChanges(draft: ExpenseDraft): Promise<boolean> {
    const changes = pickChangedFields({ ...expense, money: pick(expense, expenseMoneySchema.keyof().options) }, draft);
    if (changes.money && !(await confirmMoneyChange(expense, 'save'))) return false;
    if (Object.keys(changes).length > 0) await runCommand('expense.update', { id: expense.id, ...changes });
    return true;
  }
  return <ExpenseFormSheet title={t('form.editTitle')} group={group} prefill={expense} onSubmit={saveChanges} />;
}
