import { randomUUID } from 'node:crypto';
import { getDefaultCategoryId } from '@/core/categories/defaults';
import { insertMember } from '@/core/teams/members';
import { createTeam, getCreatorMemberId } from '@/core/teams/teamCommands';
import { runServerCommand } from '@/server/sync/writeTransaction';
import { createProject } from '@/test/support/business';
import { addExpense } from '@/test/support/groups';

export const DATE = '2026-08-01';

/** The members besides `owner`. `guest` is a name-only member. */
const ROLE_BY_MEMBER_NAME = {
  manager: 'manager',
  member: 'member',
  viewer: 'viewer',
  former: 'member',
  guest: 'member',
};

/** Returns what `createGroup` does, in one transaction instead of two requests per invitation. */
async function createTeamWithRoles(fixture, kind) {
  const team = { id: randomUUID(), currency: 'USD' };
  const memberIds = { owner: getCreatorMemberId(team.id) };
  const options = { actorId: fixture.owner.id, scopeIds: [team.id] };
  await runServerCommand(fixture.server.context.database, options, async (context) => {
    await createTeam(context, { ...team, kind, name: 'Maple Street', budgetLimit: null, members: [] });
    for (const [name, role] of Object.entries(ROLE_BY_MEMBER_NAME)) {
      const fields = { id: randomUUID(), teamId: team.id, userId: fixture[name]?.id ?? null, name, role };
      memberIds[name] = (await insertMember(context, fields)).id;
    }
  });
  return { ...team, memberIds };
}

/** Returns `{id, currency, memberIds, categoryId, formerExpenseId}`. `former` owes `owner` for that one expense. */
export async function createHousehold(fixture) {
  const group = await createTeamWithRoles(fixture, 'household');
  const formerExpenseId = await addExpense(fixture.owner, group, { amount: 3_000, split: ['former'] });
  await fixture.owner.runCommand('membership.remove', { id: group.memberIds.former });
  return { ...group, formerExpenseId, categoryId: getDefaultCategoryId({ kind: 'team', id: group.id }, 'Groceries') };
}

/** Returns `fixture` with a `team`, its `project` and a `categoryId`, as the business builders take them. */
export async function createBusiness(fixture) {
  const team = await createTeamWithRoles(fixture, 'business');
  await fixture.owner.runCommand('membership.remove', { id: team.memberIds.former });
  const categoryId = getDefaultCategoryId({ kind: 'team', id: team.id }, 'Travel');
  return { ...fixture, team, categoryId, project: await createProject(fixture.owner, team) };
}
