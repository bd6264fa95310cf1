import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Expense, MemberAmount } from '@/core/expenses/records';
import { allocateShares, getMemberAmount } from '@/core/expenses/split';
import { canRecordPayment } from '@/core/settlements/permissions';
import { isCurrentMember } from '@/core/teams/access';
import { MemberAvatar } from '@/src/components/members/MemberAvatar';
import { PaymentSheet } from '@/src/components/payments/PaymentSheet';
import { Badge, Inline, ListRow, showOverlay, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useShareSettlement } from '@/src/hooks/useBalances';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';

const STATUS_TONES = { paid: 'positive', claimed: 'warning', unpaid: 'negative' } as const;

/** The member's share in the currency that the expense was entered in. */
function formatOriginalShare(expense: Expense, memberId: string): string {
  const share = getMemberAmount(allocateShares(expense.amount, expense), memberId);
  return formatMoney(expense.isRefund ? -share : share, expense.currency);
}

export function ShareRow({
  expense,
  share: { memberId, amount },
  group,
}: {
  expense: Expense;
  share: MemberAmount;
  group: TeamDetails;
}): ReactNode {
  const { t } = useTranslation(['expenses', 'balances']);
  const { status, suggestedPayment, remainingAmount } = useShareSettlement(expense, memberId);
  // A former member lacks the records from which other members' statuses are derived.
  const hasStatus = expense.deletedAt === null && (isCurrentMember(group.actor) || memberId === group.actor.id);
  const payment =
    hasStatus && suggestedPayment && !group.team.archived && canRecordPayment(group, suggestedPayment)
      ? suggestedPayment
      : undefined;
  return (
    <ListRow
      leading={<MemberAvatar memberId={memberId} />}
      title={group.getMemberName(memberId)}
      footer={
        hasStatus && (
          <Inline wraps style={{ columnGap: SPACE.sm }}>
            <Badge tone={STATUS_TONES[status]} label={t(`detail.statuses.${status}`)} />
            {remainingAmount !== null && (
              <Text variant="caption" color="muted">
                {t('detail.remaining', { amount: formatMoney(remainingAmount, group.team.currency) })}
              </Text>
            )}
            {payment && (
              <Text variant="captionStrong" color="primary">
                {t('balances:markPaid')}
              </Text>
            )}
          </Inline>
        )
      }
      value={formatMoney(amount, group.team.currency)}
      valueCaption={expense.currency === group.team.currency ? undefined : formatOriginalShare(expense, memberId)}
      onPress={
        payment && (() => showOverlay(<PaymentSheet group={group} suggestion={payment} expenseId={expense.id} />))
      }
    />
  );
}
