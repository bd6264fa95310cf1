import type { CommandContext } from '@/core/commands/context';
import { assertAllowed, Refusal } from '@/core/commands/refusal';
import { insertRecord } from '@/core/commands/write';
import type { FileImport } from './records';

export interface UndoResult {
  /** Imported records that stay because someone changed them or added to them. */
  keptCount: number;
}

/** Returns the import that an earlier request with this `id` saved. */
export async function findSavedImport(context: CommandContext, id: string): Promise<FileImport | undefined> {
  const saved = await context.records.get('import', id);
  if (!saved) return undefined;
  assertAllowed(saved.userId === context.actorId);
  if (saved.undoneAt !== null) throw new Refusal(409, 'This import was undone. Choose the file again to repeat it.');
  return saved;
}

/** Returns the import of the Splitwise group with this `fingerprint`, unless it was undone. */
export function findDuplicateImport(imports: readonly FileImport[], fingerprint: string): FileImport | undefined {
  return imports.find((fileImport) => fileImport.fingerprint === fingerprint && fileImport.undoneAt === null);
}

export function insertImport(
  context: CommandContext,
  fields: Pick<FileImport, 'id' | 'fileName' | 'addedCount'> & Partial<FileImport>
): Promise<FileImport> {
  return insertRecord(context, 'import', {
    userId: context.actorId,
    accountId: null,
    mapping: null,
    groupId: null,
    fingerprint: null,
    matchedCount: 0,
    undoneAt: null,
    ...fields,
  });
}
