import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addToDate } from '@/core/dates';
import { scheduleInputSchema } from '@/core/recurrences/commands';
import type { Recurrence } from '@/core/recurrences/records';
import { changeSchedule, getFirstDateAfter } from '@/core/recurrences/schedule';
import { FormDateField, FormSegmentedField, FormSheet } from '@/src/components/form';
import { useRecurrenceEditor } from '@/src/hooks/useRecurrences';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { formatDate } from '@/src/utils/format';
import { listFrequencyOptions } from './frequencyOptions';

export function ScheduleSheet({ recurrence }: { recurrence: Recurrence }): ReactNode {
  const { t } = useTranslation('recurrences');
  const saveEdit = useRecurrenceEditor(recurrence);
  const form = useSchemaForm(scheduleInputSchema, { frequency: recurrence.frequency, nextDate: recurrence.nextDate });
  const [frequency, nextDate] = useWatch({ control: form.control, name: ['frequency', 'nextDate'] });

  const preview = changeSchedule(recurrence, { frequency, nextDate });
  const secondDate = getFirstDateAfter(preview, preview.nextDate);
  const thirdDate = getFirstDateAfter(preview, secondDate);

  return (
    <FormSheet title={t('schedule.title')} form={form} onSubmit={saveEdit}>
      <FormSegmentedField
        control={form.control}
        name="frequency"
        label={t('repeat')}
        options={listFrequencyOptions()}
      />
      <FormDateField
        control={form.control}
        name="nextDate"
        label={t('schedule.nextDate')}
        minDate={addToDate(recurrence.lastPostedDate, 1, 'day')}
        hint={t('schedule.laterDates', { secondDate: formatDate(secondDate), thirdDate: formatDate(thirdDate) })}
      />
    </FormSheet>
  );
}
