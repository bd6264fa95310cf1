import { getDefaultCategoryId } from '@/core/categories/defaults';
import { buildExpense, buildMoney, createGroup } from '@/test/support/groups';
import { createGroupScenario } from '@/test/support/groupScenario';
import { getLedgerEntries, groupSpendingByMonth } from './ledger';

describe('splitting', () => {
  test.each([
    ['equally', { amount: 10_000 }, [3334, 3333, 3333]],
    ['by exact amounts', { amount: 1000, splitMode: 'exact', split: { A: 100, B: 900 } }, [100, 900]],
    ['by percent', { amount: 1001, splitMode: 'percent', split: { A: 50, B: 25.5, C: 24.5 } }, [501, 255, 245]],
    ['by weights', { amount: 1000, splitMode: 'weights', split: { A: 2, B: 1 } }, [667, 333]],
    ['in list order, whatever the input order', { amount: 100, split: ['C', 'B', 'A'] }, [34, 33, 33]],
    [
      'a foreign amount at a rate',
      { amount: 3000, currency: 'USD', rate: '0.9155', splitMode: 'exact', split: { A: 1000, B: 1000, C: 1000 } },
      [916, 916, 915],
    ],
    [
      'a foreign amount by what was charged',
      { amount: 15_000, currency: 'JPY', chargedAmount: 9347, split: ['A', 'B'] },
      [4674, 4673],
    ],
  ])('splits %s', async (_description, fields, expectedShares) => {
    const scenario = await createGroupScenario(undefined, { currency: 'EUR' });
    expect(scenario.getShares(await scenario.addExpense(fields))).toEqual(expectedShares);
  });

  test.each([
    [{ amount: 1000, splitMode: 'exact', split: { A: 500, B: 501 } }, '0.01 over'],
    [{ amount: 1000, splitMode: 'exact', split: { A: 500, B: 400 } }, '1.00 left'],
    [{ amount: 1000, splitMode: 'percent', split: { A: 50, B: 40 } }, 'Percents must total 100'],
    [{ amount: 1000, splitMode: 'weights', split: { A: 0 } }, 'Give at least one person a weight'],
    [{ amount: 1000, split: [] }, 'Choose at least one person'],
    [{ amount: 1000, split: ['A', 'A'] }, 'A person can be in the split only once'],
    [{ amount: 1000, paidBy: { A: 300, B: 600 } }, 'The amounts paid must match the total: 1.00 left'],
    [{ amount: 10_000, currency: 'USD' }, 'Enter the rate from USD to EUR, or the amount charged'],
    [{ amount: 1, currency: 'USD', rate: '0.001' }, 'At this rate the amount is zero in EUR'],
  ])('refuses %j with %j', async (fields, message) => {
    const { users, group } = await createGroupScenario(undefined, { currency: 'EUR' });
    expect(await users.A.tryCommand('expense.create', buildExpense(group, fields))).toMatchObject({
      status: 422,
      message,
    });
  });

  test('keeps both amounts of a foreign expense', async () => {
    const scenario = await createGroupScenario(undefined, { currency: 'EUR' });
    const id = await scenario.addExpense({ amount: 15_000, currency: 'JPY', chargedAmount: 9347 });
    expect(scenario.view.get('expense', id)).toMatchObject({ amount: 15_000, currency: 'JPY', groupAmount: 9347 });
  });

  test('several payers make one expense', async () => {
    const scenario = await createGroupScenario(['A', 'B']);
    await scenario.addExpense({ amount: 7000, paidBy: { A: 500, B: 6500 } });
    expect(scenario.getPlan()).toEqual([['A', 'B', 3000]]);
  });

  test('a payer of exactly their share of a foreign expense owes nothing', async () => {
    const scenario = await createGroupScenario(undefined, { currency: 'EUR' });
    await scenario.addExpense({
      amount: 60_000,
      currency: 'JPY',
      chargedAmount: 37_391,
      paidBy: { A: 40_000, B: 20_000 },
    });
    expect(scenario.getBalances()).toEqual({ A: 12_463, C: -12_463 });
  });

  test('a refund reduces debts and group spending', async () => {
    const scenario = await createGroupScenario();
    await scenario.addExpense({ amount: 30_000, date: '2026-08-01' });
    await scenario.addExpense({ amount: 10_000, date: '2026-08-31', isRefund: true });
    expect(scenario.getBalances()).toEqual({ A: 13_334, B: -6667, C: -6667 });
    expect([...scenario.view.project(groupSpendingByMonth, scenario.group.id)]).toEqual([['2026-08', 20_000]]);
  });
});

