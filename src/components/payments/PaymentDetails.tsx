import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@/core/activity/records';
import { getRoleToAttach } from '@/core/attachments/permissions';
import { canVoidPayment } from '@/core/settlements/permissions';
import { settlementStatusSchema, type Settlement } from '@/core/settlements/records';
import { hasRole } from '@/core/teams/access';
import { HistorySection } from '@/src/components/activity/HistorySection';
import { AttachmentSection } from '@/src/components/attachments';
import { describeParties } from '@/src/components/balances/describeParties';
import { OwnAccountRow } from '@/src/components/links/OwnAccountRow';
import {
  Badge,
  Button,
  Card,
  CardHeading,
  confirmAction,
  LeadAmount,
  PendingSyncLabel,
  ScreenScroll,
} from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useIsPending } from '@/src/hooks/useRecordView';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatDate, formatMoney, joinDetails } from '@/src/utils/format';
import { getPaymentAppearance } from './PaymentRow';
import { ClaimPanel } from './ClaimPanel';

const historyActionSchema = settlementStatusSchema.exclude(['claimed']);

export function PaymentDetails({ payment, group }: { payment: Settlement; group: TeamDetails }): ReactNode {
  const { t } = useTranslation('balances');
  const { tryCommand } = useCommand();
  const { id, status } = payment;
  const isPending = useIsPending('settlement', id);
  const isCancelled = status === 'declined' || status === 'withdrawn' || status === 'voided';
  const canVoid = status === 'confirmed' && !group.team.archived && canVoidPayment(group, payment);

  function describeActivity({ action, actorId }: Activity): string {
    return t(`history.${historyActionSchema.safeParse(action).data ?? 'other'}`, { name: group.getUserName(actorId) });
  }

  async function voidPayment(): Promise<void> {
    if (
      await confirmAction({
        title: t('void.title'),
        message: t('void.message'),
        confirmLabel: t('void.label'),
        isDestructive: true,
      })
    )
      await tryCommand('settlement.void', { id });
  }

  return (
    <ScreenScroll>
      <Card>
        <CardHeading
          {...getPaymentAppearance(payment)}
          title={describeParties('paid', payment, group)}
          subtitle={joinDetails(formatDate(payment.date), payment.note)}
        />
        <LeadAmount color={isCancelled ? 'muted' : 'text'}>
          {formatMoney(payment.amount, group.team.currency)}
        </LeadAmount>
        {isPending && <PendingSyncLabel />}
        {status === 'claimed' ? (
          <ClaimPanel group={group} claim={payment} isOnPaymentScreen />
        ) : (
          <Badge tone={status === 'confirmed' ? 'positive' : 'neutral'} label={t(`statuses.${status}`)} />
        )}
      </Card>
      <OwnAccountRow target={payment} />
      <AttachmentSection
        parentType="payment"
        parentId={id}
        title={t('form.proof')}
        canEdit={!isCancelled && !group.team.archived && hasRole(group.actor, getRoleToAttach('payment'))}
      />
      <HistorySection
        entityType="settlement"
        entityId={id}
        describeActivity={describeActivity}
        creation={{
          text: t('history.created', { name: group.getMemberName(payment.createdBy) }),
          timestamp: payment.createdAt,
        }}
      />
      {canVoid && <Button variant="danger" label={t('void.label')} onPress={voidPayment} />}
    </ScreenScroll>
  );
}
