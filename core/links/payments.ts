import type { Transaction } from '@/core/accounts/records';
import type { Expense } from '@/core/expenses/records';
import { getMemberAmount } from '@/core/expenses/split';
import type { Settlement } from '@/core/settlements/records';

/** A shared record that a private transaction can be linked to. */
export type LinkTarget = Expense | Settlement;
export type LinkTargetType = 'expense' | 'settlement';

/** The kind of a linked transaction: `expense` if the user paid, `income` if they received. */
export type PaymentKind = 'expense' | 'income';

/** What one member paid, as entered and in the group's currency. Negative for money received. */
export interface MemberPayment {
  amount: number;
  currency: string;
  groupAmount: number;
  groupCurrency: string;
}

export interface LinkedMoney {
  linkedAmount: number;
  linkedCurrency: string;
}

/** Part of the input of `link.save`. `amount` is null if the shared record states it in the account's currency. */
export interface AccountChoice {
  accountId: string;
  amount: number | null;
}

export function isExpense(target: LinkTarget): target is Expense {
  return 'shares' in target;
}

export function getTargetType(target: LinkTarget): LinkTargetType {
  return isExpense(target) ? 'expense' : 'settlement';
}

export function isLinkedToGroup({ purpose }: Pick<Transaction, 'purpose'>): boolean {
  return purpose === 'shared_expense' || purpose === 'settlement';
}

function getExpensePayment(expense: Expense, memberId: string, groupCurrency: string): MemberPayment | null {
  const paidAmount = getMemberAmount(expense.payers, memberId);
  if (expense.deletedAt !== null || paidAmount === 0) return null;
  return {
    amount: expense.isRefund ? -paidAmount : paidAmount,
    currency: expense.currency,
    groupAmount: getMemberAmount(expense.paidAmounts, memberId),
    groupCurrency,
  };
}

function getSettlementPayment(settlement: Settlement, memberId: string, groupCurrency: string): MemberPayment | null {
  const { status, fromId, toId } = settlement;
  if (status !== 'claimed' && status !== 'confirmed') return null;
  if (memberId !== fromId && memberId !== toId) return null;
  const amount = memberId === fromId ? settlement.amount : -settlement.amount;
  return { amount, currency: groupCurrency, groupAmount: amount, groupCurrency };
}

/** Returns null if `target` no longer counts or moves no money of `memberId`. Resolve a merged claim first. */
export function getMemberPayment(target: LinkTarget, memberId: string, groupCurrency: string): MemberPayment | null {
  return isExpense(target)
    ? getExpensePayment(target, memberId, groupCurrency)
    : getSettlementPayment(target, memberId, groupCurrency);
}

/** Returns `payment` in `accountCurrency` if the shared record states it in that currency, and otherwise as entered. */
export function getLinkedMoney(payment: MemberPayment, accountCurrency: string): LinkedMoney {
  return accountCurrency === payment.groupCurrency && payment.groupAmount !== 0
    ? { linkedAmount: payment.groupAmount, linkedCurrency: payment.groupCurrency }
    : { linkedAmount: payment.amount, linkedCurrency: payment.currency };
}

/** True if `transaction` was last reviewed against exactly `money`. */
export function isReviewedFor(transaction: Transaction, money: LinkedMoney): boolean {
  return transaction.linkedAmount === money.linkedAmount && transaction.linkedCurrency === money.linkedCurrency;
}

export function getPaymentKind({ amount }: MemberPayment): PaymentKind {
  return amount > 0 ? 'expense' : 'income';
}
