import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../columns';
import { memberships } from './teams';
import { users } from './users';

// Secrets. None of these tables is synced.

export const credentials = pgTable('credentials', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  passwordHash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Shared by every session that descends from one sign-in. */
    deviceId: uuid().notNull(),
    predecessorId: uuid(),
    tokenHash: text().notNull(),
    tokenExpiresAt: epochMilliseconds().notNull(),
    refreshTokenHash: text().notNull(),
    expiresAt: epochMilliseconds().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.deviceId),
    uniqueIndex().on(table.tokenHash),
    uniqueIndex().on(table.refreshTokenHash),
  ]
);

/** The refresh tokens of deleted users, so that their devices can tell a deletion from an expired session. */
export const deletedSessions = pgTable('deleted_sessions', {
  refreshTokenHash: text().primaryKey(),
  expiresAt: epochMilliseconds().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: epochMilliseconds().notNull(),
});

export const inviteCodes = pgTable(
  'invite_codes',
  {
    memberId: uuid()
      .primaryKey()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.codeHash)]
);

export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: epochMilliseconds().notNull(),
});
