import { addTransaction, createAccount } from '@/test/support/accounts';
import { createGroup } from '@/test/support/groups';
import { expect, getButton, getField, getTab, getVisibleText, pickOption, test } from './fixtures';

const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

async function saveSheet(page) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
}

async function createAccountOnPage(page, typeName, textsByLabel) {
  await getRow(page, 'New account').click();
  await getTab(page, typeName).click();
  await fillFields(page, textsByLabel);
  await saveSheet(page);
}

async function addEntryOnPage(page, typeName, textsByLabel) {
  await getButton(page, 'Add').click();
  await getTab(page, typeName).click();
  await fillFields(page, textsByLabel);
  await saveSheet(page);
}

for (const [accountName, legTitle] of [
  ['Bank', 'To Cash'],
  ['Cash', 'From Bank'],
]) {
  test(`check 4: a transfer of 200 moves both balances, and deleting the ${accountName} leg removes both`, async ({
    server,
    openApp,
  }) => {
    const ana = await server.signUp('Ana');
    await createAccount(ana, { name: 'Bank', openingBalance: 50_000 });
    await createAccount(ana, { name: 'Cash', type: 'cash' });
    const page = await openApp(ana, '/finance');

    await getButton(page, 'Transfer').click();
    await getField(page, 'Amount').fill('200');
    await saveSheet(page);
    await expect(getRow(page, 'Bank')).toContainText('$300.00');
    await expect(getRow(page, 'Cash')).toContainText('$200.00');
    await expect.poll(async () => (await ana.pullView()).listAll('transaction')).toHaveLength(2);

    await getRow(page, accountName).click();
    await getRow(page, legTitle).click();
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, 'No transactions yet')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(getRow(page, 'Bank')).toContainText('$500.00');
    await expect(getRow(page, 'Cash')).toContainText('$0.00');
    await expect.poll(async () => (await ana.pullView()).listAll('transaction')).toEqual([]);
  });
}

test('an expense takes two taps and the amount', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  await createAccount(ana, { openingBalance: 50_000 });
  const page = await openApp(ana, '/finance');

  await getButton(page, 'Add').click();
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type('4.80');
  await saveSheet(page);

  await expect(getRow(page, 'Everyday')).toContainText('$495.20');
});

test('a swiped row is deleted, and Undo brings it back', async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  const accountId = await createAccount(ana);
  await addTransaction(ana, accountId, { note: 'Coffee' });
  const page = await openApp(ana, `/finance/account/${accountId}`);

  await getRow(page, 'Coffee').hover();
  const { x, y, height } = await getRow(page, 'Coffee').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No transactions yet')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getRow(page, 'Coffee')).toBeVisible();
});

test("a month of one person's money adds up", async ({ server, openApp }) => {
  const ana = await server.signUp('Ana');
  await createGroup(ana, ['Ben']);
  const page = await openApp(ana, '/finance');

  await test.step('open three accounts', async () => {
    await createAccountOnPage(page, 'Bank', { Name: 'Everyday', 'Opening balance': '1000' });
    await createAccountOnPage(page, 'Card', { Name: 'Travel card', 'Credit limit': '5000' });
    await createAccountOnPage(page, 'Investment', { Name: 'Brokerage' });
  });

  await test.step('receive the salary', () => addEntryOnPage(page, 'Income', { Amount: '3000', Note: 'Salary' }));

  await test.step('pay the rent for two and be repaid half', async () => {
    await getTab(page, 'Groups').click();
    await getRow(page, 'Maple Street').click();
    await getButton(page, 'Add expense').click();
    await fillFields(page, { Amount: '1200', Note: 'Rent' });
    await pickOption(page, 'Account', 'Everyday');
    await saveSheet(page);
    await getTab(page, 'Balances').click();
    await getRow(page, 'Mark paid').click();
    await pickOption(page, 'Received into', 'Everyday');
    await saveSheet(page);
  });

  await test.step('buy with the card, return a part and pay the bill', async () => {
    await getTab(page, 'Finance').click();
    await getRow(page, 'Travel card').click();
    await addEntryOnPage(page, 'Expense', { Amount: '700', Note: 'Flights' });
    await addEntryOnPage(page, 'Expense', { Amount: '80', Note: 'Jacket' });
    await addEntryOnPage(page, 'Refund', { Amount: '30', Note: 'Jacket' });
    await expect(getVisibleText(page, '$4,250.00 available')).toBeVisible();
    await getButton(page, 'Pay bill').click();
    await saveSheet(page);
    await getButton(page, 'Back').click();
  });

  await test.step('move money to the brokerage and buy a fund', async () => {
    await getRow(page, 'Brokerage').click();
    await getButton(page, 'Transfer').click();
    await getField(page, 'Amount').fill('500');
    await saveSheet(page);
    await getRow(page, 'Create first holding').click();
    await fillFields(page, { Symbol: 'WORLD', Quantity: '4', 'Total cost': '400' });
    await page.getByRole('switch', { name: 'Pay from the account’s cash' }).check();
    await saveSheet(page);
    await getButton(page, 'Back').click();
  });

  await expect(getRow(page, 'Everyday')).toContainText('$2,150.00');
  await expect(getRow(page, 'Travel card')).toContainText('$0.00');
  await expect(getRow(page, 'Brokerage')).toContainText('$500.00');
  await expect(getVisibleText(page, '$2,650.00')).toBeVisible();
  await getTab(page, 'Home').click();
  await expect(getRow(page, 'Spent in')).toContainText('$1,350.00');
});
