import { z } from 'zod';
import { defineRecord } from '@/core/records/definition';
import {
  baseRecordSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
} from '@/core/records/fields';

export const debtStatusSchema = z.enum(['draft', 'awaiting_signature', 'active', 'disputed', 'settled']);
export const debtDirectionSchema = z.enum(['lent', 'borrowed']);

/** `lenderId` and `borrowerId` are user ids, and the audience of every record in the debt's scope. */
const debtSchema = baseRecordSchema.extend({
  lenderId: idSchema.nullable(),
  borrowerId: idSchema.nullable(),
  counterpartyName: nameSchema,
  direction: debtDirectionSchema,
  amount: positiveAmountSchema,
  currency: currencySchema,
  dueAt: dateSchema.nullable(),
  status: debtStatusSchema,
});
export type Debt = z.infer<typeof debtSchema>;

export const debtRecords = {
  debt: defineRecord({
    schema: debtSchema,
    indexes: ['lenderId', 'borrowerId'],
    getScope: ({ id }) => ({ kind: 'debt', id }),
  }),
};
