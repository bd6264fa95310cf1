import sumBy from 'lodash/sumBy';
import { getBalances } from '@/core/balances/balances';
import type { Team } from '@/core/teams/records';
import { useRecordView } from './useRecordView';
import { useTeams } from './useTeam';

export interface GroupDebt {
  team: Team;
  /** What the user owes, less their payments that wait for confirmation. */
  amount: number;
}

/** The groups in which the signed-in user still has something to pay. */
export function useGroupDebts(): GroupDebt[] {
  const view = useRecordView('expense', 'settlement');
  const groups = useTeams('group').filter(({ team }) => !team.archived);
  return groups.flatMap(({ team, actor }) => {
    const balance = getBalances(view, team.id).get(actor.id) ?? 0;
    const claims = view.list('settlement', 'fromId', actor.id).filter(({ status }) => status === 'claimed');
    const amount = -balance - sumBy(claims, 'amount');
    return amount > 0 ? { team, amount } : [];
  });
}
