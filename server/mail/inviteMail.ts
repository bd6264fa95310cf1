import { INVITE_LIFETIME_DAYS } from '@/core/teams/invites';
import type { Team } from '@/core/teams/records';
import type { MailContent } from './mailer';

export function createInviteMail(
  inviterName: string,
  team: Team,
  { code, link }: { code: string; link: string }
): MailContent {
  const purpose = team.kind === 'business' ? 'share tasks, budgets and expenses' : 'split bills and see who owes whom';
  return {
    subject: `${inviterName} invited you to ${team.name} on Tallykin`,
    paragraphs: [
      `${inviterName} invited you to join "${team.name}" on Tallykin, to ${purpose}.`,
      `Open this link to join:\n${link}`,
      `Or open Groups in the app, choose "Join with a code" and enter:\n${code}`,
      `The invitation works once, for ${INVITE_LIFETIME_DAYS} days.`,
    ],
  };
}
