import { Refusal } from '@/core/commands/refusal';
import { DAY_MS } from '@/core/dates';
import { NetworkError } from '@/src/services/apiClient';
import { StorageFullError } from '@/src/store/replica';
import { startDevice } from '@/test/support/device';
import { FAKE_API_URL, FakeApi } from '@/test/support/fakeApi';
import { addExpense, buildExpense, createGroup } from '@/test/support/groups';

let api, ana, ben, group, device;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
  ben = await api.signUp('Ben');
  group = await createGroup(ana, [ben]);
  device = await startBenDevice();
  await device.syncNow();
});

function startBenDevice(dependencies = {}) {
  return startDevice({
    apiUrl: FAKE_API_URL,
    fetch: (...request) => api.fetch(...request),
    session: api.createSession(ben.id),
    ...dependencies,
  });
}

const listNotes = (view) =>
  view
    .listAll('expense')
    .map(({ note }) => note)
    .sort();
const listKeys = (prefix) => [...device.storage.items.keys()].filter((key) => key.startsWith(prefix));

describe('the queue', () => {
  test('an offline edit shows as pending and survives a restart', async () => {
    const id = await addExpense(device, group, { amount: 100, note: 'Offline' });
    const restarted = await device.restart();
    expect(listNotes(restarted.view)).toEqual(['Offline']);
    expect(restarted.replica.database.isPending('expense', id)).toBe(true);
  });

  test('a synced edit leaves the queue and is no longer pending', async () => {
    const id = await addExpense(device, group, { amount: 100 });
    await device.syncNow();
    expect(listKeys('queue:')).toEqual([]);
    expect(device.replica.database.isPending('expense', id)).toBe(false);
  });

  test('an edit made during a push is kept', async () => {
    await addExpense(device, group, { amount: 100, note: 'First' });
    const handlePush = api.routes['POST /mutations'];
    api.routes['POST /mutations'] = async (request) => {
      api.routes['POST /mutations'] = handlePush;
      await addExpense(device, group, { amount: 100, note: 'Second' });
      return handlePush(request);
    };
    await device.syncNow();
    expect(listNotes(api.view)).toEqual(['First', 'Second']);
  });

  test('an edit whose reply is lost applies once', async () => {
    await addExpense(device, group, { amount: 100 });
    const { fetch } = api;
    api.fetch = (...request) => fetch(...request).then(() => Promise.reject(new TypeError('connection reset')));
    await expect(device.syncNow()).rejects.toThrow(NetworkError);

    api.fetch = fetch;
    await device.syncNow();

    expect(device.view.listAll('expense')).toHaveLength(1);
    expect(device.getState()).toMatchObject({ pendingCount: 0, refusedEntries: [] });
  });

  test('a queue longer than one request is sent in parts', async () => {
    for (let index = 0; index < 501; index++) await addExpense(device, group, { amount: 100 });
    await device.syncNow();
    expect(api.view.listAll('expense')).toHaveLength(501);
  });

  test("a batch above a proxy's size limit is sent in smaller parts", async () => {
    for (const note of ['First', 'Second']) await addExpense(device, group, { amount: 100, note });
    const { fetch } = api;
    api.fetch = async (url, options) =>
      options.body && JSON.parse(options.body).mutations.length > 1
        ? new Response('<h1>Too large</h1>', { status: 413 })
        : fetch(url, options);

    await expect(device.syncNow()).rejects.toThrow('larger than the server accepts');
    await device.syncNow();

    expect(listNotes(api.view)).toEqual(['First', 'Second']);
  });

  test("two tabs keep each other's edits", async () => {
    const otherTab = await device.restart();
    await addExpense(device, group, { amount: 100, note: 'Tab 1' });
    await addExpense(otherTab, group, { amount: 100, note: 'Tab 2' });
    await device.syncNow();
    await otherTab.syncNow();
    expect(listNotes((await device.restart()).view)).toEqual(['Tab 1', 'Tab 2']);
  });

  test('if one of several edits is refused on the device, none is applied', async () => {
    const calls = [{ amount: 100 }, { amount: 100, split: [] }].map((fields) => ({
      type: 'expense.create',
      input: buildExpense(group, fields),
    }));
    await expect(device.replica.dispatch(...calls)).rejects.toThrow(Refusal);
    expect(listNotes(device.view)).toEqual([]);
    expect(listKeys('queue:')).toEqual([]);
  });

  test('an edit that keeps failing is set aside and the rest is sent', async () => {
    await addExpense(device, group, { amount: 100, note: 'Failing' });
    await addExpense(device, group, { amount: 100, note: 'Valid' });
    const handlePush = api.routes['POST /mutations'];
    api.routes['POST /mutations'] = (request) => {
      if (request.body.mutations.some(({ input }) => input.note === 'Failing')) throw new Refusal(500, 'Server error');
      return handlePush(request);
    };

    for (let attempt = 0; attempt < 8; attempt++) await expect(device.syncNow()).rejects.toThrow('Server error');
    await device.syncNow();

    expect(listNotes(api.view)).toEqual(['Valid']);
    expect(device.getState().refusedEntries).toMatchObject([{ mutation: { input: { note: 'Failing' } } }]);
  });
});

