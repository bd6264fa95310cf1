import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasRole } from '@/core/teams/access';
import { GroupStatusNotice } from '@/src/components/groups/GroupStatusNotice';
import { ClaimPanel } from '@/src/components/payments/ClaimPanel';
import { PaymentRow } from '@/src/components/payments/PaymentRow';
import { PaymentSheet } from '@/src/components/payments/PaymentSheet';
import {
  Button,
  Card,
  EmptyState,
  LinkButton,
  RowGroup,
  ScreenScroll,
  Section,
  showOverlay,
  Text,
} from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { usePaymentPlan } from '@/src/hooks/useBalances';
import { usePayments } from '@/src/hooks/usePayments';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { BalanceBars } from './BalanceBars';
import { describeParties } from './describeParties';
import { PlanLineCard } from './PlanLineCard';

const RECENT_PAYMENT_COUNT = 3;

const getPartiesKey = ({ fromId, toId }: { fromId: string; toId: string }): string => `${fromId}:${toId}`;

export function GroupBalances({ group }: { group: TeamDetails }): ReactNode {
  const { t } = useTranslation(['balances', 'common']);
  const { openScreen } = useAppNavigation();
  const { team, actor } = group;
  const ownLinesFirst = sortBy(usePaymentPlan(group), ({ fromId, toId }) => fromId !== actor.id && toId !== actor.id);
  const payments = usePayments(team.id);
  const claims = payments.filter(({ status }) => status === 'claimed');
  const lineKeys = ownLinesFirst.map(getPartiesKey);
  const claimsOutsidePlan = claims.filter((claim) => !lineKeys.includes(getPartiesKey(claim)));

  return (
    <ScreenScroll>
      <BalanceBars group={group} />
      <GroupStatusNotice group={group} />
      {claimsOutsidePlan.length > 0 && (
        <Section title={t('waiting')}>
          {claimsOutsidePlan.map((claim) => (
            <Card key={claim.id} gap="sm">
              <Text variant="strong">{describeParties('paid', claim, group)}</Text>
              <ClaimPanel group={group} claim={claim} />
            </Card>
          ))}
        </Section>
      )}
      {ownLinesFirst.length === 0 ? (
        <EmptyState icon="checkmark-done-outline" title={t('settled.title')} message={t('settled.message')} />
      ) : (
        <Section title={t('plan', { count: ownLinesFirst.length })}>
          {ownLinesFirst.map((line) => (
            <PlanLineCard
              key={getPartiesKey(line)}
              group={group}
              line={line}
              claims={claims.filter((claim) => getPartiesKey(claim) === getPartiesKey(line))}
            />
          ))}
        </Section>
      )}
      {payments.length > 0 && (
        <Section
          title={t('payments')}
          trailing={
            <LinkButton label={t('common:seeAll')} onPress={() => openScreen('Payments', { teamId: team.id })} />
          }
        >
          <RowGroup>
            {payments.slice(0, RECENT_PAYMENT_COUNT).map((payment) => (
              <PaymentRow key={payment.id} payment={payment} group={group} showsYear />
            ))}
          </RowGroup>
        </Section>
      )}
      {hasRole(actor, 'former') && !team.archived && group.members.length > 1 && (
        <Button
          variant="plain"
          icon="swap-horizontal"
          label={t('recordPayment')}
          onPress={() => showOverlay(<PaymentSheet group={group} />)}
        />
      )}
    </ScreenScroll>
  );
}
