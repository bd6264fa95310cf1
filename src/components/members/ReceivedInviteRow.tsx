import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReceivedInvite } from '@/core/teams/invites';
import { Button, ListRow } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useReceivedInviteAcceptance } from '@/src/hooks/useReceivedInvites';
import { showErrorToast } from '@/src/hooks/useToast';

export function ReceivedInviteRow({ invite }: { invite: ReceivedInvite }): ReactNode {
  const { t } = useTranslation(['members', 'groups']);
  const { openScreen } = useAppNavigation();
  const { mutateAsync: acceptInvite, isPending } = useReceivedInviteAcceptance();
  const { teamId, teamName, teamKind, memberName } = invite;

  function joinTeam(): void {
    acceptInvite(invite).then(() => openScreen(teamKind === 'business' ? 'Team' : 'Group', { teamId }), showErrorToast);
  }

  return (
    <ListRow
      icon="mail-open-outline"
      title={teamName}
      subtitle={t('received.description', { memberName })}
      trailing={
        <Button
          isSmall
          label={t('groups:join.submit')}
          accessibilityLabel={t('received.join', { teamName })}
          onPress={joinTeam}
          isLoading={isPending}
        />
      }
    />
  );
}
