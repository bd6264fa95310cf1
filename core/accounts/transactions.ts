import { getMonth } from '@/core/dates';
import { compareNewestFirst, defineSortedList, defineTotals } from '@/core/records/projections';
import type { NewRecord } from '@/core/records/registry';
import { transactionPurposeSchema, type Transaction } from './records';

type NewTransaction = NewRecord<'transaction'>;
type RequiredField = 'id' | 'userId' | 'accountId' | 'kind' | 'amount' | 'date';

/** Returns an ordinary, unlinked transaction, except where `fields` says otherwise. */
export function buildTransaction(
  fields: Pick<NewTransaction, RequiredField> & Partial<NewTransaction>
): NewTransaction {
  return {
    purpose: 'ordinary',
    categoryId: null,
    note: '',
    transferPairId: null,
    linkedId: null,
    linkedAmount: null,
    linkedCurrency: null,
    recurrenceId: null,
    importId: null,
    importKey: null,
    ...fields,
  };
}

/** Returns the change to the account's balance. */
export function getSignedAmount({ kind, amount }: Pick<Transaction, 'kind' | 'amount'>): number {
  return kind === 'income' || kind === 'transfer_in' ? amount : -amount;
}

/** True for the user's own expense, income or refund. Only these can change their type or be linked to a group. */
export function isStandalone({ purpose }: Pick<Transaction, 'purpose'>): boolean {
  return purpose === 'ordinary' || purpose === 'refund';
}

/** What the user calls a transaction: its purpose, or its direction if it is ordinary. */
export const ENTRY_TYPES = ['expense', 'income', ...transactionPurposeSchema.exclude(['ordinary']).options] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];
export const STANDALONE_ENTRY_TYPES: readonly EntryType[] = ['expense', 'income', 'refund'];

export function canHaveCategory(entryType: EntryType): boolean {
  return entryType === 'shared_expense' || STANDALONE_ENTRY_TYPES.includes(entryType);
}

export function getEntryType({ kind, purpose }: Pick<Transaction, 'kind' | 'purpose'>): EntryType {
  if (purpose !== 'ordinary') return purpose;
  return kind === 'income' ? 'income' : 'expense';
}

/** A trade's transaction is written and deleted only through its trade. */
export function canEditTransaction({ purpose }: Pick<Transaction, 'purpose'>): boolean {
  return purpose !== 'trade';
}

/** The amount and account of a goal contribution or a trade belong to the goal or holding. */
export function canEditAmount({ purpose }: Pick<Transaction, 'purpose'>): boolean {
  return purpose !== 'goal' && purpose !== 'trade';
}

export const accountTransactionsByDate = defineSortedList('transaction', 'accountId', compareNewestFirst);
export const userTransactionsByDate = defineSortedList('transaction', 'userId', compareNewestFirst);

export function getAccountMonthKey(accountId: string, month: string): string {
  return `${accountId}:${month}`;
}

/** The change of each account's balance per month, keyed by `getAccountMonthKey`. */
export const changeByAccountMonth = defineTotals('transaction', 'userId', (transaction, addToTotal) =>
  addToTotal(getAccountMonthKey(transaction.accountId, getMonth(transaction.date)), getSignedAmount(transaction))
);
