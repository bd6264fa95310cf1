import type { Category } from '@/core/categories/records';

/** A group's category and a personal one correspond if their names are equal, ignoring case. */
export function findCategoryByName(categories: readonly Category[], name: string | undefined): Category | undefined {
  return categories.find(
    (category) =>
      category.kind === 'expense' && !category.archived && category.name.toLowerCase() === name?.toLowerCase()
  );
}
