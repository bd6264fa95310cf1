import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import { BudgetSummary } from '@/src/components/business/BudgetSummary';
import { AddBusinessExpenseButton, BusinessExpenseList } from '@/src/components/business/BusinessExpenseList';
import { TeamOverview } from '@/src/components/business/TeamOverview';
import { EditTeamSheet } from '@/src/components/business/TeamSheet';
import { describeTeam } from '@/src/components/groups/groupAppearance';
import { Card, MissingRecordScreen, Screen, SegmentedControl, showOverlay } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useTeam } from '@/src/hooks/useTeam';

const TEAM_TABS = ['overview', 'expenses'] as const;

export function TeamScreen({ route: { params } }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation('business');
  const navigation = useNavigation<{ setParams(params: { tab: (typeof TEAM_TABS)[number] }): void }>();
  const details = useTeam(params.teamId);
  if (!details || !isCurrentMember(details.actor)) return <MissingRecordScreen title={t('teams.team')} />;

  const { team, canEdit, canManage } = details;
  const tab = params.tab === 'expenses' ? 'expenses' : 'overview';
  return (
    <Screen
      isHero
      title={team.name}
      subtitle={describeTeam(details)}
      actions={[
        canManage && {
          icon: 'create-outline',
          label: t('teams.edit'),
          onPress: () => showOverlay(<EditTeamSheet team={team} />),
        },
      ]}
      tabs={
        <SegmentedControl
          isOnGradient
          label={team.name}
          options={TEAM_TABS.map((value) => ({ value, label: t(`teams.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      }
      floatingAction={canEdit && <AddBusinessExpenseButton details={details} />}
    >
      {tab === 'overview' ? (
        <TeamOverview details={details} />
      ) : (
        <BusinessExpenseList
          details={details}
          header={
            <Card>
              <BudgetSummary team={team} />
            </Card>
          }
        />
      )}
    </Screen>
  );
}
