import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { FakeApi } from '@/test/support/fakeApi';
import { createGroup } from '@/test/support/groups';
import { fillField, pressButton, renderApp } from './renderApp';

async function submitSignUp(api, emailText) {
  await pressButton('Create account');
  await fillField('Email', emailText);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await fillField('Code', api.mailedCodes.get(emailText.trim().toLowerCase()));
  await fillField('New password', randomUUID());
  await pressButton('Create account');
}

test('a new user signs up, completes the profile and reaches the dashboard', async () => {
  const api = new FakeApi();
  await renderApp(api, null);

  await submitSignUp(api, ' Ana@Example.com ');
  await fillField('Your name', 'Ana');
  await pressButton('Get started');

  expect(await screen.findByText('Hello, Ana')).toBeOnTheScreen();
});

test('an invitation link fills in the name of a new user', async () => {
  const api = new FakeApi();
  const owner = await api.signUp('Ana');
  const { memberIds } = await createGroup(owner, ['Ben']);
  const { code } = await api.routes['POST /invites']({ userId: owner.id, body: { memberId: memberIds.Ben } });
  await renderApp(api, null, `/groups/join?code=${code}`);

  await submitSignUp(api, 'ben@example.com');

  expect(await screen.findByDisplayValue('Ben')).toBeOnTheScreen();
});

test('a wrong password shows the reason and keeps the email', async () => {
  await renderApp(new FakeApi(), null);

  await pressButton('Sign in');
  await fillField('Email', 'ana@example.com');
  await fillField('Password', randomUUID());
  await pressButton('Sign in');

  expect(await screen.findByText('The email or password is wrong')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ana@example.com')).toBeOnTheScreen();
});

test('a revoked session returns the user to Sign in', async () => {
  const api = new FakeApi();
  await renderApp(api, await api.signUp('Ana'));

  api.userIdsByToken.clear();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('an unreachable API shows the offline banner and keeps the user signed in', async () => {
  const api = new FakeApi();
  await renderApp(api, await api.signUp('Ana'));

  api.isOffline = true;

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByText('Hello, Ana')).toBeOnTheScreen();
});
