import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '@/src/components/accounts/AccountRow';
import { AccountSheet } from '@/src/components/accounts/AccountSheet';
import { GoalRow } from '@/src/components/goals/GoalRow';
import { GoalSheet } from '@/src/components/goals/GoalSheet';
import { PendingDeletionNotice } from '@/src/components/settings/PendingDeletionNotice';
import { LinkButton, ListRow, RowGroup, ScreenScroll, Section, showOverlay, type IconName } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useGoals } from '@/src/hooks/useGoals';
import { MonthSummaryCard } from './MonthSummaryCard';
import { PendingActions } from './PendingActions';
import { QuickActions } from './QuickActions';

const MAX_ACCOUNT_COUNT = 6;
const MAX_GOAL_COUNT = 3;

interface PreviewSectionProps {
  subject: 'accounts' | 'goals';
  icon: IconName;
  rows: ReactNode[];
  onSeeAll: () => void;
  onCreate: () => unknown;
}

function PreviewSection({ subject, icon, rows, onSeeAll, onCreate }: PreviewSectionProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const hasRows = rows.length > 0;
  return (
    <Section
      title={t(`${subject}.title`)}
      trailing={
        hasRows && (
          <LinkButton label={t('common:seeAll')} accessibilityLabel={t(`${subject}.seeAll`)} onPress={onSeeAll} />
        )
      }
    >
      <RowGroup>
        {hasRows ? (
          rows
        ) : (
          <ListRow
            icon={icon}
            title={t(`${subject}.createFirst`)}
            subtitle={t(`${subject}.hint`)}
            hasChevron
            onPress={onCreate}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function PersonalDashboard(): ReactNode {
  const { openScreen, openTab } = useAppNavigation();
  const accounts = useSelectableAccounts().slice(0, MAX_ACCOUNT_COUNT);
  const goals = useGoals().slice(0, MAX_GOAL_COUNT);
  return (
    <ScreenScroll>
      <MonthSummaryCard />
      <PendingDeletionNotice />
      <QuickActions />
      <PendingActions />
      <PreviewSection
        subject="accounts"
        icon="wallet-outline"
        rows={accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
        onSeeAll={() => openTab('Finance')}
        onCreate={() => showOverlay(<AccountSheet />)}
      />
      <PreviewSection
        subject="goals"
        icon="flag-outline"
        rows={goals.map((goal) => (
          <GoalRow key={goal.id} goal={goal} />
        ))}
        onSeeAll={() => openScreen('Goals')}
        onCreate={() => showOverlay(<GoalSheet />)}
      />
    </ScreenScroll>
  );
}
