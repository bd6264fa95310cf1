import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Inline, LeadAmount, PendingSyncLabel, ProgressBar, Stack, Text } from '@/src/components/ui';
import type { DebtDetails } from '@/src/hooks/useDebtList';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatMoney } from '@/src/utils/format';
import { DebtBadges } from './DebtBadges';

export function DebtSummaryCard({ details, children }: PropsWithChildren<{ details: DebtDetails }>): ReactNode {
  const { t } = useTranslation('debts');
  const { debt, direction, otherPartyName, remainingAmount } = details;
  const { amount, currency } = debt;
  const repaidAmount = amount - remainingAmount;
  const isPending = useIsPending('debt', debt.id);
  return (
    <Card>
      <Stack>
        <Text variant="caption" color="muted">
          {t(`headings.${direction}`, { name: otherPartyName })}
        </Text>
        <LeadAmount>{formatMoney(amount, currency)}</LeadAmount>
      </Stack>
      <DebtBadges debt={debt} />
      <ProgressBar label={t('progressLabel')} percent={(repaidAmount / amount) * 100} color="positive" />
      <Inline gap="xs" justify="space-between" wraps>
        <Text variant="caption" color="muted">
          {t('repaid', { amount: formatMoney(repaidAmount, currency) })}
        </Text>
        <Text variant="captionStrong">{t('remaining', { amount: formatMoney(remainingAmount, currency) })}</Text>
      </Inline>
      {isPending && <PendingSyncLabel />}
      {children}
    </Card>
  );
}
