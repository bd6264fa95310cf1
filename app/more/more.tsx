import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APPROVALS_ICON, REPORTS_ICON } from '@/src/components/business/businessAppearance';
import { TEAM_ICONS } from '@/src/components/groups/groupAppearance';
import { Avatar, ListRow, RowGroup, Screen, ScreenScroll } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useWaitingApprovals } from '@/src/hooks/useApprovals';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['business', 'settings', 'common']);
  const { openScreen } = useAppNavigation();
  const { name, email } = useCurrentUser();
  const approvalCount = useWaitingApprovals().length;
  return (
    <Screen isHero title={t('common:tabs.More')}>
      <ScreenScroll>
        <RowGroup>
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={email}
            hasChevron
            onPress={() => openScreen('Settings')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={TEAM_ICONS.business}
            title={t('teams.title')}
            subtitle={t('teams.description')}
            hasChevron
            onPress={() => openScreen('Teams')}
          />
          <ListRow
            icon={APPROVALS_ICON}
            tone="warning"
            title={t('approvals.title')}
            subtitle={t(approvalCount > 0 ? 'approvals.waitingForYou' : 'approvals.description')}
            value={approvalCount > 0 ? String(approvalCount) : undefined}
            valueColor="warning"
            hasChevron
            onPress={() => openScreen('Approvals')}
          />
          <ListRow
            icon={REPORTS_ICON}
            tone="positive"
            title={t('reports.title')}
            subtitle={t('reports.description')}
            hasChevron
            onPress={() => openScreen('Reports')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="notifications-outline"
            tone="neutral"
            title={t('more.notifications')}
            hasChevron
            onPress={() => openScreen('Notifications')}
          />
          <ListRow
            icon="settings-outline"
            tone="neutral"
            title={t('settings:title')}
            hasChevron
            onPress={() => openScreen('Settings')}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
