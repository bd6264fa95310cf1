import orderBy from 'lodash/orderBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import { BALANCE_COLORS, getBalanceDirection } from '@/src/components/groups/groupAppearance';
import { Card, Inline, Stack, Text } from '@/src/components/ui';
import { DIGIT_WIDTH_RATIO } from '@/src/components/ui/text';
import { SPACE, TEXT_STYLES } from '@/src/constants/theme';
import { useBalances } from '@/src/hooks/useBalances';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatSignedMoney } from '@/src/utils/format';

/** A bar from the centre: to the right for a positive `fraction`, to the left for a negative one. */
function DivergingBar({ fraction }: { fraction: number }): ReactNode {
  const widthPercent = Math.abs(fraction) * 50;
  return (
    <Stack grows>
      <Stack
        background={fraction > 0 ? 'positive' : 'negative'}
        radius="small"
        style={{
          height: SPACE.lg,
          width: `${widthPercent}%`,
          minWidth: fraction === 0 ? 0 : SPACE.xxs,
          marginLeft: `${fraction > 0 ? 50 : 50 - widthPercent}%`,
        }}
      />
    </Stack>
  );
}

/** Each member's net balance. Former members stay until they are settled, and see only their own. */
export function BalanceBars({ group: { team, members, actor, getMemberName } }: { group: TeamDetails }): ReactNode {
  const { t } = useTranslation('members');
  const balances = useBalances(team.id);
  const shownMembers = isCurrentMember(actor)
    ? members.filter((member) => isCurrentMember(member) || balances.has(member.id))
    : [actor];
  const rows = orderBy(
    shownMembers.map((member) => ({ member, balance: balances.get(member.id) ?? 0 })),
    'balance',
    'desc'
  );
  const maxMagnitude = Math.max(1, ...rows.map(({ balance }) => Math.abs(balance)));
  // One width for all amounts keeps the bars on a common axis.
  const amountWidth =
    formatSignedMoney(maxMagnitude, team.currency).length * TEXT_STYLES.strong.fontSize * DIGIT_WIDTH_RATIO;

  return (
    <Card gap="sm">
      {rows.map(({ member, balance }) => (
        <Inline key={member.id} accessible gap="sm">
          <Stack style={{ width: '28%' }}>
            <Text variant="medium" numberOfLines={2}>
              {getMemberName(member.id)}
            </Text>
            {!isCurrentMember(member) && (
              <Text variant="caption" color="muted">
                {t('formerMember')}
              </Text>
            )}
          </Stack>
          <DivergingBar fraction={balance / maxMagnitude} />
          <Text
            variant="strong"
            color={BALANCE_COLORS[getBalanceDirection(balance)]}
            align="right"
            style={{ flexBasis: amountWidth }}
          >
            {formatSignedMoney(balance, team.currency)}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}
