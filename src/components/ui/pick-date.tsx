import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { addToDate, toLocalDate } from '@/core/dates';
import { RADIUS, SIZE, TEXT_STYLES } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { useToday } from '@/src/hooks/useToday';
import { formatRelativeDate } from '@/src/utils/format';
import { getFirstWeekdayIndex } from '@/src/utils/locale';
import { Chip, ChipRow } from './chip';
import { Icon } from './icon';
import { promptForValue, useOverlay } from './overlay';
import { Sheet } from './sheet';

interface DatePrompt {
  title: string;
  value?: string | null;
  minDate?: string;
}

function DateSheet({ title, value, minDate, onPick }: DatePrompt & { onPick: (date: string) => void }): ReactNode {
  const { close } = useOverlay();
  const palette = usePalette();
  const today = useToday();
  const shortcutDates = [-1, 0, 1]
    .map((offset) => addToDate(today, offset, 'day'))
    .filter((date) => !minDate || date >= minDate);

  const label = { ...TEXT_STYLES.medium, color: palette.text };
  const heading = { ...TEXT_STYLES.heading, color: palette.text };
  const selected = { backgroundColor: palette.primary, borderRadius: RADIUS.control };
  const selectedLabel = { color: palette.onPrimary };
  const arrowButton = {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;

  function selectDate(date: string): void {
    onPick(date);
    close();
  }

  return (
    <Sheet title={title}>
      <ChipRow>
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date)}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
      </ChipRow>
      <DateTimePicker
        mode="single"
        date={value ?? undefined}
        minDate={minDate}
        firstDayOfWeek={getFirstWeekdayIndex()}
        onChange={({ date }) => selectDate(toLocalDate(dayjs(date).valueOf()))}
        components={{ IconPrev: <Icon name="chevron-back" />, IconNext: <Icon name="chevron-forward" /> }}
        styles={{
          day_label: label,
          month_label: label,
          year_label: label,
          month_selector_label: heading,
          year_selector_label: heading,
          weekday_label: { ...TEXT_STYLES.caption, color: palette.muted },
          disabled_label: { color: palette.muted, textDecorationLine: 'line-through' },
          today: { backgroundColor: palette.primaryTint, borderRadius: RADIUS.control },
          selected,
          selected_month: selected,
          selected_year: selected,
          selected_label: selectedLabel,
          selected_month_label: selectedLabel,
          selected_year_label: selectedLabel,
          button_prev: arrowButton,
          button_next: arrowButton,
        }}
      />
    </Sheet>
  );
}

/** Lets the user pick a calendar date. Resolves to undefined if the sheet is dismissed. */
export function pickDate(prompt: DatePrompt): Promise<string | undefined> {
  return promptForValue<string>((onPick) => <DateSheet {...prompt} onPick={onPick} />);
}
