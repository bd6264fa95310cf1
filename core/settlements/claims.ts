import sortBy from 'lodash/sortBy';
import { addToDate, isInDateRange } from '@/core/dates';
import type { Settlement } from './records';

const DUPLICATE_WINDOW_DAYS = 3;

/**
 * Maps each waiting claim that is probably a duplicate to the payment it duplicates: one that the receiver
 * recorded, with the same people and amount and a close date. Each payment matches at most one claim.
 */
export function findProbableDuplicates(settlements: readonly Settlement[]): Map<string, Settlement> {
  const matchedIds = new Set(settlements.map(({ mergedIntoId }) => mergedIntoId));
  const duplicates = new Map<string, Settlement>();
  for (const claim of sortBy(
    settlements.filter(({ status }) => status === 'claimed'),
    'createdAt',
    'id'
  )) {
    const window = {
      from: addToDate(claim.date, -DUPLICATE_WINDOW_DAYS, 'day'),
      to: addToDate(claim.date, DUPLICATE_WINDOW_DAYS, 'day'),
    };
    const candidates = settlements.filter(
      ({ id, status, createdBy, fromId, toId, amount, date, expenseId }) =>
        status === 'confirmed' &&
        createdBy === toId &&
        !matchedIds.has(id) &&
        fromId === claim.fromId &&
        toId === claim.toId &&
        amount === claim.amount &&
        isInDateRange(date, window) &&
        (expenseId === null || claim.expenseId === null || expenseId === claim.expenseId)
    );
    const [original] = sortBy(candidates, 'sequence');
    if (!original) continue;
    matchedIds.add(original.id);
    duplicates.set(claim.id, original);
  }
  return duplicates;
}

/** The claims that would move a balance if confirmed. Probable duplicates are left out. */
export function listWaitingClaims(settlements: readonly Settlement[]): Settlement[] {
  const duplicates = findProbableDuplicates(settlements);
  return settlements.filter(({ id, status }) => status === 'claimed' && !duplicates.has(id));
}
