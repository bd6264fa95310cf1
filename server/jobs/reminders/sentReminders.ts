import { and, eq, lt, type SQLWrapper } from 'drizzle-orm';
import type { CommandContext } from '@/core/commands/context';
import { DAY_MS } from '@/core/dates';
import { notifyUsers, type NotificationContent } from '@/core/notifications/notifyUsers';
import type { Queryable } from '@/server/db/client';
import { sentReminders } from '@/server/db/schema/reminders';

/** Must exceed `LOOKBACK_MS` and a card's billing cycle, or a reminder would be sent again. */
const RETENTION_MS = 90 * DAY_MS;

/** Returns a query that can be awaited or used as a subquery. */
export function selectSentReminder(
  database: Queryable,
  targetId: string | SQLWrapper,
  occurrence: string | SQLWrapper
): SQLWrapper & Promise<unknown[]> {
  return database
    .select()
    .from(sentReminders)
    .where(and(eq(sentReminders.targetId, targetId), eq(sentReminders.occurrence, occurrence)));
}

/** Notifies `userIds` unless this `occurrence` of the target was already sent. A muted reminder counts as sent. */
export async function notifyOnce(
  context: CommandContext,
  transaction: Queryable,
  { occurrence, userIds, content }: { occurrence: string; userIds: readonly string[]; content: NotificationContent }
): Promise<void> {
  const insertedRows = await transaction
    .insert(sentReminders)
    .values({ targetId: content.targetId, occurrence, sentAt: context.now })
    .onConflictDoNothing()
    .returning();
  if (insertedRows.length > 0) await notifyUsers(context, userIds, content);
}

export async function deleteExpiredSentReminders(database: Queryable, now: number): Promise<void> {
  await database.delete(sentReminders).where(lt(sentReminders.sentAt, now - RETENTION_MS));
}
