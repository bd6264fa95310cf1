import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { RECORD_TYPES, type AnyRecord, type RecordType } from '@/core/records/registry';
import { runTransaction, type Database } from '@/server/db/client';
import { countFeedRows, selectFeedRows } from '@/server/db/feed';
import { createRecordReader } from '@/server/db/recordReader';

interface DataExport {
  format: 'tallykin';
  version: 1;
  exportedAt: string;
  userId: string;
  records: Partial<Record<RecordType, AnyRecord[]>>;
}

/** Reads, in one snapshot, every record that the user can see, including those too old for a device to keep. */
export function loadDataExport(database: Database, userId: string): Promise<DataExport> {
  return runTransaction(database, 'isolation level repeatable read read only', async (client) => {
    const feedRows = await selectFeedRows(client, userId, 0, await countFeedRows(client, userId));
    const rowsByType = groupBy(
      feedRows.filter(({ isVisible }) => isVisible),
      'type'
    );
    const reader = createRecordReader(client);
    const records: DataExport['records'] = {};
    for (const type of RECORD_TYPES) {
      const ids = (rowsByType[type] ?? []).map(({ id }) => id);
      records[type] = sortBy(await reader.getMany(type, ids), 'createdAt', 'id');
    }
    return { format: 'tallykin', version: 1, exportedAt: new Date().toISOString(), userId, records };
  });
}
