import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { Account, Transaction } from '@/core/accounts/records';
import { getEntryType, userTransactionsByDate, type EntryType } from '@/core/accounts/transactions';
import type { RecordView } from '@/core/records/memoryDatabase';
import { addImportKeys } from './importKeys';
import { assignNearest, canBeMatched, canBePaired, canTransferBetween, MAX_MATCH_DISTANCE_DAYS } from './matching';
import type { RowDecision, StatementRow } from './protocol';
import { isCardPaymentDescription, isRefundDescription, toWords } from './vocabulary';

type ReviewView = RecordView<'account' | 'transaction' | 'category'>;

interface RowEvidence extends StatementRow {
  /** The row's import key. */
  id: string;
  /** A transaction of this account that looks like the same event. */
  match: Transaction | undefined;
  /** A transaction of another account that looks like the other leg of a transfer. */
  opposite: Transaction | undefined;
  /** The category that this description had last time, for each action that takes one. */
  categoryIds: Record<'add' | 'refund', string | null>;
}

export interface ReviewedRow extends RowEvidence {
  proposal: RowDecision;
}

export interface StatementReview {
  newRows: ReviewedRow[];
  /** Rows that an earlier import saved or matched. */
  importedRows: StatementRow[];
}

/** Returns the whole description, then its words without digits: banks add dates and reference numbers. */
function listDescriptionKeys(description: string): string[] {
  const words = toWords(description);
  const wordsWithoutDigits = words.split(' ').filter((word) => !/\d/.test(word));
  return [words, wordsWithoutDigits.join(' ')].filter(Boolean);
}

/** Returns a function that finds the category of the latest entry of a type with the same description. */
function createCategoryFinder(
  view: ReviewView,
  userId: string
): (type: EntryType, description: string) => string | null {
  const listKeys = memoize(listDescriptionKeys);
  const categoryIds = new Map<string, string>();
  for (const transaction of view.project(userTransactionsByDate, userId)) {
    const category = view.get('category', transaction.categoryId);
    if (category?.userId !== userId || category.archived) continue;
    for (const descriptionKey of listKeys(transaction.note)) {
      const key = `${getEntryType(transaction)}:${descriptionKey}`;
      if (!categoryIds.has(key)) categoryIds.set(key, category.id);
    }
  }
  return (type, description) =>
    listKeys(description)
      .map((descriptionKey) => categoryIds.get(`${type}:${descriptionKey}`))
      .find(Boolean) ?? null;
}

/** Money into a card from a merchant with a known category is a refund, whatever else its description says. */
function isLikelyRefund(description: string, refundCategoryId: string | null): boolean {
  return refundCategoryId !== null || isRefundDescription(description);
}

/** Money into a card is a payment or a refund, never income. */
function classifyRow(account: Account, { amount, description, categoryIds }: RowEvidence): RowDecision {
  const entry: RowDecision = { action: 'add', categoryId: categoryIds.add };
  const refund: RowDecision = { action: 'refund', categoryId: categoryIds.refund };
  if (amount < 0 || account.type !== 'credit') return entry;
  const isPayment = isCardPaymentDescription(description) && !isLikelyRefund(description, categoryIds.refund);
  return isPayment ? { action: 'transfer', accountId: null } : refund;
}

/** Equal amounts in two accounts can be chance, so a pair is proposed only for a known transfer or a card bill. */
function isLikelyTransfer(view: ReviewView, account: Account, row: RowEvidence, opposite: Transaction): boolean {
  if (opposite.purpose === 'transfer') return true;
  const oppositeType = view.get('account', opposite.accountId)?.type;
  return row.amount > 0
    ? account.type === 'credit' && oppositeType === 'bank' && !isLikelyRefund(row.description, row.categoryIds.refund)
    : account.type === 'bank' && oppositeType === 'credit' && !isLikelyRefund(opposite.note, opposite.categoryId);
}

function proposeDecision(view: ReviewView, account: Account, row: RowEvidence): RowDecision {
  const { match, opposite } = row;
  if (match) return { action: 'match', transactionId: match.id };
  if (opposite && isLikelyTransfer(view, account, row, opposite)) return { action: 'pair', transactionId: opposite.id };
  return classifyRow(account, row);
}

/** Compares a statement with the user's transactions, and proposes what to do with each row that is new. */
export function reviewStatement(view: ReviewView, account: Account, rows: readonly StatementRow[]): StatementReview {
  const keyedRows = addImportKeys(rows);
  const transactions = view.list('transaction', 'accountId', account.id);
  const savedKeys = new Set(transactions.map(({ importKey }) => importKey));
  const fileKeys = new Set(keyedRows.map(({ importKey }) => importKey));
  const [importedRows, newRows] = partition(keyedRows, ({ importKey }) => savedKeys.has(importKey));

  // A row of an earlier import whose description the bank has since changed keeps its date.
  const renamedMatches = assignNearest(
    newRows,
    transactions.filter((entry) => entry.importKey !== null && !fileKeys.has(entry.importKey) && canBeMatched(entry)),
    { sign: 1, maxDistanceDays: 0 }
  );
  const typedMatches = assignNearest(
    newRows.filter((row) => !renamedMatches.has(row)),
    transactions.filter((entry) => entry.importKey === null && canBeMatched(entry)),
    { sign: 1, maxDistanceDays: MAX_MATCH_DISTANCE_DAYS }
  );
  const opposites = assignNearest(
    newRows.filter((row) => !renamedMatches.has(row) && !typedMatches.has(row)),
    view
      .list('account', 'userId', account.userId)
      .filter((other) => canTransferBetween(account, other))
      .flatMap(({ id }) => view.list('transaction', 'accountId', id).filter(canBePaired)),
    { sign: -1, maxDistanceDays: MAX_MATCH_DISTANCE_DAYS }
  );
  const findCategoryId = createCategoryFinder(view, account.userId);

  const reviewedRows = newRows.map((row): ReviewedRow => {
    const { importKey, line, date, amount, description } = row;
    const evidence: RowEvidence = {
      id: importKey,
      line,
      date,
      amount,
      description,
      match: renamedMatches.get(row) ?? typedMatches.get(row),
      opposite: opposites.get(row),
      categoryIds: {
        add: findCategoryId(amount > 0 ? 'income' : 'expense', description),
        refund: findCategoryId('refund', description) ?? findCategoryId('expense', description),
      },
    };
    return { ...evidence, proposal: proposeDecision(view, account, evidence) };
  });
  return { newRows: orderBy(reviewedRows, 'date', 'desc'), importedRows };
}
