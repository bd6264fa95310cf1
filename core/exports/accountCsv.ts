import type { Account } from '@/core/accounts/records';
import { accountTransactionsByDate, getEntryType, getSignedAmount, type EntryType } from '@/core/accounts/transactions';
import { toDecimalString } from '@/core/money';
import type { RecordView } from '@/core/records/memoryDatabase';
import { toCsv } from './csv';

const HEADINGS = ['Date', 'Description', 'Category', 'Type', 'Other account', 'Amount', 'Currency', 'Balance'];

const ENTRY_TYPE_LABELS: Record<EntryType, string> = {
  expense: 'Expense',
  income: 'Income',
  refund: 'Refund',
  transfer: 'Transfer',
  shared_expense: 'Shared expense',
  settlement: 'Group payment',
  adjustment: 'Balance adjustment',
  goal: 'Goal contribution',
  trade: 'Trade',
};

/** An account's transactions, oldest first, with money out negative and the balance after each. */
export function createAccountCsv(view: RecordView<'account' | 'transaction' | 'category'>, account: Account): string {
  const { currency } = account;
  const transactions = [...view.project(accountTransactionsByDate, account.id)].reverse();
  let balance = account.openingBalance;
  const rows = transactions.map((transaction) => {
    const amount = getSignedAmount(transaction);
    const otherLeg = view.get('transaction', transaction.transferPairId);
    balance += amount;
    return [
      transaction.date,
      transaction.note,
      view.get('category', transaction.categoryId)?.name ?? null,
      ENTRY_TYPE_LABELS[getEntryType(transaction)],
      view.get('account', otherLeg?.accountId)?.name ?? null,
      toDecimalString(amount, currency),
      currency,
      toDecimalString(balance, currency),
    ];
  });
  return toCsv([HEADINGS, ...rows]);
}
