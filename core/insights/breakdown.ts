import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import type { Category } from '@/core/categories/records';
import type { RecordView } from '@/core/records/memoryDatabase';
import type { Totals } from '@/core/records/projections';

/** Stands for a null `categoryId` in totals and links. */
export const NO_CATEGORY_ID = 'none';

export interface CategoryTotal {
  /** See `getCategoryKey`. */
  key: string;
  /** The first of the merged categories. Undefined for entries without one. */
  category: Category | undefined;
  amount: number;
}

/** One month's amounts in one currency. */
export interface Breakdown {
  month: string;
  total: number;
  /** Largest first. An amount is negative if refunds exceed expenses. */
  categories: CategoryTotal[];
}

export interface CategoryChange extends CategoryTotal {
  previousAmount: number;
}

/** Categories with the same key, such as the user's Groceries and a group's, count as one. */
export function getCategoryKey(category: Category | undefined): string {
  return category?.name.toLowerCase() ?? '';
}

/** Merges `sources`, which are keyed by category id and share a currency. */
export function createBreakdown(view: RecordView<'category'>, sources: readonly Totals[], month: string): Breakdown {
  const amounts = sources
    .flatMap((source) => Array.from(source))
    .map(([categoryId, amount]) => ({ category: view.get('category', categoryId), amount }));
  const categories = Object.entries(groupBy(amounts, ({ category }) => getCategoryKey(category)))
    .map(([key, merged]) => ({ key, category: merged[0]?.category, amount: sumBy(merged, 'amount') }))
    .filter(({ amount }) => amount !== 0);
  return {
    month,
    total: sumBy(categories, 'amount'),
    categories: orderBy(categories, ['amount', 'key'], ['desc', 'asc']),
  };
}

function getCategoryAmount({ categories }: Breakdown, key: string): number {
  return categories.find((total) => total.key === key)?.amount ?? 0;
}

/** Returns the category whose amount moved most, up or down. Undefined if none moved or `previous` is empty. */
export function findTopChange(current: Breakdown, previous: Breakdown): CategoryChange | undefined {
  if (previous.categories.length === 0) return undefined;
  const changes = unionBy(current.categories, previous.categories, 'key')
    .map(({ key, category }) => ({
      key,
      category,
      amount: getCategoryAmount(current, key),
      previousAmount: getCategoryAmount(previous, key),
    }))
    .filter(({ amount, previousAmount }) => amount !== previousAmount);
  return maxBy(changes, ({ amount, previousAmount }) => Math.abs(amount - previousAmount));
}
