import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Account } from '@/core/accounts/records';
import { canTransferBetween } from './matching';
import type { RowDecision, StatementCommit, StatementRow } from './protocol';
import type { ReviewedRow, StatementReview } from './review';
import { toMerchantKey } from './vocabulary';

/** The user's decisions where they differ from the proposals, by `ReviewedRow.id`. */
export type DecisionOverrides = Readonly<Record<string, RowDecision>>;

export interface PlannedRow extends ReviewedRow {
  decision: RowDecision;
}

export interface StatementPlan {
  /** The rows that are not imported yet, newest first. */
  rows: PlannedRow[];
  importedRows: StatementRow[];
  /** Those of `rows` that the user chose to skip. */
  excludedRows: PlannedRow[];
  addedCount: number;
  matchedCount: number;
  /** The sums of the rows that become new transactions. `moneyOut` is negative. */
  moneyIn: number;
  moneyOut: number;
}

/** Every way in which `row` can be saved into `account`. `accounts` are all of the user's accounts. */
export function listPossibleDecisions(row: ReviewedRow, account: Account, accounts: readonly Account[]): RowDecision[] {
  const { match, linkTarget, opposite, amount, categoryIds } = row;
  const decisions: RowDecision[] = [];
  if (match) decisions.push({ action: 'match', transactionId: match.id });
  if (linkTarget) decisions.push({ action: 'link', targetId: linkTarget.id });
  if (opposite) decisions.push({ action: 'pair', transactionId: opposite.id });
  if (amount < 0 || account.type !== 'credit') decisions.push({ action: 'add', categoryId: categoryIds.add });
  if (amount > 0) decisions.push({ action: 'refund', categoryId: categoryIds.refund });
  for (const other of accounts) {
    const isOffered = canTransferBetween(account, other) && !other.archived && other.id !== opposite?.accountId;
    if (isOffered) decisions.push({ action: 'transfer', accountId: other.id });
  }
  return [...decisions, { action: 'transfer', accountId: null }, { action: 'skip' }];
}

/** An override lapses if a sync has since changed or removed the record that it names. */
function resolveDecision(row: ReviewedRow, override: RowDecision | undefined): RowDecision {
  if (override?.action === 'match' && override.transactionId !== row.match?.id) return row.proposal;
  if (override?.action === 'pair' && override.transactionId !== row.opposite?.id) return row.proposal;
  if (override?.action === 'link' && override.targetId !== row.linkTarget?.id) return row.proposal;
  return override ?? row.proposal;
}

/** Gives a category that the user chose for one row to the untouched, uncategorised rows of the same merchant. */
function shareChosenCategories(rows: PlannedRow[], overrides: DecisionOverrides): PlannedRow[] {
  const getKey = ({ decision, amount, description }: PlannedRow): string =>
    `${decision.action}:${Math.sign(amount)}:${toMerchantKey(description)}`;
  const chosenRows = rows.filter((row) => row.id in overrides && toMerchantKey(row.description) !== '');
  if (chosenRows.length === 0) return rows;

  const chosenDecisions = new Map(chosenRows.map((row) => [getKey(row), row.decision]));
  return rows.map((row) => {
    const isOpen = !(row.id in overrides) && 'categoryId' in row.decision && row.decision.categoryId === null;
    const decision = isOpen && chosenDecisions.get(getKey(row));
    return decision ? { ...row, decision } : row;
  });
}

export function applyDecisions(
  { newRows, importedRows }: StatementReview,
  overrides: DecisionOverrides = {}
): StatementPlan {
  const decidedRows = newRows.map((row) => ({ ...row, decision: resolveDecision(row, overrides[row.id]) }));
  const rows = shareChosenCategories(decidedRows, overrides);
  const addedRows = rows.filter(({ decision }) => decision.action !== 'match' && decision.action !== 'skip');
  return {
    rows,
    importedRows,
    excludedRows: rows.filter(({ decision }) => decision.action === 'skip'),
    addedCount: addedRows.length,
    matchedCount: rows.filter(({ decision }) => decision.action === 'match').length,
    moneyIn: sumBy(addedRows, ({ amount }) => Math.max(amount, 0)),
    moneyOut: sumBy(addedRows, ({ amount }) => Math.min(amount, 0)),
  };
}

/** Returns every row in file order, from which the server derives the same import keys. */
export function toCommitRows({ rows, importedRows }: StatementPlan): StatementCommit['rows'] {
  const skip: RowDecision = { action: 'skip' };
  const allRows = [...rows, ...importedRows.map((row) => ({ ...row, decision: skip }))];
  return sortBy(allRows, 'line').map(({ line, date, amount, description, decision }) => ({
    line,
    date,
    amount,
    description,
    decision,
  }));
}
