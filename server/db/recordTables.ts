import type { PgTable } from 'drizzle-orm/pg-core';
import type { RecordOf, RecordType } from '@/core/records/registry';
import { accountTables } from './schema/accounts';
import { activityTables } from './schema/activities';
import { attachmentTables } from './schema/attachments';
import { businessTables } from './schema/business';
import { categoryTables } from './schema/categories';
import { debtTables } from './schema/debts';
import { expenseTables } from './schema/expenses';
import { goalTables } from './schema/goals';
import { importTables } from './schema/imports';
import { investmentTables } from './schema/investments';
import { notificationTables } from './schema/notifications';
import { recurrenceTables } from './schema/recurrences';
import { settlementTables } from './schema/settlements';
import { taskTables } from './schema/tasks';
import { teamTables } from './schema/teams';
import { userTables } from './schema/users';

/** The table of each record type. The type annotation requires a column for every field of the record. */
export const RECORD_TABLES: { [Type in RecordType]: PgTable & { [Field in keyof RecordOf<Type>]: unknown } } = {
  ...userTables,
  ...teamTables,
  ...categoryTables,
  ...expenseTables,
  ...settlementTables,
  ...recurrenceTables,
  ...accountTables,
  ...investmentTables,
  ...importTables,
  ...businessTables,
  ...taskTables,
  ...goalTables,
  ...debtTables,
  ...attachmentTables,
  ...activityTables,
  ...notificationTables,
};
