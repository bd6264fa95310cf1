import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Goal } from '@/core/goals/records';
import { ProgressBar } from '@/src/components/ui';
import { useGoalProgress } from '@/src/hooks/useGoals';

export function GoalProgressBar({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation('goals');
  const { percent, isReached } = useGoalProgress(goal);
  return (
    <ProgressBar
      label={t('progressLabel', { name: goal.name })}
      percent={percent}
      color={isReached ? 'positive' : 'primary'}
    />
  );
}
