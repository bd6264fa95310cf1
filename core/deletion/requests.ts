import { z } from 'zod';
import type { CommandContext } from '@/core/commands/context';
import { requireRecord, updateRecord } from '@/core/commands/write';
import { DAY_MS } from '@/core/dates';
import { passwordSchema } from '@/core/users/credentials';
import type { User } from '@/core/users/records';

export const DELETION_GRACE_DAYS = 7;
export const DELETION_GRACE_MS = DELETION_GRACE_DAYS * DAY_MS;
/** Replaces the name of a deleted user in shared records. */
export const DELETED_USER_NAME = 'Deleted user';
/** The path of the Settings screen, where a request is cancelled. */
export const SETTINGS_LINK_PATH = 'more/settings';

export const deletionRequestSchema = z.object({ password: passwordSchema });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export function isDeletionDue({ deletionRequestedAt }: User, now: number): boolean {
  return deletionRequestedAt !== null && deletionRequestedAt + DELETION_GRACE_MS <= now;
}

/** Starts the actor's grace period. A repeated request does not extend it. */
export async function requestDeletion(context: CommandContext): Promise<void> {
  const user = await requireRecord(context, 'user', context.actorId);
  updateRecord(context, 'user', user, { deletionRequestedAt: user.deletionRequestedAt ?? context.now });
}

export async function cancelDeletion(context: CommandContext): Promise<void> {
  updateRecord(context, 'user', await requireRecord(context, 'user', context.actorId), { deletionRequestedAt: null });
}
