import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { parseJson } from '@/core/parseJson';
import { mutationSchema } from '@/core/sync/protocol';
import { listKeys, removeKeys, type KeyValueStorage } from './keyValueStorage';

export const QUEUE_FORMAT_VERSION = 1;

const queueEntrySchema = z.object({
  formatVersion: z.literal(QUEUE_FORMAT_VERSION),
  mutation: mutationSchema,
  /** Strictly increasing within a queue, so it also gives the order. */
  queuedAt: z.number(),
  /** Set once the server has refused the mutation. It is then kept only so that the user's input is not lost. */
  refusal: z.object({ status: z.int(), message: z.string() }).nullable(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** A user's unsent edits. Each has its own storage key, so two browser tabs never overwrite each other's. */
export class MutationQueue {
  private readonly entriesByKey = new Map<string, QueueEntry>();
  /** Entries whose refusal is only in memory. After a restart they are sent again, and the server repeats it. */
  private readonly unstoredRefusals = new WeakSet<QueueEntry>();
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string
  ) {
    this.prefix = `queue:${userId}:`;
  }

  /**
   * Reads the entries that another tab has added, forgets the refused ones that it has removed, and returns whether
   * anything changed. A pending entry stays even if it is no longer stored, because sending it again is harmless.
   */
  async reloadEntries(): Promise<boolean> {
    const storedKeys = new Set(await listKeys(this.storage, this.prefix));
    const dismissed = [...this.entriesByKey].filter(([key, { refusal }]) => refusal && !storedKeys.has(key));
    for (const [key] of dismissed) this.entriesByKey.delete(key);

    const previousCount = this.entriesByKey.size;
    const newKeys = [...storedKeys].filter((key) => !this.entriesByKey.has(key));
    await Promise.all(
      newKeys.map(async (key) => {
        const entry = parseJson(queueEntrySchema, await this.storage.getItem(key));
        if (entry) this.entriesByKey.set(key, entry);
      })
    );
    return dismissed.length > 0 || this.entriesByKey.size > previousCount;
  }

  listEntries(): QueueEntry[] {
    return sortBy([...this.entriesByKey.values()], 'queuedAt');
  }

  findEntry(mutationId: string): QueueEntry | undefined {
    return this.entriesByKey.get(this.prefix + mutationId);
  }

  listPendingEntries(): QueueEntry[] {
    return this.listEntries().filter(({ refusal }) => refusal === null);
  }

  async saveEntry(entry: QueueEntry): Promise<void> {
    const key = this.prefix + entry.mutation.id;
    await this.storage.setItem(key, JSON.stringify(entry));
    this.entriesByKey.set(key, entry);
  }

  /** Does not throw if storage is full. Forgets the entry if another tab has already retried or discarded it. */
  async saveRefusal(mutationId: string, refusal: QueueEntry['refusal']): Promise<void> {
    const key = this.prefix + mutationId;
    const entry = this.entriesByKey.get(key);
    if (!entry || (await this.storage.getItem(key)) === null) {
      this.entriesByKey.delete(key);
      return;
    }
    const refusedEntry = { ...entry, refusal };
    this.entriesByKey.set(key, refusedEntry);
    await this.saveEntry(refusedEntry).catch(() => this.unstoredRefusals.add(refusedEntry));
  }

  /** Tries again to store the refusals that arrived while storage was full. */
  async flushRefusals(): Promise<void> {
    for (const entry of this.entriesByKey.values()) {
      if (this.unstoredRefusals.has(entry)) await this.saveRefusal(entry.mutation.id, entry.refusal);
    }
  }

  async removeEntries(mutationIds: readonly string[]): Promise<void> {
    const keys = mutationIds.map((id) => this.prefix + id);
    await removeKeys(this.storage, keys);
    for (const key of keys) this.entriesByKey.delete(key);
  }
}
