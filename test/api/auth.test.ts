import { randomUUID } from 'node:crypto';
import { deleteExpiredSecrets } from '@/server/jobs/deleteExpiredSecrets';
import { sendRequest } from '@/test/support/httpUser';
import { startTestServer } from '@/test/support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const createEmail = () => `${randomUUID()}@example.com`;
const getSyncStatus = async ({ token }) => (await sendRequest(`${server.url}/sync?since=0`, undefined, token)).status;
const refreshSession = ({ refreshToken }) => server.sendRequest('/auth/refresh', { refreshToken });
const setPassword = (email, code, password = randomUUID()) =>
  server.sendRequest('/auth/set-password', { email, code, password });
const signIn = (email, password) => server.sendRequest('/auth/sign-in', { email, password });

async function requestCode(email) {
  expect((await server.sendRequest('/auth/code', { email })).status).toBe(202);
  return server.mailbox.getLastCode(email);
}

describe('codes', () => {
  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    expect([(await setPassword(email, code)).status, (await setPassword(email, code)).status]).toEqual([200, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %d wrong guesses the right code gives %d', async (guessCount, expectedStatus) => {
    const email = createEmail();
    const code = await requestCode(email);
    const wrongCode = code === '00000000' ? '11111111' : '00000000';
    await Promise.all(Array.from({ length: guessCount }, () => setPassword(email, wrongCode)));
    expect((await setPassword(email, code)).status).toBe(expectedStatus);
  });

  test('an expired code is refused', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await server.queryRows('update sign_in_codes set expires_at = $1', [Date.now() - 1]);
    expect((await setPassword(email, code)).status).toBe(400);
  });

  test('a password that is too short does not use up the code', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    expect((await setPassword(email, code, 'short')).body.message).toContain('at least 8 characters');
    expect((await setPassword(email, code)).status).toBe(200);
  });

  test('a sixth request for one address is throttled', async () => {
    const email = createEmail();
    for (let requestCount = 0; requestCount < 5; requestCount++) await requestCode(email);
    expect((await server.sendRequest('/auth/code', { email })).status).toBe(429);
  });
});

describe('signing in', () => {
  test('the address ignores case and stray spaces', async () => {
    const user = await server.signUp('Ana');
    expect((await signIn(` ${user.email.toUpperCase()} `, user.password)).body.userId).toBe(user.id);
  });

  test('an unknown address and a wrong password get the same reply', async () => {
    const user = await server.signUp('Ana');
    const { status, body } = await signIn(user.email, 'wrong password');
    expect(status).toBe(401);
    expect(await signIn(createEmail(), 'wrong password')).toMatchObject({ status, body });
  });

  test('the attempt after ten failures is throttled', async () => {
    const user = await server.signUp('Ana');
    await Promise.all(Array.from({ length: 10 }, () => signIn(user.email, 'wrong password')));
    expect((await signIn(user.email, user.password)).status).toBe(429);
  });

  test('resetting the password signs other devices out', async () => {
    const user = await server.signUp('Ana');
    const { body: newSession } = await setPassword(user.email, await requestCode(user.email));
    expect(newSession.userId).toBe(user.id);
    expect([
      await getSyncStatus(user.session),
      (await refreshSession(user.session)).status,
      await getSyncStatus(newSession),
    ]).toEqual([401, 401, 200]);
  });

  test('a sign-in that is concurrent with a password reset leaves no session', async () => {
    const user = await server.signUp('Ana');
    const reset = setPassword(user.email, await requestCode(user.email));
    await Promise.all([reset, ...Array.from({ length: 8 }, () => signIn(user.email, user.password))]);

    expect(await server.queryRows('select id from sessions where user_id = $1', [user.id])).toHaveLength(1);
  });

  test('signing out ends only that device', async () => {
    const user = await server.signUp('Ana');
    const { body: otherSession } = await signIn(user.email, user.password);
    await user.requestJson('/auth/sign-out', {});
    expect([
      await getSyncStatus(user.session),
      (await refreshSession(user.session)).status,
      await getSyncStatus(otherSession),
    ]).toEqual([401, 401, 200]);
  });
});

describe('refreshing', () => {
  test('a refresh that is concurrent with signing out leaves no session', async () => {
    const user = await server.signUp('Ana');
    const refreshes = Array.from({ length: 5 }, () => refreshSession(user.session));
    await Promise.all([...refreshes, user.requestJson('/auth/sign-out', {})]);

    expect(await server.queryRows('select id from sessions where user_id = $1', [user.id])).toEqual([]);
  });

  test('a refresh token can be sent again after a lost reply', async () => {
    const { session } = await server.signUp('Ana');
    await refreshSession(session);
    expect(await getSyncStatus((await refreshSession(session)).body)).toBe(200);
  });

  test('a refresh token stops working once its successor is used', async () => {
    const { session } = await server.signUp('Ana');
    await refreshSession((await refreshSession(session)).body);
    expect((await refreshSession(session)).status).toBe(401);
  });

  test('an expired access token is refused', async () => {
    const user = await server.signUp('Ana');
    await server.queryRows('update sessions set token_expires_at = 1 where user_id = $1', [user.id]);
    expect(await getSyncStatus(user.session)).toBe(401);
  });
});

test('passwords, tokens and codes are stored only as hashes', async () => {
  const user = await server.signUp('Ana');
  const code = await requestCode(user.email);
  const storedText = JSON.stringify(
    await Promise.all(
      ['credentials', 'sessions', 'sign_in_codes'].map((table) => server.queryRows(`select * from ${table}`))
    )
  );

  expect(storedText).toContain('$argon2id$');
  for (const secret of [user.password, user.session.token, user.session.refreshToken, `"${code}"`])
    expect(storedText).not.toContain(secret);
});

test('the clean-up job deletes expired sessions and keeps valid ones', async () => {
  const [expiredUser, validUser] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await server.queryRows('update sessions set expires_at = 1 where user_id = $1', [expiredUser.id]);

  await deleteExpiredSecrets(server.context, Date.now());

  expect(
    await server.queryRows('select user_id from sessions where user_id = any($1)', [[expiredUser.id, validUser.id]])
  ).toEqual([{ user_id: validUser.id }]);
});
