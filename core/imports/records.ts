import { z } from 'zod';
import { transactionSchema } from '@/core/accounts/records';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import { baseRecordSchema, idSchema, timestampSchema } from '@/core/records/fields';
import { statementMappingSchema } from './statement/protocol';

/** One imported file. It outlives its undo, so that a delayed repeat of the request cannot import the file again. */
const fileImportSchema = baseRecordSchema.extend({
  userId: idSchema,
  fileName: z.string(),
  /** For a statement. */
  accountId: idSchema.nullable(),
  mapping: statementMappingSchema.nullable(),
  /** For a Splitwise export: the group that it created. Not named `teamId`, which would share the record. */
  groupId: idSchema.nullable(),
  fingerprint: z.string().nullable(),
  /** Rows saved as new records. */
  addedCount: z.int(),
  /** Rows recognised as existing transactions. */
  matchedCount: z.int(),
  undoneAt: timestampSchema.nullable(),
});
export type FileImport = z.infer<typeof fileImportSchema>;

export const importEditActionSchema = z.enum(['match', 'pair']);

/** A change that a statement import made to an existing transaction, kept so that it can be undone. */
const importEditSchema = baseRecordSchema.extend({
  userId: idSchema,
  importId: idSchema,
  /** May no longer exist. */
  transactionId: idSchema,
  action: importEditActionSchema,
  before: transactionSchema.pick({ importKey: true, kind: true, purpose: true, categoryId: true }).partial(),
});
export type ImportEdit = z.infer<typeof importEditSchema>;

export const importRecords = {
  import: defineRecord({ schema: fileImportSchema, indexes: ['userId', 'accountId'], getScope: getScopeFromFields }),
  importEdit: defineRecord({
    schema: importEditSchema,
    indexes: ['userId'],
    getScope: getScopeFromFields,
    // Only the server reads these, and one import can make thousands.
    deviceLimit: 1,
  }),
};
