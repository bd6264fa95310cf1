import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { buildTransaction } from '@/core/accounts/transactions';
import { insertRecord } from '@/core/commands/write';
import {
  addTransaction,
  addTransfer,
  buildTransactionInput,
  createAccount,
  getOwnCategoryId,
  listBalances,
} from '@/test/support/accounts';
import { FakeApi } from '@/test/support/fakeApi';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let api, ana;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
});

const openAccount = (id) => renderApp(api, ana, `/finance/account/${id}`);
const waitForRecords = (type, expected) => waitFor(() => expect(api.view.listAll(type)).toMatchObject(expected));

describe('the Finance screen', () => {
  test('the first account is created from the empty state', async () => {
    await renderApp(api, ana, '/finance');
    await pressButton('Create first account');
    await fillField('Name', 'Everyday');
    await fillField('Opening balance', '500');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Everyday/ })).toHaveTextContent(/\$500\.00/);
  });

  test("a card's debt is typed and shown as owed", async () => {
    await renderApp(api, ana, '/finance');
    await pressButton('Create first account');
    await pressControl('tab', 'Card');
    await fillField('Name', 'Travel card');
    await fillField('Owed at the start', '120');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Travel card/ })).toHaveTextContent(/\$120\.00owed/);
    expect(screen.getByText('−$120.00')).toBeOnTheScreen();
  });

  test('a statement day without a due day is refused', async () => {
    await renderApp(api, ana, '/finance');
    await pressButton('Create first account');
    await pressControl('tab', 'Card');
    await fillField('Name', 'Travel card');
    await fillField('Statement day', '15');
    await pressButton('Save');

    expect(await screen.findByText('Enter both days, or neither')).toBeOnTheScreen();
  });

  test('an archived account is listed only while it holds money', async () => {
    for (const fields of [{ name: 'Old savings', openingBalance: 100 }, { name: 'Closed' }]) {
      await ana.runCommand('account.update', { id: await createAccount(ana, fields), archived: true });
    }
    await renderApp(api, ana, '/finance');

    expect(await screen.findByText('Old savings')).toBeOnTheScreen();
    expect(screen.queryByText('Closed')).toBeNull();
  });
});

