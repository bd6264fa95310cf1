import Big from 'big.js';
import type { RecordView } from '@/core/records/memoryDatabase';
import { defineTotals } from '@/core/records/projections';
import type { BusinessExpense } from './records';

export const BUDGET_WARNING_PERCENT = 80;
export const BUDGET_REACHED_PERCENT = 100;

/** Amounts in the team's currency. */
export interface Spending {
  spentAmount: number;
  /** Waiting for approval, and not part of `spentAmount`. */
  pendingAmount: number;
}

export function countsTowardBudget({ approvalStatus }: BusinessExpense): boolean {
  return approvalStatus === 'none' || approvalStatus === 'approved';
}

/** Rounds down, so that 100 is never shown while money is left. Exceeds 100 when the budget is overspent. */
export function getUsedPercent(spentAmount: number, budgetLimit: number): number {
  return new Big(spentAmount).times(100).div(budgetLimit).round(0, Big.roundDown).toNumber();
}

const getTotalKey = (total: keyof Spending, projectId: string | null): string => `${total}:${projectId ?? 'team'}`;

const spendingTotals = defineTotals('businessExpense', 'teamId', (expense, addToTotal) => {
  if (expense.approvalStatus === 'rejected') return;
  const total = countsTowardBudget(expense) ? 'spentAmount' : 'pendingAmount';
  addToTotal(getTotalKey(total, null), expense.teamAmount);
  if (expense.projectId) addToTotal(getTotalKey(total, expense.projectId), expense.teamAmount);
});

/** Returns the spending of one project, or of the whole team if `projectId` is null. */
export function getSpending(view: RecordView<'businessExpense'>, teamId: string, projectId: string | null): Spending {
  const totals = view.project(spendingTotals, teamId);
  return {
    spentAmount: totals.get(getTotalKey('spentAmount', projectId)) ?? 0,
    pendingAmount: totals.get(getTotalKey('pendingAmount', projectId)) ?? 0,
  };
}
