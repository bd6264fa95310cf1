import { t } from 'i18next';
import { z } from 'zod';
import type { Account } from '@/core/accounts/records';
import type { AccountChoice } from '@/core/links/payments';
import { toAmountText } from '@/src/utils/format';
import { addFieldIssue, readAmountField } from './numbers';

/** The "paid from" or "received into" fields, which several forms include. */
export const accountChoiceFieldsSchema = z.object({ accountId: z.string().nullable(), accountAmount: z.string() });
export type AccountChoiceFields = z.infer<typeof accountChoiceFieldsSchema>;

/** `knownCurrencies` are those in which the shared record states the payment. */
export function needsAccountAmount(account: Account, knownCurrencies: readonly string[]): boolean {
  return !knownCurrencies.includes(account.currency);
}

export function getAccountChoiceFields(account: Account | undefined, amount?: number): AccountChoiceFields {
  return { accountId: account?.id ?? null, accountAmount: account ? toAmountText(amount, account.currency) : '' };
}

/** Returns null if no account is chosen. */
export function readAccountChoice(
  context: z.RefinementCtx,
  { accountId, accountAmount }: AccountChoiceFields,
  accounts: readonly Account[],
  knownCurrencies: readonly string[]
): AccountChoice | null {
  const account = accounts.find(({ id }) => id === accountId);
  if (!account) return null;
  return {
    accountId: account.id,
    amount: needsAccountAmount(account, knownCurrencies)
      ? readAmountField(context, 'accountAmount', accountAmount, account.currency)
      : null,
  };
}

const linkFieldsSchema = accountChoiceFieldsSchema.extend({ usesMatch: z.boolean() });

export interface LinkDraft {
  choice: AccountChoice;
  /** True to link a matching transaction, if the account has one, instead of adding another. */
  usesMatch: boolean;
}

export function createLinkFormSchema(
  accounts: readonly Account[],
  knownCurrencies: readonly string[]
): z.ZodType<LinkDraft, z.infer<typeof linkFieldsSchema>> {
  return linkFieldsSchema.transform((fields, context) => {
    const choice = readAccountChoice(context, fields, accounts, knownCurrencies);
    if (choice) return { choice, usesMatch: fields.usesMatch };
    addFieldIssue(context, 'accountId', t('accounts:entry.chooseAccount'));
    return z.NEVER;
  });
}
