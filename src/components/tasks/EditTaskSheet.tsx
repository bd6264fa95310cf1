import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/src/hooks/useCommand';
import { useChecklist } from '@/src/hooks/useTasks';
import { listTaskEditCalls, toTaskFormValues, type TaskDraft } from '@/src/validation/tasks';
import { TaskFormSheet } from './form/TaskFormSheet';
import type { TaskProps } from './taskProps';

export function EditTaskSheet({ task, board }: TaskProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { runCommands } = useCommand();
  // The draft is compared with the checklist as it was opened, so items that others add meanwhile are kept.
  const [initialItems] = useState(useChecklist(task.id));

  async function saveChanges(draft: TaskDraft): Promise<void> {
    const calls = listTaskEditCalls(task, initialItems, draft);
    if (calls.length > 0) await runCommands(calls);
  }
  return (
    <TaskFormSheet
      title={t('form.editTitle')}
      board={board}
      taskId={task.id}
      defaultValues={toTaskFormValues(task, initialItems)}
      onSave={saveChanges}
    />
  );
}
