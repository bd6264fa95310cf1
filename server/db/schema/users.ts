import { pgTable, text } from 'drizzle-orm/pg-core';
import { createBaseColumns, currencyCode, epochMilliseconds } from '../columns';

export const users = pgTable('users', {
  ...createBaseColumns(),
  email: text().notNull().unique(),
  name: text().notNull(),
  currency: currencyCode().notNull(),
  timeZone: text().notNull(),
  mutedTopics: text().array().notNull(),
  deletionRequestedAt: epochMilliseconds(),
});

export const userTables = { user: users };
