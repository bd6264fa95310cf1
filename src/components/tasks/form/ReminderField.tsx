import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS, toLocalDate } from '@/core/dates';
import { useFormField } from '@/src/components/form';
import { pickDate, SelectField } from '@/src/components/ui';
import { DEFAULT_REMINDER_TIME, REMINDER_MINUTE_STEP } from '@/src/constants/tasks.config';
import { formatTimestamp, getToday } from '@/src/utils/format';
import type { TaskFormValues } from '@/src/validation/tasks';
import { pickTime } from './pickTime';
import type { TaskFieldProps } from './taskFormTypes';

const STEP_MS = REMINDER_MINUTE_STEP * MINUTE_MS;

/** Returns the time of day of `remindAt`, or the default one, on `date`. If that has passed, returns the next step. */
function suggestTime(date: string, remindAt: number | null): number {
  const timeOfDay = remindAt === null ? DEFAULT_REMINDER_TIME : dayjs(remindAt).format('HH:mm');
  return Math.max(dayjs(`${date} ${timeOfDay}`).valueOf(), Math.ceil(Date.now() / STEP_MS) * STEP_MS);
}

export function ReminderField({ control }: TaskFieldProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const {
    value: remindAt,
    setValue,
    error,
  } = useFormField<TaskFormValues, number | null>({ control, name: 'remindAt' });
  const dueAt = useWatch({ control, name: 'dueAt' });

  async function pickReminder(): Promise<void> {
    const date = await pickDate({
      title: t('form.reminderDate'),
      value: remindAt === null ? dueAt : toLocalDate(remindAt),
      minDate: getToday(),
    });
    if (date === undefined) return;
    const time = await pickTime({ title: t('form.reminderTime'), initialTime: suggestTime(date, remindAt) });
    if (time !== undefined) setValue(time);
  }

  return (
    <SelectField
      label={t('fields.remindAt')}
      valueLabel={remindAt === null ? undefined : formatTimestamp(remindAt)}
      placeholder={t('common:none')}
      error={error}
      onPress={pickReminder}
      onClear={() => setValue(null)}
    />
  );
}
