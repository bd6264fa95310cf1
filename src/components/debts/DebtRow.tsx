import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { needsSignature } from '@/core/debts/permissions';
import type { Debt, DebtStatus } from '@/core/debts/records';
import { isOutstanding } from '@/core/debts/status';
import { ListRow, type IconName } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useDebtDetails } from '@/src/hooks/useDebtList';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatMoney, joinDetails } from '@/src/utils/format';
import { STATUS_TONES, useDueLabel } from './DebtBadges';

const STATUS_ICONS: Record<DebtStatus, IconName> = {
  draft: 'document-outline',
  awaiting_signature: 'pencil-outline',
  active: 'document-text-outline',
  disputed: 'alert-circle-outline',
  settled: 'checkmark-circle-outline',
};
const DIRECTION_COLORS = { lent: 'positive', borrowed: 'negative' } as const;

export function DebtRow({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation('debts');
  const { openScreen } = useAppNavigation();
  const details = useDebtDetails(debt);
  const due = useDueLabel(debt);
  const { userId, direction, otherPartyName, remainingAmount } = details;
  const status = t(needsSignature(details, userId) ? 'needsYourSignature' : `statuses.${debt.status}`);
  const isOwed = isOutstanding(debt);
  return (
    <ListRow
      icon={STATUS_ICONS[debt.status]}
      tone={due?.isOverdue ? 'negative' : STATUS_TONES[debt.status]}
      title={otherPartyName}
      subtitle={joinDetails(status, isOwed && due?.label)}
      isPending={useIsPending('debt', debt.id)}
      value={formatMoney(isOwed ? remainingAmount : debt.amount, debt.currency)}
      valueColor={isOwed ? DIRECTION_COLORS[direction] : 'muted'}
      valueCaption={t(isOwed ? `remainingCaptions.${direction}` : `amountCaptions.${direction}`)}
      onPress={() => openScreen('Debt', { debtId: debt.id })}
    />
  );
}
