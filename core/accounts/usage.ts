import type { ChangeSet } from '@/core/records/changeSet';
import type { RecordView } from '@/core/records/memoryDatabase';

/** The fields that refer to an account. An account that none of them names is unused. */
const ACCOUNT_REFERENCES = [
  { type: 'transaction', field: 'accountId' },
  { type: 'holding', field: 'accountId' },
  { type: 'recurrence', field: 'accountId' },
  { type: 'recurrence', field: 'toAccountId' },
] as const;

export const ACCOUNT_REFERENCE_TYPES = ACCOUNT_REFERENCES.map(({ type }) => type);

export function isAccountUsed(view: RecordView<(typeof ACCOUNT_REFERENCE_TYPES)[number]>, accountId: string): boolean {
  return ACCOUNT_REFERENCES.some(({ type, field }) => view.list(type, field, accountId).length > 0);
}

/** Like `isAccountUsed`, inside a command. */
export async function loadIsAccountUsed(records: ChangeSet, accountId: string): Promise<boolean> {
  for (const { type, field } of ACCOUNT_REFERENCES) {
    if (await records.hasAny(type, field, accountId)) return true;
  }
  return false;
}
