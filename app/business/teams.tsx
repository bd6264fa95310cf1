import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamList } from '@/src/components/business/TeamList';
import { NewTeamSheet } from '@/src/components/business/TeamSheet';
import { JoinLinkRow } from '@/src/components/groups/TeamLinkRows';
import { FloatingButton, RowGroup, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useBusinessTeams } from '@/src/hooks/useBusiness';

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation('business');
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
          <JoinLinkRow />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
