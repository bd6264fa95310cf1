import { t } from 'i18next';
import sortBy from 'lodash/sortBy';
import { getDirection, getOtherPartyName } from '@/core/debts/parties';
import { needsSignature } from '@/core/debts/permissions';
import type { Debt, DebtDirection } from '@/core/debts/records';
import { getRemainingAmount, type DebtState } from '@/core/debts/status';
import type { RecordView } from '@/core/records/memoryDatabase';
import { compareNewestFirst } from '@/core/records/projections';
import { useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';

const CHILD_TYPES = ['debtSignature', 'debtPayment', 'disputeNote'] as const;

/** A debt as the signed-in user, `userId`, sees it. Payments are newest first and disputes oldest first. */
export interface DebtDetails extends DebtState {
  userId: string;
  direction: DebtDirection;
  otherPartyName: string;
  remainingAmount: number;
  /** Returns "You" for the signed-in user. Any other id, null included, is the other party. */
  getPartyName: (partyId: string | null) => string;
}

function getDebtState(view: RecordView<(typeof CHILD_TYPES)[number]>, debt: Debt): DebtState {
  return {
    debt,
    signatures: view.list('debtSignature', 'debtId', debt.id),
    payments: [...view.list('debtPayment', 'debtId', debt.id)].sort(compareNewestFirst),
    disputes: sortBy(view.list('disputeNote', 'debtId', debt.id), 'createdAt'),
  };
}

export function useDebtDetails(debt: Debt): DebtDetails {
  const userId = useUserId();
  const state = getDebtState(useRecordView(...CHILD_TYPES), debt);
  const otherPartyName = getOtherPartyName(debt, userId);
  return {
    ...state,
    userId,
    direction: getDirection(debt, userId),
    otherPartyName,
    remainingAmount: getRemainingAmount(debt, state.payments),
    getPartyName: (partyId) => (partyId === userId ? t('common:you') : otherPartyName),
  };
}

/** What the user lent or borrowed: unsettled debts first, then by due date, with those that have none last. */
export function useDebtList(direction: DebtDirection): Debt[] {
  const debts = useRecordView('debt').list('debt', direction === 'lent' ? 'lenderId' : 'borrowerId', useUserId());
  return sortBy(debts, ({ status }) => status === 'settled', 'dueAt', 'createdAt');
}

/** The debts that wait for the signed-in user's signature, oldest first. */
export function useDebtsToSign(): Debt[] {
  const userId = useUserId();
  const view = useRecordView('debt', ...CHILD_TYPES);
  return sortBy(view.listAll('debt'), 'createdAt').filter((debt) => needsSignature(getDebtState(view, debt), userId));
}

/** The id of the newest file that has been uploaded to the debt. */
export function useLatestProofId(debtId: string): string | undefined {
  return sortBy(useRecordView('attachment').list('attachment', 'debtId', debtId), 'createdAt').pop()?.id;
}
