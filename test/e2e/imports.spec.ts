import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { addTransaction, createAccount } from '@/test/support/accounts';
import { addExpense, createGroup } from '@/test/support/groups';
import { buildStatementCsv, SPLITWISE_CSV } from '@/test/support/imports';
import { expect, getButton, getField, getVisibleText, pickOption, test } from './fixtures';

async function chooseFile(page, text, name = 'statement.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function downloadText(page, buttonName) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

async function importSplitwiseGroup(page) {
  await page.getByRole('button', { name: 'Import from Splitwise' }).click();
  await chooseFile(page, SPLITWISE_CSV, 'lake-trip_2026-06-30_export.csv');
  await pickOption(page, 'Which one is you\\?', 'Ana');
  await getButton(page, 'Import group').click();
  await expect(getVisibleText(page, 'The balances equal the file’s own totals to the cent.')).toBeVisible();
}

async function confirmStatement(page) {
  await page.getByRole('button', { name: /^Import \d+ row/ }).click();
  await expect(getVisibleText(page, 'Statement imported')).toBeVisible();
}

test('an imported Splitwise expense opens in the ordinary editor', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Ana'), '/groups');
  await importSplitwiseGroup(page);
  await getButton(page, 'Open group').click();
  await page.getByRole('button', { name: 'Ferry, return' }).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('dialog').locator('input[value="Ferry, return"]').fill('Night ferry');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Night ferry').first()).toBeVisible();
});

test('a Splitwise import can be undone after leaving its result', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const page = await openApp(ana, '/groups');
  await importSplitwiseGroup(page);
  await page.reload();
  await page.getByRole('button', { name: 'Undo the import of' }).click();
  await getButton(page.getByRole('alertdialog'), 'Undo').click();
  await expect(getVisibleText(page, 'Import undone')).toBeVisible();
  expect((await ana.pullView()).listAll('team')).toEqual([]);
});

test('a card bill imported from both sides is one transfer', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const bankId = await createAccount(ana);
  const cardId = await createAccount(ana, { name: 'Visa', type: 'credit' });
  const page = await openApp(ana, `/finance/account/${bankId}/import`);
  await chooseFile(page, 'Date;Details;Debit;Credit\r\n05/02/2026;CARD SERVICES;300,00;');
  await getButton(page, '5 February 2026').click();
  await confirmStatement(page);

  await page.goto(`/finance/account/${cardId}/import`);
  await chooseFile(page, buildStatementCsv('2026-01-20,AIRLINE,300.00', '2026-02-06,PAYMENT THANK YOU,-300.00'));
  await getButton(page, 'Money out').click();
  await expect(page.getByText('Transfer from Everyday')).toBeVisible();
  await confirmStatement(page);

  const kinds = (await ana.pullView()).listAll('transaction').map(({ kind }) => kind);
  expect(kinds.sort()).toEqual(['expense', 'transfer_in', 'transfer_out']);
});

test('a statement whose reply is lost is saved once and shown as imported', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const page = await openApp(ana, `/finance/account/${await createAccount(ana)}/import`);
  await page.route('**/imports/statement/commit', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await chooseFile(page, buildStatementCsv('2026-01-15,Bakery,-4.00'));
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await getVisibleText(page, 'Statement imported').waitFor();
  expect((await ana.pullView()).listAll('transaction')).toHaveLength(1);
});

test('the steps after choosing a file have no accessibility violations', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const page = await openApp(ana, `/finance/account/${await createAccount(ana)}/import`);
  const listViolations = async () =>
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations;

  await chooseFile(page, buildStatementCsv('2026-01-15,Bakery,-4.00', 'Pending,Taxi,-9.00'));
  await expect(getButton(page, 'Import 1 row')).toBeVisible();
  expect(await listViolations()).toEqual([]);

  await page.goto('/groups/import/splitwise');
  await chooseFile(page, SPLITWISE_CSV);
  await expect(getField(page, 'Group name')).toBeVisible();
  expect(await listViolations()).toEqual([]);
});

test('a group is exported as CSV', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const group = await createGroup(ana, ['Ben']);
  await addExpense(ana, group, { amount: 1000, date: '2026-08-01' });
  const page = await openApp(ana, `/groups/group/${group.id}/settings`, { timezoneId: 'America/Los_Angeles' });
  expect(await downloadText(page, 'Export as CSV')).toContain('2026-08-01,Expense,Groceries,,10.00,USD');
});

test('an account is exported as CSV', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const accountId = await createAccount(ana);
  await addTransaction(ana, accountId, { amount: 400, date: '2026-08-01', note: 'Bakery' });
  const page = await openApp(ana, `/finance/account/${accountId}`);
  await getButton(page, 'Account menu').click();
  expect(await downloadText(page, 'Export')).toContain('2026-08-01,Bakery,,Expense,,-4.00,USD,-4.00');
});

test('all of a user’s data is exported as JSON', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const accountId = await createAccount(ana);
  const page = await openApp(ana, '/more/settings');
  const { records } = JSON.parse(await downloadText(page, 'Export'));
  expect(records).toMatchObject({ user: [{ email: ana.email }], account: [{ id: accountId }] });
});
