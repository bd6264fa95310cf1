import type { ServerContext } from '@/server/context';
import { runServerCommand } from '@/server/sync/writeTransaction';
import { listCardBillCandidates } from './reminders/cardBillCandidates';
import { listDebtCandidates } from './reminders/debtCandidates';
import { deleteExpiredSentReminders } from './reminders/sentReminders';
import { listTaskCandidates } from './reminders/taskCandidates';

/** Sends every task, debt and card bill reminder that is due at `now` and unsent. A failed one is retried next run. */
export async function sendReminders({ database, logger }: ServerContext, now: number): Promise<void> {
  for (const listCandidates of [listTaskCandidates, listDebtCandidates, listCardBillCandidates]) {
    for (const { targetId, actorId, scopeId, isEarly, sendIfDue } of await listCandidates(database, now)) {
      try {
        if (!isEarly?.()) await runServerCommand(database, { actorId, scopeIds: [scopeId], now }, sendIfDue);
      } catch (error) {
        logger.error({ err: error, targetId }, 'reminder failed');
      }
    }
  }
  await deleteExpiredSentReminders(database, now);
}