describe('ids from another group', () => {
  test('a member of another group is refused', async () => {
    const { users, group } = await createGroupScenario();
    const otherGroup = await createGroup(users.A, ['Z']);
    expect(
      (await users.A.tryCommand('expense.create', { ...buildExpense(otherGroup, { amount: 100 }), teamId: group.id }))
        .status
    ).toBe(403);
  });

  test('a personal category is refused', async () => {
    const { users, group } = await createGroupScenario();
    const categoryId = getDefaultCategoryId({ kind: 'user', id: users.A.id }, 'Rent');
    expect((await users.A.tryCommand('expense.create', buildExpense(group, { amount: 100, categoryId }))).status).toBe(
      403
    );
  });
});

describe('deleting', () => {
  test('a deleted expense leaves the balances', async () => {
    const scenario = await createGroupScenario();
    await scenario.users.A.runCommand('expense.delete', { id: await scenario.addExpense({ amount: 900 }) });
    expect(scenario.getBalances()).toEqual({});
  });

  test('a restored expense counts again', async () => {
    const scenario = await createGroupScenario();
    const id = await scenario.addExpense({ amount: 900 });
    await scenario.users.A.runCommand('expense.delete', { id });
    await scenario.users.A.runCommand('expense.restore', { id });
    expect(scenario.getBalances()).toEqual({ A: 600, B: -300, C: -300 });
  });

  test('a delete wins over a later edit, and the editor is told', async () => {
    const { users, addExpense } = await createGroupScenario();
    const id = await addExpense({ amount: 900 });
    await users.A.runCommand('expense.delete', { id });
    expect(await users.B.tryCommand('expense.update', { id, note: 'Late' })).toMatchObject({
      status: 409,
      message: expect.stringContaining('was deleted'),
    });
  });
});

test('of two concurrent money edits one whole version wins, and the other is in the history', async () => {
  const { server, view, users, group, addExpense, getShares } = await createGroupScenario(['A', 'B']);
  const id = await addExpense({ amount: 9000 });
  const now = server.getTime();

  await users.A.runCommand(
    'expense.update',
    { id, money: buildMoney(group, { amount: 12_000 }) },
    { stamps: { money: now - 10 }, base: { money: 0 } }
  );
  await users.B.runCommand(
    'expense.update',
    { id, money: buildMoney(group, { amount: 9000, splitMode: 'exact', split: { A: 3000, B: 6000 } }) },
    { stamps: { money: now - 20 }, base: { money: 0 } }
  );

  expect(getShares(id)).toEqual([6000, 6000]);
  const conflict = view.list('activity', 'entityId', id).find(({ action }) => action === 'conflict');
  expect(conflict.before.shares.map(({ amount }) => amount)).toEqual([3000, 6000]);
});

test('the ledger lists expenses and payments newest first', async () => {
  const scenario = await createGroupScenario();
  await scenario.addExpense({ amount: 100, date: '2026-03-02' });
  await scenario.addExpense({ amount: 100, date: '2026-03-04' });
  for (const date of ['2026-03-01', '2026-03-05', '2026-03-03']) await scenario.recordPayment('B', 'A', 10, { date });

  const days = Array.from(getLedgerEntries(scenario.view, scenario.group.id), ({ date }) => date.slice(-1));

  expect(days).toEqual(['5', '4', '3', '2', '1']);
});
