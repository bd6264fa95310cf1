import { lte } from 'drizzle-orm';
import noop from 'lodash/noop';
import { deleteUser } from '@/core/deletion/deleteUser';
import { DELETION_GRACE_MS, isDeletionDue } from '@/core/deletion/requests';
import type { User } from '@/core/users/records';
import { markSessionsDeleted } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/client';
import { users } from '@/server/db/schema/users';
import { selectUserReferences } from '@/server/db/userReferences';
import { createDeletionCompletedMail } from '@/server/mail/deletionMails';
import { runServerCommand } from '@/server/sync/writeTransaction';

/**
 * Returns the deleted user, or null if the request was cancelled or completed before the lock was acquired.
 * Rows of tables that are not synced, such as credentials and attachment bytes, go by cascade.
 */
function deleteUserIfDue(database: Database, userId: string, now: number): Promise<User | null> {
  return runServerCommand(database, { actorId: userId }, async (context, transaction) => {
    const user = await context.records.get('user', userId);
    if (!user || !isDeletionDue(user, now)) return null;
    await deleteUser(context, await selectUserReferences(transaction, user));
    await markSessionsDeleted(transaction, userId);
    return user;
  });
}

/** Deletes each user whose grace period has ended, in a transaction of their own. The next run retries a failure. */
export async function deleteRequestedUsers({ database, mailer, logger }: ServerContext, now: number): Promise<void> {
  const dueUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, now - DELETION_GRACE_MS));

  for (const { id } of dueUsers) {
    try {
      const deletedUser = await deleteUserIfDue(database, id, now);
      // The mailer logs a failure. There is no retry, because the address is no longer stored.
      if (deletedUser) await mailer.sendMail(deletedUser.email, createDeletionCompletedMail()).catch(noop);
    } catch (error) {
      logger.error({ err: error, userId: id }, 'user deletion failed');
    }
  }
}
