import type { CommandContext } from '@/core/commands/context';
import { requireRecord, updateRecord } from '@/core/commands/write';
import { isCurrentMember, sortMembers } from '@/core/teams/access';
import { closeInvite, hasMoneyHistory } from '@/core/teams/invites';
import type { Membership, Role, Team } from '@/core/teams/records';
import { deleteScope } from './deleteScope';
import { DELETED_USER_NAME } from './requests';

const SUCCESSION_ORDER: readonly Role[] = ['manager', 'member', 'viewer'];

/** Returns the longest-standing current member of the highest role, or else a former member with money history. */
async function findSuccessor(context: CommandContext, teamId: string): Promise<Membership | undefined> {
  const candidates = sortMembers(await context.records.list('membership', 'teamId', teamId)).filter(
    ({ userId }) => userId !== null
  );
  for (const role of SUCCESSION_ORDER) {
    const successor = candidates.find((member) => isCurrentMember(member) && member.role === role);
    if (successor) return successor;
  }
  // Deleting the team would change this member's balance and past spending.
  for (const formerMember of candidates) if (await hasMoneyHistory(context, formerMember)) return formerMember;
  return undefined;
}

async function transferOrDeleteTeam(context: CommandContext, team: Team): Promise<void> {
  const successor = await findSuccessor(context, team.id);
  if (!successor?.userId) return deleteScope(context, { kind: 'team', id: team.id });
  updateRecord(context, 'team', team, { ownerId: successor.userId });
  // A former member gains no access.
  if (isCurrentMember(successor)) updateRecord(context, 'membership', successor, { role: 'owner' });
}

/**
 * Turns the actor's memberships into anonymous former members, which keep their shares and payments.
 * `invitedMemberIds` are the memberships whose invitation holds the actor's address.
 */
export async function anonymizeMemberships(
  context: CommandContext,
  invitedMemberIds: readonly string[]
): Promise<void> {
  for (const member of await context.records.getMany('membership', invitedMemberIds)) {
    await closeInvite(context, member, { name: member.userId === null ? DELETED_USER_NAME : member.name });
  }

  for (const member of await context.records.list('membership', 'userId', context.actorId)) {
    await closeInvite(context, member, {
      userId: null,
      name: DELETED_USER_NAME,
      role: 'member',
      status: 'removed',
      removedAt: member.removedAt ?? context.now,
    });
    const team = await requireRecord(context, 'team', member.teamId);
    if (team.ownerId === context.actorId) await transferOrDeleteTeam(context, team);
  }
}
