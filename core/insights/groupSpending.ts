import { listExpensesInMonth } from '@/core/expenses/ledger';
import type { RecordView } from '@/core/records/memoryDatabase';
import { addToTotals, type Totals } from '@/core/records/projections';
import { createBreakdown, NO_CATEGORY_ID, type Breakdown } from './breakdown';

/** A group's expenses less refunds in one month. Both maps are keyed by membership id and add up to `total`. */
export interface GroupSpending extends Breakdown {
  paidAmounts: Totals;
  shares: Totals;
}

export function computeGroupSpending(
  view: RecordView<'expense' | 'category'>,
  teamId: string,
  month: string
): GroupSpending {
  const categories = new Map<string, number>();
  const paidAmounts = new Map<string, number>();
  const shares = new Map<string, number>();
  for (const expense of listExpensesInMonth(view, teamId, month)) {
    addToTotals(categories, expense.categoryId ?? NO_CATEGORY_ID, expense.groupAmount);
    for (const { memberId, amount } of expense.paidAmounts) addToTotals(paidAmounts, memberId, amount);
    for (const { memberId, amount } of expense.shares) addToTotals(shares, memberId, amount);
  }
  return { ...createBreakdown(view, [categories], month), paidAmounts, shares };
}
