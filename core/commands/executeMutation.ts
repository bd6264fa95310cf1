import { ChangeSet } from '@/core/records/changeSet';
import type { Mutation, MutationResult } from '@/core/sync/protocol';
import { createCommandContext, type CommandEnvironment } from './context';
import { Refusal } from './refusal';
import { findCommand } from './registry';

/** Runs `mutation` and stages its writes in `environment.records`. If it throws, nothing is staged. */
export async function executeMutation(environment: CommandEnvironment, mutation: Mutation): Promise<void> {
  const command = findCommand(mutation.type);
  if (!command) throw new Refusal(400, `Unknown command type ${JSON.stringify(mutation.type)}`);
  const records = new ChangeSet(environment.records);
  await command.execute(createCommandContext({ ...environment, records }, mutation), mutation.input);
  environment.records.stageChanges(records.listChanges());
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
