import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import { assertEncryptedPublicUrl, parseSettings } from '@/server/settings';
import { buildExpense, createGroup } from '@/test/support/groups';
import { sendRequest, signUpOverHttp } from '@/test/support/httpUser';
import { findFreePort, SOURCE_ENTRY, spawnServer } from '@/test/support/serverProcess';
import { createTestEnvironment } from '@/test/support/testEnvironment';

let environment, servers;
beforeAll(async () => {
  environment = await createTestEnvironment();
  // Starting both at once also exercises the migration lock.
  servers = await Promise.all([
    spawnServer(SOURCE_ENTRY, environment.settings),
    spawnServer(SOURCE_ENTRY, environment.settings),
  ]);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await environment.destroy();
});

test('with concurrent writers on two processes, a reader that keeps pulling gets each edit once', async () => {
  const signUp = (name) => signUpOverHttp(servers[0].url, environment.mailbox, name);
  const reader = await signUp('Reader');
  const expectedIds = [];

  // Separate groups share no scope lock, so their transactions commit out of order.
  async function writeExpenses(writerIndex) {
    const writer = await signUp(`Writer ${writerIndex}`);
    const group = await createGroup(writer, [reader]);
    for (let count = 0; count < 30; count++) {
      const mutation = { id: randomUUID(), type: 'expense.create', input: buildExpense(group, { amount: 100 }) };
      expectedIds.push(mutation.input.id);
      const replies = await Promise.all(
        servers.map(({ url }) => sendRequest(`${url}/mutations`, { mutations: [mutation] }, writer.session.token))
      );
      expect(replies.map(({ body }) => body.results[0].status)).toEqual([200, 200]);
    }
  }

  let isWriting = true;
  async function pullContinuously() {
    while (isWriting) await reader.pullView();
  }
  await Promise.all([pullContinuously(), Promise.all(range(8).map(writeExpenses)).finally(() => (isWriting = false))]);

  const view = await reader.pullView();
  expect(
    view
      .listAll('expense')
      .map(({ id }) => id)
      .sort()
  ).toEqual(expectedIds.sort());
  expect(view.listAll('team').map(({ sequence }) => sequence)).toEqual(Array(8).fill(30));
});

test('responses carry HSTS', async () => {
  expect((await sendRequest(`${servers[0].url}/health`)).headers.get('strict-transport-security')).toContain(
    'max-age='
  );
});

test('the OpenAPI document lists the routes', async () => {
  expect(Object.keys((await sendRequest(`${servers[0].url}/openapi.json`)).body.paths)).toEqual(
    expect.arrayContaining(['/sync', '/mutations', '/auth/sign-in'])
  );
});

test('SIGTERM stops the server with exit code 0', async () => {
  const server = await spawnServer(SOURCE_ENTRY, environment.settings);
  expect(await server.stop()).toBe(0);
});

describe('start-up', () => {
  const runServer = (settings) =>
    spawnSync(process.execPath, SOURCE_ENTRY, {
      env: { ...process.env, ...environment.settings, ...settings },
      encoding: 'utf8',
    });

  test('a missing setting is named in one line', () => {
    expect(runServer({ SMTP_URL: '' })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Tallykin cannot start: SMTP_URL must be set.*\n$/),
    });
  });

  test('an unreachable PostgreSQL is named in one line', async () => {
    expect(runServer({ DATABASE_URL: `postgres://nobody@127.0.0.1:${await findFreePort()}/none` })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(
        /^Tallykin cannot start: cannot connect to PostgreSQL .* correct DATABASE_URL\.\n$/
      ),
    });
  });

  test('an http PUBLIC_URL is refused off loopback', () => {
    expect(() =>
      assertEncryptedPublicUrl(parseSettings({ ...environment.settings, PUBLIC_URL: 'http://tallykin.example.com' }))
    ).toThrow('PUBLIC_URL must use https');
  });
});
