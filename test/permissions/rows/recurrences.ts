import { randomUUID } from 'node:crypto';
import { addTransaction, createAccount, getOwnCategoryId } from '@/test/support/accounts';
import { addExpense, buildMoney } from '@/test/support/groups';
import { addRepeatingExpense, addRepeatingTransaction, addRepeatingTransfer } from '@/test/support/recurrences';
import { createHousehold, DATE } from '../fixture';
import { MANAGERS, OWNER, WRITERS } from '../roles';

const RENT = { date: DATE, split: ['owner'] };
const SCHEDULE = { frequency: 'weekly', nextDate: '2026-09-15' };

async function createGroupRecurrence(fixture, creator) {
  return addRepeatingExpense(creator, await createHousehold(fixture), RENT);
}

async function createPersonalRecurrence(user) {
  return addRepeatingTransaction(user, { accountId: await createAccount(user), date: DATE });
}

/** Only the posting job pauses a recurrence, and it would post those of every other row too. */
async function buildResumeInput(server, id) {
  await server.queryRows("update recurrences set pause_reason = 'Paused' where id = $1", [id]);
  return { id, fromDate: '2026-12-01' };
}

export const recurrenceRows = [
  {
    operation: 'recurrence.create',
    variant: 'of an expense',
    allowed: WRITERS,
    async buildInput(fixture) {
      const entryId = await addExpense(fixture.owner, await createHousehold(fixture), { ...RENT, amount: 90_000 });
      return { id: randomUUID(), frequency: 'monthly', entryType: 'expense', entryId };
    },
  },
  {
    operation: 'recurrence.create',
    variant: 'of a transaction',
    hasDistinctInput: true,
    allowed: OWNER,
    async buildInput({ owner }) {
      const entryId = await addTransaction(owner, await createAccount(owner));
      return { id: randomUUID(), frequency: 'monthly', entryType: 'transaction', entryId };
    },
  },
  {
    operation: 'recurrence.update',
    variant: 'of an expense',
    allowed: WRITERS,
    async buildInput(fixture) {
      const group = await createHousehold(fixture);
      const money = buildMoney(group, { amount: 95_000, split: ['member'] });
      const template = { type: 'expense', money, note: 'Rent', categoryId: group.categoryId };
      return { id: await addRepeatingExpense(fixture.owner, group, RENT), schedule: SCHEDULE, template };
    },
  },
  {
    operation: 'recurrence.update',
    variant: 'of a transaction',
    hasDistinctInput: true,
    allowed: OWNER,
    async buildInput({ owner }) {
      const template = {
        type: 'transaction',
        accountId: await createAccount(owner),
        kind: 'expense',
        purpose: 'ordinary',
        amount: 1_700,
        note: 'Streaming',
        categoryId: getOwnCategoryId(owner, 'Clothes'),
      };
      return { id: await createPersonalRecurrence(owner), template };
    },
  },
  {
    operation: 'recurrence.update',
    variant: 'of a transfer',
    hasDistinctInput: true,
    allowed: OWNER,
    async buildInput({ owner }) {
      const accountIds = { fromAccountId: await createAccount(owner), toAccountId: await createAccount(owner) };
      const template = { type: 'transfer', ...accountIds, amount: 25_000, receivedAmount: null, note: 'Savings' };
      return { id: await addRepeatingTransfer(owner, { ...accountIds, date: DATE }), template };
    },
  },
  {
    operation: 'recurrence.resume',
    variant: 'of an expense',
    allowed: WRITERS,
    buildInput: async (fixture) =>
      buildResumeInput(fixture.server, await createGroupRecurrence(fixture, fixture.owner)),
  },
  {
    operation: 'recurrence.resume',
    variant: 'of a transaction',
    allowed: OWNER,
    buildInput: async ({ owner, server }) => buildResumeInput(server, await createPersonalRecurrence(owner)),
  },
  {
    operation: 'recurrence.delete',
    variant: 'created by the member',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: await createGroupRecurrence(fixture, fixture.member) }),
  },
  {
    operation: 'recurrence.delete',
    variant: 'created by the owner',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createGroupRecurrence(fixture, fixture.owner) }),
  },
  {
    operation: 'recurrence.delete',
    variant: 'of a transaction',
    allowed: OWNER,
    buildInput: async ({ owner }) => ({ id: await createPersonalRecurrence(owner) }),
  },
];
