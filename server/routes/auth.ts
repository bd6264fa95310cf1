import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from '@/core/commands/refusal';
import { createUser } from '@/core/users/commands';
import {
  codeRequestSchema,
  sessionSchema,
  setPasswordRequestSchema,
  signInRequestSchema,
} from '@/core/users/credentials';
import { hashPassword, savePasswordHash, verifyPassword } from '@/server/auth/passwords';
import {
  createSession,
  createSessionForLogin,
  refreshSession,
  revokeDevice,
  revokeSessions,
} from '@/server/auth/sessions';
import { consumeSignInCode, issueSignInCode } from '@/server/auth/signInCodes';
import { consumeAttempt, type ThrottleRule } from '@/server/auth/throttle';
import type { Api, ServerContext } from '@/server/context';
import { findUserIdByEmail } from '@/server/db/users';
import { createSignInCodeMail } from '@/server/mail/signInCodeMail';
import { runServerCommand } from '@/server/sync/writeTransaction';

const CODES_PER_EMAIL: ThrottleRule = { name: 'code:email', maxAttempts: 5, windowMinutes: 15 };
// Mobile carriers put many users behind one IP address.
const CODES_PER_IP: ThrottleRule = { name: 'code:ip', maxAttempts: 300, windowMinutes: 15 };

const PUBLIC_SESSION_ROUTE = { security: [], response: { 200: sessionSchema } };

export function registerSignInRoutes(api: Api, { database, mailer }: ServerContext): void {
  api.post(
    '/auth/code',
    { schema: { summary: 'Mail a code for setting a password', security: [], body: codeRequestSchema } },
    async ({ body: { email }, ip }, reply) => {
      await consumeAttempt(database, CODES_PER_IP, ip);
      await consumeAttempt(database, CODES_PER_EMAIL, email);
      const hasAccount = (await findUserIdByEmail(database, email)) !== undefined;
      await mailer.sendMail(email, createSignInCodeMail(await issueSignInCode(database, email), hasAccount));
      return reply.code(202).send({});
    }
  );

  api.post(
    '/auth/set-password',
    {
      schema: {
        ...PUBLIC_SESSION_ROUTE,
        summary: 'Create an account, or reset its password',
        body: setPasswordRequestSchema,
      },
    },
    async ({ body: { email, code, password } }) => {
      await consumeSignInCode(database, email, code);
      const passwordHash = await hashPassword(password);
      const existingUserId = await findUserIdByEmail(database, email);
      const userId = existingUserId ?? randomUUID();
      if (!existingUserId)
        await runServerCommand(database, { actorId: userId }, (context) => createUser(context, email));

      return database.transaction(async (transaction) => {
        await revokeSessions(transaction, userId);
        await savePasswordHash(transaction, userId, passwordHash);
        return createSession(transaction, userId);
      });
    }
  );

  api.post(
    '/auth/sign-in',
    { schema: { ...PUBLIC_SESSION_ROUTE, summary: 'Sign in', body: signInRequestSchema } },
    async ({ body: { email, password }, ip }) => {
      const login = await verifyPassword(database, email, password, ip);
      const session = login && (await createSessionForLogin(database, login));
      if (!session) throw new Refusal(401, 'The email or password is wrong');
      return session;
    }
  );

  api.post(
    '/auth/refresh',
    { schema: { ...PUBLIC_SESSION_ROUTE, summary: 'Renew a session', body: z.object({ refreshToken: z.string() }) } },
    ({ body }) => refreshSession(database, body.refreshToken)
  );
}

export function registerSignOutRoute(api: Api, { database }: ServerContext): void {
  api.post('/auth/sign-out', { schema: { summary: 'Sign this device out' } }, async ({ identity }) => {
    await revokeDevice(database, identity);
    return {};
  });
}
