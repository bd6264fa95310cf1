import { randomUUID } from 'node:crypto';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { Refusal } from '@/core/commands/refusal';
import { DAY_MS, HOUR_MS } from '@/core/dates';
import type { Session } from '@/core/users/credentials';
import type { Database, Queryable } from '@/server/db/client';
import { deletedSessions, sessions } from '@/server/db/schema/auth';
import { isLoginCurrent, type Login } from './passwords';
import { createToken, hashSecret } from './secrets';

const TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

export interface Identity {
  userId: string;
  deviceId: string;
}

export async function createSession(
  database: Queryable,
  userId: string,
  predecessor?: { id: string; deviceId: string }
): Promise<Session> {
  const session = { token: createToken(), refreshToken: createToken(), userId };
  await database.insert(sessions).values({
    id: randomUUID(),
    userId,
    deviceId: predecessor?.deviceId ?? randomUUID(),
    predecessorId: predecessor?.id,
    tokenHash: hashSecret(session.token),
    tokenExpiresAt: Date.now() + TOKEN_LIFETIME_MS,
    refreshTokenHash: hashSecret(session.refreshToken),
    expiresAt: Date.now() + REFRESH_TOKEN_LIFETIME_MS,
  });
  return session;
}

async function createRefreshRefusal(transaction: Queryable, refreshToken: string): Promise<Refusal> {
  const matchesToken = eq(deletedSessions.refreshTokenHash, hashSecret(refreshToken));
  const wasUserDeleted = (await transaction.$count(deletedSessions, matchesToken)) > 0;
  return wasUserDeleted ? new Refusal(410, 'This account has been deleted') : new Refusal(401, 'Sign in again');
}

/** Issues a successor. `refreshToken` stays valid until a successor is refreshed, so a lost reply can be retried. */
export function refreshSession(database: Database, refreshToken: string): Promise<Session> {
  return database.transaction(async (transaction) => {
    const isValid = and(eq(sessions.refreshTokenHash, hashSecret(refreshToken)), gt(sessions.expiresAt, Date.now()));
    const [candidate] = await transaction.select().from(sessions).where(isValid);
    if (candidate) await lockSessions(transaction, candidate.userId);
    const [current] = await transaction.select().from(sessions).where(isValid);
    if (!current) throw await createRefreshRefusal(transaction, refreshToken);

    const isNotSuccessor = sql`${sessions.predecessorId} is distinct from ${current.id}`;
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.deviceId, current.deviceId), ne(sessions.id, current.id), isNotSuccessor));
    return createSession(transaction, current.userId, current);
  });
}

/** Serializes issuing and revocation, so that no sign-in or refresh in progress outlives a revocation. */
async function lockSessions(transaction: Queryable, userId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`sessions:${userId}`}, 0))`);
}

/** Returns null if the password has changed since `login` was verified. */
export function createSessionForLogin(database: Database, login: Login): Promise<Session | null> {
  return database.transaction(async (transaction) => {
    await lockSessions(transaction, login.userId);
    return (await isLoginCurrent(transaction, login)) ? createSession(transaction, login.userId) : null;
  });
}

export function revokeDevice(database: Database, { userId, deviceId }: Identity): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockSessions(transaction, userId);
    await transaction.delete(sessions).where(eq(sessions.deviceId, deviceId));
  });
}

/** Signs out every device of the user except `keptDeviceId`. Must run in a transaction. */
export async function revokeSessions(transaction: Queryable, userId: string, keptDeviceId?: string): Promise<void> {
  await lockSessions(transaction, userId);
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), keptDeviceId ? ne(sessions.deviceId, keptDeviceId) : undefined));
}

/** Makes every later refresh by the user's devices answer 410. Must run in the transaction that deletes the user. */
export async function markSessionsDeleted(transaction: Queryable, userId: string): Promise<void> {
  await lockSessions(transaction, userId);
  const { refreshTokenHash, expiresAt } = sessions;
  await transaction
    .insert(deletedSessions)
    .select(transaction.select({ refreshTokenHash, expiresAt }).from(sessions).where(eq(sessions.userId, userId)));
}

/** Returns a function that resolves an Authorization header to an identity, or throws a 401 `Refusal`. */
export function createAuthenticator(database: Database): (authorization: string | undefined) => Promise<Identity> {
  const selectIdentity = database
    .select({ userId: sessions.userId, deviceId: sessions.deviceId })
    .from(sessions)
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.tokenExpiresAt, sql.placeholder('now')))
    )
    .prepare('select_identity');

  return async (authorization) => {
    const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
    const [identity] = token ? await selectIdentity.execute({ tokenHash: hashSecret(token), now: Date.now() }) : [];
    if (!identity) throw new Refusal(401, 'Sign in again');
    return identity;
  };
}
