import type { CommandContext } from '@/core/commands/context';
import { appendRecord } from '@/core/commands/write';
import { TOPIC_BY_NOTIFICATION_TYPE, type Notification, type NotificationTopic } from './records';

/** Topics about a state that was reached, not about what a person did. */
const TOPICS_WITHOUT_ACTOR: readonly NotificationTopic[] = ['reminders', 'budgets'];

export type NotificationContent = Pick<Notification, 'type' | 'targetType' | 'targetId' | 'subject'> &
  Partial<Pick<Notification, 'amount' | 'currency'>>;

/**
 * Notifies each of `userIds` who has not muted the topic. Nulls (name-only members) are skipped. So is the actor,
 * except for `TOPICS_WITHOUT_ACTOR`.
 */
export async function notifyUsers(
  context: CommandContext,
  userIds: readonly (string | null)[],
  content: NotificationContent
): Promise<void> {
  if (!context.isAuthoritative) return;
  const topic = TOPIC_BY_NOTIFICATION_TYPE[content.type];
  const actorId = TOPICS_WITHOUT_ACTOR.includes(topic) ? null : context.actorId;
  const users = await context.records.getMany(
    'user',
    [...new Set([...userIds, actorId])].filter((id) => id !== null)
  );
  const actorName = users.find(({ id }) => id === actorId)?.name ?? '';

  for (const user of users) {
    if (user.id === actorId || user.mutedTopics.includes(topic)) continue;
    appendRecord(context, 'notification', {
      id: context.createId(),
      userId: user.id,
      read: false,
      actorId,
      actorName,
      amount: null,
      currency: null,
      ...content,
    });
  }
}
