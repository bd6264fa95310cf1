import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { deleteRecord, insertRecord, requireRecord, updateRecord } from '@/core/commands/write';
import { DAY_MS } from '@/core/dates';
import { listInvolvedMemberIds } from '@/core/expenses/records';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import { emailSchema, idSchema } from '@/core/records/fields';
import { hasRole, isCurrentMember, requireTeamAccess, type TeamAccess } from './access';
import { assertBelowMemberLimit } from './members';
import { getTeamTarget } from './notificationTarget';
import { teamKindSchema, type Invitation, type Membership } from './records';

export const INVITE_LIFETIME_DAYS = 7;
const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;
export const INVITE_CODE_LENGTH = 10;
/** The path of the Join screen, which an invitation link opens. */
export const INVITE_LINK_PATH = 'groups/join';

export const createInviteRequestSchema = z.object({ memberId: idSchema, email: emailSchema.optional() });
export const createInviteResponseSchema = z.object({ code: z.string(), link: z.string() });
export const inviteCodeRequestSchema = z.object({
  code: z
    .string()
    .max(500)
    // Accepts a pasted link as well as a code typed in any case, with or without separators.
    .overwrite((text) => (text.split('code=').pop() ?? '').replace(/[\s-]/g, '').toUpperCase())
    .length(INVITE_CODE_LENGTH, `Enter the ${INVITE_CODE_LENGTH}-character code from your invitation`),
});
export const inviteSummarySchema = z.object({
  teamId: z.string(),
  teamName: z.string(),
  teamKind: teamKindSchema,
  memberName: z.string(),
});
export type InviteSummary = z.infer<typeof inviteSummarySchema>;

const receivedInviteSchema = inviteSummarySchema.extend({ memberId: z.string() });
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;
export const receivedInvitesSchema = z.object({ invites: z.array(receivedInviteSchema) });

/** Applies `patch` to the membership and deletes its invitation, if it has one. */
export async function closeInvite(
  context: CommandContext,
  member: Membership,
  patch: Partial<Membership> = {}
): Promise<void> {
  const invitation = await context.records.get('invitation', member.id);
  if (invitation) deleteRecord(context, 'invitation', invitation);
  updateRecord(context, 'membership', member, { status: isCurrentMember(member) ? 'active' : 'removed', ...patch });
}

/** Marks a name-only or former member as invited. The server stores the code separately. */
export async function openInvite(
  context: CommandContext,
  memberId: string,
  email: string | undefined
): Promise<TeamAccess> {
  const member = await requireRecord(context, 'membership', memberId);
  const access = await requireTeamAccess(context, member.teamId, 'manager');
  if (member.userId && isCurrentMember(member)) throw new Refusal(409, 'This person has already joined');
  await closeInvite(context, member, { status: isCurrentMember(member) ? 'invited' : 'removed' });
  await insertRecord(context, 'invitation', {
    id: memberId,
    teamId: member.teamId,
    email: email ?? null,
    issuerId: access.actor.id,
    expiresAt: context.now + INVITE_LIFETIME_MS,
  });
  return access;
}

export function isInvitationValid({ expiresAt }: Invitation, issuer: Membership | undefined, now: number): boolean {
  return now <= expiresAt && hasRole(issuer, 'manager');
}

async function requireInvitation(context: CommandContext, memberId: string | undefined): Promise<Invitation> {
  const invitation = memberId && (await context.records.get('invitation', memberId));
  if (
    !invitation ||
    !isInvitationValid(invitation, await context.records.get('membership', invitation.issuerId), context.now)
  ) {
    throw new Refusal(404, 'This code is wrong, used or expired. Ask for a new invitation.');
  }
  return invitation;
}

/** `memberId` is the membership that the code was issued for, or undefined for an unknown code. */
export async function describeInvite(context: CommandContext, memberId: string | undefined): Promise<InviteSummary> {
  const invitation = await requireInvitation(context, memberId);
  const member = await requireRecord(context, 'membership', invitation.id);
  const team = await requireRecord(context, 'team', member.teamId);
  return { teamId: team.id, teamName: team.name, teamKind: team.kind, memberName: member.name };
}

export async function hasMoneyHistory(context: CommandContext, { id, teamId }: Membership): Promise<boolean> {
  const expenses = await context.records.list('expense', 'teamId', teamId);
  const settlements = await context.records.list('settlement', 'teamId', teamId);
  return (
    expenses.some((expense) => listInvolvedMemberIds(expense).includes(id)) ||
    settlements.some(({ fromId, toId }) => fromId === id || toId === id)
  );
}

/** Gives the invited membership to the actor. A former member gets their earlier membership back instead. */
export async function acceptInvite(context: CommandContext, memberId: string | undefined): Promise<void> {
  const invitation = await requireInvitation(context, memberId);
  const invited = await requireRecord(context, 'membership', invitation.id);
  const user = await requireRecord(context, 'user', context.actorId);
  const team = await requireRecord(context, 'team', invited.teamId);
  const members = await context.records.list('membership', 'teamId', team.id);
  const joining = members.find(({ userId }) => userId === user.id) ?? invited;

  if (joining.userId === user.id && isCurrentMember(joining)) throw new Refusal(409, 'You are already a member');
  if (invited.userId && invited.userId !== user.id) throw new Refusal(403, 'This invitation is for another account');
  if (joining.id !== invited.id) {
    // Otherwise a manager could keep a code and use it to undo their own removal.
    if (invitation.createdAt <= (joining.removedAt ?? 0)) {
      throw new Refusal(403, 'This invitation is from before you left. Ask for a new one.');
    }
    if (await hasMoneyHistory(context, invited)) {
      throw new Refusal(409, 'You were a member before. Ask to be invited from the list of former members.');
    }
    await closeInvite(context, invited, { status: 'removed', removedAt: context.now });
  } else if (!isCurrentMember(invited)) {
    assertBelowMemberLimit(members);
  }

  await closeInvite(context, joining, {
    userId: user.id,
    name: user.name || invited.name,
    role: invited.role,
    status: 'active',
    removedAt: null,
  });
  logActivity(context, 'membership', joining, 'joined');
  await notifyUsers(
    context,
    members.filter(isCurrentMember).map(({ userId }) => userId),
    { type: 'memberJoined', ...getTeamTarget(team) }
  );
}
