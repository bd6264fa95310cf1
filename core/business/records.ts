import { z } from 'zod';
import { expenseMoneySchema } from '@/core/expenses/records';
import { defineRecord, getScopeFromFields } from '@/core/records/definition';
import {
  baseRecordSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
  timestampSchema,
} from '@/core/records/fields';

const projectSchema = baseRecordSchema.extend({
  teamId: idSchema,
  name: nameSchema,
  /** In the team's currency. */
  budgetLimit: positiveAmountSchema,
  requireApproval: z.boolean(),
});
export type Project = z.infer<typeof projectSchema>;

/** `none` means that the expense needs no approval. */
export const approvalStatusSchema = z.enum(['none', 'pending', 'approved', 'rejected']);
export type ApprovalStatus = z.infer<typeof approvalStatusSchema>;

/** The fields that merge as one, as the user entered them. */
export const businessMoneySchema = expenseMoneySchema.pick({
  amount: true,
  currency: true,
  rate: true,
  chargedAmount: true,
});
export type BusinessMoney = z.infer<typeof businessMoneySchema>;

const approvalStateSchema = z.object({
  approvalStatus: approvalStatusSchema,
  /** When the expense last became pending. */
  submittedAt: timestampSchema.nullable(),
  /** Set while the expense is approved or rejected. */
  decidedAt: timestampSchema.nullable(),
  /** Membership id of the manager who decided. */
  decidedBy: idSchema.nullable(),
  rejectionNote: noteSchema.nullable(),
});
export type ApprovalState = z.infer<typeof approvalStateSchema>;

const businessExpenseSchema = baseRecordSchema.extend({
  teamId: idSchema,
  projectId: idSchema.nullable(),
  ...businessMoneySchema.shape,
  /** `amount` converted to the team's currency. */
  teamAmount: positiveAmountSchema,
  /** Membership id. */
  payerId: idSchema,
  categoryId: idSchema.nullable(),
  date: dateSchema,
  note: noteSchema,
  /** Membership id. */
  createdBy: idSchema,
  ...approvalStateSchema.shape,
});
export type BusinessExpense = z.infer<typeof businessExpenseSchema>;

/** Marks that spending has reached `percent` of `budgetLimit`, so that managers are notified only once. */
const budgetAlertSchema = baseRecordSchema.extend({
  teamId: idSchema,
  /** Null for the team's own budget. */
  projectId: idSchema.nullable(),
  budgetLimit: positiveAmountSchema,
  percent: z.int(),
});

export const businessRecords = {
  project: defineRecord({ schema: projectSchema, indexes: ['teamId'], getScope: getScopeFromFields }),
  businessExpense: defineRecord({
    schema: businessExpenseSchema,
    indexes: ['teamId', 'projectId'],
    getScope: getScopeFromFields,
  }),
  budgetAlert: defineRecord({ schema: budgetAlertSchema, indexes: ['teamId'], getScope: getScopeFromFields }),
};
