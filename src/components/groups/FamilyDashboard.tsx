import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth } from '@/core/dates';
import { isCurrentMember } from '@/core/teams/access';
import { describeParties } from '@/src/components/balances/describeParties';
import { NewExpenseSheet } from '@/src/components/expenses/NewExpenseSheet';
import { OutstandingShareRow } from '@/src/components/expenses/OutstandingShareRow';
import { MemberAvatar } from '@/src/components/members/MemberAvatar';
import {
  Button,
  Card,
  Inline,
  LeadAmount,
  LinkButton,
  ListRow,
  RowGroup,
  ScreenScroll,
  Section,
  showOverlay,
  StatTile,
  Text,
  Touchable,
} from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBalances, useOutstandingShares, usePaymentPlan } from '@/src/hooks/useBalances';
import { useGroupLedger } from '@/src/hooks/useGroupLedger';
import { useLastChoice } from '@/src/hooks/usePreferences';
import { useTeams, type TeamDetails } from '@/src/hooks/useTeam';
import { useToday } from '@/src/hooks/useToday';
import { formatMoney, formatMonth } from '@/src/utils/format';
import { getBalanceDirection } from './groupAppearance';
import { NoGroupsCard } from './GroupList';
import { TeamSwitcher } from './TeamSwitcher';

const MAX_SHARE_COUNT = 5;
const BALANCE_TONES = { owed: 'positive', owing: 'negative', settled: 'neutral' } as const;

function GroupOverview({ group, switcher }: { group: TeamDetails; switcher: ReactNode }): ReactNode {
  const { t } = useTranslation(['groups', 'balances', 'expenses', 'common']);
  const { openScreen } = useAppNavigation();
  const { id: teamId, currency } = group.team;
  const actorId = group.actor.id;
  const month = getMonth(useToday());
  const spending = useGroupLedger(teamId).spendingByMonth.get(month) ?? 0;
  const balance = useBalances(teamId).get(actorId) ?? 0;
  const direction = getBalanceDirection(balance);
  const shares = useOutstandingShares(teamId, actorId);
  const ownLines = usePaymentPlan(group).filter(({ fromId, toId }) => fromId === actorId || toId === actorId);
  const openBalances = (): void => openScreen('Group', { teamId, tab: 'balances' });
  const openUnpaidShares = (): void => openScreen('ExpenseSearch', { teamId, status: 'unpaid', memberId: actorId });

  return (
    <>
      <Card>
        {switcher}
        <Touchable onPress={() => openScreen('Group', { teamId, tab: 'insights' })}>
          <Text variant="caption" color="muted">
            {t('dashboard.spent', { month: formatMonth(month) })}
          </Text>
          <LeadAmount>{formatMoney(spending, currency)}</LeadAmount>
        </Touchable>
        <Inline gap="sm" align="stretch" wraps>
          <StatTile
            tone={BALANCE_TONES[direction]}
            label={t(`balances:summary.${direction}`)}
            values={[formatMoney(Math.abs(balance), currency)]}
            onPress={openBalances}
          />
          <StatTile
            tone={shares.length > 0 ? 'warning' : 'neutral'}
            label={t('dashboard.unpaidShares')}
            values={[String(shares.length)]}
            onPress={openUnpaidShares}
          />
        </Inline>
        {group.canEdit && (
          <Button icon="add" label={t('expenses:add')} onPress={() => showOverlay(<NewExpenseSheet group={group} />)} />
        )}
      </Card>
      {ownLines.length > 0 && (
        <Section title={t('dashboard.toSettle')}>
          <RowGroup>
            {ownLines.map((line) => {
              const otherId = line.fromId === actorId ? line.toId : line.fromId;
              return (
                <ListRow
                  key={otherId}
                  leading={<MemberAvatar memberId={otherId} />}
                  title={describeParties('owes', line, group)}
                  value={formatMoney(line.amount, currency)}
                  onPress={openBalances}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
      {shares.length > 0 && (
        <Section
          title={t('dashboard.unpaidShares')}
          trailing={<LinkButton label={t('common:seeAll')} onPress={openUnpaidShares} />}
        >
          <RowGroup>
            {shares
              .slice(-MAX_SHARE_COUNT)
              .reverse()
              .map((share) => (
                <OutstandingShareRow key={share.expense.id} share={share} currency={currency} />
              ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function FamilyDashboard(): ReactNode {
  const groups = useTeams('group').filter(({ team, actor }) => !team.archived && isCurrentMember(actor));
  const [selectedId, setSelectedId] = useLastChoice('familyDashboard');
  const group =
    groups.find(({ team }) => team.id === selectedId) ??
    groups.find(({ team }) => team.kind === 'household') ??
    groups[0];
  return (
    <ScreenScroll>
      {group ? (
        <GroupOverview
          group={group}
          switcher={<TeamSwitcher teams={groups} selected={group} onSelect={setSelectedId} />}
        />
      ) : (
        <NoGroupsCard />
      )}
    </ScreenScroll>
  );
}
