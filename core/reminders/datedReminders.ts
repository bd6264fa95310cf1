import { CARD_BILL_NOTICE_DAYS } from '@/core/accounts/cardBills';
import type { Account } from '@/core/accounts/records';
import type { CardStatement } from '@/core/accounts/statement';
import { addToDate } from '@/core/dates';
import type { Debt, DebtPayment } from '@/core/debts/records';
import { getRemainingAmount, isOutstanding } from '@/core/debts/status';
import type { NotificationContent } from '@/core/notifications/notifyUsers';

/** A reminder of money that is due on a calendar date. */
export interface DatedReminder {
  /** The date, in the recipient's time zone, on which the reminder is sent. */
  sendDate: string;
  dueDate: string;
  content: NotificationContent & { amount: number; currency: string };
}

/** Returns null unless `debt` is outstanding and has a due date. */
export function getDebtReminder(debt: Debt, payments: readonly DebtPayment[]): DatedReminder | null {
  if (debt.dueAt === null || !isOutstanding(debt)) return null;
  const amount = getRemainingAmount(debt, payments);
  return {
    sendDate: debt.dueAt,
    dueDate: debt.dueAt,
    content: { type: 'debtDue', targetType: 'debt', targetId: debt.id, subject: '', amount, currency: debt.currency },
  };
}

export function getCardBillSendDate(dueDate: string): string {
  return addToDate(dueDate, -CARD_BILL_NOTICE_DAYS, 'day');
}

/** Returns null if `account` is archived or its `statement` is paid. */
export function getCardBillReminder(account: Account, statement: CardStatement | null): DatedReminder | null {
  if (account.archived || !statement || statement.amountDue === 0) return null;
  return {
    sendDate: getCardBillSendDate(statement.dueDate),
    dueDate: statement.dueDate,
    content: {
      type: 'cardBillDue',
      targetType: 'account',
      targetId: account.id,
      subject: account.name,
      amount: statement.amountDue,
      currency: account.currency,
    },
  };
}
