import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Goal } from '@/core/goals/records';
import { Badge, Card, Inline, LeadAmount, PendingSyncLabel, Stack, Text } from '@/src/components/ui';
import { useGoalProgress } from '@/src/hooks/useGoals';
import { useIsPending } from '@/src/hooks/useRecordView';
import { useToday } from '@/src/hooks/useToday';
import { formatDate, formatMoney } from '@/src/utils/format';
import { GoalProgressBar } from './GoalProgressBar';

function DeadlineBadge({ deadline }: { deadline: string }): ReactNode {
  const { t } = useTranslation('goals');
  const hasPassed = deadline < useToday();
  return (
    <Badge
      icon="calendar-outline"
      tone={hasPassed ? 'warning' : 'neutral'}
      label={t(hasPassed ? 'deadlinePassed' : 'deadline', { date: formatDate(deadline) })}
    />
  );
}

export function GoalSummaryCard({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation('goals');
  const { savedAmount, remainingAmount, percent, isReached } = useGoalProgress(goal);
  const isPending = useIsPending('goal', goal.id);
  const { target, currency, deadline } = goal;
  return (
    <Card>
      <Stack>
        <Inline gap="sm" justify="space-between">
          <Text variant="caption" color="muted">
            {t('saved')}
          </Text>
          {isReached && <Badge icon="checkmark" tone="positive" label={t('reached')} />}
          {!isReached && deadline !== null && <DeadlineBadge deadline={deadline} />}
        </Inline>
        <LeadAmount>{formatMoney(savedAmount, currency)}</LeadAmount>
        <Text color="muted">{t('ofTarget', { target: formatMoney(target, currency) })}</Text>
      </Stack>
      <GoalProgressBar goal={goal} />
      <Inline gap="xs" justify="space-between" wraps>
        <Text variant="caption" color="muted">
          {t('percentComplete', { percent })}
        </Text>
        <Text variant="captionStrong">{t('remaining', { amount: formatMoney(remainingAmount, currency) })}</Text>
      </Inline>
      {isPending && <PendingSyncLabel />}
    </Card>
  );
}
