import orderBy from 'lodash/orderBy';
import { tryMutation } from '@/core/commands/executeMutation';
import { ChangeSet } from '@/core/records/changeSet';
import { MemoryDatabase } from '@/core/records/memoryDatabase';
import {
  getRecordDefinition,
  getRecordKey,
  RECORD_TYPES,
  type RecordChange,
  type RecordType,
} from '@/core/records/registry';
import type { QueueEntry } from './mutationQueue';

/** The server's records with the queued edits applied on top. */
export class OptimisticDatabase extends MemoryDatabase {
  /** The server's state of each record that a queued edit has changed. */
  private readonly confirmedByKey = new Map<string, RecordChange>();

  isPending(type: RecordType, id: string): boolean {
    return this.confirmedByKey.has(getRecordKey(type, id));
  }

  applyOptimisticChanges(changes: readonly RecordChange[]): void {
    for (const { type, id } of changes) {
      // Even an insert can have a confirmed record, if its edit is replayed after a pull that already contains it.
      const record = this.view.get(type, id) ?? null;
      if (!this.isPending(type, id)) this.confirmedByKey.set(getRecordKey(type, id), { type, id, record });
    }
    this.applyChanges(changes);
  }

  /**
   * Rolls the queued edits back, applies `serverChanges` and replays `entries`. The replay is staged aside and then
   * applied synchronously, so a screen never renders an intermediate state.
   */
  async rebase(serverChanges: readonly RecordChange[], entries: readonly QueueEntry[], actorId: string): Promise<void> {
    const confirmedChanges = [...this.confirmedByKey.values(), ...serverChanges];
    const confirmed = new ChangeSet(this.reader);
    const replayed = new ChangeSet(confirmed);
    if (entries.length > 0) confirmed.stageChanges(confirmedChanges.map((change) => ({ ...change, previous: null })));
    for (const { mutation, queuedAt } of entries) {
      // An edit that no longer applies locally stays queued: the server decides.
      await tryMutation({ records: replayed, actorId, now: queuedAt, isAuthoritative: false }, mutation).catch(
        console.error
      );
    }
    this.confirmedByKey.clear();
    this.applyChanges(confirmedChanges);
    this.applyOptimisticChanges(replayed.listChanges());
  }

  /** Returns a deletion for every record, to precede a pull from the start. */
  listResetChanges(): RecordChange[] {
    const visible = RECORD_TYPES.flatMap((type) => this.view.listAll(type).map(({ id }) => ({ type, id })));
    return [...visible, ...this.confirmedByKey.values()].map(({ type, id }) => ({ type, id, record: null }));
  }

  /** Deletes the oldest records of each type that has a device limit, and returns the deletions. */
  evictOldRecords(): RecordChange[] {
    const evictions = RECORD_TYPES.flatMap((type) => {
      const { deviceLimit } = getRecordDefinition(type);
      if (!deviceLimit) return [];
      const confirmed = this.view.listAll(type).filter(({ id }) => !this.isPending(type, id));
      return orderBy(confirmed, 'createdAt', 'desc')
        .slice(deviceLimit)
        .map(({ id }) => ({ type, id, record: null }));
    });
    this.applyChanges(evictions);
    return evictions;
  }
}
