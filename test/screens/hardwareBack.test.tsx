import { act, screen, waitFor } from '@testing-library/react-native';
import pull from 'lodash/pull';
import { BackHandler } from 'react-native';
import { FakeApi } from '@/test/support/fakeApi';
import { fillField, pressButton, renderApp } from './renderApp';

const listeners = [];

/** Like Android, calls the newest listener first and stops at the first that returns true. */
function pressHardwareBack() {
  return act(async () => void listeners.findLast((listener) => listener()));
}

function waitUntilClosed(title) {
  return waitFor(() => expect(screen.queryByRole('heading', { name: title })).not.toBeOnTheScreen());
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => pull(listeners, listener) };
  });
  const api = new FakeApi();
  await renderApp(api, await api.signUp('Ana'), '/finance/goals');
});

test('Back leaves a screen that a link opened', async () => {
  await pressHardwareBack();

  expect(await screen.findByRole('heading', { name: 'Finance' })).toBeOnTheScreen();
});

test('Back closes a sheet and keeps its screen', async () => {
  await pressButton('Create first goal');

  await pressHardwareBack();
  await waitUntilClosed('New goal');

  expect(await screen.findByRole('heading', { name: 'Goals' })).toBeOnTheScreen();
});

test('Back closes a picker and keeps its form', async () => {
  await pressButton('Create first goal');
  await pressButton(/^Currency:/);

  await pressHardwareBack();
  await waitUntilClosed('Currency');

  expect(await screen.findByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
});

test('Back asks before discarding a changed form', async () => {
  await pressButton('Create first goal');
  await fillField('Name', 'New bike');

  await pressHardwareBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
