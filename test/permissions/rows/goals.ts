import { randomUUID } from 'node:crypto';
import { createAccount } from '@/test/support/accounts';
import { addContribution, buildContribution, createGoal } from '@/test/support/goals';
import { OWNER, SIGNED_IN } from '../roles';

const GOAL = { name: 'New bike', target: 80_000, currency: 'EUR', deadline: '2027-06-01' };

export const goalRows = [
  { operation: 'goal.create', allowed: SIGNED_IN, buildInput: () => ({ id: randomUUID(), ...GOAL }) },
  {
    operation: 'goal.update',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await createGoal(owner), ...GOAL }),
  },
  { operation: 'goal.delete', allowed: OWNER, buildInput: async ({ owner }) => ({ id: await createGoal(owner) }) },
  {
    operation: 'contribution.create',
    allowed: OWNER,
    async buildInput({ owner }) {
      const accountId = await createAccount(owner, { currency: 'EUR' });
      return buildContribution(await createGoal(owner), { accountId, debitedAmount: 23_000 });
    },
  },
  {
    operation: 'contribution.delete',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await addContribution(owner, await createGoal(owner)) }),
  },
];
