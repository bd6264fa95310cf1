import { z } from 'zod';
import type { BusinessExpense, BusinessMoney } from '@/core/business/records';
import { currencySchema, dateSchema, nameSchema, noteSchema } from '@/core/records/fields';
import type { TeamAccess } from '@/core/teams/access';
import { getToday } from '@/src/utils/format';
import { draftFilesSchema } from './attachments';
import { conversionFieldsSchema, getConversionFormValues, readConversionFields } from './conversion';
import { addFieldIssue, readAmountField, readTextField } from './numbers';

const budgetFieldsSchema = z.object({ name: z.string(), currency: currencySchema, budgetLimit: z.string() });

export const teamFormSchema = budgetFieldsSchema.transform(({ name, currency, budgetLimit }, context) => ({
  name: readTextField(context, 'name', name, nameSchema),
  currency,
  budgetLimit: budgetLimit.trim() === '' ? null : readAmountField(context, 'budgetLimit', budgetLimit, currency),
}));

export const projectFormSchema = budgetFieldsSchema
  .extend({ requireApproval: z.boolean() })
  .transform(({ currency, budgetLimit, ...fields }, context) => ({
    ...fields,
    name: readTextField(context, 'name', fields.name, nameSchema),
    budgetLimit: readAmountField(context, 'budgetLimit', budgetLimit, currency),
  }));

const expenseDetailsSchema = z.object({
  projectId: z.string().nullable(),
  payerId: z.string(),
  categoryId: z.string().nullable(),
  date: dateSchema,
  note: noteSchema,
  receipts: draftFilesSchema,
});
const expenseFieldsSchema = conversionFieldsSchema.extend(expenseDetailsSchema.shape);
type BusinessExpenseFormValues = z.infer<typeof expenseFieldsSchema>;

export interface BusinessExpenseDraft extends z.infer<typeof expenseDetailsSchema> {
  money: BusinessMoney;
}

export function createBusinessExpenseFormSchema(
  teamCurrency: string
): z.ZodType<BusinessExpenseDraft, BusinessExpenseFormValues> {
  return expenseFieldsSchema.transform((fields, context) => {
    const { projectId, payerId, categoryId, date, note, receipts } = fields;
    const { conversion, errors } = readConversionFields(fields, teamCurrency);
    for (const [path, message] of errors) addFieldIssue(context, path, message);
    return { money: conversion, projectId, payerId, categoryId, date, note, receipts };
  });
}

/** `prefill` is an existing expense, or whatever is known of a new one. */
export function getBusinessExpenseFormValues(
  { team, actor }: TeamAccess,
  prefill: Partial<BusinessExpense>
): BusinessExpenseFormValues {
  return {
    ...getConversionFormValues(prefill, team.currency),
    projectId: prefill.projectId ?? null,
    payerId: prefill.payerId ?? actor.id,
    categoryId: prefill.categoryId ?? null,
    date: prefill.date ?? getToday(),
    note: prefill.note ?? '',
    receipts: [],
  };
}
