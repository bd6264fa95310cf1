import { createAccount } from '@/test/support/accounts';
import { createGoal } from '@/test/support/goals';
import { expect, getButton, getField, getVisibleText, pickOption, test } from './fixtures';

async function enterContribution(page, amount) {
  await getButton(page, 'Add contribution').click();
  await getField(page, 'Amount').fill(amount);
}

test('check 5: contributions of 250 and 150 toward 1,000 are 40% with 600 remaining', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Ana'), '/finance/goals');
  await getButton(page, 'Create first goal').click();
  await getField(page, 'Name').fill('Summer trip');
  await getField(page, 'Target').fill('1,000');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /^Summer trip/ }).click();

  for (const amount of ['250', '150']) {
    await enterContribution(page, amount);
    await getButton(page, 'Save').click();
  }

  await expect(getVisibleText(page, '40% complete')).toBeVisible();
  await expect(getVisibleText(page, '$600.00 remaining')).toBeVisible();
});

test('deleting a contribution deletes the transaction that debited its account', async ({ server, openApp }) => {
  const user = await server.signUp('Ana');
  await createAccount(user, { name: 'Everyday' });
  const listTransactions = async () => (await user.pullView()).listAll('transaction');
  const page = await openApp(user, `/finance/goal/${await createGoal(user)}`);
  await enterContribution(page, '200');
  await pickOption(page, 'Account', 'Everyday');
  await getButton(page, 'Save').click();
  await expect.poll(listTransactions).toMatchObject([{ amount: 20_000, purpose: 'goal' }]);

  await getButton(page, 'Delete contribution of $200.00').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect.poll(listTransactions).toEqual([]);
});
