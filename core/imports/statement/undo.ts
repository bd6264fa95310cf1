import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { Transaction } from '@/core/accounts/records';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { deleteRecord, updateRecord } from '@/core/commands/write';
import type { UndoResult } from '../importRecord';
import type { FileImport, ImportEdit } from '../records';

/** Editing a transfer stamps both legs, so one leg tells for both. Linking to a group stamps nothing. */
function isChangedByUser({ stamps, linkedId, version }: Transaction): boolean {
  return Object.keys(stamps).length > 0 || (linkedId !== null && version > 1);
}

function indexEdits(edits: readonly ImportEdit[], action: ImportEdit['action']): Map<string, ImportEdit> {
  return new Map(edits.filter((edit) => edit.action === action).map((edit) => [edit.transactionId, edit]));
}

/**
 * Returns each matched transaction to its earlier key. If a later import has matched it again, it keeps that import's
 * key, and the earlier key is what undoing that import restores.
 */
async function restoreMatches(
  context: CommandContext,
  ownMatches: Map<string, ImportEdit>,
  laterMatches: Map<string, ImportEdit>
): Promise<void> {
  for (const transaction of await context.records.getMany('transaction', [...ownMatches.keys()])) {
    const before = ownMatches.get(transaction.id)?.before ?? {};
    const laterMatch = laterMatches.get(transaction.id);
    if (laterMatch) updateRecord(context, 'importEdit', laterMatch, { before });
    else updateRecord(context, 'transaction', transaction, before);
  }
}

/** Unlinks the surviving other legs of `deleted`. A leg that the import made from an entry is that entry again. */
async function releaseOtherLegs(
  context: CommandContext,
  deleted: readonly Transaction[],
  ownPairs: Map<string, ImportEdit>
): Promise<void> {
  const legIds = new Set(deleted.flatMap(({ transferPairId }) => transferPairId ?? []));
  for (const leg of await context.records.getMany('transaction', [...legIds])) {
    updateRecord(context, 'transaction', leg, { ...ownPairs.get(leg.id)?.before, transferPairId: null });
  }
}

export async function undoStatementImport(context: CommandContext, fileImport: FileImport): Promise<UndoResult> {
  const allEdits = await context.records.list('importEdit', 'userId', fileImport.userId);
  const [ownEdits, otherEdits] = partition(allEdits, { importId: fileImport.id });
  const laterEdits = otherEdits.filter(({ createdAt }) => createdAt >= fileImport.createdAt);
  // Newest first, so that the earliest later match of a transaction is the one that stays in the index.
  const laterMatches = indexEdits(orderBy(laterEdits, 'createdAt', 'desc'), 'match');

  const deleted: Transaction[] = [];
  let keptCount = 0;
  for (const transaction of await context.records.list('transaction', 'importId', fileImport.id)) {
    const laterMatch = laterMatches.get(transaction.id);
    if (laterMatch) {
      // A later statement has this row too, so the transaction now belongs to that import.
      updateRecord(context, 'transaction', transaction, { importId: laterMatch.importId });
      deleteRecord(context, 'importEdit', laterMatch);
    } else if (isChangedByUser(transaction)) {
      updateRecord(context, 'transaction', transaction, { importId: null });
      keptCount += 1;
    } else {
      deleteRecord(context, 'transaction', transaction);
      deleted.push(transaction);
    }
  }

  await releaseOtherLegs(context, deleted, indexEdits(ownEdits, 'pair'));
  await restoreMatches(context, indexEdits(ownEdits, 'match'), laterMatches);
  for (const edit of ownEdits) deleteRecord(context, 'importEdit', edit);

  const account = fileImport.accountId && (await context.records.get('account', fileImport.accountId));
  if (account) logActivity(context, 'account', account, 'importUndone', { after: { importId: fileImport.id } });
  return { keptCount };
}
