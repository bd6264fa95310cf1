import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { Transaction } from '@/core/accounts/records';
import type { CommandCall } from '@/core/commands/registry';
import type { Expense } from '@/core/expenses/records';
import type { TeamAccess } from '@/core/teams/access';
import { getMemberPayment, type AccountChoice, type LinkTargetType } from './payments';

const COPIED_FIELDS = ['date', 'note'] as const;

/** Returns the call that puts a shared record into the chosen account: as `match` if given, or as a transaction of its own. */
export function buildLinkCall(
  targetType: LinkTargetType,
  targetId: string,
  choice: AccountChoice,
  match?: Transaction
): CommandCall {
  return match
    ? { type: 'link.attach', input: { targetType, targetId, id: match.id } }
    : { type: 'link.save', input: { targetType, targetId, ...choice } };
}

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
  const saveCall = buildLinkCall('expense', edited.id, accountChoice);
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
