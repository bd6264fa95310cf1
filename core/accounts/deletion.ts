import maxBy from 'lodash/maxBy';
import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireOwnRecord, updateRecord } from '@/core/commands/write';
import { currencySchema } from '@/core/records/fields';
import { transactionSchema, type Transaction } from './records';

/** Stored in the `deleted` activity entry, so that restoring takes only an id and trusts nothing from the device. */
const snapshotSchema = z.object({ transaction: transactionSchema, currency: currencySchema });
type Snapshot = z.infer<typeof snapshotSchema>;

async function deleteWithSnapshot(context: CommandContext, id: string): Promise<Transaction> {
  const transaction = await requireOwnRecord(context, 'transaction', id);
  const { currency } = await requireOwnRecord(context, 'account', transaction.accountId);
  const snapshot: Snapshot = { transaction, currency };
  logActivity(context, 'transaction', transaction, 'deleted', { before: snapshot });
  deleteRecord(context, 'transaction', transaction);
  return transaction;
}

/** Also deletes the other leg of a transfer. */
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

async function restoreFromSnapshot(context: CommandContext, id: string): Promise<Transaction> {
  const { transaction, currency } = await requireLatestSnapshot(context, id);
  const account = await requireOwnRecord(context, 'account', transaction.accountId);
  if (account.currency !== currency) throw new Refusal(409, 'The account has another currency now');
  await insertRecord(context, 'transaction', transaction);
  logActivity(context, 'transaction', transaction, 'restored');
  // Inserting resets `createdAt`, `version` and `stamps`. The update writes the original ones back.
  return updateRecord(context, 'transaction', transaction, {});
}

/** Reverses `deleteTransaction`. */
export async function restoreTransaction(context: CommandContext, { id }: { id: string }): Promise<void> {
  const { transferPairId } = await restoreFromSnapshot(context, id);
  if (transferPairId) await restoreFromSnapshot(context, transferPairId);
}
