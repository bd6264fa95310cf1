import { DAY_MS } from '@/core/dates';
import { createGroupScenario } from '@/test/support/groupScenario';
import { findProbableDuplicates } from './claims';

let scenario, users;
beforeEach(async () => {
  scenario = await createGroupScenario(['A', 'B', 'C', 'D'], { nameOnly: ['D'] });
  users = scenario.users;
  await scenario.addExpense({ amount: 3333, split: ['B'] });
});

const getStatus = (id) => scenario.view.get('settlement', id).status;

test('a claim moves no balance and notifies the receiver', async () => {
  await scenario.claimPayment('B', 'A', 3333);
  expect(scenario.getBalances().B).toBe(-3333);
  expect(scenario.listNotificationTypes('A')).toContain('paymentClaimed');
});

test('confirming a claim settles the debt', async () => {
  await users.A.runCommand('settlement.confirm', { id: await scenario.claimPayment('B', 'A', 3333) });
  expect(scenario.getBalances()).toEqual({});
});

test('confirming twice counts once', async () => {
  const id = await scenario.claimPayment('B', 'A', 1000);
  await users.A.runCommand('settlement.confirm', { id });
  await users.A.runCommand('settlement.confirm', { id });
  expect(scenario.getBalances().B).toBe(-2333);
});

test('a payer cannot confirm their own claim', async () => {
  expect(
    (await users.B.tryCommand('settlement.confirm', { id: await scenario.claimPayment('B', 'A', 3333) })).status
  ).toBe(403);
});

test('a withdrawn claim cannot be confirmed', async () => {
  const id = await scenario.claimPayment('B', 'A', 3333);
  await users.B.runCommand('settlement.withdraw', { id });
  expect(await users.A.tryCommand('settlement.confirm', { id })).toMatchObject({
    status: 409,
    message: 'This payment was already withdrawn',
  });
});

test('a payment to a member without a login is confirmed at once', async () => {
  expect(getStatus(await scenario.claimPayment('B', 'D', 100))).toBe('confirmed');
});

test('a payer can void their own payment to a member without a login', async () => {
  const id = await scenario.claimPayment('B', 'D', 100);
  await users.B.runCommand('settlement.void', { id });
  expect(getStatus(id)).toBe('voided');
});

test('a manager confirms for a receiver who is a viewer', async () => {
  await users.A.runCommand('membership.setRole', { id: scenario.group.memberIds.C, role: 'viewer' });
  const id = await scenario.claimPayment('B', 'C', 100);
  await users.A.runCommand('settlement.confirm', { id });
  expect(getStatus(id)).toBe('confirmed');
});

test('a voided payment stays in the history and reopens the debt', async () => {
  const id = await scenario.recordPayment('B', 'A', 3333);
  await users.A.runCommand('settlement.void', { id });
  expect(getStatus(id)).toBe('voided');
  expect(scenario.getPlan()).toEqual([['B', 'A', 3333]]);
});

describe('when B claims a payment that A has also recorded', () => {
  let claimId;
  beforeEach(async () => {
    claimId = await scenario.claimPayment('B', 'A', 3333);
    await scenario.recordPayment('B', 'A', 3333);
  });

  test('the claim is a probable duplicate and the payment counts once', () => {
    expect([...findProbableDuplicates(scenario.view.listAll('settlement')).keys()]).toEqual([claimId]);
    expect(scenario.getBalances()).toEqual({});
  });

  test('a plain confirmation is refused', async () => {
    expect((await users.A.tryCommand('settlement.confirm', { id: claimId })).status).toBe(409);
  });

  test('it counts twice if A says that it is a separate payment', async () => {
    await users.A.runCommand('settlement.confirm', { id: claimId, isSeparatePayment: true });
    expect(scenario.getBalances().B).toBe(3333);
  });

  test('after merging, a second equal claim is not a duplicate', async () => {
    await users.A.runCommand('settlement.merge', { id: claimId });
    await scenario.claimPayment('B', 'A', 3333);
    expect(findProbableDuplicates(scenario.view.listAll('settlement')).size).toBe(0);
  });
});

test('a debtor is reminded at most once a day', async () => {
  const sendReminder = async () =>
    (
      await users.A.tryCommand('settlement.remind', {
        teamId: scenario.group.id,
        memberId: scenario.group.memberIds.B,
        amount: 3333,
      })
    ).status;

  const statuses = [await sendReminder(), await sendReminder()];
  scenario.server.clockOffsetMs = DAY_MS;
  statuses.push(await sendReminder());

  expect(statuses).toEqual([200, 409, 200]);
  expect(scenario.listNotificationTypes('B').filter((type) => type === 'paymentReminder')).toHaveLength(2);
});
