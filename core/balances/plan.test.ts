import { groupSpendingByMonth } from '@/core/expenses/ledger';
import { buildMoney } from '@/test/support/groups';
import { createGroupScenario } from '@/test/support/groupScenario';
import { explainBalance } from './explainBalance';

describe('with balances A +80, B +70, C −40, D −50, E −60', () => {
  let scenario, expenseId;
  beforeEach(async () => {
    scenario = await createGroupScenario(['A', 'B', 'C', 'D', 'E']);
    expenseId = await scenario.addExpense({
      amount: 150,
      paidBy: { A: 80, B: 70 },
      splitMode: 'exact',
      split: { C: 40, D: 50, E: 60 },
    });
  });

  test('the plan matches the largest debtor with the largest creditor', () => {
    expect(scenario.getPlan()).toEqual([
      ['E', 'A', 60],
      ['D', 'B', 50],
      ['C', 'A', 20],
      ['C', 'B', 20],
    ]);
  });

  test('paying one line leaves the other three', async () => {
    await scenario.recordPayment('C', 'A', 20);
    expect(scenario.getPlan()).toEqual([
      ['E', 'A', 60],
      ['D', 'B', 50],
      ['C', 'B', 20],
    ]);
  });

  test('editing a note does not start a new plan', async () => {
    await scenario.recordPayment('C', 'A', 20);
    const expectedPlan = scenario.getPlan();
    await scenario.users.A.runCommand('expense.update', { id: expenseId, note: 'Renamed' });
    expect(scenario.getPlan()).toEqual(expectedPlan);
  });

  test('a payment that fits no line starts a new plan', async () => {
    await scenario.recordPayment('D', 'A', 50);
    expect(scenario.getPlan()).toEqual([
      ['E', 'B', 60],
      ['C', 'A', 30],
      ['C', 'B', 10],
    ]);
  });
});

test('the explanation gives the shares and the direct debts behind a simplified plan', async () => {
  const { view, group, addExpense, getPlan } = await createGroupScenario();
  await addExpense({ amount: 60 });
  await addExpense({ amount: 120, paidBy: 'B', split: ['B', 'C'] });

  const { shareTotal, directDebts } = explainBalance(view, group.id, group.memberIds.C);

  expect(getPlan()).toEqual([
    ['C', 'A', 40],
    ['C', 'B', 40],
  ]);
  expect(shareTotal).toBe(80);
  expect([...directDebts]).toEqual([
    [group.memberIds.A, 20],
    [group.memberIds.B, 60],
  ]);
});

describe('after A paid 90 for three and was repaid', () => {
  let scenario, id;
  beforeEach(async () => {
    scenario = await createGroupScenario();
    id = await scenario.addExpense({ amount: 90 });
    await scenario.recordPayment('B', 'A', 30);
    await scenario.recordPayment('C', 'A', 30);
  });

  test.each([
    [120, -10],
    [60, 10],
  ])('editing it to %d leaves each at %d and tells them', async (amount, expectedBalance) => {
    await scenario.users.A.runCommand('expense.update', { id, money: buildMoney(scenario.group, { amount }) });
    expect(scenario.getBalances()).toMatchObject({ B: expectedBalance, C: expectedBalance });
    for (const name of ['B', 'C']) expect(scenario.listNotificationTypes(name)).toContain('expenseChanged');
  });

  test('deleting it leaves each owed 30 and tells them', async () => {
    await scenario.users.A.runCommand('expense.delete', { id });
    expect(scenario.getBalances()).toEqual({ A: -60, B: 30, C: 30 });
    for (const name of ['B', 'C']) expect(scenario.listNotificationTypes(name)).toContain('expenseDeleted');
  });
});

test('a repayment is not group spending', async () => {
  const scenario = await createGroupScenario(['A', 'B']);
  await scenario.addExpense({ amount: 20 });
  await scenario.recordPayment('B', 'A', 10);
  expect([...scenario.view.project(groupSpendingByMonth, scenario.group.id).values()]).toEqual([20]);
});
