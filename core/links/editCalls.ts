import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { Transaction } from '@/core/accounts/records';
import type { CommandCall } from '@/core/commands/registry';
import type { Expense } from '@/core/expenses/records';
import type { TeamAccess } from '@/core/teams/access';
import { getMemberPayment, type AccountChoice } from './payments';

const COPIED_FIELDS = ['date', 'note'] as const;

interface ExpenseEdit {
  original: Expense;
  edited: Expense;
  /** The editor's linked transaction, if there is one. */
  transaction: Transaction | undefined;
  accountChoice: AccountChoice;
}

/** Returns the calls that keep the editor's own transaction in step with their edit. Run them after that edit. */
export function buildLinkEditCalls(
  { actor, team }: TeamAccess,
  { original, edited, transaction, accountChoice }: ExpenseEdit
): CommandCall[] {
  const saveCall: CommandCall = {
    type: 'link.save',
    input: { targetType: 'expense', targetId: edited.id, ...accountChoice },
  };
  if (!transaction) return [saveCall];

  const isSamePayment = isEqual(
    getMemberPayment(original, actor.id, team.currency),
    getMemberPayment(edited, actor.id, team.currency)
  );
  // A typed amount that was not retyped for a new payment is left for the user to review.
  const isSameAmount = accountChoice.amount === null ? isSamePayment : accountChoice.amount === transaction.amount;
  const calls: CommandCall[] = isSameAmount && accountChoice.accountId === transaction.accountId ? [] : [saveCall];

  // A date or note that differs from the expense's, such as the bank's own, stays.
  const followedFields = COPIED_FIELDS.filter(
    (field) => transaction[field] === original[field] && edited[field] !== original[field]
  );
  if (followedFields.length > 0) {
    calls.push({ type: 'transaction.update', input: { id: transaction.id, ...pick(edited, followedFields) } });
  }
  return calls;
}
