import { addMonths, getDateInMonth, getMonth } from '@/core/dates';
import type { Account, Transaction } from './records';
import { getSignedAmount } from './transactions';

export interface CardStatement {
  statementDate: string;
  dueDate: string;
  /** What was owed at the end of `statementDate`, less the money that came in after it. Never negative. */
  amountDue: number;
}

function getLatestDateUntil(date: string, dayOfMonth: number): string {
  const candidate = getDateInMonth(getMonth(date), dayOfMonth);
  return candidate <= date ? candidate : getDateInMonth(addMonths(getMonth(date), -1), dayOfMonth);
}

export function getFirstDateAfter(date: string, dayOfMonth: number): string {
  const candidate = getDateInMonth(getMonth(date), dayOfMonth);
  return candidate > date ? candidate : getDateInMonth(addMonths(getMonth(date), 1), dayOfMonth);
}

/** Returns the latest statement as of `today`, or null unless `account` is a card with a statement day and a due day. */
export function computeCardStatement(
  account: Pick<Account, 'type' | 'openingBalance' | 'statementDay' | 'dueDay'>,
  transactions: readonly Pick<Transaction, 'kind' | 'amount' | 'date'>[],
  today: string
): CardStatement | null {
  if (account.type !== 'credit' || account.statementDay === null || account.dueDay === null) return null;
  const statementDate = getLatestDateUntil(today, account.statementDay);

  let unpaidAmount = -account.openingBalance;
  for (const transaction of transactions) {
    const signedAmount = getSignedAmount(transaction);
    if (transaction.date <= statementDate || signedAmount > 0) unpaidAmount -= signedAmount;
  }
  return {
    statementDate,
    dueDate: getFirstDateAfter(statementDate, account.dueDay),
    amountDue: Math.max(0, unpaidAmount),
  };
}
