import { lt } from 'drizzle-orm';
import type { ServerContext } from '@/server/context';
import { deletedSessions, sessions, signInCodes, throttles } from '@/server/db/schema/auth';

export async function deleteExpiredSecrets({ database }: ServerContext, now: number): Promise<void> {
  for (const table of [sessions, deletedSessions, signInCodes, throttles])
    await database.delete(table).where(lt(table.expiresAt, now));
}
