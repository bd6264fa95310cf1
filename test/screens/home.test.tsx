import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, createGroup } from '@/test/support/groups';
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
  const { id: teamId, memberIds } = await createGroup(user, [ben]);
  for (let index = 1; index <= claimCount; index++) {
    const parties = { fromId: memberIds.Ben, toId: memberIds.Ana };
    await ben.runCommand('settlement.create', {
      id: randomUUID(),
      teamId,
      ...parties,
      amount: index * 100,
      date: '2026-03-01',
    });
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
