import { randomUUID } from 'node:crypto';
import {
  addTransaction,
  buildTransactionInput,
  createAccount,
  getOwnCategoryId,
  listBalances,
  pullCashFlow,
  saveLink,
} from '@/test/support/accounts';
import { updateRecord } from '@/core/commands/write';
import { addContribution, createGoal } from '@/test/support/goals';
import { addExpense, createGroup } from '@/test/support/groups';
import { MemoryServer } from '@/test/support/memoryServer';
import { getBalanceOnDate } from './balances';

let server, view, ana, ben, bankId;
beforeEach(async () => {
  server = new MemoryServer();
  view = server.view;
  ana = await server.signUp('Ana');
  ben = await server.signUp('Ben');
  bankId = await createAccount(ana, { openingBalance: 50_000 });
});

describe('transaction.create', () => {
  test('income adds to the opening balance and an expense subtracts from it', async () => {
    await addTransaction(ana, bankId, { kind: 'income', amount: 2000 });
    await addTransaction(ana, bankId, { kind: 'expense', amount: 500 });
    expect(listBalances(view, bankId)).toEqual([51_500]);
  });

  test('a refund of 30.00 on clothes of 80.00 leaves spending of 50.00 and no income', async () => {
    const categoryId = getOwnCategoryId(ana, 'Clothes');
    await addTransaction(ana, bankId, { amount: 8000, categoryId });
    await addTransaction(ana, bankId, { amount: 3000, categoryId, kind: 'income', purpose: 'refund' });
    expect(await pullCashFlow(ana)).toEqual({ spending: 5000, income: 0 });
  });

  test.each(['income', 'expense'])('an adjustment of kind %s is neither spending nor income', async (kind) => {
    await addTransaction(ana, bankId, { kind, purpose: 'adjustment' });
    expect(await pullCashFlow(ana)).toEqual({ spending: 0, income: 0 });
  });

  test.each([
    [{ amount: 0 }, 400],
    [{ amount: 1.5 }, 400],
    [{ amount: 10 ** 13 + 1 }, 400],
    [{ date: '2026-02-30' }, 400],
    [{ kind: 'transfer_in' }, 400],
    [{ purpose: 'settlement' }, 400],
    [{ kind: 'expense', purpose: 'refund' }, 422],
  ])('%j is refused with status %i', async (fields, expectedStatus) => {
    expect((await ana.tryCommand('transaction.create', buildTransactionInput(bankId, fields))).status).toBe(
      expectedStatus
    );
  });

  test("another user's account is refused", async () => {
    expect((await ben.tryCommand('transaction.create', buildTransactionInput(bankId))).status).toBe(403);
  });

  test("another user's category is refused", async () => {
    const input = buildTransactionInput(bankId, { categoryId: getOwnCategoryId(ben, 'Rent') });
    expect((await ana.tryCommand('transaction.create', input)).status).toBe(403);
  });
});

test('the balance on a date leaves out later transactions', async () => {
  await addTransaction(ana, bankId, { amount: 100, date: '2026-08-01' });
  await addTransaction(ana, bankId, { amount: 200, date: '2026-08-02' });
  expect(getBalanceOnDate(view, view.get('account', bankId), '2026-08-01')).toBe(49_900);
});

describe('transaction.update', () => {
  test('moves a transaction to another account', async () => {
    const id = await addTransaction(ana, bankId, { amount: 1000 });
    const cashId = await createAccount(ana, { type: 'cash' });
    await ana.runCommand('transaction.update', { id, accountId: cashId });
    expect(listBalances(view, bankId, cashId)).toEqual([50_000, -1000]);
  });

  test('refuses an account in another currency', async () => {
    const id = await addTransaction(ana, bankId);
    const accountId = await createAccount(ana, { currency: 'JPY' });
    expect((await ana.tryCommand('transaction.update', { id, accountId })).status).toBe(422);
  });

  test("refuses another user's account", async () => {
    const id = await addTransaction(ben, await createAccount(ben));
    expect((await ben.tryCommand('transaction.update', { id, accountId: bankId })).status).toBe(403);
  });

  test('turns income into a refund', async () => {
    const id = await addTransaction(ana, bankId, { kind: 'income', amount: 1000 });
    await ana.runCommand('transaction.update', { id, classification: { kind: 'income', purpose: 'refund' } });
    expect(await pullCashFlow(ana)).toEqual({ spending: -1000, income: 0 });
  });
});

