import { randomUUID } from 'node:crypto';
import { createSentDebt } from '@/test/support/debts';
import { startTestServer } from '@/test/support/testServer';

let server, user;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.signUp('Ana');
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const signIn = (password) => server.sendRequest('/auth/sign-in', { email: user.email, password });
const changePassword = (currentPassword, newPassword = randomUUID()) =>
  user.sendRequest('/user/password', { currentPassword, newPassword });
const requestDeletion = (password) => user.sendRequest('/user/deletion', { password });
const getRequestTime = async () => (await user.pullView()).get('user', user.id).deletionRequestedAt;

describe('changing the password', () => {
  test('replaces the old password', async () => {
    const newPassword = randomUUID();

    await changePassword(user.password, newPassword);

    expect((await signIn(newPassword)).status).toBe(200);
    expect((await signIn(user.password)).status).toBe(401);
  });

  test('signs out every device but the caller', async () => {
    const { body: otherSession } = await signIn(user.password);

    await changePassword(user.password);

    expect((await server.sendRequest('/auth/refresh', otherSession)).status).toBe(401);
    expect((await server.sendRequest('/auth/refresh', user.session)).status).toBe(200);
  });

  test('answers a wrong password with 403', async () => {
    expect((await changePassword('wrong password')).status).toBe(403);
  });

  test('refuses a short new password', async () => {
    expect((await changePassword(user.password, 'short')).status).toBe(400);
  });

  test('is throttled after ten wrong passwords', async () => {
    for (let attemptCount = 0; attemptCount < 10; attemptCount++) await changePassword('wrong password');

    expect((await changePassword(user.password)).status).toBe(429);
  });
});

describe('a deletion request', () => {
  test('with a wrong password is refused', async () => {
    expect((await requestDeletion('wrong password')).status).toBe(403);
    expect(await getRequestTime()).toBeNull();
  });

  test('is confirmed by a mail that links to Settings', async () => {
    await requestDeletion(user.password);

    expect(server.mailbox.getLastMail(user.email).text).toContain('http://127.0.0.1/more/settings');
  });

  test('is stored even if the mail fails, and the reply says so', async () => {
    jest.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP failure'));

    const response = await requestDeletion(user.password);

    expect(response.body.message).toContain('Your request is saved');
    expect(await getRequestTime()).not.toBeNull();
  });

  test('keeps its time when repeated', async () => {
    await requestDeletion(user.password);
    const firstRequestTime = await getRequestTime();

    await requestDeletion(user.password);

    expect(await getRequestTime()).toBe(firstRequestTime);
  });
});

test('a muted topic produces no notification', async () => {
  await user.runCommand('user.update', { id: user.id, mutedTopics: ['debts'] });

  await createSentDebt(await server.signUp('Ben'), user);

  expect((await user.pullView()).listAll('notification')).toEqual([]);
});
