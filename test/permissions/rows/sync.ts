import { randomUUID } from 'node:crypto';
import { createAccount } from '@/test/support/accounts';
import { createSentDebt } from '@/test/support/debts';
import { addExpense } from '@/test/support/groups';
import { createHousehold } from '../fixture';
import { EVERYONE, OWNER, READERS, SIGNED_IN, WRITERS } from '../roles';

export const syncRows = [
  { operation: 'GET /health', allowed: EVERYONE, buildInput: () => ({}) },
  { operation: 'GET /openapi.json', allowed: EVERYONE, buildInput: () => ({}) },
  { operation: 'GET /sync', allowed: SIGNED_IN, buildInput: () => ({ query: { since: 0 } }) },
  {
    operation: 'POST /mutations',
    allowed: SIGNED_IN,
    buildInput() {
      const stamps = { ids: Date.now() };
      const mutation = { id: randomUUID(), type: 'notification.markRead', input: { ids: [] }, stamps, base: stamps };
      return { body: { mutations: [mutation] } };
    },
  },
  {
    operation: 'GET /notifications',
    allowed: SIGNED_IN,
    buildInput: () => ({ query: { beforeTime: Date.now(), beforeId: randomUUID() } }),
  },
  {
    operation: 'notification.markRead',
    allowed: OWNER,
    async buildInput({ owner, member }) {
      await createSentDebt(member, owner);
      const { records } = await owner.requestJson('/notifications');
      return { ids: [records[0].id] };
    },
  },
  {
    operation: 'GET /activity',
    variant: 'of an expense',
    allowed: READERS,
    async buildInput(fixture) {
      const id = await addExpense(fixture.owner, await createHousehold(fixture), { amount: 900, split: WRITERS });
      await fixture.owner.runCommand('expense.update', { id, note: 'Milk' });
      return { query: { entityId: id } };
    },
  },
  {
    operation: 'GET /activity',
    variant: 'of an account',
    allowed: OWNER,
    async buildInput({ owner }) {
      const id = await createAccount(owner);
      await owner.runCommand('account.update', { id, name: 'Savings' });
      return { query: { entityId: id } };
    },
  },
  {
    operation: 'GET /activity',
    variant: 'of a debt',
    allowed: ['owner', 'member'],
    buildInput: async ({ owner, member }) => ({ query: { entityId: await createSentDebt(owner, member) } }),
  },
];
