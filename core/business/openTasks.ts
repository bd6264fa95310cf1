import type { RecordView } from '@/core/records/memoryDatabase';
import { defineTotals } from '@/core/records/projections';
import type { TaskStatus } from '@/core/tasks/records';

/** The statuses of a task that is neither done nor approved. */
export const OPEN_TASK_STATUSES = ['open', 'submitted', 'rejected'] as const satisfies TaskStatus[];

const taskCountsByStatus = defineTotals('task', 'projectId', ({ status }, addToTotal) => addToTotal(status, 1));

export function countProjectTasks(
  view: RecordView<'task'>,
  projectId: string,
  statuses: readonly TaskStatus[]
): number {
  const counts = view.project(taskCountsByStatus, projectId);
  return statuses.reduce((sum, status) => sum + (counts.get(status) ?? 0), 0);
}
