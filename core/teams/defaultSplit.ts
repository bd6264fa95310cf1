import { isCurrentMember, type TeamAccess } from './access';
import type { Team } from './records';

/**
 * Returns the default split among the current members, or null for "everyone, equally". If someone has left, the
 * others keep their proportions, so percents that no longer total 100 become weights.
 */
export function getCurrentDefaultSplit({
  team: { defaultSplit },
  members,
}: Omit<TeamAccess, 'actor'>): Team['defaultSplit'] {
  const currentIds = members.filter(isCurrentMember).map(({ id }) => id);
  const participants = defaultSplit?.participants.filter(({ memberId }) => currentIds.includes(memberId)) ?? [];
  if (!defaultSplit || participants.length === 0) return null;
  if (participants.length === defaultSplit.participants.length) return defaultSplit;
  return { splitMode: defaultSplit.splitMode === 'equal' ? 'equal' : 'weights', participants };
}
