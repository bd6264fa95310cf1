import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Frequency } from '@/core/recurrences/records';
import { useFormField, type FormFieldProps } from '@/src/components/form';
import { Icon, Inline, pickOption, Text, Touchable } from '@/src/components/ui';
import { listFrequencyOptions } from './frequencyOptions';

/** A row that picks how often a new entry repeats. Null means never. */
export function FormRepeatField<Values extends FieldValues>(
  props: FormFieldProps<Values, Frequency | null>
): ReactNode {
  const { t } = useTranslation(['recurrences', 'common']);
  const { value, setValue } = useFormField<Values, Frequency | null>(props);
  const valueLabel = value ? t(`frequencies.${value}`) : t('never');

  async function pickFrequency(): Promise<void> {
    const options = [{ value: null, label: t('never') }, ...listFrequencyOptions()];
    const frequency = await pickOption<Frequency | null>({ title: t('repeat'), options, value });
    if (frequency !== undefined) setValue(frequency);
  }

  return (
    <Touchable
      aria-label={t('common:labelledValue', { label: t('repeat'), value: valueLabel })}
      onPress={pickFrequency}
    >
      <Inline gap="md">
        <Icon name="repeat-outline" />
        <Text variant="medium" grows>
          {t('repeat')}
        </Text>
        <Text variant={value ? 'strong' : 'body'} color={value ? 'primary' : 'muted'}>
          {valueLabel}
        </Text>
        <Icon name="chevron-forward" size="mediumIcon" color="muted" />
      </Inline>
    </Touchable>
  );
}
