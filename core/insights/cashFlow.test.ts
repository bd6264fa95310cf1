import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { getDefaultCategoryId } from '@/core/categories/defaults';
import {
  addTransaction,
  addTransfer,
  createAccount,
  getOwnCategoryId,
  pullCashFlow,
  saveLink,
} from '@/test/support/accounts';
import { addExpense, createGroup } from '@/test/support/groups';
import { addHolding, buildTrade, createBrokerage } from '@/test/support/investments';
import { MemoryServer } from '@/test/support/memoryServer';
import { computeCashFlows, FLOW_KINDS, listCashFlowEntries } from './cashFlow';

const MARCH = '2026-03';
const APRIL = '2026-04';
const date = '2026-03-15';

let ana, ben, group, bankId, cardId;

async function setUpUsers() {
  const server = new MemoryServer();
  ana = await server.signUp('Ana');
  ben = await server.signUp('Ben');
  group = await createGroup(ben, [ana, 'Cleo', 'Dev']);
  bankId = await createAccount(ana, { type: 'bank' });
  cardId = await createAccount(ana, { type: 'credit' });
}
beforeEach(setUpUsers);

const getGroupCategoryId = (name) => getDefaultCategoryId({ kind: 'team', id: group.id }, name);
const pullCashFlows = async (month = MARCH) => computeCashFlows(await ana.pullView(), ana.id, month);

const pullTotals = (month = MARCH) => pullCashFlow(ana, month);

function addCardTransaction(kind, amount, fields = {}) {
  return addTransaction(ana, cardId, { kind, amount, date, ...fields });
}

function splitInHalf(amount, fields = {}) {
  return addExpense(ana, group, { amount, paidBy: 'Ana', split: ['Ana', 'Ben'], date, ...fields });
}

async function recordReceipt(receiver, payer, amount, fields = {}) {
  const id = randomUUID();
  const parties = { fromId: group.memberIds[payer.name], toId: group.memberIds[receiver.name] };
  await receiver.runCommand('settlement.create', { id, teamId: group.id, ...parties, amount, date, ...fields });
  return id;
}

describe('own accounts', () => {
  test('card purchases of 700 and 300 are spending once, although the bill is paid from the bank', async () => {
    await addCardTransaction('expense', 70_000);
    await addCardTransaction('expense', 30_000);
    await addTransfer(ana, bankId, cardId, { amount: 100_000, date });
    expect(await pullTotals()).toEqual({ spending: 100_000, income: 0 });
  });

  test('paying a card beyond zero is not income', async () => {
    await addCardTransaction('expense', 50_000);
    await addTransfer(ana, bankId, cardId, { amount: 60_000, date });
    expect(await pullTotals()).toEqual({ spending: 50_000, income: 0 });
  });

  test('clothes for 80.00 with 30.00 returned are 50.00 of Clothes and no income', async () => {
    const categoryId = getOwnCategoryId(ana, 'Clothes');
    await addCardTransaction('expense', 8_000, { categoryId });
    await addCardTransaction('income', 3_000, { categoryId, purpose: 'refund' });
    expect(await pullCashFlows()).toMatchObject([
      { spending: { categories: [{ key: 'clothes', amount: 5_000 }] }, income: { total: 0 } },
    ]);
  });

  test('a refund in a later month is negative spending in that month', async () => {
    await addCardTransaction('income', 3_000, { purpose: 'refund', date: '2026-04-01' });
    expect(await pullTotals(APRIL)).toEqual({ spending: -3_000, income: 0 });
  });

  test('a salary is income', async () => {
    await addTransaction(ana, bankId, { kind: 'income', amount: 300_000, date });
    expect(await pullTotals()).toEqual({ spending: 0, income: 300_000 });
  });

  test('a transfer of UAH 25,502.40 to USD 1,000.00 counts in neither currency', async () => {
    await addTransfer(ana, await createAccount(ana, { currency: 'UAH' }), bankId, {
      amount: 2_550_240,
      receivedAmount: 100_000,
      date,
    });
    expect(await pullCashFlows()).toEqual([]);
  });

  test.each(['income', 'expense'])('an adjustment of kind %s does not count', async (kind) => {
    await addCardTransaction(kind, 500, { purpose: 'adjustment' });
    expect(await pullCashFlows()).toEqual([]);
  });

  test('a goal contribution does not count', async () => {
    const goalId = randomUUID();
    await ana.runCommand('goal.create', { id: goalId, name: 'Bike', target: 100_000, currency: 'USD' });
    await ana.runCommand('contribution.create', { id: randomUUID(), goalId, amount: 5_000, date, accountId: bankId });
    expect(await pullCashFlows()).toEqual([]);
  });

  test.each(['buy', 'sell'])('a %s trade does not count', async (side) => {
    const holdingId = await addHolding(ana, await createBrokerage(ana));
    await ana.runCommand('trade.create', buildTrade(holdingId, side, '4', 6_000, { date }));
    expect(await pullCashFlows()).toEqual([]);
  });

  test('an archived account still counts', async () => {
    await addCardTransaction('expense', 700);
    await ana.runCommand('account.update', { id: cardId, archived: true });
    expect((await pullTotals()).spending).toBe(700);
  });
});

