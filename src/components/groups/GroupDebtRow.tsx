import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import type { GroupDebt } from '@/src/hooks/useGroupDebts';
import { formatMoney } from '@/src/utils/format';
import { TEAM_ICONS } from './groupAppearance';

/** A dashboard row for a group in which the signed-in user has to pay. Opens its balances. */
export function GroupDebtRow({ debt: { team, amount } }: { debt: GroupDebt }): ReactNode {
  const { t } = useTranslation(['groups', 'balances']);
  const { openScreen } = useAppNavigation();
  return (
    <ListRow
      icon={TEAM_ICONS[team.kind]}
      title={t('balances:settleUp')}
      subtitle={team.name}
      value={formatMoney(amount, team.currency)}
      valueColor="negative"
      valueCaption={t('balance.toPay')}
      onPress={() => openScreen('Group', { teamId: team.id, tab: 'balances' })}
    />
  );
}
