import { t } from 'i18next';
import type { CardBill } from '@/core/accounts/cardBills';
import type { Account, AccountType } from '@/core/accounts/records';
import type { IconName, Option } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { formatDate, formatMoney, joinDetails } from '@/src/utils/format';

export const ACCOUNT_APPEARANCES: Record<AccountType, { icon: IconName; tone: Tone }> = {
  bank: { icon: 'business-outline', tone: 'primary' },
  cash: { icon: 'wallet-outline', tone: 'positive' },
  credit: { icon: 'card-outline', tone: 'negative' },
  investment: { icon: 'trending-up-outline', tone: 'warning' },
};

export function toAccountOptions(accounts: readonly Account[]): Option<string>[] {
  return accounts.map(({ id, name, type, currency, archived }) => ({
    value: id,
    label: name,
    description: joinDetails(t(`accounts:types.${type}`), currency, archived && t('common:archived')),
    ...ACCOUNT_APPEARANCES[type],
  }));
}

/** "$120.00", or for a card "$120.00 owed". */
export function describeBalance({ type, currency }: Account, balance: number): string {
  if (type !== 'credit') return formatMoney(balance, currency);
  return t(balance > 0 ? 'accounts:row.inCredit' : 'accounts:row.owed', {
    amount: formatMoney(Math.abs(balance), currency),
  });
}

/** "$500.00 due 9 Feb" or "Nothing due". */
export function describeCardBill({ status, amountDue, dueDate, account }: CardBill): string {
  return t(`accounts:card.statuses.${status}`, {
    amount: formatMoney(amountDue, account.currency),
    date: formatDate(dueDate),
  });
}
