import { t } from 'i18next';
import type { Account, Transaction } from '@/core/accounts/records';
import { getEntryType, type EntryType } from '@/core/accounts/transactions';
import { getMemberAmount } from '@/core/expenses/split';
import { isExpense, type LinkTarget } from '@/core/links/payments';
import { describeParties } from '@/src/components/balances/describeParties';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import type { IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { useTransactionLink } from '@/src/hooks/useLinks';
import { useRecord } from '@/src/hooks/useRecordView';
import { useTeam, type TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

interface Wording {
  /** The title if the transaction has no note. */
  name?: string;
  detail?: string;
}

export const ENTRY_APPEARANCES: Record<EntryType, Appearance> = {
  expense: { icon: 'receipt-outline', tone: 'primary' },
  income: { icon: 'cash-outline', tone: 'positive' },
  refund: { icon: 'return-down-back-outline', tone: 'warning' },
  transfer: { icon: 'swap-horizontal', tone: 'neutral' },
  shared_expense: { icon: 'people-outline', tone: 'primary' },
  settlement: { icon: 'people-outline', tone: 'neutral' },
  adjustment: { icon: 'checkmark-done-outline', tone: 'neutral' },
  goal: { icon: 'flag-outline', tone: 'positive' },
  trade: { icon: 'trending-up-outline', tone: 'warning' },
};

function describeTransfer({ kind, note }: Transaction, account: Account, otherAccount: Account): Wording {
  const isIncoming = kind === 'transfer_in';
  const name = t(isIncoming ? 'accounts:row.transferFrom' : 'accounts:row.transferTo', { name: otherAccount.name });
  if (note) return { name, detail: name };
  const destination = isIncoming ? account : otherAccount;
  return { name, detail: destination.type === 'credit' ? t('accounts:row.billPayment') : undefined };
}

function describeLinkTarget(target: LinkTarget, group: TeamDetails): Wording {
  if (!isExpense(target)) return { name: describeParties('paid', target, group), detail: group.team.name };
  const share = Math.abs(getMemberAmount(target.shares, group.actor.id));
  return { detail: t('accounts:row.yourShare', { amount: formatMoney(share, group.team.currency) }) };
}

/** How a transaction reads in a row. `detail` is undefined where it would repeat the title. */
export function useTransactionDescription(transaction: Transaction): Appearance & { title: string; detail?: string } {
  const account = useRecord('account', transaction.accountId);
  const category = useRecord('category', transaction.categoryId);
  const otherLeg = useRecord('transaction', transaction.transferPairId);
  const otherAccount = useRecord('account', otherLeg?.accountId);
  const { target } = useTransactionLink(transaction);
  const group = useTeam(target?.teamId);

  const entryType = getEntryType(transaction);
  const showsCategory = category !== undefined && entryType !== 'refund';
  const label = showsCategory ? category.name : t(`accounts:entryTypes.${entryType}`);
  let wording: Wording = {};
  if (account && otherAccount) wording = describeTransfer(transaction, account, otherAccount);
  else if (target && group) wording = describeLinkTarget(target, group);

  const title = transaction.note || wording.name || category?.name || label;
  const detail = wording.detail ?? label;
  return {
    ...(showsCategory ? getCategoryAppearance(category) : ENTRY_APPEARANCES[entryType]),
    title,
    detail: detail === title ? undefined : detail,
  };
}
