import type { Scope } from './definition';
import type { RecordReader } from './reader';
import { getRecordDefinition, getRecordScope, RECORD_TYPES, type AnyRecord, type RecordType } from './registry';

export interface TypedRecord {
  type: RecordType;
  record: AnyRecord;
}

const SCOPE_FIELDS = { user: 'userId', team: 'teamId', debt: 'debtId' } as const;

/** Loads the user, team or debt that defines `scope`, and every record of `types` in it. */
export async function listScopeRecords(
  reader: RecordReader,
  scope: Scope,
  types: readonly RecordType[] = RECORD_TYPES
): Promise<TypedRecord[]> {
  const field = SCOPE_FIELDS[scope.kind];
  const roots = await reader.getMany(scope.kind, [scope.id]);
  const result: TypedRecord[] = roots.map((record) => ({ type: scope.kind, record }));
  for (const type of types) {
    if (!getRecordDefinition(type).indexes.includes(field)) continue;
    for (const record of await reader.list(type, field, scope.id)) {
      if (getRecordScope(type, record).kind === scope.kind) result.push({ type, record });
    }
  }
  return result;
}
