import { useMemo } from 'react';
import { settlementsByDate } from '@/core/expenses/ledger';
import { findProbableDuplicates } from '@/core/settlements/claims';
import { canDecidePayment } from '@/core/settlements/permissions';
import type { Settlement } from '@/core/settlements/records';
import { useRecordView } from './useRecordView';
import { useTeams, type TeamDetails } from './useTeam';

/** Every payment of a group, newest first, including declined, withdrawn and voided ones. */
export function usePayments(teamId: string): readonly Settlement[] {
  return useRecordView('settlement').project(settlementsByDate, teamId);
}

export function useIsProbableDuplicate({ id, fromId, status }: Settlement): boolean {
  const payments = useRecordView('settlement').list('settlement', 'fromId', fromId);
  return useMemo(() => status === 'claimed' && findProbableDuplicates(payments).has(id), [payments, id, status]);
}

/** The claims, across all groups, that wait for the signed-in user to confirm or decline. */
export function useClaimsToDecide(): { claim: Settlement; group: TeamDetails }[] {
  const view = useRecordView('settlement');
  const groups = useTeams('group').filter(({ team }) => !team.archived);
  return groups.flatMap((group) =>
    view
      .project(settlementsByDate, group.team.id)
      .filter((claim) => claim.status === 'claimed' && canDecidePayment(group, claim))
      .map((claim) => ({ claim, group }))
  );
}
