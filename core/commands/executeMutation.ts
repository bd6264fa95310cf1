import { ChangeSet } from '@/core/records/changeSet';
import { assertSameCurrencies, trackCurrencies, type ExpectedCurrencies } from '@/core/sync/expectedCurrencies';
import type { Mutation, MutationResult } from '@/core/sync/protocol';
import { createCommandContext, type CommandEnvironment } from './context';
import { Refusal } from './refusal';
import { findCommand } from './registry';

/**
 * Runs `mutation` and stages its writes in `environment.records`. If it throws, nothing is staged.
 * Returns the currencies that the command ran in.
 */
export async function executeMutation(
  environment: CommandEnvironment,
  mutation: Mutation
): Promise<ExpectedCurrencies> {
  const command = findCommand(mutation.type);
  if (!command) throw new Refusal(400, `Unknown command type ${JSON.stringify(mutation.type)}`);
  const { reader, currencies } = trackCurrencies(environment.records);
  const records = new ChangeSet(reader);
  await command.execute(createCommandContext({ ...environment, records }, mutation), mutation.input);
  assertSameCurrencies(mutation.currencies ?? [], currencies);
  environment.records.stageChanges(records.listChanges());
  return currencies;
}

/** Like `executeMutation`, but returns a refusal as a result. */
export async function tryMutation(environment: CommandEnvironment, mutation: Mutation): Promise<MutationResult> {
  try {
    await executeMutation(environment, mutation);
    return { id: mutation.id, status: 200 };
  } catch (error) {
    if (error instanceof Refusal) return { id: mutation.id, status: error.status, message: error.message };
    throw error;
  }
}
