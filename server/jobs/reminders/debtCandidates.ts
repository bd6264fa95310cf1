import { and, between, eq, notExists, notInArray, or, sql } from 'drizzle-orm';
import type { CommandContext } from '@/core/commands/context';
import { DAY_MS, toUtcDate } from '@/core/dates';
import type { DebtStatus } from '@/core/debts/records';
import { getDebtReminder } from '@/core/reminders/datedReminders';
import type { Queryable } from '@/server/db/client';
import { debts } from '@/server/db/schema/debts';
import { users } from '@/server/db/schema/users';
import { getDateInTimeZone } from '../localDate';
import { LOOKBACK_MS, type ReminderCandidate } from './candidate';
import { notifyOnce, selectSentReminder } from './sentReminders';

const STATUSES_WITHOUT_REMINDER: DebtStatus[] = ['draft', 'awaiting_signature', 'settled'];

interface DebtParty {
  debtId: string;
  dueAt: string | null;
  userId: string;
  occurrence: string;
}

async function sendDebtReminder(
  context: CommandContext,
  transaction: Queryable,
  { debtId, dueAt, userId, occurrence }: DebtParty
): Promise<void> {
  const debt = await context.records.get('debt', debtId);
  const reminder = debt && getDebtReminder(debt, await context.records.list('debtPayment', 'debtId', debtId));
  if (!reminder || reminder.dueDate !== dueAt) return;
  await notifyOnce(context, transaction, { occurrence, userIds: [userId], content: reminder.content });
}

/** Returns one candidate per party, because the due date begins at a different time in each party's time zone. */
export async function listDebtCandidates(database: Queryable, now: number): Promise<ReminderCandidate[]> {
  const role = sql`case when ${users.id} = ${debts.lenderId} then 'lender' else 'borrower' end`;
  const occurrence = sql<string>`to_char(${debts.dueAt}, 'YYYY-MM-DD') || ':' || ${role}`;
  const parties = await database
    .select({ debtId: debts.id, dueAt: debts.dueAt, userId: users.id, timeZone: users.timeZone, occurrence })
    .from(debts)
    .innerJoin(users, or(eq(users.id, debts.lenderId), eq(users.id, debts.borrowerId)))
    .where(
      and(
        // No time zone is a full day ahead of UTC.
        between(debts.dueAt, toUtcDate(now - LOOKBACK_MS), toUtcDate(now + DAY_MS)),
        notInArray(debts.status, STATUSES_WITHOUT_REMINDER),
        notExists(selectSentReminder(database, debts.id, occurrence))
      )
    );
  return parties.map((party) => ({
    targetId: party.debtId,
    actorId: party.userId,
    scopeId: party.debtId,
    isEarly: () => party.dueAt !== null && getDateInTimeZone(now, party.timeZone) < party.dueAt,
    sendIfDue: (context, transaction) => sendDebtReminder(context, transaction, party),
  }));
}
