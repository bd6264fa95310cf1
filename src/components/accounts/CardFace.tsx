import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { Gradient, Inline, LeadAmount, ProgressBar, Stack, Text } from '@/src/components/ui';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { formatMoney } from '@/src/utils/format';

function LimitUse({ limit, balance, currency }: { limit: number; balance: number; currency: string }): ReactNode {
  const { t } = useTranslation('accounts');
  const percent = Math.round((Math.max(0, -balance) / limit) * 100);
  const availableAmount = limit + balance;
  return (
    <Stack gap="sm">
      <ProgressBar label={t('card.limitLabel')} percent={percent} color="onGradient" trackColor="gradientTrack" />
      <Inline justify="space-between" wraps style={{ columnGap: SPACE.sm }}>
        <Text variant="caption" color="onGradient">
          {t('card.limitUse', { percent, limit: formatMoney(limit, currency) })}
        </Text>
        <Text variant={availableAmount < 0 ? 'captionStrong' : 'caption'} color="onGradient">
          {t(availableAmount < 0 ? 'card.overLimit' : 'card.available', {
            amount: formatMoney(Math.abs(availableAmount), currency),
          })}
        </Text>
      </Inline>
    </Stack>
  );
}

export function CardFace({ account, balance }: { account: Account; balance: number }): ReactNode {
  const { t } = useTranslation('accounts');
  const { creditLimit, lastFourDigits: digits, currency } = account;
  return (
    <Gradient style={{ borderRadius: RADIUS.sheet, padding: SPACE.gutter, gap: SPACE.gutter }}>
      <Stack gap="xs">
        <Inline justify="space-between">
          <Text color="onGradient">{t(balance > 0 ? 'card.inCredit' : 'card.owed')}</Text>
          {digits !== null && <Text color="onGradient">{t('card.lastDigits', { digits })}</Text>}
        </Inline>
        <LeadAmount color="onGradient">{formatMoney(Math.abs(balance), currency)}</LeadAmount>
      </Stack>
      {creditLimit !== null && <LimitUse limit={creditLimit} balance={balance} currency={currency} />}
    </Gradient>
  );
}
