import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoriesLinkRow, MembersLinkRow } from '@/src/components/groups/TeamLinkRows';
import { Card, Notice, RowGroup, ScreenScroll } from '@/src/components/ui';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { BudgetSummary } from './BudgetSummary';
import { ProjectSection } from './ProjectSection';

export function TeamOverview({ details }: { details: TeamDetails }): ReactNode {
  const { t } = useTranslation(['business', 'groups']);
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
        <MembersLinkRow teamId={teamId} subtitle={canManage ? t('teams.membersHint') : undefined} />
        <CategoriesLinkRow teamId={teamId} />
      </RowGroup>
    </ScreenScroll>
  );
}
