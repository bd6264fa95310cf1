import { eq } from 'drizzle-orm';
import { INVITE_CODE_LENGTH } from '@/core/teams/invites';
import type { Queryable } from '@/server/db/client';
import { inviteCodes } from '@/server/db/schema/auth';
import { createCode, hashSecret } from './secrets';

// Omits 0, 1, I, L and O, which are easy to misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Returns a new code for the membership, replacing any earlier one. */
export async function issueInviteCode(database: Queryable, memberId: string): Promise<string> {
  const code = createCode(CODE_ALPHABET, INVITE_CODE_LENGTH);
  const codeHash = hashSecret(code);
  await database
    .insert(inviteCodes)
    .values({ memberId, codeHash })
    .onConflictDoUpdate({ target: inviteCodes.memberId, set: { codeHash } });
  return code;
}

export async function findInvitedMemberId(database: Queryable, code: string): Promise<string | undefined> {
  const [invite] = await database
    .select()
    .from(inviteCodes)
    .where(eq(inviteCodes.codeHash, hashSecret(code)));
  return invite?.memberId;
}
