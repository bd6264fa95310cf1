import { getDefaultCategoryId } from '@/core/categories/defaults';
import { addExpense, createGroup } from '@/test/support/groups';
import { MemoryServer } from '@/test/support/memoryServer';
import { findTopChange } from './breakdown';
import { computeGroupSpending } from './groupSpending';

const FEBRUARY = '2026-02';
const MARCH = '2026-03';

let server, ana, group;

beforeEach(async () => {
  server = new MemoryServer();
  ana = await server.signUp('Ana');
  group = await createGroup(ana, ['Ben']);
});

function addToCategory(month, name, amount, fields = {}) {
  const categoryId = name && getDefaultCategoryId({ kind: 'team', id: group.id }, name);
  return addExpense(ana, group, { amount, categoryId, date: `${month}-01`, ...fields });
}

const getSpending = (month) => computeGroupSpending(server.view, group.id, month);
const getTopChange = () => findTopChange(getSpending(MARCH), getSpending(FEBRUARY));

test('categories are net of refunds, largest first', async () => {
  await addToCategory(MARCH, 'Dining', 30_000);
  await addToCategory(MARCH, 'Dining', 10_000, { isRefund: true });
  await addToCategory(MARCH, null, 25_000);
  expect(getSpending(MARCH)).toMatchObject({
    total: 45_000,
    categories: [
      { category: undefined, amount: 25_000 },
      { key: 'dining', amount: 20_000 },
    ],
  });
});

test('paid amounts and shares are totalled per member', async () => {
  await addToCategory(MARCH, 'Dining', 7_000, { paidBy: { Ana: 500, Ben: 6_500 } });
  await addToCategory(MARCH, 'Rent', 1_000, { split: ['Ben'] });
  const { paidAmounts, shares } = getSpending(MARCH);
  const totals = Object.values(group.memberIds).map((id) => [paidAmounts.get(id), shares.get(id)]);
  expect(totals).toEqual([
    [1_500, 3_500],
    [6_500, 4_500],
  ]);
});

test("a foreign expense counts in the group's currency", async () => {
  await addToCategory(MARCH, 'Travel', 10_000, { currency: 'EUR', rate: '1.1' });
  expect(getSpending(MARCH).total).toBe(11_000);
});

test('an expense moves to the month of its new date', async () => {
  const id = await addToCategory(MARCH, 'Rent', 900);
  expect(getSpending(MARCH).total).toBe(900);
  await ana.runCommand('expense.update', { id, date: '2026-02-28' });
  expect([getSpending(FEBRUARY).total, getSpending(MARCH).total]).toEqual([900, 0]);
});

test('a deleted expense does not count', async () => {
  await ana.runCommand('expense.delete', { id: await addToCategory(MARCH, 'Rent', 900) });
  expect(getSpending(MARCH).categories).toEqual([]);
});

test('the top change can be a category that dropped to zero', async () => {
  await addToCategory(FEBRUARY, 'Travel', 50_000);
  await addToCategory(MARCH, 'Dining', 20_000);
  expect(getTopChange()).toMatchObject({ key: 'travel', amount: 0, previousAmount: 50_000 });
});

test('equal months have no top change', async () => {
  await addToCategory(FEBRUARY, 'Rent', 900);
  await addToCategory(MARCH, 'Rent', 900);
  expect(getTopChange()).toBeUndefined();
});

test('a first month has no top change', async () => {
  await addToCategory(MARCH, 'Rent', 900);
  expect(getTopChange()).toBeUndefined();
});
