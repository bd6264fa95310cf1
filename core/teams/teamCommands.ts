import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import { sendBudgetAlert } from '@/core/business/budgetAlerts';
import { insertDefaultCategories } from '@/core/categories/defaults';
import { applyEdit } from '@/core/commands/applyEdit';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { Refusal } from '@/core/commands/refusal';
import { insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { findSplitError } from '@/core/expenses/split';
import { deriveId } from '@/core/ids';
import { LIMITS } from '@/core/limits';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import { currencySchema, idSchema, nameSchema, positiveAmountSchema } from '@/core/records/fields';
import type { RecordType } from '@/core/records/registry';
import { isCurrentMember, requireMember, requireTeamAccess } from './access';
import { insertMember } from './members';
import { getTeamTarget } from './notificationTarget';
import { defaultSplitSchema, teamKindSchema } from './records';

/** The record types that hold amounts in the team's currency, which fix that currency. */
const CURRENCY_BOUND_TYPES: readonly RecordType[] = [
  'expense',
  'settlement',
  'recurrence',
  'project',
  'businessExpense',
];

const createTeamInputSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  kind: teamKindSchema,
  currency: currencySchema,
  budgetLimit: positiveAmountSchema.nullable().default(null),
  /** Name-only members, listed after the owner. */
  members: z
    .array(z.strictObject({ id: idSchema, name: nameSchema }))
    .max(LIMITS.memberCount - 1, `A group can have at most ${LIMITS.memberCount} members`)
    .default([]),
});

export function getCreatorMemberId(teamId: string): string {
  return deriveId(teamId, 'creator');
}

export async function createTeam(
  context: CommandContext,
  { members, ...fields }: z.output<typeof createTeamInputSchema>
): Promise<void> {
  const user = await requireRecord(context, 'user', context.actorId);
  const teamId = fields.id;
  await insertRecord(context, 'team', {
    ...fields,
    ownerId: user.id,
    defaultSplit: null,
    archived: false,
    sequence: 0,
    moneySequence: 0,
  });
  await insertMember(context, {
    id: getCreatorMemberId(teamId),
    teamId,
    userId: user.id,
    name: user.name || 'Owner',
    role: 'owner',
  });
  for (const member of members) await insertMember(context, { ...member, teamId, userId: null, role: 'member' });
  await insertDefaultCategories(
    context,
    { kind: 'team', id: teamId },
    fields.kind === 'business' ? 'business' : 'group'
  );
}

async function assertCurrencyIsUnused(context: CommandContext, teamId: string): Promise<void> {
  for (const type of CURRENCY_BOUND_TYPES) {
    if (await context.records.hasAny(type, 'teamId', teamId))
      throw new Refusal(409, 'The currency is fixed once there are expenses');
  }
}

export const teamCommands = {
  'team.create': defineCommand({ input: createTeamInputSchema, run: createTeam }),

  'team.update': defineCommand({
    editedType: 'team',
    input: z.strictObject({
      id: idSchema,
      name: nameSchema.optional(),
      currency: currencySchema.optional(),
      budgetLimit: positiveAmountSchema.nullable().optional(),
      defaultSplit: defaultSplitSchema.nullable().optional(),
      archived: z.boolean().optional(),
    }),
    async run(context, { id, ...fields }) {
      const access = await requireTeamAccess(context, id, 'manager', { allowsArchived: fields.archived !== undefined });
      if (fields.currency && fields.currency !== access.team.currency) await assertCurrencyIsUnused(context, id);
      if (fields.defaultSplit) {
        for (const { memberId } of fields.defaultSplit.participants) requireMember(access, memberId);
        const splitError = findSplitError({ ...fields.defaultSplit, amount: 0, currency: access.team.currency });
        if (splitError) throw new Refusal(422, splitError);
      }
      const { record: team, changedKeys } = applyEdit(context, 'team', access.team, fields);
      if (changedKeys.includes('budgetLimit')) await sendBudgetAlert(context, { ...access, team }, null);
    },
  }),

  'team.transferOwnership': defineCommand({
    input: z.strictObject({ id: idSchema, memberId: idSchema }),
    async run(context, { id, memberId }) {
      const access = await requireTeamAccess(context, id, 'owner', { allowsArchived: true });
      const { team, actor } = access;
      const newOwner = requireMember(access, memberId);
      if (!newOwner.userId || !isCurrentMember(newOwner) || newOwner.id === actor.id) {
        throw new Refusal(422, 'Choose another member who has joined');
      }
      updateRecord(context, 'membership', actor, { role: 'manager' });
      updateRecord(context, 'membership', newOwner, { role: 'owner' });
      updateRecord(context, 'team', team, { ownerId: newOwner.userId });
      logActivity(context, 'team', team, 'ownershipTransferred', { after: { memberId } });
      await notifyUsers(context, [newOwner.userId], { type: 'roleChanged', ...getTeamTarget(team) });
    },
  }),
};
