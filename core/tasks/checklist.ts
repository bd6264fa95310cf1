import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import { applyEdit, type EditLogger } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecords, requireRecord, updateRecord } from '@/core/commands/write';
import { idInputSchema, idSchema } from '@/core/records/fields';
import { requireTaskAccess } from './access';
import { checklistTextSchema, TASK_LIMITS, type ChecklistItem, type Task } from './records';

const ITEM_LIMIT_MESSAGE = `A checklist can have at most ${TASK_LIMITS.checklistItemCount} items`;

const newChecklistItemSchema = z.strictObject({ id: idSchema, text: checklistTextSchema });
export const newChecklistSchema = z
  .array(newChecklistItemSchema)
  .max(TASK_LIMITS.checklistItemCount, ITEM_LIMIT_MESSAGE);

/** Adds `items` to the end of the checklist of `task`. The caller checks permission. */
export async function appendChecklistItems(
  context: CommandContext,
  task: Task,
  items: readonly z.output<typeof newChecklistItemSchema>[]
): Promise<void> {
  const existingItems = await context.records.list('checklistItem', 'taskId', task.id);
  if (existingItems.length + items.length > TASK_LIMITS.checklistItemCount) {
    throw new Refusal(422, ITEM_LIMIT_MESSAGE);
  }
  const firstOrder = Math.max(-1, ...existingItems.map(({ order }) => order)) + 1;
  await insertRecords(
    context,
    'checklistItem',
    items.map((item, index) => ({
      ...item,
      teamId: task.teamId,
      userId: task.userId,
      taskId: task.id,
      done: false,
      order: firstOrder + index,
    }))
  );
}

/** Increments the version of `task`, so that an approval of its earlier checklist is refused. */
function markTaskUpdated(context: CommandContext, task: Task): void {
  updateRecord(context, 'task', task, { updatedAt: context.now });
}

/** Logs an edit of `item` in the history of `task`, with both of the item's fields so that the entry can name it. */
function createItemLogger(context: CommandContext, task: Task, { text, done }: ChecklistItem): EditLogger {
  return (action, { before, after }) =>
    logActivity(context, 'task', task, action, { before: { text, done, ...before }, after: { text, done, ...after } });
}

export const checklistCommands = {
  'checklistItem.create': defineCommand({
    input: newChecklistItemSchema.extend({ taskId: idSchema }),
    async run(context, { taskId, ...item }) {
      const { task } = await requireTaskAccess(context, taskId);
      await appendChecklistItems(context, task, [item]);
      markTaskUpdated(context, task);
      logActivity(context, 'task', task, 'checklistItemAdded', { after: { text: item.text } });
    },
  }),

  'checklistItem.update': defineCommand({
    editedType: 'checklistItem',
    input: z.strictObject({ id: idSchema, text: checklistTextSchema.optional(), done: z.boolean().optional() }),
    async run(context, { id, ...fields }) {
      const item = await requireRecord(context, 'checklistItem', id);
      const { task } = await requireTaskAccess(context, item.taskId);
      const { changedKeys } = applyEdit(
        context,
        'checklistItem',
        item,
        fields,
        {},
        createItemLogger(context, task, item)
      );
      if (changedKeys.length > 0) markTaskUpdated(context, task);
    },
  }),

  'checklistItem.delete': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const item = await requireRecord(context, 'checklistItem', id);
      const { task } = await requireTaskAccess(context, item.taskId);
      deleteRecord(context, 'checklistItem', item);
      markTaskUpdated(context, task);
      logActivity(context, 'task', task, 'checklistItemRemoved', { before: { text: item.text } });
    },
  }),
};
