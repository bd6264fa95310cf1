import { randomUUID } from 'node:crypto';
import keyBy from 'lodash/keyBy';
import { RECORD_TYPES } from '@/core/records/registry';
import { HISTORY_PAGE_SIZE } from '@/core/sync/protocol';
import { createBusiness, createHousehold, DATE } from '@/test/permissions/fixture';
import { READERS, SIGNED_IN, WRITERS } from '@/test/permissions/roles';
import { addTransaction, createAccount, saveLink } from '@/test/support/accounts';
import { uploadFile } from '@/test/support/attachments';
import { addApprovedExpense, addBusinessExpense, addOpenTask, approveRecord } from '@/test/support/business';
import { addDebtPayment, addDisputeNote, createDraftDebt, createSignedDebt } from '@/test/support/debts';
import { addContribution, createGoal } from '@/test/support/goals';
import { addExpense, addPayment } from '@/test/support/groups';
import { buildStatementCsv, prepareStatementCommit } from '@/test/support/imports';
import { addHolding, buildTrade, createBrokerage } from '@/test/support/investments';
import { addRepeatingExpense } from '@/test/support/recurrences';
import { addPersonalTask, buildChecklist } from '@/test/support/tasks';
import { startTestServer } from '@/test/support/testServer';

let server, fixture;
beforeAll(async () => {
  server = await startTestServer();
  fixture = { server, ...keyBy(await Promise.all(SIGNED_IN.map(server.signUp)), 'name') };
});
afterAll(() => server.stop());

/** Returns `{type, record}` for each record in the sync of `role` that contains `text` anywhere. */
async function findRecords(role, text) {
  const view = await fixture[role].pullView();
  return RECORD_TYPES.flatMap((type) => view.listAll(type).map((record) => ({ type, record }))).filter(({ record }) =>
    JSON.stringify(record).includes(text)
  );
}

/** Notifications are left out, because they depend on who acted rather than on access. */
async function findRecordTypes(role, text) {
  const types = new Set((await findRecords(role, text)).map(({ type }) => type));
  return [...types].filter((type) => type !== 'notification').sort();
}

describe('a group', () => {
  const TYPES = ['activity', 'attachment', 'category', 'expense', 'membership', 'recurrence', 'settlement', 'team'];
  const LATER_TEXT = 'Added after the removal';

  let group;
  beforeAll(async () => {
    const { owner, member } = fixture;
    group = await createHousehold(fixture);
    const expenseId = await addExpense(member, group, { amount: 900, split: WRITERS, note: LATER_TEXT });
    await uploadFile(member, { parentType: 'expense', parentId: expenseId, fileName: LATER_TEXT });
    await addPayment(owner, group, { from: 'owner', to: 'member', amount: 300, note: LATER_TEXT });
    await addRepeatingExpense(owner, group, { split: WRITERS, note: LATER_TEXT });
    await owner.runCommand('category.create', { id: randomUUID(), teamId: group.id, name: LATER_TEXT });
    await owner.runCommand('membership.create', { id: randomUUID(), teamId: group.id, name: LATER_TEXT });
  });

  test.each(READERS)('is synced in full to the %s', async (role) => {
    expect(await findRecordTypes(role, group.id)).toEqual(TYPES);
  });

  test('is not synced to an outsider', async () => {
    expect(await findRecords('outsider', group.id)).toEqual([]);
  });

  test('still syncs to a former member the expense that names them', async () => {
    expect(await findRecordTypes('former', group.formerExpenseId)).toEqual(['expense']);
  });

  test('syncs nothing new to a former member', async () => {
    expect(await findRecords('former', LATER_TEXT)).toEqual([]);
  });

  test('exports nothing new to a former member', async () => {
    expect(JSON.stringify(await fixture.former.requestJson('/export'))).not.toContain(LATER_TEXT);
  });
});

