import type { ReactNode } from 'react';
import type { Task } from '@/core/tasks/records';
import { ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import { joinDetails } from '@/src/utils/format';
import { PriorityBadge } from './TaskBadges';
import { useDueLabel } from './useDueLabel';

export function TaskRow({ task }: { task: Task }): ReactNode {
  const { openScreen } = useAppNavigation();
  const project = useRecord('project', task.projectId);
  const dueLabel = useDueLabel(task);
  return (
    <ListRow
      icon="checkbox-outline"
      title={task.title}
      subtitle={joinDetails(dueLabel?.text, project?.name)}
      isPending={useIsPending('task', task.id)}
      trailing={<PriorityBadge priority={task.priority} />}
      onPress={() => openScreen('Task', { taskId: task.id })}
    />
  );
}
