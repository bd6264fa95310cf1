import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { LIMITS } from '@/core/limits';
import { addAttachmentRoutes, buildPng, HTML_BYTES, PDF_BYTES, recordAttachment } from '@/test/support/attachments';
import { FakeApi } from '@/test/support/fakeApi';
import { addExpense, createGroup } from '@/test/support/groups';
import { addPersonalTask } from '@/test/support/tasks';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

let api, storedBytesById, ana, ben, group, expenseId;
beforeEach(async () => {
  api = new FakeApi();
  storedBytesById = addAttachmentRoutes(api);
  ana = await api.signUp('Ana');
  ben = await api.signUp('Ben');
  group = await createGroup(ana, [ben]);
  expenseId = await addExpense(ana, group, { amount: 4_000 });
  stubPickedDocument();
});

function writeCacheFile(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(new Uint8Array(bytes));
  return file.uri;
}

function stubPickedDocument({ bytes = PDF_BYTES, ...fields } = {}) {
  const asset = { uri: writeCacheFile(bytes), name: 'bill.pdf', mimeType: 'application/pdf', ...fields };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] });
}

async function storeAttachment(fileName, mime, bytes) {
  const { id } = await recordAttachment(api, ana.id, { parentType: 'expense', parentId: expenseId, fileName, mime });
  storedBytesById.set(id, bytes);
}

function openExpense(user = ana) {
  return renderApp(api, user, `/groups/expense/${expenseId}`);
}

async function addFileFrom(source) {
  await pressButton('Add photo or file');
  await pressButton(new RegExp(`^${source}`));
}

describe('choosing a file', () => {
  test('a library photo is scaled down and its compressed bytes are uploaded', async () => {
    const compressedBytes = Buffer.from('compressed');
    const saveAsync = async () => ({ uri: writeCacheFile(compressedBytes) });
    const image = { width: 8_000, height: 2_000, saveAsync, release: jest.fn() };
    const manipulation = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(manipulation);
    jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValue({ status: 'undetermined' });
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: writeCacheFile(buildPng()) }] });
    await openExpense();
    await addFileFrom('Choose a photo');

    await waitFor(() => expect([...storedBytesById.values()]).toEqual([compressedBytes]));
    expect(manipulation.resize).toHaveBeenCalledWith({ width: 4_000 });
  });

  test('denied camera access falls back to the file picker', async () => {
    jest.mocked(useCameraPermissions).mockReturnValue([null, async () => ({ granted: false })]);
    await openExpense();
    await addFileFrom('Take a photo');
    expect(await screen.findByRole('button', { name: 'View bill.pdf' })).toBeOnTheScreen();
  });

  test('denied photo access falls back to the file picker', async () => {
    jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValue({ status: 'denied' });
    await openExpense();
    await addFileFrom('Choose a photo');
    expect(await screen.findByRole('button', { name: 'View bill.pdf' })).toBeOnTheScreen();
  });

  test.each([
    ['This file is larger than 10 MB', { size: LIMITS.attachmentBytes + 1 }],
    ['Only photos, PDFs and office documents can be attached', { mimeType: 'text/html' }],
  ])('the form keeps its values after "%s"', async (message, assetFields) => {
    stubPickedDocument(assetFields);
    await renderApp(api, ana, `/groups/group/${group.id}`);
    await pressButton('Add expense');
    await fillField('Amount', '12');
    await pressButton(/receipt/);
    await pressButton(/^Choose a file/);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
  });

  test("the server's refusal is shown and the file is kept", async () => {
    stubPickedDocument({ bytes: HTML_BYTES });
    await openExpense();
    await addFileFrom('Choose a file');

    expect(await screen.findAllByText(/^bill.pdf was not attached. Only photos/)).not.toHaveLength(0);
    expect(screen.getByRole('button', { name: 'View bill.pdf' })).toBeOnTheScreen();
  });
});

describe('a stored file', () => {
  test('an image opens in the viewer', async () => {
    await storeAttachment('receipt.png', 'image/png', buildPng());
    await openExpense(ben);
    await pressButton('View receipt.png');

    const image = await screen.findByRole('img', { name: 'receipt.png' });
    expect(new File(image.props.source.uri).size).toBe(buildPng().length);
  });

  test('a document opens through the share sheet', async () => {
    await storeAttachment('bill.pdf', 'application/pdf', PDF_BYTES);
    await openExpense(ben);
    await pressButton('View bill.pdf');
    await pressButton('Open');

    const expectedOptions = expect.objectContaining({ mimeType: 'application/pdf' });
    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/bill\.pdf$/), expectedOptions));
  });

  test('its uploader removes it after confirming', async () => {
    await storeAttachment('bill.pdf', 'application/pdf', PDF_BYTES);
    await openExpense();
    await pressButton('View bill.pdf');
    await pressButton('Remove bill.pdf');
    await pressButton('Remove');

    expect(await screen.findByText('You removed a file')).toBeOnTheScreen();
    await waitFor(() => expect(api.view.listAll('attachment')).toEqual([]));
  });

  test('another member is not offered its removal', async () => {
    await storeAttachment('bill.pdf', 'application/pdf', PDF_BYTES);
    await openExpense(ben);
    await pressButton('View bill.pdf');

    await screen.findByRole('button', { name: 'Open' });
    expect(screen.queryByRole('button', { name: 'Remove bill.pdf' })).toBeNull();
  });
});

describe('with an unsent upload', () => {
  let storage;
  beforeEach(async () => {
    ({ storage } = await openExpense());
    api.isOffline = true;
    await addFileFrom('Choose a file');
    await screen.findByText('1 file is waiting to upload');
  });

  const listUploadKeys = () => [...storage.items.keys()].filter((key) => key.startsWith('upload:'));

  async function startSignOut() {
    await pressControl('tab', 'More');
    await pressButton(/^Settings/);
    await pressButton('Sign out');
  }

  test('signing out asks first', async () => {
    await startSignOut();
    expect(await screen.findByText(/^1 change has not reached the server/)).toBeOnTheScreen();
  });

  test('a chosen sign-out deletes its entry and its bytes', async () => {
    await startSignOut();
    await screen.findByText('Sign out and lose changes?');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });

    expect(listUploadKeys()).toEqual([]);
    expect(new Directory(Paths.document, 'uploads', ana.id).exists).toBe(false);
  });

  test('a forced sign-out keeps it', async () => {
    api.userIdsByToken.clear();
    api.isOffline = false;
    await screen.findByRole('button', { name: 'Sign in' });
    expect(listUploadKeys()).toHaveLength(1);
  });
});

test("an expense does not show the files of a task that has the expense's id", async () => {
  await storeAttachment('bill.pdf', 'application/pdf', PDF_BYTES);
  await addPersonalTask(ana, { id: expenseId });
  await recordAttachment(api, ana.id, { parentType: 'task', parentId: expenseId, fileName: 'sketch.png' });
  await openExpense();

  await screen.findByRole('button', { name: 'View bill.pdf' });
  expect(screen.queryByRole('button', { name: 'View sketch.png' })).toBeNull();
});
