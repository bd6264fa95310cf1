import { StorageFullError } from '@/src/store/replica';
import { startDevice } from '@/test/support/device';
import { FAKE_API_URL, FakeApi } from '@/test/support/fakeApi';
import { addExpense, createGroup } from '@/test/support/groups';

let api, ana, group, device, otherTab;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
  const ben = await api.signUp('Ben');
  group = await createGroup(ana, [ben]);
  device = await startDevice({ apiUrl: FAKE_API_URL, fetch: api.fetch, session: api.createSession(ben.id) });
  await device.syncNow();
  otherTab = await device.restart();
});

const setBenRole = (role) => ana.runCommand('membership.setRole', { id: group.memberIds.Ben, role });

/** Returns the id of a queued mutation that the server will refuse. */
async function queueRefusedEdit() {
  await addExpense(device, group, { amount: 100 });
  await setBenRole('viewer');
  return device.replica.listUnsentMutations()[0].id;
}

describe('with storage full', () => {
  test('a refusal that cannot be stored does not stop the pull', async () => {
    await queueRefusedEdit();
    device.storage.capacity = 0;

    await device.syncNow();

    expect(device.view.get('membership', group.memberIds.Ben).role).toBe('viewer');
  });

  test('a refusal that was not stored is listed again after a restart', async () => {
    await queueRefusedEdit();
    device.storage.capacity = 0;
    await device.syncNow();

    const restarted = await device.restart();
    await restarted.syncNow();

    expect(restarted.getState().refusedEntries).toHaveLength(1);
  });

  test('a refusal is stored once there is space', async () => {
    await queueRefusedEdit();
    device.storage.capacity = 0;
    await device.syncNow();
    device.storage.capacity = Infinity;

    await device.syncNow();

    expect((await device.restart()).getState().refusedEntries).toHaveLength(1);
  });

  test('a retry reports the full storage', async () => {
    const mutationId = await queueRefusedEdit();
    await device.syncNow();
    device.storage.capacity = 0;

    await expect(device.replica.retryRefused(mutationId)).rejects.toThrow(StorageFullError);
  });

  test('a token refresh reports the full storage', async () => {
    api.userIdsByToken.delete(device.app.sessions.getSession().token);
    device.storage.capacity = 0;

    await expect(device.syncNow()).rejects.toThrow(StorageFullError);
  });

  test('empty pulls store the cache again once there is space', async () => {
    device.storage.capacity = 0;
    const expenseId = await addExpense(ana, group, { amount: 100 });
    await device.syncNow();
    device.storage.capacity = Infinity;

    for (let count = 0; count < 12; count++) await device.syncNow();

    expect((await device.restart()).view.get('expense', expenseId)).toBeDefined();
  });
});

describe('with two tabs', () => {
  test('a refused edit that one tab discards leaves the list of the other', async () => {
    const mutationId = await queueRefusedEdit();
    await device.syncNow();
    await otherTab.syncNow();

    await device.replica.discardMutations([mutationId]);
    await otherTab.syncNow();

    expect(otherTab.getState().refusedEntries).toEqual([]);
  });

  test('a discarded edit is not stored again by a tab that still has it pending', async () => {
    const mutationId = await queueRefusedEdit();
    await otherTab.replica.reconcileQueue();
    await device.syncNow();

    await device.replica.discardMutations([mutationId]);
    await otherTab.syncNow();

    expect((await device.restart()).getState().refusedEntries).toEqual([]);
  });

  test('an edit retried in both tabs is queued once', async () => {
    const mutationId = await queueRefusedEdit();
    await device.syncNow();
    await otherTab.syncNow();

    await device.replica.retryRefused(mutationId);
    await otherTab.replica.retryRefused(mutationId);

    expect((await device.restart()).getState().pendingCount).toBe(1);
  });

  test("a tab refreshes the other tab's newer session if that has expired too", async () => {
    api.userIdsByToken.delete(otherTab.app.sessions.getSession().token);
    await otherTab.syncNow();
    api.userIdsByToken.delete(otherTab.app.sessions.getSession().token);

    await device.syncNow();

    expect(device.app.sessions.getSession()).not.toBeNull();
  });

  test('a save rewrites the shards that the other tab removed without replacing the manifest', async () => {
    const keys = await device.storage.getAllKeys();
    await device.storage.multiRemove(keys.filter((key) => key.startsWith('cache:') && !key.endsWith('manifest')));
    const expenseId = await addExpense(ana, group, { amount: 100 });

    await device.syncNow();

    expect((await device.restart()).view.get('expense', expenseId)).toBeDefined();
  });
});

test('an edit that a crash left in both the cache and the queue keeps its history entry', async () => {
  const id = await addExpense(device, group, { amount: 100 });
  await device.syncNow();
  await device.runCommand('expense.delete', { id });
  await device.runCommand('expense.restore', { id });
  const queueItems = [...device.storage.items].filter(([key]) => key.startsWith('queue:'));
  await device.syncNow();
  for (const [key, value] of queueItems) await device.storage.setItem(key, value);

  const restarted = await device.restart();
  await restarted.syncNow();

  expect(restarted.view.list('activity', 'entityId', id)).toHaveLength(2);
});
