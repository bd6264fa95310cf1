import { hasRole } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import type { Recurrence } from './records';

// As with an expense, any member changes a group's recurrence, and only its creator or a manager stops it.
// `member` is the user's membership in that group. A personal recurrence is visible only to its owner.

export function canChangeRecurrence({ teamId }: Recurrence, member: Membership | undefined): boolean {
  return teamId === null || hasRole(member, 'member');
}

export function canStopRecurrence({ teamId, createdBy }: Recurrence, member: Membership | undefined): boolean {
  return teamId === null || hasRole(member, createdBy === member?.id ? 'member' : 'manager');
}
