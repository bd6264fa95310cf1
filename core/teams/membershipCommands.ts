import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import { loadBalances } from '@/core/balances/balances';
import type { CommandContext } from '@/core/commands/context';
import { defineCommand } from '@/core/commands/definition';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { requireRecord, updateRecord } from '@/core/commands/write';
import { formatAmount } from '@/core/money';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import { idInputSchema, idSchema, nameSchema } from '@/core/records/fields';
import { isCurrentMember, requireTeamAccess, type TeamAccess } from './access';
import { closeInvite } from './invites';
import { insertMember } from './members';
import { getTeamTarget } from './notificationTarget';
import { assignableRoleSchema, type Membership } from './records';

/** Returns a current member other than the owner, if the actor manages their team. */
async function requireManagedMember(
  context: CommandContext,
  memberId: string
): Promise<TeamAccess & { member: Membership }> {
  const member = await requireRecord(context, 'membership', memberId);
  const access = await requireTeamAccess(context, member.teamId, 'manager');
  assertAllowed(member.role !== 'owner');
  if (!isCurrentMember(member)) throw new Refusal(409, 'This person is no longer a member');
  return { ...access, member };
}

async function markRemoved(context: CommandContext, member: Membership, action: 'left' | 'removed'): Promise<void> {
  await closeInvite(context, member, { status: 'removed', removedAt: context.now });
  logActivity(context, 'membership', member, action);
}

export const membershipCommands = {
  'membership.create': defineCommand({
    input: z.strictObject({
      id: idSchema,
      teamId: idSchema,
      name: nameSchema,
      role: assignableRoleSchema.default('member'),
    }),
    async run(context, input) {
      await requireTeamAccess(context, input.teamId, 'manager');
      await insertMember(context, { ...input, userId: null });
    },
  }),

  'membership.rename': defineCommand({
    input: z.strictObject({ id: idSchema, name: nameSchema }),
    async run(context, { id, name }) {
      const { member } = await requireManagedMember(context, id);
      if (member.userId) throw new Refusal(409, 'People who have joined choose their own name');
      updateRecord(context, 'membership', member, { name });
    },
  }),

  'membership.setRole': defineCommand({
    input: z.strictObject({ id: idSchema, role: assignableRoleSchema }),
    async run(context, { id, role }) {
      const { member, team } = await requireManagedMember(context, id);
      if (member.role === role) return;
      updateRecord(context, 'membership', member, { role });
      logActivity(context, 'membership', member, 'updated', { before: { role: member.role }, after: { role } });
      await notifyUsers(context, [member.userId], { type: 'roleChanged', ...getTeamTarget(team) });
    },
  }),

  'membership.remove': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const { member, team, actor } = await requireManagedMember(context, id);
      // Removing oneself would bypass the balance check of membership.leave.
      assertAllowed(member.id !== actor.id);
      await markRemoved(context, member, 'removed');
      await notifyUsers(context, [member.userId], { type: 'memberRemoved', ...getTeamTarget(team) });
    },
  }),

  'membership.leave': defineCommand({
    input: z.strictObject({ teamId: idSchema }),
    async run(context, { teamId }) {
      const { team, actor } = await requireTeamAccess(context, teamId, 'viewer', { allowsArchived: true });
      if (actor.role === 'owner') throw new Refusal(409, 'Hand ownership to another member before you leave');
      const balance = (await loadBalances(context.records, teamId)).get(actor.id) ?? 0;
      if (balance !== 0) {
        const amount = formatAmount(Math.abs(balance), team.currency);
        throw new Refusal(
          409,
          `${balance < 0 ? 'You still owe' : 'You are still owed'} ${amount}. Settle up before you leave.`
        );
      }
      await markRemoved(context, actor, 'left');
    },
  }),

  'membership.revokeInvite': defineCommand({
    input: idInputSchema,
    async run(context, { id }) {
      const member = await requireRecord(context, 'membership', id);
      await requireTeamAccess(context, member.teamId, 'manager', { allowsArchived: true });
      if (member.userId && isCurrentMember(member)) throw new Refusal(409, 'This person has already joined');
      await closeInvite(context, member);
    },
  }),
};
