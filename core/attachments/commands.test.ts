import { randomUUID } from 'node:crypto';
import { recordAttachment } from '@/test/support/attachments';
import { createGroupScenario } from '@/test/support/groupScenario';

let scenario, server, view, users, group, expense;

beforeEach(async () => {
  scenario = await createGroupScenario();
  ({ server, view, users, group } = scenario);
  expense = { parentType: 'expense', parentId: await scenario.addExpense({ amount: 9_000 }) };
});

const attachAs = (name, parent) => recordAttachment(server, users[name].id, parent);

async function addDebt() {
  const id = randomUUID();
  const terms = { amount: 5_000, currency: 'USD' };
  await users.A.runCommand('debt.create', { id, direction: 'lent', counterpartyName: 'Sam', ...terms });
  return { parentType: 'debt', parentId: id };
}

describe('addAttachment', () => {
  test("gives the attachment its parent's scope", async () => {
    const debt = await addDebt();
    expect(await attachAs('A', debt)).toMatchObject({ debtId: debt.parentId, teamId: null, userId: null });
  });

  test("logs one entry in the parent's history for a repeated upload", async () => {
    const upload = { ...expense, id: randomUUID() };
    await attachAs('B', upload);
    await attachAs('B', upload);
    expect(view.list('activity', 'entityId', expense.parentId)).toMatchObject([{ action: 'attachmentAdded' }]);
  });

  test('refuses a user who is not a party to the debt', async () => {
    await expect(attachAs('B', await addDebt())).rejects.toMatchObject({ status: 403 });
  });

  test('refuses an archived group', async () => {
    await users.A.runCommand('team.update', { id: group.id, archived: true });
    await expect(attachAs('A', expense)).rejects.toMatchObject({ status: 409 });
  });

  test("refuses a former member's receipt", async () => {
    await users.A.runCommand('membership.remove', { id: group.memberIds.B });
    await expect(attachAs('B', expense)).rejects.toMatchObject({ status: 403 });
  });

  test("refuses a former member's proof of someone else's payment", async () => {
    const parentId = await scenario.claimPayment('C', 'A', 3_000);
    await users.A.runCommand('membership.remove', { id: group.memberIds.B });
    await expect(attachAs('B', { parentType: 'payment', parentId })).rejects.toMatchObject({ status: 403 });
  });
});

describe('attachment.delete', () => {
  test.each([
    ['the uploader', 'B', 200],
    ['a manager', 'A', 200],
    ['another member', 'C', 403],
  ])('by %s (%s) has status %i', async (_description, name, expectedStatus) => {
    const { id } = await attachAs('B', expense);
    expect((await users[name].tryCommand('attachment.delete', { id })).status).toBe(expectedStatus);
  });

  test('refuses an uploader who has become a viewer', async () => {
    const { id } = await attachAs('B', expense);
    await users.A.runCommand('membership.setRole', { id: group.memberIds.B, role: 'viewer' });
    expect((await users.B.tryCommand('attachment.delete', { id })).status).toBe(403);
  });

  test('refuses the proof that settled a debt', async () => {
    const debt = await addDebt();
    const { id } = await attachAs('A', debt);
    await users.A.runCommand('debt.settle', { id: debt.parentId, proofId: id });
    expect((await users.A.tryCommand('attachment.delete', { id })).status).toBe(403);
  });

  test('accepts an attachment that is already deleted', async () => {
    const { id } = await attachAs('B', expense);
    await users.A.runCommand('attachment.delete', { id });
    expect((await users.B.tryCommand('attachment.delete', { id })).status).toBe(200);
  });
});
