import { z } from 'zod';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import { baseRecordSchema, idSchema } from '@/core/records/fields';

const fieldValuesSchema = z.record(z.string(), z.unknown());
export type FieldValues = z.infer<typeof fieldValuesSchema>;

/** One entry in the history of a record. For the action `conflict`, `before` is the value that lost. */
export const activitySchema = baseRecordSchema.extend({
  teamId: idSchema.nullable(),
  debtId: idSchema.nullable(),
  userId: idSchema.nullable(),
  entityType: z.string(),
  entityId: idSchema,
  /** User id. Null once that user is deleted. */
  actorId: idSchema.nullable(),
  action: z.string(),
  before: fieldValuesSchema,
  after: fieldValuesSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const activityRecords = {
  activity: defineRecord({
    schema: activitySchema,
    indexes: ['teamId', 'debtId', 'userId', 'entityId'],
    getScope: getScopeFromFields,
    deviceLimit: 300,
  }),
};
