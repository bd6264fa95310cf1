import { z } from 'zod';
import { assertCategoryInScope } from '@/core/categories/commands';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { insertRecord, requireOwnRecord, updateRecord } from '@/core/commands/write';
import type { Contribution } from '@/core/goals/records';
import { dateSchema, idSchema, noteSchema, positiveAmountSchema } from '@/core/records/fields';
import { transactionKindSchema, transactionPurposeSchema, type Transaction } from './records';
import { buildTransaction, canEditAmount, canEditTransaction, isStandalone } from './transactions';

/** Kind and purpose merge as one field, because a refund must be income. */
const classificationSchema = z.strictObject({
  kind: transactionKindSchema.extract(['income', 'expense']),
  purpose: transactionPurposeSchema.extract(['ordinary', 'refund', 'adjustment']).default('ordinary'),
});
export type Classification = z.output<typeof classificationSchema>;

export const createTransactionInputSchema = z.strictObject({
  id: idSchema,
  accountId: idSchema,
  ...classificationSchema.shape,
  amount: positiveAmountSchema,
  date: dateSchema,
  note: noteSchema.default(''),
  categoryId: idSchema.nullable().default(null),
});

export const updateTransactionInputSchema = z.strictObject({
  id: idSchema,
  accountId: idSchema.optional(),
  classification: classificationSchema.optional(),
  amount: positiveAmountSchema.optional(),
  date: dateSchema.optional(),
  note: noteSchema.optional(),
  categoryId: idSchema.nullable().optional(),
});

function assertValidClassification({ kind, purpose }: Classification): void {
  if (purpose === 'refund' && kind !== 'income') throw new Refusal(422, 'A refund is money coming in');
}

/** An archived account is accepted, so that an entry made offline survives archiving on another device. */
export async function createTransaction(
  context: CommandContext,
  input: z.output<typeof createTransactionInputSchema>,
  recurrenceId: string | null = null
): Promise<Transaction> {
  const { userId } = await requireOwnRecord(context, 'account', input.accountId);
  assertValidClassification(input);
  await assertCategoryInScope(context, input.categoryId, { kind: 'user', id: userId });
  return insertRecord(context, 'transaction', buildTransaction({ ...input, userId, recurrenceId }));
}

async function assertSameCurrency(context: CommandContext, accountId: string, otherAccountId: string): Promise<void> {
  const account = await requireOwnRecord(context, 'account', accountId);
  const otherAccount = await requireOwnRecord(context, 'account', otherAccountId);
  if (account.currency !== otherAccount.currency) throw new Refusal(422, 'Choose an account in the same currency');
}

export async function requireEditableTransaction(context: CommandContext, id: string): Promise<Transaction> {
  const transaction = await requireOwnRecord(context, 'transaction', id);
  if (!canEditTransaction(transaction)) throw new Refusal(422, 'Change this trade from its holding');
  return transaction;
}

export async function findContribution(
  context: CommandContext,
  { purpose, linkedId }: Transaction
): Promise<Contribution | undefined> {
  return purpose === 'goal' && linkedId ? context.records.get('contribution', linkedId) : undefined;
}

export async function updateTransaction(
  context: CommandContext,
  { id, classification, ...fields }: z.output<typeof updateTransactionInputSchema>
): Promise<void> {
  const transaction = await requireEditableTransaction(context, id);
  if (transaction.transferPairId) throw new Refusal(422, 'Edit the transfer, so that both accounts change together');
  if ((fields.amount || fields.accountId) && !canEditAmount(transaction)) {
    throw new Refusal(422, 'Change this contribution from its goal');
  }
  if (classification) {
    if (!isStandalone(transaction)) throw new Refusal(422, 'The kind of this entry cannot be changed');
    assertValidClassification(classification);
  }
  if (fields.accountId) await assertSameCurrency(context, transaction.accountId, fields.accountId);
  await assertCategoryInScope(context, fields.categoryId, { kind: 'user', id: transaction.userId });
  const { record, changedKeys } = applyEdit(context, 'transaction', transaction, fields, { classification });

  const contribution = changedKeys.includes('date') ? await findContribution(context, record) : undefined;
  if (contribution) updateRecord(context, 'contribution', contribution, { date: record.date });
}
