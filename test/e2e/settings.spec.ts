import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, getButton, getField, getVisibleText, test } from './fixtures';

async function changePassword(page, currentPassword) {
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(currentPassword);
  await getField(page, 'New password').fill(randomUUID());
  await getButton(page, 'Save').click();
}

test('a wrong current password is reported in the form', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Ana'), '/more/settings');

  await changePassword(page, 'wrong password');

  await expect(getVisibleText(page.getByRole('dialog'), 'This is not your current password')).toBeVisible();
});

test('the device that changes the password stays signed in', async ({ server, openApp }) => {
  const user = await server.signUp('Ana');
  const page = await openApp(user, '/more/settings');

  await changePassword(page, user.password);
  await expect(getVisibleText(page, 'Password changed')).toBeVisible();
  await page.getByRole('switch', { name: 'Debts' }).click();

  await expect.poll(async () => (await user.pullView()).get('user', user.id).mutedTopics).toEqual(['debts']);
});

test('the data export is a file that contains the profile', async ({ server, openApp }) => {
  const user = await server.signUp('Ana');
  const page = await openApp(user, '/more/settings');
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'Export all my data').click();

  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain(user.email);
});

test('a deletion request is mailed and can be cancelled', async ({ server, openApp }) => {
  const user = await server.signUp('Ana');
  const page = await openApp(user, '/more/settings');
  await getButton(page, 'Request data deletion').click();
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Request').click();

  await getButton(page, 'Cancel deletion').click();

  await expect(getVisibleText(page, 'Your data will be kept')).toBeVisible();
  expect(server.mailbox.getLastMail(user.email).subject).toBe('Your Tallykin data will be deleted');
});
