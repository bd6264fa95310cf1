import { MemoryDatabase, type RecordView } from '@/core/records/memoryDatabase';
import { getRecordScope, RECORD_TYPES } from '@/core/records/registry';
import { isVisibleToScopeUser, listScopeUsers } from '@/core/sync/audience';
import { getRecordSql } from '@/server/db/recordSql';

/** Reads every record table directly, so that the result does not depend on the feed. */
export async function loadServerRecords(server): Promise<MemoryDatabase> {
  const database = new MemoryDatabase();
  for (const type of RECORD_TYPES) {
    const { table, selection } = getRecordSql(type);
    const records = await server.queryRows(`select ${selection} from ${table}`);
    database.applyChanges(records.map((record) => ({ type, id: record.id, record })));
  }
  return database;
}

/** Returns the records that each user may see, keyed by user id. */
export async function selectVisibleRecords({ view, reader }: MemoryDatabase): Promise<Map<string, RecordView>> {
  const databasesByUserId = new Map(view.listAll('user').map(({ id }) => [id, new MemoryDatabase()]));
  for (const type of RECORD_TYPES) {
    for (const record of view.listAll(type)) {
      for (const user of await listScopeUsers(reader, getRecordScope(type, record))) {
        if (await isVisibleToScopeUser(reader, user, type, record))
          databasesByUserId.get(user.userId).applyChanges([{ type, id: record.id, record }]);
      }
    }
  }
  return new Map(Array.from(databasesByUserId, ([userId, database]) => [userId, database.view]));
}
