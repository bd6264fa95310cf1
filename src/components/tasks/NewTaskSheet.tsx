import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstColumn } from '@/core/tasks/boards';
import type { BoardDetails } from '@/src/hooks/useBoards';
import { useCommand } from '@/src/hooks/useCommand';
import { createId } from '@/src/utils/createId';
import { getEmptyTaskFormValues } from '@/src/validation/tasks';
import { TaskFormSheet } from './form/TaskFormSheet';

export function NewTaskSheet({ board }: { board: BoardDetails }): ReactNode {
  const { t } = useTranslation('tasks');
  const { runCommand } = useCommand();
  const [id] = useState(createId);
  return (
    <TaskFormSheet
      title={t('form.newTitle')}
      board={board}
      taskId={id}
      defaultValues={getEmptyTaskFormValues(getFirstColumn(board))}
      onSave={(draft) => runCommand('task.create', { id, boardId: board.id, ...draft })}
    />
  );
}
