import { buildPng } from '@/test/support/attachments';
import { addExpense, createGroup } from '@/test/support/groups';
import { expect, getButton, getTab, getVisibleText, test } from './fixtures';

test('check 3: a share marked paid with a photo is settled once the receiver confirms', async ({ server, openApp }) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await createGroup(ana, [ben]);
  const expenseId = await addExpense(ana, group, { amount: 6667 });

  const benPage = await openApp(ben, `/groups/expense/${expenseId}`);
  await benPage.getByRole('button', { name: /^You.*Unpaid.*Mark paid.*\$33\.33/ }).click();
  await getButton(benPage, 'Add photo or file').click();
  const fileChooser = benPage.waitForEvent('filechooser');
  await getButton(benPage, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'transfer.png', mimeType: 'image/png', buffer: buildPng() });
  await expect(getButton(benPage, 'Remove transfer.png')).toBeVisible();
  await getButton(benPage, 'Save').click();
  await expect(getVisibleText(benPage, 'Claimed')).toBeVisible();

  const anaPage = await openApp(ana, '/home/notifications');
  await anaPage.getByRole('button', { name: /Ben.*\$33\.33/ }).click();
  await expect(getButton(anaPage, 'View transfer.png')).toBeVisible();
  await getButton(anaPage, 'Confirm').click();

  await expect(getVisibleText(benPage, 'Paid')).toHaveCount(2);
  await getTab(anaPage, 'Groups').click();
  await expect(anaPage.getByRole('button', { name: /^Maple Street/ })).toContainText('settled up');
});

test('check 11: a viewer has no edit or delete button, and the server refuses their edit', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await createGroup(ana, [ben]);
  const expenseId = await addExpense(ben, group, { amount: 1000, note: 'Paint' });
  await ana.runCommand('membership.setRole', { id: group.memberIds.Ben, role: 'viewer' });

  const ownerPage = await openApp(ana, `/groups/expense/${expenseId}`);
  const viewerPage = await openApp(ben, `/groups/expense/${expenseId}`);

  await expect(getVisibleText(viewerPage, 'Paint')).toBeVisible();
  for (const name of ['Edit', 'Delete']) {
    await expect(getButton(ownerPage, name)).toBeVisible();
    await expect(getButton(viewerPage, name)).toHaveCount(0);
  }
  expect((await ben.tryCommand('expense.update', { id: expenseId, note: 'Changed' })).status).toBe(403);
});
