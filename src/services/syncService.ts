import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { LIMITS } from '@/core/limits';
import type { RecordChange } from '@/core/records/registry';
import type { Mutation, PullResponse, PushResponse } from '@/core/sync/protocol';
import { syncStrings } from '@/src/constants/sync.strings';
import type { Replica } from '@/src/store/replica';
import { ApiError, type UserApi } from './apiClient';

const POLL_INTERVAL_MS = 5_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** After this many server errors for one mutation while pulls succeed, it is set aside so that the rest can be sent. */
const MAX_MUTATION_FAILURE_COUNT = 8;
// A UTF-16 code unit takes at most 3 bytes in UTF-8. The fourth quarter covers the envelope.
const MAX_BATCH_LENGTH = LIMITS.mutationBatchBytes / 4;

export interface SyncState {
  /** True if the last attempt to sync failed. */
  isOffline: boolean;
  /** From 0 to 1 during a multi-page pull from the start. */
  progress: number | null;
}

function takeBatch(mutations: readonly Mutation[], maxCount: number): Mutation[] {
  const batch: Mutation[] = [];
  let length = 0;
  for (const mutation of mutations.slice(0, maxCount)) {
    length += JSON.stringify(mutation).length;
    if (length > MAX_BATCH_LENGTH && batch.length > 0) break;
    batch.push(mutation);
  }
  return batch;
}

/** Pushes a replica's queue and pulls the server's changes, one cycle at a time. */
export class SyncService {
  readonly state = createStore<SyncState>(() => ({ isOffline: false, progress: null }));
  private readonly mutex = new Mutex();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isPolling = false;
  private isDisposed = false;
  private cycleFailureCount = 0;
  private mutationFailureCount = 0;

  constructor(
    private readonly api: UserApi,
    private readonly replica: Replica,
    private readonly onServerTime: (serverTime: number) => void
  ) {}

  /** Syncs now and then periodically, backing off after failures. */
  startPolling(): void {
    this.isPolling = true;
    this.cycleFailureCount = 0;
    this.scheduleSync(0);
  }

  stopPolling(): void {
    this.isPolling = false;
    clearTimeout(this.timer);
  }

  /** After this call, replies still in flight are ignored, so nothing more is written to storage. */
  dispose(): void {
    this.isDisposed = true;
    this.stopPolling();
  }

  /** Brings the next cycle forward. Does nothing while polling is stopped. */
  scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isPolling) this.timer = setTimeout(() => void this.syncNow().catch(noop), delayMs);
  }

  /** Runs one cycle that starts after this call. Rejects if the server cannot be reached. */
  syncNow(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.runCycle();
        this.cycleFailureCount = 0;
        this.scheduleSync(this.replica.listUnsentMutations().length > 0 ? 0 : POLL_INTERVAL_MS);
      } catch (error) {
        this.scheduleSync(Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.cycleFailureCount, MAX_RETRY_DELAY_MS));
        this.cycleFailureCount += 1;
        throw error;
      } finally {
        this.state.setState({ isOffline: this.cycleFailureCount > 0, progress: null });
      }
    });
  }

  private async runCycle(): Promise<void> {
    await this.replica.reconcileQueue();
    try {
      await this.pushQueue();
    } catch (error) {
      if (error instanceof ApiError && [400, 413, 500].includes(error.status)) {
        // If a pull succeeds, the server is healthy and a mutation in the batch is the likely cause.
        await this.pullChanges(this.replica.position?.cursor ?? 0);
        await this.countMutationFailure();
      }
      throw error;
    }
    await this.pullChanges(this.replica.position?.cursor ?? 0);
  }

  private async pushQueue(): Promise<void> {
    while (!this.isDisposed) {
      const mutations = takeBatch(
        this.replica.listUnsentMutations(),
        this.mutationFailureCount > 0 ? 1 : LIMITS.mutationBatchCount
      );
      if (mutations.length === 0) return;
      const { results } = await this.api.requestJson<PushResponse>('/mutations', { body: { mutations } });
      this.mutationFailureCount = 0;
      if (!this.isDisposed) await this.replica.applyResults(results);
    }
  }

  private async countMutationFailure(): Promise<void> {
    const [mutation] = this.replica.listUnsentMutations();
    this.mutationFailureCount += 1;
    if (!mutation || this.mutationFailureCount < MAX_MUTATION_FAILURE_COUNT) return;
    this.mutationFailureCount = 0;
    await this.replica.applyResults([{ id: mutation.id, status: 500, message: syncStrings.repeatedFailure }]);
  }

  private async pullChanges(firstCursor: number): Promise<void> {
    const pages: RecordChange[][] = [];
    let expectedEpoch = firstCursor === 0 ? undefined : this.replica.position?.epoch;
    let cursor = firstCursor;
    let pulledCount = 0;
    let totalCount: number | undefined;

    while (true) {
      const page = await this.api.requestJson<PullResponse>('/sync', { query: { since: cursor } });
      if (this.isDisposed) return;
      this.onServerTime(page.serverTime);
      expectedEpoch ??= page.epoch;
      if (page.epoch !== expectedEpoch) return this.pullChanges(0);

      pages.push(page.changes);
      cursor = page.timestamp;
      pulledCount += page.changes.length;
      totalCount ??= page.totalCount;
      if (totalCount) this.state.setState({ progress: Math.min(1, pulledCount / totalCount) });
      if (!page.hasMore) return this.replica.applyPull(pages.flat(), { cursor, epoch: page.epoch }, firstCursor === 0);
    }
  }
}
