import type { CommandContext } from '@/core/commands/context';
import { requireRecord, updateRecord } from '@/core/commands/write';

/** Issues the team's next sequence number. A `moneyChange` makes the payment plan start anew from that number. */
export async function issueSequence(
  context: CommandContext,
  teamId: string,
  reason: 'moneyChange' | 'confirmation'
): Promise<number> {
  const team = await requireRecord(context, 'team', teamId);
  const sequence = team.sequence + 1;
  updateRecord(context, 'team', team, { sequence, moneySequence: reason === 'moneyChange' ? sequence : undefined });
  return sequence;
}
