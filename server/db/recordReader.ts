import type { RecordReader } from '@/core/records/reader';
import { getRecordKey, type AnyRecord, type RecordOf, type RecordType } from '@/core/records/registry';
import { queryPrepared, type Connection } from './client';
import { getRecordSql, quoteColumn } from './recordSql';

/** Returns a reader that caches every result. Use one per transaction or request. */
export function createRecordReader(connection: Connection): RecordReader {
  const recordCache = new Map<string, AnyRecord | undefined>();
  const listCache = new Map<string, AnyRecord[]>();

  async function selectRecords(type: RecordType, condition: string, value: unknown): Promise<AnyRecord[]> {
    const { table, selection } = getRecordSql(type);
    const records = await queryPrepared<AnyRecord>(connection, `select ${selection} from ${table} where ${condition}`, [
      value,
    ]);
    for (const record of records) recordCache.set(getRecordKey(type, record.id), record);
    return records;
  }

  // Both caches are keyed by record type, so the casts below are sound.
  return {
    async getMany<Type extends RecordType>(type: Type, ids: readonly string[]) {
      const uncachedIds = ids.filter((id) => !recordCache.has(getRecordKey(type, id)));
      // PostgreSQL reuses the plan of an equality, but plans an array comparison on every call.
      if (uncachedIds.length === 1) await selectRecords(type, 'id = $1', uncachedIds[0]);
      if (uncachedIds.length > 1) await selectRecords(type, 'id = any($1::uuid[])', uncachedIds);
      return ids.flatMap((id) => {
        const key = getRecordKey(type, id);
        const record = recordCache.get(key);
        recordCache.set(key, record);
        return record ? [record as RecordOf<Type>] : [];
      });
    },

    async list<Type extends RecordType>(type: Type, field: string, value: string) {
      const key = `${type}:${field}:${value}`;
      const records = listCache.get(key) ?? (await selectRecords(type, `${quoteColumn(field)} = $1`, value));
      listCache.set(key, records);
      return records as RecordOf<Type>[];
    },

    async listIds(type, field, value, limit) {
      const text = `select id from ${getRecordSql(type).table} where ${quoteColumn(field)} = $1 limit $2`;
      return (await queryPrepared<{ id: string }>(connection, text, [value, limit])).map(({ id }) => id);
    },
  };
}
