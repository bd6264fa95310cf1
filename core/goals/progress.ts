import { compareNewestFirst, defineSortedList, defineTotals } from '@/core/records/projections';

/** The sum of a user's contributions, keyed by goal id. */
export const savedAmountsByGoal = defineTotals('contribution', 'userId', ({ goalId, amount }, addToTotal) =>
  addToTotal(goalId, amount)
);

export const contributionsByDate = defineSortedList('contribution', 'goalId', compareNewestFirst);

export interface GoalProgress {
  savedAmount: number;
  remainingAmount: number;
  /** Rounded down, so that only a reached goal shows 100. */
  percent: number;
  isReached: boolean;
}

export function computeGoalProgress(target: number, savedAmount: number): GoalProgress {
  return {
    savedAmount,
    remainingAmount: Math.max(0, target - savedAmount),
    percent: Math.min(100, Math.floor((savedAmount * 100) / target)),
    isReached: savedAmount >= target,
  };
}
