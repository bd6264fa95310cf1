import { z } from 'zod';
import type { Account } from '@/core/accounts/records';
import { splitModeSchema, type ExpenseMoney, type Participant } from '@/core/expenses/records';
import { findPayerError, findSplitError } from '@/core/expenses/split';
import type { AccountChoice } from '@/core/links/payments';
import { dateSchema, noteSchema } from '@/core/records/fields';
import { frequencySchema, type Frequency } from '@/core/recurrences/records';
import { draftFilesSchema, type DraftFile } from './attachments';
import { collectField, conversionFieldsSchema, readConversionFields } from './conversion';
import { accountChoiceFieldsSchema, readAccountChoice } from './links';
import { addFieldIssue, checkAmountText, checkDecimalText } from './numbers';

/** The value of `payerId` while each payer's amount is entered separately. */
export const SEVERAL_PAYERS = 'several';

/** One member's inputs. Each split mode keeps its own text, so switching modes loses nothing. */
const memberRowSchema = z.object({
  memberId: z.string(),
  isIncluded: z.boolean(),
  exact: z.string(),
  percent: z.string(),
  weights: z.string(),
  paid: z.string(),
});

const moneyFieldsSchema = conversionFieldsSchema.extend({
  isRefund: z.boolean(),
  payerId: z.string(),
  splitMode: splitModeSchema,
  rows: z.array(memberRowSchema),
});
export type MoneyFields = z.infer<typeof moneyFieldsSchema>;

const expenseFieldsSchema = moneyFieldsSchema.extend({
  note: noteSchema,
  categoryId: z.string().nullable(),
  date: dateSchema,
  ...accountChoiceFieldsSchema.shape,
  receipts: draftFilesSchema,
  frequency: frequencySchema.nullable(),
});
export type ExpenseFormValues = z.infer<typeof expenseFieldsSchema>;

export interface ExpenseDraft {
  money: ExpenseMoney;
  note: string;
  categoryId: string | null;
  date: string;
}

/** What the form collects besides the shared expense itself. */
export interface ExpenseExtras {
  /** Null if the user chose no account, and undefined if none was offered. */
  accountChoice: AccountChoice | null | undefined;
  receipts: DraftFile[];
  frequency: Frequency | null;
}

export interface MoneyReading {
  /** Unreadable numbers are zero. */
  money: ExpenseMoney;
  /** Messages by form field path. The totals of payers and shares are reported at `payerId` and `splitMode`. */
  errors: Map<string, string>;
}

/** Reads the money fields as typed so far. Both the live preview and validation use it. */
export function readMoneyFields(fields: MoneyFields, groupCurrency: string): MoneyReading {
  const { isRefund, splitMode, payerId, rows } = fields;
  const { conversion, errors } = readConversionFields(fields, groupCurrency);
  const { amount, currency } = conversion;

  const payers =
    payerId === SEVERAL_PAYERS
      ? rows
          .map(({ memberId, paid }, index) => ({
            memberId,
            amount: collectField(
              errors,
              `rows.${index}.paid`,
              checkAmountText(paid.trim() || '0', currency, 'nonNegative')
            ),
          }))
          .filter((payer) => payer.amount > 0)
      : [{ memberId: payerId, amount }];

  const participants = rows.flatMap((row, index): Participant[] => {
    if (!row.isIncluded) return [];
    if (splitMode === 'equal') return [{ memberId: row.memberId, value: '1' }];
    const text = row[splitMode].trim() || '0';
    const value = String(
      collectField<number | string>(
        errors,
        `rows.${index}.${splitMode}`,
        splitMode === 'exact' ? checkAmountText(text, currency, 'nonNegative') : checkDecimalText(text, 'nonNegative')
      )
    );
    return [{ memberId: row.memberId, value }];
  });

  const money = { ...conversion, isRefund, payers, splitMode, participants };
  const totalErrors = {
    payerId: findPayerError(money),
    splitMode: findSplitError(money),
  };
  for (const [path, message] of Object.entries(totalErrors)) {
    if (message && amount > 0 && !errors.has(path)) errors.set(path, message);
  }
  return { money: { ...money, participants: participants.filter(({ value }) => value !== '0') }, errors };
}

export function isPayer({ payerId, rows, currency }: MoneyFields, memberId: string): boolean {
  if (payerId !== SEVERAL_PAYERS) return payerId === memberId;
  return rows.some((row) => row.memberId === memberId && checkAmountText(row.paid, currency).value > 0);
}

/** `paidFrom.accounts` are offered while the member `paidFrom.memberId` is a payer. */
export function createExpenseFormSchema(
  groupCurrency: string,
  paidFrom?: { memberId: string; accounts: readonly Account[] }
): z.ZodType<ExpenseDraft & { extras: ExpenseExtras }, ExpenseFormValues> {
  return expenseFieldsSchema.transform(({ note, categoryId, date, receipts, frequency, ...fields }, context) => {
    const { money, errors } = readMoneyFields(fields, groupCurrency);
    for (const [path, message] of errors) addFieldIssue(context, path, message);
    const offersAccounts = paidFrom !== undefined && isPayer(fields, paidFrom.memberId);
    const accountChoice = offersAccounts
      ? readAccountChoice(context, fields, paidFrom.accounts, [money.currency, groupCurrency])
      : undefined;
    return { money, note, categoryId, date, extras: { accountChoice, receipts, frequency } };
  });
}
