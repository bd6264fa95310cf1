import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { insertRecord } from '@/core/commands/write';
import { LIMITS } from '@/core/limits';
import { isCurrentMember } from './access';
import type { Membership } from './records';

export function assertBelowMemberLimit(members: readonly Membership[]): void {
  if (members.filter(isCurrentMember).length >= LIMITS.memberCount) {
    throw new Refusal(422, `A group can have at most ${LIMITS.memberCount} members`);
  }
}

/** Appends a membership to the team's list. The caller checks permission. */
export async function insertMember(
  context: CommandContext,
  fields: Pick<Membership, 'id' | 'teamId' | 'userId' | 'name' | 'role'>
): Promise<Membership> {
  const members = await context.records.list('membership', 'teamId', fields.teamId);
  assertBelowMemberLimit(members);
  return insertRecord(context, 'membership', {
    ...fields,
    status: 'active',
    position: Math.max(-1, ...members.map(({ position }) => position)) + 1,
    removedAt: null,
    remindedAt: {},
  });
}
