import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Refusal } from '@/core/commands/refusal';
import { createAttachmentRuntime } from '@/src/services/attachmentRuntime';
import { addAttachmentRoutes, HTML_BYTES, PDF_BYTES } from '@/test/support/attachments';
import { startDevice } from '@/test/support/device';
import { FAKE_API_URL, FakeApi } from '@/test/support/fakeApi';
import { addExpense, buildExpense, createGroup } from '@/test/support/groups';

// No screen is rendered. These tests run in the phone projects for the in-memory expo-file-system.

const UPLOAD_ROUTE = 'POST /attachments';

let api, storedBytesById, ana, group, expenseId, device, attachments, onRefusal;

async function startUploads(startedDevice) {
  device = startedDevice;
  attachments = createAttachmentRuntime(device.app, device);
  await attachments.queue.loadUploads();
  attachments.uploader.startSending(onRefusal);
}

beforeEach(async () => {
  api = new FakeApi();
  storedBytesById = addAttachmentRoutes(api);
  onRefusal = jest.fn();
  ana = await api.signUp('Ana');
  group = await createGroup(ana, ['Ben']);
  expenseId = await addExpense(ana, group, { amount: 4_000 });
  await startUploads(await startDevice({ session: api.createSession(ana.id), apiUrl: FAKE_API_URL, fetch: api.fetch }));
  await device.syncNow();
});

async function queueFile({ parentId = expenseId, bytes = PDF_BYTES } = {}) {
  const id = randomUUID();
  const pickedFile = new File(Paths.cache, `${id}.pdf`);
  pickedFile.create();
  pickedFile.write(new Uint8Array(bytes));
  const file = { id, uri: pickedFile.uri, fileName: 'bill.pdf', mime: 'application/pdf', sizeBytes: bytes.length };
  await attachments.queueUpload({ parentType: 'expense', parentId }, file);
  return file;
}

async function syncAndUpload() {
  await device.syncNow();
  await attachments.uploader.sendUploads();
}

/** Replaces the next upload's handler. `handleRequest` gets a function that runs the original handler. */
function interceptNextUpload(handleRequest) {
  const storeUpload = api.routes[UPLOAD_ROUTE];
  api.routes[UPLOAD_ROUTE] = jest.fn(storeUpload);
  api.routes[UPLOAD_ROUTE].mockImplementationOnce((request) => handleRequest(() => storeUpload(request)));
}

test('a sync cycle sends a queued file and empties the queue', async () => {
  const { id } = await queueFile();
  await syncAndUpload();
  expect(storedBytesById.get(id)).toEqual(PDF_BYTES);
  expect(attachments.queue.listUploads()).toEqual([]);
});

test('an upload waits until its parent is synced', async () => {
  const expense = buildExpense(group, { amount: 900 });
  await device.runCommand('expense.create', expense);
  const { id } = await queueFile({ parentId: expense.id });
  await attachments.uploader.sendUploads();
  expect(attachments.queue.listUploads()).toMatchObject([{ refusalMessage: null }]);

  await syncAndUpload();
  expect(storedBytesById.has(id)).toBe(true);
});

test("an upload waits while its parent's refused creation can be retried", async () => {
  const expense = buildExpense(group, { amount: 900 });
  await device.runCommand('expense.create', expense);
  await queueFile({ parentId: expense.id });
  await ana.runCommand('team.update', { id: group.id, archived: true });
  await syncAndUpload();
  expect(attachments.queue.listUploads()).toMatchObject([{ refusalMessage: null }]);
});

test('an upload survives a restart and the loss of the picked file', async () => {
  const { id, uri } = await queueFile();
  new File(uri).delete();
  await startUploads(await device.restart());
  await syncAndUpload();
  expect(storedBytesById.get(id)).toEqual(PDF_BYTES);
});

test('an edit reaches the server while an upload is in flight', async () => {
  let noteDuringUpload;
  interceptNextUpload(async (storeUpload) => {
    await device.runCommand('expense.update', { id: expenseId, note: 'Edited' });
    await device.syncNow();
    noteDuringUpload = api.view.get('expense', expenseId).note;
    return storeUpload();
  });
  await queueFile();
  await syncAndUpload();
  expect(noteDuringUpload).toBe('Edited');
});

test('an upload whose reply was lost is not sent again', async () => {
  interceptNextUpload(async (storeUpload) => {
    await storeUpload();
    throw new TypeError('Network request failed');
  });
  await queueFile();
  await syncAndUpload();
  await syncAndUpload();
  expect(api.routes[UPLOAD_ROUTE]).toHaveBeenCalledTimes(1);
  expect(attachments.queue.listUploads()).toEqual([]);
});

describe('after a server error', () => {
  beforeEach(() => interceptNextUpload(() => Promise.reject(new Refusal(503, 'Unavailable'))));

  test('the next upload is still sent', async () => {
    await queueFile();
    const second = await queueFile();
    await syncAndUpload();
    expect([...storedBytesById.keys()]).toEqual([second.id]);
  });

  test('the upload is retried after a delay', async () => {
    const { id } = await queueFile();
    await syncAndUpload();
    jest.advanceTimersByTime(2_000);
    await syncAndUpload();
    expect(storedBytesById.has(id)).toBe(true);
  });
});

test('a refused upload is reported once and keeps its bytes', async () => {
  const file = await queueFile({ bytes: HTML_BYTES });
  await syncAndUpload();
  await syncAndUpload();
  expect(onRefusal.mock.calls).toMatchObject([
    [{ id: file.id, refusalMessage: expect.stringMatching(/^Only photos/) }],
  ]);
  expect(new File(await attachments.loadFileUri(file)).size).toBe(HTML_BYTES.length);
});

test('an upload whose bytes are gone is refused', async () => {
  new File(await attachments.loadFileUri(await queueFile())).delete();
  await syncAndUpload();
  expect(attachments.queue.listUploads()).toMatchObject([{ refusalMessage: 'The file is no longer on this device' }]);
});

test('an upload discarded in flight is deleted from the server', async () => {
  const { id } = await queueFile();
  interceptNextUpload(async (storeUpload) => {
    const attachment = await storeUpload();
    await attachments.queue.removeUpload(id);
    return attachment;
  });
  await syncAndUpload();
  expect(storedBytesById.has(id)).toBe(true);
  expect(api.view.get('attachment', id)).toBeUndefined();
});

test('a sent file can be read offline', async () => {
  const file = await queueFile();
  await syncAndUpload();
  api.isOffline = true;
  expect(new File(await attachments.loadFileUri(file)).size).toBe(PDF_BYTES.length);
});

test("one user's uploads are not loaded for another", async () => {
  await queueFile();
  const session = api.createSession((await api.signUp('Olga')).id);
  await startUploads(await startDevice({ session, storage: device.storage, apiUrl: FAKE_API_URL, fetch: api.fetch }));
  expect(attachments.queue.listUploads()).toEqual([]);
});
