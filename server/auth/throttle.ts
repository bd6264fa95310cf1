import { eq, sql } from 'drizzle-orm';
import { Refusal } from '@/core/commands/refusal';
import { MINUTE_MS } from '@/core/dates';
import type { Database } from '@/server/db/client';
import { throttles } from '@/server/db/schema/auth';
import { hashSecret } from './secrets';

export interface ThrottleRule {
  name: string;
  maxAttempts: number;
  windowMinutes: number;
}

// Subjects are email and IP addresses, so only their hash is stored.
const getKey = (rule: ThrottleRule, subject: string): string => hashSecret(`${rule.name}:${subject}`);

/** Counts one attempt by `subject` in a fixed window shared by all processes. Throws a 429 `Refusal` past the limit. */
export async function consumeAttempt(database: Database, rule: ThrottleRule, subject: string): Promise<void> {
  const now = Date.now();
  const isExpired = sql`${throttles.expiresAt} <= ${now}`;
  const [row] = await database
    .insert(throttles)
    .values({ key: getKey(rule, subject), attemptCount: 1, expiresAt: now + rule.windowMinutes * MINUTE_MS })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${throttles.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${throttles.expiresAt} end`,
      },
    })
    .returning();
  if (row && row.attemptCount > rule.maxAttempts) {
    throw new Refusal(429, `Too many attempts. Try again in ${Math.ceil((row.expiresAt - now) / MINUTE_MS)} min.`);
  }
}

/** Uncounts an attempt that succeeded, for rules that limit only failures. */
export async function refundAttempt(database: Database, rule: ThrottleRule, subject: string): Promise<void> {
  await database
    .update(throttles)
    .set({ attemptCount: sql`greatest(${throttles.attemptCount} - 1, 0)` })
    .where(eq(throttles.key, getKey(rule, subject)));
}
