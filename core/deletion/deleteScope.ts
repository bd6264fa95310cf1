import type { CommandContext } from '@/core/commands/context';
import { deleteRecord } from '@/core/commands/write';
import type { Scope } from '@/core/records/definition';
import { listScopeRecords } from '@/core/records/scopeRecords';

/** Deletes the user, team or debt that defines `scope`, and every record in it. */
export async function deleteScope(context: CommandContext, scope: Scope): Promise<void> {
  for (const { type, record } of await listScopeRecords(context.records, scope)) deleteRecord(context, type, record);
}
