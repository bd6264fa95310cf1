import { useMemo } from 'react';
import { getAccountBalance } from '@/core/accounts/balances';
import type { Account, Transaction } from '@/core/accounts/records';
import {
  accountTransactionsByDate,
  canHaveCategory,
  changeByAccountMonth,
  getAccountMonthKey,
  getEntryType,
  getSignedAmount,
  userTransactionsByDate,
  type EntryType,
} from '@/core/accounts/transactions';
import type { Category } from '@/core/categories/records';
import { isInDateRange, type DateRange } from '@/core/dates';
import { parseAmount } from '@/core/money';
import { addToTotals, type Totals } from '@/core/records/projections';
import { LOCALE } from '@/src/utils/locale';
import { normalizeSearchText } from '@/src/utils/search';
import { useAccounts } from './useAccounts';
import { useCategoryList } from './useCategoryList';
import { useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';

/** An undefined criterion matches everything. A null `categoryId` matches transactions without a category. */
export interface TransactionFilter {
  query: string;
  accountId?: string;
  categoryId?: string | null;
  entryType?: EntryType;
  dateRange?: DateRange;
}

export interface TransactionListItem {
  id: string;
  date: string;
  transaction: Transaction;
  /** The account's balance after this transaction. Undefined in a list across accounts. */
  runningBalance: number | undefined;
}

interface TransactionList {
  /** Newest first, and computed only as far as it is read. */
  items: Iterable<TransactionListItem>;
  /** Returns the signed sum of the month's listed transactions per currency. */
  getMonthTotals: (month: string) => Totals;
}

type TransactionPredicate = (transaction: Transaction) => boolean;

export function isFilterActive({ query, ...criteria }: TransactionFilter): boolean {
  return query.trim() !== '' || Object.values(criteria).some((value) => value !== undefined);
}

function createQueryPredicate(
  query: string,
  accounts: readonly Account[],
  categories: readonly Category[]
): TransactionPredicate {
  const text = normalizeSearchText(query);
  const amountsByAccountId = new Map(accounts.map(({ id, currency }) => [id, parseAmount(query, currency, LOCALE)]));
  const categoryIds = new Set<string | null>(
    categories.filter(({ name }) => normalizeSearchText(name).includes(text)).map(({ id }) => id)
  );
  return ({ accountId, amount, categoryId, note }) =>
    text === '' ||
    amount === Math.abs(amountsByAccountId.get(accountId) ?? 0) ||
    categoryIds.has(categoryId) ||
    normalizeSearchText(note).includes(text);
}

function matchesCriteria(
  transaction: Transaction,
  { accountId, categoryId, entryType, dateRange }: TransactionFilter
): boolean {
  return (
    (!accountId || transaction.accountId === accountId) &&
    (categoryId === undefined ||
      (transaction.categoryId === categoryId && canHaveCategory(getEntryType(transaction)))) &&
    (!entryType || getEntryType(transaction) === entryType) &&
    (!dateRange || isInDateRange(transaction.date, dateRange))
  );
}

function* generateItems(
  transactions: readonly Transaction[],
  closingBalance: number | undefined,
  isListed: TransactionPredicate
): Generator<TransactionListItem> {
  let runningBalance = closingBalance;
  for (const transaction of transactions) {
    if (isListed(transaction)) yield { id: transaction.id, date: transaction.date, transaction, runningBalance };
    if (runningBalance !== undefined) runningBalance -= getSignedAmount(transaction);
  }
}

/** All of the user's transactions, newest first. */
export function useTransactions(): readonly Transaction[] {
  return useRecordView('transaction').project(userTransactionsByDate, useUserId());
}

/** The transactions that pass `filter`, of `account` or, if that is undefined, of every account. */
export function useTransactionList(account: Account | undefined, filter: TransactionFilter): TransactionList {
  const view = useRecordView('transaction');
  const userId = useUserId();
  const accounts = useAccounts();
  const categories = useCategoryList(null);

  return useMemo(() => {
    const transactions = account
      ? view.project(accountTransactionsByDate, account.id)
      : view.project(userTransactionsByDate, userId);
    const closingBalance = account && getAccountBalance(view, account);
    const matchesQuery = createQueryPredicate(filter.query, accounts, categories);
    const isListed: TransactionPredicate = (transaction) =>
      matchesCriteria(transaction, filter) && matchesQuery(transaction);
    const changes = isFilterActive(filter)
      ? changeByAccountMonth.createAccumulator(transactions.filter(isListed)).createSnapshot()
      : view.project(changeByAccountMonth, userId);

    return {
      items: { [Symbol.iterator]: () => generateItems(transactions, closingBalance, isListed) },
      getMonthTotals(month) {
        const totals = new Map<string, number>();
        for (const { id, currency } of account ? [account] : accounts) {
          addToTotals(totals, currency, changes.get(getAccountMonthKey(id, month)) ?? 0);
        }
        return totals;
      },
    };
  }, [view, userId, account, accounts, categories, filter]);
}