describe('group expenses', () => {
  test('100 on the card, split in half and repaid in cash, is spending of 50 and no income', async () => {
    await saveLink(ana, 'expense', await splitInHalf(10_000), cardId);
    await saveLink(ana, 'settlement', await recordReceipt(ana, ben, 5_000), await createAccount(ana, { type: 'cash' }));
    expect(await pullTotals()).toEqual({ spending: 5_000, income: 0 });
  });

  test('a bank payment of 10 that is later split in half is spending of 5', async () => {
    const id = await addTransaction(ana, bankId, { kind: 'expense', amount: 1_000, date });
    await ana.runCommand('link.attach', { id, targetType: 'expense', targetId: await splitInHalf(1_000) });
    expect(await pullTotals()).toEqual({ spending: 500, income: 0 });
  });

  test('a share counts in the month of the expense, not of the repayment', async () => {
    await addExpense(ben, group, { amount: 4_000, date });
    await saveLink(ana, 'settlement', await recordReceipt(ben, ana, 1_000, { date: '2026-04-02' }), bankId);
    expect([(await pullTotals(MARCH)).spending, (await pullTotals(APRIL)).spending]).toEqual([1_000, 0]);
  });

  test('a group refund lowers the share', async () => {
    await splitInHalf(10_000);
    await saveLink(ana, 'expense', await splitInHalf(4_000, { isRefund: true }), cardId);
    expect(await pullTotals()).toEqual({ spending: 3_000, income: 0 });
  });

  test('a transaction kept after its expense is deleted counts in full', async () => {
    const expenseId = await splitInHalf(10_000);
    await saveLink(ana, 'expense', expenseId, cardId);
    await ana.runCommand('expense.delete', { id: expenseId });
    await ana.runCommand('link.detach', { id: (await ana.pullView()).listAll('transaction')[0].id });
    expect((await pullTotals()).spending).toBe(10_000);
  });

  test('leaving the group does not change a past month', async () => {
    await splitInHalf(10_000, { categoryId: getGroupCategoryId('Rent') });
    await recordReceipt(ana, ben, 5_000);
    await ana.runCommand('membership.leave', { teamId: group.id });
    expect(await pullCashFlows()).toMatchObject([{ spending: { categories: [{ key: 'rent', amount: 5_000 }] } }]);
  });

  test('categories of the same name merge, whatever their case', async () => {
    await ben.runCommand('category.update', { id: getGroupCategoryId('Groceries'), name: 'GROCERIES' });
    await splitInHalf(1_000, { categoryId: getGroupCategoryId('Groceries') });
    await addCardTransaction('expense', 200, { categoryId: getOwnCategoryId(ana, 'Groceries') });
    const [{ spending }] = await pullCashFlows();
    expect(spending.categories).toMatchObject([{ category: { name: 'Groceries' }, amount: 700 }]);
  });

  test('currencies are not added', async () => {
    await addCardTransaction('expense', 200);
    await addExpense(ana, await createGroup(ana, ['Ben'], { currency: 'EUR' }), { amount: 1_000, date });
    expect(await pullCashFlows()).toMatchObject([
      { currency: 'USD', spending: { total: 200 } },
      { currency: 'EUR', spending: { total: 500 } },
    ]);
  });
});

test('the entries of every category add up to its incrementally updated total', async () => {
  const step = fc.record({
    type: fc.constantFrom('expense', 'income', 'refund', 'adjustment', 'shared'),
    amount: fc.integer({ min: 1, max: 100_000 }),
    date: fc.constantFrom('2026-02-28', '2026-03-01', '2026-03-31'),
    categoryName: fc.constantFrom('Rent', 'Dining', null),
    isDeleted: fc.boolean(),
  });

  async function runStep({ type, amount, date, categoryName, isDeleted }) {
    const isShared = type === 'shared';
    const categoryId =
      categoryName && (isShared ? getGroupCategoryId(categoryName) : getOwnCategoryId(ana, categoryName));
    const purpose = type === 'refund' || type === 'adjustment' ? type : 'ordinary';
    const id = isShared
      ? await splitInHalf(amount, { date, categoryId })
      : await addCardTransaction(type === 'expense' ? 'expense' : 'income', amount, { date, categoryId, purpose });
    await pullCashFlows();
    if (isDeleted) await ana.runCommand(isShared ? 'expense.delete' : 'transaction.delete', { id });
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4 }), async (steps) => {
      await setUpUsers();
      for (const step of steps) await runStep(step);
      const view = await ana.pullView();
      const [flow] = await pullCashFlows();
      for (const flowKind of FLOW_KINDS) {
        for (const categoryKey of ['rent', 'dining', '']) {
          const entries = listCashFlowEntries(view, ana.id, { flowKind, month: MARCH, currency: 'USD', categoryKey });
          const total = flow?.[flowKind].categories.find(({ key }) => key === categoryKey)?.amount ?? 0;
          expect(sumBy(entries, 'amount')).toBe(total);
        }
      }
    }),
    { numRuns: 40 }
  );
});
