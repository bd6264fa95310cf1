import { randomUUID } from 'node:crypto';
import { addPayment } from '@/test/support/groups';
import { createHousehold, DATE } from '../fixture';
import { MANAGERS, WRITERS } from '../roles';

async function buildPayment(fixture, from, to) {
  const { id: teamId, memberIds, formerExpenseId } = await createHousehold(fixture);
  const parties = { fromId: memberIds[from], toId: memberIds[to] };
  return { id: randomUUID(), teamId, ...parties, amount: 1_000, date: DATE, note: 'Cash', expenseId: formerExpenseId };
}

/** Returns the id of a payment in a new group. It is a claim unless `recorder` is the receiver. */
async function createPayment(fixture, from, to, recorder = from) {
  return addPayment(fixture[recorder], await createHousehold(fixture), { from, to, amount: 1_000 });
}

export const settlementRows = [
  {
    operation: 'settlement.create',
    variant: 'paid by the member',
    allowed: WRITERS,
    buildInput: (fixture) => buildPayment(fixture, 'member', 'owner'),
  },
  {
    operation: 'settlement.create',
    variant: 'paid by the viewer',
    allowed: MANAGERS,
    buildInput: (fixture) => buildPayment(fixture, 'viewer', 'owner'),
  },
  {
    operation: 'settlement.create',
    variant: 'paid by the former member',
    allowed: ['former', ...MANAGERS],
    buildInput: (fixture) => buildPayment(fixture, 'former', 'owner'),
  },
  {
    operation: 'settlement.create',
    variant: 'paid by a viewer who has left',
    allowed: MANAGERS,
    async buildInput(fixture) {
      const payment = await buildPayment(fixture, 'viewer', 'guest');
      await fixture.viewer.runCommand('membership.leave', { teamId: payment.teamId });
      return payment;
    },
  },
  {
    operation: 'settlement.confirm',
    variant: 'paid to the member',
    allowed: ['member'],
    buildInput: async (fixture) => ({ id: await createPayment(fixture, 'owner', 'member'), isSeparatePayment: false }),
  },
  {
    operation: 'settlement.confirm',
    variant: 'paid to the viewer',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createPayment(fixture, 'member', 'viewer') }),
  },
  {
    operation: 'settlement.confirm',
    variant: 'paid to the former member',
    allowed: ['former'],
    buildInput: async (fixture) => ({ id: await createPayment(fixture, 'member', 'former') }),
  },
  {
    operation: 'settlement.decline',
    variant: 'paid to the member',
    allowed: ['member'],
    buildInput: async (fixture) => ({ id: await createPayment(fixture, 'former', 'member') }),
  },
  {
    operation: 'settlement.merge',
    variant: 'paid to the member',
    allowed: ['member'],
    async buildInput(fixture) {
      const group = await createHousehold(fixture);
      const payment = { from: 'owner', to: 'member', amount: 1_000 };
      await addPayment(fixture.member, group, payment);
      return { id: await addPayment(fixture.owner, group, payment) };
    },
  },
  {
    operation: 'settlement.withdraw',
    variant: 'paid by the member',
    allowed: ['member'],
    buildInput: async (fixture) => ({ id: await createPayment(fixture, 'member', 'owner') }),
  },
  {
    operation: 'settlement.void',
    variant: 'paid to the member',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: await createPayment(fixture, 'former', 'member', 'member') }),
  },
  {
    operation: 'settlement.void',
    variant: 'paid by the member',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createPayment(fixture, 'member', 'owner', 'owner') }),
  },
  {
    operation: 'settlement.void',
    variant: 'paid by the member to a name-only member',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: await createPayment(fixture, 'member', 'guest') }),
  },
  {
    operation: 'settlement.remind',
    allowed: WRITERS,
    async buildInput(fixture) {
      const { id, memberIds } = await createHousehold(fixture);
      return { teamId: id, memberId: memberIds.former, amount: 3_000 };
    },
  },
];
