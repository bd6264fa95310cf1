import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import {
  baseRecordSchema,
  currencySchema,
  dateSchema,
  decimalSchema,
  idSchema,
  noteSchema,
  positiveAmountSchema,
  positiveDecimalSchema,
  signedAmountSchema,
  timestampSchema,
} from '@/core/records/fields';

export const splitModeSchema = z.enum(['equal', 'exact', 'percent', 'weights']);
export type SplitMode = z.infer<typeof splitModeSchema>;

/** `value` is minor units in exact mode, a percent, or a weight. It is "1" in equal mode. */
export const participantSchema = z.strictObject({ memberId: idSchema, value: decimalSchema.default('1') });
export type Participant = z.infer<typeof participantSchema>;

const memberAmountSchema = z.strictObject({ memberId: idSchema, amount: signedAmountSchema });
export type MemberAmount = z.infer<typeof memberAmountSchema>;

/** The fields that merge as one, as the user entered them. Amounts are positive and in `currency`. */
export const expenseMoneySchema = z.strictObject({
  amount: positiveAmountSchema,
  currency: currencySchema,
  isRefund: z.boolean().default(false),
  /** A foreign expense has exactly one of `rate` and `chargedAmount`. The latter is in the group's currency. */
  rate: positiveDecimalSchema.nullable().default(null),
  chargedAmount: positiveAmountSchema.nullable().default(null),
  payers: z.array(memberAmountSchema.extend({ amount: positiveAmountSchema })).max(LIMITS.memberCount),
  splitMode: splitModeSchema,
  participants: z.array(participantSchema).max(LIMITS.memberCount),
});
export type ExpenseMoney = z.infer<typeof expenseMoneySchema>;

/** The result of splitting an `ExpenseMoney`, in the group's currency and negative for a refund. */
const expenseSplitSchema = z.object({
  groupAmount: signedAmountSchema,
  paidAmounts: z.array(memberAmountSchema),
  shares: z.array(memberAmountSchema),
});
export type ExpenseSplit = z.infer<typeof expenseSplitSchema>;

const expenseSchema = baseRecordSchema.extend({
  teamId: idSchema,
  ...expenseMoneySchema.shape,
  ...expenseSplitSchema.shape,
  categoryId: idSchema.nullable(),
  date: dateSchema,
  note: noteSchema,
  /** Membership id. */
  createdBy: idSchema,
  /** The team's sequence number at creation, which orders expenses by creation. */
  sequence: z.int(),
  recurrenceId: idSchema.nullable(),
  importId: idSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

export function listInvolvedMemberIds({ paidAmounts, shares }: ExpenseSplit): string[] {
  return [...new Set([...paidAmounts, ...shares].map(({ memberId }) => memberId))];
}

export const expenseRecords = {
  expense: defineRecord({
    schema: expenseSchema,
    indexes: ['teamId', 'importId'],
    getScope: getScopeFromFields,
    isVisibleToFormerMember: (expense, member) => listInvolvedMemberIds(expense).includes(member.id),
  }),
};
