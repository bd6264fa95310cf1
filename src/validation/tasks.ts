import { t } from 'i18next';
import { z } from 'zod';
import type { CommandCall } from '@/core/commands/registry';
import { LIMITS } from '@/core/limits';
import { createTextSchema, idSchema } from '@/core/records/fields';
import { taskLabelsSchema, taskSchema, type ChecklistItem, type Task } from '@/core/tasks/records';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { draftFilesSchema } from './attachments';

function splitLabels(text: string): string[] {
  return text.split(',').filter((label) => label.trim() !== '');
}

const taskFormSchema = taskSchema
  .pick({
    title: true,
    description: true,
    column: true,
    priority: true,
    assigneeIds: true,
    dueAt: true,
    remindAt: true,
  })
  .extend({
    labels: z.string().transform((text, context) => {
      const result = taskLabelsSchema.safeParse(splitLabels(text));
      // The issue is added again without its array index, because the form has one field for all labels.
      for (const { message } of result.error?.issues ?? []) context.addIssue(message);
      return result.data ?? z.NEVER;
    }),
    checklist: z
      .array(z.object({ id: idSchema, text: createTextSchema(LIMITS.titleLength) }))
      .transform((items) => items.filter(({ text }) => text !== '')),
    files: draftFilesSchema,
  });
export type TaskFormValues = z.input<typeof taskFormSchema>;
export type TaskFormOutput = z.output<typeof taskFormSchema>;
export type TaskDraft = Omit<TaskFormOutput, 'files'>;

/** A reminder must be in the future, unless it is still `storedRemindAt`. */
export function createTaskFormSchema(storedRemindAt: number | null): z.ZodType<TaskFormOutput, TaskFormValues> {
  return taskFormSchema.refine(
    ({ remindAt }) => remindAt === null || remindAt === storedRemindAt || remindAt > Date.now(),
    {
      path: ['remindAt'],
      message: t('tasks:form.reminderInPast'),
    }
  );
}

export function getEmptyTaskFormValues(column: string): TaskFormValues {
  return {
    title: '',
    description: '',
    column,
    priority: 'medium',
    labels: '',
    assigneeIds: [],
    dueAt: null,
    remindAt: null,
    checklist: [],
    files: [],
  };
}

export function toTaskFormValues(task: Task, items: readonly ChecklistItem[]): TaskFormValues {
  const { title, description, column, priority, assigneeIds, dueAt, remindAt } = task;
  const checklist = items.map(({ id, text }) => ({ id, text }));
  return {
    title,
    description,
    column,
    priority,
    labels: task.labels.join(', '),
    assigneeIds,
    dueAt,
    remindAt,
    checklist,
    files: [],
  };
}

/** Returns the commands that turn `task` and its checklist `items` into `draft`. They carry only what changed. */
export function listTaskEditCalls(
  task: Task,
  items: readonly ChecklistItem[],
  { checklist, ...fields }: TaskDraft
): CommandCall[] {
  const calls: CommandCall[] = [];
  for (const { id } of items) {
    if (!checklist.some((item) => item.id === id)) calls.push({ type: 'checklistItem.delete', input: { id } });
  }
  for (const { id, text } of checklist) {
    const storedItem = items.find((item) => item.id === id);
    if (!storedItem) calls.push({ type: 'checklistItem.create', input: { id, taskId: task.id, text } });
    else if (storedItem.text !== text) calls.push({ type: 'checklistItem.update', input: { id, text } });
  }
  const changes = pickChangedFields(task, fields);
  if (Object.keys(changes).length > 0) calls.push({ type: 'task.update', input: { id: task.id, ...changes } });
  return calls;
}
