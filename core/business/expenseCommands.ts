import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import { deleteAttachments } from '@/core/attachments/commands';
import { assertCategoryInScope } from '@/core/categories/commands';
import { applyEdit } from '@/core/commands/applyEdit';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { canDeleteExpense } from '@/core/expenses/commands';
import { convertToGroupCurrency, findConversionError } from '@/core/expenses/split';
import { dateSchema, idInputSchema, idSchema, noteSchema } from '@/core/records/fields';
import { isCurrentMember, requireMember, type TeamAccess } from '@/core/teams/access';
import { requireBusinessAccess } from './access';
import { announceApprovalStatus, getInitialApprovalState, requireTeamProject } from './approvals';
import { businessMoneySchema, type BusinessMoney } from './records';

/** The input keys that a decision covers. Changing one of them voids the decision. */
const DECIDED_KEYS = ['money', 'payerId', 'projectId'];

function convertMoney({ team }: TeamAccess, money: BusinessMoney): BusinessMoney & { teamAmount: number } {
  const error = findConversionError(money, team.currency);
  if (error) throw new Refusal(422, error);
  return { ...money, teamAmount: convertToGroupCurrency(money, team.currency) ?? 0 };
}

function assertCurrentPayer(access: TeamAccess, payerId: string): void {
  if (!isCurrentMember(requireMember(access, payerId))) throw new Refusal(409, 'The payer is no longer in the team');
}

export const businessExpenseCommands = {
  'businessExpense.create': defineCommand({
    input: z.strictObject({
      id: idSchema,
      teamId: idSchema,
      projectId: idSchema.nullable().default(null),
      money: businessMoneySchema,
      payerId: idSchema,
      categoryId: idSchema.nullable().default(null),
      date: dateSchema,
      note: noteSchema.default(''),
    }),
    async run(context, { money, ...fields }) {
      const access = await requireBusinessAccess(context, fields.teamId, 'member');
      assertCurrentPayer(access, fields.payerId);
      await assertCategoryInScope(context, fields.categoryId, { kind: 'team', id: fields.teamId });
      const expense = await insertRecord(context, 'businessExpense', {
        ...fields,
        ...convertMoney(access, money),
        ...getInitialApprovalState(context, await requireTeamProject(context, fields)),
        createdBy: access.actor.id,
      });
      await announceApprovalStatus(context, access, expense);
    },
  }),

  'businessExpense.update': defineCommand({
    editedType: 'businessExpense',
    input: z.strictObject({
      id: idSchema,
      projectId: idSchema.nullable().optional(),
      money: businessMoneySchema.optional(),
      payerId: idSchema.optional(),
      categoryId: idSchema.nullable().optional(),
      date: dateSchema.optional(),
      note: noteSchema.optional(),
    }),
    async run(context, { id, money, ...fields }) {
      const expense = await requireRecord(context, 'businessExpense', id);
      const { teamId } = expense;
      const access = await requireBusinessAccess(context, teamId, 'member');
      if (fields.payerId && fields.payerId !== expense.payerId) assertCurrentPayer(access, fields.payerId);
      if (fields.projectId) await requireTeamProject(context, { teamId, projectId: fields.projectId });
      await assertCategoryInScope(context, fields.categoryId, { kind: 'team', id: teamId });

      const { record, changedKeys } = applyEdit(context, 'businessExpense', expense, fields, {
        money: money && convertMoney(access, money),
      });
      if (!changedKeys.some((key) => DECIDED_KEYS.includes(key))) return;

      const state = getInitialApprovalState(context, await requireTeamProject(context, record));
      if (state.approvalStatus === 'pending') {
        // An expense that is already waiting keeps its `submittedAt`, and the managers are not asked twice.
        if (record.approvalStatus === 'pending') return;
        logActivity(context, 'businessExpense', record, 'resubmitted');
      }
      await announceApprovalStatus(context, access, updateRecord(context, 'businessExpense', record, state));
    },
  }),

  'businessExpense.delete': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const expense = await requireRecord(context, 'businessExpense', id);
      const { actor } = await requireBusinessAccess(context, expense.teamId, 'member');
      assertAllowed(canDeleteExpense(actor, expense));
      await deleteAttachments(context, { parentType: 'businessExpense', parentId: id });
      deleteRecord(context, 'businessExpense', expense);
    },
  }),
};
