import { v5 as createNameBasedUuid } from 'uuid';

/** Returns the same UUID for the same `parentId` and `label`, so a replayed command writes identical records. */
export function deriveId(parentId: string, label: string): string {
  return createNameBasedUuid(label, parentId);
}
