import type { CommandContext } from '@/core/commands/context';
import { updateRecord } from '@/core/commands/write';
import type { AnyRecord, RecordType } from '@/core/records/registry';
import { anonymizeDebts } from './anonymizeDebts';
import { anonymizeMemberships } from './anonymizeMemberships';
import { deleteScope } from './deleteScope';

/** The records of `type` whose `field` holds the user's id. */
export interface UserIdReference {
  type: RecordType;
  field: string;
  recordIds: readonly string[];
}

/** References to a user that no record index covers. The server finds them with SQL. */
export interface UserReferences {
  idReferences: readonly UserIdReference[];
  /** Memberships whose invitation holds the user's address. */
  invitedMemberIds: readonly string[];
  /** Draft debts that hold the user's address. */
  draftDebtIds: readonly string[];
}

/** Returns replacements for the fields, other than the id, through which `record` can identify its author. */
function getAnonymousFields(record: AnyRecord): Partial<AnyRecord> {
  if ('actorName' in record) return { actorName: '' };
  if ('fileName' in record) return { fileName: `file${/\.\w{1,5}$/.exec(record.fileName)?.[0] ?? ''}` };
  return {};
}

/** Deletes the user `context.actorId` with their personal records, and anonymizes them in shared records. */
export async function deleteUser(context: CommandContext, references: UserReferences): Promise<void> {
  await anonymizeMemberships(context, references.invitedMemberIds);
  await anonymizeDebts(context, references.draftDebtIds);
  await deleteScope(context, { kind: 'user', id: context.actorId });

  for (const { type, field, recordIds } of references.idReferences) {
    for (const record of await context.records.getMany(type, recordIds)) {
      // The steps above have already replaced some references, such as a team's `ownerId`.
      if (Reflect.get(record, field) !== context.actorId) continue;
      updateRecord(context, type, record, { ...getAnonymousFields(record), [field]: null });
    }
  }
}
