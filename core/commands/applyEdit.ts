import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { logActivity } from '@/core/activity/logActivity';
import type { FieldValues } from '@/core/activity/records';
import type { RecordOf, RecordType } from '@/core/records/registry';
import type { CommandContext } from './context';
import { updateRecord } from './write';

export interface EditResult<Value> {
  record: Value;
  /** The keys of `fields` and `groups` whose value changed. */
  changedKeys: string[];
}

export type EditLogger = (action: 'updated' | 'conflict', values: { before: FieldValues; after: FieldValues }) => void;

function resolveStamp(
  context: CommandContext,
  key: string,
  storedStamp: number
): { isWinner: boolean; isConcurrent: boolean; stamp: number } {
  // Capping at `now` stops a fast device clock from winning every later conflict.
  const editStamp = Math.min(context.stamps?.[key] ?? context.now, context.now);
  const baseStamp = context.base?.[key];
  const isOlder = context.stamps?.[key] !== undefined && editStamp < storedStamp;
  const isConcurrent = baseStamp === undefined ? isOlder : baseStamp < storedStamp;
  return { isWinner: !(isConcurrent && isOlder), isConcurrent, stamp: Math.max(editStamp, storedStamp + 1) };
}

/**
 * Merges a user's edit into `record`, last write wins per field, and logs the change and any conflict.
 * Each entry of `groups` is a set of fields that wins or loses as one. Keys must equal the command's input keys.
 * Undefined entries are not part of the edit. A child record passes `logEdit` to log into its parent's history.
 */
export function applyEdit<Type extends RecordType>(
  context: CommandContext,
  type: Type,
  record: RecordOf<Type>,
  fields: Partial<RecordOf<Type>>,
  groups: Record<string, Partial<RecordOf<Type>> | undefined> = {},
  logEdit: EditLogger = (action, values) => logActivity(context, type, record, action, values)
): EditResult<RecordOf<Type>> {
  const edits = new Map<string, FieldValues>();
  for (const [key, value] of Object.entries(fields)) if (value !== undefined) edits.set(key, { [key]: value });
  for (const [key, values] of Object.entries(groups)) if (values !== undefined) edits.set(key, values);

  const stamps = { ...record.stamps };
  const before: FieldValues = {};
  const after: FieldValues = {};
  const changedKeys: string[] = [];

  for (const [key, editedValues] of edits) {
    const storedValues: FieldValues = pick(record, Object.keys(editedValues));
    const { isWinner, isConcurrent, stamp } = resolveStamp(context, key, stamps[key] ?? 0);
    if (isWinner) stamps[key] = stamp;
    if (isEqual(storedValues, editedValues)) continue;
    if (isConcurrent) {
      logEdit(
        'conflict',
        isWinner ? { before: storedValues, after: editedValues } : { before: editedValues, after: storedValues }
      );
    }
    if (isWinner) {
      Object.assign(before, storedValues);
      Object.assign(after, editedValues);
      changedKeys.push(key);
    }
  }

  if (isEqual(stamps, record.stamps)) return { record, changedKeys };
  if (changedKeys.length > 0) logEdit('updated', { before, after });
  return { record: updateRecord(context, type, record, { ...record, ...after, stamps }), changedKeys };
}
