import type { ExpenseMoney } from '@/core/expenses/records';
import { isCurrentMember, type TeamAccess } from '@/core/teams/access';
import { getCurrentDefaultSplit } from '@/core/teams/defaultSplit';
import { getToday, toAmountText, toDecimalText } from '@/src/utils/format';
import { getConversionFormValues } from './conversion';
import { SEVERAL_PAYERS, type ExpenseDraft, type ExpenseFormValues } from './expenses';

/** An existing expense, or whatever is known of a new one. */
export type ExpensePrefill = Partial<ExpenseMoney & Omit<ExpenseDraft, 'money'> & Pick<ExpenseFormValues, 'frequency'>>;

type Split = Pick<ExpenseMoney, 'splitMode' | 'participants'>;

function getDefaultSplit(group: TeamAccess): Split {
  const everyone = group.members.filter(isCurrentMember).map(({ id }) => ({ memberId: id, value: '1' }));
  return getCurrentDefaultSplit(group) ?? { splitMode: 'equal', participants: everyone };
}

export function getExpenseFormValues(group: TeamAccess, prefill: ExpensePrefill): ExpenseFormValues {
  const { currency = group.team.currency, payers = [] } = prefill;
  const { splitMode, participants } = { ...getDefaultSplit(group), ...prefill };

  const rows = group.members.flatMap((member) => {
    const value = participants.find(({ memberId }) => memberId === member.id)?.value;
    const paidAmount = payers.find(({ memberId }) => memberId === member.id)?.amount;
    if (!isCurrentMember(member) && value === undefined && paidAmount === undefined) return [];
    return {
      memberId: member.id,
      isIncluded: value !== undefined,
      exact: splitMode === 'exact' && value ? toAmountText(Number(value), currency) : '',
      percent: splitMode === 'percent' ? toDecimalText(value) : '',
      weights: splitMode === 'weights' && value ? toDecimalText(value) : '1',
      paid: payers.length > 1 ? toAmountText(paidAmount, currency) : '',
    };
  });

  return {
    ...getConversionFormValues(prefill, group.team.currency),
    isRefund: prefill.isRefund ?? false,
    payerId: payers.length > 1 ? SEVERAL_PAYERS : (payers[0]?.memberId ?? group.actor.id),
    splitMode,
    rows,
    note: prefill.note ?? '',
    categoryId: prefill.categoryId ?? null,
    date: prefill.date ?? getToday(),
    accountId: null,
    accountAmount: '',
    receipts: [],
    frequency: prefill.frequency ?? null,
  };
}
