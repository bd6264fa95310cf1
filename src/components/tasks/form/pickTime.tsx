import dayjs from 'dayjs';
import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldFrame, Inline, Sheet, Stack, Text, Touchable, useOverlay } from '@/src/components/ui';
import { promptForValue } from '@/src/components/ui/overlay';
import { REMINDER_MINUTE_STEP } from '@/src/constants/tasks.config';
import { SPACE } from '@/src/constants/theme';
import { formatTimestamp } from '@/src/utils/format';

const HOURS = range(24);
const MINUTES = range(0, 60, REMINDER_MINUTE_STEP);
const GRID_COLUMN_COUNT = 6;

interface NumberGridProps {
  label: string;
  options: readonly number[];
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactNode {
  return (
    <FieldFrame label={label}>
      <Inline role="radiogroup" aria-label={label} wraps>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={{ width: `${Math.floor(100 / GRID_COLUMN_COUNT)}%`, flexGrow: 1, padding: SPACE.xxs }}
          >
            <Stack paddingY="md" radius="control" background={option === value ? 'primary' : 'inset'}>
              <Text variant="strong" align="center" color={option === value ? 'onPrimary' : 'text'}>
                {String(option).padStart(2, '0')}
              </Text>
            </Stack>
          </Touchable>
        ))}
      </Inline>
    </FieldFrame>
  );
}

interface TimePrompt {
  title: string;
  /** Epoch milliseconds. The result is on the same local date. */
  initialTime: number;
}

function TimeSheet({ title, initialTime, onPick }: TimePrompt & { onPick: (time: number) => void }): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { close } = useOverlay();
  const [time, setTime] = useState(() => dayjs(initialTime));

  function confirmTime(): void {
    onPick(time.valueOf());
    close();
  }

  return (
    <Sheet title={title} action={<Button label={t('common:done')} onPress={confirmTime} />}>
      <Text variant="headline" align="center" aria-live="polite">
        {formatTimestamp(time.valueOf())}
      </Text>
      <NumberGrid
        label={t('form.hour')}
        options={HOURS}
        value={time.hour()}
        onChange={(hour) => setTime(time.hour(hour))}
      />
      <NumberGrid
        label={t('form.minute')}
        options={MINUTES}
        value={time.minute()}
        onChange={(minute) => setTime(time.minute(minute))}
      />
    </Sheet>
  );
}

/** Lets the user pick a time of day. Resolves to epoch milliseconds, or to undefined if the sheet is dismissed. */
export function pickTime(prompt: TimePrompt): Promise<number | undefined> {
  return promptForValue<number>((onPick) => <TimeSheet {...prompt} onPick={onPick} />);
}
