import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canActAsLender, canRemind, canSendDebt, needsSignature } from '@/core/debts/permissions';
import { isOutstanding } from '@/core/debts/status';
import { Button, ButtonRow, Notice, showOverlay } from '@/src/components/ui';
import type { DebtDetails } from '@/src/hooks/useDebtList';
import { DebtPaymentSheet } from './DebtPaymentSheet';
import { DisputeSheet } from './DisputeSheet';
import { SendDebtSheet } from './SendDebtSheet';
import { useDebtActions } from './useDebtActions';

/** The buttons for what the user can do in the debt's current status. */
export function DebtActions({ details }: { details: DebtDetails }): ReactNode {
  const { t } = useTranslation('debts');
  const { confirmActivation, confirmSignature, confirmSettlement, sendReminder } = useDebtActions(details);
  const { debt, userId, otherPartyName } = details;
  const isDraft = debt.status === 'draft';
  const isOwed = isOutstanding(debt);
  const openSendSheet = (): Promise<void> => showOverlay(<SendDebtSheet debt={debt} />);

  const secondaryActions = [
    isDraft && { label: t('send.keepPrivate'), onPress: confirmActivation },
    isOwed && canActAsLender(debt, userId) && { label: t('settle.label'), onPress: confirmSettlement },
    canRemind(details, userId) && { label: t('remind.label'), onPress: sendReminder },
    !isDraft && canSendDebt(details, userId) && { label: t('send.again'), onPress: openSendSheet },
    isOwed && { label: t('disputes.label'), onPress: () => showOverlay(<DisputeSheet debtId={debt.id} />) },
  ].filter((action) => action !== false);

  return (
    <>
      {isDraft && <Notice message={t('send.draftNotice', { name: otherPartyName })} />}
      {isDraft && <Button icon="paper-plane-outline" label={t('send.label')} onPress={openSendSheet} />}
      {needsSignature(details, userId) && (
        <Button icon="pencil-outline" label={t('sign.label')} onPress={confirmSignature} />
      )}
      {isOwed && (
        <Button label={t('payments.record')} onPress={() => showOverlay(<DebtPaymentSheet details={details} />)} />
      )}
      {secondaryActions.length > 0 && (
        <ButtonRow>
          {secondaryActions.map((action) => (
            <Button key={action.label} variant="outline" isSmall {...action} />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
