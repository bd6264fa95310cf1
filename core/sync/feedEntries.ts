import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';
import xorWith from 'lodash/xorWith';
import type { ChangeSet } from '@/core/records/changeSet';
import type { Scope } from '@/core/records/definition';
import type { RecordReader } from '@/core/records/reader';
import {
  getRecordDefinition,
  getRecordScope,
  RECORD_TYPES,
  type AnyRecord,
  type RecordType,
} from '@/core/records/registry';
import { listScopeRecords, type TypedRecord } from '@/core/records/scopeRecords';
import { isVisibleToScopeUser, listScopeUsers, type ScopeUser } from './audience';

export interface FeedEntry {
  userId: string;
  type: RecordType;
  id: string;
  /** False tells the user's devices to drop the record. */
  isVisible: boolean;
}

/** The record types whose changes can alter who has access to a scope. */
const ACCESS_TYPES: readonly RecordType[] = ['membership', 'debt'];

const getScopeKey = ({ kind, id }: Scope): string => `${kind}:${id}`;

/** The database before or after a write, with its scope users cached. */
function createState(reader: RecordReader, isCurrent: boolean) {
  return { reader, isCurrent, listUsers: memoize((scope: Scope) => listScopeUsers(reader, scope), getScopeKey) };
}
type State = ReturnType<typeof createState>;

/**
 * Returns the feed entries that the changes staged in `after` cause. A user who saw a record before gets an
 * invisible entry, which is overwritten if they still see it. `before` is the reader beneath `after`.
 */
export async function computeFeedEntries(before: RecordReader, after: ChangeSet): Promise<FeedEntry[]> {
  const previousState = createState(before, false);
  const currentState = createState(after, true);
  const entries = new Map<string, FeedEntry>();

  async function addEntries(state: State, users: readonly ScopeUser[], { type, record }: TypedRecord): Promise<void> {
    for (const user of users) {
      if (user.formerMember && !(await isVisibleToScopeUser(state.reader, user, type, record))) continue;
      entries.set(`${user.userId}:${type}:${record.id}`, {
        userId: user.userId,
        type,
        id: record.id,
        isVisible: state.isCurrent,
      });
    }
  }

  /** A former member sees an attachment only while they see its parent, so an edit of the parent can change that. */
  async function addAttachmentEntries(type: RecordType, previous: AnyRecord, record: AnyRecord): Promise<void> {
    const users = await currentState.listUsers(getRecordScope(type, record));
    for (const user of users.filter(({ formerMember }) => formerMember)) {
      const wasVisible = await isVisibleToScopeUser(before, user, type, previous);
      if (wasVisible === (await isVisibleToScopeUser(after, user, type, record))) continue;
      for (const state of [previousState, currentState]) {
        for (const attachment of await state.reader.list('attachment', 'parentId', record.id))
          await addEntries(state, [user], { type: 'attachment', record: attachment });
      }
    }
  }

  const changes = after.listChanges();
  const accessScopes = changes.flatMap(({ type, previous, record }) => {
    const existing = record ?? previous;
    return existing && ACCESS_TYPES.includes(type) ? [getRecordScope(type, existing)] : [];
  });
  for (const scope of uniqBy(accessScopes, getScopeKey)) {
    const changedUsers = xorWith(await previousState.listUsers(scope), await currentState.listUsers(scope), isEqual);
    for (const state of [previousState, currentState]) {
      const users = (await state.listUsers(scope)).filter((user) => changedUsers.includes(user));
      if (users.length === 0) continue;
      // A user who gains access fetches the older history on demand.
      const types = RECORD_TYPES.filter((type) => !state.isCurrent || !getRecordDefinition(type).deviceLimit);
      for (const record of await listScopeRecords(state.reader, scope, types)) await addEntries(state, users, record);
    }
  }

  for (const { type, previous, record } of changes) {
    if (previous)
      await addEntries(previousState, await previousState.listUsers(getRecordScope(type, previous)), {
        type,
        record: previous,
      });
    if (record)
      await addEntries(currentState, await currentState.listUsers(getRecordScope(type, record)), { type, record });
    if (previous && record) await addAttachmentEntries(type, previous, record);
  }
  return Array.from(entries.values());
}
