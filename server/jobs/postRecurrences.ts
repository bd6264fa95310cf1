import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { DAY_MS, toUtcDate } from '@/core/dates';
import { postDueEntries } from '@/core/recurrences/posting';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/client';
import { recurrences } from '@/server/db/schema/recurrences';
import { memberships, teams } from '@/server/db/schema/teams';
import { users } from '@/server/db/schema/users';
import { runServerCommand } from '@/server/sync/writeTransaction';
import { getDateInTimeZone } from './localDate';

interface Candidate {
  id: string;
  teamId: string | null;
  nextDate: string;
  ownerId: string;
  timeZone: string;
}

/** Selects the recurrences that may be due in some time zone, each with the user in whose name it is posted. */
function selectCandidates(database: Database, now: number): Promise<Candidate[]> {
  // If the creator's user was deleted, the job runs as the group's owner, which pauses the recurrence.
  const ownerId = sql`coalesce(${recurrences.userId}, ${memberships.userId}, ${teams.ownerId})`;
  return database
    .select({
      id: recurrences.id,
      teamId: recurrences.teamId,
      nextDate: recurrences.nextDate,
      ownerId: users.id,
      timeZone: users.timeZone,
    })
    .from(recurrences)
    .leftJoin(memberships, eq(memberships.id, recurrences.createdBy))
    .leftJoin(teams, eq(teams.id, recurrences.teamId))
    .innerJoin(users, eq(users.id, ownerId))
    .where(and(isNull(recurrences.pauseReason), lte(recurrences.nextDate, toUtcDate(now + DAY_MS))))
    .orderBy(recurrences.nextDate);
}

/** Each recurrence is read again and posted in its own transaction, under the lock of its scope. */
export async function postRecurrences({ database, logger }: ServerContext, now: number): Promise<void> {
  for (const { id, teamId, nextDate, ownerId, timeZone } of await selectCandidates(database, now)) {
    try {
      const today = getDateInTimeZone(now, timeZone);
      if (nextDate > today) continue;
      await runServerCommand(database, { actorId: ownerId, scopeIds: teamId ? [teamId] : [] }, (context) =>
        postDueEntries(context, id, today)
      );
    } catch (error) {
      logger.error({ err: error, recurrenceId: id }, 'posting a recurrence failed');
    }
  }
}
