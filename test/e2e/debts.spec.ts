import { buildPng } from '@/test/support/attachments';
import { createSentDebt, createSignedDebt, tryEditTerms } from '@/test/support/debts';
import { expect, getButton, getField, getVisibleText, test } from './fixtures';

const getMailedLink = (server, user) => /^http\S+$/m.exec(server.mailbox.getLastMail(user.email).text)[0];

async function signOpenDebt(page) {
  await getButton(page, 'Sign').click();
  await getButton(page, 'Agree and sign').click();
}

async function attachPhoto(page) {
  await getButton(page.getByRole('dialog'), 'Add photo or file').click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooserPromise).setFiles({ name: 'proof.png', mimeType: 'image/png', buffer: buildPng() });
  await expect(getButton(page, 'Remove proof.png')).toBeVisible();
}

test('check 8: editing the amount of a signed debt clears the signatures', async ({ server, openApp }) => {
  const [lender, borrower] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  const lenderPage = await openApp(lender, '/finance/debts');
  await getButton(lenderPage, 'Create first debt').click();
  await getField(lenderPage, 'Amount').fill('500');
  await getField(lenderPage, 'Lent to').fill('Ben');
  await getField(lenderPage, 'Their email (optional)').fill(borrower.email);
  await getButton(lenderPage, 'Save').click();
  await signOpenDebt(lenderPage);
  const borrowerPage = await openApp(borrower, getMailedLink(server, borrower));
  await expect(getVisibleText(borrowerPage, 'Awaiting signature')).toBeVisible();

  await signOpenDebt(borrowerPage);
  await expect(getVisibleText(lenderPage, 'Active')).toBeVisible();
  await getButton(lenderPage, 'Edit').click();
  await getField(lenderPage, 'Amount').fill('600');
  await getButton(lenderPage, 'Save').click();

  for (const page of [lenderPage, borrowerPage]) {
    await expect(getVisibleText(page, '$600.00')).toBeVisible();
    await expect(getVisibleText(page, 'Awaiting signature')).toBeVisible();
    await expect(getVisibleText(page, 'Not signed')).toHaveCount(2);
  }
});

test('the mailed link opens the debt after signing in', async ({ server, openApp }) => {
  const [lender, borrower] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  await createSentDebt(lender, borrower);
  const page = await openApp(null, getMailedLink(server, borrower));

  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(borrower.email);
  await getField(page, 'Password').fill(borrower.password);
  await getButton(page, 'Sign in').click();

  await expect(getVisibleText(page, 'You borrowed from Ana')).toBeVisible();
});

test('a signature made offline on terms that have since changed is refused', async ({ server, openApp }) => {
  const [lender, borrower] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  const id = await createSentDebt(lender, borrower);
  const page = await openApp(borrower, `/finance/debt/${id}`);
  await expect(getButton(page, 'Sign')).toBeVisible();
  await page.context().setOffline(true);
  await signOpenDebt(page);
  await expect(getVisibleText(page, 'Pending sync')).toBeVisible();

  await tryEditTerms(lender, id, { amount: 90_000 });
  await page.context().setOffline(false);

  await expect(page.getByText('The terms of this debt have changed').filter({ visible: true })).toBeVisible();
  await expect(getVisibleText(page, 'Not signed')).toHaveCount(2);
});

test("the lender settles a debt by confirming the borrower's proof", async ({ server, openApp }) => {
  const [lender, borrower] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  const path = `/finance/debt/${await createSignedDebt(lender, borrower)}`;
  const borrowerPage = await openApp(borrower, path);
  await getButton(borrowerPage, 'Record payment').click();
  await getField(borrowerPage, 'Amount').fill('450');
  await attachPhoto(borrowerPage);
  await getButton(borrowerPage, 'Save').click();
  const lenderPage = await openApp(lender, path);
  await expect(lenderPage.getByText('Recorded by Ben · With proof')).toBeVisible();

  await getButton(lenderPage, 'Settle').click();
  await getButton(lenderPage, 'Confirm proof').click();

  await expect(getVisibleText(borrowerPage, 'Settled')).toBeVisible();
});
