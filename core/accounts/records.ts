import { z } from 'zod';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import {
  baseRecordSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
  signedAmountSchema,
} from '@/core/records/fields';

/** In display order. */
export const accountTypeSchema = z.enum(['bank', 'cash', 'credit', 'investment']);
export type AccountType = z.infer<typeof accountTypeSchema>;

const dayOfMonthSchema = z.int().min(1).max(31);

export const accountSchema = baseRecordSchema.extend({
  userId: idSchema,
  name: nameSchema,
  type: accountTypeSchema,
  currency: currencySchema,
  /** Negative for money owed, on a card too. */
  openingBalance: signedAmountSchema,
  archived: z.boolean(),
  creditLimit: positiveAmountSchema.nullable(),
  lastFourDigits: z
    .string()
    .regex(/^\d{4}$/, 'Enter four digits')
    .nullable(),
  statementDay: dayOfMonthSchema.nullable(),
  dueDay: dayOfMonthSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** The direction of the money. */
export const transactionKindSchema = z.enum(['income', 'expense', 'transfer_in', 'transfer_out']);
export type TransactionKind = z.infer<typeof transactionKindSchema>;

/** Only `ordinary` and `refund` count toward spending and income. */
export const transactionPurposeSchema = z.enum([
  'ordinary',
  'refund',
  'transfer',
  'adjustment',
  'shared_expense',
  'settlement',
  'goal',
  'trade',
]);

export const transactionSchema = baseRecordSchema.extend({
  userId: idSchema,
  accountId: idSchema,
  kind: transactionKindSchema,
  purpose: transactionPurposeSchema,
  /** In the account's currency. */
  amount: positiveAmountSchema,
  categoryId: idSchema.nullable(),
  date: dateSchema,
  note: noteSchema,
  /** The id of the other leg of a transfer. */
  transferPairId: idSchema.nullable(),
  /** The expense, settlement, contribution or holding that `purpose` refers to. It may no longer exist. */
  linkedId: idSchema.nullable(),
  /** What the linked record said the user paid when the link was last reviewed. Negative for money received. */
  linkedAmount: signedAmountSchema.nullable(),
  linkedCurrency: currencySchema.nullable(),
  recurrenceId: idSchema.nullable(),
  importId: idSchema.nullable(),
  /** Identifies the statement row that this transaction was imported from or matched to. */
  importKey: z.string().nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const accountRecords = {
  account: defineRecord({ schema: accountSchema, indexes: ['userId'], getScope: getScopeFromFields }),
  transaction: defineRecord({
    schema: transactionSchema,
    indexes: ['userId', 'accountId', 'linkedId', 'recurrenceId', 'importId'],
    getScope: getScopeFromFields,
  }),
};
