import { createSpendingHistory } from '@/test/support/insights';
import { expect, getTab, getVisibleText, test } from './fixtures';

test("the dashboard's spending leads through its category to the group expense", async ({ server, openApp }) => {
  const user = await server.signUp('Ana');
  await createSpendingHistory(user);
  const page = await openApp(user, '/home');

  await page.getByRole('button', { name: /^Spent in .* \$520\.00/ }).click();
  await expect(getVisibleText(page, '$520.00')).toBeVisible();
  await page.getByRole('button', { name: 'Groceries 13.5% $70.00' }).click();
  await expect(getVisibleText(page, '$70.00')).toBeVisible();
  await page.getByRole('button', { name: /^Weekly shop/ }).click();
  await expect(page).toHaveURL(/\/home\/expense\//);
});

test('the selected dashboard survives a reload', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Ana'), '/home');
  await getTab(page, 'Family').click();
  await expect(page).toHaveURL('/home?dashboard=family');
  await page.reload();
  await expect(getTab(page, 'Family')).toHaveAttribute('aria-selected', 'true');
});
