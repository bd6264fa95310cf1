import { AxeBuilder } from '@axe-core/playwright';
import { commonStrings } from '@/src/constants/common.strings';
import { TABS } from '@/src/constants/navigation.config';
import { fillPath, listParamNames, SCREEN_LINKS, SIGNED_OUT_LINKS } from '@/test/support/screenLinks';
import { createFullScenario, createNoEntriesScenario } from '@/test/support/screenScenarios';
import { expect, getButton, getTab, getVisibleText, test } from './fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];

test.describe.configure({ mode: 'parallel' });

/** Legacy mode skips the extra page that axe opens to merge the results of iframes, and the app has none. */
function createAxeBuilder(page) {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function listViolations(axeBuilder) {
  const { violations } = await axeBuilder.analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

async function switchColorScheme(page, colorScheme) {
  const previousColor = await page.evaluate(() => document.body.style.backgroundColor);
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((color) => document.body.style.backgroundColor !== color, previousColor);
}

/** Runs every axe rule in the light theme and the contrast rule in the dark theme, which changes only colours. */
async function auditPage(page) {
  await expect(getVisibleText(page, commonStrings.crash.title)).toHaveCount(0);
  await expect(getVisibleText(page, commonStrings.missing.title)).toHaveCount(0);
  expect.soft(await listViolations(createAxeBuilder(page)), `${page.url()} in light`).toEqual([]);

  await switchColorScheme(page, 'dark');
  expect
    .soft(await listViolations(createAxeBuilder(page).withRules('color-contrast')), `${page.url()} in dark`)
    .toEqual([]);
  await switchColorScheme(page, 'light');
}

function isOpaque(element) {
  for (let node = element; node; node = node.parentElement) {
    if (getComputedStyle(node).opacity !== '1') return false;
  }
  return true;
}

async function auditSheet(page, buttonName) {
  const sheet = page.getByRole('dialog').or(page.getByRole('alertdialog'));
  await getButton(page, buttonName).click();
  // Contrast is lower while the sheet fades in.
  await page.waitForFunction(isOpaque, await sheet.elementHandle());
  await auditPage(page);
  await getButton(sheet, /^(Close|Cancel)$/).click();
  await expect(sheet).toHaveCount(0);
}

/** The app handles history events only once its signed-in or signed-out navigator has mounted. */
function waitForNavigator(page) {
  const signedOutButton = getButton(page, /^(Back|Sign in)$/);
  return getTab(page, 'Home').or(signedOutButton).first().waitFor();
}

/** Navigates through the History API, which is several times faster than loading the app again. */
function pushPath(path) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

async function auditScreen(page, { path, title }, params = {}) {
  await waitForNavigator(page);
  await page.evaluate(pushPath, fillPath(path, params));
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await auditPage(page);
}

test('the sign-in screens pass the audit', async ({ openApp }) => {
  const page = await openApp(null);

  for (const link of SIGNED_OUT_LINKS) await auditScreen(page, link);
});

for (const tab of TABS) {
  const links = SCREEN_LINKS.filter(({ path }) => path.startsWith(`/${tab.path}`));

  test(`the empty ${tab.name} screens pass the audit`, async ({ server, openApp }) => {
    const page = await openApp(await server.signUp('Ana'));

    for (const link of links.filter(({ path }) => listParamNames(path).length === 0)) await auditScreen(page, link);
  });

  test(`the full ${tab.name} screens and their sheets pass the audit`, async ({ server, openApp }) => {
    const { user, params } = await createFullScenario(server);
    const page = await openApp(user);

    for (const link of links) {
      await auditScreen(page, link, params);
      for (const buttonName of link.sheetButtons ?? []) await auditSheet(page, buttonName);
    }
  });
}

test('the screens of records without entries pass the audit', async ({ server, openApp }) => {
  const { user, params } = await createNoEntriesScenario(server);
  const links = SCREEN_LINKS.filter(({ path }) => listParamNames(path).some((name) => name in params));
  const page = await openApp(user);

  for (const link of links) await auditScreen(page, link, params);
});
