import pick from 'lodash/pick';
import type { Transaction } from '@/core/accounts/records';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { requireOwnRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { expenseMoneySchema } from '@/core/expenses/records';
import { requireGroupAccess } from '@/core/teams/access';
import type { Recurrence, Template } from './records';

/** The fields of a new recurrence that come from its first entry. */
type RecurrenceOrigin = Pick<Recurrence, 'teamId' | 'userId' | 'createdBy' | 'template' | 'anchorDate'>;

async function assertNotRepeating(context: CommandContext, recurrenceId: string | null): Promise<void> {
  if (recurrenceId && (await context.records.get('recurrence', recurrenceId))) {
    throw new Refusal(409, 'This entry already repeats');
  }
}

/** Marks the expense `expenseId` as the first entry of the recurrence `recurrenceId`. */
export async function linkFirstExpense(
  context: CommandContext,
  expenseId: string,
  recurrenceId: string
): Promise<RecurrenceOrigin> {
  const expense = await requireRecord(context, 'expense', expenseId);
  const { teamId, note, categoryId, date } = expense;
  const { actor } = await requireGroupAccess(context, teamId, 'member');
  if (expense.deletedAt !== null) throw new Refusal(409, 'This expense was deleted, so it cannot repeat');
  await assertNotRepeating(context, expense.recurrenceId);
  updateRecord(context, 'expense', expense, { recurrenceId });

  const money = pick(expense, expenseMoneySchema.keyof().options);
  const template: Template = { type: 'expense', money, note, categoryId };
  return { teamId, userId: null, createdBy: actor.id, template, anchorDate: date };
}

function toTransactionTemplate({ accountId, kind, purpose, amount, note, categoryId }: Transaction): Template {
  if ((kind !== 'income' && kind !== 'expense') || (purpose !== 'ordinary' && purpose !== 'refund')) {
    throw new Refusal(422, 'This kind of entry cannot repeat');
  }
  return { type: 'transaction', accountId, kind, purpose, amount, note, categoryId };
}

async function loadTransferTemplate(
  context: CommandContext,
  leg: Transaction,
  otherLeg: Transaction
): Promise<Template> {
  const [outgoing, incoming] = leg.kind === 'transfer_out' ? [leg, otherLeg] : [otherLeg, leg];
  const source = await requireOwnRecord(context, 'account', outgoing.accountId);
  const destination = await requireOwnRecord(context, 'account', incoming.accountId);
  return {
    type: 'transfer',
    fromAccountId: outgoing.accountId,
    toAccountId: incoming.accountId,
    amount: outgoing.amount,
    receivedAmount: source.currency === destination.currency ? null : incoming.amount,
    note: outgoing.note,
  };
}

/** Marks the transaction `transactionId`, with its other leg if it has one, as the first entry of `recurrenceId`. */
export async function linkFirstTransaction(
  context: CommandContext,
  transactionId: string,
  recurrenceId: string
): Promise<RecurrenceOrigin> {
  const transaction = await requireOwnRecord(context, 'transaction', transactionId);
  const { userId, transferPairId, date } = transaction;
  const otherLeg = transferPairId ? await requireOwnRecord(context, 'transaction', transferPairId) : undefined;
  await assertNotRepeating(context, transaction.recurrenceId);
  updateRecord(context, 'transaction', transaction, { recurrenceId });
  if (otherLeg) updateRecord(context, 'transaction', otherLeg, { recurrenceId });

  const template = otherLeg
    ? await loadTransferTemplate(context, transaction, otherLeg)
    : toTransactionTemplate(transaction);
  return { teamId: null, userId, createdBy: null, template, anchorDate: date };
}
