import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import memoize from 'lodash/memoize';
import { escapeIdentifier } from 'pg';
import type { RecordType } from '@/core/records/registry';
import { RECORD_TABLES } from './recordTables';

/** SQL fragments derived from a Drizzle table, so that one reader and one writer serve every record type. */
interface RecordSql {
  table: string;
  /** `"team_id", ...` */
  columns: string;
  /** `"team_id" as "teamId", ...` */
  selection: string;
  /** `"teamId" uuid, ...`, for `json_to_recordset`. */
  rowType: string;
  /** `"team_id" = source."teamId", ...` */
  assignments: string;
}

export function quoteColumn(field: string): string {
  return escapeIdentifier(toSnakeCase(field));
}

export const getRecordSql = memoize((type: RecordType): RecordSql => {
  const table = RECORD_TABLES[type];
  const fields = Object.entries(getTableColumns(table)).map(([name, column]) => ({
    field: escapeIdentifier(name),
    column: quoteColumn(name),
    sqlType: column.getSQLType(),
  }));
  return {
    table: escapeIdentifier(getTableName(table)),
    columns: fields.map(({ column }) => column).join(', '),
    selection: fields.map(({ column, field }) => `${column} as ${field}`).join(', '),
    rowType: fields.map(({ field, sqlType }) => `${field} ${sqlType}`).join(', '),
    assignments: fields.map(({ column, field }) => `${column} = source.${field}`).join(', '),
  };
});
