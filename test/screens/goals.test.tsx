import { screen } from '@testing-library/react-native';
import { createAccount } from '@/test/support/accounts';
import { FakeApi } from '@/test/support/fakeApi';
import { addContribution, createGoal } from '@/test/support/goals';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let api, user;
beforeEach(async () => {
  api = new FakeApi();
  user = await api.signUp('Ana');
});

test('the empty list creates a first goal', async () => {
  await renderApp(api, user, '/finance/goals');

  await pressButton('Create first goal');
  await fillField('Name', 'New bike');
  await fillField('Target', '650');
  await pressButton('Save');

  expect(await screen.findByText('$650.00 remaining')).toBeOnTheScreen();
});

test('an empty form shows the errors of both the name and the target', async () => {
  await renderApp(api, user, '/finance/goals');

  await pressButton('Create first goal');
  await pressButton('Save');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
});

test('a contribution of the whole target marks the goal reached', async () => {
  await renderApp(api, user, `/finance/goal/${await createGoal(user, { target: 100_000 })}`);

  await pressButton('Add contribution');
  await fillField('Amount', '1000');
  await pressButton('Save');

  expect(await screen.findByText('Reached')).toBeOnTheScreen();
});

test('an account in another currency requires the debited amount', async () => {
  await createAccount(user, { name: 'Euro account', currency: 'EUR' });
  await renderApp(api, user, `/finance/goal/${await createGoal(user)}`);

  await pressButton('Add contribution');
  await fillField('Amount', '100');
  await pressButton('Account: Optional');
  await pressControl('radio', /Euro account/);
  await pressButton('Save');

  expect(await screen.findByLabelText('Amount taken from the account')).toBeOnTheScreen();
  expect(await screen.findByText('Enter an amount')).toBeOnTheScreen();
});

test('editing the target updates the percent', async () => {
  const goalId = await createGoal(user);
  await addContribution(user, goalId, { amount: 25_000 });
  await renderApp(api, user, `/finance/goal/${goalId}`);

  await pressButton('Edit');
  await fillField('Target', '500');
  await pressButton('Save');

  expect(await screen.findByText('50% complete')).toBeOnTheScreen();
});

test('a link to a missing goal says so', async () => {
  await renderApp(api, user, '/finance/goal/unknown');

  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});
