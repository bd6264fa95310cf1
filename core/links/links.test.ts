import { randomUUID } from 'node:crypto';
import { getDefaultCategoryId } from '@/core/categories/defaults';
import { postDueEntries } from '@/core/recurrences/posting';
import {
  addTransaction,
  addTransfer,
  createAccount,
  getOwnCategoryId,
  listBalances,
  pullCashFlow,
  saveLink,
} from '@/test/support/accounts';
import { createGroupScenario } from '@/test/support/groupScenario';
import { findMatchingTransaction } from './matching';

let scenario, view, ana, ben, bankId;
beforeEach(async () => {
  scenario = await createGroupScenario(['Ana', 'Ben']);
  view = scenario.view;
  ({ Ana: ana, Ben: ben } = scenario.users);
  bankId = await createAccount(ana);
});

describe('100 on a card, split in half and repaid in cash', () => {
  let cardId, cashId;
  beforeEach(async () => {
    cardId = await createAccount(ana, { type: 'credit' });
    cashId = await createAccount(ana, { type: 'cash' });
    await saveLink(ana, 'expense', await scenario.addExpense({ amount: 10_000 }), cardId);
    await saveLink(ana, 'settlement', await scenario.recordPayment('Ben', 'Ana', 5000), cashId);
  });

  test('the card owes 100 and the cash holds 50', () => {
    expect(listBalances(view, cardId, cashId)).toEqual([-10_000, 5000]);
  });

  test('spending is 50 and income is zero', async () => {
    expect(await pullCashFlow(ana)).toEqual({ spending: 5000, income: 0 });
  });
});

test('a share of March that is repaid in April is spending of March only', async () => {
  const { users, addExpense, claimPayment, view: groupView } = await createGroupScenario(['A', 'B', 'C', 'D']);
  const accountId = await createAccount(users.A);
  await addExpense({ amount: 4000, paidBy: 'B', date: '2026-03-20' });
  await saveLink(users.A, 'settlement', await claimPayment('A', 'B', 1000, { date: '2026-04-02' }), accountId);

  expect((await pullCashFlow(users.A, '2026-03')).spending).toBe(1000);
  expect((await pullCashFlow(users.A, '2026-04')).spending).toBe(0);
  expect(groupView.listAll('transaction')).toMatchObject([{ kind: 'expense', amount: 1000, date: '2026-04-02' }]);
});

describe('link.save', () => {
  const trySaveLink = (user, targetId, accountId) =>
    user.tryCommand('link.save', { targetType: 'expense', targetId, accountId });

  test('each of two payers links only their own part', async () => {
    const benAccountId = await createAccount(ben);
    const expenseId = await scenario.addExpense({ amount: 7000, paidBy: { Ana: 500, Ben: 6500 } });
    await saveLink(ana, 'expense', expenseId, bankId);
    await saveLink(ben, 'expense', expenseId, benAccountId);
    expect(listBalances(view, bankId, benAccountId)).toEqual([-500, -6500]);
  });

  test('a shared refund comes into the account', async () => {
    await saveLink(ana, 'expense', await scenario.addExpense({ amount: 3000, isRefund: true }), bankId);
    expect(listBalances(view, bankId)).toEqual([3000]);
  });

  test('saving again moves the one transaction', async () => {
    const cardId = await createAccount(ana, { type: 'credit' });
    const expenseId = await scenario.addExpense({ amount: 1000 });
    await saveLink(ana, 'expense', expenseId, bankId);
    await saveLink(ana, 'expense', expenseId, cardId);
    expect(listBalances(view, bankId, cardId)).toEqual([0, -1000]);
  });

  test('saving again keeps an amount corrected to match the bank', async () => {
    const expenseId = await scenario.addExpense({ amount: 1000 });
    await ana.runCommand('transaction.update', { id: await saveLink(ana, 'expense', expenseId, bankId), amount: 1030 });
    await saveLink(ana, 'expense', expenseId, bankId);
    expect(listBalances(view, bankId)).toEqual([-1030]);
  });

  test('the transaction takes the personal category of the same name', async () => {
    const categoryId = getDefaultCategoryId({ kind: 'team', id: scenario.group.id }, 'Rent');
    const id = await saveLink(ana, 'expense', await scenario.addExpense({ amount: 1000, categoryId }), bankId);
    expect(view.get('transaction', id).categoryId).toBe(getOwnCategoryId(ana, 'Rent'));
  });

  test.each([
    ['JPY', null, -15_000],
    ['USD', null, -9347],
    ['GBP', 7500, -7500],
  ])(
    'JPY 15,000 charged as USD 93.47, from a %s account with amount %s, changes it by %i',
    async (currency, amount, expectedBalance) => {
      const accountId = await createAccount(ana, { currency });
      const expenseId = await scenario.addExpense({ amount: 15_000, currency: 'JPY', chargedAmount: 9347 });
      await saveLink(ana, 'expense', expenseId, accountId, amount);
      expect(listBalances(view, accountId)).toEqual([expectedBalance]);
    }
  );

  test('an account in another currency needs the charged amount', async () => {
    const result = await trySaveLink(
      ana,
      await scenario.addExpense({ amount: 1000 }),
      await createAccount(ana, { currency: 'EUR' })
    );
    expect(result.message).toBe('Enter the amount in EUR');
  });

  test('a member who did not pay is refused', async () => {
    expect((await trySaveLink(ana, await scenario.addExpense({ amount: 1000, paidBy: 'Ben' }), bankId)).status).toBe(
      409
    );
  });

  test('a user outside the group is refused', async () => {
    const outsider = await scenario.server.signUp('Olga');
    expect(
      (await trySaveLink(outsider, await scenario.addExpense({ amount: 1000 }), await createAccount(outsider))).status
    ).toBe(403);
  });

  test("another member's account is refused", async () => {
    expect((await trySaveLink(ben, await scenario.addExpense({ amount: 1000, paidBy: 'Ben' }), bankId)).status).toBe(
      403
    );
  });

  test("nothing reaches another member's feed", async () => {
    const expenseId = await scenario.addExpense({ amount: 1000 });
    const { timestamp } = await ben.pullPage(0);
    await saveLink(ana, 'expense', expenseId, bankId);
    expect((await ben.pullPage(timestamp)).changes).toEqual([]);
  });
});

