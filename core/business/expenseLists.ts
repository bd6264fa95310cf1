import type { RecordView } from '@/core/records/memoryDatabase';
import { compareNewestFirst, defineSortedList } from '@/core/records/projections';
import type { BusinessExpense } from './records';

const teamExpensesByDate = defineSortedList('businessExpense', 'teamId', compareNewestFirst);
const projectExpensesByDate = defineSortedList('businessExpense', 'projectId', compareNewestFirst);

/** Returns the expenses of one project, or of the whole team if `projectId` is null, newest first. */
export function listBusinessExpenses(
  view: RecordView<'businessExpense'>,
  teamId: string,
  projectId: string | null
): readonly BusinessExpense[] {
  return projectId ? view.project(projectExpensesByDate, projectId) : view.project(teamExpensesByDate, teamId);
}