describe('after the server refuses an edit', () => {
  beforeEach(async () => {
    await addExpense(device, group, { amount: 100, note: 'Typed offline' });
    await ana.runCommand('membership.setRole', { id: group.memberIds.Ben, role: 'viewer' });
    await device.syncNow();
  });

  test('it is rolled back, and its input and reason survive a restart', async () => {
    const restarted = await device.restart();
    expect(listNotes(restarted.view)).toEqual([]);
    expect(restarted.getState().refusedEntries).toMatchObject([
      { refusal: { message: 'Not allowed' }, mutation: { input: { note: 'Typed offline' } } },
    ]);
  });

  test('a retry succeeds once the cause is gone', async () => {
    await ana.runCommand('membership.setRole', { id: group.memberIds.Ben, role: 'member' });
    await device.replica.retryRefused(device.getState().refusedEntries[0].mutation.id);
    await device.syncNow();
    expect(listNotes(api.view)).toEqual(['Typed offline']);
  });
});

describe('the cache', () => {
  test('a damaged shard causes a fresh pull and keeps the queue', async () => {
    await addExpense(ana, group, { amount: 100, note: 'Synced' });
    await device.syncNow();
    await addExpense(device, group, { amount: 100, note: 'Queued' });
    device.storage.items.set(
      listKeys('cache:').find((key) => !key.endsWith('manifest')),
      '{"trunc'
    );

    const restarted = await device.restart();
    await restarted.syncNow();

    expect(listNotes(restarted.view)).toEqual(['Queued', 'Synced']);
  });

  test('a shard with one changed digit is not trusted', async () => {
    const id = await addExpense(ana, group, { amount: 987_654 });
    await device.syncNow();
    for (const key of listKeys('cache:'))
      device.storage.items.set(key, device.storage.items.get(key).replaceAll('987654', '987655'));

    const restarted = await device.restart();
    await restarted.syncNow();

    expect(restarted.view.get('expense', id).amount).toBe(987_654);
  });

  test('one edit among 2,000 expenses rewrites one shard per changed type', async () => {
    const ids = [];
    for (let index = 0; index < 2000; index++) ids.push(await addExpense(ben, group, { amount: 100 + index }));
    await device.syncNow();
    const previousKeys = listKeys('cache:');

    await device.runCommand('expense.update', { id: ids[700], note: 'Edited' });
    await device.syncNow();

    // One expense shard and one activity shard.
    expect(listKeys('cache:').filter((key) => !previousKeys.includes(key))).toHaveLength(2);
  });

  test('long notes are split into shards that Android can read', async () => {
    for (let index = 0; index < 400; index++)
      await addExpense(ben, group, { amount: 100, note: `${index}`.padEnd(2000, 'x') });
    await device.syncNow();
    expect(Math.max(...[...device.storage.items.values()].map(({ length }) => length))).toBeLessThanOrEqual(250_000);
    expect((await device.restart()).view.listAll('expense')).toHaveLength(400);
  });

  test('when storage is full the cache is dropped and the edit is queued', async () => {
    device.storage.capacity = device.storage.getUsedLength();
    await addExpense(device, group, { amount: 100 });
    expect([listKeys('cache:').length, listKeys('queue:').length]).toEqual([0, 1]);
    expect(device.getState().isStorageFull).toBe(true);
  });

  test('the cache is stored again once there is space', async () => {
    device.storage.capacity = device.storage.getUsedLength();
    await addExpense(device, group, { amount: 100, note: 'Kept' });
    device.storage.capacity = Infinity;
    await device.syncNow();
    expect(listNotes((await device.restart()).view)).toEqual(['Kept']);
  });

  test('an edit that cannot be stored is reported and not shown', async () => {
    device.storage.capacity = 0;
    await expect(addExpense(device, group, { amount: 100 })).rejects.toThrow(StorageFullError);
    expect(listNotes(device.view)).toEqual([]);
  });

  test('a device keeps only the newest 200 notifications', async () => {
    for (let amount = 1; amount <= 210; amount++) await addExpense(ana, group, { amount });
    await device.syncNow();
    expect(Math.min(...(await device.restart()).view.listAll('notification').map(({ amount }) => amount))).toBe(11);
  });
});

describe('the session', () => {
  test('an expired token is refreshed without signing out', async () => {
    api.userIdsByToken.delete(device.app.sessions.getSession().token);
    await addExpense(device, group, { amount: 100, note: 'Sent' });
    await device.syncNow();
    expect(listNotes(api.view)).toEqual(['Sent']);
  });

  test("a captive portal's 401 page does not sign the user out", async () => {
    api.fetch = async () => new Response('<h1>Log in to the network</h1>', { status: 401 });
    await expect(device.syncNow()).rejects.toThrow(NetworkError);
    expect(device.app.sessions.getSession()).not.toBeNull();
  });

  test('a forced sign-out keeps the queue for the next sign-in', async () => {
    await addExpense(device, group, { amount: 100, note: 'Kept' });
    api.userIdsByToken.clear();
    await expect(device.syncNow()).rejects.toThrow('Sign in again');
    expect(device.app.sessions.getSession()).toBeNull();

    await (await startBenDevice({ storage: device.storage })).syncNow();

    expect(listNotes(api.view)).toEqual(['Kept']);
  });

  test("a queue is never sent with another user's session", async () => {
    await addExpense(device, group, { amount: 100 });
    await device.app.sessions.saveSession(api.createSession(ana.id));
    await expect(device.syncNow()).rejects.toThrow('Sign in again');
    expect(listNotes(api.view)).toEqual([]);
  });
});

test('a device whose clock is a year slow still wins with the later edit', async () => {
  const id = await addExpense(ana, group, { amount: 100 });
  const slowDevice = await startBenDevice({ getDeviceTime: () => api.getTime() - 365 * DAY_MS });
  await slowDevice.syncNow();
  await ana.runCommand('expense.update', { id, note: 'Earlier' });
  api.clockOffsetMs = 5_000;

  await slowDevice.runCommand('expense.update', { id, note: 'Later' });
  await slowDevice.syncNow();

  expect(listNotes(api.view)).toEqual(['Later']);
});
