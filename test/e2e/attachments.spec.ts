import { readFile } from 'node:fs/promises';
import { LIMITS } from '@/core/limits';
import { buildPng, HTML_BYTES, PDF_BYTES, uploadFile } from '@/test/support/attachments';
import { getLaunchOptions } from '@/test/support/chromium';
import { addExpense, createGroup } from '@/test/support/groups';
import { expect, getButton, getField, getVisibleText, test } from './fixtures';

const RECEIPT = { name: 'receipt.png', mimeType: 'image/png', buffer: buildPng() };

const launchOptions = getLaunchOptions();
test.use({ launchOptions: { ...launchOptions, args: [...launchOptions.args, '--use-fake-device-for-media-stream'] } });

let ana, ben, group, expenseId, expensePath;
test.beforeEach(async ({ server }) => {
  ana = await server.signUp('Ana');
  ben = await server.signUp('Ben');
  group = await createGroup(ana, [ben]);
  expenseId = await addExpense(ana, group, { amount: 4_000 });
  expensePath = `/groups/expense/${expenseId}`;
});

/** Picks `source` in the open source menu, and answers the file picker with `file`. */
async function chooseFile(page, source, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await fileChooser).setFiles(file);
}

async function waitForAttachment(user) {
  await expect.poll(async () => (await user.pullView()).listAll('attachment')).toHaveLength(1);
  return (await user.pullView()).listAll('attachment')[0];
}

test('a photo above 10 MB is compressed, and another member views it', async ({ openApp }) => {
  const page = await openApp(ana, expensePath);
  const buffer = buildPng(2_400, 1_800);
  expect(buffer.length).toBeGreaterThan(LIMITS.attachmentBytes);
  await getButton(page, 'Add photo or file').click();
  await chooseFile(page, 'Choose a photo', { ...RECEIPT, buffer });
  await getButton(page, 'View receipt.jpg').waitFor();
  expect((await waitForAttachment(ben)).mime).toBe('image/jpeg');

  const benPage = await openApp(ben, expensePath);
  await getButton(benPage, 'View receipt.jpg').click();
  await expect(benPage.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 2_309);
});

test('the receipt of an expense added offline survives a reload and is uploaded', async ({ openApp }) => {
  const page = await openApp(ana, `/groups/group/${group.id}`);
  await getButton(page, 'Add expense').click();
  await page.route(/\/(sync|mutations|attachments)/, (route) => route.abort());
  await getField(page, 'Amount').fill('12');
  await getField(page, 'Note').fill('Taxi');
  await page.getByRole('button', { name: 'receipt' }).click();
  await chooseFile(page, 'Choose a photo', RECEIPT);
  await expect(getButton(page, 'Remove receipt.png')).toBeVisible();
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Taxi' }).click();

  await page.reload();
  await expect(getVisibleText(page, '1 file is waiting to upload')).toBeVisible();
  await page.unrouteAll();
  const { id } = await waitForAttachment(ben);
  expect((await ben.sendRequest(`/attachments/${id}`)).body).toEqual(RECEIPT.buffer);
});

test('a file added without a connection is uploaded on reconnect', async ({ openApp }) => {
  const page = await openApp(ana, expensePath);
  await getButton(page, 'Add photo or file').click();
  await page.context().setOffline(true);
  await chooseFile(page, 'Choose a file', RECEIPT);
  await expect(getVisibleText(page, '1 file is waiting to upload')).toBeVisible();

  await page.context().setOffline(false);
  expect((await waitForAttachment(ben)).fileName).toBe('receipt.png');
});

test('the camera captures a receipt', async ({ openApp }) => {
  const page = await openApp(ana, expensePath, { permissions: ['camera'] });
  await getButton(page, 'Add photo or file').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take photo').click();
  expect(await waitForAttachment(ben)).toMatchObject({ fileName: 'photo.jpg', mime: 'image/jpeg' });
});

test('denied camera access opens the file picker', async ({ openApp }) => {
  const page = await openApp(ana, expensePath, { permissions: [] });
  await getButton(page, 'Add photo or file').click();
  await chooseFile(page, 'Take a photo', RECEIPT);
  await expect(getButton(page, 'View receipt.png')).toBeVisible();
});

test('a file that the server refuses stays, with the reason, until it is discarded', async ({ openApp }) => {
  const page = await openApp(ana, expensePath);
  const reason = page.getByText('receipt.png was not attached. Only photos, PDFs and office documents');
  await getButton(page, 'Add photo or file').click();
  await chooseFile(page, 'Choose a file', { ...RECEIPT, buffer: HTML_BYTES });
  await expect(reason.first()).toBeVisible();

  await page.reload();
  await expect(reason).toBeVisible();
  await getButton(page, 'View receipt.png').click();
  await getButton(page, 'Remove receipt.png').click();
  await getButton(page, 'Remove').click();
  await expect(reason).toBeHidden();
});

test('opening a document downloads it', async ({ openApp }) => {
  await uploadFile(ana, { parentType: 'expense', parentId: expenseId, name: 'bill.pdf', bytes: PDF_BYTES });
  const page = await openApp(ben, expensePath);
  await getButton(page, 'View bill.pdf').click();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Open').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('bill.pdf');
  expect(await readFile(await download.path())).toEqual(PDF_BYTES);
});
