import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupBalances } from '@/src/components/balances/GroupBalances';
import { GroupLedger } from '@/src/components/expenses/GroupLedger';
import { NewExpenseSheet } from '@/src/components/expenses/NewExpenseSheet';
import { describeTeam } from '@/src/components/groups/groupAppearance';
import { GroupInsights } from '@/src/components/insights/GroupInsights';
import { FloatingButton, MissingRecordScreen, Screen, SegmentedControl, showOverlay } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useTeam } from '@/src/hooks/useTeam';

const GROUP_TABS = ['expenses', 'balances', 'insights'] as const;
type GroupTab = (typeof GROUP_TABS)[number];

export function GroupScreen({ route: { params } }: ScreenProps<'Group'>): ReactNode {
  const { t } = useTranslation(['groups', 'expenses']);
  const { openScreen } = useAppNavigation();
  const navigation = useNavigation<{ setParams(params: { tab: GroupTab }): void }>();
  const { teamId } = params;
  const group = useTeam(teamId);
  if (!group) return <MissingRecordScreen title={t('group')} />;

  const tab = GROUP_TABS.find((name) => name === params.tab) ?? 'expenses';
  const selectTab = (name: GroupTab): void => navigation.setParams({ tab: name });
  return (
    <Screen
      isHero
      title={group.team.name}
      subtitle={describeTeam(group)}
      actions={[
        {
          icon: 'search-outline',
          label: t('expenses:search.title'),
          onPress: () => openScreen('ExpenseSearch', { teamId }),
        },
        {
          icon: 'settings-outline',
          label: t('settings.title'),
          onPress: () => openScreen('GroupSettings', { teamId }),
        },
      ]}
      tabs={
        <SegmentedControl
          isOnGradient
          label={group.team.name}
          options={GROUP_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
      }
      floatingAction={
        tab === 'expenses' &&
        group.canEdit && (
          <FloatingButton label={t('expenses:add')} onPress={() => showOverlay(<NewExpenseSheet group={group} />)} />
        )
      }
    >
      {tab === 'expenses' && <GroupLedger group={group} onSettleUp={() => selectTab('balances')} />}
      {tab === 'balances' && <GroupBalances group={group} />}
      {tab === 'insights' && <GroupInsights group={group} />}
    </Screen>
  );
}
