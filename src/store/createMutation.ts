import { findCommand, type CommandCall } from '@/core/commands/registry';
import type { ChangeSet } from '@/core/records/changeSet';
import type { Mutation } from '@/core/sync/protocol';

/** Builds the mutation for `call`. An edit gets a stamp per field that is above the stamp the device last saw. */
export async function createMutation(
  records: ChangeSet,
  id: string,
  { type, input }: CommandCall,
  now: number
): Promise<Mutation> {
  const editedType = findCommand(type)?.editedType;
  const record = editedType && 'id' in input ? await records.get(editedType, input.id) : undefined;
  if (!record) return { id, type, input };

  const stamps: Record<string, number> = {};
  const base: Record<string, number> = {};
  for (const [field, value] of Object.entries(input)) {
    if (field === 'id' || value === undefined) continue;
    base[field] = record.stamps[field] ?? 0;
    stamps[field] = Math.max(now, base[field] + 1);
  }
  return { id, type, input, stamps, base };
}
