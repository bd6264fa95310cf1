import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@/core/commands/refusal';
import { cancelDeletion, requestDeletion } from '@/core/deletion/requests';
import { FakeApi } from '@/test/support/fakeApi';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

let api, user;
beforeEach(async () => {
  api = new FakeApi();
  user = await api.signUp('Ana');
});

const openSettings = () => renderApp(api, user, '/more/settings');
const waitForStoredUser = (expectedFields) =>
  waitFor(() => expect(api.view.get('user', user.id)).toMatchObject(expectedFields));

function addCommandRoute(routeKey, command) {
  api.routes[routeKey] = ({ userId }) => api.runServerCommand(userId, command).then(() => ({}));
}

test('a new name reaches the server', async () => {
  await openSettings();

  await pressButton(/^Ana/);
  await fillField('Your name', 'Ana Lima');
  await pressButton('Save');

  await waitForStoredUser({ name: 'Ana Lima' });
});

test('a new default currency reaches the server', async () => {
  await openSettings();

  await pressButton(/^Default currency/);
  await pressControl('radio', /EUR/);

  await waitForStoredUser({ currency: 'EUR' });
});

test('turning a notification toggle off mutes its topic', async () => {
  await openSettings();

  await pressControl('switch', 'Debts');

  await waitForStoredUser({ mutedTopics: ['debts'] });
});

test('a deletion request shows the date of the deletion', async () => {
  addCommandRoute('POST /user/deletion', requestDeletion);
  await openSettings();

  await pressButton('Request data deletion');
  await fillField('Password', 'a password');
  await pressButton('Request');

  expect(await screen.findByText(/^Your data will be deleted on/)).toBeOnTheScreen();
});

test('a deletion request can be cancelled', async () => {
  addCommandRoute('POST /user/deletion/cancel', cancelDeletion);
  await api.runServerCommand(user.id, requestDeletion);
  await openSettings();

  await pressButton('Cancel deletion');

  await waitForStoredUser({ deletionRequestedAt: null });
});

test("a deleted user's device drops its session, cache and unsent edits", async () => {
  const { storage } = await openSettings();
  api.userIdsByToken.clear();
  api.publicRoutes['POST /auth/refresh'] = () => Promise.reject(new Refusal(410, 'This account has been deleted'));

  await pressControl('switch', 'Debts');
  await screen.findByRole('button', { name: 'Create account' });

  await waitFor(async () => expect(await storage.getAllKeys()).toEqual(['preferences']));
});
