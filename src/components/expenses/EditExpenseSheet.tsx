import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandCall } from '@/core/commands/registry';
import { expenseMoneySchema, type Expense } from '@/core/expenses/records';
import { splitExpense } from '@/core/expenses/split';
import { buildLinkEditCalls } from '@/core/links/calls';
import { useCommand } from '@/src/hooks/useCommand';
import { useOwnLink } from '@/src/hooks/useLinks';
import { useRecord } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import type { ExpenseDraft, ExpenseExtras } from '@/src/validation/expenses';
import { ExpenseFormSheet } from './form/ExpenseFormSheet';
import { useExpenseActions } from './useExpenseActions';

export function EditExpenseSheet({ group, expense }: { group: TeamDetails; expense: Expense }): ReactNode {
  const { t } = useTranslation('expenses');
  const { runCommands } = useCommand();
  const { confirmMoneyChange } = useExpenseActions();
  const { transaction } = useOwnLink(expense);
  const account = useRecord('account', transaction?.accountId);

  async function saveChanges(draft: ExpenseDraft, { accountChoice }: ExpenseExtras): Promise<boolean> {
    const changes = pickChangedFields({ ...expense, money: pick(expense, expenseMoneySchema.keyof().options) }, draft);
    if (changes.money && !(await confirmMoneyChange(expense, 'save'))) return false;

    const calls: CommandCall[] = isEmpty(changes)
      ? []
      : [{ type: 'expense.update', input: { id: expense.id, ...changes } }];
    if (accountChoice) {
      const { money, ...fields } = draft;
      const edited = { ...expense, ...fields, ...money, ...splitExpense(money, group.team.currency) };
      calls.push(...buildLinkEditCalls(group, { original: expense, edited, transaction, accountChoice }));
    }
    if (calls.length > 0) await runCommands(calls);
    return true;
  }

  return (
    <ExpenseFormSheet
      title={t('form.editTitle')}
      group={group}
      prefill={expense}
      paidFrom={{ account, transaction }}
      onSubmit={saveChanges}
    />
  );
}
