import { createAccount, listBalances, pullCashFlow, saveLink } from '@/test/support/accounts';
import { buildMoney } from '@/test/support/groups';
import { createGroupScenario } from '@/test/support/groupScenario';
import { listLinkReviews } from './reviews';

// Ben owns the group, so that he can delete Ana's expenses and she can leave.
let scenario, view, ana, ben, bankId;
beforeEach(async () => {
  scenario = await createGroupScenario(['Ben', 'Ana']);
  view = scenario.view;
  ({ Ana: ana, Ben: ben } = scenario.users);
  bankId = await createAccount(ana);
});

async function pullReviewReasons() {
  return listLinkReviews(await ana.pullView(), ana.id).map(({ reason }) => reason);
}

describe('an expense paid from an account', () => {
  let expenseId, transactionId;
  beforeEach(async () => {
    expenseId = await scenario.addExpense({ amount: 10_000, paidBy: 'Ana' });
    transactionId = await saveLink(ana, 'expense', expenseId, bankId);
  });

  function editAsBen(fields) {
    const money = buildMoney(scenario.group, { amount: 10_000, paidBy: 'Ana', ...fields });
    return ben.runCommand('expense.update', { id: expenseId, money });
  }

  test.each([
    [{ split: ['Ben'] }, []],
    [{ amount: 12_000 }, ['changed']],
    [{ isRefund: true }, ['changed']],
    [{ currency: 'EUR', rate: '1.1' }, ['changed']],
    [{ paidBy: 'Ben' }, ['notPayer']],
  ])("another member's edit %j gives the reviews %j", async (fields, expectedReasons) => {
    await editAsBen(fields);
    expect(await pullReviewReasons()).toEqual(expectedReasons);
  });

  test("another member's edit leaves the account alone", async () => {
    await editAsBen({ amount: 12_000 });
    expect(listBalances(view, bankId)).toEqual([-10_000]);
  });

  test.each([
    ['updating', null, -12_000],
    ['keeping the amount', 10_000, -10_000],
  ])('%s ends the review', async (_description, amount, expectedBalance) => {
    await editAsBen({ amount: 12_000 });
    await saveLink(ana, 'expense', expenseId, bankId, amount);
    expect(await pullReviewReasons()).toEqual([]);
    expect(listBalances(view, bankId)).toEqual([expectedBalance]);
  });

  test('deleting it asks for a review', async () => {
    await ben.runCommand('expense.delete', { id: expenseId });
    expect(await pullReviewReasons()).toEqual(['deleted']);
  });

  test('restoring it ends the review', async () => {
    await ben.runCommand('expense.delete', { id: expenseId });
    await ben.runCommand('expense.restore', { id: expenseId });
    expect(await pullReviewReasons()).toEqual([]);
  });

  test('kept as an ordinary entry after deletion, it is spending in full', async () => {
    await ben.runCommand('expense.delete', { id: expenseId });
    await ana.runCommand('link.detach', { id: transactionId });
    expect((await pullCashFlow(ana)).spending).toBe(10_000);
  });

  test('restoring a transaction after linking the expense anew reports a duplicate', async () => {
    await ana.runCommand('transaction.delete', { id: transactionId });
    await saveLink(ana, 'expense', expenseId, bankId);
    await ana.runCommand('transaction.restore', { id: transactionId });
    expect(await pullReviewReasons()).toEqual(['duplicate']);
  });

  test('leaving the group changes nothing in the past', async () => {
    await saveLink(ana, 'settlement', await scenario.recordPayment('Ben', 'Ana', 5000), bankId);
    await ana.runCommand('membership.leave', { teamId: scenario.group.id });
    expect(await pullCashFlow(ana)).toEqual({ spending: 5000, income: 0 });
    expect(await pullReviewReasons()).toEqual([]);
  });
});

test('a deleted shared refund that is kept stays a refund', async () => {
  const expenseId = await scenario.addExpense({ amount: 3000, paidBy: 'Ana', isRefund: true });
  const id = await saveLink(ana, 'expense', expenseId, bankId);
  await ben.runCommand('expense.delete', { id: expenseId });
  await ana.runCommand('link.detach', { id });
  expect(await pullCashFlow(ana)).toEqual({ spending: -3000, income: 0 });
});

describe('a claim paid from an account', () => {
  let id;
  beforeEach(async () => {
    id = await scenario.claimPayment('Ana', 'Ben', 3333);
    await saveLink(ana, 'settlement', id, bankId);
  });

  test.each([
    [[], []],
    [['settlement.confirm'], []],
    [['settlement.decline'], ['declined']],
    [['settlement.confirm', 'settlement.void'], ['voided']],
  ])("the receiver's commands %j give the reviews %j", async (types, expectedReasons) => {
    for (const type of types) await ben.runCommand(type, { id });
    expect(await pullReviewReasons()).toEqual(expectedReasons);
  });

  test('withdrawing it asks for a review', async () => {
    await ana.runCommand('settlement.withdraw', { id });
    expect(await pullReviewReasons()).toEqual(['withdrawn']);
  });

  describe("that is the same as the receiver's own record", () => {
    let recordedId;
    beforeEach(async () => {
      recordedId = await scenario.recordPayment('Ana', 'Ben', 3333);
    });

    test('needs no review once merged', async () => {
      await ben.runCommand('settlement.merge', { id });
      expect(await pullReviewReasons()).toEqual([]);
    });

    test('asks for a review if that record is voided', async () => {
      await ben.runCommand('settlement.merge', { id });
      await ben.runCommand('settlement.void', { id: recordedId });
      expect(await pullReviewReasons()).toEqual(['voided']);
    });

    test('is not debited again through that record', async () => {
      await ben.runCommand('settlement.merge', { id });
      await saveLink(ana, 'settlement', recordedId, bankId);
      expect(listBalances(view, bankId)).toEqual([-3333]);
    });

    test('reports a duplicate if both were linked before the merge', async () => {
      await saveLink(ana, 'settlement', recordedId, bankId);
      await ben.runCommand('settlement.merge', { id });
      expect(await pullReviewReasons()).toEqual(['duplicate']);
    });
  });
});
