import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { requireRecord, updateRecord } from '@/core/commands/write';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import { idInputSchema, idSchema } from '@/core/records/fields';
import { rejectionNoteSchema } from '@/core/tasks/records';
import { isCurrentMember, listUserIds, requireMember, type TeamAccess } from '@/core/teams/access';
import { listManagerUserIds, requireBusinessAccess } from './access';
import { sendBudgetAlert } from './budgetAlerts';
import { countsTowardBudget } from './budgets';
import type { ApprovalState, BusinessExpense, Project } from './records';

/** Returns null for no project, and refuses a project of another team. */
export async function requireTeamProject(
  context: CommandContext,
  { teamId, projectId }: Pick<BusinessExpense, 'teamId' | 'projectId'>
): Promise<Project | null> {
  if (projectId === null) return null;
  const project = await requireRecord(context, 'project', projectId);
  assertAllowed(project.teamId === teamId);
  return project;
}

/** Returns the state of an expense that enters `project`: pending if the project requires approval. */
export function getInitialApprovalState(context: CommandContext, project: Project | null): ApprovalState {
  const noDecision = { decidedAt: null, decidedBy: null, rejectionNote: null };
  return project?.requireApproval
    ? { approvalStatus: 'pending', submittedAt: context.now, ...noDecision }
    : { approvalStatus: 'none', submittedAt: null, ...noDecision };
}

/** Sends the notifications and budget alerts that follow from the approval status that `expense` has just got. */
export async function announceApprovalStatus(
  context: CommandContext,
  access: TeamAccess,
  expense: BusinessExpense
): Promise<void> {
  const { id, approvalStatus, note, teamAmount, createdBy, payerId } = expense;
  const { currency } = access.team;
  const content = { targetType: 'businessExpense', targetId: id, subject: note, amount: teamAmount, currency } as const;

  if (approvalStatus === 'pending') {
    await notifyUsers(context, listManagerUserIds(access), { type: 'approvalRequested', ...content });
  } else if (approvalStatus !== 'none') {
    const type = approvalStatus === 'approved' ? 'approvalGranted' : 'approvalRejected';
    // A former member no longer sees the expense.
    const memberIds = [createdBy, payerId].filter((memberId) => isCurrentMember(requireMember(access, memberId)));
    await notifyUsers(context, listUserIds(access, memberIds), { type, ...content });
  }

  if (!countsTowardBudget(expense)) return;
  const project = await requireTeamProject(context, expense);
  if (project) await sendBudgetAlert(context, access, project);
  await sendBudgetAlert(context, access, null);
}

/** `version` is the version of the expense that the manager saw. */
const decisionInputSchema = z.strictObject({ id: idSchema, version: z.int() });

async function decideExpense(
  context: CommandContext,
  { id, version }: z.output<typeof decisionInputSchema>,
  decision: { approvalStatus: 'approved' } | { approvalStatus: 'rejected'; rejectionNote: string }
): Promise<void> {
  const expense = await requireRecord(context, 'businessExpense', id);
  const access = await requireBusinessAccess(context, expense.teamId, 'manager');
  if (expense.approvalStatus !== 'pending') throw new Refusal(409, 'This expense is no longer waiting for approval');
  if (expense.version !== version) throw new Refusal(409, 'This expense has changed. Look at it again to decide.');

  const decided = updateRecord(context, 'businessExpense', expense, {
    ...decision,
    decidedAt: context.now,
    decidedBy: access.actor.id,
  });
  logActivity(context, 'businessExpense', expense, decision.approvalStatus, { after: decision });
  await announceApprovalStatus(context, access, decided);
}

export const approvalCommands = {
  'businessExpense.approve': defineCommand({
    input: decisionInputSchema,
    run: (context, input) => decideExpense(context, input, { approvalStatus: 'approved' }),
  }),

  'businessExpense.reject': defineCommand({
    input: decisionInputSchema.extend({ note: rejectionNoteSchema }),
    run: (context, input) => decideExpense(context, input, { approvalStatus: 'rejected', rejectionNote: input.note }),
  }),

  'businessExpense.resubmit': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const expense = await requireRecord(context, 'businessExpense', id);
      const access = await requireBusinessAccess(context, expense.teamId, 'member');
      if (expense.approvalStatus !== 'rejected')
        throw new Refusal(409, 'Only a rejected expense can be submitted again');
      const state = getInitialApprovalState(context, await requireTeamProject(context, expense));
      const resubmitted = updateRecord(context, 'businessExpense', expense, state);
      logActivity(context, 'businessExpense', expense, 'resubmitted');
      await announceApprovalStatus(context, access, resubmitted);
    },
  }),
};
