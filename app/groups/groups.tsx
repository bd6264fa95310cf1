import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupList } from '@/src/components/groups/GroupList';
import { NewGroupSheet } from '@/src/components/groups/NewGroupSheet';
import { JoinLinkRow } from '@/src/components/groups/TeamLinkRows';
import { ReceivedInviteRow } from '@/src/components/members/ReceivedInviteRow';
import { FloatingButton, ListRow, RowGroup, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useReceivedInvites } from '@/src/hooks/useReceivedInvites';
import { useTeams } from '@/src/hooks/useTeam';

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation(['groups', 'imports']);
  const { openScreen } = useAppNavigation();
  const invites = useReceivedInvites();
  const hasGroups = useTeams('group').length > 0;
  return (
    <Screen
      isHero
      title={t('title')}
      floatingAction={
        hasGroups && <FloatingButton label={t('newGroup')} onPress={() => showOverlay(<NewGroupSheet />)} />
      }
    >
      <ScreenScroll>
        <GroupList />
        <RowGroup>
          {invites.map((invite) => (
            <ReceivedInviteRow key={invite.memberId} invite={invite} />
          ))}
          <JoinLinkRow />
          <ListRow
            icon="download-outline"
            tone="neutral"
            title={t('imports:splitwise.title')}
            subtitle={t('imports:splitwise.description')}
            hasChevron
            onPress={() => openScreen('SplitwiseImport')}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
