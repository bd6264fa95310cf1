import { screen, waitFor } from '@testing-library/react-native';
import { addTransaction, createAccount, saveLink } from '@/test/support/accounts';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, addPayment, buildMoney, createGroup } from '@/test/support/groups';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let api, ana, ben, group, bankId;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
  ben = await api.signUp('Ben');
  group = await createGroup(ana, [ben]);
  bankId = await createAccount(ana);
});

const openExpense = (id) => renderApp(api, ana, `/groups/expense/${id}`);
const waitForTransactions = (expected) =>
  waitFor(() => expect(api.view.listAll('transaction')).toMatchObject(expected));

describe('a new expense', () => {
  async function startExpenseFrom(accountName) {
    await renderApp(api, ana, `/groups/group/${group.id}`);
    await pressButton('Add expense');
    await fillField('Amount', '100');
    await pressButton('Account: Optional');
    await pressControl('radio', new RegExp(accountName));
  }

  test('debits the chosen account', async () => {
    await startExpenseFrom('Everyday');
    await pressButton('Save');

    await waitForTransactions([{ accountId: bankId, amount: 10_000, purpose: 'shared_expense' }]);
  });

  test('starts on the account last used in the group', async () => {
    await startExpenseFrom('Everyday');
    await pressButton('Save');
    await pressButton('Add expense');

    expect(await screen.findByRole('button', { name: 'Account: Everyday' })).toBeOnTheScreen();
  });

  test('debits nothing once someone else is the payer', async () => {
    await startExpenseFrom('Everyday');
    await pressButton('Paid by: You');
    await pressControl('radio', /Ben/);
    await pressButton('Save');

    await waitFor(() => expect(api.view.listAll('expense')).toHaveLength(1));
    expect(api.view.listAll('transaction')).toEqual([]);
  });

  test('takes the charged amount for an account in another currency', async () => {
    const accountId = await createAccount(ana, { name: 'Euro card', currency: 'EUR' });
    await startExpenseFrom('Euro card');
    await fillField('Charged to Euro card', '92.10');
    await pressButton('Save');

    await waitForTransactions([{ accountId, amount: 9210 }]);
  });
});

describe('an expense without an account', () => {
  test('is added to one from its screen', async () => {
    const linkedId = await addExpense(ana, group, { amount: 10_000 });
    await openExpense(linkedId);
    await pressButton(/Add to an account/);
    await pressButton('Save');

    await waitForTransactions([{ linkedId, accountId: bankId }]);
  });

  test('uses a matching entry that the account already has', async () => {
    const id = await addTransaction(ana, bankId, { amount: 10_000 });
    const linkedId = await addExpense(ana, group, { amount: 10_000 });
    await openExpense(linkedId);
    await pressButton(/Add to an account/);
    await pressButton('Save');

    await waitForTransactions([{ id, linkedId }]);
  });
});

describe('an expense paid from an account', () => {
  let expenseId, transactionId;
  beforeEach(async () => {
    expenseId = await addExpense(ben, group, { amount: 10_000, paidBy: 'Ana' });
    transactionId = await saveLink(ana, 'expense', expenseId, bankId);
  });

  const raiseAmountAsBen = () =>
    ben.runCommand('expense.update', { id: expenseId, money: buildMoney(group, { amount: 12_000 }) });

  async function editExpense(textsByLabel) {
    await openExpense(expenseId);
    await pressButton('Edit');
    for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
    await pressButton('Save');
  }

  test('my own edit keeps my transaction in step', async () => {
    await editExpense({ Amount: '120', Note: 'Market' });
    await waitForTransactions([{ amount: 12_000, linkedAmount: 12_000, note: 'Market' }]);
  });

  test('my own edit keeps a note that I gave my transaction', async () => {
    await ana.runCommand('transaction.update', { id: transactionId, note: 'CARD 4821' });
    await editExpense({ Amount: '120', Note: 'Market' });
    await waitForTransactions([{ amount: 12_000, note: 'CARD 4821' }]);
  });

  test("my edit of the note does not accept another member's amount", async () => {
    await raiseAmountAsBen();
    await editExpense({ Note: 'Market' });
    await waitForTransactions([{ amount: 10_000, linkedAmount: 10_000, note: 'Market' }]);
  });

  test.each([
    ['Update mine', 12_000],
    ['Keep my amount', 10_000],
  ])('after another member changes the amount, "%s" leaves %i', async (label, expectedAmount) => {
    await raiseAmountAsBen();
    await openExpense(expenseId);
    await pressButton('Review');
    await pressButton(new RegExp(label));

    await waitForTransactions([{ amount: expectedAmount, linkedAmount: 12_000 }]);
  });

  test.each([
    ['Keep as an ordinary entry', [{ purpose: 'ordinary', linkedId: null }]],
    ['Delete my entry', []],
  ])('after another member deletes it, "%s" leaves %j', async (label, expectedTransactions) => {
    await ben.runCommand('expense.delete', { id: expenseId });
    await openExpense(expenseId);
    await pressButton('Review');
    await pressButton(new RegExp(label));

    await waitForTransactions(expectedTransactions);
  });
});

test('a transaction is split with a group without retyping it', async () => {
  const id = await addTransaction(ana, bankId, { amount: 6000, note: 'Dinner' });
  await renderApp(api, ana, `/finance/transaction/${id}`);
  await pressButton(/Split with a group/);
  await pressButton('Save');

  expect(await screen.findByText('Your share $30.00')).toBeOnTheScreen();
  await waitForTransactions([{ id, purpose: 'shared_expense' }]);
});

describe('a payment to me', () => {
  beforeEach(() => addExpense(ana, group, { amount: 10_000 }));

  async function markPaidIntoBank() {
    await renderApp(api, ana, `/groups/group/${group.id}?tab=balances`);
    await pressButton(/^Mark paid/);
    await pressButton('Received into: Optional');
    await pressControl('radio', /Everyday/);
    await pressButton('Save');
  }

  test('is received into the chosen account', async () => {
    await markPaidIntoBank();
    await waitForTransactions([{ kind: 'income', purpose: 'settlement', amount: 5000 }]);
  });

  test('uses a matching entry that the account already has', async () => {
    const id = await addTransaction(ana, bankId, { kind: 'income', amount: 5000 });
    await markPaidIntoBank();
    await waitForTransactions([{ id, purpose: 'settlement' }]);
  });

  test('is confirmed into the remembered account', async () => {
    const claimId = await addPayment(ben, group, { from: 'Ben', to: 'Ana', amount: 2000 });
    await markPaidIntoBank();
    await pressButton('Confirm');

    await waitForTransactions([{ amount: 3000 }, { amount: 2000, linkedId: claimId, accountId: bankId }]);
  });

  test('offers an account when it is confirmed and none is remembered', async () => {
    const claimId = await addPayment(ben, group, { from: 'Ben', to: 'Ana', amount: 2000 });
    await renderApp(api, ana, `/groups/group/${group.id}?tab=balances`);
    await pressButton('Confirm');
    await pressButton('Add to an account');
    await pressButton('Save');

    await waitForTransactions([{ linkedId: claimId, accountId: bankId }]);
  });
});
