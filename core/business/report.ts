import orderBy from 'lodash/orderBy';
import type { RecordView } from '@/core/records/memoryDatabase';
import { defineTotals, type AddToTotal, type Totals } from '@/core/records/projections';
import type { Task } from '@/core/tasks/records';
import { isCurrentMember, sortMembers } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import { getSpending, type Spending } from './budgets';
import type { BusinessExpense, Project } from './records';

export interface Turnaround {
  decisionCount: number;
  /** The mean time from submission to decision. Null if `decisionCount` is zero. */
  averageMs: number | null;
}

export interface ProjectReport {
  project: Project;
  spending: Spending;
  /** Current members, and former ones who completed a task, by descending `taskCount`. */
  completedTasks: { member: Membership; taskCount: number }[];
  taskTurnaround: Turnaround;
  expenseTurnaround: Turnaround;
}

/** A task counts for each of its assignees or, if it has none, for the member who finished it. */
const completedCountsByMember = defineTotals('task', 'projectId', (task, addToTotal) => {
  if (task.completedAt === null) return;
  for (const memberId of task.assigneeIds) addToTotal(memberId, 1);
  if (task.assigneeIds.length === 0 && task.finishedBy) addToTotal(task.finishedBy, 1);
});

function addDecision({ submittedAt, decidedAt }: Task | BusinessExpense, addToTotal: AddToTotal): void {
  if (submittedAt === null || decidedAt === null) return;
  addToTotal('decisionCount', 1);
  // Until it syncs, a decision has the device's time, which can precede the server's `submittedAt`.
  addToTotal('durationMs', Math.max(0, decidedAt - submittedAt));
}

const taskDecisions = defineTotals('task', 'projectId', addDecision);
const expenseDecisions = defineTotals('businessExpense', 'projectId', addDecision);

function toTurnaround(decisions: Totals): Turnaround {
  const decisionCount = decisions.get('decisionCount') ?? 0;
  const durationMs = decisions.get('durationMs') ?? 0;
  return { decisionCount, averageMs: decisionCount === 0 ? null : durationMs / decisionCount };
}

export function getProjectReport(
  view: RecordView<'task' | 'businessExpense' | 'membership'>,
  project: Project
): ProjectReport {
  const completedCounts = view.project(completedCountsByMember, project.id);
  const completedTasks = sortMembers(view.list('membership', 'teamId', project.teamId))
    .map((member) => ({ member, taskCount: completedCounts.get(member.id) ?? 0 }))
    .filter(({ member, taskCount }) => isCurrentMember(member) || taskCount > 0);
  return {
    project,
    spending: getSpending(view, project.teamId, project.id),
    completedTasks: orderBy(completedTasks, 'taskCount', 'desc'),
    taskTurnaround: toTurnaround(view.project(taskDecisions, project.id)),
    expenseTurnaround: toTurnaround(view.project(expenseDecisions, project.id)),
  };
}
