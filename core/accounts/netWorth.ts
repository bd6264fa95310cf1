import { getBalances } from '@/core/balances/balances';
import { getHoldingsValue } from '@/core/investments/portfolio';
import type { RecordView } from '@/core/records/memoryDatabase';
import { getAccountBalance } from './balances';

// prettier-ignore
export const NET_WORTH_RECORD_TYPES = [
  'account', 'transaction', 'holding', 'trade', 'contribution', 'team', 'membership', 'expense', 'settlement',
] as const;

export const NET_WORTH_PARTS = ['accounts', 'holdings', 'goals', 'owedToMe', 'cards', 'owedByMe'] as const;
export type NetWorthPart = (typeof NET_WORTH_PARTS)[number];

export interface NetWorth {
  currency: string;
  total: number;
  /** Signed amounts that sum to `total`. */
  parts: Partial<Record<NetWorthPart, number>>;
}

/** Returns one entry per currency in which the user holds, is owed or owes money. Currencies are never added. */
export function computeNetWorth(view: RecordView<(typeof NET_WORTH_RECORD_TYPES)[number]>, userId: string): NetWorth[] {
  const netWorthByCurrency = new Map<string, NetWorth>();

  function addPart(part: NetWorthPart, amount: number, currency: string): void {
    if (amount === 0) return;
    const netWorth = netWorthByCurrency.get(currency) ?? { currency, total: 0, parts: {} };
    netWorth.total += amount;
    netWorth.parts[part] = (netWorth.parts[part] ?? 0) + amount;
    netWorthByCurrency.set(currency, netWorth);
  }

  for (const account of view.list('account', 'userId', userId)) {
    addPart(account.type === 'credit' ? 'cards' : 'accounts', getAccountBalance(view, account), account.currency);
    addPart('holdings', getHoldingsValue(view, account.id), account.currency);
  }
  // A contribution that debited no account is money that an account's balance may still include.
  for (const { transactionId } of view.list('contribution', 'userId', userId)) {
    const transaction = view.get('transaction', transactionId);
    const account = view.get('account', transaction?.accountId);
    if (transaction && account) addPart('goals', transaction.amount, account.currency);
  }
  for (const member of view.list('membership', 'userId', userId)) {
    const team = view.get('team', member.teamId);
    const balance = getBalances(view, member.teamId).get(member.id) ?? 0;
    if (team) addPart(balance > 0 ? 'owedToMe' : 'owedByMe', balance, team.currency);
  }
  return Array.from(netWorthByCurrency.values());
}
