import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecurrenceCard } from '@/src/components/recurrences/RecurrenceCard';
import { RecurrenceEmptyState } from '@/src/components/recurrences/RecurrenceEmptyState';
import { MissingRecordScreen, Screen, ScreenScroll } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useRecurrences } from '@/src/hooks/useRecurrences';
import { useTeam } from '@/src/hooks/useTeam';

export function RecurrencesScreen({ route }: ScreenProps<'Recurrences'>): ReactNode {
  const { t } = useTranslation('recurrences');
  const teamId = route.params?.teamId;
  const group = useTeam(teamId);
  const recurrences = useRecurrences(teamId);
  if (teamId && !group) return <MissingRecordScreen title={t('groupTitle')} />;
  return (
    <Screen title={t(group ? 'groupTitle' : 'title')} subtitle={group?.team.name}>
      <ScreenScroll>
        {recurrences.map((recurrence) => (
          <RecurrenceCard key={recurrence.id} recurrence={recurrence} />
        ))}
        {recurrences.length === 0 && <RecurrenceEmptyState group={group} />}
      </ScreenScroll>
    </Screen>
  );
}
