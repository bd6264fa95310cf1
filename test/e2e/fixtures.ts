import { expect, test as baseTest } from '@playwright/test';
import { startProductionServer } from '@/test/support/serverProcess';

export { expect };

/** Opens the app in a new browser context, signed in as `user` unless that is null. */
export async function openAppPage(browser, serverUrl, user, path = '/', contextOptions = {}) {
  const localStorage = user ? [{ name: 'session', value: JSON.stringify(user.session) }] : [];
  const context = await browser.newContext({
    baseURL: serverUrl,
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...contextOptions,
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // The browser itself logs every failed request, which offline and refusal tests cause on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      errors.push(message.text());
  });
  await page.goto(path);
  return { page, errors };
}

/**
 * `server` is the production build on a throwaway database; `serverSettings` adds to its environment.
 * `openApp(user, path)` returns a page, and fails the test if that page logs an error.
 */
export const test = baseTest.extend({
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, provide) => {
      const server = await startProductionServer(serverSettings);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  openApp: async ({ browser, server }, provide) => {
    const openedPages = [];
    await provide(async (user, path, contextOptions) => {
      const opened = await openAppPage(browser, server.url, user, path, contextOptions);
      openedPages.push(opened);
      return opened.page;
    });
    for (const { page } of openedPages) await page.context().close();
    expect(openedPages.flatMap(({ errors }) => errors)).toEqual([]);
  },
});

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getTab(scope, name) {
  return scope.getByRole('tab', { name, exact: true });
}

/** Ignores the screens further down the stack, which stay in the document. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Opens the picker field `label` and picks `optionName`. */
export async function pickOption(page, label, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) }).click();
  await page.getByRole('radio', { name: optionName }).click();
}
