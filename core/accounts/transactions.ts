import { getMonth } from '@/core/dates';
import { compareNewestFirst, defineSortedList, defineTotals } from '@/core/records/projections';
import type { NewRecord } from '@/core/records/registry';
import type { Transaction, TransactionPurpose } from './records';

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

/** True if no other record depends on the transaction, so its direction and purpose can change. */
export function isStandalone({ purpose }: Pick<Transaction, 'purpose'>): boolean {
  return purpose === 'ordinary' || purpose === 'refund' || purpose === 'adjustment';
}

export function canLinkToGroup({ purpose }: Pick<Transaction, 'purpose'>): boolean {
  return purpose === 'ordinary' || purpose === 'refund';
}

/** What the user calls a transaction: its purpose, or its direction if it is ordinary. */
export type EntryType = Exclude<TransactionPurpose, 'ordinary'> | 'income' | 'expense';

export function getEntryType({ kind, purpose }: Pick<Transaction, 'kind' | 'purpose'>): EntryType {
  if (purpose !== 'ordinary') return purpose;
  return kind === 'income' ? 'income' : 'expense';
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
