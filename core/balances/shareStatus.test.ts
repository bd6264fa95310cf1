import { createGroupScenario } from '@/test/support/groupScenario';
import { getPaymentPlan } from './plan';
import { getUnclaimedAmount, suggestSharePayment } from './suggestPayment';

let scenario;
beforeEach(async () => {
  scenario = await createGroupScenario();
});

function suggestPayment(expenseId, name) {
  const { toId, amount } = suggestSharePayment(
    scenario.view,
    scenario.view.get('expense', expenseId),
    scenario.group.memberIds[name]
  );
  return [scenario.getName(toId), amount];
}

test('simplified payments mark every underlying share paid', async () => {
  const first = await scenario.addExpense({ amount: 50, splitMode: 'exact', split: { B: 30, C: 20 } });
  const second = await scenario.addExpense({ amount: 10, paidBy: 'B', split: ['C'] });
  await scenario.recordPayment('B', 'A', 20);
  await scenario.recordPayment('C', 'A', 30);

  expect(scenario.getBalances()).toEqual({});
  expect([
    scenario.getShareStatus(first, 'B'),
    scenario.getShareStatus(first, 'C'),
    scenario.getShareStatus(second, 'C'),
  ]).toEqual(['paid', 'paid', 'paid']);
});

test.each([
  ['recordPayment', 'paid', -300],
  ['claimPayment', 'claimed', -310],
])('%s for the internet share makes only that share %s', async (method, expectedStatus, expectedBalance) => {
  const rent = await scenario.addExpense({ amount: 900 });
  const internet = await scenario.addExpense({ amount: 30 });
  await scenario[method]('B', 'A', 10, { expenseId: internet });

  expect([scenario.getShareStatus(rent, 'B'), scenario.getShareStatus(internet, 'B')]).toEqual([
    'unpaid',
    expectedStatus,
  ]);
  expect(scenario.getBalances().B).toBe(expectedBalance);
});

test('a new expense with an earlier date does not reopen a paid share', async () => {
  const paidId = await scenario.addExpense({ amount: 90, date: '2026-05-10' });
  await scenario.recordPayment('B', 'A', 30);
  const newId = await scenario.addExpense({ amount: 60, date: '2026-05-01' });

  expect([scenario.getShareStatus(paidId, 'B'), scenario.getShareStatus(newId, 'B')]).toEqual(['paid', 'unpaid']);
});

test('a partial claim leaves the debt, and the next payment offers the rest', async () => {
  const id = await scenario.addExpense({ amount: 10_000 });
  await scenario.claimPayment('B', 'A', 2000);

  const [line] = getPaymentPlan(scenario.view, scenario.group.id);

  expect(line.amount).toBe(3333);
  expect(getUnclaimedAmount(scenario.view, line)).toBe(1333);
  expect(suggestPayment(id, 'B')).toEqual(['A', 1333]);
});

test('"Mark paid" offers no more than the member owes overall', async () => {
  const id = await scenario.addExpense({ amount: 90 });
  await scenario.addExpense({ amount: 20, paidBy: 'B', split: ['A'] });
  expect(suggestPayment(id, 'B')).toEqual(['A', 10]);
});

test('"Mark paid" offers the creditor in the plan if the payer is no longer owed', async () => {
  const id = await scenario.addExpense({ amount: 30, split: ['B'] });
  await scenario.addExpense({ amount: 30, paidBy: 'C', split: ['A'] });
  expect(suggestPayment(id, 'B')).toEqual(['C', 30]);
});
