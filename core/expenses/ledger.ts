import { getMonth } from '@/core/dates';
import type { RecordView } from '@/core/records/memoryDatabase';
import {
  compareNewestFirst,
  compareText,
  defineSortedList,
  defineTotals,
  findInsertionIndex,
} from '@/core/records/projections';
import type { Settlement } from '@/core/settlements/records';
import { listInvolvedMemberIds, type Expense } from './records';

export type LedgerEntry = Expense | Settlement;

export const expensesByDate = defineSortedList(
  'expense',
  'teamId',
  compareNewestFirst,
  ({ deletedAt }) => deletedAt === null
);
export const deletedExpensesByDate = defineSortedList(
  'expense',
  'teamId',
  compareNewestFirst,
  ({ deletedAt }) => deletedAt !== null
);
export const settlementsByDate = defineSortedList('settlement', 'teamId', compareNewestFirst);
const activeSettlementsByDate = defineSortedList(
  'settlement',
  'teamId',
  compareNewestFirst,
  ({ status }) => status === 'claimed' || status === 'confirmed'
);

/** A group's spending per month: expenses less refunds. Payments between members are not spending. */
export const groupSpendingByMonth = defineTotals('expense', 'teamId', (expense, addToTotal) => {
  if (expense.deletedAt === null) addToTotal(getMonth(expense.date), expense.groupAmount);
});

export function listExpensesInMonth(view: RecordView<'expense'>, teamId: string, month: string): Expense[] {
  const expenses = view.project(expensesByDate, teamId);
  const findIndex = (date: string): number =>
    findInsertionIndex<{ date: string }>(expenses, { date }, (a, b) => compareText(b.date, a.date));
  // As text, these two bounds enclose every date of the month.
  return expenses.slice(findIndex(`${month}-31`), findIndex(month));
}

/** A group's expenses and payments, newest first. The two lists are merged only as far as they are read. */
export function getLedgerEntries(view: RecordView<'expense' | 'settlement'>, teamId: string): Iterable<LedgerEntry> {
  const expenses = view.project(expensesByDate, teamId);
  const settlements = view.project(activeSettlementsByDate, teamId);

  function* mergeEntries(): Generator<LedgerEntry> {
    let settlementIndex = 0;
    for (const expense of expenses) {
      let settlement = settlements[settlementIndex];
      while (settlement && compareNewestFirst(settlement, expense) < 0) {
        yield settlement;
        settlementIndex += 1;
        settlement = settlements[settlementIndex];
      }
      yield expense;
    }
    yield* settlements.slice(settlementIndex);
  }
  return { [Symbol.iterator]: mergeEntries };
}

/** True if someone in the expense has made a payment since it was created, so changing it reopens their balance. */
export function hasLaterPayments(view: RecordView<'settlement'>, expense: Expense): boolean {
  const memberIds = listInvolvedMemberIds(expense);
  return view
    .list('settlement', 'teamId', expense.teamId)
    .some(
      ({ status, sequence, fromId }) =>
        status === 'confirmed' && (sequence ?? 0) > expense.sequence && memberIds.includes(fromId)
    );
}
