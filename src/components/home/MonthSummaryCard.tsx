import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth } from '@/core/dates';
import { MiniBars } from '@/src/components/charts';
import { Card, Inline, LeadAmount, Stack, StatTile, Text, Touchable } from '@/src/components/ui';
import { useNetWorth } from '@/src/hooks/useAccounts';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useCashFlows } from '@/src/hooks/useInsights';
import { useToday } from '@/src/hooks/useToday';
import { formatMoney, formatMonth } from '@/src/utils/format';

const BALANCE_TILES = [
  { part: 'owedToMe', labelKey: 'owed', tone: 'positive' },
  { part: 'owedByMe', labelKey: 'owing', tone: 'negative' },
] as const;

/** The user's balances across groups, one line per currency. */
function BalanceTiles(): ReactNode {
  const { t } = useTranslation('home');
  const { openTab } = useAppNavigation();
  const user = useCurrentUser();
  const netWorths = useNetWorth();
  const zeroCurrency = netWorths.find(({ parts }) => parts.owedToMe || parts.owedByMe)?.currency ?? user.currency;
  return (
    <Inline gap="sm" align="stretch" wraps>
      {BALANCE_TILES.map(({ part, labelKey, tone }) => {
        const values = netWorths.flatMap(({ parts, currency }) =>
          parts[part] ? formatMoney(Math.abs(parts[part]), currency) : []
        );
        const isSettled = values.length === 0;
        return (
          <StatTile
            key={part}
            label={t(labelKey)}
            tone={isSettled ? 'neutral' : tone}
            values={isSettled ? [formatMoney(0, zeroCurrency)] : values}
            onPress={() => openTab('Groups')}
          />
        );
      })}
    </Inline>
  );
}

export function MonthSummaryCard(): ReactNode {
  const { t } = useTranslation('home');
  const { openScreen } = useAppNavigation();
  const month = getMonth(useToday());
  const { primary, byCurrency } = useCashFlows({ month, lastTrendMonth: month });
  const { currency, spending } = primary.current;
  const otherFlows = byCurrency
    .map(({ current }) => current)
    .filter((flow) => flow.currency !== currency && flow.spending.total !== 0);
  return (
    <Card>
      <Touchable onPress={() => openScreen('Insights')}>
        <Inline gap="sm" justify="space-between" wraps>
          <Stack>
            <Text variant="caption" color="muted">
              {t('spent', { month: formatMonth(month) })}
            </Text>
            <LeadAmount>{formatMoney(spending.total, currency)}</LeadAmount>
            {otherFlows.map((flow) => (
              <Text key={flow.currency} variant="strong" color="muted">
                {t('alsoSpent', { amount: formatMoney(flow.spending.total, flow.currency) })}
              </Text>
            ))}
          </Stack>
          <MiniBars values={primary.trend.map((flow) => flow.spending.total)} />
        </Inline>
      </Touchable>
      <BalanceTiles />
    </Card>
  );
}
