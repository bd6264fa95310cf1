import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewRecurrenceSheet } from '@/src/components/recurrences/NewRecurrenceSheet';
import { RecurrenceCard } from '@/src/components/recurrences/RecurrenceCard';
import {
  EmptyState,
  FloatingButton,
  MissingRecordScreen,
  Screen,
  ScreenScroll,
  showOverlay,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useRecurrences } from '@/src/hooks/useRecurrences';
import { useTeam } from '@/src/hooks/useTeam';

export function RecurrencesScreen({ route }: ScreenProps<'Recurrences'>): ReactNode {
  const { t } = useTranslation('recurrences');
  const teamId = route.params?.teamId;
  const group = useTeam(teamId);
  const recurrences = useRecurrences(teamId);
  const scope = teamId ? 'group' : 'personal';
  if (teamId && !group) return <MissingRecordScreen title={t('groupTitle')} />;

  const canCreate = group?.canEdit ?? true;
  const isEmpty = recurrences.length === 0;
  const showNewSheet = (): Promise<void> => showOverlay(<NewRecurrenceSheet group={group} />);
  return (
    <Screen
      title={t(`${scope}Title`)}
      subtitle={group?.team.name}
      floatingAction={canCreate && !isEmpty && <FloatingButton label={t('add')} onPress={showNewSheet} />}
    >
      <ScreenScroll>
        {recurrences.map((recurrence) => (
          <RecurrenceCard key={recurrence.id} recurrence={recurrence} />
        ))}
        {isEmpty && (
          <EmptyState
            icon="repeat-outline"
            title={t('emptyTitle')}
            message={t(`${scope}.emptyMessage`)}
            action={canCreate ? { label: t(`${scope}.createFirst`), onPress: showNewSheet } : undefined}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
