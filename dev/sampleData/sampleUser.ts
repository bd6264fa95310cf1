import { randomUUID } from 'node:crypto';
import type { CommandInput, CommandType } from '@/core/commands/registry';
import { addToDate, toLocalDate } from '@/core/dates';
import { deriveId } from '@/core/ids';
import { acceptInvite, openInvite } from '@/core/teams/invites';
import { createUser } from '@/core/users/commands';
import { hashPassword, savePasswordHash } from '@/server/auth/passwords';
import type { ServerContext } from '@/server/context';
import { pushMutations } from '@/server/sync/push';
import { runServerCommand } from '@/server/sync/writeTransaction';

const SAMPLE_NAMESPACE = '7a11c1a0-5a3b-4e0d-9a7a-0d3c2b1a0f9e';

export interface SampleUser {
  id: string;
  email: string;
  /** Runs a real command on the server, and throws if it is refused. */
  runCommand<Type extends CommandType>(type: Type, input: CommandInput<Type>): Promise<void>;
  /** Takes over the name-only membership `memberId`, invited by `manager`. */
  joinTeam(memberId: string, manager: SampleUser): Promise<void>;
}

export interface Sample {
  context: ServerContext;
  ana: SampleUser;
  ben: SampleUser;
  cleo: SampleUser;
}

/** Returns a fixed id, so that one feature's sample data can refer to another's. */
export function getSampleId(label: string): string {
  return deriveId(SAMPLE_NAMESPACE, label);
}

export function getDateFromToday(dayOffset: number): string {
  return addToDate(toLocalDate(Date.now()), dayOffset, 'day');
}

export async function createSampleUser(
  context: ServerContext,
  { name, email }: { name: string; email: string },
  password: string
): Promise<SampleUser> {
  const { database } = context;
  const id = getSampleId(`user:${name}`);
  await runServerCommand(database, { actorId: id }, (commandContext) => createUser(commandContext, email));
  await savePasswordHash(database, id, await hashPassword(password));

  const user: SampleUser = {
    id,
    email,
    async runCommand(type, input) {
      const [result] = await pushMutations(context, id, [{ id: randomUUID(), type, input }]);
      if (result?.status !== 200) throw new Error(`sample command ${type} was refused: ${result?.message}`);
    },
    async joinTeam(memberId, manager) {
      await runServerCommand(database, { actorId: manager.id }, (commandContext) =>
        openInvite(commandContext, memberId, email)
      );
      await runServerCommand(database, { actorId: id }, (commandContext) => acceptInvite(commandContext, memberId));
    },
  };
  await user.runCommand('user.update', { id, name });
  return user;
}
