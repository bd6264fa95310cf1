import lowerCase from 'lodash/lowerCase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { categoryIconSchema, type Category, type CategoryKind } from '@/core/categories/records';
import { FormSheet, FormSwitchField, FormTextField } from '@/src/components/form';
import { FieldFrame, IconTile, Inline, Touchable } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useCommand } from '@/src/hooks/useCommand';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { createCategoryFormSchema } from '@/src/validation/categories';

interface CategorySheetProps {
  teamId: string | null;
  kind: CategoryKind;
  /** The category to edit. If omitted, the sheet creates one. */
  category?: Category;
  onCreate?: (categoryId: string) => void;
}

export function CategorySheet({ teamId, kind, category, onCreate }: CategorySheetProps): ReactNode {
  const { t } = useTranslation(['categories', 'common']);
  const { runCommand } = useCommand();
  const otherCategories = useCategoryList(teamId, kind).filter(({ name }) => name !== category?.name);
  const form = useSchemaForm(createCategoryFormSchema(otherCategories), {
    name: category?.name ?? '',
    icon: category?.icon ?? 'pricetag',
    archived: category?.archived ?? false,
  });
  const selectedIcon = useWatch({ control: form.control, name: 'icon' });

  async function saveCategory(values: Pick<Category, 'name' | 'icon' | 'archived'>): Promise<void> {
    if (category) return runCommand('category.update', { id: category.id, ...pickChangedFields(category, values) });
    const id = createId();
    await runCommand('category.create', { id, teamId, kind, name: values.name, icon: values.icon });
    onCreate?.(id);
  }

  return (
    <FormSheet title={t(category ? 'editCategory' : 'newCategory')} form={form} onSubmit={saveCategory}>
      <FormTextField control={form.control} name="name" label={t('common:name')} autoFocus />
      <FieldFrame label={t('icon')}>
        <Inline role="radiogroup" gap="xs" wraps>
          {categoryIconSchema.options.map((icon) => (
            <Touchable
              key={icon}
              role="radio"
              aria-checked={icon === selectedIcon}
              aria-label={t('iconOption', { name: lowerCase(icon) })}
              onPress={() => form.setValue('icon', icon)}
            >
              <IconTile
                icon={icon === selectedIcon ? icon : `${icon}-outline`}
                tone={icon === selectedIcon ? 'primary' : 'neutral'}
              />
            </Touchable>
          ))}
        </Inline>
      </FieldFrame>
      {category && <FormSwitchField control={form.control} name="archived" label={t('hide')} hint={t('hideHint')} />}
    </FormSheet>
  );
}
