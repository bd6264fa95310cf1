import { t } from 'i18next';
import type { TeamDetails } from '@/src/hooks/useTeam';

/** "You owe Ben", "Ben paid you" or "Ben owes Cleo". */
export function describeParties(
  verb: 'owes' | 'paid',
  { fromId, toId }: { fromId: string; toId: string },
  { actor, getMemberName }: TeamDetails
): string {
  const names = { from: getMemberName(fromId), to: getMemberName(toId) };
  if (fromId === actor.id) return t(`balances:${verb}.fromMe`, names);
  return t(toId === actor.id ? `balances:${verb}.toMe` : `balances:${verb}.others`, names);
}
