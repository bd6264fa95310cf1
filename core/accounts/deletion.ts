import maxBy from 'lodash/maxBy';
import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireOwnRecord, updateRecord } from '@/core/commands/write';
import { goalRecords } from '@/core/goals/records';
import { currencySchema } from '@/core/records/fields';
import type { RecordOf, RecordType } from '@/core/records/registry';
import { transactionSchema, type Transaction } from './records';
import { findContribution, requireEditableTransaction } from './transactionCommands';

/** Stored in the `deleted` activity entry, so that restoring takes only an id and trusts nothing from the device. */
const snapshotSchema = z.object({
  transaction: transactionSchema,
  currency: currencySchema,
  contribution: goalRecords.contribution.schema.nullable(),
  goalCurrency: currencySchema.nullable(),
});
type Snapshot = z.infer<typeof snapshotSchema>;

async function deleteWithSnapshot(context: CommandContext, id: string): Promise<Transaction> {
  const transaction = await requireEditableTransaction(context, id);
  const { currency } = await requireOwnRecord(context, 'account', transaction.accountId);
  const contribution = await findContribution(context, transaction);
  const goal = contribution && (await requireOwnRecord(context, 'goal', contribution.goalId));
  const snapshot: Snapshot = {
    transaction,
    currency,
    contribution: contribution ?? null,
    goalCurrency: goal?.currency ?? null,
  };
  logActivity(context, 'transaction', transaction, 'deleted', { before: snapshot });
  deleteRecord(context, 'transaction', transaction);
  if (contribution) deleteRecord(context, 'contribution', contribution);
  return transaction;
}

/** Also deletes the other leg of a transfer, and the contribution of a goal transaction. */
export async function deleteTransaction(context: CommandContext, { id }: { id: string }): Promise<void> {
  const { transferPairId } = await deleteWithSnapshot(context, id);
  if (transferPairId) await deleteWithSnapshot(context, transferPairId);
}

async function requireLatestSnapshot(context: CommandContext, id: string): Promise<Snapshot> {
  const snapshots = (await context.records.list('activity', 'entityId', id))
    .filter(
      ({ userId, entityType, action }) =>
        userId === context.actorId && entityType === 'transaction' && action === 'deleted'
    )
    .map(({ before }) => snapshotSchema.parse(before));
  const snapshot = maxBy(snapshots, ({ transaction }) => transaction.version);
  if (!snapshot) throw new Refusal(404, 'This entry can no longer be restored');
  return snapshot;
}

async function reinsertRecord<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  record: RecordOf<Type>
): Promise<void> {
  await insertRecord(context, type, record);
  // Inserting resets `createdAt`, `version` and `stamps`. The update continues from the original ones.
  updateRecord(context, type, record, {});
}

async function restoreFromSnapshot(context: CommandContext, id: string): Promise<Transaction> {
  const { transaction, currency, contribution, goalCurrency } = await requireLatestSnapshot(context, id);
  const account = await requireOwnRecord(context, 'account', transaction.accountId);
  if (account.currency !== currency) throw new Refusal(409, 'The account has another currency now');
  await reinsertRecord(context, 'transaction', transaction);
  if (contribution) {
    const goal = await requireOwnRecord(context, 'goal', contribution.goalId);
    if (goal.currency !== goalCurrency) throw new Refusal(409, 'The goal has another currency now');
    await reinsertRecord(context, 'contribution', contribution);
  }
  logActivity(context, 'transaction', transaction, 'restored');
  return transaction;
}

/** Reverses `deleteTransaction`. */
export async function restoreTransaction(context: CommandContext, { id }: { id: string }): Promise<void> {
  const { transferPairId } = await restoreFromSnapshot(context, id);
  if (transferPairId) await restoreFromSnapshot(context, transferPairId);
}
