import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberAvatar } from '@/src/components/members/MemberAvatar';
import { Card, Icon, Inline, PendingSyncLabel, Text, type IconName } from '@/src/components/ui';
import { MAX_CARD_AVATAR_COUNT } from '@/src/constants/tasks.config';
import { SPACE, type ColorToken } from '@/src/constants/theme';
import { useIsPending } from '@/src/hooks/useRecordView';
import { useChecklistProgress } from '@/src/hooks/useTasks';
import { TaskBadges } from '../TaskBadges';
import type { TaskProps } from '../taskProps';
import { useDueLabel } from '../useDueLabel';

function IconCaption({ icon, text, color = 'muted' }: { icon: IconName; text: string; color?: ColorToken }): ReactNode {
  return (
    <Inline gap="xs" style={{ flexShrink: 1 }}>
      <Icon name={icon} size="smallIcon" color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Inline>
  );
}

function AssigneeAvatars({ task: { assigneeIds }, board }: TaskProps): ReactNode {
  const { t } = useTranslation('tasks');
  const hiddenCount = assigneeIds.length - MAX_CARD_AVATAR_COUNT;
  const names = assigneeIds.map(board.getMemberName).join(', ');
  return (
    <Inline role="img" aria-label={t('card.assignedTo', { names })} gap="xxs" style={{ marginLeft: 'auto' }}>
      {assigneeIds.slice(0, MAX_CARD_AVATAR_COUNT).map((memberId) => (
        <MemberAvatar key={memberId} memberId={memberId} isSmall />
      ))}
      {hiddenCount > 0 && (
        <Text variant="captionStrong" color="muted">
          {t('card.moreAssignees', { count: hiddenCount })}
        </Text>
      )}
    </Inline>
  );
}

export function TaskCard({ task, board, onPress }: TaskProps & { onPress?: () => void }): ReactNode {
  const { t } = useTranslation('tasks');
  const isPending = useIsPending('task', task.id);
  const progress = useChecklistProgress(task.id);
  const dueLabel = useDueLabel(task);
  const hasChecklist = progress.totalCount > 0;
  const hasAssignees = task.assigneeIds.length > 0;
  return (
    <Card padding="md" gap="sm" radius="control" onPress={onPress}>
      <Text variant="strong" numberOfLines={3}>
        {task.title}
      </Text>
      <TaskBadges task={task} />
      {(hasChecklist || hasAssignees || dueLabel !== undefined) && (
        <Inline wraps style={{ columnGap: SPACE.md, rowGap: SPACE.xs }}>
          {hasChecklist && <IconCaption icon="checkbox-outline" text={t('card.checklistCount', progress)} />}
          {dueLabel && <IconCaption icon="calendar-outline" {...dueLabel} />}
          {hasAssignees && <AssigneeAvatars task={task} board={board} />}
        </Inline>
      )}
      {isPending && <PendingSyncLabel />}
    </Card>
  );
}
