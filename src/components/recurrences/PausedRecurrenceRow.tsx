import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recurrence } from '@/core/recurrences/records';
import { ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useTemplateSummary } from './useTemplateSummary';

/** A dashboard row that opens the list in which `recurrence` can be resumed. */
export function PausedRecurrenceRow({ recurrence }: { recurrence: Recurrence }): ReactNode {
  const { t } = useTranslation('recurrences');
  const { openScreen } = useAppNavigation();
  const { title } = useTemplateSummary(recurrence);
  const { teamId } = recurrence;
  return (
    <ListRow
      icon="repeat-outline"
      tone="warning"
      title={title}
      subtitle={t('repeatPaused')}
      hasChevron
      onPress={() => openScreen('Recurrences', teamId ? { teamId } : undefined)}
    />
  );
}
