import groupBy from 'lodash/groupBy';
import {
  getRecordDefinition,
  getRecordKey,
  RECORD_TYPES,
  type AnyRecord,
  type RecordChange,
} from '@/core/records/registry';
import type { PullResponse } from '@/core/sync/protocol';
import { runTransaction, type Connection, type Database } from '@/server/db/client';
import { countFeedRows, selectFeedRows, selectFeedState, type FeedRow } from '@/server/db/feed';
import { createRecordReader } from '@/server/db/recordReader';

const PAGE_SIZE = 2_000;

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
    const ids = (visibleRowsByType[type] ?? []).slice(-deviceLimit).map(({ id }) => id);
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
