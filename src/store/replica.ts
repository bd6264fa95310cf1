import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { executeMutation } from '@/core/commands/executeMutation';
import type { CommandCall } from '@/core/commands/registry';
import { ChangeSet } from '@/core/records/changeSet';
import { isRecordType, type RecordChange } from '@/core/records/registry';
import type { Mutation, MutationResult } from '@/core/sync/protocol';
import { createMutation } from './createMutation';
import type { KeyValueStorage } from './keyValueStorage';
import { MutationQueue, QUEUE_FORMAT_VERSION, type QueueEntry } from './mutationQueue';
import { OptimisticDatabase } from './optimisticDatabase';
import { RecordCache, type SyncPosition } from './recordCache';

export interface ReplicaOptions {
  userId: string;
  storage: KeyValueStorage;
  createId: () => string;
  /** Device time corrected by the server's. */
  getTime: () => number;
}

export interface ReplicaState {
  pendingCount: number;
  refusedEntries: readonly QueueEntry[];
  /** True if the cache could not be stored, so the next start needs a connection. */
  isStorageFull: boolean;
}

export class StorageFullError extends Error {}

/** One user's records and unsent edits on this device. `state` notifies its subscribers after every change. */
export class Replica {
  readonly database = new OptimisticDatabase();
  readonly state = createStore<ReplicaState>(() => ({
    pendingCount: 0,
    refusedEntries: [],
    isStorageFull: false,
  }));
  position: SyncPosition | null = null;

  private readonly queue: MutationQueue;
  private readonly cache: RecordCache;
  private readonly mutex = new Mutex();
  /** Accepted by the server but not yet contained in a pull. */
  private readonly acceptedIds = new Set<string>();

  constructor(private readonly options: ReplicaOptions) {
    this.queue = new MutationQueue(options.storage, options.userId);
    this.cache = new RecordCache(options.storage, options.userId, options.createId);
  }

  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const [cached] = await Promise.all([this.cache.load(), this.queue.loadNewEntries()]);
      this.position = cached?.position ?? null;
      await this.rebase(cached?.changes);
    });
  }

  /** Picks up the edits that another browser tab has queued. */
  loadNewEntries(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (await this.queue.loadNewEntries()) await this.rebase();
    });
  }

  /** Runs `calls` locally and resolves once they are durably queued. If one is refused, none is applied. */
  dispatch(...calls: CommandCall[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { userId, createId, getTime } = this.options;
      const records = new ChangeSet(this.database.reader);
      const firstTime = Math.max(getTime(), (this.queue.listEntries().pop()?.queuedAt ?? 0) + 1);
      const entries: QueueEntry[] = [];
      for (const call of calls) {
        const queuedAt = firstTime + entries.length;
        const mutation = await createMutation(records, createId(), call, getTime());
        await executeMutation({ records, actorId: userId, now: queuedAt, isAuthoritative: false }, mutation);
        entries.push({ formatVersion: QUEUE_FORMAT_VERSION, mutation, queuedAt, refusal: null });
      }
      try {
        for (const entry of entries) await this.saveEntry(entry);
      } catch (cause) {
        await this.queue.removeEntries(entries.map(({ mutation }) => mutation.id));
        throw new StorageFullError('the mutation queue could not be written', { cause });
      }
      this.database.applyOptimisticChanges(records.listChanges());
      this.publishState();
    });
  }

  listUnsentMutations(): Mutation[] {
    return this.queue
      .listPendingEntries()
      .map(({ mutation }) => mutation)
      .filter(({ id }) => !this.acceptedIds.has(id));
  }

  /** Rolls back the refused mutations. Accepted ones stay applied until a later pull contains them. */
  applyResults(results: readonly MutationResult[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const refusals = results.filter(({ status }) => status >= 400);
      for (const { id, status } of results) if (status < 400) this.acceptedIds.add(id);
      for (const { id, status, message = '' } of refusals) {
        const entry = this.queue.findEntry(id);
        if (entry) await this.saveEntry({ ...entry, refusal: { status, message } });
      }
      if (refusals.length > 0) await this.rebase();
    });
  }

  /** Applies a complete pull, which must have started after the last `applyResults`. `isFull` replaces every record. */
  applyPull(pulled: readonly RecordChange[], position: SyncPosition, isFull: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A restored database may have lost accepted mutations, so they are sent again.
      if (this.position && this.position.epoch !== position.epoch) this.acceptedIds.clear();
      if (!isFull && pulled.length === 0 && this.acceptedIds.size === 0) return;

      const changes = pulled.filter(({ type }) => isRecordType(type));
      const remainingEntries = this.queue
        .listPendingEntries()
        .filter(({ mutation }) => !this.acceptedIds.has(mutation.id));
      await this.database.rebase(
        isFull ? this.database.listResetChanges().concat(changes) : changes,
        remainingEntries,
        this.options.userId
      );
      const evictions = this.database.evictOldRecords();
      this.position = position;
      this.publishState();

      if (isFull) this.cache.reset();
      await this.cache.save(changes.concat(evictions), position).then(
        () => this.state.setState({ isStorageFull: false }),
        () => this.dropCache()
      );
      // Removed only now, so that after a crash an edit is in the queue or in the cache.
      await this.queue.removeEntries([...this.acceptedIds]);
      this.acceptedIds.clear();
      this.publishState();
    });
  }

  retryRefused(mutationId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entry = this.queue.findEntry(mutationId);
      if (!entry?.refusal) return;
      // The server would repeat a stored refusal, so that needs a new id. After a server error the mutation may have
      // been applied, and only its own id prevents a duplicate.
      const keepsId = entry.refusal.status >= 500;
      const id = keepsId ? mutationId : this.options.createId();
      await this.saveEntry({ ...entry, mutation: { ...entry.mutation, id }, refusal: null });
      if (!keepsId) await this.queue.removeEntries([mutationId]);
      await this.rebase();
    });
  }

  discardMutations(mutationIds: readonly string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.queue.removeEntries(mutationIds);
      await this.rebase();
    });
  }

  /** Removes this user's data from storage, for signing out. */
  clearStorage({ keepsQueue }: { keepsQueue: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.cache.clearStorage();
      if (!keepsQueue) await this.queue.removeEntries(this.queue.listEntries().map(({ mutation }) => mutation.id));
    });
  }

  /** The cache can be pulled again and the queue cannot, so the cache gives up its storage first. */
  private async saveEntry(entry: QueueEntry): Promise<void> {
    try {
      await this.queue.saveEntry(entry);
    } catch {
      await this.dropCache();
      await this.queue.saveEntry(entry);
    }
  }

  private async dropCache(): Promise<void> {
    this.state.setState({ isStorageFull: true });
    await this.cache.clearStorage();
  }

  private async rebase(serverChanges: readonly RecordChange[] = []): Promise<void> {
    await this.database.rebase(serverChanges, this.queue.listPendingEntries(), this.options.userId);
    this.publishState();
  }

  private publishState(): void {
    const entries = this.queue.listEntries();
    const refusedEntries = entries.filter(({ refusal }) => refusal !== null);
    this.state.setState({
      pendingCount: entries.length - refusedEntries.length,
      refusedEntries,
    });
  }
}
