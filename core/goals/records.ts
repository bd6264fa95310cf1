import type { z } from 'zod';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import {
  baseRecordSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
} from '@/core/records/fields';

const goalSchema = baseRecordSchema.extend({
  userId: idSchema,
  name: nameSchema,
  target: positiveAmountSchema,
  currency: currencySchema,
  deadline: dateSchema.nullable(),
});
export type Goal = z.infer<typeof goalSchema>;

const contributionSchema = baseRecordSchema.extend({
  userId: idSchema,
  goalId: idSchema,
  /** In the goal's currency. */
  amount: positiveAmountSchema,
  date: dateSchema,
  /** The transaction that debits an account. Its `linkedId` is the id of this contribution. */
  transactionId: idSchema.nullable(),
});
export type Contribution = z.infer<typeof contributionSchema>;

export const goalRecords = {
  goal: defineRecord({ schema: goalSchema, indexes: ['userId'], getScope: getScopeFromFields }),
  contribution: defineRecord({
    schema: contributionSchema,
    indexes: ['userId', 'goalId'],
    getScope: getScopeFromFields,
  }),
};
