import { randomUUID } from 'node:crypto';
import { getOwnCategoryId } from '@/test/support/accounts';
import { createHousehold } from '../fixture';
import { MANAGERS, OWNER, READERS, SIGNED_IN, WRITERS } from '../roles';

/** Returns the id of the membership `name` in a new group. */
const createMemberId = async (fixture, name) => (await createHousehold(fixture)).memberIds[name];

async function buildCodeRequest(fixture, name) {
  const { code } = await fixture.owner.requestJson('/invites', { memberId: await createMemberId(fixture, name) });
  return { body: { code } };
}

export const teamRows = [
  {
    operation: 'team.create',
    allowed: SIGNED_IN,
    buildInput: () => ({
      id: randomUUID(),
      name: 'Lake trip',
      kind: 'friends',
      currency: 'EUR',
      budgetLimit: 50_000,
      members: [{ id: randomUUID(), name: 'Rosa' }],
    }),
  },
  {
    operation: 'team.update',
    allowed: MANAGERS,
    async buildInput(fixture) {
      const { id, memberIds } = await createHousehold(fixture);
      const defaultSplit = { splitMode: 'weights', participants: [{ memberId: memberIds.member, value: '2' }] };
      return { id, name: 'Oak Street', currency: 'USD', budgetLimit: 50_000, defaultSplit, archived: false };
    },
  },
  {
    operation: 'team.transferOwnership',
    allowed: OWNER,
    async buildInput(fixture) {
      const { id, memberIds } = await createHousehold(fixture);
      return { id, memberId: memberIds.member };
    },
  },
  {
    operation: 'membership.create',
    allowed: MANAGERS,
    async buildInput(fixture) {
      return { id: randomUUID(), teamId: (await createHousehold(fixture)).id, name: 'Rosa', role: 'manager' };
    },
  },
  {
    operation: 'membership.rename',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createMemberId(fixture, 'guest'), name: 'Rosa' }),
  },
  {
    operation: 'membership.setRole',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createMemberId(fixture, 'member'), role: 'manager' }),
  },
  {
    operation: 'membership.setRole',
    variant: 'of the owner',
    allowed: [],
    buildInput: async (fixture) => ({ id: await createMemberId(fixture, 'owner'), role: 'member' }),
  },
  {
    operation: 'membership.remove',
    allowed: MANAGERS,
    buildInput: async (fixture) => ({ id: await createMemberId(fixture, 'member') }),
  },
  {
    operation: 'membership.remove',
    variant: 'of the owner',
    allowed: [],
    buildInput: async (fixture) => ({ id: await createMemberId(fixture, 'owner') }),
  },
  {
    operation: 'membership.leave',
    allowed: ['manager', 'member', 'viewer'],
    conflicting: OWNER,
    buildInput: async (fixture) => ({ teamId: (await createHousehold(fixture)).id }),
  },
  {
    operation: 'membership.revokeInvite',
    allowed: MANAGERS,
    async buildInput(fixture) {
      const id = await createMemberId(fixture, 'guest');
      await fixture.owner.requestJson('/invites', { memberId: id });
      return { id };
    },
  },
  {
    operation: 'POST /invites',
    allowed: MANAGERS,
    async buildInput(fixture) {
      return { body: { memberId: await createMemberId(fixture, 'guest'), email: fixture.outsider.email } };
    },
  },
  {
    operation: 'POST /invites/preview',
    allowed: SIGNED_IN,
    buildInput: (fixture) => buildCodeRequest(fixture, 'guest'),
  },
  {
    operation: 'POST /invites/accept',
    allowed: ['outsider', 'former'],
    conflicting: READERS,
    buildInput: (fixture) => buildCodeRequest(fixture, 'guest'),
  },
  {
    operation: 'POST /invites/accept',
    variant: "of the former member's invitation",
    allowed: ['former'],
    conflicting: READERS,
    buildInput: (fixture) => buildCodeRequest(fixture, 'former'),
  },
  { operation: 'GET /invites/mine', allowed: SIGNED_IN, buildInput: () => ({}) },
  {
    operation: 'POST /invites/mine/accept',
    variant: 'mailed to the outsider',
    allowed: ['outsider'],
    async buildInput(fixture) {
      const memberId = await createMemberId(fixture, 'guest');
      await fixture.owner.requestJson('/invites', { memberId, email: fixture.outsider.email });
      return { body: { memberId } };
    },
  },
  {
    operation: 'category.create',
    variant: 'in a group',
    allowed: WRITERS,
    async buildInput(fixture) {
      return { id: randomUUID(), teamId: (await createHousehold(fixture)).id, name: 'Pets', icon: 'paw' };
    },
  },
  {
    operation: 'category.create',
    variant: 'personal',
    allowed: SIGNED_IN,
    buildInput: () => ({ id: randomUUID(), name: 'Tips', kind: 'income', icon: 'cash' }),
  },
  {
    operation: 'category.update',
    variant: 'in a group',
    allowed: WRITERS,
    buildInput: async (fixture) => ({ id: (await createHousehold(fixture)).categoryId, name: 'Food' }),
  },
  {
    operation: 'category.update',
    variant: 'personal',
    allowed: OWNER,
    buildInput: ({ owner }) => ({
      id: getOwnCategoryId(owner, 'Clothes'),
      name: 'Shoes',
      icon: 'gift',
      archived: true,
    }),
  },
];
