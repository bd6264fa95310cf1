import { z } from 'zod';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import { baseRecordSchema, dateSchema, idSchema, noteSchema, positiveAmountSchema } from '@/core/records/fields';

export const settlementStatusSchema = z.enum(['claimed', 'confirmed', 'declined', 'withdrawn', 'voided', 'merged']);

/** A payment between two members, in the group's currency. `fromId`, `toId` and `createdBy` are membership ids. */
const settlementSchema = baseRecordSchema.extend({
  teamId: idSchema,
  fromId: idSchema,
  toId: idSchema,
  amount: positiveAmountSchema,
  date: dateSchema,
  note: noteSchema,
  status: settlementStatusSchema,
  /** The expense whose share this payment names. */
  expenseId: idSchema.nullable(),
  /** The team's sequence number at confirmation. */
  sequence: z.int().nullable(),
  /** For a `merged` claim: the receiver's record of the same payment, which is the one that counts. */
  mergedIntoId: idSchema.nullable(),
  createdBy: idSchema,
  importId: idSchema.nullable(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const settlementRecords = {
  settlement: defineRecord({
    schema: settlementSchema,
    indexes: ['teamId', 'fromId', 'importId'],
    getScope: getScopeFromFields,
    isVisibleToFormerMember: ({ fromId, toId }, member) => fromId === member.id || toId === member.id,
  }),
};
