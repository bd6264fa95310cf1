import type { CommandContext } from '@/core/commands/context';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import type { NotificationType } from '@/core/notifications/records';
import { isCurrentMember } from '@/core/teams/access';
import type { TaskAccess } from './access';

/** Notifies the current members among `memberIds` about the task. */
export function notifyMembers(
  context: CommandContext,
  { task, members }: TaskAccess,
  type: NotificationType,
  memberIds: readonly (string | null)[]
): Promise<void> {
  const recipients = members.filter((member) => memberIds.includes(member.id) && isCurrentMember(member));
  return notifyUsers(
    context,
    recipients.map(({ userId }) => userId),
    { type, targetType: 'task', targetId: task.id, subject: task.title }
  );
}
