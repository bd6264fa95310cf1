import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, KeyValueRow, PendingSyncLabel, RowGroup, Text } from '@/src/components/ui';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatRelativeDate, formatTimestamp } from '@/src/utils/format';
import { TaskBadges } from '../TaskBadges';
import type { TaskProps } from '../taskProps';
import { ApprovalActions } from './ApprovalActions';

export function TaskSummary({ task, board }: TaskProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const isPending = useIsPending('task', task.id);
  const { dueAt, remindAt } = task;
  const assigneeNames = task.assigneeIds.map(board.getMemberName).join(', ');
  return (
    <>
      <Card>
        <Text variant="title" selectable>
          {task.title}
        </Text>
        <TaskBadges task={task} />
        {task.description !== '' && <Text selectable>{task.description}</Text>}
        {isPending && <PendingSyncLabel />}
        <ApprovalActions task={task} board={board} />
      </Card>
      <RowGroup>
        <KeyValueRow label={t('fields.column')} value={task.column} />
        {board.teamDetails && <KeyValueRow label={t('fields.assigneeIds')} value={assigneeNames || t('common:none')} />}
        <KeyValueRow label={t('fields.dueAt')} value={dueAt === null ? t('common:none') : formatRelativeDate(dueAt)} />
        <KeyValueRow
          label={t('fields.remindAt')}
          value={remindAt === null ? t('common:none') : formatTimestamp(remindAt)}
        />
      </RowGroup>
    </>
  );
}
