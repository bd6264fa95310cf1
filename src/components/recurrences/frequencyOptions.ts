import { t } from 'i18next';
import { frequencySchema, type Frequency } from '@/core/recurrences/records';

export function listFrequencyOptions(): { value: Frequency; label: string }[] {
  return frequencySchema.options.map((value) => ({ value, label: t(`recurrences:frequencies.${value}`) }));
}
