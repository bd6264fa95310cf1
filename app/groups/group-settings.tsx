import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasRole } from '@/core/teams/access';
import { getCurrentDefaultSplit } from '@/core/teams/defaultSplit';
import { TEAM_ICONS } from '@/src/components/groups/groupAppearance';
import { DefaultSplitSheet, EditGroupSheet } from '@/src/components/groups/GroupSettingsSheets';
import { CategoriesLinkRow, MembersLinkRow } from '@/src/components/groups/TeamLinkRows';
import {
  confirmAction,
  ListRow,
  MissingRecordScreen,
  RowGroup,
  Screen,
  ScreenScroll,
  showOverlay,
} from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useBalances } from '@/src/hooks/useBalances';
import { useCommand } from '@/src/hooks/useCommand';
import { useGroupExport } from '@/src/hooks/useExports';
import { useTeam } from '@/src/hooks/useTeam';
import { joinDetails } from '@/src/utils/format';

export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>): ReactNode {
  const { t } = useTranslation(['groups', 'expenses', 'recurrences', 'exports']);
  const { openScreen } = useAppNavigation();
  const { tryCommand } = useCommand();
  const { teamId } = route.params;
  const group = useTeam(teamId);
  const exportGroup = useGroupExport(teamId);
  const hasOpenBalances = Array.from(useBalances(teamId).values()).some((balance) => balance !== 0);
  if (!group) return <MissingRecordScreen title={t('settings.title')} />;

  function confirmArchiving(): Promise<boolean> {
    return confirmAction({
      title: t('settings.archiveTitle'),
      message: t('settings.archiveMessage'),
      confirmLabel: t('settings.archive'),
    });
  }

  async function archiveGroup(): Promise<void> {
    if (hasOpenBalances && !(await confirmArchiving())) return;
    await tryCommand('team.update', { id: teamId, archived: true });
  }

  const restoreGroup = (): Promise<boolean> => tryCommand('team.update', { id: teamId, archived: false });
  const { team, actor, currentMembers, canManage } = group;
  const { archived } = team;
  const defaultSplit = getCurrentDefaultSplit(group);
  return (
    <Screen title={t('settings.title')}>
      <ScreenScroll>
        <RowGroup>
          <ListRow
            icon={TEAM_ICONS[team.kind]}
            title={team.name}
            subtitle={joinDetails(t(`kinds.${team.kind}`), team.currency)}
            hasChevron={canManage}
            onPress={canManage ? () => showOverlay(<EditGroupSheet group={group} />) : undefined}
          />
          <MembersLinkRow teamId={teamId} subtitle={t('memberCount', { count: currentMembers.length })} />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="pie-chart-outline"
            tone="positive"
            title={t('settings.defaultSplit')}
            subtitle={
              defaultSplit
                ? joinDetails(
                    t(`expenses:form.splitModes.${defaultSplit.splitMode}`),
                    t('memberCount', { count: defaultSplit.participants.length })
                  )
                : t('settings.everyoneEqually')
            }
            hasChevron={canManage}
            onPress={canManage ? () => showOverlay(<DefaultSplitSheet group={group} />) : undefined}
          />
          <CategoriesLinkRow teamId={teamId} />
          <ListRow
            icon="repeat-outline"
            tone="positive"
            title={t('recurrences:groupTitle')}
            hasChevron
            onPress={() => openScreen('Recurrences', { teamId })}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="share-outline"
            tone="neutral"
            title={t('exports:group.title')}
            subtitle={t('exports:group.description')}
            onPress={exportGroup}
          />
          <ListRow
            icon="trash-outline"
            tone="neutral"
            title={t('settings.deletedExpenses')}
            hasChevron
            onPress={() => openScreen('ExpenseSearch', { teamId, status: 'deleted' })}
          />
          {hasRole(actor, 'manager') && (
            <ListRow
              icon="archive-outline"
              tone="neutral"
              title={t(archived ? 'settings.restore' : 'settings.archive')}
              subtitle={t(archived ? 'notices.archived' : 'settings.archiveHint')}
              onPress={archived ? restoreGroup : archiveGroup}
            />
          )}
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
