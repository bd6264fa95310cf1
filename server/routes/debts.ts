import { DEBT_LINK_PATH, sendDebt, sendDebtRequestSchema } from '@/core/debts/sendDebt';
import { consumeAttempt, type ThrottleRule } from '@/server/auth/throttle';
import type { Api, ServerContext } from '@/server/context';
import { findUserIdByEmail } from '@/server/db/users';
import { createDebtMail } from '@/server/mail/debtMail';
import { runServerCommand } from '@/server/sync/writeTransaction';

// Refused calls count too, because a refusal reveals whether an address is registered.
const SENDS_PER_USER: ThrottleRule = { name: 'debt:send', maxAttempts: 50, windowMinutes: 24 * 60 };

export function registerDebtRoutes(api: Api, { database, mailer, settings }: ServerContext): void {
  api.post(
    '/debts/send',
    { schema: { summary: 'Send a debt to a registered user, or mail its link again', body: sendDebtRequestSchema } },
    async ({ identity: { userId }, body }) => {
      await consumeAttempt(database, SENDS_PER_USER, userId);
      const debt = await runServerCommand(
        database,
        { actorId: userId, scopeIds: [body.id] },
        async (context, transaction) => sendDebt(context, body, await findUserIdByEmail(transaction, body.email))
      );
      await mailer.sendMail(body.email, createDebtMail(debt, `${settings.PUBLIC_URL}/${DEBT_LINK_PATH}/${debt.id}`));
      return {};
    }
  );
}
