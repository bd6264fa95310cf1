import { t } from 'i18next';
import { z } from 'zod';
import type { Account, Transaction } from '@/core/accounts/records';
import type { Classification } from '@/core/accounts/transactionCommands';
import { ENTRY_TYPES, type EntryType } from '@/core/accounts/transactions';
import type { TransferLegs } from '@/core/accounts/transferCommands';
import type { CommandCall } from '@/core/commands/registry';
import { dateSchema, noteSchema } from '@/core/records/fields';
import { frequencySchema } from '@/core/recurrences/records';
import { getToday, toAmountText } from '@/src/utils/format';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { addFieldIssue, readAmountField } from './numbers';

/** One form serves every entry type, so that switching the type keeps what was typed. */
const transactionFieldsSchema = z.object({
  entryType: z.enum(ENTRY_TYPES),
  amount: z.string(),
  /** For a transfer, the account that the money leaves. */
  accountId: z.string(),
  toAccountId: z.string(),
  receivedAmount: z.string(),
  note: noteSchema,
  categoryId: z.string().nullable(),
  date: dateSchema,
  frequency: frequencySchema.nullable(),
});
export type TransactionFormValues = z.infer<typeof transactionFieldsSchema>;

export interface TransactionDraft extends Omit<TransactionFormValues, 'amount' | 'receivedAmount'> {
  amount: number;
  /** Null unless this is a transfer between two currencies. */
  receivedAmount: number | null;
}

/** An existing entry, or whatever is known of a new one. */
export type TransactionPrefill = Pick<TransactionDraft, 'entryType' | 'accountId'> & Partial<TransactionDraft>;

export function findAccountCurrency(accounts: readonly Account[], accountId: string | undefined): string | undefined {
  return accounts.find(({ id }) => id === accountId)?.currency;
}

export function getTransactionFormValues(
  accounts: readonly Account[],
  prefill: TransactionPrefill
): TransactionFormValues {
  const currency = findAccountCurrency(accounts, prefill.accountId);
  const receivedCurrency = findAccountCurrency(accounts, prefill.toAccountId);
  const otherAccounts = accounts.filter(({ id }) => id !== prefill.accountId);
  const onlyDestination = otherAccounts.length === 1 ? otherAccounts[0] : undefined;
  return {
    entryType: prefill.entryType,
    amount: currency ? toAmountText(prefill.amount, currency) : '',
    accountId: prefill.accountId,
    toAccountId: prefill.toAccountId ?? onlyDestination?.id ?? '',
    receivedAmount: receivedCurrency ? toAmountText(prefill.receivedAmount, receivedCurrency) : '',
    note: prefill.note ?? '',
    categoryId: prefill.categoryId ?? null,
    date: prefill.date ?? getToday(),
    frequency: prefill.frequency ?? null,
  };
}

export function createTransactionFormSchema(
  accounts: readonly Account[]
): z.ZodType<TransactionDraft, TransactionFormValues> {
  return transactionFieldsSchema.transform((fields, context) => {
    const currency = findAccountCurrency(accounts, fields.accountId);
    if (!currency) {
      addFieldIssue(context, 'accountId', t('accounts:entry.chooseAccount'));
      return z.NEVER;
    }
    const draft = {
      ...fields,
      amount: readAmountField(context, 'amount', fields.amount, currency),
      receivedAmount: null,
    };
    if (fields.entryType !== 'transfer') return draft;

    const receivedCurrency = findAccountCurrency(accounts, fields.toAccountId);
    if (!receivedCurrency || fields.toAccountId === fields.accountId) {
      addFieldIssue(
        context,
        'toAccountId',
        t(receivedCurrency ? 'accounts:entry.chooseOtherAccount' : 'accounts:entry.chooseAccount')
      );
      return z.NEVER;
    }
    if (receivedCurrency === currency) return draft;
    return {
      ...draft,
      receivedAmount: readAmountField(context, 'receivedAmount', fields.receivedAmount, receivedCurrency),
    };
  });
}

function getClassification(entryType: EntryType): Classification {
  if (entryType === 'refund') return { kind: 'income', purpose: 'refund' };
  return { kind: entryType === 'income' ? 'income' : 'expense', purpose: 'ordinary' };
}

type TransactionFields = Pick<Transaction, 'accountId' | 'amount' | 'date' | 'note' | 'categoryId'>;

function toTransactionFields(draft: TransactionDraft): TransactionFields & { classification: Classification } {
  const { accountId, amount, date, note, categoryId } = draft;
  return { accountId, amount, date, note, categoryId, classification: getClassification(draft.entryType) };
}

function toTransferFields(draft: TransactionDraft): Pick<Transaction, 'date' | 'note'> & { legs: TransferLegs } {
  const { accountId, toAccountId, amount, receivedAmount, date, note } = draft;
  return { date, note, legs: { fromAccountId: accountId, toAccountId, amount, receivedAmount } };
}

export function buildCreateCall(id: string, draft: TransactionDraft): CommandCall {
  if (draft.entryType === 'transfer') {
    const { legs, ...fields } = toTransferFields(draft);
    return { type: 'transfer.create', input: { id, ...legs, ...fields } };
  }
  const { classification, ...fields } = toTransactionFields(draft);
  return { type: 'transaction.create', input: { id, ...classification, ...fields } };
}

/** The call holds only the fields in which `draft` differs from `original`. */
export function buildUpdateCall(id: string, original: TransactionDraft, draft: TransactionDraft): CommandCall {
  if (draft.entryType === 'transfer') {
    return {
      type: 'transfer.update',
      input: { id, ...pickChangedFields(toTransferFields(original), toTransferFields(draft)) },
    };
  }
  return {
    type: 'transaction.update',
    input: { id, ...pickChangedFields(toTransactionFields(original), toTransactionFields(draft)) },
  };
}
