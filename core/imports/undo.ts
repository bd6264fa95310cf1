import type { CommandContext } from '@/core/commands/context';
import { requireOwnRecord, updateRecord } from '@/core/commands/write';
import type { UndoResult } from './importRecord';
import { undoSplitwiseImport } from './splitwise/undo';
import { undoStatementImport } from './statement/undo';

/** Removes what an import saved, except for what someone has changed since. Does nothing the second time. */
export async function undoImport(context: CommandContext, id: string): Promise<UndoResult> {
  const fileImport = await requireOwnRecord(context, 'import', id);
  if (fileImport.undoneAt !== null) return { keptCount: 0 };
  // Without the references, an account that held only this import is unused again.
  updateRecord(context, 'import', fileImport, { undoneAt: context.now, accountId: null, groupId: null, mapping: null });
  return fileImport.groupId
    ? undoSplitwiseImport(context, fileImport, fileImport.groupId)
    : undoStatementImport(context, fileImport);
}
