import minBy from 'lodash/minBy';
import type { Account, Transaction } from '@/core/accounts/records';
import { isStandalone } from '@/core/accounts/transactions';
import { addToDate, isInDateRange } from '@/core/dates';
import type { RecordView } from '@/core/records/memoryDatabase';

const MATCH_WINDOW_DAYS = 4;

/** Returns the unlinked transaction of `account` that is probably the same money as `expected`, the closest in date. */
export function findMatchingTransaction(
  view: RecordView<'transaction'>,
  account: Account,
  expected: Pick<Transaction, 'kind' | 'amount' | 'date'>
): Transaction | undefined {
  const dateRange = {
    from: addToDate(expected.date, -MATCH_WINDOW_DAYS, 'day'),
    to: addToDate(expected.date, MATCH_WINDOW_DAYS, 'day'),
  };
  const candidates = view
    .list('transaction', 'accountId', account.id)
    .filter(
      ({ kind, amount, date }) => kind === expected.kind && amount === expected.amount && isInDateRange(date, dateRange)
    )
    .filter(isStandalone);
  return minBy(candidates, ({ date }) => Math.abs(Date.parse(date) - Date.parse(expected.date)));
}
