import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Frequency } from '@/core/recurrences/records';
import { getFirstDateAfter, listDueDates } from '@/core/recurrences/schedule';
import { useFormField, type FormFieldProps } from '@/src/components/form';
import { Icon, Inline, Notice, pickOption, Text, Touchable } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useToday';
import { listFrequencyOptions } from './frequencyOptions';

function countDueDates(frequency: Frequency, anchorDate: string, today: string): number {
  const schedule = { frequency, anchorDate };
  return listDueDates({ ...schedule, nextDate: getFirstDateAfter(schedule, anchorDate) }, today).length;
}

/** A row that picks how often a new entry, dated `firstDate`, repeats. Null means never. */
export function FormRepeatField<Values extends FieldValues>({
  firstDate,
  ...props
}: FormFieldProps<Values, Frequency | null> & { firstDate: string }): ReactNode {
  const { t } = useTranslation(['recurrences', 'common']);
  const { value, setValue } = useFormField<Values, Frequency | null>(props);
  const valueLabel = value ? t(`frequencies.${value}`) : t('never');
  const today = useToday();
  const dueCount = value ? countDueDates(value, firstDate, today) : 0;

  async function pickFrequency(): Promise<void> {
    const options = [{ value: null, label: t('never') }, ...listFrequencyOptions()];
    const frequency = await pickOption<Frequency | null>({ title: t('repeat'), options, value });
    if (frequency !== undefined) setValue(frequency);
  }

  return (
    <>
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
      {dueCount > 0 && <Notice message={t('dueAlready', { count: dueCount })} />}
    </>
  );
}
