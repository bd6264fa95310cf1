import type { RecordView } from '@/core/records/memoryDatabase';
import { defineTotals } from '@/core/records/projections';
import type { Account } from './records';
import { getSignedAmount } from './transactions';

const changeByAccountId = defineTotals('transaction', 'userId', (transaction, addToTotal) =>
  addToTotal(transaction.accountId, getSignedAmount(transaction))
);

/** Negative for money owed. For an investment account, this is its cash without its holdings. */
export function getAccountBalance(view: RecordView<'transaction'>, account: Account): number {
  return account.openingBalance + (view.project(changeByAccountId, account.userId).get(account.id) ?? 0);
}
