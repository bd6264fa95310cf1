import { addExpense, createGroup } from '@/test/support/groups';
import { expect, getButton, test } from './fixtures';

test('a new expense raises the badge, and its notification opens it', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const ben = await server.signUp('Ben');
  const group = await createGroup(ana, [ben]);
  const page = await openApp(ben, '/home');
  await expect(getButton(page, 'Notifications')).toBeVisible();

  const expenseId = await addExpense(ana, group, { amount: 4_000, note: 'Pizza' });
  await getButton(page, 'Notifications, 1 unread').click();
  await page.getByRole('button', { name: 'Ana added an expense' }).click();
  await expect(page).toHaveURL(`/home/expense/${expenseId}`);
});
