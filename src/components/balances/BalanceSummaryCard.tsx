import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasRole } from '@/core/teams/access';
import { BALANCE_COLORS, getBalanceDirection } from '@/src/components/groups/groupAppearance';
import { Button, Card, Inline, LeadAmount, Stack, Text } from '@/src/components/ui';
import { useBalances } from '@/src/hooks/useBalances';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';

export function BalanceSummaryCard({
  group: { team, actor },
  onSettleUp,
}: {
  group: TeamDetails;
  onSettleUp: () => void;
}): ReactNode {
  const { t } = useTranslation('balances');
  const balance = useBalances(team.id).get(actor.id) ?? 0;
  const direction = getBalanceDirection(balance);
  const canSettle = balance !== 0 && hasRole(actor, 'former') && !team.archived;
  return (
    <Card>
      <Inline gap="sm" justify="space-between" wraps>
        <Stack>
          <Text variant="caption" color="muted">
            {t(`summary.${direction}`)}
          </Text>
          <LeadAmount color={BALANCE_COLORS[direction]}>{formatMoney(Math.abs(balance), team.currency)}</LeadAmount>
        </Stack>
        {canSettle && <Button isSmall variant="outline" label={t('settleUp')} onPress={onSettleUp} />}
      </Inline>
    </Card>
  );
}
