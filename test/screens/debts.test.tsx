import { screen } from '@testing-library/react-native';
import {
  addDebtPayment,
  createDebt,
  createSentDebt,
  createSignedDebt,
  sendDebtInMemory,
  signDebt,
} from '@/test/support/debts';
import { FakeApi } from '@/test/support/fakeApi';
import { fillField, pressButton, renderApp } from './renderApp';

let api, lender, borrower;
beforeEach(async () => {
  api = new FakeApi();
  api.routes['POST /debts/send'] = ({ userId, body }) => sendDebtInMemory(api, userId, body);
  lender = await api.signUp('Ana');
  borrower = await api.signUp('Ben');
});

const openDebt = (user, id) => renderApp(api, user, `/finance/debt/${id}`);

async function saveFirstDebt(email) {
  await renderApp(api, lender, '/finance/debts');
  await pressButton('Create first debt');
  await fillField('Amount', '500');
  await fillField('Lent to', 'Ben');
  await fillField('Their email (optional)', email);
  await pressButton('Save');
}

test('a debt without an email is active at once', async () => {
  await saveFirstDebt('');

  expect(await screen.findByRole('button', { name: 'Record payment' })).toBeOnTheScreen();
});

test('a debt with a registered email is sent for signature', async () => {
  await saveFirstDebt(borrower.email);

  expect(await screen.findAllByText('Not signed')).toHaveLength(2);
});

test('a debt with an unregistered email stays a draft', async () => {
  await saveFirstDebt('unregistered@example.com');

  expect(await screen.findByText('Nobody uses Tallykin with this email address')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Send for signature' })).toBeOnTheScreen();
});

test('the second signature activates the debt', async () => {
  const id = await createSentDebt(lender, borrower);
  await signDebt(lender, id);
  await openDebt(borrower, id);

  await pressButton('Sign');
  await pressButton('Agree and sign');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a payment lowers the remaining amount', async () => {
  await openDebt(borrower, await createSignedDebt(lender, borrower));

  await pressButton('Record payment');
  await fillField('Amount', '200');
  await pressButton('Save');

  expect(await screen.findByText('$300.00 remaining')).toBeOnTheScreen();
});

test('settling without proof records the remainder as a payment', async () => {
  await openDebt(lender, await createDebt(lender));

  await pressButton('Settle');
  await pressButton('Mark repaid');

  expect(await screen.findByText('Settled')).toBeOnTheScreen();
  expect(screen.getByText('You recorded a payment of $500.00')).toBeOnTheScreen();
});

test('the disputer resolves their dispute', async () => {
  await openDebt(borrower, await createSignedDebt(lender, borrower));
  await pressButton('Dispute');
  await fillField('What is wrong?', 'It was 400');
  await pressButton('Save');

  await pressButton('Resolve my dispute');

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
});

test('the borrower of a signed debt has no control to settle, delete or remove a payment', async () => {
  const id = await createSignedDebt(lender, borrower);
  await addDebtPayment(borrower, id, 100);
  await openDebt(borrower, id);
  await screen.findByText('You borrowed from Ana');

  expect(screen.queryByRole('button', { name: /^(Settle|Delete|Remove payment)/ })).toBeNull();
});

test('a user who is not a party cannot open the debt', async () => {
  await openDebt(borrower, await createDebt(lender));

  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});
