import { randomUUID } from 'node:crypto';
import { startDevice } from '@/test/support/device';
import { FAKE_API_URL, FakeApi } from '@/test/support/fakeApi';

let api, ana, device, accountId;
beforeEach(async () => {
  api = new FakeApi();
  ana = await api.signUp('Ana');
  accountId = randomUUID();
  await ana.runCommand('account.create', {
    id: accountId,
    name: 'Wallet',
    type: 'cash',
    currency: 'USD',
    openingBalance: 0,
  });
  device = await startDevice({ apiUrl: FAKE_API_URL, fetch: api.fetch, session: api.createSession(ana.id) });
  await device.syncNow();
});

const queueTransaction = () =>
  device.runCommand('transaction.create', {
    id: randomUUID(),
    accountId,
    kind: 'expense',
    amount: 1000,
    date: '2026-01-01',
  });

test('an amount queued in USD is refused after another device changes the account to JPY', async () => {
  await queueTransaction();
  await ana.runCommand('account.update', { id: accountId, currency: 'JPY' });

  await device.syncNow();

  expect(api.view.listAll('transaction')).toEqual([]);
  expect(device.getState().refusedEntries).toMatchObject([
    { refusal: { message: expect.stringContaining('entered in USD') } },
  ]);
});

test("an amount queued after the device's own currency change is accepted", async () => {
  await device.runCommand('account.update', { id: accountId, currency: 'JPY' });
  await queueTransaction();

  await device.syncNow();

  expect(api.view.listAll('transaction')).toHaveLength(1);
});

test("a queued rename survives another device's currency change", async () => {
  await device.runCommand('account.update', { id: accountId, name: 'Purse' });
  await ana.runCommand('account.update', { id: accountId, currency: 'JPY' });

  await device.syncNow();

  expect(api.view.get('account', accountId)).toMatchObject({ name: 'Purse', currency: 'JPY' });
});
