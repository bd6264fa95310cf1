import { DatabaseError } from 'pg';
import { z } from 'zod';
import type { CommandEnvironment } from '@/core/commands/context';
import { tryMutation } from '@/core/commands/executeMutation';
import { idSchema } from '@/core/records/fields';
import type { Mutation, MutationResult } from '@/core/sync/protocol';
import type { ServerContext } from '@/server/context';
import { insertMutationResults, selectMutationResults } from '@/server/db/mutationResults';
import { runWriteTransaction } from './writeTransaction';

const teamInputSchema = z.object({ teamId: idSchema });

/** True for errors that the same mutation would cause again: invalid data, a violated constraint, or a defect. */
function isDeterministicError(error: unknown): boolean {
  if (error instanceof DatabaseError) return /^2[23]/.test(error.code ?? '');
  return error instanceof TypeError || error instanceof RangeError;
}

/** Spaces the mutations of a batch 1 ms apart, so that the records they create sort in queue order. */
function offsetClock(environment: CommandEnvironment, index: number): CommandEnvironment {
  return { ...environment, now: environment.now + index };
}

function applyBatch(
  { database }: ServerContext,
  actorId: string,
  mutations: readonly Mutation[]
): Promise<MutationResult[]> {
  const scopeIds = mutations.flatMap(({ input }) => teamInputSchema.safeParse(input).data?.teamId ?? []);

  return runWriteTransaction(database, { actorId, scopeIds }, async (environment, client) => {
    const resultsById = await selectMutationResults(
      client,
      actorId,
      mutations.map(({ id }) => id)
    );
    const newResults: MutationResult[] = [];
    for (const [index, mutation] of mutations.entries()) {
      if (resultsById.has(mutation.id)) continue;
      const result = await tryMutation(offsetClock(environment, index), mutation);
      resultsById.set(mutation.id, result);
      newResults.push(result);
    }
    await insertMutationResults(client, actorId, newResults);
    return mutations.flatMap(({ id }) => resultsById.get(id) ?? []);
  });
}

/** Applies `mutations` in order and returns one result each. A mutation that can never succeed fails alone. */
export async function pushMutations(
  context: ServerContext,
  actorId: string,
  mutations: readonly Mutation[]
): Promise<MutationResult[]> {
  try {
    return await applyBatch(context, actorId, mutations);
  } catch (error) {
    if (!isDeterministicError(error)) throw error;
    if (mutations.length <= 1) {
      context.logger.error({ err: error, commandType: mutations[0]?.type }, 'mutation failed');
      return mutations.map(({ id }) => ({ id, status: 422, message: 'This change could not be saved' }));
    }
    // Bisection isolates the failing mutation.
    const middle = Math.ceil(mutations.length / 2);
    const firstResults = await pushMutations(context, actorId, mutations.slice(0, middle));
    return [...firstResults, ...(await pushMutations(context, actorId, mutations.slice(middle)))];
  }
}
