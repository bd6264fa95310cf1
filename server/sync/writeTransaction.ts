import { randomUUID } from 'node:crypto';
import { escapeLiteral, type PoolClient } from 'pg';
import { createCommandContext, type CommandContext, type CommandEnvironment } from '@/core/commands/context';
import { ChangeSet, type StagedChange } from '@/core/records/changeSet';
import { getRecordScope } from '@/core/records/registry';
import { computeFeedEntries } from '@/core/sync/feedEntries';
import { runTransaction, wrapConnection, type Database, type Queryable } from '@/server/db/client';
import { stampFeedEntries } from '@/server/db/feed';
import { createRecordReader } from '@/server/db/recordReader';
import { writeChanges } from '@/server/db/recordWriter';

export interface WriteOptions {
  actorId: string;
  /** Ids of the teams and debts that the work is expected to write to. Omitting one costs a second run. */
  scopeIds?: readonly string[];
  /** Defaults to the time at which the locks were acquired. */
  now?: number;
  /** Runs once the records are stored, to write rows of non-synced tables that reference them. */
  afterWrite?: (transaction: Queryable) => Promise<unknown>;
}

/** Rolls back a run that wrote to scopes it had not locked. */
class MissingLockError extends Error {
  constructor(readonly scopeIds: string[]) {
    super(`wrote to unlocked scopes: ${scopeIds.join(', ')}`);
  }
}

function createLockSql(scopeIds: readonly string[]): string {
  return scopeIds.map((id) => `select pg_advisory_xact_lock(hashtextextended(${escapeLiteral(id)}, 0));`).join('');
}

function listWrittenScopeIds(changes: readonly StagedChange[]): string[] {
  const scopeIds = changes.flatMap(({ type, previous, record }) => {
    // A new notification depends on nothing in its recipient's scope.
    const written = type === 'notification' ? previous : (previous ?? record);
    return written ? [getRecordScope(type, written).id] : [];
  });
  return [...new Set(scopeIds)];
}

/**
 * The only path by which records are written. Locks the actor's scope and `scopeIds` in sorted order, runs `work`,
 * then stores the staged changes and stamps the feeds. If `work` wrote to a scope that was not locked, the
 * transaction is rolled back and run again with that lock, so `work` must have no effect outside the transaction.
 */
export async function runWriteTransaction<Result>(
  database: Database,
  options: WriteOptions,
  work: (environment: CommandEnvironment, client: PoolClient) => Promise<Result>
): Promise<Result> {
  const { actorId, scopeIds = [] } = options;
  const lockedIds = [...new Set([actorId, ...scopeIds])].sort();

  async function runAndStore(client: PoolClient): Promise<Result> {
    const reader = createRecordReader(client);
    const records = new ChangeSet(reader);
    const result = await work({ records, actorId, now: options.now ?? Date.now(), isAuthoritative: true }, client);

    const changes = records.listChanges();
    const unlockedIds = listWrittenScopeIds(changes).filter((id) => !lockedIds.includes(id));
    if (unlockedIds.length > 0) throw new MissingLockError(unlockedIds);

    const feedEntries = await computeFeedEntries(reader, records);
    await writeChanges(client, changes);
    await options.afterWrite?.(wrapConnection(client));
    await stampFeedEntries(client, feedEntries);
    return result;
  }

  try {
    return await runTransaction(database, 'read write', runAndStore, createLockSql(lockedIds));
  } catch (error) {
    if (!(error instanceof MissingLockError)) throw error;
    return runWriteTransaction(database, { ...options, scopeIds: [...lockedIds, ...error.scopeIds] }, work);
  }
}

/**
 * Runs core logic for an online call or a job, under the rules of `runWriteTransaction`. `transaction` reaches the
 * tables that are not synced. Records staged by `work` are stored after it returns, so SQL cannot see them yet.
 */
export function runServerCommand<Result>(
  database: Database,
  options: WriteOptions,
  work: (context: CommandContext, transaction: Queryable) => Promise<Result>
): Promise<Result> {
  const id = randomUUID();
  return runWriteTransaction(database, options, (environment, client) =>
    work(createCommandContext(environment, { id }), wrapConnection(client))
  );
}
