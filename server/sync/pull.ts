import groupBy from 'lodash/groupBy';
import {
  getRecordDefinition,
  getRecordKey,
  RECORD_TYPES,
  type AnyRecord,
  type RecordChange,
  type RecordType,
} from '@/core/records/registry';
import type { PullResponse } from '@/core/sync/protocol';
import { queryPrepared, runTransaction, type Connection, type Database } from '@/server/db/client';
import { countFeedRows, selectFeedRows, selectFeedState, type FeedRow } from '@/server/db/feed';
import { createRecordReader } from '@/server/db/recordReader';
import { getRecordSql } from '@/server/db/recordSql';

const PAGE_SIZE = 2_000;

/** Returns the `limit` most recently created of `ids`. Feed order cannot tell, because an update moves a row last. */
async function selectNewestIds(
  connection: Connection,
  type: RecordType,
  ids: string[],
  limit: number
): Promise<string[]> {
  if (ids.length <= limit) return ids;
  const text = `select id from ${getRecordSql(type).table} where id = any($1::uuid[]) order by created_at desc limit $2`;
  return (await queryPrepared<{ id: string }>(connection, text, [ids, limit])).map(({ id }) => id);
}

async function loadChanges(connection: Connection, rows: readonly FeedRow[]): Promise<RecordChange[]> {
  const reader = createRecordReader(connection);
  const recordsByKey = new Map<string, AnyRecord>();
  const visibleRowsByType = groupBy(
    rows.filter(({ isVisible }) => isVisible),
    'type'
  );

  for (const type of RECORD_TYPES) {
    // Records beyond the device limit would be discarded on arrival, so they go out as null.
    const { deviceLimit = PAGE_SIZE } = getRecordDefinition(type);
    const visibleIds = (visibleRowsByType[type] ?? []).map(({ id }) => id);
    const ids = await selectNewestIds(connection, type, visibleIds, deviceLimit);
    for (const record of await reader.getMany(type, ids)) recordsByKey.set(getRecordKey(type, record.id), record);
  }
  return rows.map(({ type, id }) => ({ type, id, record: recordsByKey.get(getRecordKey(type, id)) ?? null }));
}

/** Returns one page of the user's feed after the cursor `since`. */
export async function pullChanges(database: Database, userId: string, since: number): Promise<PullResponse> {
  const { epoch, clock } = await selectFeedState(database.$client, userId);
  if (clock <= since) return { changes: [], timestamp: since, hasMore: false, serverTime: Date.now(), epoch };

  return runTransaction(database, 'isolation level repeatable read read only', async (client) => {
    const rowsWithLookahead = await selectFeedRows(client, userId, since, PAGE_SIZE + 1);
    const rows = rowsWithLookahead.slice(0, PAGE_SIZE);
    const hasMore = rowsWithLookahead.length > PAGE_SIZE;
    return {
      changes: await loadChanges(client, rows),
      timestamp: rows.at(-1)?.stamp ?? since,
      hasMore,
      totalCount: hasMore && since === 0 ? await countFeedRows(client, userId) : undefined,
      serverTime: Date.now(),
      epoch,
    };
  });
}
