import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Debt, DebtStatus } from '@/core/debts/records';
import { isOutstanding } from '@/core/debts/status';
import { Badge, Inline } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { useToday } from '@/src/hooks/useToday';
import { formatDate } from '@/src/utils/format';

export const STATUS_TONES: Record<DebtStatus, Tone> = {
  draft: 'neutral',
  awaiting_signature: 'warning',
  active: 'primary',
  disputed: 'negative',
  settled: 'positive',
};

/** Returns the due date in words, or null if the debt has none or is settled. */
export function useDueLabel(debt: Debt): { label: string; isOverdue: boolean } | null {
  const { t } = useTranslation('debts');
  const today = useToday();
  if (debt.dueAt === null || debt.status === 'settled') return null;
  const isOverdue = isOutstanding(debt) && debt.dueAt < today;
  return { label: t(isOverdue ? 'overdue' : 'due', { date: formatDate(debt.dueAt) }), isOverdue };
}

export function DebtBadges({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation('debts');
  const due = useDueLabel(debt);
  return (
    <Inline gap="sm" wraps>
      <Badge tone={STATUS_TONES[debt.status]} label={t(`statuses.${debt.status}`)} />
      {due && <Badge icon="calendar-outline" tone={due.isOverdue ? 'negative' : 'neutral'} label={due.label} />}
    </Inline>
  );
}
