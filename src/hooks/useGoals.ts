import sortBy from 'lodash/sortBy';
import { computeGoalProgress, contributionsByDate, savedAmountsByGoal, type GoalProgress } from '@/core/goals/progress';
import type { Contribution, Goal } from '@/core/goals/records';
import type { RecordView } from '@/core/records/memoryDatabase';
import { useRecordView } from './useRecordView';

function getGoalProgress(view: RecordView<'contribution'>, { id, userId, target }: Goal): GoalProgress {
  return computeGoalProgress(target, view.project(savedAmountsByGoal, userId).get(id) ?? 0);
}

/** The user's goals: unreached ones first, then by deadline, with those that have none last. */
export function useGoals(): Goal[] {
  const view = useRecordView('goal', 'contribution');
  return sortBy(view.listAll('goal'), (goal) => getGoalProgress(view, goal).isReached, 'deadline', 'createdAt');
}

export function useGoalProgress(goal: Goal): GoalProgress {
  return getGoalProgress(useRecordView('contribution'), goal);
}

/** Newest first. */
export function useContributions(goalId: string): readonly Contribution[] {
  return useRecordView('contribution').project(contributionsByDate, goalId);
}
