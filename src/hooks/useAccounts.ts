import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { getAccountBalance, getBalanceOnDate } from '@/core/accounts/balances';
import { findLastSourceAccountId, getCardBill, type CardBill } from '@/core/accounts/cardBills';
import { computeNetWorth, NET_WORTH_RECORD_TYPES, type NetWorth } from '@/core/accounts/netWorth';
import { accountTypeSchema, type Account } from '@/core/accounts/records';
import { ACCOUNT_REFERENCE_TYPES, isAccountUsed } from '@/core/accounts/usage';
import { getHoldingsValue } from '@/core/investments/portfolio';
import { useCurrentUser, useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';
import { useToday } from './useToday';

/** The user's accounts by type, then by name. Archived ones are included. */
export function useAccounts(): Account[] {
  const accounts = useRecordView('account').list('account', 'userId', useUserId());
  return useMemo(
    () =>
      sortBy(
        accounts,
        ({ type }) => accountTypeSchema.options.indexOf(type),
        ({ name }) => name.toLowerCase()
      ),
    [accounts]
  );
}

/** The accounts that a picker offers: the active ones, and archived ones among `selectedIds`. */
export function useSelectableAccounts(...selectedIds: (string | null | undefined)[]): Account[] {
  return useAccounts().filter(({ id, archived }) => !archived || selectedIds.includes(id));
}

export interface AccountValue {
  /** Negative for money owed. Holdings are not included. */
  balance: number;
  holdingsValue: number;
}

export function useAccountValues(): (account: Account) => AccountValue {
  const view = useRecordView('account', 'transaction', 'holding', 'trade');
  return (account) => ({
    balance: getAccountBalance(view, account),
    holdingsValue: getHoldingsValue(view, account.id),
  });
}

export function useBalanceToday(account: Account): number {
  return getBalanceOnDate(useRecordView('transaction'), account, useToday());
}

export function useAccountUsage(accountId: string): { isUsed: boolean; hasHoldings: boolean } {
  const view = useRecordView(...ACCOUNT_REFERENCE_TYPES);
  return {
    isUsed: isAccountUsed(view, accountId),
    hasHoldings: view.list('holding', 'accountId', accountId).length > 0,
  };
}

/** The user's own currency comes first. Never empty. */
export function useNetWorth(): NetWorth[] {
  const view = useRecordView(...NET_WORTH_RECORD_TYPES);
  const { id, currency } = useCurrentUser();
  return useMemo(() => {
    const entries = sortBy(computeNetWorth(view, id), (entry) => entry.currency !== currency, 'currency');
    return entries.length > 0 ? entries : [{ currency, total: 0, parts: {} }];
  }, [view, id, currency]);
}

export function useCardBill(account: Account): CardBill | null {
  const view = useRecordView('transaction');
  const today = useToday();
  return useMemo(() => getCardBill(view, account, today), [view, account, today]);
}

/** The unpaid card bills that are overdue or due within three days, the earliest first. */
export function useDueCardBills(): CardBill[] {
  const view = useRecordView('transaction');
  const accounts = useAccounts();
  const today = useToday();
  return useMemo(() => {
    const bills = accounts.flatMap((account) => getCardBill(view, account, today) ?? []);
    return sortBy(
      bills.filter(({ status }) => status === 'dueSoon' || status === 'overdue'),
      'dueDate'
    );
  }, [view, accounts, today]);
}

/** The account that last paid into `destination`, or else the first other one, preferably in its currency. */
export function useLikelySourceAccount(destination: Account | undefined): Account | undefined {
  const view = useRecordView('transaction');
  const candidates = useSelectableAccounts().filter(({ id }) => id !== destination?.id);
  const lastSourceId = destination && findLastSourceAccountId(view, destination.id);
  return (
    candidates.find(({ id }) => id === lastSourceId) ??
    candidates.find(({ currency }) => currency === destination?.currency) ??
    candidates[0]
  );
}
