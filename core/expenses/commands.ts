import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import { assertCategoryInScope } from '@/core/categories/commands';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import type { NotificationType } from '@/core/notifications/records';
import { dateSchema, idInputSchema, idSchema, noteSchema } from '@/core/records/fields';
import {
  hasRole,
  isCurrentMember,
  listUserIds,
  requireGroupAccess,
  requireMember,
  type TeamAccess,
} from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import { issueSequence } from '@/core/teams/sequence';
import {
  expenseMoneySchema,
  listInvolvedMemberIds,
  type Expense,
  type ExpenseMoney,
  type ExpenseSplit,
} from './records';
import { splitExpense } from './split';

export const createExpenseInputSchema = z.strictObject({
  id: idSchema,
  teamId: idSchema,
  money: expenseMoneySchema,
  date: dateSchema,
  note: noteSchema.default(''),
  categoryId: idSchema.nullable().default(null),
});

export function canDeleteExpense(member: Membership | undefined, expense: Pick<Expense, 'createdBy'>): boolean {
  return hasRole(member, expense.createdBy === member?.id ? 'member' : 'manager');
}

/** Validates the members of `money`, sorts them in list order and splits it. Only `existing` may name former members. */
function resolveMoney(access: TeamAccess, money: ExpenseMoney, existing?: Expense): ExpenseMoney & ExpenseSplit {
  const existingMemberIds = existing ? listInvolvedMemberIds(existing) : [];
  for (const { memberId } of [...money.payers, ...money.participants]) {
    if (!isCurrentMember(requireMember(access, memberId)) && !existingMemberIds.includes(memberId)) {
      throw new Refusal(409, 'Someone in this split is no longer in the group');
    }
  }
  const getPosition = ({ memberId }: { memberId: string }): number => requireMember(access, memberId).position;
  const sorted = {
    ...money,
    payers: sortBy(money.payers, getPosition),
    participants: sortBy(money.participants, getPosition),
  };
  return { ...sorted, ...splitExpense(sorted, access.team.currency) };
}

async function notifyInvolved(
  context: CommandContext,
  access: TeamAccess,
  type: NotificationType,
  expense: Expense,
  previous: Expense = expense
): Promise<void> {
  // A former member who was taken off the expense may no longer see it.
  const previousMemberIds = listInvolvedMemberIds(previous).filter((id) => isCurrentMember(requireMember(access, id)));
  await notifyUsers(context, listUserIds(access, [...listInvolvedMemberIds(expense), ...previousMemberIds]), {
    type,
    targetType: 'expense',
    targetId: expense.id,
    subject: expense.note,
    amount: expense.groupAmount,
    currency: access.team.currency,
  });
}

/** Writes no activity entry: the history shows the creation from `createdBy` and `createdAt`. */
export async function createExpense(
  context: CommandContext,
  { money, ...fields }: z.output<typeof createExpenseInputSchema>,
  recurrenceId: string | null = null
): Promise<Expense> {
  const access = await requireGroupAccess(context, fields.teamId, 'member');
  await assertCategoryInScope(context, fields.categoryId, { kind: 'team', id: fields.teamId });
  const expense = await insertRecord(context, 'expense', {
    ...fields,
    ...resolveMoney(access, money),
    createdBy: access.actor.id,
    sequence: await issueSequence(context, fields.teamId, 'moneyChange'),
    recurrenceId,
    importId: null,
    deletedAt: null,
  });
  await notifyInvolved(context, access, 'expenseAdded', expense);
  return expense;
}

async function setExpenseDeleted(context: CommandContext, id: string, isDeleted: boolean): Promise<void> {
  const expense = await requireRecord(context, 'expense', id);
  const access = await requireGroupAccess(context, expense.teamId, 'member');
  assertAllowed(canDeleteExpense(access.actor, expense));
  if ((expense.deletedAt !== null) === isDeleted) return;
  updateRecord(context, 'expense', expense, { deletedAt: isDeleted ? context.now : null });
  await issueSequence(context, expense.teamId, 'moneyChange');
  logActivity(context, 'expense', expense, isDeleted ? 'deleted' : 'restored');
  await notifyInvolved(context, access, isDeleted ? 'expenseDeleted' : 'expenseRestored', expense);
}

export const expenseCommands = {
  'expense.create': defineCommand({
    input: createExpenseInputSchema,
    run: (context, input) => createExpense(context, input),
  }),

  'expense.update': defineCommand({
    editedType: 'expense',
    input: z.strictObject({
      id: idSchema,
      money: expenseMoneySchema.optional(),
      date: dateSchema.optional(),
      note: noteSchema.optional(),
      categoryId: idSchema.nullable().optional(),
    }),
    async run(context, { id, money, ...fields }) {
      const expense = await requireRecord(context, 'expense', id);
      const access = await requireGroupAccess(context, expense.teamId, 'member');
      if (expense.deletedAt !== null) throw new Refusal(409, 'This expense was deleted, so your change was not saved');
      await assertCategoryInScope(context, fields.categoryId, { kind: 'team', id: expense.teamId });

      const { record, changedKeys } = applyEdit(context, 'expense', expense, fields, {
        money: money && resolveMoney(access, money, expense),
      });
      if (changedKeys.includes('money')) await issueSequence(context, expense.teamId, 'moneyChange');
      if (changedKeys.length > 0) await notifyInvolved(context, access, 'expenseChanged', record, expense);
    },
  }),

  'expense.delete': defineCommand({
    input: idInputSchema,
    run: (context, { id }) => setExpenseDeleted(context, id, true),
  }),
  'expense.restore': defineCommand({
    input: idInputSchema,
    run: (context, { id }) => setExpenseDeleted(context, id, false),
  }),
};
