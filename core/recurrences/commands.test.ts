import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getAccountBalance } from '@/core/accounts/balances';
import { addToDate } from '@/core/dates';
import { deriveId } from '@/core/ids';
import { createAccount } from '@/test/support/accounts';
import { addExpense, buildMoney } from '@/test/support/groups';
import { createGroupScenario } from '@/test/support/groupScenario';
import {
  addRepeatingExpense,
  addRepeatingTransaction,
  addRepeatingTransfer,
  listEntryDates,
  postUntil,
} from '@/test/support/recurrences';

const FIRST_DATE = '2026-07-31';

let scenario, server, view, users, group;

beforeEach(async () => {
  scenario = await createGroupScenario();
  ({ server, view, users, group } = scenario);
});

function getBalance(accountId) {
  return getAccountBalance(view, view.get('account', accountId));
}

describe('a repeating expense of member B', () => {
  let id;
  beforeEach(async () => {
    id = await addRepeatingExpense(users.B, group, { date: FIRST_DATE, paidBy: 'B' });
  });

  const postAsCreator = (today) => postUntil(server, users.B, id, today);
  const listDates = () => listEntryDates(view, 'expense', id);
  const findExpense = (date) => view.listAll('expense').find((expense) => expense.date === date);

  function buildTemplate(money) {
    return { type: 'expense', note: 'Rent', categoryId: null, money: buildMoney(group, { amount: 90_000, ...money }) };
  }

  async function pauseByRemoving(name) {
    await users.A.runCommand('membership.remove', { id: group.memberIds[name] });
    await postAsCreator('2026-08-31');
  }

  test("is posted even if another expense has taken the entry's id", async () => {
    await addExpense(users.C, group, { id: deriveId(id, '2026-08-31'), amount: 100 });
    await postAsCreator('2026-08-31');
    expect(listDates()).toEqual([FIRST_DATE, '2026-08-31']);
  });

  test('posts nothing before the next date', async () => {
    await postAsCreator('2026-08-30');
    expect(listDates()).toEqual([FIRST_DATE]);
  });

  test('posts the same split on the next date', async () => {
    await postAsCreator('2026-08-31');
    expect(scenario.getBalances()).toEqual({ A: -60_000, B: 120_000, C: -60_000 });
  });

  test('posts every missed date after downtime', async () => {
    await postAsCreator('2026-11-15');
    expect(listDates()).toEqual([FIRST_DATE, '2026-08-31', '2026-09-30', '2026-10-31']);
  });

  test('property: any sequence of runs posts each date once', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(100), { maxLength: 8 }), async (dayOffsets) => {
        id = await addRepeatingExpense(users.B, group, { date: FIRST_DATE });
        for (const dayOffset of [...dayOffsets, 100]) await postAsCreator(addToDate(FIRST_DATE, dayOffset, 'day'));
        expect(listDates()).toEqual([FIRST_DATE, '2026-08-31', '2026-09-30', '2026-10-31']);
      }),
      { numRuns: 30 }
    );
  });

  test('is paid from the account that paid the previous one', async () => {
    const accountId = await createAccount(users.B);
    await users.B.runCommand('link.save', { targetType: 'expense', targetId: findExpense(FIRST_DATE).id, accountId });
    await postAsCreator('2026-09-30');
    expect(getBalance(accountId)).toBe(-270_000);
  });

  test("applies another member's change to future dates only", async () => {
    await users.C.runCommand('recurrence.update', { id, template: buildTemplate({ amount: 99_000 }) });
    await postAsCreator('2026-08-31');
    expect([findExpense(FIRST_DATE).amount, findExpense('2026-08-31').amount]).toEqual([90_000, 99_000]);
  });

  test('posts nothing when it is changed', async () => {
    await users.B.runCommand('recurrence.update', { id, template: buildTemplate({ amount: 99_000 }) });
    expect(listDates()).toEqual([FIRST_DATE]);
  });

  test('follows a changed schedule', async () => {
    await users.B.runCommand('recurrence.update', { id, schedule: { frequency: 'weekly', nextDate: '2026-08-03' } });
    await postAsCreator('2026-08-10');
    expect(listDates()).toEqual([FIRST_DATE, '2026-08-03', '2026-08-10']);
  });

  test('refuses a template whose percents do not total 100', async () => {
    const template = buildTemplate({ splitMode: 'percent', split: { A: 50, B: 40 } });
    expect((await users.B.tryCommand('recurrence.update', { id, template })).message).toBe('Percents must total 100');
  });

  test("refuses a viewer's change", async () => {
    await users.A.runCommand('membership.setRole', { id: group.memberIds.C, role: 'viewer' });
    const schedule = { frequency: 'weekly', nextDate: '2026-08-03' };
    expect((await users.C.tryCommand('recurrence.update', { id, schedule })).status).toBe(403);
  });

  test('refuses a second recurrence of the same expense', async () => {
    const input = { id: randomUUID(), frequency: 'weekly', entryType: 'expense', entryId: findExpense(FIRST_DATE).id };
    expect((await users.B.tryCommand('recurrence.create', input)).status).toBe(409);
  });

  test.each([
    ['its creator', 'B', 200],
    ['a manager', 'A', 200],
    ['another member', 'C', 403],
  ])('stopping by %s (%s) has status %i', async (_description, name, expectedStatus) => {
    expect((await users[name].tryCommand('recurrence.delete', { id })).status).toBe(expectedStatus);
  });

  test('keeps its entries and posts no more once stopped', async () => {
    await users.B.runCommand('recurrence.delete', { id });
    await postAsCreator('2026-12-31');
    expect(listDates()).toEqual([FIRST_DATE]);
  });

  test.each([
    ['a participant', 'C', 'Someone in this split is no longer in the group'],
    ['its creator', 'B', 'The person who set this up can no longer add expenses'],
  ])('pauses when %s has left', async (_description, name, pauseReason) => {
    await pauseByRemoving(name);
    expect(view.get('recurrence', id)).toMatchObject({ pauseReason, nextDate: '2026-08-31' });
  });

  test('pauses when the group is archived', async () => {
    await users.A.runCommand('team.update', { id: group.id, archived: true });
    await postAsCreator('2026-08-31');
    expect(view.get('recurrence', id).pauseReason).toMatch(/archived/);
  });

  test.each(['A', 'B'])('notifies %s of a pause once', async (name) => {
    await pauseByRemoving('C');
    await postAsCreator('2026-09-30');
    expect(scenario.listNotificationTypes(name).filter((type) => type === 'recurrenceStopped')).toHaveLength(1);
  });

  test('refuses to resume while the cause remains', async () => {
    await pauseByRemoving('C');
    const { message } = await users.B.tryCommand('recurrence.resume', { id, fromDate: '2026-08-31' });
    expect(message).toBe('Someone in this split is no longer in the group');
  });

  test.each([
    ['posts', '2026-08-31', [FIRST_DATE, '2026-08-31', '2026-09-30']],
    ['skips', '2026-09-05', [FIRST_DATE, '2026-09-30']],
  ])('%s the missed date when resumed from %s', async (_description, fromDate, expectedDates) => {
    await pauseByRemoving('C');
    await users.B.runCommand('recurrence.update', { id, template: buildTemplate({ split: ['A', 'B'] }) });
    await users.B.runCommand('recurrence.resume', { id, fromDate });
    await postAsCreator('2026-09-30');
    expect(listDates()).toEqual(expectedDates);
  });

  test('passes to the member who resumes it after its creator has left', async () => {
    await pauseByRemoving('B');
    await users.C.runCommand('recurrence.update', { id, template: buildTemplate({ split: ['A', 'C'] }) });
    await users.C.runCommand('recurrence.resume', { id, fromDate: '2026-08-31' });
    expect(view.get('recurrence', id).createdBy).toBe(group.memberIds.C);
  });
});