describe('a business team', () => {
  // prettier-ignore
  const TYPES = [
    'activity', 'board', 'budgetAlert', 'businessExpense', 'category', 'checklistItem', 'comment', 'membership',
    'project', 'task', 'team',
  ];

  let business;
  beforeAll(async () => {
    business = await createBusiness(fixture);
    await addApprovedExpense(business, { amount: 90_000 });
    const taskId = await addOpenTask(business, { checklist: buildChecklist('Draft') });
    await fixture.member.runCommand('comment.create', { id: randomUUID(), taskId, body: 'On it' });
  });

  test.each(READERS)('is synced in full to the %s', async (role) => {
    expect(await findRecordTypes(role, business.team.id)).toEqual(TYPES);
  });

  test('is not synced to an outsider', async () => {
    expect(await findRecords('outsider', business.team.id)).toEqual([]);
  });

  test('syncs no project, task, expense or history to a former member', async () => {
    expect(await findRecordTypes('former', business.team.id)).toEqual(['category', 'membership', 'team']);
  });

  test('does not notify a former member of the decision on their expense', async () => {
    const otherBusiness = await createBusiness(fixture);
    const id = await addBusinessExpense(otherBusiness);
    await fixture.owner.runCommand('membership.remove', { id: otherBusiness.team.memberIds.member });
    await approveRecord(fixture.owner, 'businessExpense', id);

    expect(await findRecords('member', id)).toEqual([]);
  });
});

describe('a debt', () => {
  let debtId;
  beforeAll(async () => {
    const { manager, outsider } = fixture;
    debtId = await createSignedDebt(manager, outsider);
    await addDebtPayment(outsider, debtId, 1_000);
    await addDisputeNote(outsider, debtId);
    await uploadFile(outsider, { parentType: 'debt', parentId: debtId });
  });

  test.each(['manager', 'outsider'])('is synced in full to the %s, who is a party', async (role) => {
    const types = ['activity', 'attachment', 'debt', 'debtPayment', 'debtSignature', 'disputeNote'];
    expect(await findRecordTypes(role, debtId)).toEqual(types);
  });

  test.each(['owner', 'member', 'viewer', 'former'])('is not synced to the %s', async (role) => {
    expect(await findRecords(role, debtId)).toEqual([]);
  });

  test('is not synced to its counterparty while it is a draft', async () => {
    expect(await findRecords('outsider', await createDraftDebt(fixture.manager, fixture.outsider))).toEqual([]);
  });
});

describe("the owner's private records and email address", () => {
  let privateTexts;
  beforeAll(async () => {
    const { owner } = fixture;
    const accountId = await createAccount(owner);
    const goalId = await createGoal(owner);
    const holdingId = await addHolding(owner, await createBrokerage(owner));
    const taskId = await addPersonalTask(owner, { checklist: buildChecklist('Draft') });
    await addTransaction(owner, accountId, { amount: 450, date: DATE });
    await saveLink(owner, 'expense', (await createHousehold(fixture)).formerExpenseId, accountId);
    await addContribution(owner, goalId);
    await owner.runCommand('trade.create', buildTrade(holdingId, 'buy', '1', 1_000));
    await uploadFile(owner, { parentType: 'task', parentId: taskId });
    const commit = await prepareStatementCommit(owner, accountId, buildStatementCsv(`${DATE},Bakery,-4.50`));
    await owner.requestJson('/imports/statement/commit', commit);
    privateTexts = [owner.email, accountId, goalId, holdingId, taskId, commit.id];
  });

  test.each(SIGNED_IN.filter((role) => role !== 'owner'))('are not synced to the %s', async (role) => {
    for (const text of privateTexts) expect(await findRecords(role, text)).toEqual([]);
  });
});

describe("a viewer's own record that reuses the id of a group's expense", () => {
  let id;
  beforeEach(async () => {
    id = (await createHousehold(fixture)).formerExpenseId;
    await uploadFile(fixture.owner, { parentType: 'expense', parentId: id });
    await addPersonalTask(fixture.viewer, { id });
  });

  test('is deleted without the receipts of the expense', async () => {
    await fixture.viewer.runCommand('task.delete', { id });
    expect((await fixture.owner.pullView()).list('attachment', 'parentId', id)).toHaveLength(1);
  });

  test('is deleted without the history of the expense', async () => {
    await fixture.viewer.runCommand('task.delete', { id });
    expect((await fixture.owner.requestJson(`/activity?entityType=expense&entityId=${id}`)).records).toHaveLength(1);
  });

  test('does not displace the history of the expense with its own', async () => {
    const edits = Array.from({ length: HISTORY_PAGE_SIZE }, (_, index) => ({
      id: randomUUID(),
      type: 'task.update',
      input: { id, title: `Title ${index}` },
    }));
    await fixture.viewer.pushMutations(edits);

    expect((await fixture.owner.requestJson(`/activity?entityType=expense&entityId=${id}`)).records).toHaveLength(1);
  });
});
