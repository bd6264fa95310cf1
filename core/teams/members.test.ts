import { randomUUID } from 'node:crypto';
import { getBalances } from '@/core/balances/balances';
import { LIMITS } from '@/core/limits';
import { buildExpense, buildMoney, createGroup } from '@/test/support/groups';
import { createGroupScenario } from '@/test/support/groupScenario';
import { getCurrentDefaultSplit } from './defaultSplit';

test('joining takes over the name-only membership and its debt', async () => {
  const { server, users, group, addExpense } = await createGroupScenario(['A', 'B'], { nameOnly: ['B'] });
  await addExpense({ amount: 60 });
  const ben = await server.signUp('Ben');

  await ben.joinTeam(group.memberIds.B, users.A);

  const view = await ben.pullView();
  expect(
    view
      .listAll('membership')
      .map(({ name }) => name)
      .sort()
  ).toEqual(['A', 'Ben']);
  expect(getBalances(view, group.id).get(group.memberIds.B)).toBe(-30);
});

test('a later member leaves old expenses unchanged', async () => {
  const scenario = await createGroupScenario(['A', 'B']);
  const id = await scenario.addExpense({ amount: 60 });
  await scenario.users.A.runCommand('membership.create', { id: randomUUID(), teamId: scenario.group.id, name: 'C' });
  expect(scenario.getShares(id)).toEqual([30, 30]);
});

test('leaving with a debt is refused, naming the amount', async () => {
  const { users, group, addExpense } = await createGroupScenario();
  await addExpense({ amount: 9000 });
  expect(await users.C.tryCommand('membership.leave', { teamId: group.id })).toMatchObject({
    status: 409,
    message: 'You still owe $30.00. Settle up before you leave.',
  });
});

test('the owner can leave only after handing over', async () => {
  const { users, group } = await createGroupScenario();
  expect((await users.A.tryCommand('membership.leave', { teamId: group.id })).status).toBe(409);

  await users.A.runCommand('team.transferOwnership', { id: group.id, memberId: group.memberIds.B });

  expect((await users.A.tryCommand('membership.leave', { teamId: group.id })).status).toBe(200);
});

test.each([
  ['membership.setRole', { role: 'member' }],
  ['membership.remove', {}],
])('a manager cannot run %s on the owner', async (type, fields) => {
  const { users, group } = await createGroupScenario();
  await users.A.runCommand('membership.setRole', { id: group.memberIds.B, role: 'manager' });
  expect((await users.B.tryCommand(type, { id: group.memberIds.A, ...fields })).status).toBe(403);
});

describe('after C, who owes 30, is removed', () => {
  let scenario, users, group, sharedExpenseId;
  beforeEach(async () => {
    scenario = await createGroupScenario();
    ({ users, group } = scenario);
    sharedExpenseId = await scenario.addExpense({ amount: 90 });
    await scenario.addExpense({ amount: 10, split: ['A', 'B'] });
    await users.C.pullView();
    await users.A.runCommand('membership.remove', { id: group.memberIds.C });
  });

  test('C stays in the balances', () => {
    expect(scenario.getBalances().C).toBe(-30);
  });

  test('a new split cannot name C', async () => {
    expect((await users.A.tryCommand('expense.create', buildExpense(group, { amount: 90 }))).status).toBe(409);
  });

  test('editing the note of an expense with C changes no share', async () => {
    await users.B.runCommand('expense.update', { id: sharedExpenseId, note: 'Renamed' });
    expect(scenario.getShares(sharedExpenseId)).toEqual([30, 30, 30]);
  });

  test("C's device keeps only the expenses that name C", async () => {
    await scenario.addExpense({ amount: 20, split: ['A', 'B'] });
    expect((await users.C.pullView()).listAll('expense').map(({ id }) => id)).toEqual([sharedExpenseId]);
  });

  test('C learns nothing of later members', async () => {
    await users.A.runCommand('membership.create', { id: randomUUID(), teamId: group.id, name: 'Newcomer' });
    expect(JSON.stringify(await users.C.pullPage(0))).not.toContain('Newcomer');
  });

  test('C can still claim a payment', async () => {
    await users.A.runCommand('settlement.confirm', { id: await scenario.claimPayment('C', 'A', 30) });
    expect(scenario.getBalances().C).toBeUndefined();
  });

  test('C gets the whole history back on rejoining', async () => {
    await users.C.joinTeam(group.memberIds.C, users.A);
    expect((await users.C.pullView()).listAll('expense')).toHaveLength(2);
  });

  test("another user cannot take over C's membership", async () => {
    const stranger = await scenario.server.signUp('Stranger');
    await expect(stranger.joinTeam(group.memberIds.C, users.A)).rejects.toThrow(
      'This invitation is for another account'
    );
  });
});

test('after a member is removed, the others keep their proportions of the default split', async () => {
  const { view, users, group } = await createGroupScenario();
  const { splitMode, participants } = buildMoney(group, {
    amount: 0,
    splitMode: 'percent',
    split: { A: 50, B: 30, C: 20 },
  });
  await users.A.runCommand('team.update', { id: group.id, defaultSplit: { splitMode, participants } });

  await users.A.runCommand('membership.remove', { id: group.memberIds.C });

  expect(getCurrentDefaultSplit({ team: view.get('team', group.id), members: view.listAll('membership') })).toEqual({
    splitMode: 'weights',
    participants: participants.slice(0, 2),
  });
});

test('the currency is fixed once there is an expense', async () => {
  const { users, group, addExpense } = await createGroupScenario();
  await addExpense({ amount: 90 });
  expect((await users.A.tryCommand('team.update', { id: group.id, currency: 'EUR' })).status).toBe(409);
});

test('an archived group takes no new expense', async () => {
  const { users, group } = await createGroupScenario();
  await users.A.runCommand('team.update', { id: group.id, archived: true });
  expect((await users.A.tryCommand('expense.create', buildExpense(group, { amount: 90 }))).status).toBe(409);
});

test('a member beyond the limit is refused', async () => {
  const { users } = await createGroupScenario(['A']);
  const group = await createGroup(
    users.A,
    Array.from({ length: LIMITS.memberCount - 1 }, (_, index) => `Member ${index}`)
  );
  expect(
    await users.A.tryCommand('membership.create', { id: randomUUID(), teamId: group.id, name: 'Extra' })
  ).toMatchObject({ status: 422, message: 'A group can have at most 200 members' });
});
