import { randomUUID } from 'node:crypto';
import { addBusinessExpense, addRejectedExpense, buildBusinessExpense } from '@/test/support/business';
import { createBusiness, DATE } from '../fixture';
import { MANAGERS, WRITERS } from '../roles';

const PROJECT = { name: 'Catalogue', budgetLimit: 200_000, requireApproval: false };
const FOREIGN_MONEY = { amount: 15_000, currency: 'EUR', rate: '1.08' };

/** Returns the id of the member's pending expense in a new team. */
const createExpense = async (fixture) => addBusinessExpense(await createBusiness(fixture));

export const businessRows = [
  {
    operation: 'project.create',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: randomUUID(), teamId: (await createBusiness(fixture)).team.id, ...PROJECT }),
  },
  {
    operation: 'project.update',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: (await createBusiness(fixture)).project.id, ...PROJECT }),
  },
  {
    operation: 'businessExpense.create',
    allowed: WRITERS,
    async buildInput(fixture) {
      const business = await createBusiness(fixture);
      return buildBusinessExpense(business, { money: FOREIGN_MONEY, categoryId: business.categoryId });
    },
  },
  {
    operation: 'businessExpense.update',
    allowed: WRITERS,
    async buildInput(fixture) {
      const business = await createBusiness(fixture);
      return {
        id: await addBusinessExpense(business),
        projectId: business.project.id,
        money: FOREIGN_MONEY,
        payerId: business.team.memberIds.owner,
        categoryId: business.categoryId,
        date: DATE,
        note: 'Train',
      };
    },
  },
  {
    operation: 'businessExpense.delete',
    variant: 'created by the member',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: await createExpense(fixture) }),
  },
  {
    operation: 'businessExpense.delete',
    variant: 'created by the owner',
    allowed: MANAGERS,
    async buildInput(fixture) {
      const expense = buildBusinessExpense(await createBusiness(fixture));
      await fixture.owner.runCommand('businessExpense.create', expense);
      return { id: expense.id };
    },
  },
  {
    operation: 'businessExpense.approve',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createExpense(fixture), version: 1 }),
  },
  {
    operation: 'businessExpense.reject',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createExpense(fixture), version: 1, note: 'No receipt' }),
  },
  {
    operation: 'businessExpense.resubmit',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: await addRejectedExpense(await createBusiness(fixture)) }),
  },
];
