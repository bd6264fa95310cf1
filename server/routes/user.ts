import type { FastifyRequest } from 'fastify';
import { Refusal } from '@/core/commands/refusal';
import { cancelDeletion, deletionRequestSchema, requestDeletion, SETTINGS_LINK_PATH } from '@/core/deletion/requests';
import { passwordChangeSchema } from '@/core/users/passwordChange';
import type { User } from '@/core/users/records';
import { hashPassword, savePasswordHash, verifyPassword } from '@/server/auth/passwords';
import { revokeSessions } from '@/server/auth/sessions';
import type { Api, ServerContext } from '@/server/context';
import { createRecordReader } from '@/server/db/recordReader';
import { createDeletionRequestedMail } from '@/server/mail/deletionMails';
import { runServerCommand } from '@/server/sync/writeTransaction';

export function registerUserRoutes(api: Api, { database, mailer, settings }: ServerContext): void {
  /** Returns the signed-in user. A wrong `password` is a 403, because the app treats 401 as an expired session. */
  async function reauthenticateUser({ identity, ip }: FastifyRequest, password: string): Promise<User> {
    const [user] = await createRecordReader(database.$client).getMany('user', [identity.userId]);
    if (!user || (await verifyPassword(database, user.email, password, ip))?.userId !== user.id) {
      throw new Refusal(403, 'This is not your current password');
    }
    return user;
  }

  api.post(
    '/user/password',
    { schema: { summary: 'Change my password and sign my other devices out', body: passwordChangeSchema } },
    async (request) => {
      const user = await reauthenticateUser(request, request.body.currentPassword);
      const passwordHash = await hashPassword(request.body.newPassword);
      await database.transaction(async (transaction) => {
        await revokeSessions(transaction, user.id, request.identity.deviceId);
        await savePasswordHash(transaction, user.id, passwordHash);
      });
      return {};
    }
  );

  api.post(
    '/user/deletion',
    { schema: { summary: 'Request deletion of my data', body: deletionRequestSchema } },
    async (request) => {
      const user = await reauthenticateUser(request, request.body.password);
      await runServerCommand(database, { actorId: user.id }, requestDeletion);
      const mail = createDeletionRequestedMail(`${settings.PUBLIC_URL}/${SETTINGS_LINK_PATH}`);
      await mailer.sendMail(user.email, mail).catch(() => {
        throw new Refusal(
          502,
          'Your request is saved, but the confirmation email could not be sent. Try again to get it.'
        );
      });
      return {};
    }
  );

  api.post('/user/deletion/cancel', { schema: { summary: 'Cancel my deletion request' } }, async ({ identity }) => {
    await runServerCommand(database, { actorId: identity.userId }, cancelDeletion);
    return {};
  });
}
