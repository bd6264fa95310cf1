import sumBy from 'lodash/sumBy';
import type { CommandContext } from '@/core/commands/context';
import { insertRecord } from '@/core/commands/write';
import { deriveId } from '@/core/ids';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import type { TeamAccess } from '@/core/teams/access';
import { listManagerUserIds } from './access';
import { BUDGET_REACHED_PERCENT, BUDGET_WARNING_PERCENT, countsTowardBudget, getUsedPercent } from './budgets';
import type { Project } from './records';

/** In ascending order. */
const THRESHOLDS = [
  { percent: BUDGET_WARNING_PERCENT, notificationType: 'budgetWarning' },
  { percent: BUDGET_REACHED_PERCENT, notificationType: 'budgetReached' },
] as const;

/**
 * Notifies the managers if the budget of `project`, or of the team if it is null, has reached a threshold for the
 * first time under its current limit. If both thresholds are reached at once, only the higher one is announced.
 */
export async function sendBudgetAlert(
  context: CommandContext,
  access: TeamAccess,
  project: Project | null
): Promise<void> {
  const { team } = access;
  const { id: targetId, name, budgetLimit } = project ?? team;
  // A device sends no notifications, so it does not have to sum the expenses.
  if (!context.isAuthoritative || budgetLimit === null) return;

  const expenses = await context.records.list('businessExpense', project ? 'projectId' : 'teamId', targetId);
  const usedPercent = getUsedPercent(sumBy(expenses.filter(countsTowardBudget), 'teamAmount'), budgetLimit);

  let newThreshold: (typeof THRESHOLDS)[number] | undefined;
  for (const threshold of THRESHOLDS) {
    const { percent } = threshold;
    const id = deriveId(targetId, `budgetAlert:${budgetLimit}:${percent}`);
    if (usedPercent < percent || (await context.records.get('budgetAlert', id))) continue;
    const projectId = project?.id ?? null;
    await insertRecord(context, 'budgetAlert', { id, teamId: team.id, projectId, budgetLimit, percent });
    newThreshold = threshold;
  }
  if (!newThreshold) return;

  await notifyUsers(context, listManagerUserIds(access), {
    type: newThreshold.notificationType,
    targetType: project ? 'project' : 'team',
    targetId,
    subject: name,
    amount: budgetLimit,
    currency: team.currency,
  });
}
