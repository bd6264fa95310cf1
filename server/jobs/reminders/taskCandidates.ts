import { and, between, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { CommandContext } from '@/core/commands/context';
import { listResponsibleUserIds } from '@/core/tasks/responsibility';
import { isUnfinished, UNFINISHED_STATUSES } from '@/core/tasks/status';
import type { Queryable } from '@/server/db/client';
import { tasks } from '@/server/db/schema/tasks';
import { teams } from '@/server/db/schema/teams';
import { LOOKBACK_MS, type ReminderCandidate } from './candidate';
import { notifyOnce, selectSentReminder } from './sentReminders';

async function sendTaskReminder(context: CommandContext, transaction: Queryable, taskId: string): Promise<void> {
  const task = await context.records.get('task', taskId);
  if (!task || !isUnfinished(task) || task.remindAt === null || task.remindAt > context.now) return;
  const members = task.teamId === null ? [] : await context.records.list('membership', 'teamId', task.teamId);
  await notifyOnce(context, transaction, {
    occurrence: String(task.remindAt),
    userIds: listResponsibleUserIds(task, members),
    content: { type: 'taskReminder', targetType: 'task', targetId: task.id, subject: task.title },
  });
}

export async function listTaskCandidates(database: Queryable, now: number): Promise<ReminderCandidate[]> {
  const rows = await database
    .select({
      targetId: tasks.id,
      actorId: sql<string>`coalesce(${tasks.userId}, ${teams.ownerId})`,
      scopeId: sql<string>`coalesce(${tasks.userId}, ${tasks.teamId})`,
    })
    .from(tasks)
    .leftJoin(teams, eq(teams.id, tasks.teamId))
    .where(
      and(
        between(tasks.remindAt, now - LOOKBACK_MS, now),
        inArray(tasks.status, UNFINISHED_STATUSES),
        sql`${teams.archived} is not true`,
        notExists(selectSentReminder(database, tasks.id, sql`${tasks.remindAt}::text`))
      )
    );
  return rows.map((row) => ({
    ...row,
    sendIfDue: (context, transaction) => sendTaskReminder(context, transaction, row.targetId),
  }));
}
