import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamList } from '@/src/components/business/TeamList';
import { NewTeamSheet } from '@/src/components/business/TeamSheet';
import { FloatingButton, ListRow, RowGroup, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBusinessTeams } from '@/src/hooks/useBusiness';

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation(['business', 'groups']);
  const { openScreen } = useAppNavigation();
  const hasTeams = useBusinessTeams().length > 0;
  return (
    <Screen
      title={t('teams.title')}
      floatingAction={
        hasTeams && <FloatingButton label={t('teams.new')} onPress={() => showOverlay(<NewTeamSheet />)} />
      }
    >
      <ScreenScroll>
        <TeamList />
        <RowGroup>
          <ListRow
            icon="key-outline"
            tone="neutral"
            title={t('groups:join.title')}
            subtitle={t('groups:join.description')}
            hasChevron
            onPress={() => openScreen('Join')}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
