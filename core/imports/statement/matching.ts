import groupBy from 'lodash/groupBy';
import type { Account, Transaction } from '@/core/accounts/records';
import { DAY_MS } from '@/core/dates';

/** A bank books a purchase or a transfer up to this many days after it happened. */
const MAX_MATCH_DISTANCE_DAYS = 5;

interface DatedAmount {
  date: string;
  amount: number;
}

/** True if `transaction` can be the same event as a statement row of its own account. */
export function canBeMatched({ purpose }: Transaction): boolean {
  return purpose !== 'adjustment';
}

/** True if `transaction` can become the other leg of a transfer. */
export function canBePaired({ purpose, transferPairId }: Transaction): boolean {
  return purpose === 'ordinary' || purpose === 'refund' || (purpose === 'transfer' && transferPairId === null);
}

/** A statement gives the amount of one leg only, so the other account must have the same currency. */
export function canTransferBetween(account: Account, other: Account): boolean {
  return other.id !== account.id && other.currency === account.currency;
}

const toDayNumber = (date: string): number => Date.parse(date) / DAY_MS;

/**
 * Assigns to each row at most one of `candidates` for which `getRowAmount` gives the row's amount, nearest dates
 * first. No candidate is assigned twice.
 */
export function assignNearest<Row extends DatedAmount, Candidate extends { date: string }>(
  rows: readonly Row[],
  candidates: readonly Candidate[],
  getRowAmount: (candidate: Candidate) => number,
  maxDistanceDays = MAX_MATCH_DISTANCE_DAYS
): Map<Row, Candidate> {
  const rowAmounts = new Set(rows.map(({ amount }) => amount));
  const openCandidates = candidates.filter((candidate) => rowAmounts.has(getRowAmount(candidate)));
  const candidatesByKey = groupBy(
    openCandidates,
    (candidate) => `${getRowAmount(candidate)}:${toDayNumber(candidate.date)}`
  );
  const candidateAmounts = new Set(openCandidates.map(getRowAmount));
  const openRows = rows
    .filter(({ amount }) => candidateAmounts.has(amount))
    .map((row) => ({ row, day: toDayNumber(row.date) }));

  const assignments = new Map<Row, Candidate>();
  for (let distance = 0; distance <= maxDistanceDays; distance++) {
    for (const { row, day } of openRows) {
      if (assignments.has(row)) continue;
      const candidate =
        candidatesByKey[`${row.amount}:${day - distance}`]?.pop() ??
        candidatesByKey[`${row.amount}:${day + distance}`]?.pop();
      if (candidate) assignments.set(row, candidate);
    }
  }
  return assignments;
}
