import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { UserIdReference, UserReferences } from '@/core/deletion/deleteUser';
import { RECORD_TYPES, type RecordType } from '@/core/records/registry';
import type { User } from '@/core/users/records';
import type { Queryable } from './client';
import { RECORD_TABLES } from './recordTables';
import { debts } from './schema/debts';
import { invitations } from './schema/teams';
import { users } from './schema/users';

/** Reads the foreign keys of the table, so that a new record type is covered without a change here. */
function listUserIdColumns(type: RecordType): PgColumn[] {
  return getTableConfig(RECORD_TABLES[type])
    .foreignKeys.map((foreignKey) => foreignKey.reference())
    .flatMap(({ foreignTable, columns }) => (foreignTable === users ? columns : []));
}

async function selectRecordIds(database: Queryable, type: RecordType, condition: SQL | undefined): Promise<string[]> {
  const table: PgTable = RECORD_TABLES[type];
  const rows = await database
    .select({ id: sql<string>`id` })
    .from(table)
    .where(condition);
  return rows.map(({ id }) => id);
}

/** Finds every record that holds the id or the email address of a user. */
export async function selectUserReferences(database: Queryable, { id, email }: User): Promise<UserReferences> {
  const idReferences: UserIdReference[] = [];
  for (const type of RECORD_TYPES) {
    for (const column of listUserIdColumns(type)) {
      idReferences.push({ type, field: column.name, recordIds: await selectRecordIds(database, type, eq(column, id)) });
    }
  }
  const isDraftToUser = and(eq(debts.status, 'draft'), eq(debts.counterpartyEmail, email));
  return {
    idReferences,
    invitedMemberIds: await selectRecordIds(database, 'invitation', eq(invitations.email, email)),
    draftDebtIds: await selectRecordIds(database, 'debt', isDraftToUser),
  };
}
