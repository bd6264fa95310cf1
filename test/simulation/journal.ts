import type { Mutation, MutationResult } from '@/core/sync/protocol';

const CATCH_ALL_MESSAGE = 'This change could not be saved';

/** What the devices reported and what the server answered, including the replies that no device received. */
export class Journal {
  /** Each entry describes one violated invariant. */
  readonly failures: string[] = [];
  readonly eventCounts: Record<string, number> = {};
  readonly acceptedTypes = new Set<string>();
  readonly outcomesById = new Map<string, { mutation: Mutation; status: number }>();
  /** Ids of the mutations that a device reported as saved. */
  readonly savedIds = new Set<string>();
  /** Ids of the refused mutations that the user retried or discarded. */
  readonly dismissedIds = new Set<string>();
  private readonly originalIdsByRetryId = new Map<string, string>();

  countEvent(name: string) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  recordResults(mutations: Mutation[], results: MutationResult[]) {
    for (const [index, mutation] of mutations.entries()) {
      const { status, message } = results[index];
      const earlier = this.outcomesById.get(mutation.id);
      if (message === CATCH_ALL_MESSAGE) this.failures.push(`catch-all refusal of ${JSON.stringify(mutation)}`);
      if (earlier && earlier.status !== status)
        this.failures.push(`mutation ${mutation.id} got status ${earlier.status}, then ${status}`);
      if (!earlier) this.countEvent(status === 200 ? 'mutation accepted' : 'mutation refused by the server');
      if (status === 200) this.acceptedTypes.add(mutation.type);
      this.outcomesById.set(mutation.id, { mutation, status });
    }
  }

  recordRetry(refusedId: string, retryId: string) {
    this.originalIdsByRetryId.set(retryId, this.getOriginalId(refusedId));
    this.savedIds.add(retryId);
    this.dismissedIds.delete(retryId);
  }

  /** Returns the id of the first attempt, which identifies an edit across retries. */
  getOriginalId(mutationId: string): string {
    return this.originalIdsByRetryId.get(mutationId) ?? mutationId;
  }

  listAcceptedMutations(): Mutation[] {
    return [...this.outcomesById.values()].filter(({ status }) => status === 200).map(({ mutation }) => mutation);
  }
}
