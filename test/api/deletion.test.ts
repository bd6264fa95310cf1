import { getBalances } from '@/core/balances/balances';
import { HOUR_MS } from '@/core/dates';
import { DELETION_GRACE_MS } from '@/core/deletion/requests';
import { RECORD_TYPES } from '@/core/records/registry';
import { deleteRequestedUsers } from '@/server/jobs/deleteRequestedUsers';
import { addDebtPayment, addDisputeNote, createSentDebt, createSignedDebt } from '@/test/support/debts';
import { createRecordOfEveryType, findTablesContaining, uploadNamedImage } from '@/test/support/deletion';
import { addExpense, addPayment, createGroup } from '@/test/support/groups';
import { startTestServer } from '@/test/support/testServer';

let server, user, ben, cleo;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [user, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map(server.signUp));
});
afterAll(() => server.stop());

const requestDeletion = (requester) => requester.requestJson('/user/deletion', { password: requester.password });
const runJobAfter = (delayMs) => deleteRequestedUsers(server.context, Date.now() + delayMs);
const getSignInStatus = async ({ email, password }) =>
  (await server.sendRequest('/auth/sign-in', { email, password })).status;

async function deleteUser(requester) {
  await requestDeletion(requester);
  await runJobAfter(DELETION_GRACE_MS);
  // The job logs a failure instead of throwing.
  expect(await server.queryRows('select from users where id = $1', [requester.id])).toEqual([]);
}

describe('the grace period', () => {
  test('an hour before its end, the user still exists', async () => {
    await requestDeletion(user);

    await runJobAfter(DELETION_GRACE_MS - HOUR_MS);

    expect(await getSignInStatus(user)).toBe(200);
  });

  test('a cancelled request is not carried out', async () => {
    await requestDeletion(user);
    await user.requestJson('/user/deletion/cancel', {});

    await runJobAfter(DELETION_GRACE_MS);

    expect(await getSignInStatus(user)).toBe(200);
  });

  test('at its end, the login is removed', async () => {
    await deleteUser(user);

    expect(await getSignInStatus(user)).toBe(401);
  });

  test('at its end, a refresh tells devices that the user was deleted', async () => {
    await deleteUser(user);

    expect((await server.sendRequest('/auth/refresh', user.session)).status).toBe(410);
  });

  test('two concurrent runs of the job send one final mail', async () => {
    await requestDeletion(user);

    await Promise.all([runJobAfter(DELETION_GRACE_MS), runJobAfter(DELETION_GRACE_MS)]);

    const mails = server.mailbox.mails.filter(
      ({ to, subject }) => to === user.email && subject.includes('has been deleted')
    );
    expect(mails).toHaveLength(1);
  });
});

describe('a user with a record of every type', () => {
  let deletedUser, viewBeforeDeletion;
  beforeAll(async () => {
    deletedUser = await server.signUp('Zenobia Quill');
    await createRecordOfEveryType(deletedUser, await server.signUp('Ben'));
    viewBeforeDeletion = await deletedUser.pullView();
    await deleteUser(deletedUser);
  });

  test('the fixture covers every record type', () => {
    expect(RECORD_TYPES.filter((type) => viewBeforeDeletion.listAll(type).length === 0)).toEqual([]);
  });

  test.each(['name', 'email', 'id'])('no table contains their %s', async (field) => {
    expect(await findTablesContaining(server, deletedUser[field])).toEqual([]);
  });

  test('no table contains their personal file', async () => {
    const [attachment] = viewBeforeDeletion.list('attachment', 'userId', deletedUser.id);

    expect(await findTablesContaining(server, attachment.id)).toEqual([]);
  });

  test('the search finds a user who was not deleted', async () => {
    expect(await findTablesContaining(server, ben.email)).toEqual(['public.users']);
  });
});

