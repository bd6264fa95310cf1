import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { getAccountBalance } from '@/core/accounts/balances';
import { computeNetWorth } from '@/core/accounts/netWorth';
import { accountTransactionsByDate } from '@/core/accounts/transactions';
import { getBalances } from '@/core/balances/balances';
import { getSpending } from '@/core/business/budgets';
import { getMonth, toUtcDate } from '@/core/dates';
import { getLedgerEntries, groupSpendingByMonth } from '@/core/expenses/ledger';
import { savedAmountsByGoal } from '@/core/goals/progress';
import { computeCashFlows } from '@/core/insights/cashFlow';
import type { RecordView } from '@/core/records/memoryDatabase';
import { boardStatusCounts, boardTasks } from '@/core/tasks/lists';

const listIds = (records: Iterable<{ id: string }>) => Array.from(records, ({ id }) => id);

/** Returns the totals and sorted lists that screens read through projections, keyed by a description. */
export function readDerivedValues(view: RecordView, userId: string): Map<string, unknown> {
  const values = new Map<string, unknown>();
  values.set('net worth', keyBy(computeNetWorth(view, userId), 'currency'));
  values.set('goal savings', view.project(savedAmountsByGoal, userId));
  for (const { currency, spending, income } of computeCashFlows(view, userId, getMonth(toUtcDate(Date.now()))))
    values.set(`cash flow in ${currency}`, [spending.total, income.total]);
  for (const { id } of view.listAll('team')) {
    values.set(`balances of team ${id}`, getBalances(view, id));
    values.set(`ledger of team ${id}`, listIds(getLedgerEntries(view, id)));
    values.set(`monthly spending of team ${id}`, view.project(groupSpendingByMonth, id));
    values.set(`budget use of team ${id}`, getSpending(view, id, null));
  }
  for (const account of view.listAll('account')) {
    values.set(`balance of account ${account.id}`, getAccountBalance(view, account));
    values.set(`entries of account ${account.id}`, listIds(view.project(accountTransactionsByDate, account.id)));
  }
  for (const { id } of view.listAll('board')) {
    values.set(`tasks of board ${id}`, listIds(view.project(boardTasks, id)));
    values.set(`status counts of board ${id}`, view.project(boardStatusCounts, id));
  }
  return values;
}

/** Compares the incrementally updated values of `view` with those computed from scratch in `expectedView`. */
export function* checkDerivedValues(view: RecordView, expectedView: RecordView, userId: string) {
  const values = readDerivedValues(view, userId);
  const expectedValues = readDerivedValues(expectedView, userId);
  for (const name of new Set([...values.keys(), ...expectedValues.keys()])) {
    if (!isEqual(values.get(name), expectedValues.get(name))) yield `incremental and recomputed ${name} differ`;
  }
}
