import { z } from 'zod';
import type { Account } from '@/core/accounts/records';
import { currencySchema, dateSchema, nameSchema } from '@/core/records/fields';
import { readAmountField, readTextField } from './numbers';

export const goalFormSchema = z
  .object({ name: z.string(), target: z.string(), currency: currencySchema, deadline: dateSchema.nullable() })
  .transform(({ target, ...fields }, context) => ({
    ...fields,
    name: readTextField(context, 'name', fields.name, nameSchema),
    target: readAmountField(context, 'target', target, fields.currency),
  }));

const contributionFieldsSchema = z.object({
  amount: z.string(),
  date: dateSchema,
  accountId: z.string().nullable(),
  debitedAmount: z.string(),
});

export interface ContributionFormOutput {
  amount: number;
  date: string;
  accountId: string | null;
  debitedAmount: number | null;
}

/** `debitedAmount` is read only if the chosen one of `accounts` is not in `goalCurrency`. */
export function createContributionFormSchema(
  goalCurrency: string,
  accounts: readonly Account[]
): z.ZodType<ContributionFormOutput, z.input<typeof contributionFieldsSchema>> {
  return contributionFieldsSchema.transform(({ amount, debitedAmount, ...fields }, context) => {
    const accountCurrency = accounts.find(({ id }) => id === fields.accountId)?.currency ?? goalCurrency;
    return {
      ...fields,
      amount: readAmountField(context, 'amount', amount, goalCurrency),
      debitedAmount:
        accountCurrency === goalCurrency
          ? null
          : readAmountField(context, 'debitedAmount', debitedAmount, accountCurrency),
    };
  });
}
