import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { Database, Queryable } from '@/server/db/client';
import { credentials } from '@/server/db/schema/auth';
import { users } from '@/server/db/schema/users';
import { consumeAttempt, refundAttempt, type ThrottleRule } from './throttle';

const FAILURES_PER_EMAIL: ThrottleRule = { name: 'password:email', maxAttempts: 10, windowMinutes: 15 };
const FAILURES_PER_IP: ThrottleRule = { name: 'password:ip', maxAttempts: 200, windowMinutes: 15 };

export interface Login {
  userId: string;
  passwordHash: string;
}

/** The library's default algorithm is argon2id. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function savePasswordHash(database: Queryable, userId: string, passwordHash: string): Promise<void> {
  await database
    .insert(credentials)
    .values({ userId, passwordHash })
    .onConflictDoUpdate({ target: credentials.userId, set: { passwordHash } });
}

/** Returns the login with this email and password, or null. Failures are throttled. */
export async function verifyPassword(
  database: Database,
  email: string,
  password: string,
  ipAddress: string
): Promise<Login | null> {
  await consumeAttempt(database, FAILURES_PER_IP, ipAddress);
  await consumeAttempt(database, FAILURES_PER_EMAIL, email);
  const [login] = await database
    .select({ userId: users.id, passwordHash: credentials.passwordHash })
    .from(users)
    .innerJoin(credentials, eq(credentials.userId, users.id))
    .where(eq(users.email, email));
  if (!login) {
    // Hashing takes as long as verifying, so the response time does not reveal that the address is unknown.
    await hashPassword(password);
    return null;
  }
  if (!(await verify(login.passwordHash, password.normalize('NFKC')))) return null;
  await refundAttempt(database, FAILURES_PER_IP, ipAddress);
  await refundAttempt(database, FAILURES_PER_EMAIL, email);
  return login;
}

export async function isLoginCurrent(database: Queryable, { userId, passwordHash }: Login): Promise<boolean> {
  const matchesLogin = and(eq(credentials.userId, userId), eq(credentials.passwordHash, passwordHash));
  return (await database.$count(credentials, matchesLogin)) > 0;
}
