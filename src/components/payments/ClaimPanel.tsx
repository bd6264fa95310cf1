import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canDecidePayment, canWithdrawPayment } from '@/core/settlements/permissions';
import type { Settlement } from '@/core/settlements/records';
import { useConfirmClaim } from '@/src/components/links/useConfirmClaim';
import { Badge, Button, confirmAction, Inline, Notice, Stack } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useAttachmentCount } from '@/src/hooks/useAttachments';
import { useCommand } from '@/src/hooks/useCommand';
import { useIsProbableDuplicate } from '@/src/hooks/usePayments';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';

interface ClaimPanelProps {
  group: TeamDetails;
  claim: Settlement;
  /** On the payment's own screen, Decline and Withdraw replace the link to that screen. */
  isOnPaymentScreen?: boolean;
}

/** The state of a waiting claim and what the signed-in member can do about it. */
export function ClaimPanel({ group, claim, isOnPaymentScreen }: ClaimPanelProps): ReactNode {
  const { t } = useTranslation('balances');
  const { tryCommand } = useCommand();
  const { openScreen } = useAppNavigation();
  const isDuplicate = useIsProbableDuplicate(claim);
  const confirmClaim = useConfirmClaim(claim);
  const { id } = claim;
  const hasProof = useAttachmentCount({ parentType: 'payment', parentId: id }) > 0;
  const amount = formatMoney(claim.amount, group.team.currency);
  const canDecide = !group.team.archived && canDecidePayment(group, claim);
  const canWithdraw = !group.team.archived && canWithdrawPayment(group, claim);
  const waitingLabel = canDecide
    ? t('claim.waitingForYou', { amount })
    : t('claim.waitingFor', { amount, name: group.getMemberName(claim.toId) });

  async function declineClaim(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('claim.declineTitle'),
      message: t('claim.declineMessage', { amount, name: group.getMemberName(claim.fromId) }),
      confirmLabel: t('claim.decline'),
      isDestructive: true,
    });
    if (isConfirmed) await tryCommand('settlement.decline', { id });
  }

  return (
    <Stack gap="sm">
      {isDuplicate ? (
        <Notice tone="warning" message={t('claim.duplicate', { amount })} />
      ) : (
        <Badge tone="warning" label={waitingLabel} />
      )}
      {canDecide && isDuplicate ? (
        <Inline gap="sm">
          <Button grows isSmall label={t('claim.same')} onPress={() => tryCommand('settlement.merge', { id })} />
          <Button
            grows
            isSmall
            variant="outline"
            label={t('claim.separate')}
            onPress={() => confirmClaim({ isSeparatePayment: true })}
          />
        </Inline>
      ) : (
        <Inline gap="sm">
          {canDecide && <Button grows isSmall label={t('claim.confirm')} onPress={confirmClaim} />}
          {isOnPaymentScreen && canDecide && (
            <Button grows isSmall variant="danger" label={t('claim.decline')} onPress={declineClaim} />
          )}
          {isOnPaymentScreen && canWithdraw && (
            <Button
              grows
              isSmall
              variant="outline"
              label={t('claim.withdraw')}
              onPress={() => tryCommand('settlement.withdraw', { id })}
            />
          )}
          {!isOnPaymentScreen && (
            <Button
              grows
              isSmall
              variant="outline"
              label={t(hasProof ? 'claim.viewProof' : 'claim.details')}
              onPress={() => openScreen('Payment', { settlementId: id })}
            />
          )}
        </Inline>
      )}
    </Stack>
  );
}
