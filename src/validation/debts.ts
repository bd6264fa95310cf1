import { z } from 'zod';
import { debtDirectionSchema, disputeTextSchema } from '@/core/debts/records';
import { currencySchema, dateSchema, nameSchema } from '@/core/records/fields';
import { draftFilesSchema } from './attachments';
import { optionalEmailSchema } from './members';
import { readAmountField, readTextField } from './numbers';

export const debtFormSchema = z
  .object({
    direction: debtDirectionSchema,
    amount: z.string(),
    currency: currencySchema,
    counterpartyName: z.string(),
    counterpartyEmail: z.string(),
    dueAt: dateSchema.nullable(),
  })
  .transform(({ direction, amount, currency, counterpartyName, counterpartyEmail, dueAt }, context) => ({
    direction,
    counterpartyName: readTextField(context, 'counterpartyName', counterpartyName, nameSchema),
    counterpartyEmail: readTextField(context, 'counterpartyEmail', counterpartyEmail, optionalEmailSchema),
    terms: { amount: readAmountField(context, 'amount', amount, currency), currency, dueAt },
  }));
export type DebtFormValues = z.input<typeof debtFormSchema>;
export type DebtFormOutput = z.output<typeof debtFormSchema>;

export const debtPaymentFormSchema = z
  .object({ amount: z.string(), currency: currencySchema, date: dateSchema, files: draftFilesSchema })
  .transform(({ amount, currency, ...fields }, context) => ({
    ...fields,
    amount: readAmountField(context, 'amount', amount, currency),
  }));

export const disputeFormSchema = z.object({ text: disputeTextSchema });
