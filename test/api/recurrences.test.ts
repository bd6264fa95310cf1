import { connectDatabase } from '@/server/db/client';
import { postRecurrences } from '@/server/jobs/postRecurrences';
import { createAccount } from '@/test/support/accounts';
import { createGroup } from '@/test/support/groups';
import {
  addRepeatingExpense,
  addRepeatingTransaction,
  addRepeatingTransfer,
  listEntryDates,
} from '@/test/support/recurrences';
import { startTestServer } from '@/test/support/testServer';

const FIRST_DATE = '2026-07-31';

let server, ana, ben, group;

beforeAll(async () => {
  server = await startTestServer();
  ana = await server.signUp('Ana');
  ben = await server.signUp('Ben');
});
beforeEach(async () => {
  await server.queryRows('delete from recurrences');
  await ben.runCommand('user.update', { id: ben.id, timeZone: 'UTC' });
  group = await createGroup(ana, [ben]);
});
afterAll(() => server.stop());

function runJob(isoTime, contextOverrides = {}) {
  return postRecurrences({ ...server.context, ...contextOverrides }, Date.parse(isoTime));
}

async function listExpenseDates(recurrenceId) {
  return listEntryDates(await ana.pullView(), 'expense', recurrenceId);
}

test('monthly from 31 July posts each month once after downtime', async () => {
  const id = await addRepeatingExpense(ben, group, { date: FIRST_DATE });
  await runJob('2026-08-31T00:00Z');
  await runJob('2027-03-31T00:00Z');
  await runJob('2027-03-31T00:01Z');
  expect((await listExpenseDates(id)).map((date) => date.slice(5)).join(' ')).toBe(
    '07-31 08-31 09-30 10-31 11-30 12-31 01-31 02-28 03-31'
  );
});

test('concurrent runs on separate connection pools post each date once, without errors', async () => {
  const id = await addRepeatingExpense(ben, group, { date: FIRST_DATE });
  const logger = { error: jest.fn() };
  const { settings } = server.context;
  const databases = await Promise.all(
    [1, 2, 3].map(() => connectDatabase(settings.DATABASE_URL, server.context.logger))
  );
  await Promise.all(databases.map((database) => runJob('2026-10-01T00:00Z', { database, logger })));
  await Promise.all(databases.map((database) => database.$client.end()));

  expect(await listExpenseDates(id)).toEqual([FIRST_DATE, '2026-08-31', '2026-09-30']);
  expect((await ana.pullView()).get('recurrence', id).pauseReason).toBeNull();
  expect(logger.error).not.toHaveBeenCalled();
});

test.each([
  ['Pacific/Kiritimati', '2026-08-30T09:59Z', '2026-08-30T10:00Z'],
  ['America/Los_Angeles', '2026-08-31T06:59Z', '2026-08-31T07:00Z'],
])("posts at midnight in the owner's time zone %s", async (timeZone, minuteBefore, midnight) => {
  await ben.runCommand('user.update', { id: ben.id, timeZone });
  const id = await addRepeatingExpense(ben, group, { date: FIRST_DATE });
  await runJob(minuteBefore);
  expect(await listExpenseDates(id)).toEqual([FIRST_DATE]);
  await runJob(midnight);
  expect(await listExpenseDates(id)).toEqual([FIRST_DATE, '2026-08-31']);
});

test('posts a personal transaction', async () => {
  const id = await addRepeatingTransaction(ana, { accountId: await createAccount(ana), date: FIRST_DATE });
  await runJob('2026-08-31T12:00Z');
  expect(listEntryDates(await ana.pullView(), 'transaction', id)).toEqual([FIRST_DATE, '2026-08-31']);
});

test('posts both legs of a transfer', async () => {
  const accountIds = { fromAccountId: await createAccount(ana), toAccountId: await createAccount(ana) };
  const id = await addRepeatingTransfer(ana, { ...accountIds, date: FIRST_DATE });
  await runJob('2026-08-31T12:00Z');
  expect(listEntryDates(await ana.pullView(), 'transaction', id).slice(2)).toEqual(['2026-08-31', '2026-08-31']);
});

test('an unexpected error in one recurrence does not stop the next', async () => {
  const corruptId = await addRepeatingExpense(ben, group, { date: '2026-07-01' });
  const id = await addRepeatingExpense(ben, group, { date: FIRST_DATE });
  await server.queryRows(`update recurrences set template = '{"type": "expense"}' where id = $1`, [corruptId]);
  const logger = { error: jest.fn() };
  await runJob('2026-08-31T12:00Z', { logger });

  expect(logger.error).toHaveBeenCalledWith(expect.objectContaining({ recurrenceId: corruptId }), expect.any(String));
  expect(await listExpenseDates(id)).toEqual([FIRST_DATE, '2026-08-31']);
});

test("a removed member's recurrence is paused and the owner is notified", async () => {
  const id = await addRepeatingExpense(ben, group, { date: FIRST_DATE });
  await ana.runCommand('membership.remove', { id: group.memberIds.Ben });
  await runJob('2026-08-31T12:00Z');

  const view = await ana.pullView();
  expect(view.get('recurrence', id).pauseReason).toBe('The person who set this up can no longer add expenses');
  expect(view.listAll('notification')).toContainEqual(
    expect.objectContaining({ type: 'recurrenceStopped', targetId: group.id, subject: 'Rent' })
  );
});

test('a recurrence whose creator no longer has a user is paused', async () => {
  const id = await addRepeatingExpense(ben, group, { date: FIRST_DATE });
  await server.queryRows('update memberships set user_id = null where id = $1', [group.memberIds.Ben]);
  await runJob('2026-08-31T12:00Z');
  expect((await ana.pullView()).get('recurrence', id).pauseReason).not.toBeNull();
});
