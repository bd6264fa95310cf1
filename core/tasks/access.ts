import type { CommandContext } from '@/core/commands/context';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { requireRecord } from '@/core/commands/write';
import { hasRole, requireTeamAccess } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import type { Board, Task } from './records';

export interface BoardAccess {
  board: Board;
  /** Every membership of the board's team. Empty for a personal board. */
  members: Membership[];
  /** The actor's membership. Undefined for a personal board. */
  actor: Membership | undefined;
}

export interface TaskAccess extends BoardAccess {
  task: Task;
}

// In these predicates, `member` is the user's membership in the record's team. Only its owner sees a personal record.

export function canEditTasks(member: Membership | undefined, { teamId }: Pick<Board, 'teamId'>): boolean {
  return teamId === null || hasRole(member, 'member');
}

export function canDeleteTask(member: Membership | undefined, task: Task): boolean {
  return task.teamId === null || hasRole(member, task.createdBy === member?.id ? 'member' : 'manager');
}

export function canDecideTasks(member: Membership | undefined): boolean {
  return hasRole(member, 'manager');
}

export function canBeAssigned(member: Membership): boolean {
  return hasRole(member, 'member');
}

/** Refuses unless the actor can edit the tasks of the board. */
export async function requireBoardAccess(context: CommandContext, boardId: string): Promise<BoardAccess> {
  const board = await requireRecord(context, 'board', boardId);
  if (board.teamId === null) {
    assertAllowed(board.userId === context.actorId);
    return { board, members: [], actor: undefined };
  }
  const { members, actor } = await requireTeamAccess(context, board.teamId, 'viewer');
  assertAllowed(canEditTasks(actor, board));
  return { board, members, actor };
}

/** Refuses unless the actor can edit the task. */
export async function requireTaskAccess(context: CommandContext, taskId: string): Promise<TaskAccess> {
  const task = await context.records.get('task', taskId);
  if (!task) throw new Refusal(404, 'This task was deleted, so your change was not saved');
  return { ...(await requireBoardAccess(context, task.boardId)), task };
}
