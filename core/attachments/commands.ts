import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireRecord } from '@/core/commands/write';
import { toScopeFields } from '@/core/records/definition';
import { idInputSchema } from '@/core/records/fields';
import { getRecordScope } from '@/core/records/registry';
import type { TypedRecord } from '@/core/records/scopeRecords';
import { canSeeRecord } from '@/core/sync/audience';
import { requireTeamAccess } from '@/core/teams/access';
import { assertAttachableSize, assertAttachableType, toSafeFileName } from './fileTypes';
import { canDeleteAttachment, getRoleToAttach } from './permissions';
import { getParentRecordType, hasParent, type Attachment, type AttachmentParent } from './records';

type NewAttachment = AttachmentParent & Pick<Attachment, 'id' | 'fileName' | 'mime' | 'sizeBytes'>;

async function requireVisibleParent(
  context: CommandContext,
  { parentType, parentId }: AttachmentParent
): Promise<TypedRecord> {
  const type = getParentRecordType(parentType);
  const record = await requireRecord(context, type, parentId);
  assertAllowed(await canSeeRecord(context.records, context.actorId, type, record));
  return { type, record };
}

/** Records an uploaded file, whose bytes the caller stores. Repeating an upload returns the first one's record. */
export async function addAttachment(context: CommandContext, file: NewAttachment): Promise<Attachment> {
  const parent = await requireVisibleParent(context, file);
  const existing = await context.records.get('attachment', file.id);
  if (existing?.uploadedBy === context.actorId && hasParent(existing, file)) return existing;

  const scope = getRecordScope(parent.type, parent.record);
  if (scope.kind === 'team') await requireTeamAccess(context, scope.id, getRoleToAttach(file.parentType));
  assertAttachableSize(file.sizeBytes);
  assertAttachableType(file.mime);
  logActivity(context, parent.type, parent.record, 'attachmentAdded');
  return insertRecord(context, 'attachment', {
    ...file,
    ...toScopeFields(scope),
    fileKey: `attachments/${file.id}`,
    fileName: toSafeFileName(file.fileName, file.mime),
    uploadedBy: context.actorId,
  });
}

/** Deletes the attachments of a parent that is being deleted. The caller checks permission. */
export async function deleteAttachments(context: CommandContext, parent: AttachmentParent): Promise<void> {
  for (const attachment of await context.records.list('attachment', 'parentId', parent.parentId)) {
    if (hasParent(attachment, parent)) deleteRecord(context, 'attachment', attachment);
  }
}

export const attachmentCommands = {
  'attachment.delete': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const attachment = await context.records.get('attachment', id);
      if (!attachment) return;
      const access = attachment.teamId ? await requireTeamAccess(context, attachment.teamId, 'former') : undefined;
      const debt = attachment.debtId ? await context.records.get('debt', attachment.debtId) : undefined;
      assertAllowed(canDeleteAttachment(attachment, { userId: context.actorId, member: access?.actor, debt }));
      const parent = await requireVisibleParent(context, attachment);
      deleteRecord(context, 'attachment', attachment);
      logActivity(context, parent.type, parent.record, 'attachmentRemoved');
    },
  }),
};
