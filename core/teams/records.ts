import { z } from 'zod';
import { participantSchema } from '@/core/expenses/records';
import { LIMITS } from '@/core/limits';
import { defineRecord, getScopeFromFields, wasCreatedBeforeRemoval } from '@/core/records/definition';
import {
  baseRecordSchema,
  currencySchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
  timestampSchema,
} from '@/core/records/fields';

export const teamKindSchema = z.enum(['household', 'friends', 'business']);
export type TeamKind = z.infer<typeof teamKindSchema>;

export const defaultSplitSchema = z.strictObject({
  splitMode: z.enum(['equal', 'percent', 'weights']),
  participants: z.array(participantSchema).min(1).max(LIMITS.memberCount),
});

/** A household or friends group, or a business team. */
const teamSchema = baseRecordSchema.extend({
  name: nameSchema,
  kind: teamKindSchema,
  currency: currencySchema,
  ownerId: idSchema,
  budgetLimit: positiveAmountSchema.nullable(),
  defaultSplit: defaultSplitSchema.nullable(),
  archived: z.boolean(),
  /** The last sequence number issued to a money change or a confirmed payment. */
  sequence: z.int(),
  /** The sequence number of the last money change. The payment plan is computed as of this number. */
  moneySequence: z.int(),
});
export type Team = z.infer<typeof teamSchema>;

export const roleSchema = z.enum(['owner', 'manager', 'member', 'viewer']);
export type Role = z.infer<typeof roleSchema>;
export const assignableRoleSchema = roleSchema.exclude(['owner']);
export const membershipStatusSchema = z.enum(['invited', 'active', 'removed']);

const membershipSchema = baseRecordSchema.extend({
  teamId: idSchema,
  /** Null for a name-only member. */
  userId: idSchema.nullable(),
  name: nameSchema,
  role: roleSchema,
  status: membershipStatusSchema,
  /** Index in the member list, which decides remainders and ties. */
  position: z.int(),
  removedAt: timestampSchema.nullable(),
  /** When each creditor, by membership id, last reminded this member to pay. */
  remindedAt: z.record(idSchema, timestampSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

/** The open invitation of the membership with the same id. It is separate so that former members do not see it. */
const invitationSchema = baseRecordSchema.extend({
  teamId: idSchema,
  email: z.string().nullable(),
  /** Membership id. The invitation is valid only while this member is a manager. */
  issuerId: idSchema,
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const teamRecords = {
  team: defineRecord({
    schema: teamSchema,
    indexes: [],
    getScope: ({ id }) => ({ kind: 'team', id }),
    isVisibleToFormerMember: () => true,
  }),
  membership: defineRecord({
    schema: membershipSchema,
    indexes: ['teamId', 'userId'],
    getScope: getScopeFromFields,
    isVisibleToFormerMember: wasCreatedBeforeRemoval,
  }),
  invitation: defineRecord({ schema: invitationSchema, indexes: ['teamId'], getScope: getScopeFromFields }),
};
