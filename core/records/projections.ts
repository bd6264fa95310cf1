import type { IndexOf, RecordOf, RecordType } from './registry';

export interface Accumulator<Value, Result> {
  add(record: Value): void;
  remove(record: Value): void;
  /** Returns an immutable copy of the current state. */
  createSnapshot(): Result;
}

/**
 * A value derived from all records of `type` that share one value of `field`. It is computed on first use and then
 * updated per changed record, so an edit never rescans the history. Define projections at module level.
 */
export interface Projection<Type extends RecordType, Result> {
  type: Type;
  field: IndexOf<Type>;
  createAccumulator(records: readonly RecordOf<Type>[]): Accumulator<RecordOf<Type>, Result>;
}

export type Totals = ReadonlyMap<string, number>;
export type AddToTotal = (key: string, amount: number) => void;

export function addToTotals(totals: Map<string, number>, key: string, amount: number): void {
  const total = (totals.get(key) ?? 0) + amount;
  if (total === 0) totals.delete(key);
  else totals.set(key, total);
}

/** Sums the amounts that `contribute` reports per key. A key whose total is zero is absent. */
export function defineTotals<Type extends RecordType>(
  type: Type,
  field: IndexOf<Type>,
  contribute: (record: RecordOf<Type>, addToTotal: AddToTotal) => void
): Projection<Type, Totals> {
  return {
    type,
    field,
    createAccumulator(records) {
      const totals = new Map<string, number>();
      const addAmount: AddToTotal = (key, amount) => addToTotals(totals, key, amount);
      const subtractAmount: AddToTotal = (key, amount) => addToTotals(totals, key, -amount);
      for (const record of records) contribute(record, addAmount);
      return {
        add: (record) => contribute(record, addAmount),
        remove: (record) => contribute(record, subtractAmount),
        createSnapshot: () => new Map(totals),
      };
    },
  };
}

/** Returns the index of the first item that does not sort before `value`. */
export function findInsertionIndex<Value>(
  sorted: readonly Value[],
  value: Value,
  compare: (a: Value, b: Value) => number
): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const candidate = sorted[middle];
    if (candidate !== undefined && compare(candidate, value) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Compares by code unit, which orders dates and ids and is much faster than `localeCompare`. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Orders by date descending, then by creation descending. */
export function compareNewestFirst(
  a: { date: string; createdAt: number },
  b: { date: string; createdAt: number }
): number {
  return compareText(b.date, a.date) || b.createdAt - a.createdAt;
}

/** Keeps the records that pass `isIncluded` sorted by `compare`, with ties broken by id. */
export function defineSortedList<Type extends RecordType>(
  type: Type,
  field: IndexOf<Type>,
  compare: (a: RecordOf<Type>, b: RecordOf<Type>) => number,
  isIncluded: (record: RecordOf<Type>) => boolean = () => true
): Projection<Type, readonly RecordOf<Type>[]> {
  const compareWithId = (a: RecordOf<Type>, b: RecordOf<Type>): number => compare(a, b) || compareText(a.id, b.id);
  return {
    type,
    field,
    createAccumulator(records) {
      const sorted = records.filter(isIncluded).sort(compareWithId);
      return {
        add(record) {
          if (isIncluded(record)) sorted.splice(findInsertionIndex(sorted, record, compareWithId), 0, record);
        },
        remove(record) {
          if (isIncluded(record)) sorted.splice(findInsertionIndex(sorted, record, compareWithId), 1);
        },
        createSnapshot: () => sorted.slice(),
      };
    },
  };
}
