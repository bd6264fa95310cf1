import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@/core/dates';
import { listCardBillCandidates } from '@/server/jobs/reminders/cardBillCandidates';
import { listDebtCandidates } from '@/server/jobs/reminders/debtCandidates';
import { listTaskCandidates } from '@/server/jobs/reminders/taskCandidates';
import { sendReminders } from '@/server/jobs/sendReminders';
import { addOpenTask, createStudio, listNotifications } from '@/test/support/business';
import { addDebtPayment, createDebt, createSentDebt, createSignedDebt } from '@/test/support/debts';
import { addPersonalTask } from '@/test/support/tasks';
import { startTestServer } from '@/test/support/testServer';

let server, ana;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ana = await server.signUp('Ana');
});
afterAll(() => server.stop());

/** `time` is epoch milliseconds or an ISO 8601 string. */
const runJob = (time) => sendReminders(server.context, new Date(time).getTime());
const updateProfile = (fields) => ana.runCommand('user.update', { id: ana.id, ...fields });

async function listCandidateIds(listCandidates, time) {
  return (await listCandidates(server.context.database, new Date(time).getTime())).map(({ targetId }) => targetId);
}

describe('a task reminder', () => {
  const remindAt = Date.parse('2099-03-10T09:00Z');
  const listReminders = (user = ana) => listNotifications(user, 'taskReminder');

  test('is not sent before its time', async () => {
    await addPersonalTask(ana, { remindAt });

    await runJob(remindAt - 1);

    expect(await listReminders()).toEqual([]);
  });

  test('is sent once over repeated runs', async () => {
    const id = await addPersonalTask(ana, { remindAt });

    for (const delayMs of [0, HOUR_MS, 100 * DAY_MS]) await runJob(remindAt + delayMs);

    expect(await listReminders()).toMatchObject([{ targetType: 'task', targetId: id, subject: 'Call the bank' }]);
  });

  test('is sent once by concurrent runs', async () => {
    await addPersonalTask(ana, { remindAt });

    await Promise.all(Array.from({ length: 4 }, () => runJob(remindAt)));

    expect(await listReminders()).toHaveLength(1);
  });

  test('is sent after a week of downtime', async () => {
    await addPersonalTask(ana, { remindAt });

    await runJob(remindAt + 7 * DAY_MS);

    expect(await listReminders()).toHaveLength(1);
  });

  test('is sent again at a new time', async () => {
    const id = await addPersonalTask(ana, { remindAt });
    await runJob(remindAt);
    await ana.runCommand('task.update', { id, remindAt: remindAt + DAY_MS });

    await runJob(remindAt + DAY_MS);

    expect(await listReminders()).toHaveLength(2);
  });

  test.each([
    ['moved to a later time', 'task.update', { remindAt: remindAt + DAY_MS }],
    ['finished', 'task.update', { column: 'Done' }],
    ['deleted', 'task.delete', {}],
  ])('is not sent if the task was %s', async (_name, type, fields) => {
    const id = await addPersonalTask(ana, { remindAt });
    await ana.runCommand(type, { id, ...fields });

    await runJob(remindAt);

    expect(await listReminders()).toEqual([]);
  });

  test('is not sent to a user who muted reminders', async () => {
    await updateProfile({ mutedTopics: ['reminders'] });
    await addPersonalTask(ana, { remindAt });

    await runJob(remindAt);

    expect(await listReminders()).toEqual([]);
  });

  test('goes to the assignee of a project task and not to its creator', async () => {
    const studio = await createStudio(server);
    await addOpenTask(studio, { remindAt, assigneeIds: [studio.team.memberIds.Mia] });

    await runJob(remindAt);

    expect(await listReminders(studio.manager)).toHaveLength(1);
    expect(await listReminders(studio.member)).toEqual([]);
  });

  test('is no longer a candidate once sent', async () => {
    const id = await addPersonalTask(ana, { remindAt });

    await runJob(remindAt);

    expect(await listCandidateIds(listTaskCandidates, remindAt)).not.toContain(id);
  });

  describe('that fails', () => {
    beforeEach(async () => {
      await addPersonalTask(ana, { title: 'Failing', remindAt: remindAt - 1 });
      await addPersonalTask(ana, { title: 'Working', remindAt });
      await server.queryRows("alter table notifications add constraint failing check (subject <> 'Failing') not valid");
      await runJob(remindAt);
      await server.queryRows('alter table notifications drop constraint failing');
    });

    test('does not stop the others', async () => {
      expect(await listReminders()).toMatchObject([{ subject: 'Working' }]);
    });

    test('is retried by the next run', async () => {
      await runJob(remindAt);

      expect((await listReminders()).map(({ subject }) => subject)).toEqual(['Working', 'Failing']);
    });
  });
});

