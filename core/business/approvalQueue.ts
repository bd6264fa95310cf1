import sortBy from 'lodash/sortBy';
import type { RecordView } from '@/core/records/memoryDatabase';
import { defineSortedList } from '@/core/records/projections';
import type { Task } from '@/core/tasks/records';
import type { BusinessExpense } from './records';

/** A task or an expense that waits for a manager's decision. `id` and `version` are those of that record. */
export interface Approval {
  recordType: 'task' | 'businessExpense';
  id: string;
  version: number;
  teamId: string;
  projectId: string | null;
  /** Empty for an expense without a note. */
  title: string;
  /** In the team's currency. Null for a task. */
  amount: number | null;
  /** Membership id. */
  submittedBy: string | null;
  submittedAt: number;
}

const getSubmissionTime = ({ submittedAt, createdAt }: Task | BusinessExpense): number => submittedAt ?? createdAt;

function compareOldestFirst(a: Task | BusinessExpense, b: Task | BusinessExpense): number {
  return getSubmissionTime(a) - getSubmissionTime(b);
}

const submittedTasks = defineSortedList('task', 'teamId', compareOldestFirst, ({ status }) => status === 'submitted');
const pendingExpenses = defineSortedList(
  'businessExpense',
  'teamId',
  compareOldestFirst,
  ({ approvalStatus }) => approvalStatus === 'pending'
);

function toApproval(teamId: string, record: Task | BusinessExpense): Approval {
  const { id, version, projectId } = record;
  const sharedFields = { id, version, teamId, projectId, submittedAt: getSubmissionTime(record) };
  return 'approvalStatus' in record
    ? {
        ...sharedFields,
        recordType: 'businessExpense',
        title: record.note,
        amount: record.teamAmount,
        submittedBy: record.createdBy,
      }
    : { ...sharedFields, recordType: 'task', title: record.title, amount: null, submittedBy: record.finishedBy };
}

/** Returns the waiting tasks and expenses of the teams `teamIds` as one queue, longest waiting first. */
export function listApprovals(view: RecordView<'task' | 'businessExpense'>, teamIds: readonly string[]): Approval[] {
  const approvals = teamIds.flatMap((teamId) =>
    [...view.project(submittedTasks, teamId), ...view.project(pendingExpenses, teamId)].map((record) =>
      toApproval(teamId, record)
    )
  );
  return sortBy(approvals, 'submittedAt');
}
