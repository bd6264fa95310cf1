import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandCall } from '@/core/commands/registry';
import { useCommand } from '@/src/hooks/useCommand';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { createId } from '@/src/utils/createId';
import type { ExpensePrefill } from '@/src/validation/expenseDefaults';
import type { ExpenseDraft } from '@/src/validation/expenses';
import { ExpenseFormSheet } from './form/ExpenseFormSheet';

interface NewExpenseSheetProps {
  group: TeamDetails;
  prefill?: ExpensePrefill;
  /** For an expense made from an existing transaction: the edit that links the two. It is saved with the expense. */
  createLinkCall?: (expenseId: string) => CommandCall;
  onSaved?: () => void;
}

export function NewExpenseSheet({ group, prefill = {}, createLinkCall, onSaved }: NewExpenseSheetProps): ReactNode {
  const { t } = useTranslation('expenses');
  const { runCommands } = useCommand();
  // One id per sheet, so that repeated taps on Save cannot create two expenses.
  const [id] = useState(createId);

  async function saveExpense(draft: ExpenseDraft): Promise<void> {
    const calls: CommandCall[] = [{ type: 'expense.create', input: { id, teamId: group.team.id, ...draft } }];
    if (createLinkCall) calls.push(createLinkCall(id));
    await runCommands(calls);
    onSaved?.();
  }
  return <ExpenseFormSheet title={t('form.newTitle')} group={group} prefill={prefill} onSubmit={saveExpense} />;
}
