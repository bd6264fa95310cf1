import { deriveId } from '@/core/ids';
import type { ChangeSet } from '@/core/records/changeSet';
import type { Mutation } from '@/core/sync/protocol';

export interface CommandEnvironment {
  records: ChangeSet;
  /** The id of the user who runs the command. */
  actorId: string;
  now: number;
  /** False on a device, which cannot read other users' records and writes no notifications for them. */
  isAuthoritative: boolean;
}

export interface CommandContext extends CommandEnvironment, Pick<Mutation, 'stamps' | 'base'> {
  /** Returns the next id of a sequence that is the same on every replay of the mutation. */
  createId(): string;
}

export function createCommandContext(
  environment: CommandEnvironment,
  { id, stamps, base }: Pick<Mutation, 'id' | 'stamps' | 'base'>
): CommandContext {
  let idCount = 0;
  return { ...environment, stamps, base, createId: () => deriveId(id, `${environment.actorId}:${idCount++}`) };
}
