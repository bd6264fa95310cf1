import { addExpense, buildExpense, buildMoney } from '@/test/support/groups';
import { createHousehold, DATE } from '../fixture';
import { MANAGERS, WRITERS } from '../roles';

const FOREIGN_MONEY = {
  amount: 9_000,
  currency: 'EUR',
  rate: '1.08',
  isRefund: false,
  paidBy: 'member',
  splitMode: 'weights',
  split: { owner: 2, member: 1 },
};

/** Returns the id of an expense that the user `creator` added to a new group. */
async function createExpense(fixture, creator) {
  return addExpense(creator, await createHousehold(fixture), { amount: 9_000, split: WRITERS });
}

async function createDeletedExpense(fixture, creator) {
  const id = await createExpense(fixture, creator);
  await creator.runCommand('expense.delete', { id });
  return id;
}

export const expenseRows = [
  {
    operation: 'expense.create',
    allowed: WRITERS,
    async buildInput(fixture) {
      const group = await createHousehold(fixture);
      return buildExpense(group, { ...FOREIGN_MONEY, date: DATE, categoryId: group.categoryId });
    },
  },
  {
    operation: 'expense.update',
    variant: "of the owner's expense that names the former member",
    allowed: WRITERS,
    async buildInput(fixture) {
      const group = await createHousehold(fixture);
      const money = buildMoney(group, { amount: 900, currency: 'JPY', chargedAmount: 600, split: ['former'] });
      return { id: group.formerExpenseId, money, date: DATE, note: 'Milk', categoryId: group.categoryId };
    },
  },
  {
    operation: 'expense.delete',
    variant: 'created by the member',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: await createExpense(fixture, fixture.member) }),
  },
  {
    operation: 'expense.delete',
    variant: 'created by the owner',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: (await createHousehold(fixture)).formerExpenseId }),
  },
  {
    operation: 'expense.restore',
    variant: 'created by the member',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: await createDeletedExpense(fixture, fixture.member) }),
  },
  {
    operation: 'expense.restore',
    variant: 'created by the owner',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createDeletedExpense(fixture, fixture.owner) }),
  },
];
