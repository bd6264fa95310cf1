import { Refusal } from '@/core/commands/refusal';

/** The widest valid object has one key per member of a group. */
const MAX_KEY_COUNT = 256;

/** Zod collects an issue per invalid key and cannot bound their number, so a wide object would cost gigabytes. */
export function assertBoundedKeyCounts(body: unknown): void {
  const pendingValues = [body];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (!Array.isArray(value) && Object.keys(value).length > MAX_KEY_COUNT) {
      throw new Refusal(400, `An object in this request has more than ${MAX_KEY_COUNT} fields`);
    }
    for (const child of Object.values(value)) if (typeof child === 'object') pendingValues.push(child);
  }
}
