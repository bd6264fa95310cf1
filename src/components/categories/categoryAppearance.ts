import { t } from 'i18next';
import { categoryIconSchema, type Category, type CategoryIcon } from '@/core/categories/records';
import type { IconName, Option } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';

const CATEGORY_TONES: readonly Tone[] = ['positive', 'warning', 'negative', 'primary'];

/** The `icon` and `tone` props of a row in `category`. */
export function getCategoryAppearance(category: { icon: CategoryIcon } | undefined): { icon: IconName; tone: Tone } {
  if (!category) return { icon: 'receipt-outline', tone: 'primary' };
  const tone = CATEGORY_TONES[categoryIconSchema.options.indexOf(category.icon) % CATEGORY_TONES.length] ?? 'primary';
  return { icon: `${category.icon}-outline`, tone };
}

/** Options for a picker or filter, ending with "No category". */
export function toCategoryOptions(categories: readonly Category[]): Option<string | null>[] {
  return [
    ...categories.map((category) => ({ value: category.id, label: category.name, ...getCategoryAppearance(category) })),
    { value: null, label: t('categories:uncategorized'), ...getCategoryAppearance(undefined) },
  ];
}
