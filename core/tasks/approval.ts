import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { updateRecord } from '@/core/commands/write';
import { idSchema } from '@/core/records/fields';
import { canDecideTasks, requireTaskAccess, type TaskAccess } from './access';
import { getFirstColumn } from './boards';
import { insertComment } from './comments';
import { notifyMembers } from './notifyMembers';
import { rejectionNoteSchema } from './records';

const decisionInputSchema = z.strictObject({
  id: idSchema,
  /** The version of the task that the manager saw. */
  version: z.int(),
});

async function requireSubmittedTask(
  context: CommandContext,
  { id, version }: z.output<typeof decisionInputSchema>
): Promise<TaskAccess> {
  const access = await requireTaskAccess(context, id);
  assertAllowed(canDecideTasks(access.actor));
  if (access.task.status !== 'submitted') throw new Refusal(409, 'This task is no longer waiting for approval');
  if (access.task.version !== version)
    throw new Refusal(409, 'This task has changed since you saw it. Review it again.');
  return access;
}

export const approvalCommands = {
  'task.approve': defineCommand({
    input: decisionInputSchema,
    async run(context, input) {
      const access = await requireSubmittedTask(context, input);
      const { task } = access;
      const { now } = context;
      updateRecord(context, 'task', task, { status: 'approved', decidedAt: now, completedAt: now, updatedAt: now });
      logActivity(context, 'task', task, 'approved');
      await notifyMembers(context, access, 'approvalGranted', [...task.assigneeIds, task.finishedBy]);
    },
  }),

  'task.reject': defineCommand({
    input: decisionInputSchema.extend({ note: rejectionNoteSchema }),
    async run(context, input) {
      const access = await requireSubmittedTask(context, input);
      const { task, board } = access;
      const { now } = context;
      const column = task.previousColumn ?? getFirstColumn(board);
      updateRecord(context, 'task', task, { status: 'rejected', column, decidedAt: now, updatedAt: now });
      await insertComment(context, access, { id: context.createId(), body: input.note, isRejection: true });
      logActivity(context, 'task', task, 'rejected', { before: { column: task.column }, after: { column } });
      await notifyMembers(context, access, 'approvalRejected', [...task.assigneeIds, task.finishedBy]);
    },
  }),
};
