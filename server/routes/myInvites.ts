import { and, eq, gte } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '@/core/records/fields';
import { acceptInvite, describeInvite, inviteSummarySchema, receivedInvitesSchema } from '@/core/teams/invites';
import type { Api, ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/client';
import { invitations, memberships, teams } from '@/server/db/schema/teams';
import { users } from '@/server/db/schema/users';
import { runServerCommand } from '@/server/sync/writeTransaction';

/** The open invitations mailed to the user's address, except to teams that they are already in. */
async function selectReceivedInvites(
  database: Queryable,
  userId: string
): Promise<z.infer<typeof receivedInvitesSchema>> {
  const rows = await database
    .select({
      memberId: memberships.id,
      memberName: memberships.name,
      teamId: teams.id,
      teamName: teams.name,
      teamKind: teams.kind,
    })
    .from(users)
    .innerJoin(invitations, eq(invitations.email, users.email))
    .innerJoin(memberships, eq(memberships.id, invitations.id))
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(and(eq(users.id, userId), gte(invitations.expiresAt, Date.now())));
  if (rows.length === 0) return { invites: [] };

  const joinedTeams = await database
    .select({ id: memberships.teamId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')));
  return receivedInvitesSchema.parse({
    invites: rows.filter(({ teamId }) => !joinedTeams.some(({ id }) => id === teamId)),
  });
}

/** These need no code: a user has proved that they own their address by setting a password with a mailed code. */
export function registerMyInviteRoutes(api: Api, { database }: ServerContext): void {
  api.get(
    '/invites/mine',
    { schema: { summary: 'List the open invitations to my address', response: { 200: receivedInvitesSchema } } },
    ({ identity }) => selectReceivedInvites(database, identity.userId)
  );

  api.post(
    '/invites/mine/accept',
    {
      schema: {
        summary: 'Accept an invitation to my address',
        body: z.object({ memberId: idSchema }),
        response: { 200: inviteSummarySchema },
      },
    },
    ({ identity: { userId }, body }) =>
      runServerCommand(database, { actorId: userId }, async (context, transaction) => {
        const { invites } = await selectReceivedInvites(transaction, userId);
        const memberId = invites.find((invite) => invite.memberId === body.memberId)?.memberId;
        const summary = await describeInvite(context, memberId);
        await acceptInvite(context, memberId);
        return summary;
      })
  );
}
