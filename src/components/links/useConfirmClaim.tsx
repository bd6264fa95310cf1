import { useTranslation } from 'react-i18next';
import { getPaymentKind } from '@/core/links/payments';
import type { Settlement } from '@/core/settlements/records';
import { showOverlay } from '@/src/components/ui';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useMatchingTransaction, useOwnLink, useRememberedAccount } from '@/src/hooks/useLinks';
import { showToast } from '@/src/hooks/useToast';
import { LinkSheet } from './LinkSheet';

/**
 * Returns a function that confirms `claim`. For its receiver, the money goes into the account remembered for the
 * group. If that needs a choice (no account remembered, another currency, or a matching entry), a toast offers it.
 */
export function useConfirmClaim(claim: Settlement): (options?: { isSeparatePayment: boolean }) => Promise<void> {
  const { t } = useTranslation('links');
  const { tryCommand } = useCommand();
  const { openScreen } = useAppNavigation();
  const { id, amount, date } = claim;
  const { payment, transaction } = useOwnLink(claim);
  const hasAccounts = useSelectableAccounts().length > 0;
  const [account] = useRememberedAccount(claim.teamId, 'settlement');
  const match = useMatchingTransaction(account && { accountId: account.id, kind: 'income', amount, date });

  return async (options) => {
    const isConfirmed = await tryCommand('settlement.confirm', { id, ...options });
    if (!isConfirmed || !payment || getPaymentKind(payment) !== 'income' || transaction || !hasAccounts) return;

    if (account?.currency !== payment.currency || match) {
      showToast({
        message: t('confirmedToast'),
        action: {
          label: t('addToAccount'),
          onPress: () => showOverlay(<LinkSheet target={claim} payment={payment} />),
        },
      });
    } else if (await tryCommand('link.save', { targetType: 'settlement', targetId: id, accountId: account.id })) {
      showToast({
        message: t('linkedTitles.income', { name: account.name }),
        action: { label: t('change'), onPress: () => openScreen('Payment', { settlementId: id }) },
      });
    }
  };
}
