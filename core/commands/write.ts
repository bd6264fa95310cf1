import omitBy from 'lodash/omitBy';
import { getRecordScope, type NewRecord, type RecordOf, type RecordType } from '@/core/records/registry';
import type { CommandContext } from './context';
import { assertAllowed, Refusal } from './refusal';

export async function requireRecord<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  id: string
): Promise<RecordOf<Type>> {
  const record = await context.records.get(type, id);
  if (!record) throw new Refusal(404, 'This no longer exists. It may have been deleted.');
  return record;
}

/** Returns a record that is private to the actor. */
export async function requireOwnRecord<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  id: string
): Promise<RecordOf<Type>> {
  const record = await requireRecord(context, type, id);
  const scope = getRecordScope(type, record);
  assertAllowed(scope.kind === 'user' && scope.id === context.actorId);
  return record;
}

/** Inserts without checking that the id is free. Only for ids from `context.createId`. */
export function appendRecord<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  fields: NewRecord<Type>
): RecordOf<Type> {
  // NewRecord plus the base fields is the record, which TypeScript cannot prove for a generic type.
  const record = { ...fields, createdAt: context.now, version: 1, stamps: {} } as unknown as RecordOf<Type>;
  context.records.stageChanges([{ type, id: record.id, previous: null, record }]);
  return record;
}

async function assertIdsAreFree(context: CommandContext, type: RecordType, ids: readonly string[]): Promise<void> {
  const existing = await context.records.getMany(type, ids);
  if (existing.length > 0 || new Set(ids).size < ids.length) throw new Refusal(409, 'This is already saved');
}

export async function insertRecord<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  fields: NewRecord<Type>
): Promise<RecordOf<Type>> {
  await assertIdsAreFree(context, type, [fields.id]);
  return appendRecord(context, type, fields);
}

/** Like `insertRecord`, with one read for the whole list. */
export async function insertRecords<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  list: readonly NewRecord<Type>[]
): Promise<RecordOf<Type>[]> {
  await assertIdsAreFree(
    context,
    type,
    list.map(({ id }) => id)
  );
  return list.map((fields) => appendRecord(context, type, fields));
}

/**
 * Overwrites the fields of `patch` that are not undefined. `previous` must be the latest state of the record.
 * For state transitions and derived fields. Fields that users edit go through `applyEdit`.
 */
export function updateRecord<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  previous: RecordOf<Type>,
  patch: Partial<RecordOf<Type>>
): RecordOf<Type> {
  const record = { ...previous, ...omitBy(patch, (value) => value === undefined), version: previous.version + 1 };
  context.records.stageChanges([{ type, id: previous.id, previous, record }]);
  return record;
}

export function deleteRecord<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  previous: RecordOf<Type>
): void {
  context.records.stageChanges([{ type, id: previous.id, previous, record: null }]);
}
