import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { and, eq, isNotNull, isNull, lte, ne, or } from 'drizzle-orm';
import { computeCardStatement } from '@/core/accounts/statement';
import type { Account } from '@/core/accounts/records';
import type { CommandContext } from '@/core/commands/context';
import { addToDate } from '@/core/dates';
import { getCardBillReminder, getCardBillSendDate } from '@/core/reminders/datedReminders';
import type { Queryable } from '@/server/db/client';
import { accounts } from '@/server/db/schema/accounts';
import { cardBillChecks } from '@/server/db/schema/reminders';
import { feedClocks } from '@/server/db/schema/sync';
import { users } from '@/server/db/schema/users';
import { getDateInTimeZone } from '../localDate';
import type { ReminderCandidate } from './candidate';
import { notifyOnce, selectSentReminder } from './sentReminders';

dayjs.extend(timezone);

async function sendCardBillReminder(
  context: CommandContext,
  transaction: Queryable,
  account: Account,
  timeZone: string
): Promise<void> {
  const today = getDateInTimeZone(context.now, timeZone);
  // The due date does not depend on the transactions, so they are loaded only if a reminder can follow.
  const dueDate = computeCardStatement(account, [], today)?.dueDate;
  if (!dueDate || today < getCardBillSendDate(dueDate)) return;
  // As in `getCardBill`, a bill that was due before the card was added is ignored.
  if (dueDate < getDateInTimeZone(account.createdAt, timeZone)) return;
  if ((await selectSentReminder(transaction, account.id, dueDate)).length > 0) return;

  const cardTransactions = await context.records.list('transaction', 'accountId', account.id);
  const reminder = getCardBillReminder(account, computeCardStatement(account, cardTransactions, today));
  if (!reminder) return;
  await notifyOnce(context, transaction, { occurrence: dueDate, userIds: [account.userId], content: reminder.content });
}

async function checkCardBill(
  context: CommandContext,
  transaction: Queryable,
  { accountId, timeZone, feedClock }: { accountId: string; timeZone: string; feedClock: number }
): Promise<void> {
  const account = await context.records.get('account', accountId);
  if (!account) return;
  await sendCardBillReminder(context, transaction, account, timeZone);

  const tomorrow = addToDate(getDateInTimeZone(context.now, timeZone), 1, 'day');
  const expiresAt = dayjs.tz(tomorrow, timeZone).valueOf();
  await transaction
    .insert(cardBillChecks)
    .values({ accountId, feedClock, expiresAt })
    .onConflictDoUpdate({ target: cardBillChecks.accountId, set: { feedClock, expiresAt } });
}

/** Returns the cards that have not been checked since their owner's date or records last changed. */
export async function listCardBillCandidates(database: Queryable, now: number): Promise<ReminderCandidate[]> {
  const cards = await database
    .select({ accountId: accounts.id, userId: users.id, timeZone: users.timeZone, feedClock: feedClocks.clock })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .innerJoin(feedClocks, eq(feedClocks.userId, accounts.userId))
    .leftJoin(cardBillChecks, eq(cardBillChecks.accountId, accounts.id))
    .where(
      and(
        eq(accounts.type, 'credit'),
        eq(accounts.archived, false),
        isNotNull(accounts.dueDay),
        or(
          isNull(cardBillChecks.accountId),
          lte(cardBillChecks.expiresAt, now),
          ne(cardBillChecks.feedClock, feedClocks.clock)
        )
      )
    );
  return cards.map((card) => ({
    targetId: card.accountId,
    actorId: card.userId,
    scopeId: card.userId,
    sendIfDue: (context, transaction) => checkCardBill(context, transaction, card),
  }));
}
