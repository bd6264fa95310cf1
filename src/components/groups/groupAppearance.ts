import { t } from 'i18next';
import type { TeamKind } from '@/core/teams/records';
import type { IconName } from '@/src/components/ui';
import type { ColorToken } from '@/src/constants/theme';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { joinDetails } from '@/src/utils/format';

export const TEAM_ICONS: Record<TeamKind, IconName> = {
  household: 'home-outline',
  friends: 'people-outline',
  business: 'briefcase-outline',
};

export const BALANCE_COLORS = { owed: 'positive', owing: 'negative', settled: 'text' } as const satisfies Record<
  string,
  ColorToken
>;

export function getBalanceDirection(balance: number): keyof typeof BALANCE_COLORS {
  if (balance === 0) return 'settled';
  return balance > 0 ? 'owed' : 'owing';
}

/** "Household · 4 members". */
export function describeTeam({ team, currentMembers }: TeamDetails): string {
  return joinDetails(t(`groups:kinds.${team.kind}`), t('groups:memberCount', { count: currentMembers.length }));
}
