import sortBy from 'lodash/sortBy';
import type { CommandContext } from '@/core/commands/context';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import type { Membership, Role, Team } from './records';

/** `former` is satisfied by current and former members, who can still settle up, but never by a viewer. */
export type RequiredRole = Role | 'former';

export interface TeamAccess {
  team: Team;
  /** Every membership in list order, former members included. */
  members: Membership[];
  /** The actor's membership. */
  actor: Membership;
}

const ROLE_RANKS: Record<Role, number> = { viewer: 0, member: 1, manager: 2, owner: 3 };

export function isCurrentMember(member: Membership): boolean {
  return member.status !== 'removed';
}

/** The one role check, used by commands to refuse and by screens to hide controls. */
export function hasRole(member: Membership | undefined, requiredRole: RequiredRole): boolean {
  if (!member) return false;
  if (requiredRole === 'former') return ROLE_RANKS[member.role] >= ROLE_RANKS.member;
  return isCurrentMember(member) && ROLE_RANKS[member.role] >= ROLE_RANKS[requiredRole];
}

export function sortMembers(members: readonly Membership[]): Membership[] {
  return sortBy(members, 'position');
}

/** Refuses unless the actor holds at least `requiredRole`. An archived team is read-only unless `allowsArchived`. */
export async function requireTeamAccess(
  context: CommandContext,
  teamId: string,
  requiredRole: RequiredRole,
  { allowsArchived = false } = {}
): Promise<TeamAccess> {
  const team = await context.records.get('team', teamId);
  const members = sortMembers(await context.records.list('membership', 'teamId', teamId));
  const actor = members.find(({ userId }) => userId === context.actorId);
  assertAllowed(team && actor && hasRole(actor, requiredRole));
  if (team.archived && !allowsArchived) throw new Refusal(409, 'This group is archived. Restore it to make changes.');
  return { team, members, actor };
}

/** Like `requireTeamAccess`, for commands that apply only to household and friends groups. */
export async function requireGroupAccess(
  context: CommandContext,
  teamId: string,
  requiredRole: RequiredRole,
  options: { allowsArchived?: boolean } = {}
): Promise<TeamAccess> {
  const access = await requireTeamAccess(context, teamId, requiredRole, options);
  if (access.team.kind === 'business') throw new Refusal(422, 'A business team does not split expenses');
  return access;
}

/** Refuses a `memberId` from another team. */
export function requireMember({ members }: TeamAccess, memberId: string): Membership {
  const member = members.find(({ id }) => id === memberId);
  assertAllowed(member);
  return member;
}

export function listUserIds({ members }: TeamAccess, memberIds: readonly string[]): (string | null)[] {
  return members.filter(({ id }) => memberIds.includes(id)).map(({ userId }) => userId);
}
