import { isCurrentMember } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import type { Task } from './records';

/**
 * Returns the users who are reminded of `task`: the owner of a personal task, otherwise its current assignees, or
 * its creator if no assignee has an account. `members` are the memberships of the task's team.
 */
export function listResponsibleUserIds(task: Task, members: readonly Membership[]): string[] {
  if (task.userId !== null) return [task.userId];
  const toUserIds = (memberIds: readonly (string | null)[]): string[] =>
    members
      .filter((member) => memberIds.includes(member.id) && isCurrentMember(member))
      .flatMap(({ userId }) => userId ?? []);
  const assigneeUserIds = toUserIds(task.assigneeIds);
  return assigneeUserIds.length > 0 ? assigneeUserIds : toUserIds([task.createdBy]);
}
