import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { executeMutation } from '@/core/commands/executeMutation';
import type { CommandCall } from '@/core/commands/registry';
import { deriveId } from '@/core/ids';
import { ChangeSet } from '@/core/records/changeSet';
import { isRecordType, type RecordChange } from '@/core/records/registry';
import { containsNumber } from '@/core/sync/expectedCurrencies';
import type { Mutation, MutationResult } from '@/core/sync/protocol';
import { createMutation } from './createMutation';
import type { KeyValueStorage } from './keyValueStorage';
import { MutationQueue, QUEUE_FORMAT_VERSION, type QueueEntry } from './mutationQueue';
import { OptimisticDatabase } from './optimisticDatabase';
import { RecordCache, type SyncPosition } from './recordCache';

/** The number of empty pulls between attempts to store a dropped cache. It amounts to about a minute. */
const CACHE_RETRY_PULL_COUNT = 12;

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
  private emptyPullCount = 0;

  constructor(private readonly options: ReplicaOptions) {
    this.queue = new MutationQueue(options.storage, options.userId);
    this.cache = new RecordCache(options.storage, options.userId, options.createId);
  }

  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const [cached] = await Promise.all([this.cache.load(), this.queue.reloadEntries()]);
      this.position = cached?.position ?? null;
      await this.rebase(cached?.changes);
    });
  }

  /** Reconciles the queue with storage, where another browser tab may have queued, retried or discarded edits. */
  reconcileQueue(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (await this.queue.reloadEntries()) await this.rebase();
      await this.queue.flushRefusals();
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
        const environment = { records, actorId: userId, now: queuedAt, isAuthoritative: false };
        const currencies = await executeMutation(environment, mutation);
        if (containsNumber(call.input)) mutation.currencies = currencies;
        entries.push({ formatVersion: QUEUE_FORMAT_VERSION, mutation, queuedAt, refusal: null });
      }
      try {
        for (const entry of entries) await this.saveEntry(entry);
      } catch (error) {
        await this.queue.removeEntries(entries.map(({ mutation }) => mutation.id));
        throw error;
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
      for (const { id, status, message = '' } of refusals) await this.queue.saveRefusal(id, { status, message });
      if (refusals.length > 0) await this.rebase();
    });
  }

  /** Applies a complete pull, which must have started after the last `applyResults`. `isFull` replaces every record. */
  applyPull(pulled: readonly RecordChange[], position: SyncPosition, isFull: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A restored database may have lost accepted mutations, so they are sent again.
      if (this.position && this.position.epoch !== position.epoch) this.acceptedIds.clear();
      if (!isFull && pulled.length === 0 && this.acceptedIds.size === 0) {
        this.emptyPullCount += 1;
        const isRetryDue = this.emptyPullCount % CACHE_RETRY_PULL_COUNT === 0;
        if (isRetryDue && this.state.getState().isStorageFull) await this.saveCache([], position);
        return;
      }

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
      await this.saveCache(changes.concat(evictions), position);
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
      // The server would repeat a stored refusal, so that needs a new id. The id is derived, so a retry repeated in
      // another tab or after a crash applies once. After a server error the mutation may have been applied, and only
      // its own id prevents a duplicate.
      const keepsId = entry.refusal.status >= 500;
      const id = keepsId ? mutationId : deriveId(mutationId, 'retry');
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
      await this.queue.saveEntry(entry).catch((cause: unknown) => {
        throw new StorageFullError('the mutation queue could not be written', { cause });
      });
    }
  }

  private saveCache(changes: readonly RecordChange[], position: SyncPosition): Promise<void> {
    return this.cache.save(changes, position).then(
      () => this.state.setState({ isStorageFull: false }),
      () => this.dropCache()
    );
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
