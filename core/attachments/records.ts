import { z } from 'zod';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import { baseRecordSchema, idSchema } from '@/core/records/fields';

export const attachmentParentTypeSchema = z.enum(['task', 'expense', 'businessExpense', 'payment', 'debt']);
export type AttachmentParentType = z.infer<typeof attachmentParentTypeSchema>;

/** Metadata of an uploaded file. It has the scope and the audience of its parent. */
export const attachmentSchema = baseRecordSchema.extend({
  teamId: idSchema.nullable(),
  debtId: idSchema.nullable(),
  userId: idSchema.nullable(),
  parentType: attachmentParentTypeSchema,
  parentId: idSchema,
  fileKey: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  /** User id. */
  uploadedBy: idSchema.nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentParent = Pick<Attachment, 'parentType' | 'parentId'>;

/** Compares the type too: clients choose ids, so a record of another type and owner can have the same id. */
export function hasParent(file: AttachmentParent, { parentType, parentId }: AttachmentParent): boolean {
  return file.parentType === parentType && file.parentId === parentId;
}

/** The API calls a `settlement` record a "payment". Every other parent type is named after its record type. */
export function getParentRecordType(
  parentType: AttachmentParentType
): Exclude<AttachmentParentType, 'payment'> | 'settlement' {
  return parentType === 'payment' ? 'settlement' : parentType;
}

export const attachmentRecords = {
  attachment: defineRecord({
    schema: attachmentSchema,
    indexes: ['teamId', 'debtId', 'userId', 'parentId'],
    getScope: getScopeFromFields,
  }),
};
