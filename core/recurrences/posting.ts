import omit from 'lodash/omit';
import { createTransaction } from '@/core/accounts/transactionCommands';
import { createTransfer } from '@/core/accounts/transferCommands';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { requireOwnRecord, updateRecord } from '@/core/commands/write';
import { createExpense } from '@/core/expenses/commands';
import { deriveId } from '@/core/ids';
import { repeatExpenseLink } from '@/core/links/commands';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import { ChangeSet, type StagedChange } from '@/core/records/changeSet';
import { getScopeFromFields } from '@/core/records/definition';
import { hasRole } from '@/core/teams/access';
import { canStopRecurrence } from './permissions';
import type { Recurrence } from './records';
import { getFirstDateAfter } from './schedule';

/** Bounds one transaction. Later runs post the rest of a longer backlog. */
const MAX_POST_COUNT = 120;

/** False once the member in whose name expenses are posted has left, become a viewer or lost their login. */
export async function canOwnerPost(context: CommandContext, { createdBy }: Recurrence): Promise<boolean> {
  if (createdBy === null) return true;
  const owner = await context.records.get('membership', createdBy);
  return hasRole(owner, 'member') && owner?.userId !== null;
}

async function assertAccountsAreOpen(context: CommandContext, { accountId, toAccountId }: Recurrence): Promise<void> {
  for (const id of [accountId, toAccountId]) {
    const account = id === null ? undefined : await requireOwnRecord(context, 'account', id);
    if (account?.archived) throw new Refusal(409, `The account ${account.name} is archived`);
  }
}

async function createEntry(context: CommandContext, recurrence: Recurrence): Promise<unknown> {
  const { template, nextDate } = recurrence;
  const identity = { id: deriveId(recurrence.id, nextDate), date: nextDate };
  switch (template.type) {
    case 'expense': {
      const teamId = getScopeFromFields(recurrence).id;
      // Anyone who has seen the recurrence can derive its ids, and must not be able to stop it by taking one.
      const id = (await context.records.get('expense', identity.id)) ? context.createId() : identity.id;
      const input = { ...omit(template, 'type'), id, date: nextDate, teamId };
      const expense = await createExpense(context, input, recurrence.id);
      return repeatExpenseLink(context, expense, recurrence.lastPostedDate);
    }
    case 'transaction':
      return createTransaction(context, { ...omit(template, 'type'), ...identity }, recurrence.id);
    case 'transfer':
      return createTransfer(context, { ...omit(template, 'type'), ...identity }, recurrence.id);
  }
}

/** Returns the writes that post the entry for `recurrence.nextDate`, without staging them. Throws a `Refusal`. */
export async function prepareNextEntry(context: CommandContext, recurrence: Recurrence): Promise<StagedChange[]> {
  await assertAccountsAreOpen(context, recurrence);
  const records = new ChangeSet(context.records);
  await createEntry({ ...context, records }, recurrence);
  return records.listChanges();
}

async function postNextEntry(context: CommandContext, recurrence: Recurrence): Promise<Recurrence> {
  if (!(await canOwnerPost(context, recurrence))) {
    throw new Refusal(409, 'The person who set this up can no longer add expenses');
  }
  context.records.stageChanges(await prepareNextEntry(context, recurrence));
  return updateRecord(context, 'recurrence', recurrence, {
    lastPostedDate: recurrence.nextDate,
    nextDate: getFirstDateAfter(recurrence, recurrence.nextDate),
  });
}

/** In a group, the managers are told as well, because the owner may have left. */
async function listUsersToNotify(context: CommandContext, recurrence: Recurrence): Promise<(string | null)[]> {
  if (recurrence.teamId === null) return [recurrence.userId];
  const members = await context.records.list('membership', 'teamId', recurrence.teamId);
  return members.filter((member) => canStopRecurrence(recurrence, member)).map(({ userId }) => userId);
}

async function pauseRecurrence(context: CommandContext, recurrence: Recurrence, pauseReason: string): Promise<void> {
  updateRecord(context, 'recurrence', recurrence, { pauseReason });
  await notifyUsers(context, await listUsersToNotify(context, recurrence), {
    type: 'recurrenceStopped',
    targetType: recurrence.accountId ? 'account' : 'group',
    targetId: recurrence.accountId ?? getScopeFromFields(recurrence).id,
    subject: recurrence.template.note,
  });
}

/**
 * Posts the entries of the recurrence `id` that are due by `today`, as its owner. A refused entry pauses it.
 * Each entry is written together with the advance of `nextDate`, so a repeated call posts nothing.
 */
export async function postDueEntries(context: CommandContext, id: string, today: string): Promise<void> {
  let recurrence = await context.records.get('recurrence', id);
  if (!recurrence || recurrence.pauseReason !== null) return;
  try {
    for (let postCount = 0; recurrence.nextDate <= today && postCount < MAX_POST_COUNT; postCount += 1) {
      recurrence = await postNextEntry(context, recurrence);
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await pauseRecurrence(context, recurrence, error.message);
  }
}
