import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { taskPrioritySchema } from '@/core/tasks/records';
import { FormAttachmentField } from '@/src/components/attachments';
import { FormDateField, FormSegmentedField, FormSelectField, FormSheet, FormTextField } from '@/src/components/form';
import { useUploads } from '@/src/hooks/useAttachments';
import type { BoardDetails } from '@/src/hooks/useBoards';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createTaskFormSchema, type TaskDraft, type TaskFormOutput, type TaskFormValues } from '@/src/validation/tasks';
import { AssigneesField } from './AssigneesField';
import { ChecklistField } from './ChecklistField';
import { ReminderField } from './ReminderField';

interface TaskFormSheetProps {
  title: string;
  board: BoardDetails;
  taskId: string;
  defaultValues: TaskFormValues;
  onSave: (draft: TaskDraft) => Promise<void>;
}

export function TaskFormSheet({ title, board, taskId, defaultValues, onSave }: TaskFormSheetProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { queueUploads } = useUploads();
  const form = useSchemaForm(createTaskFormSchema(defaultValues.remindAt), defaultValues);
  const { control } = form;

  async function saveTask({ files, ...draft }: TaskFormOutput): Promise<void> {
    await onSave(draft);
    await queueUploads('task', taskId, files);
  }

  return (
    <FormSheet title={title} form={form} onSubmit={saveTask} summarizedErrors={['remindAt']} isTall>
      <FormTextField control={control} name="title" label={t('fields.title')} autoFocus={defaultValues.title === ''} />
      <FormTextField control={control} name="description" label={t('fields.description')} multiline />
      <FormSelectField
        control={control}
        name="column"
        label={t('fields.column')}
        options={board.columns.map((column) => ({ value: column, label: column }))}
      />
      <FormSegmentedField
        control={control}
        name="priority"
        label={t('fields.priority')}
        options={taskPrioritySchema.options.map((value) => ({ value, label: t(`priorities.${value}`) }))}
      />
      {board.teamDetails && <AssigneesField control={control} teamDetails={board.teamDetails} />}
      <FormDateField
        control={control}
        name="dueAt"
        label={t('fields.dueAt')}
        placeholder={t('common:none')}
        isClearable
      />
      <ReminderField control={control} />
      <FormTextField control={control} name="labels" label={t('fields.labels')} hint={t('form.labelsHint')} />
      <ChecklistField control={control} />
      <FormAttachmentField control={control} name="files" label={t('fields.attachments')} />
    </FormSheet>
  );
}
