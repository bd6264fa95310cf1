import { getParentRecordType } from '@/core/attachments/records';
import type { FormerMember, Scope } from '@/core/records/definition';
import type { RecordReader } from '@/core/records/reader';
import { getRecordDefinition, getRecordScope, type AnyRecord, type RecordType } from '@/core/records/registry';

export interface ScopeUser {
  userId: string;
  /** Set if the user has left the team, which limits what they see. */
  formerMember: FormerMember | null;
}

export async function listScopeUsers(reader: RecordReader, scope: Scope): Promise<ScopeUser[]> {
  if (scope.kind === 'user') return [{ userId: scope.id, formerMember: null }];
  if (scope.kind === 'debt') {
    const [debt] = await reader.getMany('debt', [scope.id]);
    return [debt?.lenderId, debt?.borrowerId].flatMap((userId) => (userId ? [{ userId, formerMember: null }] : []));
  }
  const memberships = await reader.list('membership', 'teamId', scope.id);
  return memberships.flatMap(({ id, userId, removedAt }) =>
    userId ? [{ userId, formerMember: removedAt === null ? null : { id, removedAt } }] : []
  );
}

export async function isVisibleToScopeUser(
  reader: RecordReader,
  user: ScopeUser,
  type: RecordType,
  record: AnyRecord
): Promise<boolean> {
  if (!user.formerMember) return true;
  if (type === 'attachment' && 'parentType' in record) {
    const parentType = getParentRecordType(record.parentType);
    const [parent] = await reader.getMany(parentType, [record.parentId]);
    return parent !== undefined && isVisibleToScopeUser(reader, user, parentType, parent);
  }
  return getRecordDefinition(type).isVisibleToFormerMember?.(record, user.formerMember) ?? false;
}

export async function canSeeRecord(
  reader: RecordReader,
  userId: string,
  type: RecordType,
  record: AnyRecord
): Promise<boolean> {
  const users = await listScopeUsers(reader, getRecordScope(type, record));
  const user = users.find((candidate) => candidate.userId === userId);
  return user !== undefined && isVisibleToScopeUser(reader, user, type, record);
}