describe('a repeating transaction', () => {
  let accountId, id;
  beforeEach(async () => {
    accountId = await createAccount(users.A);
    id = await addRepeatingTransaction(users.A, { accountId, kind: 'income', amount: 250_000, date: FIRST_DATE });
  });

  test('posts to its account', async () => {
    await postUntil(server, users.A, id, '2026-08-31');
    expect(getBalance(accountId)).toBe(500_000);
  });

  test('does not post a deleted entry again', async () => {
    await postUntil(server, users.A, id, '2026-08-31');
    const posted = view.listAll('transaction').find(({ date }) => date === '2026-08-31');
    await users.A.runCommand('transaction.delete', { id: posted.id });
    await postUntil(server, users.A, id, '2026-08-31');
    expect(listEntryDates(view, 'transaction', id)).toEqual([FIRST_DATE]);
  });

  test('pauses when its account is archived', async () => {
    await users.A.runCommand('account.update', { id: accountId, archived: true });
    await postUntil(server, users.A, id, '2026-08-31');
    expect(view.get('recurrence', id).pauseReason).toBe('The account Everyday is archived');
  });

  test("refuses a template that names another user's account", async () => {
    const template = { ...view.get('recurrence', id).template, accountId: await createAccount(users.B) };
    expect((await users.A.tryCommand('recurrence.update', { id, template })).status).toBe(403);
  });

  test('cannot be stopped by another user', async () => {
    expect((await users.B.tryCommand('recurrence.delete', { id })).status).toBe(403);
  });

  test('cannot be made from an adjustment', async () => {
    const creation = addRepeatingTransaction(users.A, { accountId, purpose: 'adjustment', date: FIRST_DATE });
    await expect(creation).rejects.toThrow('This kind of entry cannot repeat');
  });
});

test.each([
  ['one currency', 'USD', null, 40_000],
  ['two currencies', 'EUR', 18_000, 36_000],
])('a repeating transfer in %s posts both legs', async (_description, currency, receivedAmount, expectedBalance) => {
  const fromAccountId = await createAccount(users.A);
  const toAccountId = await createAccount(users.A, { currency });
  const id = await addRepeatingTransfer(users.A, { fromAccountId, toAccountId, receivedAmount, date: FIRST_DATE });
  await postUntil(server, users.A, id, '2026-08-31');
  expect([getBalance(fromAccountId), getBalance(toAccountId)]).toEqual([-40_000, expectedBalance]);
});
