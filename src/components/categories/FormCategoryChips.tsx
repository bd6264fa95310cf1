import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { CategoryKind } from '@/core/categories/records';
import { useFormField, type FormFieldProps } from '@/src/components/form';
import { Chip, ChipRow, pickOption, showOverlay } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { getCategoryAppearance, toCategoryOptions } from './categoryAppearance';
import { CategorySheet } from './CategorySheet';

/** In a narrower window, a third chip would push "More" out of view. */
const MIN_WIDTH_FOR_THREE_CHIPS = 375;
const NEW_CATEGORY = 'new';

interface CategoryChipsProps {
  /** Null for the user's own categories. */
  teamId: string | null;
  kind?: CategoryKind;
}

/** Chips for the selected and the first categories, and "More" for the rest and for creating one. */
export function FormCategoryChips<Values extends FieldValues>({
  control,
  name,
  teamId,
  kind = 'expense',
}: FormFieldProps<Values, string | null> & CategoryChipsProps): ReactNode {
  const { t } = useTranslation(['categories', 'common']);
  const { value, setValue } = useFormField<Values, string | null>({ control, name });
  const categories = useCategoryList(teamId, kind).filter(({ id, archived }) => !archived || id === value);
  const { width, fontScale } = useWindowDimensions();
  const chipCount = width / fontScale < MIN_WIDTH_FOR_THREE_CHIPS ? 2 : 3;
  const selectedFromMore = categories.slice(chipCount).filter(({ id }) => id === value);

  async function pickCategory(): Promise<void> {
    const picked = await pickOption({
      title: t('common:category'),
      value,
      options: [
        ...toCategoryOptions(categories),
        { value: NEW_CATEGORY, label: t('newCategory'), icon: 'add', tone: 'neutral' },
      ],
    });
    if (picked === NEW_CATEGORY) await showOverlay(<CategorySheet teamId={teamId} kind={kind} onCreate={setValue} />);
    else if (picked !== undefined) setValue(picked);
  }

  return (
    <ChipRow>
      {[...selectedFromMore, ...categories].slice(0, chipCount).map((category) => (
        <Chip
          key={category.id}
          role="checkbox"
          label={category.name}
          icon={getCategoryAppearance(category).icon}
          isSelected={category.id === value}
          onPress={() => setValue(category.id === value ? null : category.id)}
        />
      ))}
      <Chip label={t('common:more')} onPress={pickCategory} />
    </ChipRow>
  );
}
