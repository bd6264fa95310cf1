import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { dropDatabase, ensureDatabase } from '@/dev/database';
import { ApiError, NetworkError } from '@/src/services/apiClient';
import { startDevice } from '@/test/support/device';
import { addExpense, createGroup } from '@/test/support/groups';
import { sendRequest, signUpOverHttp } from '@/test/support/httpUser';
import { SOURCE_ENTRY, spawnServer } from '@/test/support/serverProcess';
import { createTestEnvironment } from '@/test/support/testEnvironment';

let environment, server, ana, group, device;
beforeEach(async () => {
  environment = await createTestEnvironment();
  server = await spawnServer(SOURCE_ENTRY, environment.settings);
  ana = await signUpOverHttp(server.url, environment.mailbox, 'Ana');
  group = await createGroup(ana, ['Ben']);
  device = await startDevice({ apiUrl: server.url, fetch, session: ana.session });
  await device.syncNow();
});
afterEach(async () => {
  await server.stop();
  await environment.destroy();
});

const listNotes = (view) =>
  view
    .listAll('expense')
    .map(({ note }) => note)
    .sort();

/** Syncs `device`, and runs `injectFault` while its push has written its records but not committed. */
async function interruptPush(injectFault) {
  const client = new Client({ connectionString: environment.settings.DATABASE_URL });
  await client.connect();
  await client.query('begin; lock table feed_entries in exclusive mode');
  const syncResult = device.syncNow().catch((error) => error);
  while (
    (await client.query("select from pg_locks where relation = 'feed_entries'::regclass and not granted")).rowCount ===
    0
  )
    await sleep(20);
  await injectFault(client);
  await client.end();
  return syncResult;
}

test('an edit applies once after the API is killed in mid-request', async () => {
  await addExpense(device, group, { amount: 100, note: 'Interrupted' });

  expect(await interruptPush(() => server.stop('SIGKILL'))).toBeInstanceOf(NetworkError);
  server = await spawnServer(SOURCE_ENTRY, environment.settings, server.port);
  await device.syncNow();

  expect(listNotes(await ana.pullView())).toEqual(['Interrupted']);
});

test('the server recovers by itself after its database connections are cut', async () => {
  await addExpense(device, group, { amount: 100, note: 'Interrupted' });

  const cutConnections = (client) =>
    client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()'
    );
  expect(await interruptPush(cutConnections)).toBeInstanceOf(ApiError);
  await device.syncNow();

  expect(listNotes(await ana.pullView())).toEqual(['Interrupted']);
});

test('an SMTP server that hangs gives a clear error', async () => {
  const silentServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  await server.stop();
  server = await spawnServer(SOURCE_ENTRY, {
    ...environment.settings,
    SMTP_URL: `smtp://127.0.0.1:${silentServer.address().port}`,
  });

  const response = await sendRequest(`${server.url}/auth/code`, { email: 'new@example.com' });
  silentServer.close();

  expect(response).toMatchObject({
    status: 502,
    body: { message: 'The email could not be sent. Try again in a moment.' },
  });
});

test('after a restore from pg_dump, a device equals the backup plus its queue', async () => {
  const { DATABASE_URL } = environment.settings;
  await addExpense(ana, group, { amount: 100, note: 'Before the backup' });
  const dump = execFileSync('pg_dump', ['--format=custom', DATABASE_URL]);
  await addExpense(ana, group, { amount: 100, note: 'After the backup' });
  await device.syncNow();
  await addExpense(device, group, { amount: 100, note: 'Queued' });

  await server.stop();
  await dropDatabase(environment.databaseName);
  await ensureDatabase(environment.databaseName);
  execFileSync('pg_restore', ['--no-owner', '--dbname', DATABASE_URL], { input: dump });
  server = await spawnServer(SOURCE_ENTRY, environment.settings, server.port);
  await device.syncNow();
  await device.syncNow();

  expect(listNotes((await device.restart()).view)).toEqual(['Before the backup', 'Queued']);
  expect(device.getState()).toMatchObject({ pendingCount: 0, refusedEntries: [] });
});
