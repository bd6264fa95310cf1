import type { Task, TaskStatus } from './records';

/** The statuses of a task that still needs work. */
export const UNFINISHED_STATUSES = ['open', 'rejected'] as const satisfies TaskStatus[];

export function isUnfinished({ status }: Pick<Task, 'status'>): boolean {
  return UNFINISHED_STATUSES.some((unfinishedStatus) => unfinishedStatus === status);
}

/** Returns the status of a task that had `status` and enters another column. */
export function getStatusAfterMove(
  status: TaskStatus,
  { isLastColumn, requireApproval }: { isLastColumn: boolean; requireApproval: boolean }
): TaskStatus {
  if (isLastColumn) return requireApproval ? 'submitted' : 'done';
  return status === 'rejected' ? 'rejected' : 'open';
}

/** Returns the fields that record when, and by whom, a move gave a task `status`. */
export function getProgressFields(
  status: TaskStatus,
  memberId: string | null,
  now: number
): Pick<Task, 'finishedBy' | 'submittedAt' | 'decidedAt' | 'completedAt'> {
  return {
    finishedBy: status === 'open' ? null : memberId,
    submittedAt: status === 'submitted' ? now : null,
    decidedAt: null,
    completedAt: status === 'done' ? now : null,
  };
}
