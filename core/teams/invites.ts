import { z } from 'zod';
import { logActivity } from '@/core/activity/logActivity';
import type { CommandContext } from '@/core/commands/context';
import { Refusal } from '@/core/commands/refusal';
import { requireRecord, updateRecord } from '@/core/commands/write';
import { DAY_MS } from '@/core/dates';
import { listInvolvedMemberIds } from '@/core/expenses/records';
import { notifyUsers } from '@/core/notifications/notifyUsers';
import { emailSchema, idSchema } from '@/core/records/fields';
import { isCurrentMember, requireTeamAccess, type TeamAccess } from './access';
import { assertBelowMemberLimit } from './members';
import { getTeamTarget } from './notificationTarget';
import { teamKindSchema, type Membership } from './records';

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

export const CLEARED_INVITE = { invitedEmail: null, inviteExpiresAt: null };

/** Marks a name-only or former member as invited. The server stores the code separately. */
export async function openInvite(
  context: CommandContext,
  memberId: string,
  email: string | undefined
): Promise<TeamAccess> {
  const member = await requireRecord(context, 'membership', memberId);
  const access = await requireTeamAccess(context, member.teamId, 'manager');
  if (member.userId && isCurrentMember(member)) throw new Refusal(409, 'This person has already joined');
  updateRecord(context, 'membership', member, {
    status: isCurrentMember(member) ? 'invited' : 'removed',
    // A new invitation replaces the previous one, so the previous address must lose access too.
    invitedEmail: email ?? null,
    inviteExpiresAt: context.now + INVITE_LIFETIME_MS,
  });
  return access;
}

function getInviteIssueTime({ inviteExpiresAt }: Membership): number {
  return (inviteExpiresAt ?? 0) - INVITE_LIFETIME_MS;
}

async function requireInvitedMember(context: CommandContext, memberId: string | undefined): Promise<Membership> {
  const member = memberId && (await context.records.get('membership', memberId));
  if (!member || (member.inviteExpiresAt ?? 0) < context.now) {
    throw new Refusal(404, 'This code is wrong, used or expired. Ask for a new invitation.');
  }
  return member;
}

/** `memberId` is the membership that the code was issued for, or undefined for an unknown code. */
export async function describeInvite(context: CommandContext, memberId: string | undefined): Promise<InviteSummary> {
  const member = await requireInvitedMember(context, memberId);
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
  const invited = await requireInvitedMember(context, memberId);
  const user = await requireRecord(context, 'user', context.actorId);
  const team = await requireRecord(context, 'team', invited.teamId);
  const members = await context.records.list('membership', 'teamId', team.id);
  const joining = members.find(({ userId }) => userId === user.id) ?? invited;

  if (joining.userId === user.id && isCurrentMember(joining)) throw new Refusal(409, 'You are already a member');
  if (invited.userId && invited.userId !== user.id) throw new Refusal(403, 'This invitation is for another account');
  if (joining.id !== invited.id) {
    // Otherwise a manager could keep a code and use it to undo their own removal.
    if (getInviteIssueTime(invited) <= (joining.removedAt ?? 0)) {
      throw new Refusal(403, 'This invitation is from before you left. Ask for a new one.');
    }
    if (await hasMoneyHistory(context, invited)) {
      throw new Refusal(409, 'You were a member before. Ask to be invited from the list of former members.');
    }
    updateRecord(context, 'membership', invited, { ...CLEARED_INVITE, status: 'removed', removedAt: context.now });
  } else if (!isCurrentMember(invited)) {
    assertBelowMemberLimit(members);
  }

  updateRecord(context, 'membership', joining, {
    ...CLEARED_INVITE,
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
