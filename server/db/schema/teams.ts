import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { membershipStatusSchema, roleSchema, teamKindSchema } from '@/core/teams/records';
import { amount, checkEnum, checkPositiveAmount, createBaseColumns, currencyCode, epochMilliseconds } from '../columns';
import { users } from './users';

export const teams = pgTable(
  'teams',
  {
    ...createBaseColumns(),
    name: text().notNull(),
    kind: text().notNull(),
    currency: currencyCode().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    budgetLimit: amount(),
    defaultSplit: jsonb(),
    archived: boolean().notNull(),
    sequence: integer().notNull(),
    moneySequence: integer().notNull(),
  },
  (table) => [index().on(table.ownerId), checkEnum(table.kind, teamKindSchema), checkPositiveAmount(table.budgetLimit)]
);

export const memberships = pgTable(
  'memberships',
  {
    ...createBaseColumns(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    userId: uuid().references(() => users.id),
    name: text().notNull(),
    role: text().notNull(),
    status: text().notNull(),
    position: integer().notNull(),
    removedAt: epochMilliseconds(),
    remindedAt: jsonb().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.teamId, table.userId),
    index().on(table.userId),
    checkEnum(table.role, roleSchema),
    checkEnum(table.status, membershipStatusSchema),
  ]
);

export const invitations = pgTable(
  'invitations',
  {
    ...createBaseColumns(),
    id: uuid()
      .primaryKey()
      .references(() => memberships.id),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    email: text(),
    issuerId: uuid()
      .notNull()
      .references(() => memberships.id),
    expiresAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.teamId), index().on(table.email)]
);

export const teamTables = { team: teams, membership: memberships, invitation: invitations };
