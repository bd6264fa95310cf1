import fc from 'fast-check';
import { getAccountBalance } from '@/core/accounts/balances';
import { computeNetWorth } from '@/core/accounts/netWorth';
import { LIMITS } from '@/core/limits';
import { createAccount } from '@/test/support/accounts';
import { addContribution, buildContribution, createGoal } from '@/test/support/goals';
import { MemoryServer } from '@/test/support/memoryServer';
import { computeGoalProgress, savedAmountsByGoal } from './progress';

let server, user, goalId;
beforeEach(async () => {
  server = new MemoryServer();
  user = await server.signUp('Ana');
  goalId = await createGoal(user, { target: 100_000 });
});

const getProgress = () =>
  computeGoalProgress(100_000, server.view.project(savedAmountsByGoal, user.id).get(goalId) ?? 0);
const getBalance = (accountId) => getAccountBalance(server.view, server.view.get('account', accountId));

describe('progress', () => {
  test('250 and 150 toward 1,000 are 40% with 600 remaining', async () => {
    await addContribution(user, goalId, { amount: 25_000 });
    await addContribution(user, goalId, { amount: 15_000 });

    expect(getProgress()).toEqual({ savedAmount: 40_000, remainingAmount: 60_000, percent: 40, isReached: false });
  });

  test('a reached goal accepts further contributions and stays at 100%', async () => {
    await addContribution(user, goalId, { amount: 100_000 });
    await addContribution(user, goalId, { amount: 5_000 });

    expect(getProgress()).toEqual({ savedAmount: 105_000, remainingAmount: 0, percent: 100, isReached: true });
  });

  test('a goal that lacks one minor unit is below 100%', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: LIMITS.amountMinorUnits }), (target) => {
        expect(computeGoalProgress(target, target - 1).percent).toBeLessThan(100);
      })
    );
  });
});

describe('a contribution that debits an account', () => {
  let accountId, contributionId;
  beforeEach(async () => {
    accountId = await createAccount(user, { openingBalance: 50_000 });
    contributionId = await addContribution(user, goalId, { amount: 20_000, accountId });
  });

  const getTransactionId = () => server.view.get('contribution', contributionId).transactionId;

  test('lowers the balance through a linked goal transaction', () => {
    expect(getBalance(accountId)).toBe(30_000);
    expect(server.view.get('transaction', getTransactionId())).toMatchObject({
      purpose: 'goal',
      linkedId: contributionId,
    });
  });

  test('leaves net worth unchanged', () => {
    expect(computeNetWorth(server.view, user.id)).toMatchObject([{ currency: 'USD', total: 50_000 }]);
  });

  test('restores the balance when it is deleted', async () => {
    await user.runCommand('contribution.delete', { id: contributionId });

    expect(getBalance(accountId)).toBe(50_000);
  });

  test('is deleted with its transaction', async () => {
    await user.runCommand('transaction.delete', { id: getTransactionId() });

    expect(server.view.listAll('contribution')).toEqual([]);
  });

  test('is restored with its transaction', async () => {
    const id = getTransactionId();
    await user.runCommand('transaction.delete', { id });

    await user.runCommand('transaction.restore', { id });

    expect(getProgress().savedAmount).toBe(20_000);
  });

  test('is not restored once the goal has another currency', async () => {
    const id = getTransactionId();
    await user.runCommand('transaction.delete', { id });
    await user.runCommand('goal.update', { id: goalId, currency: 'JPY' });

    expect((await user.tryCommand('transaction.restore', { id })).status).toBe(409);
  });

  test('is deleted with its goal, which restores the balance', async () => {
    await user.runCommand('goal.delete', { id: goalId });

    expect(server.view.listAll('contribution')).toEqual([]);
    expect(getBalance(accountId)).toBe(50_000);
  });
});

describe('currencies', () => {
  test('an account in another currency requires the debited amount', async () => {
    const accountId = await createAccount(user, { currency: 'EUR' });

    expect((await user.tryCommand('contribution.create', buildContribution(goalId, { accountId }))).status).toBe(422);
  });

  test('the goal and the account each get their own amount', async () => {
    const accountId = await createAccount(user, { currency: 'EUR', openingBalance: 50_000 });

    await addContribution(user, goalId, { amount: 10_000, accountId, debitedAmount: 9_200 });

    expect([getProgress().savedAmount, getBalance(accountId)]).toEqual([10_000, 40_800]);
  });

  test("a contribution fixes the goal's currency", async () => {
    await addContribution(user, goalId);

    expect((await user.tryCommand('goal.update', { id: goalId, currency: 'EUR' })).status).toBe(409);
  });
});

test('renaming a goal keeps its deadline', async () => {
  const id = await createGoal(user, { deadline: '2027-06-01' });

  await user.runCommand('goal.update', { id, name: 'Winter trip' });

  expect(server.view.get('goal', id)).toMatchObject({ name: 'Winter trip', deadline: '2027-06-01' });
});

test("a user cannot contribute to another user's goal", async () => {
  const outsider = await server.signUp('Olga');

  expect((await outsider.tryCommand('contribution.create', buildContribution(goalId))).status).toBe(403);
});

test("a user cannot debit another user's account", async () => {
  const accountId = await createAccount(await server.signUp('Olga'));

  expect((await user.tryCommand('contribution.create', buildContribution(goalId, { accountId }))).status).toBe(403);
});
