import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandCall } from '@/core/commands/registry';
import { buildLinkCall } from '@/core/links/calls';
import { createRecurrenceCall } from '@/core/recurrences/createRecurrenceCall';
import { useUploads } from '@/src/hooks/useAttachments';
import { useCommand } from '@/src/hooks/useCommand';
import { useRememberedAccount } from '@/src/hooks/useLinks';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { createId } from '@/src/utils/createId';
import type { ExpensePrefill } from '@/src/validation/expenseDefaults';
import type { ExpenseDraft, ExpenseExtras } from '@/src/validation/expenses';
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
  const { queueUploads } = useUploads();
  const [rememberedAccount, rememberAccountId] = useRememberedAccount(group.team.id, 'expense');
  // One id per sheet, so that repeated taps on Save cannot create two expenses.
  const [id] = useState(createId);

  async function saveExpense(
    draft: ExpenseDraft,
    { accountChoice, receipts, frequency }: ExpenseExtras
  ): Promise<void> {
    const createCall: CommandCall = { type: 'expense.create', input: { id, teamId: group.team.id, ...draft } };
    const calls: CommandCall[] = [createCall];
    // The recurrence comes before the link, so that the transaction takes the expense's `recurrenceId`.
    if (frequency) calls.push(createRecurrenceCall(createId(), frequency, createCall));
    if (accountChoice) calls.push(buildLinkCall('expense', id, accountChoice));
    if (createLinkCall) calls.push(createLinkCall(id));
    await runCommands(calls);
    if (accountChoice !== undefined) rememberAccountId(accountChoice?.accountId ?? null);
    await queueUploads('expense', id, receipts);
    onSaved?.();
  }

  return (
    <ExpenseFormSheet
      title={t('form.newTitle')}
      group={group}
      prefill={prefill}
      paidFrom={createLinkCall ? undefined : { account: rememberedAccount }}
      isNew
      onSubmit={saveExpense}
    />
  );
}
