import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task, TaskPriority, TaskStatus } from '@/core/tasks/records';
import { Badge, Inline, type IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';

interface BadgeAppearance {
  icon: IconName;
  tone: Tone;
}

const PRIORITY_APPEARANCES: Record<TaskPriority, BadgeAppearance> = {
  low: { icon: 'arrow-down-outline', tone: 'neutral' },
  medium: { icon: 'reorder-two-outline', tone: 'primary' },
  high: { icon: 'arrow-up-outline', tone: 'warning' },
  urgent: { icon: 'flame-outline', tone: 'negative' },
};

const STATUS_APPEARANCES: Record<Exclude<TaskStatus, 'open'>, BadgeAppearance> = {
  submitted: { icon: 'hourglass-outline', tone: 'warning' },
  approved: { icon: 'checkmark-done-outline', tone: 'positive' },
  rejected: { icon: 'arrow-undo-outline', tone: 'negative' },
  done: { icon: 'checkmark-outline', tone: 'positive' },
};

export function PriorityBadge({ priority }: { priority: TaskPriority }): ReactNode {
  const { t } = useTranslation('tasks');
  return <Badge label={t(`priorities.${priority}`)} {...PRIORITY_APPEARANCES[priority]} />;
}

/** The status unless it is `open`, the priority and the labels. */
export function TaskBadges({ task: { status, priority, labels } }: { task: Task }): ReactNode {
  const { t } = useTranslation('tasks');
  return (
    <Inline gap="xs" wraps>
      {status !== 'open' && <Badge label={t(`statuses.${status}`)} {...STATUS_APPEARANCES[status]} />}
      <PriorityBadge priority={priority} />
      {labels.map((label) => (
        <Badge key={label} label={label} />
      ))}
    </Inline>
  );
}
