import { randomUUID } from 'node:crypto';
import { addExpense, buildExpense, createGroup } from '@/test/support/groups';
import { startTestServer } from '@/test/support/testServer';

let server, ana, ben, outsider;
beforeAll(async () => {
  server = await startTestServer();
  [ana, ben, outsider] = await Promise.all(['Ana', 'Ben', 'Olga'].map(server.signUp));
});
afterAll(() => server.stop());

const toCreateMutation = (input) => ({ id: randomUUID(), type: 'expense.create', input });

test("an expense reaches another member's feed with its shares", async () => {
  const group = await createGroup(ana, [ben, 'Cleo']);
  const expenseId = await addExpense(ana, group, { amount: 10_000, date: '2026-08-01' });

  const expense = (await ben.pullView()).get('expense', expenseId);

  expect(expense.date).toBe('2026-08-01');
  expect(expense.shares.map(({ amount }) => amount)).toEqual([3334, 3333, 3333]);
});

test('an amount beyond 32 bits survives a sync', async () => {
  const group = await createGroup(ana, [], { currency: 'COP' });
  const expenseId = await addExpense(ana, group, { amount: 21_439_072_000 });

  expect((await ana.pullView()).get('expense', expenseId).amount).toBe(21_439_072_000);
});

test('a mutation sent five times at once applies once', async () => {
  const group = await createGroup(ana, [ben]);
  const mutation = toCreateMutation(buildExpense(group, { amount: 500 }));

  const replies = await Promise.all(Array.from({ length: 5 }, () => ana.pushMutations([mutation])));

  expect(replies.flat().map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect((await ana.pullView()).get('team', group.id).sequence).toBe(1);
});

test('a refusal in the middle of a batch undoes only that mutation', async () => {
  const group = await createGroup(ana, [ben]);
  const invalid = buildExpense(group, { amount: 200, splitMode: 'percent', split: { Ana: 50, Ben: 40 } });

  const results = await ana.pushMutations(
    [buildExpense(group, { amount: 100 }), invalid, buildExpense(group, { amount: 300 })].map(toCreateMutation)
  );

  expect(results.map(({ status, message }) => [status, message])).toEqual([
    [200, undefined],
    [422, 'Percents must total 100'],
    [200, undefined],
  ]);
  expect((await ben.pullView()).list('expense', 'teamId', group.id)).toHaveLength(2);
});

test('an outsider receives nothing of a group', async () => {
  const group = await createGroup(ana, [ben]);
  await addExpense(ana, group, { amount: 100 });

  expect(JSON.stringify(await outsider.pullPage(0))).not.toContain(group.id);
});

test("an outsider cannot read the history of a group's expense", async () => {
  const expenseId = await addExpense(ana, await createGroup(ana), { amount: 100 });
  await ana.runCommand('expense.update', { id: expenseId, note: 'Private' });

  expect((await outsider.sendRequest(`/activity?entityId=${expenseId}`)).status).toBe(403);
  expect((await ana.requestJson(`/activity?entityId=${expenseId}`)).records).toHaveLength(1);
});

test("an outsider cannot change a group's expense", async () => {
  const expenseId = await addExpense(ana, await createGroup(ana), { amount: 100 });

  expect(await outsider.tryCommand('expense.update', { id: expenseId, note: 'Mine' })).toMatchObject({
    status: 403,
    message: 'Not allowed',
  });
});

test("reusing the id of another group's expense does not overwrite it", async () => {
  const expenseId = await addExpense(ana, await createGroup(ana), { amount: 100 });

  const result = await outsider.tryCommand(
    'expense.create',
    buildExpense(await createGroup(outsider), { id: expenseId, amount: 999 })
  );

  expect(result.status).toBe(409);
  expect((await ana.pullView()).get('expense', expenseId).amount).toBe(100);
});

test('a feed longer than one page arrives whole', async () => {
  const user = await server.signUp('Pia');
  const group = await createGroup(user);
  for (let batchIndex = 0; batchIndex < 5; batchIndex++) {
    await user.pushMutations(Array.from({ length: 500 }, () => toCreateMutation(buildExpense(group, { amount: 1 }))));
  }

  expect((await user.pullPage(0)).hasMore).toBe(true);
  expect((await user.pullView()).listAll('expense')).toHaveLength(2500);
});

test('a pull with nothing new returns the same cursor', async () => {
  const user = await server.signUp('Quinn');
  const { timestamp } = await user.pullPage(0);

  expect(await user.pullPage(timestamp)).toMatchObject({ changes: [], timestamp, hasMore: false });
});

test('marking 200 older notifications as read does not displace a newer one from the pull', async () => {
  const user = await server.signUp('Rita');
  const group = await createGroup(ana, [user]);
  await ana.pushMutations(Array.from({ length: 201 }, () => toCreateMutation(buildExpense(group, { amount: 100 }))));
  const rows = await server.queryRows('select id from notifications where user_id = $1 order by created_at desc', [
    user.id,
  ]);
  const [newestId, ...olderIds] = rows.map(({ id }) => id);

  await user.runCommand('notification.markRead', { ids: olderIds });

  expect((await user.pullView()).get('notification', newestId)).toMatchObject({ read: false });
});
