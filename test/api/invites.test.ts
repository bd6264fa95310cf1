import { randomUUID } from 'node:crypto';
import { createGroup } from '@/test/support/groups';
import { startTestServer } from '@/test/support/testServer';

let server, ana, ben, cleo, group, memberId;
beforeAll(async () => {
  server = await startTestServer();
  [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map(server.signUp));
});
beforeEach(async () => {
  group = await createGroup(ana, ['Invitee']);
  memberId = group.memberIds.Invitee;
});
afterAll(() => server.stop());

const issueCode = async () => (await ana.requestJson('/invites', { memberId })).code;
const acceptCode = async (user, code) => (await user.sendRequest('/invites/accept', { code })).status;

test('the link in the mail joins the group', async () => {
  await ana.requestJson('/invites', { memberId, email: ben.email });
  const [link] = /http\S+/.exec(server.mailbox.getLastMail(ben.email).text);

  expect(await acceptCode(ben, link)).toBe(200);
  expect((await ben.pullView()).get('membership', memberId)).toMatchObject({
    userId: ben.id,
    name: 'Ben',
    status: 'active',
  });
});

test('a code is accepted in lower case with spaces', async () => {
  const code = await issueCode();
  expect(await acceptCode(ben, ` ${code.slice(0, 5)} ${code.slice(5)} `.toLowerCase())).toBe(200);
});

test('of two users who enter one code at the same time, one joins', async () => {
  const code = await issueCode();
  expect((await Promise.all([acceptCode(ben, code), acceptCode(cleo, code)])).sort()).toEqual([200, 404]);
});

test('a new code invalidates the previous one', async () => {
  const [previousCode, code] = [await issueCode(), await issueCode()];
  expect([await acceptCode(ben, previousCode), await acceptCode(ben, code)]).toEqual([404, 200]);
});

test('a revoked code is refused', async () => {
  const code = await issueCode();
  await ana.runCommand('membership.revokeInvite', { id: memberId });
  expect(await acceptCode(ben, code)).toBe(404);
});

test('an expired code is refused', async () => {
  const code = await issueCode();
  await server.queryRows('update invitations set expires_at = 1 where id = $1', [memberId]);
  expect(await acceptCode(ben, code)).toBe(404);
});

test('a member cannot take a second membership', async () => {
  expect(await acceptCode(ana, await issueCode())).toBe(409);
});

test('a removed member cannot rejoin with a code that was issued before the removal', async () => {
  await acceptCode(ben, await issueCode());
  const spareMember = { id: randomUUID(), teamId: group.id, name: 'Spare', role: 'manager' };
  await ana.runCommand('membership.create', spareMember);
  const { code } = await ana.requestJson('/invites', { memberId: spareMember.id });
  await ana.runCommand('membership.remove', { id: memberId });

  expect(await acceptCode(ben, code)).toBe(403);
});

describe('an invitation mailed to a registered address', () => {
  const listMemberIds = async (user) =>
    (await user.requestJson('/invites/mine')).invites.map((invite) => invite.memberId);
  const acceptWithoutCode = async (user) => (await user.sendRequest('/invites/mine/accept', { memberId })).status;
  beforeEach(() => ana.requestJson('/invites', { memberId, email: ben.email }));

  test('is listed only for that user', async () => {
    expect(await listMemberIds(ben)).toContain(memberId);
    expect(await listMemberIds(cleo)).not.toContain(memberId);
  });

  test('can be accepted without the code, by that user only', async () => {
    expect([await acceptWithoutCode(cleo), await acceptWithoutCode(ben)]).toEqual([404, 200]);
  });

  test('stops working when a new link is copied', async () => {
    await issueCode();
    expect(await acceptWithoutCode(ben)).toBe(404);
  });
});

test('a code stops working when the manager who issued it is removed', async () => {
  const { memberIds } = await createGroup(ana, [ben, 'Invitee']);
  await ana.runCommand('membership.setRole', { id: memberIds.Ben, role: 'manager' });
  const { code } = await ben.requestJson('/invites', { memberId: memberIds.Invitee });
  await ana.runCommand('membership.remove', { id: memberIds.Ben });

  expect(await acceptCode(cleo, code)).toBe(404);
});

test('a former member does not learn an invited address', async () => {
  const { memberIds } = await createGroup(ana, [ben, 'Invitee']);
  await ben.pullView();
  await ana.runCommand('membership.remove', { id: memberIds.Ben });
  await ana.requestJson('/invites', { memberId: memberIds.Invitee, email: 'private@example.com' });

  expect(JSON.stringify(await ana.pullPage(0))).toContain('private@example.com');
  expect(JSON.stringify(await ben.pullPage(0))).not.toContain('private@example.com');
});

test('a code is never synced', async () => {
  const code = await issueCode();
  expect(JSON.stringify(await ana.pullPage(0))).not.toContain(code);
});

test('a line break in a group name adds no mail header', async () => {
  await ana.runCommand('team.update', { id: group.id, name: 'Flat\r\nBcc: other@example.com' });
  await ana.requestJson('/invites', { memberId, email: ben.email });

  expect(server.mailbox.getLastMail(ben.email).subject).toContain('Bcc: other@example.com');
  expect(server.mailbox.mails.map(({ to }) => to)).not.toContain('other@example.com');
});
