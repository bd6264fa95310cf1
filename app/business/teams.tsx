import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamList } from '@/src/components/business/TeamList';
import { NewTeamSheet } from '@/src/components/business/TeamSheet';
import { FloatingButton, ListRow, RowGroup, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation(['business', 'groups']);
  const { openScreen } = useAppNavigation();
  return (
    <Screen
      title={t('teams.title')}
      floatingAction={<FloatingButton label={t('teams.new')} onPress={() => showOverlay(<NewTeamSheet />)} />}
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
