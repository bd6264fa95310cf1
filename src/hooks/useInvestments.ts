import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { getAccountBalance } from '@/core/accounts/balances';
import type { Account } from '@/core/accounts/records';
import { listValuations, summarizePortfolios, type Portfolio, type Valuation } from '@/core/investments/portfolio';
import { tradesByDate } from '@/core/investments/position';
import type { Trade } from '@/core/investments/records';
import { useCurrentUser } from './useCurrentUser';
import { useRecordView } from './useRecordView';
import { useCurrentMinute } from './useToday';

/** The holdings of one account, largest first, closed positions included. */
export function useValuations(accountId: string): Valuation[] {
  const view = useRecordView('account', 'holding', 'trade');
  return useMemo(() => listValuations(view, accountId), [view, accountId]);
}

export function useAccountCash(account: Account): number {
  return getAccountBalance(useRecordView('transaction'), account);
}

interface Investments {
  /** Archived accounts are included, because they can still hold positions. */
  accounts: Account[];
  valuations: Valuation[];
  /** The user's default currency first. */
  portfolios: Portfolio[];
}

export function useInvestments(): Investments {
  const view = useRecordView('account', 'holding', 'trade');
  const user = useCurrentUser();
  const now = useCurrentMinute();
  return useMemo(() => {
    const accounts = sortBy(
      view.list('account', 'userId', user.id).filter(({ type }) => type === 'investment'),
      ({ name }) => name.toLowerCase()
    );
    const valuations = accounts.flatMap(({ id }) => listValuations(view, id));
    const portfolios = sortBy(
      summarizePortfolios(valuations, now),
      ({ currency }) => currency !== user.currency,
      'currency'
    );
    return { accounts, valuations, portfolios };
  }, [view, user, now]);
}

export interface HoldingDetails {
  account: Account;
  valuation: Valuation;
  /** Newest first. */
  trades: Trade[];
}

export function useHolding(holdingId: string): HoldingDetails | undefined {
  const view = useRecordView('account', 'holding', 'trade');
  return useMemo(() => {
    const account = view.get('account', view.get('holding', holdingId)?.accountId);
    const valuation = account && listValuations(view, account.id).find(({ holding }) => holding.id === holdingId);
    return valuation && { account, valuation, trades: [...view.project(tradesByDate, holdingId)].reverse() };
  }, [view, holdingId]);
}
