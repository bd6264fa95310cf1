import { randomUUID } from 'node:crypto';
import { insertRecord } from '@/core/commands/write';
import { addTransaction, addTransfer, createAccount, listBalances, saveLink } from '@/test/support/accounts';
import { addContribution, createGoal } from '@/test/support/goals';
import { addExpense, createGroup } from '@/test/support/groups';
import { MemoryServer } from '@/test/support/memoryServer';
import { computeNetWorth } from './netWorth';

let server, view, ana;
beforeEach(async () => {
  server = new MemoryServer();
  view = server.view;
  ana = await server.signUp('Ana');
});

function addHolding(accountId) {
  return ana.runCommand('holding.create', {
    id: randomUUID(),
    accountId,
    symbol: 'ACME',
    quantity: '10',
    costBasis: 10_000,
  });
}

async function addRepeatingTransferInto(accountId) {
  const entryId = await addTransfer(ana, await createAccount(ana), accountId);
  await ana.runCommand('recurrence.create', {
    id: randomUUID(),
    frequency: 'monthly',
    entryType: 'transaction',
    entryId,
  });
  await ana.runCommand('transaction.delete', { id: entryId });
}

function addImport(accountId, undoneAt) {
  const fields = { id: randomUUID(), userId: ana.id, accountId, fileName: 'statement.csv', undoneAt };
  return server.runServerCommand(ana.id, (context) => insertRecord(context, 'import', fields));
}

describe('an unused account', () => {
  test('may have an import that was undone', async () => {
    const id = await createAccount(ana);
    await addImport(id, Date.now());
    expect((await ana.tryCommand('account.delete', { id })).status).toBe(200);
  });

  test('can be deleted', async () => {
    const id = await createAccount(ana, { openingBalance: 500 });
    await ana.runCommand('account.delete', { id });
    expect(view.get('account', id)).toBeUndefined();
  });

  test('can change its currency', async () => {
    const id = await createAccount(ana);
    await ana.runCommand('account.update', { id, currency: 'EUR' });
    expect(view.get('account', id).currency).toBe('EUR');
  });
});

describe.each([
  ['a transaction', (id) => addTransaction(ana, id)],
  ['a holding', addHolding],
  ['a repeating transfer', addRepeatingTransferInto],
  ['an import', (id) => addImport(id, null)],
])('an account with %s', (_description, addRecord) => {
  let id;
  beforeEach(async () => {
    id = await createAccount(ana, { type: 'investment' });
    await addRecord(id);
  });

  test('cannot be deleted', async () => {
    expect((await ana.tryCommand('account.delete', { id })).status).toBe(409);
  });

  test('cannot change its currency', async () => {
    expect((await ana.tryCommand('account.update', { id, currency: 'EUR' })).status).toBe(409);
  });
});

describe('account.update', () => {
  test('changes only the fields that it names', async () => {
    const id = await createAccount(ana, { type: 'credit', openingBalance: -500, creditLimit: 100_000 });
    await ana.runCommand('account.update', { id, name: 'Travel card' });
    expect(view.get('account', id)).toMatchObject({ name: 'Travel card', openingBalance: -500, creditLimit: 100_000 });
  });

  test('refuses to change the type of an account with holdings', async () => {
    const id = await createAccount(ana, { type: 'investment' });
    await addHolding(id);
    expect((await ana.tryCommand('account.update', { id, type: 'bank' })).status).toBe(409);
  });

  test('refuses an input that names the owner', async () => {
    const id = await createAccount(ana);
    expect((await ana.tryCommand('account.update', { id, userId: randomUUID() })).status).toBe(400);
  });

  test('keeps the balance when archiving', async () => {
    const id = await createAccount(ana, { openingBalance: 5000 });
    await addTransaction(ana, id, { amount: 1000 });
    await ana.runCommand('account.update', { id, archived: true });
    expect(listBalances(view, id)).toEqual([4000]);
  });
});

test.each(['account.update', 'account.delete'])("%s refuses another user's account", async (type) => {
  const id = await createAccount(await server.signUp('Ben'));
  expect((await ana.tryCommand(type, { id })).status).toBe(403);
});

describe('net worth', () => {
  test('a bank of 100 that pays 10 split in half is worth 95', async () => {
    const bankId = await createAccount(ana, { openingBalance: 10_000 });
    const expenseId = await addExpense(ana, await createGroup(ana, ['Ben']), { amount: 1000 });
    await saveLink(ana, 'expense', expenseId, bankId);

    expect(computeNetWorth(view, ana.id)).toEqual([
      { currency: 'USD', total: 9500, parts: { accounts: 9000, owedToMe: 500 } },
    ]);
  });

  test('card debt and debt to a group are subtracted', async () => {
    await createAccount(ana, { type: 'credit', openingBalance: -3000 });
    await addExpense(ana, await createGroup(ana, ['Ben']), { amount: 1000, paidBy: 'Ben' });

    expect(computeNetWorth(view, ana.id)).toEqual([
      { currency: 'USD', total: -3500, parts: { cards: -3000, owedByMe: -500 } },
    ]);
  });

  test('currencies are never added', async () => {
    await createAccount(ana, { openingBalance: 100 });
    await createAccount(ana, { openingBalance: 200, currency: 'EUR' });

    expect(computeNetWorth(view, ana.id)).toMatchObject([
      { currency: 'USD', total: 100 },
      { currency: 'EUR', total: 200 },
    ]);
  });

  test('the cash and holdings of an archived account count', async () => {
    const id = await createAccount(ana, { type: 'investment', openingBalance: 100 });
    await addHolding(id);
    await ana.runCommand('account.update', { id, archived: true });

    expect(computeNetWorth(view, ana.id)[0].parts).toEqual({ accounts: 100, holdings: 10_000 });
  });

  test('money put into a goal from an account still counts', async () => {
    const accountId = await createAccount(ana, { openingBalance: 10_000 });
    await addContribution(ana, await createGoal(ana), { amount: 2500, accountId });

    expect(computeNetWorth(view, ana.id)[0].parts).toEqual({ accounts: 7500, goals: 2500 });
  });

  test('a contribution that debits no account adds nothing', async () => {
    await addContribution(ana, await createGoal(ana));
    expect(computeNetWorth(view, ana.id)).toEqual([]);
  });
});
