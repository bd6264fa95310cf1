import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settlement } from '@/core/settlements/records';
import { useConfirmClaim } from '@/src/components/links/useConfirmClaim';
import { MemberAvatar } from '@/src/components/members/MemberAvatar';
import { Button, ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useAttachmentCount } from '@/src/hooks/useAttachments';
import { useIsProbableDuplicate } from '@/src/hooks/usePayments';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney, joinDetails } from '@/src/utils/format';

/** A dashboard row for a claim that waits for the signed-in user. */
export function ClaimToDecideRow({ group, claim }: { group: TeamDetails; claim: Settlement }): ReactNode {
  const { t } = useTranslation('balances');
  const confirmClaim = useConfirmClaim(claim);
  const hasProof = useAttachmentCount({ parentType: 'payment', parentId: claim.id }) > 0;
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
      showsFullTitle
      subtitle={joinDetails(group.team.name, hasProof && t('claim.withProof'))}
      hasChevron={isDuplicate}
      trailing={
        !isDuplicate && (
          <Button
            isSmall
            label={t('claim.confirm')}
            accessibilityLabel={t('actionFor', { action: t('claim.confirm'), subject: title })}
            onPress={confirmClaim}
          />
        )
      }
      onPress={() => openScreen('Payment', { settlementId: claim.id })}
    />
  );
}
