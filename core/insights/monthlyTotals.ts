import { getMonth } from '@/core/dates';
import { addToTotals, type Accumulator, type Totals } from '@/core/records/projections';

/** `series` names what is summed, such as spending, and `sourceId` is an account, a group or a member. */
export type AddAmount<Series> = (series: Series, sourceId: string, date: string, key: string, amount: number) => void;
export type GetMonthTotals<Series> = (series: Series, sourceId: string, month: string) => Totals;

const NO_TOTALS: Totals = new Map();

function getOrCreateMap<Value>(maps: Map<string, Map<string, Value>>, key: string): Map<string, Value> {
  let map = maps.get(key);
  if (!map) {
    map = new Map();
    maps.set(key, map);
  }
  return map;
}

function mapValues<Value, Result>(
  map: ReadonlyMap<string, Value>,
  convert: (value: Value) => Result
): Map<string, Result> {
  const result = new Map<string, Result>();
  map.forEach((value, key) => result.set(key, convert(value)));
  return result;
}

/**
 * Sums what `contribute` reports by series, source, month and key, in one pass over `records`. Nested maps are several
 * times faster than the composite keys that `defineTotals` would need.
 */
export function accumulateByMonth<Value, Series extends string>(
  records: readonly Value[],
  contribute: (record: Value, addAmount: AddAmount<Series>) => void
): Accumulator<Value, GetMonthTotals<Series>> {
  const totals = new Map<string, Map<string, Map<string, Map<string, number>>>>();
  const addAmount: AddAmount<Series> = (series, sourceId, date, key, amount) => {
    const totalsByMonth = getOrCreateMap(getOrCreateMap(totals, series), sourceId);
    addToTotals(getOrCreateMap(totalsByMonth, getMonth(date)), key, amount);
  };
  const subtractAmount: AddAmount<Series> = (series, sourceId, date, key, amount) =>
    addAmount(series, sourceId, date, key, -amount);
  records.forEach((record) => contribute(record, addAmount));

  return {
    add: (record) => contribute(record, addAmount),
    remove: (record) => contribute(record, subtractAmount),
    createSnapshot() {
      const copy = mapValues(totals, (bySource) =>
        mapValues(bySource, (byMonth) => mapValues(byMonth, (byKey) => new Map(byKey)))
      );
      return (series, sourceId, month) => copy.get(series)?.get(sourceId)?.get(month) ?? NO_TOTALS;
    },
  };
}
