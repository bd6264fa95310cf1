import type { Expense } from '@/core/expenses/records';
import type { RecordView } from '@/core/records/memoryDatabase';
import type { Projection, Totals } from '@/core/records/projections';
import { createBreakdown, NO_CATEGORY_ID, type Breakdown } from './breakdown';
import { accumulateByMonth, type AddAmount, type GetMonthTotals } from './monthlyTotals';

/** A group's expenses less refunds in one month. Both maps are keyed by membership id and add up to `total`. */
export interface GroupSpending extends Breakdown {
  paidAmounts: Totals;
  shares: Totals;
}

type GroupSeries = 'categories' | 'paidAmounts' | 'shares';

function addExpense(expense: Expense, addAmount: AddAmount<GroupSeries>): void {
  const { teamId, date, categoryId, groupAmount, deletedAt } = expense;
  if (deletedAt !== null) return;
  addAmount('categories', teamId, date, categoryId ?? NO_CATEGORY_ID, groupAmount);
  for (const { memberId, amount } of expense.paidAmounts) addAmount('paidAmounts', teamId, date, memberId, amount);
  for (const { memberId, amount } of expense.shares) addAmount('shares', teamId, date, memberId, amount);
}

const groupTotals: Projection<'expense', GetMonthTotals<GroupSeries>> = {
  type: 'expense',
  field: 'teamId',
  createAccumulator: (expenses) => accumulateByMonth(expenses, addExpense),
};

export function computeGroupSpending(
  view: RecordView<'expense' | 'category'>,
  teamId: string,
  month: string
): GroupSpending {
  const getTotals = view.project(groupTotals, teamId);
  return {
    ...createBreakdown(view, [getTotals('categories', teamId, month)], month),
    paidAmounts: getTotals('paidAmounts', teamId, month),
    shares: getTotals('shares', teamId, month),
  };
}
