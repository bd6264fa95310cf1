import { useTranslation } from 'react-i18next';
import { isShared } from '@/core/debts/parties';
import { confirmAction } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useLatestProofId, type DebtDetails } from '@/src/hooks/useDebtList';
import { useDebtSigning } from '@/src/hooks/useDebtSigning';
import { showToast } from '@/src/hooks/useToast';
import { createId } from '@/src/utils/createId';
import { formatMoney, getToday } from '@/src/utils/format';
import { describeTerms } from './describeTerms';

type ActionName = 'confirmActivation' | 'confirmSignature' | 'confirmSettlement' | 'confirmDeletion' | 'sendReminder';

/** The actions of the Debt screen that need no form. */
export function useDebtActions(details: DebtDetails): Record<ActionName, () => Promise<void>> {
  const { t } = useTranslation(['debts', 'common']);
  const { goBack } = useAppNavigation();
  const { tryCommand } = useCommand();
  const { signDebt } = useDebtSigning();
  const { debt, direction, otherPartyName: name, remainingAmount } = details;
  const { id } = debt;
  const proofId = useLatestProofId(id);

  return {
    async confirmActivation() {
      const isConfirmed = await confirmAction({
        title: t('send.keepPrivateTitle'),
        message: t('send.keepPrivateMessage'),
        confirmLabel: t('send.keepPrivateConfirm'),
      });
      if (isConfirmed) await tryCommand('debt.activate', { id });
    },

    // The dialog and the hash use the same `debt`, so terms that change while it is open are not signed.
    async confirmSignature() {
      const agreement = t(`sign.${direction}`, { name, terms: describeTerms(debt) });
      const isConfirmed = await confirmAction({
        title: t('sign.title'),
        message: t('sign.message', { agreement }),
        confirmLabel: t('sign.confirm'),
      });
      if (isConfirmed) await signDebt(debt);
    },

    async confirmSettlement() {
      const amount = formatMoney(remainingAmount, debt.currency);
      const isConfirmed = await confirmAction({
        title: t('settle.title'),
        message: t(proofId ? 'settle.withProof' : 'settle.withoutProof', { amount }),
        confirmLabel: t(proofId ? 'settle.confirmProof' : 'settle.confirmRepaid'),
      });
      if (!isConfirmed) return;
      if (proofId) await tryCommand('debt.settle', { id, proofId });
      else
        await tryCommand('debtPayment.create', {
          id: createId(),
          debtId: id,
          amount: remainingAmount,
          date: getToday(),
        });
    },

    async confirmDeletion() {
      const isConfirmed = await confirmAction({
        title: t('delete.title'),
        message: isShared(debt) ? t('delete.sharedMessage', { name }) : t('delete.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (isConfirmed && (await tryCommand('debt.delete', { id }))) goBack();
    },

    async sendReminder() {
      if (await tryCommand('debt.remind', { id })) showToast({ message: t('remind.sent', { name }) });
    },
  };
}
