import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { hasRole, requireTeamAccess, type TeamAccess } from '@/core/teams/access';
import type { Role } from '@/core/teams/records';

/** Like `requireTeamAccess`, for commands that apply only to business teams. */
export async function requireBusinessAccess(
  context: CommandContext,
  teamId: string,
  requiredRole: Role
): Promise<TeamAccess> {
  const access = await requireTeamAccess(context, teamId, requiredRole);
  if (access.team.kind !== 'business') {
    throw new Refusal(422, 'Only a business team has projects and business expenses');
  }
  return access;
}

export function listManagerUserIds({ members }: TeamAccess): (string | null)[] {
  return members.filter((member) => hasRole(member, 'manager')).map(({ userId }) => userId);
}