describe('link.attach', () => {
  let targetId;
  beforeEach(async () => {
    targetId = await scenario.addExpense({ amount: 1000 });
  });
  const tryAttach = (id) => ana.tryCommand('link.attach', { id, targetType: 'expense', targetId });

  test('only the share of a split transaction is spending', async () => {
    await tryAttach(await addTransaction(ana, bankId, { amount: 1000 }));
    expect((await pullCashFlow(ana)).spending).toBe(500);
  });

  test("the bank's amount is kept", async () => {
    const id = await addTransaction(ana, bankId, { amount: 1030 });
    await tryAttach(id);
    expect(view.get('transaction', id)).toMatchObject({ amount: 1030, linkedId: targetId });
  });

  test('money in the other direction is refused', async () => {
    expect((await tryAttach(await addTransaction(ana, bankId, { kind: 'income' }))).status).toBe(422);
  });

  test('a transfer is refused', async () => {
    expect((await tryAttach(await addTransfer(ana, bankId, await createAccount(ana)))).status).toBe(409);
  });

  test('a second transaction for one expense is refused', async () => {
    await saveLink(ana, 'expense', targetId, bankId);
    expect((await tryAttach(await addTransaction(ana, bankId))).status).toBe(409);
  });
});

describe('findMatchingTransaction', () => {
  const findMatch = () =>
    findMatchingTransaction(view, { accountId: bankId, kind: 'expense', amount: 1000, date: '2026-08-10' });

  test('prefers the closest date', async () => {
    await addTransaction(ana, bankId, { amount: 1000, date: '2026-08-06' });
    const closestId = await addTransaction(ana, bankId, { amount: 1000, date: '2026-08-11' });
    expect(findMatch().id).toBe(closestId);
  });

  test.each([{ amount: 1001 }, { kind: 'income' }, { date: '2026-08-15' }, { purpose: 'adjustment' }])(
    'ignores a transaction with %j',
    async (fields) => {
      await addTransaction(ana, bankId, { amount: 1000, date: '2026-08-10', ...fields });
      expect(findMatch()).toBeUndefined();
    }
  );
});

describe('a repeating expense that was paid from an account', () => {
  let recurrenceId, firstExpenseId;
  beforeEach(async () => {
    recurrenceId = randomUUID();
    firstExpenseId = await scenario.addExpense({ amount: 90_000, date: '2026-01-01' });
    await ana.runCommand('recurrence.create', {
      id: recurrenceId,
      frequency: 'monthly',
      entryType: 'expense',
      entryId: firstExpenseId,
    });
    await saveLink(ana, 'expense', firstExpenseId, bankId);
  });
  const postUntil = (today) =>
    scenario.server.runServerCommand(ana.id, (context) => postDueEntries(context, recurrenceId, today));
  const listDates = (type) => view.listAll(type).map(({ date }) => date);

  test('is paid from that account every time', async () => {
    await postUntil('2026-03-01');
    expect(listDates('transaction')).toEqual(['2026-01-01', '2026-02-01', '2026-03-01']);
  });

  test('stops using the account once the latest entry is deleted from it', async () => {
    await postUntil('2026-02-01');
    await ana.runCommand('transaction.delete', { id: view.listAll('transaction')[1].id });
    await postUntil('2026-03-01');
    expect(listDates('transaction')).toEqual(['2026-01-01']);
  });

  test.each([
    ['is archived', () => ana.runCommand('account.update', { id: bankId, archived: true })],
    [
      'has another currency',
      async () => saveLink(ana, 'expense', firstExpenseId, await createAccount(ana, { currency: 'EUR' }), 83_000),
    ],
  ])('is posted without a transaction if the account %s', async (_description, changeAccount) => {
    await changeAccount();
    await postUntil('2026-02-01');
    expect(listDates('expense')).toEqual(['2026-01-01', '2026-02-01']);
    expect(listDates('transaction')).toEqual(['2026-01-01']);
  });
});
