import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalRow } from '@/src/components/goals/GoalRow';
import { GoalSheet } from '@/src/components/goals/GoalSheet';
import { EmptyState, FloatingButton, RowGroup, Screen, ScreenList, showOverlay, Stack } from '@/src/components/ui';
import { useGoals } from '@/src/hooks/useGoals';

export function GoalsScreen(): ReactNode {
  const { t } = useTranslation('goals');
  const goals = useGoals();
  const openGoalSheet = (): Promise<void> => showOverlay(<GoalSheet />);
  return (
    <Screen
      title={t('title')}
      floatingAction={goals.length > 0 && <FloatingButton label={t('newGoal')} onPress={openGoalSheet} />}
    >
      <ScreenList
        items={goals}
        renderItem={(goal) => (
          <Stack paddingY="xs">
            <RowGroup>
              <GoalRow goal={goal} />
            </RowGroup>
          </Stack>
        )}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: openGoalSheet }}
          />
        }
      />
    </Screen>
  );
}
