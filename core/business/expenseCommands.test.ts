import { loadBalances } from '@/core/balances/balances';
import { getDefaultCategoryId } from '@/core/categories/defaults';
import { computeCashFlows } from '@/core/insights/cashFlow';
import { recordAttachment } from '@/test/support/attachments';
import { addApprovedExpense, addBusinessExpense, buildBusinessExpense, createStudio } from '@/test/support/business';
import { MemoryServer } from '@/test/support/memoryServer';

let server, studio;
beforeEach(async () => {
  server = new MemoryServer();
  studio = await createStudio(server);
});

const getExpense = (id) => server.view.get('businessExpense', id);
const tryCreate = (user, fields?) => user.tryCommand('businessExpense.create', buildBusinessExpense(studio, fields));

describe('foreign amounts', () => {
  test('are converted at the rate entered', async () => {
    const id = await addBusinessExpense(studio, { money: { amount: 3_000, currency: 'EUR', rate: '0.9155' } });

    expect(getExpense(id)).toMatchObject({ amount: 3_000, currency: 'EUR', teamAmount: 2_747 });
  });

  test('count at the charged amount if that is entered instead', async () => {
    const id = await addBusinessExpense(studio, { money: { amount: 15_000, currency: 'JPY', chargedAmount: 9_347 } });

    expect(getExpense(id)).toMatchObject({ amount: 15_000, teamAmount: 9_347 });
  });

  test('are refused without a rate', async () => {
    const result = await tryCreate(studio.member, { money: { amount: 3_000, currency: 'EUR' } });

    expect(result).toMatchObject({ status: 422, message: 'Enter the rate from EUR to USD, or the amount charged' });
  });
});

describe('permissions', () => {
  test('a viewer cannot add an expense', async () => {
    expect((await tryCreate(studio.viewer)).status).toBe(403);
  });

  test('a viewer cannot edit an expense', async () => {
    const id = await addBusinessExpense(studio);

    expect((await studio.viewer.tryCommand('businessExpense.update', { id, note: 'Edited' })).status).toBe(403);
  });

  test.each([
    ['member', 200],
    ['manager', 200],
    ['viewer', 403],
  ])("deleting the member's expense as the %s returns %i", async (role, expectedStatus) => {
    const id = await addBusinessExpense(studio);

    expect((await studio[role].tryCommand('businessExpense.delete', { id })).status).toBe(expectedStatus);
  });

  test('a member cannot delete an expense that someone else created', async () => {
    const input = buildBusinessExpense(studio);
    await studio.owner.runCommand('businessExpense.create', input);

    expect((await studio.member.tryCommand('businessExpense.delete', { id: input.id })).status).toBe(403);
  });
});

describe.each([
  ['projectId', ({ project }) => project.id],
  ['payerId', ({ team }) => team.memberIds.Ben],
  ['categoryId', ({ team }) => getDefaultCategoryId({ kind: 'team', id: team.id }, 'Travel')],
])("another team's %s", (field, getId) => {
  test('is refused in a new expense', async () => {
    const foreignId = getId(await createStudio(server));

    expect((await tryCreate(studio.member, { [field]: foreignId })).status).toBe(403);
  });

  test('is refused in an edit', async () => {
    const foreignId = getId(await createStudio(server));
    const id = await addBusinessExpense(studio);

    expect((await studio.member.tryCommand('businessExpense.update', { id, [field]: foreignId })).status).toBe(403);
  });
});

describe('a former member', () => {
  let id;
  beforeEach(async () => {
    id = await addBusinessExpense(studio);
    await studio.owner.runCommand('membership.remove', { id: studio.team.memberIds.Ben });
  });

  test('cannot be the payer of a new expense', async () => {
    expect((await tryCreate(studio.owner)).status).toBe(409);
  });

  test('stays the payer when their expense is edited', async () => {
    await studio.owner.runCommand('businessExpense.update', { id, money: { amount: 100, currency: 'USD' } });

    expect(getExpense(id).payerId).toBe(studio.team.memberIds.Ben);
  });

  test("no longer sees the team's expenses", async () => {
    expect((await studio.member.pullView()).get('businessExpense', id)).toBeUndefined();
  });
});

test('of two concurrent money edits, the later wins as a whole', async () => {
  const id = await addBusinessExpense(studio);
  const editMoney = (user, money, stamp) =>
    user.runCommand('businessExpense.update', { id, money }, { stamps: { money: stamp }, base: { money: 0 } });
  const now = server.getTime();

  await editMoney(studio.member, { amount: 20_000, currency: 'USD' }, now);
  await editMoney(studio.owner, { amount: 15_000, currency: 'EUR', rate: '1.1' }, now - 1);

  expect(getExpense(id)).toMatchObject({ amount: 20_000, currency: 'USD', rate: null, teamAmount: 20_000 });
});

test('deleting an expense deletes its receipts', async () => {
  const id = await addBusinessExpense(studio);
  const receipt = await recordAttachment(server, studio.member.id, { parentType: 'businessExpense', parentId: id });

  await studio.member.runCommand('businessExpense.delete', { id });

  expect(server.view.get('attachment', receipt.id)).toBeUndefined();
});

test("a business expense is in nobody's balance", async () => {
  await addApprovedExpense(studio);

  expect((await loadBalances(server.database.reader, studio.team.id)).size).toBe(0);
});

test("a business expense is not in its payer's personal spending", async () => {
  await addApprovedExpense(studio, { date: '2026-08-01' });

  expect(computeCashFlows(await studio.member.pullView(), studio.member.id, '2026-08')).toEqual([]);
});