describe('the reminder of a debt due on 10 March', () => {
  const listReminders = (user = ana) => listNotifications(user, 'debtDue');
  const terms = { amount: 10_000, dueAt: '2099-03-10' };
  let debtId;

  beforeEach(async () => {
    debtId = await createDebt(ana, terms);
  });

  test('is sent once, with the remaining amount', async () => {
    await addDebtPayment(ana, debtId, 4_000);

    await runJob('2099-03-10T00:00Z');
    await runJob('2099-03-11T00:00Z');

    expect(await listReminders()).toMatchObject([{ targetType: 'debt', targetId: debtId, amount: 6_000 }]);
  });

  test.each([
    ['Asia/Tokyo', '2099-03-09T15:00Z'],
    ['Pacific/Honolulu', '2099-03-10T10:00Z'],
  ])('is sent when that date begins in %s', async (timeZone, midnight) => {
    await updateProfile({ timeZone });

    await runJob(Date.parse(midnight) - 1);
    expect(await listReminders()).toEqual([]);

    await runJob(midnight);
    expect(await listReminders()).toHaveLength(1);
  });

  test('reaches each party in their own time zone', async () => {
    const [lender, borrower] = await Promise.all(['Ben', 'Cleo'].map(server.signUp));
    await borrower.runCommand('user.update', { id: borrower.id, timeZone: 'Pacific/Honolulu' });
    await createSignedDebt(lender, borrower, terms);

    await runJob('2099-03-10T00:00Z');
    await runJob('2099-03-10T10:00Z');

    expect(await listReminders(lender)).toMatchObject([{ createdAt: Date.parse('2099-03-10T00:00Z') }]);
    expect(await listReminders(borrower)).toMatchObject([{ createdAt: Date.parse('2099-03-10T10:00Z') }]);
  });

  test('is not sent while the debt awaits a signature', async () => {
    const ben = await server.signUp('Ben');
    await createSentDebt(ana, ben, terms);

    await runJob('2099-03-10T00:00Z');

    expect(await listReminders(ben)).toEqual([]);
  });

  test('is not sent if the debt is settled', async () => {
    await addDebtPayment(ana, debtId, 10_000);

    await runJob('2099-03-10T00:00Z');

    expect(await listReminders()).toEqual([]);
  });

  test('is no longer a candidate once sent', async () => {
    await runJob('2099-03-10T00:00Z');

    expect(await listCandidateIds(listDebtCandidates, '2099-03-10T00:01Z')).not.toContain(debtId);
  });
});

describe('the reminder of a card bill due on 10 March', () => {
  const listReminders = () => listNotifications(ana, 'cardBillDue');
  let accountId;

  const addTransaction = (kind, amount, date) =>
    ana.runCommand('transaction.create', { id: randomUUID(), accountId, kind, amount, date });

  beforeEach(async () => {
    accountId = randomUUID();
    await ana.runCommand('account.create', {
      id: accountId,
      name: 'Travel card',
      type: 'credit',
      currency: 'USD',
      statementDay: 15,
      dueDay: 10,
    });
    await addTransaction('expense', 50_000, '2099-02-01');
  });

  test('is sent once, with the amount due', async () => {
    await addTransaction('expense', 60_000, '2099-02-20');

    await runJob('2099-03-07T00:00Z');
    await runJob('2099-03-08T00:00Z');

    expect(await listReminders()).toMatchObject([{ targetId: accountId, subject: 'Travel card', amount: 50_000 }]);
  });

  test.each([
    ['Asia/Tokyo', '2099-03-06T15:00Z'],
    ['Pacific/Honolulu', '2099-03-07T10:00Z'],
  ])('is sent when 7 March begins in %s', async (timeZone, midnight) => {
    await updateProfile({ timeZone });

    await runJob(Date.parse(midnight) - 1);
    expect(await listReminders()).toEqual([]);

    await runJob(midnight);
    expect(await listReminders()).toHaveLength(1);
  });

  test('is sent after downtime that outlasts the due date', async () => {
    await runJob('2099-03-12T00:00Z');

    expect(await listReminders()).toHaveLength(1);
  });

  test('is not sent if the card was added after the due date', async () => {
    await server.queryRows('update accounts set created_at = $1 where id = $2', [Date.parse('2099-03-11'), accountId]);

    await runJob('2099-03-12T00:00Z');

    expect(await listReminders()).toEqual([]);
  });

  test('is not sent if the bill is paid', async () => {
    await addTransaction('income', 50_000, '2099-03-01');

    await runJob('2099-03-07T00:00Z');

    expect(await listReminders()).toEqual([]);
  });

  test('is sent if a backdated expense reopens a paid bill', async () => {
    await addTransaction('income', 50_000, '2099-03-01');
    await runJob('2099-03-07T00:00Z');
    await addTransaction('expense', 2_000, '2099-02-10');

    await runJob('2099-03-07T00:01Z');

    expect(await listReminders()).toMatchObject([{ amount: 2_000 }]);
  });

  test("is followed by the next month's reminder", async () => {
    await runJob('2099-03-07T00:00Z');

    await runJob('2099-04-07T00:00Z');

    expect(await listReminders()).toHaveLength(2);
  });

  test("is not checked again on the same day while the owner's records are unchanged", async () => {
    await runJob('2099-03-01T00:00Z');

    expect(await listCandidateIds(listCardBillCandidates, '2099-03-01T23:59Z')).not.toContain(accountId);
  });
});
