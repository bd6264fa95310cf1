import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canDeleteTask } from '@/core/tasks/access';
import { AttachmentSection } from '@/src/components/attachments';
import { ChecklistSection } from '@/src/components/tasks/detail/ChecklistSection';
import { CommentsSection } from '@/src/components/tasks/detail/CommentsSection';
import { TaskHistory } from '@/src/components/tasks/detail/TaskHistory';
import { TaskSummary } from '@/src/components/tasks/detail/TaskSummary';
import { EditTaskSheet } from '@/src/components/tasks/EditTaskSheet';
import { confirmAction, MissingRecordScreen, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useBoard } from '@/src/hooks/useBoards';
import { useCommand } from '@/src/hooks/useCommand';
import { useRecord } from '@/src/hooks/useRecordView';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { goBack } = useAppNavigation();
  const { tryCommand } = useCommand();
  const { taskId } = route.params;
  const task = useRecord('task', taskId);
  const board = useBoard(task?.boardId);
  if (!task || !board) return <MissingRecordScreen title={t('task')} />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await tryCommand('task.delete', { id: taskId }))) goBack();
  }

  const canDelete = board.canEdit && canDeleteTask(board.teamDetails?.actor, task);
  return (
    <Screen
      title={t('task')}
      subtitle={board.name}
      actions={[
        board.canEdit && {
          icon: 'create-outline',
          label: t('common:edit'),
          onPress: () => showOverlay(<EditTaskSheet task={task} board={board} />),
        },
        canDelete && { icon: 'trash-outline', label: t('common:delete'), onPress: confirmDeletion },
      ]}
    >
      <ScreenScroll>
        <TaskSummary task={task} board={board} />
        <ChecklistSection task={task} board={board} />
        <AttachmentSection
          parentType="task"
          parentId={task.id}
          title={t('fields.attachments')}
          canEdit={board.canEdit}
        />
        <CommentsSection task={task} board={board} />
        <TaskHistory task={task} board={board} />
      </ScreenScroll>
    </Screen>
  );
}
