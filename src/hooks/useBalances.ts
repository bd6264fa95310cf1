import { useMemo } from 'react';
import { getBalances, type Balances } from '@/core/balances/balances';
import { explainBalance, type BalanceExplanation } from '@/core/balances/explainBalance';
import { getPaymentPlan, type PlanLine } from '@/core/balances/plan';
import {
  getShareState,
  listOutstandingShares,
  type OutstandingShare,
  type ShareStatus,
} from '@/core/balances/shareStatus';
import { getUnclaimedAmount, suggestSharePayment } from '@/core/balances/suggestPayment';
import type { Expense } from '@/core/expenses/records';
import { isCurrentMember, type TeamAccess } from '@/core/teams/access';
import { useRecordView } from './useRecordView';

export function useBalances(teamId: string): Balances {
  const view = useRecordView('expense', 'settlement');
  return useMemo(() => getBalances(view, teamId), [view, teamId]);
}

export interface OpenPlanLine extends PlanLine {
  unclaimedAmount: number;
}

/** A former member holds only the records that name them, so only their own lines are meaningful. */
export function usePaymentPlan({ team, actor }: TeamAccess): OpenPlanLine[] {
  const view = useRecordView('team', 'membership', 'expense', 'settlement');
  return useMemo(
    () =>
      getPaymentPlan(view, team.id)
        .filter(({ fromId, toId }) => isCurrentMember(actor) || fromId === actor.id || toId === actor.id)
        .map((line) => ({ ...line, unclaimedAmount: getUnclaimedAmount(view, line) })),
    [view, team.id, actor]
  );
}

export function useOutstandingShares(teamId: string, memberId: string): OutstandingShare[] {
  const view = useRecordView('expense', 'settlement');
  return useMemo(() => listOutstandingShares(view, teamId, memberId), [view, teamId, memberId]);
}

interface ShareSettlement {
  status: ShareStatus;
  suggestedPayment: PlanLine | null;
  /** Null unless the share is unpaid and partly covered. */
  remainingAmount: number | null;
}

export function useShareSettlement(expense: Expense, memberId: string): ShareSettlement {
  const view = useRecordView('team', 'membership', 'expense', 'settlement');
  return useMemo(() => {
    const state = getShareState(view, expense, memberId);
    return {
      ...state,
      suggestedPayment: state.status === 'unpaid' ? suggestSharePayment(view, expense, memberId) : null,
    };
  }, [view, expense, memberId]);
}

export function useBalanceExplanation(teamId: string, memberId: string): BalanceExplanation {
  const view = useRecordView('expense', 'settlement');
  return useMemo(() => explainBalance(view, teamId, memberId), [view, teamId, memberId]);
}
