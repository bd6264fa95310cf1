import { eq } from 'drizzle-orm';
import { addAttachment } from '@/core/attachments/commands';
import type { Attachment, AttachmentParent } from '@/core/attachments/records';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { canSeeRecord } from '@/core/sync/audience';
import type { Database, Queryable } from '@/server/db/client';
import { createRecordReader } from '@/server/db/recordReader';
import { attachmentContents } from '@/server/db/schema/attachments';
import { runServerCommand } from '@/server/sync/writeTransaction';
import { detectMime } from './detectMime';

type AttachmentUpload = AttachmentParent & Pick<Attachment, 'id' | 'fileName'> & { bytes: Buffer };

const MISSING_FILE_MESSAGE = 'This file no longer exists. It may have been removed.';

/** Writes the record and its bytes in one transaction. A repeated `id` keeps the first upload. */
export async function storeAttachment(
  database: Database,
  actorId: string,
  { bytes, ...fields }: AttachmentUpload
): Promise<Attachment> {
  const file = { ...fields, mime: await detectMime(bytes), sizeBytes: bytes.length };
  const insertContent = (transaction: Queryable): Promise<unknown> =>
    transaction.insert(attachmentContents).values({ attachmentId: file.id, bytes }).onConflictDoNothing();
  return runServerCommand(database, { actorId, afterWrite: insertContent }, (context) => addAttachment(context, file));
}

/** Refuses a `userId` who cannot see the attachment's parent. */
export async function loadAttachment(
  database: Database,
  userId: string,
  id: string
): Promise<Attachment & { bytes: Buffer }> {
  const reader = createRecordReader(database.$client);
  const [attachment] = await reader.getMany('attachment', [id]);
  if (!attachment) throw new Refusal(404, MISSING_FILE_MESSAGE);
  assertAllowed(await canSeeRecord(reader, userId, 'attachment', attachment));

  const [content] = await database.select().from(attachmentContents).where(eq(attachmentContents.attachmentId, id));
  if (!content) throw new Refusal(404, MISSING_FILE_MESSAGE);
  return { ...attachment, bytes: content.bytes };
}