describe('the transaction form', () => {
  let bankId;
  beforeEach(async () => {
    bankId = await createAccount(ana, { openingBalance: 50_000 });
  });

  async function startEntry(amountText) {
    await openAccount(bankId);
    await pressButton('Add');
    await fillField('Amount', amountText);
  }

  test.each([
    ['Expense', { kind: 'expense', purpose: 'ordinary' }],
    ['Income', { kind: 'income', purpose: 'ordinary' }],
    ['Refund', { kind: 'income', purpose: 'refund' }],
  ])('%s needs only the amount', async (tabName, expectedFields) => {
    await startEntry('15,38');
    await pressControl('tab', tabName);
    await pressButton('Save');

    await waitForRecords('transaction', [{ ...expectedFields, amount: 1538, accountId: bankId }]);
  });

  test('a note that was used before selects its category', async () => {
    await addTransaction(ana, bankId, { note: 'Lunch', categoryId: getOwnCategoryId(ana, 'Dining') });
    await startEntry('12');
    await fillField('Note', 'lunch');

    expect(await screen.findByRole('checkbox', { name: 'Dining' })).toBeChecked();
  });

  test('switching to income drops an expense category', async () => {
    await startEntry('12');
    await pressControl('checkbox', 'Groceries');
    await pressControl('tab', 'Income');
    await pressButton('Save');

    await waitForRecords('transaction', [{ kind: 'income', categoryId: null }]);
  });

  test.each([
    ['Expense', 'Account: Travel card'],
    ['Income', 'Account: Everyday'],
  ])('after an expense by card, %s starts with "%s"', async (tabName, expectedLabel) => {
    await createAccount(ana, { name: 'Travel card', type: 'credit' });
    await startEntry('12');
    await pressButton('Account: Everyday');
    await pressControl('radio', /Travel card/);
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Add');
    await pressControl('tab', tabName);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('Repeat creates a recurrence', async () => {
    await startEntry('45');
    await pressButton('Repeat: Never');
    await pressControl('radio', /month/i);
    await pressButton('Save');

    await waitForRecords('recurrence', [{ frequency: 'monthly', accountId: bankId }]);
  });

  test('a transfer across currencies takes the received amount', async () => {
    const euroId = await createAccount(ana, { name: 'Euro', currency: 'EUR' });
    await startEntry('100');
    await pressControl('tab', 'Transfer');
    await fillField('Amount received in EUR', '92');
    await pressButton('Save');

    await waitFor(() => expect(listBalances(api.view, bankId, euroId)).toEqual([40_000, 9200]));
  });
});

describe('the account screen', () => {
  test('a search result keeps its running balance', async () => {
    const id = await createAccount(ana, { openingBalance: 50_000 });
    await addTransaction(ana, id, { note: 'Café', amount: 500, date: '2026-08-01' });
    await addTransaction(ana, id, { note: 'Shoes', amount: 9000, date: '2026-08-02' });
    await openAccount(id);
    await pressButton('Search');
    await fillField('Note, category or amount', 'cafe');

    await waitFor(() => expect(screen.queryByText('Shoes')).toBeNull());
    expect(screen.getByRole('button', { name: /Café/ })).toHaveTextContent(/\$495\.00/);
  });

  test.each([
    ['bank', 50_000, 'Real balance today', 'expense'],
    ['credit', -50_000, 'Really owed today', 'income'],
  ])('"Match my bank" adjusts a %s account from 500 to 480', async (type, openingBalance, label, expectedKind) => {
    await openAccount(await createAccount(ana, { type, openingBalance }));
    await pressButton('Account menu');
    await pressButton(/Match my bank/);
    await fillField(label, '480');
    await pressButton('Save');

    await waitForRecords('transaction', [{ kind: expectedKind, purpose: 'adjustment', amount: 2000 }]);
  });

  test('"Pay bill" prefills a transfer of the amount due', async () => {
    const bankId = await createAccount(ana);
    const cardId = await createAccount(ana, {
      name: 'Card',
      type: 'credit',
      openingBalance: -50_000,
      statementDay: 1,
      dueDay: 1,
    });
    await addTransaction(ana, cardId, { amount: 60_000, date: '2199-01-01' });
    await openAccount(cardId);
    await pressButton('Pay bill');
    await pressButton('Save');

    await waitFor(() => expect(listBalances(api.view, bankId, cardId)).toEqual([-50_000, -60_000]));
  });

  test('a card paid beyond zero is in credit', async () => {
    await openAccount(await createAccount(ana, { type: 'credit', openingBalance: 2500 }));
    expect(await screen.findByText('In credit')).toBeOnTheScreen();
  });

  test('an investment account shows its cash and its holdings apart', async () => {
    const accountId = await createAccount(ana, { type: 'investment', openingBalance: 2500 });
    await ana.runCommand('holding.create', {
      id: randomUUID(),
      accountId,
      symbol: 'ACME',
      quantity: '10',
      costBasis: 10_000,
    });
    await openAccount(accountId);

    expect(await screen.findByText('$125.00')).toBeOnTheScreen();
    expect(screen.getByText('$25.00')).toBeOnTheScreen();
    expect(screen.getByText('ACME')).toBeOnTheScreen();
  });

  test('an unused account is deleted after a question', async () => {
    await openAccount(await createAccount(ana));
    await pressButton('Account menu');
    await pressButton('Delete account');
    await pressButton('Delete');

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  });
});

describe('the transaction screen', () => {
  const openTransaction = (id) => renderApp(api, ana, `/finance/transaction/${id}`);

  test('Undo brings a deleted transaction back while offline', async () => {
    await openTransaction(
      await addTransaction(ana, await createAccount(ana, { openingBalance: 5000 }), { amount: 1000 })
    );
    api.isOffline = true;
    await pressButton('Delete');
    await screen.findAllByText('$50.00');
    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /Everyday/ })).toHaveTextContent(/\$40\.00/);
  });

  test('rewording the note keeps the category', async () => {
    const categoryId = getOwnCategoryId(ana, 'Dining');
    await openTransaction(await addTransaction(ana, await createAccount(ana), { note: 'Lunch', categoryId }));
    await pressButton('Edit');
    await fillField('Note', 'Lunch with Ben');
    await pressButton('Save');

    await waitForRecords('transaction', [{ note: 'Lunch with Ben', categoryId }]);
  });

  test("a refund started from an expense takes that expense's category", async () => {
    const categoryId = getOwnCategoryId(ana, 'Clothes');
    await openTransaction(await addTransaction(ana, await createAccount(ana), { amount: 8000, categoryId }));
    await pressButton(/Record a refund/);
    await fillField('Amount', '30');
    await pressButton('Save');

    await waitForRecords('transaction', [{ amount: 8000 }, { purpose: 'refund', amount: 3000, categoryId }]);
  });

  test('editing a transfer changes both legs', async () => {
    await openTransaction(
      await addTransfer(ana, await createAccount(ana), await createAccount(ana, { name: 'Wallet' }))
    );
    await pressButton('Edit');
    await fillField('Amount', '25');
    await pressButton('Save');

    await waitForRecords('transaction', [{ amount: 2500 }, { amount: 2500 }]);
  });

  test('a transfer without its other leg is edited alone', async () => {
    const fields = buildTransactionInput(await createAccount(ana), {
      userId: ana.id,
      kind: 'transfer_in',
      purpose: 'transfer',
    });
    await api.runServerCommand(ana.id, (context) => insertRecord(context, 'transaction', buildTransaction(fields)));
    await openTransaction(fields.id);
    await pressButton('Edit');
    await fillField('Amount', '25');
    await pressButton('Save');

    await waitForRecords('transaction', [{ kind: 'transfer_in', amount: 2500 }]);
  });

  test('the history shows an edit in words', async () => {
    const id = await addTransaction(ana, await createAccount(ana), { amount: 1000 });
    await ana.runCommand('transaction.update', { id, amount: 1200 });
    await openTransaction(id);

    expect(await screen.findByText('Changed from $10.00 to $12.00')).toBeOnTheScreen();
  });
});

test('the list across accounts filters by kind', async () => {
  await addTransaction(ana, await createAccount(ana), { note: 'Bonus', kind: 'income' });
  await addTransaction(ana, await createAccount(ana, { name: 'Wallet' }), { note: 'Coffee' });
  await renderApp(api, ana, '/finance/transactions');
  await screen.findByText('Coffee');
  await pressButton('Kind');
  await pressControl('radio', 'Income');

  await waitFor(() => expect(screen.queryByText('Coffee')).toBeNull());
  expect(screen.getByText('Bonus')).toBeOnTheScreen();
});

test.each(['account', 'transaction'])('a link to a missing %s says so', async (path) => {
  await renderApp(api, ana, `/finance/${path}/${randomUUID()}`);
  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});