test.each(['transaction.update', 'transaction.delete'])("%s refuses another user's transaction", async (type) => {
  const id = await addTransaction(ana, bankId);
  expect((await ben.tryCommand(type, { id })).status).toBe(403);
});

describe('transaction.restore', () => {
  async function addDeletedTransaction() {
    const id = await addTransaction(ana, bankId);
    await ana.runCommand('transaction.delete', { id });
    return id;
  }

  test('brings back every field, the link and the import key included', async () => {
    const expenseId = await addExpense(ana, await createGroup(ana, [ben]), { amount: 1000 });
    const id = await saveLink(ana, 'expense', expenseId, bankId);
    const original = await server.runServerCommand(ana.id, (context) =>
      updateRecord(context, 'transaction', view.get('transaction', id), { importKey: 'statement-row-1' })
    );

    await ana.runCommand('transaction.delete', { id });
    await ana.runCommand('transaction.restore', { id });

    expect(view.get('transaction', id)).toEqual({ ...original, version: original.version + 1 });
  });

  test('brings back the latest of several deleted versions', async () => {
    const id = await addDeletedTransaction();
    await ana.runCommand('transaction.restore', { id });
    await ana.runCommand('transaction.update', { id, amount: 777 });
    await ana.runCommand('transaction.delete', { id });
    await ana.runCommand('transaction.restore', { id });
    expect(view.get('transaction', id).amount).toBe(777);
  });

  test('does not overwrite a transaction that is already restored', async () => {
    const id = await addDeletedTransaction();
    await ana.runCommand('transaction.restore', { id });
    expect((await ana.tryCommand('transaction.restore', { id })).status).toBe(409);
  });

  test("refuses another user's transaction", async () => {
    const id = await addDeletedTransaction();
    expect((await ben.tryCommand('transaction.restore', { id })).status).toBe(404);
  });

  test('refuses once the account has another currency', async () => {
    const id = await addDeletedTransaction();
    await ana.runCommand('account.update', { id: bankId, currency: 'JPY' });
    expect((await ana.tryCommand('transaction.restore', { id })).status).toBe(409);
  });
});

describe('the transaction of a goal contribution', () => {
  let goalId, contributionId, id;
  beforeEach(async () => {
    goalId = await createGoal(ana);
    contributionId = await addContribution(ana, goalId, { accountId: bankId });
    id = view.get('contribution', contributionId).transactionId;
  });

  test('is deleted with its contribution', async () => {
    await ana.runCommand('transaction.delete', { id });
    expect(view.get('contribution', contributionId)).toBeUndefined();
  });

  test('is restored with its contribution', async () => {
    await ana.runCommand('transaction.delete', { id });
    await ana.runCommand('transaction.restore', { id });
    expect(view.get('contribution', contributionId)).toMatchObject({ goalId, transactionId: id });
  });

  test('is not restored once the goal is deleted', async () => {
    await ana.runCommand('transaction.delete', { id });
    await ana.runCommand('goal.delete', { id: goalId });
    expect((await ana.tryCommand('transaction.restore', { id })).status).toBe(404);
  });

  test('refuses a new amount', async () => {
    expect((await ana.tryCommand('transaction.update', { id, amount: 1 })).status).toBe(422);
  });

  test('gives a new date to its contribution', async () => {
    await ana.runCommand('transaction.update', { id, date: '2026-09-09' });
    expect(view.get('contribution', contributionId).date).toBe('2026-09-09');
  });
});

test.each(['transaction.update', 'transaction.delete'])('%s refuses the transaction of a trade', async (type) => {
  const accountId = await createAccount(ana, { type: 'investment' });
  const holdingId = randomUUID();
  await ana.runCommand('holding.create', { id: holdingId, accountId, symbol: 'ACME', quantity: '0', costBasis: 0 });
  await ana.runCommand('trade.create', {
    id: randomUUID(),
    holdingId,
    side: 'buy',
    quantity: '1',
    amount: 500,
    date: '2026-08-01',
    usesCash: true,
  });
  const [{ id }] = view.list('transaction', 'accountId', accountId);

  expect((await ana.tryCommand(type, { id })).message).toBe('Change this trade from its holding');
});
