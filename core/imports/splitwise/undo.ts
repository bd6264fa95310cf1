import partition from 'lodash/partition';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { deleteRecord, updateRecord } from '@/core/commands/write';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import { listScopeRecords, type TypedRecord } from '@/core/records/scopeRecords';
import { isCurrentMember, requireGroupAccess, type TeamAccess } from '@/core/teams/access';
import { getTeamTarget } from '@/core/teams/notificationTarget';
import { issueSequence } from '@/core/teams/sequence';
import type { UndoResult } from '../importRecord';
import type { FileImport } from '../records';

/** Deletes the imported expenses and payments that nobody has edited or attached a file to. */
async function deleteUnchangedEntries(
  context: CommandContext,
  importId: string,
  teamId: string
): Promise<UndoResult & { deletedIds: Set<string> }> {
  const attachments = await context.records.list('attachment', 'teamId', teamId);
  const attachedIds = new Set(attachments.map(({ parentId }) => parentId));
  const [keptExpenses, expenses] = partition(
    await context.records.list('expense', 'importId', importId),
    ({ id, stamps, deletedAt }) => deletedAt === null && (Object.keys(stamps).length > 0 || attachedIds.has(id))
  );
  const [keptPayments, payments] = partition(
    await context.records.list('settlement', 'importId', importId),
    ({ id, status }) => status === 'confirmed' && attachedIds.has(id)
  );

  for (const expense of keptExpenses) updateRecord(context, 'expense', expense, { importId: null });
  for (const payment of keptPayments) updateRecord(context, 'settlement', payment, { importId: null });
  for (const expense of expenses) deleteRecord(context, 'expense', expense);
  for (const payment of payments) deleteRecord(context, 'settlement', payment);

  const deletedIds = new Set([...expenses, ...payments].map(({ id }) => id));
  for (const file of attachments) if (deletedIds.has(file.parentId)) deleteRecord(context, 'attachment', file);
  return { keptCount: keptExpenses.length + keptPayments.length, deletedIds };
}

async function removeReferences(context: CommandContext, teamId: string, deletedIds: Set<string>): Promise<void> {
  for (const payment of await context.records.list('settlement', 'teamId', teamId)) {
    const namesDeletedExpense = payment.expenseId !== null && deletedIds.has(payment.expenseId);
    const isMergedIntoDeleted = payment.mergedIntoId !== null && deletedIds.has(payment.mergedIntoId);
    if (!namesDeletedExpense && !isMergedIntoDeleted) continue;
    updateRecord(context, 'settlement', payment, {
      ...(namesDeletedExpense && { expenseId: null }),
      // The claim was counted through the imported payment, so it waits for its receiver again.
      ...(isMergedIntoDeleted && { mergedIntoId: null, status: 'claimed' }),
    });
  }
  for (const activity of await context.records.list('activity', 'teamId', teamId)) {
    if (deletedIds.has(activity.entityId)) deleteRecord(context, 'activity', activity);
  }
}

/** True if nobody else has joined or been invited, and `records` hold nothing that was added after the import. */
function isUnused({ members, actor }: TeamAccess, records: readonly TypedRecord[], { createdAt }: FileImport): boolean {
  return (
    members.every(({ id, userId, status }) => id === actor.id || (!userId && status !== 'invited')) &&
    records.every(({ type, record }) => type === 'activity' || record.createdAt === createdAt)
  );
}

/** Also deletes the group, if nothing else is in it. */
export async function undoSplitwiseImport(
  context: CommandContext,
  fileImport: FileImport,
  teamId: string
): Promise<UndoResult> {
  const access = await requireGroupAccess(context, teamId, 'manager', { allowsArchived: true });
  const { keptCount, deletedIds } = await deleteUnchangedEntries(context, fileImport.id, teamId);
  await removeReferences(context, teamId, deletedIds);

  const remainingRecords = await listScopeRecords(context.records, { kind: 'team', id: teamId });
  if (keptCount === 0 && isUnused(access, remainingRecords, fileImport)) {
    for (const { type, record } of remainingRecords) deleteRecord(context, type, record);
    return { keptCount };
  }

  await issueSequence(context, teamId, 'moneyChange');
  logActivity(context, 'team', access.team, 'importUndone', { after: { importId: fileImport.id } });
  const userIds = access.members.filter(isCurrentMember).map(({ userId }) => userId);
  await notifyUsers(context, userIds, { type: 'importUndone', ...getTeamTarget(access.team) });
  return { keptCount };
}
