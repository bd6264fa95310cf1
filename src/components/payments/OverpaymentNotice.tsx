import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/ui';
import { useBalances } from '@/src/hooks/useBalances';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';

interface OverpaymentNoticeProps {
  group: TeamDetails;
  payerId: string;
  amount: number;
}

/** Renders nothing unless `amount` exceeds what the payer owes in the group. */
export function OverpaymentNotice({ group, payerId, amount }: OverpaymentNoticeProps): ReactNode {
  const { t } = useTranslation('balances');
  const balance = useBalances(group.team.id).get(payerId) ?? 0;
  const excessAmount = amount - Math.max(0, -balance);
  if (excessAmount <= 0) return null;
  return (
    <Notice
      tone="warning"
      message={t(payerId === group.actor.id ? 'form.exceedsOwnDebt' : 'form.exceedsDebt', {
        amount: formatMoney(excessAmount, group.team.currency),
        name: group.getMemberName(payerId),
      })}
    />
  );
}
