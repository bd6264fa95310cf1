import { randomUUID } from 'node:crypto';
import { addExpense, createGroup } from '@/test/support/groups';
import { expect, getButton, getField, getTab, getVisibleText, test } from './fixtures';

async function signUpOnPage(page, server, email, name) {
  await getButton(page, 'Create account').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'New password').fill(randomUUID());
  await getField(page, 'Code').fill(server.mailbox.getLastCode(email));
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill(name);
  await getButton(page, 'Get started').click();
}

async function addExpenseOnPage(page, amountText, note) {
  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount').fill(amountText);
  await getField(page, 'Note').fill(note);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, note)).toBeVisible();
}

test('check 1: a new user splits 100.00 among three and sees who owes whom', async ({ server, openApp }) => {
  const page = await openApp(null);
  await signUpOnPage(page, server, `${randomUUID()}@example.com`, 'Ana');
  await expect(getTab(page, 'Personal')).toHaveAttribute('aria-selected', 'true');

  await getTab(page, 'Groups').click();
  await getButton(page, 'Create first group').click();
  await getField(page, 'Group name').fill('Maple Street');
  await getField(page, 'Person 1').fill('Ben');
  await getField(page, 'Person 2').fill('Cleo');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add expense').click();
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type('100.00');
  await expect(page.getByRole('dialog').getByText(/^\$33\.3\d$/)).toHaveText(['$33.34', '$33.33', '$33.33']);
  await getButton(page, 'Save').click();

  await getTab(page, 'Balances').click();
  await expect(page.getByRole('button', { name: /^Ben owes you/ })).toContainText('$33.33');
  await expect(page.getByRole('button', { name: /^Cleo owes you/ })).toContainText('$33.33');
});

test('check 2: percents that total 90 block saving', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const page = await openApp(ana, `/groups/group/${(await createGroup(ana, ['Ben'])).id}`);

  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount').fill('100');
  await getTab(page, 'Percent').click();
  await getField(page, 'Percent of You').fill('50');
  await getField(page, 'Percent of Ben').fill('40');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Percents must total 100');
  expect((await ana.pullView()).listAll('expense')).toEqual([]);
});

test('three expenses added offline survive a reload and reach the other member', async ({ server, openApp }) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const path = `/groups/group/${(await createGroup(ana, [ben])).id}`;
  const [anaPage, benPage] = [await openApp(ana, path), await openApp(ben, path)];
  await expect(getButton(anaPage, 'Add expense')).toBeVisible();

  const apiPattern = /\/(sync|mutations)/;
  await anaPage.route(apiPattern, (route) => route.abort());
  await addExpenseOnPage(anaPage, '10', 'Bread');
  await addExpenseOnPage(anaPage, '20', 'Cheese');
  await addExpenseOnPage(anaPage, '30.01', 'Wine');
  await anaPage.reload();
  await expect(getVisibleText(anaPage, 'Pending sync')).toHaveCount(3);
  await expect(anaPage.getByText('You are offline. 3 changes are waiting.')).toBeVisible();

  await anaPage.unroute(apiPattern);
  await expect(getVisibleText(anaPage, 'Pending sync')).toHaveCount(0);
  for (const page of [anaPage, benPage]) {
    await getTab(page, 'Balances').click();
    await expect(page.getByText(/^[+−]\$/)).toHaveText(['+$30.00', '−$30.00']);
  }
});

test('someone with only the invitation mail signs up and takes over their debt', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const group = await createGroup(ana, ['Ben']);
  await addExpense(ana, group, { amount: 6000 });
  const email = `${randomUUID()}@example.com`;
  const anaPage = await openApp(ana, `/groups/members/${group.id}`);
  await anaPage.getByRole('button', { name: /^Ben/ }).click();
  await getButton(anaPage, 'Invite by email').click();
  await getField(anaPage, 'Email').fill(email);
  await getButton(anaPage, 'Send').click();
  await expect(anaPage.getByText(`Invitation sent to ${email}`)).toBeVisible();

  const page = await openApp(null, /http\S+/.exec(server.mailbox.getLastMail(email).text)[0]);
  await signUpOnPage(page, server, email, 'Benjamin');
  await getButton(page, 'Join').click();

  await getTab(page, 'Balances').click();
  await expect(page.getByRole('button', { name: /^You owe Ana/ })).toContainText('$30.00');
});

test('a registered user accepts an invitation from Home, without the mail', async ({ server, openApp }) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await createGroup(ana, ['Benjamin']);
  await ana.requestJson('/invites', { memberId: group.memberIds.Benjamin, email: ben.email });
  const page = await openApp(ben, '/home');

  await getButton(page, 'Join Maple Street').click();

  await expect(getButton(page, 'Add expense')).toBeVisible();
});

test('five quick taps on Save make one expense', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const page = await openApp(ana, `/groups/group/${(await createGroup(ana, ['Ben'])).id}`);
  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount').fill('10');

  await getButton(page, 'Save').evaluate((button) => Array.from({ length: 5 }, () => button.click()));

  await expect(page.getByText(/You paid \$10\.00/)).toHaveCount(1);
  expect((await ana.pullView()).listAll('expense')).toHaveLength(1);
});

test('an expense added at 17:31 in Los Angeles is dated that day', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const page = await openApp(ana, `/groups/group/${(await createGroup(ana)).id}`, {
    timezoneId: 'America/Los_Angeles',
  });
  await page.clock.setFixedTime('2026-07-31T17:31:00-07:00');

  await addExpenseOnPage(page, '10', 'Tacos');

  await expect.poll(async () => (await ana.pullView()).listAll('expense')[0]?.date).toBe('2026-07-31');
});

for (const timezoneId of ['Etc/GMT+8', 'Pacific/Kiritimati']) {
  test(`an expense of 1 August is listed on 1 August in ${timezoneId}`, async ({ server, openApp }) => {
    const ana = await server.signUp('Ana');
    const group = await createGroup(ana);
    await addExpense(ana, group, { amount: 1000, date: '2024-08-01' });

    const page = await openApp(ana, `/groups/group/${group.id}`, { timezoneId });

    await expect(page.getByRole('heading', { name: 'August 2024' })).toBeVisible();
    await expect(page.getByText(/^1 Aug ·/)).toBeVisible();
  });
}

test("the browser's Back asks before discarding a changed form", async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  await createGroup(ana, ['Ben']);
  const page = await openApp(ana, '/groups');
  await page.getByRole('button', { name: /^Maple Street/ }).click();
  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount').fill('42');

  await page.evaluate(() => history.back());
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Amount')).toHaveValue('42');
});

test('swiping an expense deletes it, and Undo brings it back', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const group = await createGroup(ana, ['Ben']);
  await addExpense(ana, group, { amount: 1000, note: 'Paint' });
  const page = await openApp(ana, `/groups/group/${group.id}`);

  const { x, y, width, height } = await page.getByRole('button', { name: /^Paint/ }).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + height / 2, { steps: 15 });
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, 'Paint')).toBeVisible();
});
