import {
  acceptInvite,
  createInviteRequestSchema,
  createInviteResponseSchema,
  describeInvite,
  INVITE_LINK_PATH,
  inviteCodeRequestSchema,
  inviteSummarySchema,
  openInvite,
} from '@/core/teams/invites';
import { findInvitedMemberId, issueInviteCode } from '@/server/auth/inviteCodes';
import { consumeAttempt, type ThrottleRule } from '@/server/auth/throttle';
import type { Api, ServerContext } from '@/server/context';
import { createInviteMail } from '@/server/mail/inviteMail';
import { runServerCommand } from '@/server/sync/writeTransaction';

const MAILS_PER_USER: ThrottleRule = { name: 'invite:send', maxAttempts: 250, windowMinutes: 24 * 60 };
const CODE_ATTEMPTS_PER_USER: ThrottleRule = { name: 'invite:code', maxAttempts: 60, windowMinutes: 15 };

const CODE_ROUTE = { body: inviteCodeRequestSchema, response: { 200: inviteSummarySchema } };

export function registerInviteRoutes(api: Api, { database, mailer, settings }: ServerContext): void {
  api.post(
    '/invites',
    {
      schema: {
        summary: 'Issue an invitation code for a member, and mail it if an address is given',
        body: createInviteRequestSchema,
        response: { 200: createInviteResponseSchema },
      },
    },
    async ({ identity: { userId }, body: { memberId, email } }) => {
      if (email) await consumeAttempt(database, MAILS_PER_USER, userId);
      const { access, code } = await runServerCommand(database, { actorId: userId }, async (context, transaction) => ({
        access: await openInvite(context, memberId, email),
        code: await issueInviteCode(transaction, memberId),
      }));
      const invite = { code, link: `${settings.PUBLIC_URL}/${INVITE_LINK_PATH}?code=${code}` };
      if (email) await mailer.sendMail(email, createInviteMail(access.actor.name, access.team, invite));
      return invite;
    }
  );

  api.post(
    '/invites/preview',
    { schema: { ...CODE_ROUTE, summary: 'Describe the invitation of a code' } },
    async ({ identity: { userId }, body }) => {
      await consumeAttempt(database, CODE_ATTEMPTS_PER_USER, userId);
      return runServerCommand(database, { actorId: userId }, async (context, transaction) =>
        describeInvite(context, await findInvitedMemberId(transaction, body.code))
      );
    }
  );

  api.post(
    '/invites/accept',
    { schema: { ...CODE_ROUTE, summary: 'Join a group or team with a code' } },
    async ({ identity: { userId }, body }) => {
      await consumeAttempt(database, CODE_ATTEMPTS_PER_USER, userId);
      return runServerCommand(database, { actorId: userId }, async (context, transaction) => {
        const memberId = await findInvitedMemberId(transaction, body.code);
        const summary = await describeInvite(context, memberId);
        await acceptInvite(context, memberId);
        return summary;
      });
    }
  );
}
