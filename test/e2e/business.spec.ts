import { readFile } from 'node:fs/promises';
import { buildPng } from '@/test/support/attachments';
import { addApprovedExpense, addBusinessExpense, createStudio } from '@/test/support/business';
import { expect, getButton, getField, getTab, getVisibleText, pickOption, test } from './fixtures';

test('check 9: approving 150 on top of 700 shows 85% of the budget and alerts the managers', async ({
  server,
  openApp,
}) => {
  const studio = await createStudio(server);
  const projectPath = `/more/project/${studio.project.id}`;
  await addApprovedExpense(studio, { amount: 70_000, note: 'Design' });

  const memberPage = await openApp(studio.member, projectPath);
  await getButton(memberPage, 'Add expense').click();
  await getField(memberPage, 'Amount').fill('150');
  await getField(memberPage, 'Note').fill('Hosting');
  await getButton(memberPage, 'Save').click();
  await expect(getVisibleText(memberPage, 'Pending')).toBeVisible();
  await expect(getVisibleText(memberPage, '70% of $1,000.00')).toBeVisible();

  const ownerPage = await openApp(studio.owner, '/more/approvals');
  await getButton(ownerPage, 'Approve: Hosting').click();

  await expect(getVisibleText(memberPage, '85% of $1,000.00')).toBeVisible();
  await ownerPage.goto(projectPath);
  await expect(getVisibleText(ownerPage, '85% of $1,000.00')).toBeVisible();
  for (const manager of [studio.owner, studio.manager]) {
    const page = await openApp(manager, '/more');
    await page.getByRole('button', { name: 'Notifications' }).click();
    await expect(page.getByRole('button', { name: /80%/ })).toHaveCount(1);
  }
});

test('a new user sets up a team and a project, and a foreign expense counts at its rate', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp('Ana'), '/home');

  await getTab(page, 'Business').click();
  await getButton(page, 'Create first team').click();
  await getField(page, 'Team name').fill('Studio');
  await getField(page, 'Team budget (optional)').fill('1000');
  await getButton(page, 'Save').click();

  await getButton(page, 'Create first project').click();
  await getField(page, 'Project name').fill('Website');
  await getField(page, 'Project budget').fill('200');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount').fill('100');
  await pickOption(page, 'Currency', /^EUR/);
  await getField(page, 'USD for 1 EUR').fill('1.1');
  await expect(getVisibleText(page, 'That is $110.00')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '55% of $200.00')).toBeVisible();
  await expect(getVisibleText(page, '11% of $1,000.00')).toBeVisible();
});

test('a manager sees the receipt that a member attached to a new expense', async ({ server, openApp }) => {
  const studio = await createStudio(server);
  const memberPage = await openApp(studio.member, `/more/project/${studio.project.id}`);

  await getButton(memberPage, 'Add expense').click();
  await getField(memberPage, 'Amount').fill('42');
  await getButton(memberPage, 'Add photo or file').click();
  const fileChooser = memberPage.waitForEvent('filechooser');
  await getButton(memberPage, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'taxi.png', mimeType: 'image/png', buffer: buildPng() });
  await expect(getButton(memberPage, 'Remove taxi.png')).toBeVisible();
  await getButton(memberPage, 'Save').click();

  const managerPage = await openApp(studio.manager, '/more/approvals');
  await managerPage.getByRole('button', { name: '$42.00' }).click();
  await expect(getButton(managerPage, 'View taxi.png')).toBeVisible();
});

test("a member reads the note of a manager's rejection", async ({ server, openApp }) => {
  const studio = await createStudio(server);
  const expenseId = await addBusinessExpense(studio);
  const managerPage = await openApp(studio.manager, '/more/approvals');

  await getButton(managerPage, 'Reject with note: Hosting').click();
  await managerPage.getByRole('textbox').fill('Attach the receipt');
  await getButton(managerPage, 'Reject').click();

  const memberPage = await openApp(studio.member, `/more/business-expense/${expenseId}`);
  await expect(getVisibleText(memberPage, 'Mia: “Attach the receipt”')).toBeVisible();
});

test('an approval made offline is rolled back if the expense changed meanwhile', async ({ server, openApp }) => {
  const studio = await createStudio(server);
  const id = await addBusinessExpense(studio);
  const page = await openApp(studio.manager, '/more/approvals');
  await expect(getButton(page, 'Approve: Hosting')).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Approve: Hosting').click();
  await expect(getVisibleText(page, 'Nothing to approve')).toBeVisible();
  await studio.member.runCommand('businessExpense.update', { id, money: { amount: 90_000, currency: 'USD' } });
  await page.context().setOffline(false);

  await expect(page.getByText(/This expense has changed/).first()).toBeVisible();
  await expect(getVisibleText(page, '$900.00')).toBeVisible();
});

test('deleting an expense after confirming frees the budget', async ({ server, openApp }) => {
  const studio = await createStudio(server);
  await addApprovedExpense(studio);
  const page = await openApp(studio.member, `/more/project/${studio.project.id}`);

  await page.getByRole('button', { name: 'Hosting' }).click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(getVisibleText(page, '0% of $1,000.00')).toBeVisible();
});

test('a report downloads as a CSV file in which a name is not a formula', async ({ server, openApp }) => {
  const studio = await createStudio(server);
  await studio.owner.runCommand('project.update', { id: studio.project.id, name: '=Café' });
  await addApprovedExpense(studio, { amount: 70_000 });
  const page = await openApp(studio.manager, '/more/reports');

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export as CSV').click()]);

  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(download.suggestedFilename()).toMatch(/\.csv$/);
  expect(lines[0]).toBe('\ufeffProject,Section,Item,Value,Unit');
  expect(lines).toContain(`"'=Café",Budget,Spent,700.00,USD`);
});
