import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths } from '@/core/dates';
import { formatMonth } from '@/src/utils/format';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';

export function MonthPicker({ month, onChange }: { month: string; onChange: (month: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline>
      <IconButton icon="chevron-back" label={t('previousMonth')} onPress={() => onChange(addMonths(month, -1))} />
      <Text aria-live="polite" variant="heading" align="center" grows>
        {formatMonth(month)}
      </Text>
      <IconButton icon="chevron-forward" label={t('nextMonth')} onPress={() => onChange(addMonths(month, 1))} />
    </Inline>
  );
}
