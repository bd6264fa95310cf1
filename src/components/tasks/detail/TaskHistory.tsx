import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HistorySection } from '@/src/components/activity/HistorySection';
import type { TaskProps } from '../taskProps';
import { describeTaskActivity } from './describeTaskActivity';

export function TaskHistory({ task, board }: TaskProps): ReactNode {
  const { t } = useTranslation('tasks');
  return (
    <HistorySection
      entityType="task"
      entityId={task.id}
      describeActivity={(activity) => describeTaskActivity(activity, board)}
      creation={{
        text: t('history.created', { name: board.getMemberName(task.createdBy) }),
        timestamp: task.createdAt,
      }}
    />
  );
}
