import { createAccount } from '@/test/support/accounts';
import { addContribution, createGoal } from '@/test/support/goals';
import { startTestServer } from '@/test/support/testServer';

let server, user, goalId, contributionId;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.signUp('Ana');
  goalId = await createGoal(user, { target: 21_439_072_000, deadline: '2027-06-01' });
  contributionId = await addContribution(user, goalId, { amount: 25_000, accountId: await createAccount(user) });
});
afterAll(() => server.stop());

test('a goal and its contribution survive a sync', async () => {
  const view = await user.pullView();

  expect(view.get('goal', goalId)).toMatchObject({ target: 21_439_072_000, deadline: '2027-06-01' });
  expect(view.get('contribution', contributionId)).toMatchObject({ goalId, amount: 25_000 });
});

test("deleting a contribution's transaction deletes the contribution", async () => {
  const { transactionId } = (await user.pullView()).get('contribution', contributionId);

  await user.runCommand('transaction.delete', { id: transactionId });

  expect((await user.pullView()).listAll('contribution')).toEqual([]);
});

test('deleting a goal deletes its contributions and their transactions', async () => {
  await user.runCommand('goal.delete', { id: goalId });

  const view = await user.pullView();
  expect(['goal', 'contribution', 'transaction'].flatMap(view.listAll)).toEqual([]);
});
