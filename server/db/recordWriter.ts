import groupBy from 'lodash/groupBy';
import type { StagedChange } from '@/core/records/changeSet';
import { RECORD_TYPES } from '@/core/records/registry';
import { queryPrepared, type Connection } from './client';
import { getRecordSql } from './recordSql';

/**
 * Writes `changes` in one statement. That costs one round trip, and PostgreSQL checks foreign keys when the
 * statement ends, so the order of the tables does not matter.
 */
export async function writeChanges(connection: Connection, changes: readonly StagedChange[]): Promise<void> {
  const statements: string[] = [];
  const values: unknown[] = [];

  function addStatement(rows: readonly unknown[], createSql: (parameter: string) => string): void {
    if (rows.length === 0) return;
    values.push(JSON.stringify(rows));
    statements.push(`write_${values.length} as (${createSql(`$${values.length}`)})`);
  }

  const changesByType = groupBy(changes, 'type');
  for (const type of RECORD_TYPES) {
    const typeChanges = changesByType[type];
    if (!typeChanges) continue;
    const { table, columns, rowType, assignments } = getRecordSql(type);
    const inserted = typeChanges.filter(({ previous }) => !previous).map(({ record }) => record);
    const updated = typeChanges.filter(({ previous, record }) => previous && record).map(({ record }) => record);
    const deletedIds = typeChanges.filter(({ record }) => !record).map(({ id }) => id);

    addStatement(
      inserted,
      (rows) => `insert into ${table} (${columns}) select * from json_to_recordset(${rows}) as source(${rowType})`
    );
    addStatement(
      updated,
      (rows) =>
        `update ${table} set ${assignments} from json_to_recordset(${rows}) as source(${rowType}) where ${table}.id = source.id`
    );
    addStatement(
      deletedIds,
      (ids) => `delete from ${table} where id = any(array(select json_array_elements_text(${ids})::uuid))`
    );
  }
  if (statements.length > 0) await queryPrepared(connection, `with ${statements.join(', ')} select`, values);
}
