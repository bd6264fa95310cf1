import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { Refusal } from '@/core/commands/refusal';
import { MINUTE_MS } from '@/core/dates';
import { SIGN_IN_CODE_LENGTH } from '@/core/users/credentials';
import type { Database } from '@/server/db/client';
import { signInCodes } from '@/server/db/schema/auth';
import { createCode, hashSecret } from './secrets';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Returns a new code for `email`, replacing any earlier one. */
export async function issueSignInCode(database: Database, email: string): Promise<string> {
  const code = createCode('0123456789', SIGN_IN_CODE_LENGTH);
  const values = {
    codeHash: hashSecret(email + code),
    attemptCount: 0,
    expiresAt: Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await database
    .insert(signInCodes)
    .values({ emailHash: hashSecret(email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
  return code;
}

/** Deletes the code if it is valid, and throws a `Refusal` otherwise. */
export async function consumeSignInCode(database: Database, email: string, code: string): Promise<void> {
  const matchesEmail = eq(signInCodes.emailHash, hashSecret(email));
  // The attempt is counted first, so that parallel guesses cannot exceed the limit.
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchesEmail, lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT), gt(signInCodes.expiresAt, Date.now())));
  const deletion = attempt.rowCount
    ? await database.delete(signInCodes).where(and(matchesEmail, eq(signInCodes.codeHash, hashSecret(email + code))))
    : null;
  if (!deletion?.rowCount) throw new Refusal(400, 'This code is wrong or has expired. Check it, or ask for a new one.');
}
