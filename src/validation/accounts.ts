import { t } from 'i18next';
import { z } from 'zod';
import { accountSchema, accountTypeSchema, type Account, type AccountType } from '@/core/accounts/records';
import { currencySchema, nameSchema } from '@/core/records/fields';
import { toAmountText } from '@/src/utils/format';
import { addFieldIssue, readAmountField, readTextField } from './numbers';

const cardFieldsSchema = z.object({
  creditLimit: z.string().trim(),
  lastFourDigits: z.string().trim(),
  statementDay: z.string().trim(),
  dueDay: z.string().trim(),
});
type CardFields = z.infer<typeof cardFieldsSchema>;
type CardDetails = Pick<Account, keyof CardFields>;

const NO_CARD_DETAILS: CardDetails = { creditLimit: null, lastFourDigits: null, statementDay: null, dueDay: null };

/** A card's balance is shown and typed as the amount owed. The conversion is its own inverse. */
export function convertDisplayedBalance(type: AccountType, amount: number): number {
  // `0 - amount` avoids a negative zero.
  return type === 'credit' ? 0 - amount : amount;
}

function readDayField(context: z.RefinementCtx, path: 'statementDay' | 'dueDay', fields: CardFields): number | null {
  if (fields.statementDay === '' && fields.dueDay === '') return null;
  const day = Number(fields[path]);
  if (fields[path] === '') addFieldIssue(context, path, t('accounts:form.needsBothDays'));
  else if (!accountSchema.shape[path].safeParse(day).success)
    addFieldIssue(context, path, t('accounts:form.invalidDay'));
  return day;
}

function readCardFields(context: z.RefinementCtx, fields: CardFields, currency: string): CardDetails {
  const lastFourDigits = fields.lastFourDigits || null;
  const digitsError = accountSchema.shape.lastFourDigits.safeParse(lastFourDigits).error?.issues[0]?.message;
  if (digitsError) addFieldIssue(context, 'lastFourDigits', digitsError);
  return {
    creditLimit: fields.creditLimit ? readAmountField(context, 'creditLimit', fields.creditLimit, currency) : null,
    lastFourDigits,
    statementDay: readDayField(context, 'statementDay', fields),
    dueDay: readDayField(context, 'dueDay', fields),
  };
}

export const accountFormSchema = cardFieldsSchema
  .extend({ name: z.string(), type: accountTypeSchema, currency: currencySchema, openingBalance: z.string().trim() })
  .transform(({ name, type, currency, openingBalance, ...cardFields }, context) => ({
    name: readTextField(context, 'name', name, nameSchema),
    type,
    currency,
    openingBalance: convertDisplayedBalance(
      type,
      readAmountField(context, 'openingBalance', openingBalance || '0', currency, 'any')
    ),
    ...(type === 'credit' ? readCardFields(context, cardFields, currency) : NO_CARD_DETAILS),
  }));
export type AccountDraft = z.output<typeof accountFormSchema>;

export function getAccountFormValues(
  account: Pick<Account, 'type' | 'currency'> & Partial<Account>
): z.input<typeof accountFormSchema> {
  const { type, currency, openingBalance } = account;
  return {
    name: account.name ?? '',
    type,
    currency,
    openingBalance: openingBalance ? toAmountText(convertDisplayedBalance(type, openingBalance), currency) : '',
    creditLimit: toAmountText(account.creditLimit, currency),
    lastFourDigits: account.lastFourDigits ?? '',
    statementDay: String(account.statementDay ?? ''),
    dueDay: String(account.dueDay ?? ''),
  };
}

/** Outputs the real balance, negative for money owed. */
export function createRealBalanceFormSchema({
  type,
  currency,
}: Account): z.ZodType<{ balance: number }, { balance: string }> {
  return z.object({ balance: z.string() }).transform(({ balance }, context) => ({
    balance: convertDisplayedBalance(type, readAmountField(context, 'balance', balance, currency, 'any')),
  }));
}
