import { t } from 'i18next';
import { z } from 'zod';
import { categoryIconSchema, type Category } from '@/core/categories/records';
import { nameSchema } from '@/core/records/fields';

type CategoryFormValues = Pick<Category, 'name' | 'icon' | 'archived'>;

export function createCategoryFormSchema(
  otherCategories: readonly Category[]
): z.ZodType<CategoryFormValues, CategoryFormValues> {
  const isUnused = (name: string): boolean =>
    otherCategories.every((other) => other.name.toLowerCase() !== name.toLowerCase());
  return z.object({
    name: nameSchema.refine(isUnused, t('categories:duplicateName')),
    icon: categoryIconSchema,
    archived: z.boolean(),
  });
}
