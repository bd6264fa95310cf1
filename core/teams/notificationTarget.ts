import type { NotificationContent } from '@/core/notifications/notifyUsers';
import type { Team } from './records';

/** Returns the notification fields that open the screen of `team`. */
export function getTeamTarget(team: Team): Omit<NotificationContent, 'type'> {
  return { targetType: team.kind === 'business' ? 'team' : 'group', targetId: team.id, subject: team.name };
}
