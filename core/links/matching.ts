import minBy from 'lodash/minBy';
import type { Transaction } from '@/core/accounts/records';
import { isStandalone } from '@/core/accounts/transactions';
import { DAY_MS } from '@/core/dates';
import type { RecordView } from '@/core/records/memoryDatabase';

const MATCH_WINDOW_MS = 4 * DAY_MS;

export type ExpectedTransaction = Pick<Transaction, 'accountId' | 'kind' | 'amount' | 'date'>;

/** Returns the unlinked transaction that is probably the same money as `expected`: of several, the closest in date. */
export function findMatchingTransaction(
  view: RecordView<'transaction'>,
  expected: ExpectedTransaction
): Transaction | undefined {
  const getDistanceMs = ({ date }: Transaction): number => Math.abs(Date.parse(date) - Date.parse(expected.date));
  const candidates = view
    .list('transaction', 'accountId', expected.accountId)
    .filter(({ kind, amount }) => kind === expected.kind && amount === expected.amount)
    .filter((transaction) => isStandalone(transaction) && getDistanceMs(transaction) <= MATCH_WINDOW_MS);
  return minBy(candidates, getDistanceMs);
}
