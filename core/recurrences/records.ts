import { z } from 'zod';
import { transactionKindSchema, transactionPurposeSchema } from '@/core/accounts/records';
import { expenseMoneySchema } from '@/core/expenses/records';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import { baseRecordSchema, dateSchema, idSchema, noteSchema, positiveAmountSchema } from '@/core/records/fields';

export const frequencySchema = z.enum(['weekly', 'monthly', 'yearly']);
export type Frequency = z.infer<typeof frequencySchema>;

/** What is posted on each date: the input of the create command of `type`, without its ids and its date. */
export const templateSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('expense'),
    money: expenseMoneySchema,
    note: noteSchema,
    categoryId: idSchema.nullable(),
  }),
  z.strictObject({
    type: z.literal('transaction'),
    accountId: idSchema,
    kind: transactionKindSchema.extract(['income', 'expense']),
    purpose: transactionPurposeSchema.extract(['ordinary', 'refund']),
    amount: positiveAmountSchema,
    note: noteSchema,
    categoryId: idSchema.nullable(),
  }),
  z.strictObject({
    type: z.literal('transfer'),
    fromAccountId: idSchema,
    toAccountId: idSchema,
    amount: positiveAmountSchema,
    receivedAmount: positiveAmountSchema.nullable(),
    note: noteSchema,
  }),
]);
export type Template = z.infer<typeof templateSchema>;
export type TemplateOf<Type extends Template['type']> = Extract<Template, { type: Type }>;

/** A repeating expense has a `teamId` and `createdBy`. A repeating transaction or transfer has a `userId`. */
const recurrenceSchema = baseRecordSchema.extend({
  teamId: idSchema.nullable(),
  userId: idSchema.nullable(),
  /** Id of the membership in whose name expenses are posted. */
  createdBy: idSchema.nullable(),
  template: templateSchema,
  /** Copies of the account ids in `template`, so that recurrences can be listed by account. */
  accountId: idSchema.nullable(),
  toAccountId: idSchema.nullable(),
  frequency: frequencySchema,
  /** Every date is counted from this one, so a short month does not shift the later dates. */
  anchorDate: dateSchema,
  lastPostedDate: dateSchema,
  /** Always after `lastPostedDate`, so it can be later than any date that a user may enter. */
  nextDate: z.iso.date(),
  /** Why the entry for `nextDate` was refused, in the user's words. Nothing is posted while this is set. */
  pauseReason: z.string().nullable(),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const recurrenceRecords = {
  recurrence: defineRecord({
    schema: recurrenceSchema,
    indexes: ['teamId', 'userId', 'accountId', 'toAccountId'],
    getScope: getScopeFromFields,
  }),
};
