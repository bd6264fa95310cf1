import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { Root } from '@/app/root';
import { FAKE_API_URL } from '@/test/support/fakeApi';
import { MemoryStorage } from '@/test/support/memoryStorage';

/** Renders the whole app on `fakeApi`, opened at the link `path` and signed in as `user` unless that is null. */
export async function renderApp(fakeApi, user, path = '/home', extraDependencies = {}) {
  const dependencies = {
    apiUrl: FAKE_API_URL,
    fetch: fakeApi.fetch,
    storage: new MemoryStorage(),
    createId: randomUUID,
    getDeviceTime: () => Date.now(),
    ...extraDependencies,
  };
  if (user) await dependencies.storage.setItem('session', JSON.stringify(fakeApi.createSession(user.id)));
  jest.mocked(useLinkingURL).mockReturnValue(`tallykin:/${path}`);
  render(<Root dependencies={dependencies} />);
  await screen.findByRole(user ? 'tab' : 'button', { name: user ? 'Home' : 'Sign in' });
  return dependencies;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
