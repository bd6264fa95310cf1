import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { Account, Transaction } from '@/core/accounts/records';
import { getEntryType, getSignedAmount, userTransactionsByDate, type EntryType } from '@/core/accounts/transactions';
import type { LinkTarget } from '@/core/links/payments';
import { LINK_RECORD_TYPES } from '@/core/links/reviews';
import type { RecordView } from '@/core/records/memoryDatabase';
import { addImportKeys } from './importKeys';
import { assignNearest, canBeMatched, canBePaired, canTransferBetween } from './matching';
import type { RowDecision, StatementRow } from './protocol';
import { listSharedEntries } from './sharedEntries';
import { isCardPaymentDescription, isRefundDescription, toMerchantKey, toWords } from './vocabulary';

export const REVIEW_RECORD_TYPES = [...LINK_RECORD_TYPES, 'category'] as const;
type ReviewView = RecordView<(typeof REVIEW_RECORD_TYPES)[number]>;

interface Counterparts {
  /** A transaction of this account that looks like the same event. */
  match: Transaction | undefined;
  /** A transaction of another account that looks like the other leg of a transfer. */
  opposite: Transaction | undefined;
  /** A group expense or payment that looks like the same event and is in none of the user's accounts. */
  linkTarget: LinkTarget | undefined;
}

interface RowEvidence extends StatementRow, Counterparts {
  /** The row's import key. */
  id: string;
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

/** Returns a function that finds the category of the latest entry of a type with the same description. */
function createCategoryFinder(
  view: ReviewView,
  userId: string
): (type: EntryType, description: string) => string | null {
  const listKeys = memoize((description: string) => [toWords(description), toMerchantKey(description)].filter(Boolean));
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
  const { match, linkTarget, opposite } = row;
  if (match) return { action: 'match', transactionId: match.id };
  if (linkTarget) return { action: 'link', targetId: linkTarget.id };
  if (opposite && isLikelyTransfer(view, account, row, opposite)) return { action: 'pair', transactionId: opposite.id };
  return classifyRow(account, row);
}

/** Finds at most one counterpart for each of `rows`. `fileKeys` are the import keys of the whole file. */
function createCounterpartFinder(
  view: ReviewView,
  account: Account,
  rows: readonly StatementRow[],
  fileKeys: Set<string>
): (row: StatementRow) => Counterparts {
  const matchable = view.list('transaction', 'accountId', account.id).filter(canBeMatched);
  const typed = matchable.filter(({ importKey }) => importKey === null);
  const fromOtherFiles = matchable.filter(({ importKey }) => importKey !== null && !fileKeys.has(importKey));
  const shared = listSharedEntries(view, account, new Set(rows.map(({ amount }) => amount)));
  const pairable = view
    .list('account', 'userId', account.userId)
    .filter((other) => canTransferBetween(account, other))
    .flatMap(({ id }) => view.list('transaction', 'accountId', id).filter(canBePaired));

  // A row of an earlier import whose description the bank has since changed keeps its date.
  const renamedMatches = assignNearest(rows, fromOtherFiles, getSignedAmount, 0);
  let openRows = rows.filter((row) => !renamedMatches.has(row));
  const typedMatches = assignNearest(openRows, typed, getSignedAmount);
  openRows = openRows.filter((row) => !typedMatches.has(row));
  const sharedEntries = assignNearest(openRows, shared, ({ amount }) => amount);
  openRows = openRows.filter((row) => !sharedEntries.has(row));
  const opposites = assignNearest(openRows, pairable, (transaction) => -getSignedAmount(transaction));

  return (row) => ({
    match: renamedMatches.get(row) ?? typedMatches.get(row),
    linkTarget: sharedEntries.get(row)?.target,
    opposite: opposites.get(row),
  });
}

/** Compares a statement with the user's records, and proposes what to do with each row that is new. */
export function reviewStatement(view: ReviewView, account: Account, rows: readonly StatementRow[]): StatementReview {
  const keyedRows = addImportKeys(rows);
  const savedKeys = new Set(view.list('transaction', 'accountId', account.id).map(({ importKey }) => importKey));
  const fileKeys = new Set(keyedRows.map(({ importKey }) => importKey));
  const [importedRows, newRows] = partition(keyedRows, ({ importKey }) => savedKeys.has(importKey));
  const findCounterparts = createCounterpartFinder(view, account, newRows, fileKeys);
  const findCategoryId = createCategoryFinder(view, account.userId);

  const reviewedRows = newRows.map((row): ReviewedRow => {
    const { importKey, line, date, amount, description } = row;
    const evidence: RowEvidence = {
      id: importKey,
      line,
      date,
      amount,
      description,
      ...findCounterparts(row),
      categoryIds: {
        add: findCategoryId(amount > 0 ? 'income' : 'expense', description),
        refund: findCategoryId('refund', description) ?? findCategoryId('expense', description),
      },
    };
    return { ...evidence, proposal: proposeDecision(view, account, evidence) };
  });
  return { newRows: orderBy(reviewedRows, 'date', 'desc'), importedRows };
}
