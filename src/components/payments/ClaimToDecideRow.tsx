import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settlement } from '@/core/settlements/records';
import { MemberAvatar } from '@/src/components/members/MemberAvatar';
import { Button, ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useIsProbableDuplicate } from '@/src/hooks/usePayments';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';

/** A dashboard row for a claim that waits for the signed-in user. */
export function ClaimToDecideRow({ group, claim }: { group: TeamDetails; claim: Settlement }): ReactNode {
  const { t } = useTranslation('balances');
  const { tryCommand } = useCommand();
  const { openScreen } = useAppNavigation();
  const isDuplicate = useIsProbableDuplicate(claim);
  const title = t('claim.sent', {
    name: group.getMemberName(claim.fromId),
    amount: formatMoney(claim.amount, group.team.currency),
  });
  return (
    <ListRow
      leading={<MemberAvatar memberId={claim.fromId} />}
      title={title}
      subtitle={group.team.name}
      hasChevron={isDuplicate}
      trailing={
        !isDuplicate && (
          <Button
            isSmall
            label={t('claim.confirm')}
            accessibilityLabel={t('actionFor', { action: t('claim.confirm'), subject: title })}
            onPress={() => tryCommand('settlement.confirm', { id: claim.id })}
          />
        )
      }
      onPress={() => openScreen('Payment', { settlementId: claim.id })}
    />
  );
}
