import isEqual from 'lodash/isEqual';
import type { RecordView } from '@/core/records/memoryDatabase';
import { getRecordDefinition, RECORD_TYPES, type RecordType } from '@/core/records/registry';
import type { AppProcess } from '@/test/simulation/client';

/** Returns the records of `type` that a device must hold. */
function listRequiredRecords(expectedView: RecordView, type: RecordType) {
  // A user who joins a team fetches its earlier activity on demand.
  if (type === 'activity') return [];
  const records = expectedView.listAll(type);
  const { deviceLimit = Infinity } = getRecordDefinition(type);
  if (records.length <= deviceLimit) return records;
  const newestEvictedTime = records.map(({ createdAt }) => createdAt).sort((a, b) => b - a)[deviceLimit];
  return records.filter(({ createdAt }) => createdAt > newestEvictedTime);
}

/** Yields each difference between a synced device and `expectedView`, the server's records for its user. */
export function* checkReplica({ view, getState }: AppProcess, expectedView: RecordView) {
  const { pendingCount, isStorageFull } = getState();
  if (pendingCount > 0) yield `pendingCount is ${pendingCount} after a sync`;
  if (isStorageFull) yield 'isStorageFull is true although storage has space';

  for (const type of RECORD_TYPES) {
    const missing = listRequiredRecords(expectedView, type).filter(({ id }) => !view.get(type, id));
    if (missing.length > 0)
      yield `${missing.length} ${type} records are missing, such as ${JSON.stringify(missing[0])}`;
    for (const record of view.listAll(type)) {
      const expected = expectedView.get(type, record.id);
      if (!isEqual(record, expected))
        yield `${type} is ${JSON.stringify(record)}, expected ${JSON.stringify(expected)}`;
    }
  }
}
