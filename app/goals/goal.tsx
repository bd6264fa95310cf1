import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContributionRow } from '@/src/components/goals/ContributionRow';
import { ContributionSheet } from '@/src/components/goals/ContributionSheet';
import { GoalSheet } from '@/src/components/goals/GoalSheet';
import { GoalSummaryCard } from '@/src/components/goals/GoalSummaryCard';
import {
  confirmAction,
  EmptyState,
  FloatingButton,
  MissingRecordScreen,
  MonthList,
  Screen,
  showOverlay,
} from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useContributions } from '@/src/hooks/useGoals';
import { useRecord } from '@/src/hooks/useRecordView';

export function GoalScreen({ route }: ScreenProps<'Goal'>): ReactNode {
  const { t } = useTranslation(['goals', 'common']);
  const { goBack } = useAppNavigation();
  const { tryCommand } = useCommand();
  const { goalId } = route.params;
  const goal = useRecord('goal', goalId);
  const contributions = useContributions(goalId);
  if (!goal) return <MissingRecordScreen title={t('goal')} />;

  async function deleteGoal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await tryCommand('goal.delete', { id: goalId }))) goBack();
  }

  const openContributionSheet = (): Promise<void> => showOverlay(<ContributionSheet goal={goal} />);
  return (
    <Screen
      title={goal.name}
      actions={[
        { icon: 'create-outline', label: t('common:edit'), onPress: () => showOverlay(<GoalSheet goal={goal} />) },
        { icon: 'trash-outline', label: t('common:delete'), onPress: deleteGoal },
      ]}
      floatingAction={<FloatingButton label={t('contribution.add')} onPress={openContributionSheet} />}
    >
      <MonthList
        header={<GoalSummaryCard goal={goal} />}
        items={contributions}
        renderRow={(contribution) => <ContributionRow contribution={contribution} currency={goal.currency} />}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title={t('contribution.emptyTitle')}
            message={t('contribution.emptyMessage')}
            action={{ label: t('contribution.emptyAction'), onPress: openContributionSheet }}
          />
        }
      />
    </Screen>
  );
}
