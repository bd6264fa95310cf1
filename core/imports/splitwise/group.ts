import upperFirst from 'lodash/upperFirst';
import type { CommandContext } from '@/core/commands/context';
import { requireRecord, updateRecord } from '@/core/commands/write';
import { deriveId } from '@/core/ids';
import { LIMITS } from '@/core/limits';
import { createTeam, getCreatorMemberId } from '@/core/teams/teamCommands';
import { truncateText } from '../table';
import type { SplitwiseCommit } from './protocol';

const FORMER_MEMBER_MARK = / \((removed|entfernt|eliminado|supprimé|rimosso|removido|verwijderd)\)/i;

/** Splitwise names its file `lake-trip_2026-06-30_export.csv`. */
export function suggestGroupName(fileName: string): string {
  const words = fileName.replace(/(_\d{4}-\d{2}-\d{2}_export.*|\.\w+)$/, '').replace(/[-_]+/g, ' ');
  return truncateText(upperFirst(words.trim()), LIMITS.nameLength);
}

export function getImportedGroupId(importId: string): string {
  return deriveId(importId, 'importedGroup');
}

/** Returns the membership id of the person at `index` of the file. */
export function getImportedMemberId(teamId: string, index: number, ownIndex: number): string {
  return index === ownIndex ? getCreatorMemberId(teamId) : deriveId(teamId, `importedMember:${index}`);
}

/** Creates the group with the user as its owner and everyone else as a name-only member. Returns its id. */
export async function createImportedGroup(
  context: CommandContext,
  { id: importId, group, people, ownIndex }: SplitwiseCommit
): Promise<string> {
  const teamId = getImportedGroupId(importId);
  const others = people
    .map((heading, index) => ({ heading, id: getImportedMemberId(teamId, index, ownIndex) }))
    .filter((_, index) => index !== ownIndex);
  await createTeam(context, {
    ...group,
    id: teamId,
    budgetLimit: null,
    members: others.map(({ id, heading }) => ({ id, name: heading.replace(FORMER_MEMBER_MARK, '') })),
  });
  for (const { id } of others.filter(({ heading }) => FORMER_MEMBER_MARK.test(heading))) {
    const member = await requireRecord(context, 'membership', id);
    updateRecord(context, 'membership', member, { status: 'removed', removedAt: context.now });
  }
  return teamId;
}
