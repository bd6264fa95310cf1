import { UploadQueue } from '@/src/store/uploadQueue';
import { startDevice } from '@/test/support/device';
import { FAKE_API_URL } from '@/test/support/fakeApi';
import { MemoryStorage } from '@/test/support/memoryStorage';
// A literal copy of the storage of release 1.0.0. Devices hold such values, so it must never be edited or regenerated.
// A new format gets a copy of its own, and the store migrates this one.
import storedItems from './storedFormats.version1.json';

let device;
beforeEach(async () => {
  const storage = new MemoryStorage();
  storage.items = new Map(Object.entries(storedItems));
  device = await startDevice({ apiUrl: FAKE_API_URL, fetch: jest.fn(), storage });
});

const findExpense = (amount) => device.view.listAll('expense').find((expense) => expense.amount === amount);

test('the session opens', () => {
  expect(device.app.sessions.getSession()).toMatchObject({
    token: 'stored-token',
    refreshToken: 'stored-refresh-token',
  });
});

test('the preferences open', () => {
  expect(device.app.preferences.getState()).toMatchObject({
    appearance: 'dark',
    clockOffsetMs: -1_500,
    lastChoices: { dashboard: 'family' },
  });
});

test('the cache opens at its sync position', () => {
  expect(device.replica.position).toEqual({ cursor: 1_799_447_000_000, epoch: '9e107d9d372bb6826bd81d3542a419d6' });
});

test('a cached record opens with its nested values', () => {
  expect(findExpense(4_201)).toMatchObject({
    note: 'Groceries',
    date: '2027-01-08',
    shares: [{ amount: 2_101 }, { amount: 2_100 }],
  });
});

test('a pending edit is replayed over the cache', () => {
  expect(findExpense(120_000).note).toBe('January rent');
});

test('a pending edit is ready to send with its stamps', () => {
  expect(device.replica.listUnsentMutations()).toMatchObject([
    { type: 'expense.update', stamps: { note: expect.any(Number) }, base: { note: 0 } },
  ]);
});

test('a refused edit keeps its input and reason', () => {
  expect(device.getState().refusedEntries).toMatchObject([
    { mutation: { input: { note: 'Taxi' } }, refusal: { status: 403, message: 'Not allowed' } },
  ]);
});

test('an upload entry opens', async () => {
  const uploadQueue = new UploadQueue(device.storage, {}, device.userId);

  await uploadQueue.loadUploads();

  expect(uploadQueue.listUploads()).toMatchObject([
    { parentId: findExpense(4_201).id, fileName: 'receipt.jpg', mime: 'image/jpeg', sizeBytes: 48_213 },
  ]);
});
