import type { FileImport } from '@/core/imports/records';
import type { ChangeSet } from '@/core/records/changeSet';
import type { RecordView } from '@/core/records/memoryDatabase';

const ACCOUNT_REFERENCES = [
  { type: 'transaction', field: 'accountId' },
  { type: 'holding', field: 'accountId' },
  { type: 'recurrence', field: 'accountId' },
  { type: 'recurrence', field: 'toAccountId' },
] as const;

export const ACCOUNT_REFERENCE_TYPES = ['transaction', 'holding', 'recurrence', 'import'] as const;

const isActiveImport = ({ undoneAt }: FileImport): boolean => undoneAt === null;

/** True if a transaction, a holding, a recurrence or an import that is not undone refers to the account. */
export function isAccountUsed(view: RecordView<(typeof ACCOUNT_REFERENCE_TYPES)[number]>, accountId: string): boolean {
  return (
    ACCOUNT_REFERENCES.some(({ type, field }) => view.list(type, field, accountId).length > 0) ||
    view.list('import', 'accountId', accountId).some(isActiveImport)
  );
}

/** Like `isAccountUsed`, inside a command. */
export async function loadIsAccountUsed(records: ChangeSet, accountId: string): Promise<boolean> {
  for (const { type, field } of ACCOUNT_REFERENCES) {
    if (await records.hasAny(type, field, accountId)) return true;
  }
  return (await records.list('import', 'accountId', accountId)).some(isActiveImport);
}
