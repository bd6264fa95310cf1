import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Notice, RowGroup, ScreenScroll } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { BudgetSummary } from './BudgetSummary';
import { ProjectSection } from './ProjectSection';

export function TeamOverview({ details }: { details: TeamDetails }): ReactNode {
  const { t } = useTranslation(['business', 'groups', 'members', 'categories']);
  const { openScreen } = useAppNavigation();
  const { team, actor, canManage } = details;
  const teamId = team.id;
  return (
    <ScreenScroll>
      <Card>
        <BudgetSummary team={team} />
      </Card>
      {actor.role === 'viewer' && <Notice icon="eye-outline" message={t('groups:notices.viewer')} />}
      <ProjectSection details={details} />
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t('members:title')}
          subtitle={canManage ? t('teams.membersHint') : undefined}
          hasChevron
          onPress={() => openScreen('Members', { teamId })}
        />
        <ListRow
          icon="pricetags-outline"
          tone="positive"
          title={t('categories:title')}
          hasChevron
          onPress={() => openScreen('Categories', { teamId })}
        />
      </RowGroup>
    </ScreenScroll>
  );
}
