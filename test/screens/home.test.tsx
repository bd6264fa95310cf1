import { screen } from '@testing-library/react-native';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, addPayment, createGroup } from '@/test/support/groups';
import { createSpendingHistory } from '@/test/support/insights';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let fakeApi, user;

beforeEach(async () => {
  fakeApi = new FakeApi();
  user = await fakeApi.signUp('Ana');
});

const findButton = (name) => screen.findByRole('button', { name });

async function receiveClaims(claimCount) {
  const ben = await fakeApi.signUp('Ben');
  const group = await createGroup(user, [ben]);
  await addExpense(user, group, { amount: 10_000 });
  for (let index = 1; index <= claimCount; index++) {
    await addPayment(ben, group, { from: 'Ben', to: 'Ana', amount: index * 100 });
  }
}

test('the month card keeps currencies apart', async () => {
  await createSpendingHistory(user);
  await addExpense(user, await createGroup(user, ['Ben'], { currency: 'EUR' }), { amount: 5_000, paidBy: 'Ben' });
  await renderApp(fakeApi, user);
  expect(await findButton(/Spent in/)).toHaveTextContent(/\$520\.00.*and €25\.00/);
  expect(await findButton(/You are owed/)).toHaveTextContent(/\$930\.00/);
  expect(await findButton(/You owe/)).toHaveTextContent(/€25\.00/);
});

test('the month card opens the insights', async () => {
  await renderApp(fakeApi, user);
  await pressButton(/Spent in/);
  expect(await screen.findByRole('heading', { name: 'Insights' })).toBeOnTheScreen();
});

test.each([
  ['Split a bill', /\$530\.00/],
  ['Expense', /\$540\.00/],
])('"%s" adds to the month\'s spending', async (action, expectedTotal) => {
  await createSpendingHistory(user);
  await renderApp(fakeApi, user);
  await pressButton(action);
  await fillField('Amount', '20');
  await pressButton('Save');
  expect(await findButton(expectedTotal)).toBeOnTheScreen();
});

test.each(['Split a bill', /Create first account/, /Create first goal/])(
  '%s opens a form for a new user',
  async (name) => {
    await renderApp(fakeApi, user);
    await pressButton(name);
    expect(await findButton('Save')).toBeOnTheScreen();
  }
);

test('"Split a bill" continues from a first group to its expense form', async () => {
  await renderApp(fakeApi, user);
  await pressButton('Split a bill');
  await fillField('Group name', 'Flat 4');
  await fillField('Person 1', 'Ben');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'New expense' })).toBeOnTheScreen();
});

test('the pending actions list a group debt less the payments that await confirmation', async () => {
  const group = await createGroup(user, [await fakeApi.signUp('Ben')]);
  await addExpense(user, group, { amount: 5_000, paidBy: 'Ben' });
  await addPayment(user, group, { from: 'Ana', to: 'Ben', amount: 1_000 });
  await renderApp(fakeApi, user);
  expect(await findButton(/Settle up/)).toHaveTextContent(/\$15\.00/);
});

test('confirming the only claim empties the pending actions', async () => {
  await receiveClaims(1);
  await renderApp(fakeApi, user);
  await pressButton(/^Confirm/);
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('pending actions beyond five are shown on request', async () => {
  await receiveClaims(7);
  await renderApp(fakeApi, user);
  await pressButton('Show 2 more');
  expect(screen.getAllByText(/^Ben sent/)).toHaveLength(7);
});

test('the switcher shows the Family dashboard', async () => {
  await createSpendingHistory(user);
  await renderApp(fakeApi, user);
  await pressControl('tab', 'Family');
  expect(await screen.findByText('$960.00')).toBeOnTheScreen();
});

test.each([
  ['business', 'Business'],
  ['unknown', 'Personal'],
])('a link with dashboard=%s selects %s', async (dashboard, name) => {
  await renderApp(fakeApi, user, `/home?dashboard=${dashboard}`);
  expect(await screen.findByRole('tab', { name })).toBeSelected();
});
