import { addToDate, toLocalDate } from '@/core/dates';
import type { RecordView } from '@/core/records/memoryDatabase';
import type { Account } from './records';
import { computeCardStatement, type CardStatement } from './statement';
import { accountTransactionsByDate } from './transactions';

/** How many days before its due date an unpaid bill is brought to the user's attention. */
export const CARD_BILL_NOTICE_DAYS = 3;

export interface CardBill extends CardStatement {
  account: Account;
  status: 'paid' | 'open' | 'dueSoon' | 'overdue';
}

function getBillStatus({ amountDue, dueDate }: CardStatement, today: string): CardBill['status'] {
  if (amountDue === 0) return 'paid';
  if (dueDate < today) return 'overdue';
  return dueDate <= addToDate(today, CARD_BILL_NOTICE_DAYS, 'day') ? 'dueSoon' : 'open';
}

/** Returns the card's latest bill. Null if it fell due before the card was added, since its payment is not recorded. */
export function getCardBill(view: RecordView<'transaction'>, account: Account, today: string): CardBill | null {
  const statement = computeCardStatement(account, view.list('transaction', 'accountId', account.id), today);
  if (!statement || statement.dueDate < toLocalDate(account.createdAt)) return null;
  return { ...statement, account, status: getBillStatus(statement, today) };
}

/** Returns the id of the account that the latest transfer into `accountId` came from. */
export function findLastSourceAccountId(view: RecordView<'transaction'>, accountId: string): string | undefined {
  const incomingLeg = view.project(accountTransactionsByDate, accountId).find(({ kind }) => kind === 'transfer_in');
  return view.get('transaction', incomingLeg?.transferPairId)?.accountId;
}
