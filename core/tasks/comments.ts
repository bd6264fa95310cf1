import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { insertRecord } from '@/core/commands/write';
import { idSchema } from '@/core/records/fields';
import { requireTaskAccess, type TaskAccess } from './access';
import { notifyMembers } from './notifyMembers';
import { commentBodySchema, type TaskComment } from './records';

export function insertComment(
  context: CommandContext,
  { task, actor }: TaskAccess,
  fields: Pick<TaskComment, 'id' | 'body' | 'isRejection'>
): Promise<TaskComment> {
  return insertRecord(context, 'comment', {
    ...fields,
    teamId: task.teamId,
    userId: task.userId,
    taskId: task.id,
    authorId: actor?.id ?? null,
  });
}

export const commentCommands = {
  'comment.create': defineCommand({
    input: z.strictObject({ id: idSchema, taskId: idSchema, body: commentBodySchema }),
    async run(context, { id, taskId, body }) {
      const access = await requireTaskAccess(context, taskId);
      await insertComment(context, access, { id, body, isRejection: false });
      logActivity(context, 'task', access.task, 'commented');
      await notifyMembers(context, access, 'taskCommented', access.task.assigneeIds);
    },
  }),
};
