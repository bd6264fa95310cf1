import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Goal } from '@/core/goals/records';
import { ListRow, Stack } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useGoalProgress } from '@/src/hooks/useGoals';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatMoney, joinDetails } from '@/src/utils/format';
import { GoalProgressBar } from './GoalProgressBar';

export function GoalRow({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation('goals');
  const { openScreen } = useAppNavigation();
  const { savedAmount, remainingAmount, percent, isReached } = useGoalProgress(goal);
  return (
    <ListRow
      icon={isReached ? 'trophy-outline' : 'flag-outline'}
      tone={isReached ? 'positive' : 'primary'}
      title={goal.name}
      subtitle={
        isReached
          ? joinDetails(t('reached'), formatMoney(savedAmount, goal.currency))
          : t('remaining', { amount: formatMoney(remainingAmount, goal.currency) })
      }
      isPending={useIsPending('goal', goal.id)}
      footer={
        <Stack paddingY="xs">
          <GoalProgressBar goal={goal} />
        </Stack>
      }
      value={t('percent', { percent })}
      valueColor={isReached ? 'positive' : 'primary'}
      onPress={() => openScreen('Goal', { goalId: goal.id })}
    />
  );
}