describe('groups', () => {
  let group;
  beforeEach(async () => {
    group = await createGroup(user, [ben, cleo]);
  });

  const getRole = async (name) => (await ben.pullView()).get('membership', group.memberIds[name]).role;

  test('balances do not move', async () => {
    await addExpense(user, group, { amount: 9_000 });
    await addPayment(user, group, { from: 'Ben', to: 'Ana', amount: 1_000 });

    await deleteUser(user);

    const balances = getBalances(await ben.pullView(), group.id);
    expect(Object.values(group.memberIds).map((id) => balances.get(id))).toEqual([5_000, -2_000, -3_000]);
  });

  test("another member's next pull anonymizes the membership, activity and notifications", async () => {
    await user.runCommand('expense.update', { id: await addExpense(user, group, { amount: 900 }), note: 'Lunch' });
    await ben.pullView();

    await deleteUser(user);

    const view = await ben.pullView();
    expect(view.get('membership', group.memberIds.Ana)).toMatchObject({ name: 'Deleted user', status: 'removed' });
    expect(JSON.stringify(RECORD_TYPES.map(view.listAll))).not.toMatch(new RegExp(`Ana|${user.id}`));
  });

  test('a shared receipt stays available', async () => {
    const attachmentId = await uploadNamedImage(user, 'expense', await addExpense(user, group, { amount: 900 }));

    await deleteUser(user);

    expect((await ben.sendRequest(`/attachments/${attachmentId}`)).status).toBe(200);
  });

  test('a debt to the deleted member can still be settled', async () => {
    await addExpense(user, group, { amount: 9_000 });
    await deleteUser(user);

    await addPayment(cleo, group, { from: 'Cleo', to: 'Ana', amount: 3_000 });

    expect(getBalances(await cleo.pullView(), group.id).has(group.memberIds.Cleo)).toBe(false);
  });

  test('ownership passes to the longest-standing member', async () => {
    await deleteUser(user);

    expect(await getRole('Ben')).toBe('owner');
  });

  test('ownership passes to a manager before a longer-standing member', async () => {
    await user.runCommand('membership.setRole', { id: group.memberIds.Cleo, role: 'manager' });

    await deleteUser(user);

    expect([await getRole('Ben'), await getRole('Cleo')]).toEqual(['member', 'owner']);
  });

  test('a group with nobody left is deleted', async () => {
    for (const member of [ben, cleo]) await member.runCommand('membership.leave', { teamId: group.id });

    await deleteUser(user);

    expect(await server.queryRows('select from teams where id = $1', [group.id])).toEqual([]);
  });

  test('a former member keeps their balance when no current member is left', async () => {
    await addExpense(user, group, { amount: 9_000 });
    for (const name of ['Ben', 'Cleo']) await user.runCommand('membership.remove', { id: group.memberIds[name] });

    await deleteUser(user);

    expect(getBalances(await ben.pullView(), group.id).get(group.memberIds.Ben)).toBe(-3_000);
  });

  test('a group is deleted when all its members are deleted in one run', async () => {
    await addExpense(user, group, { amount: 9_000 });
    await Promise.all([user, ben, cleo].map(requestDeletion));

    await runJobAfter(DELETION_GRACE_MS);

    expect(await findTablesContaining(server, group.id)).toEqual([]);
  });
});

describe('debts', () => {
  test('the other party keeps a signed debt and its payments', async () => {
    const id = await createSignedDebt(ben, user);
    await addDebtPayment(user, id, 20_000);

    await deleteUser(user);

    const view = await ben.pullView();
    expect(view.get('debt', id)).toMatchObject({
      counterpartyName: 'Deleted user',
      borrowerId: null,
      status: 'active',
    });
    expect(view.list('debtPayment', 'debtId', id)).toMatchObject([{ amount: 20_000, createdBy: null }]);
  });

  test("the deleted user's open dispute is resolved", async () => {
    const id = await createSignedDebt(ben, user);
    await addDisputeNote(user, id);

    await deleteUser(user);

    expect((await ben.pullView()).get('debt', id).status).toBe('active');
  });

  test('a debt that the other party neither recorded nor signed is deleted', async () => {
    const id = await createSentDebt(user, ben);

    await deleteUser(user);

    expect((await ben.pullView()).get('debt', id)).toBeUndefined();
  });
});
