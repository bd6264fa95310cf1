import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';
import type { RecordView } from '@/core/records/memoryDatabase';
import { defineTotals } from '@/core/records/projections';
import type { Account } from './records';
import { accountTransactionsByDate, getSignedAmount } from './transactions';

const changeByAccountId = defineTotals('transaction', 'userId', (transaction, addToTotal) =>
  addToTotal(transaction.accountId, getSignedAmount(transaction))
);

/** Negative for money owed. For an investment account, this is its cash without its holdings. */
export function getAccountBalance(view: RecordView<'transaction'>, account: Account): number {
  return account.openingBalance + (view.project(changeByAccountId, account.userId).get(account.id) ?? 0);
}

/** The balance at the end of `date`, without the transactions dated later. */
export function getBalanceOnDate(view: RecordView<'transaction'>, account: Account, date: string): number {
  const transactions = view.project(accountTransactionsByDate, account.id);
  const laterTransactions = takeWhile(transactions, (transaction) => transaction.date > date);
  return getAccountBalance(view, account) - sumBy(laterTransactions, getSignedAmount);
}
