import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@/core/teams/access';
import type { Membership, Team } from '@/core/teams/records';
import { confirmAction, MenuSheet, pickOption, showOverlay } from '@/src/components/ui';
import { useBalances } from '@/src/hooks/useBalances';
import { useCommand } from '@/src/hooks/useCommand';
import { useRecurrences } from '@/src/hooks/useRecurrences';
import { useInviteCreation } from '@/src/hooks/useInvites';
import { useRecord } from '@/src/hooks/useRecordView';
import { showErrorToast, showToast } from '@/src/hooks/useToast';
import { formatMoney } from '@/src/utils/format';
import { InviteByEmailSheet, InviteCodeSheet } from './InviteSheets';
import { RenameMemberSheet } from './RenameMemberSheet';
import { listRoleOptions } from './roleOptions';

/** What `manager` can do with another member, who is not the owner. */
export function MemberActionsSheet({
  team,
  member,
  manager,
}: {
  team: Team;
  member: Membership;
  manager: Membership;
}): ReactNode {
  const { t } = useTranslation('members');
  const { tryCommand } = useCommand();
  const { mutateAsync: createInvite } = useInviteCreation();
  const { id, name } = member;
  const balance = useBalances(team.id).get(id) ?? 0;
  const hasRecurrences = useRecurrences(team.id).length > 0;
  const isCurrent = isCurrentMember(member);
  const hasJoined = isCurrent && member.userId !== null;
  const invitation = useRecord('invitation', id);
  const hasInvite = invitation !== undefined;

  function showInviteCode(): void {
    createInvite({ memberId: id }).then(
      (invite) => showOverlay(<InviteCodeSheet member={member} invite={invite} />),
      showErrorToast
    );
  }

  async function revokeInvite(): Promise<void> {
    if (await tryCommand('membership.revokeInvite', { id })) showToast({ message: t('invite.revoked') });
  }

  async function changeRole(): Promise<void> {
    const options = listRoleOptions();
    const role = await pickOption({
      title: t('role'),
      options,
      value: options.find(({ value }) => value === member.role)?.value,
    });
    if (role) await tryCommand('membership.setRole', { id, role });
  }

  async function transferOwnership(): Promise<void> {
    if (
      await confirmAction({
        title: t('confirmOwner.title', { name }),
        message: t('confirmOwner.message'),
        confirmLabel: t('actions.makeOwner'),
      })
    ) {
      await tryCommand('team.transferOwnership', { id: member.teamId, memberId: id });
    }
  }

  function describeRemoval(): string {
    const amount = formatMoney(Math.abs(balance), team.currency);
    const sentences = [
      balance !== 0 && t(balance < 0 ? 'confirmRemove.owing' : 'confirmRemove.owed', { name, amount }),
      t('confirmRemove.message'),
      hasRecurrences && t('confirmRemove.repeating'),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  async function removeMember(): Promise<void> {
    if (
      await confirmAction({
        title: t('confirmRemove.title', { name }),
        message: describeRemoval(),
        confirmLabel: t('actions.remove'),
        isDestructive: true,
      })
    ) {
      await tryCommand('membership.remove', { id });
    }
  }

  return (
    <MenuSheet
      title={name}
      items={[
        !hasJoined && {
          icon: 'mail-outline',
          label: t(invitation?.email ? 'actions.resend' : 'actions.invite'),
          onPress: () => showOverlay(<InviteByEmailSheet member={member} />),
        },
        !hasJoined && {
          icon: 'link-outline',
          label: t('actions.copy'),
          description: hasInvite ? t('actions.copyHint') : undefined,
          onPress: showInviteCode,
        },
        hasInvite && { icon: 'close-circle-outline', label: t('actions.revoke'), onPress: revokeInvite },
        isCurrent &&
          !hasJoined && {
            icon: 'create-outline',
            label: t('actions.rename'),
            onPress: () => showOverlay(<RenameMemberSheet member={member} />),
          },
        isCurrent && {
          icon: 'shield-outline',
          label: t('actions.changeRole'),
          description: t(`roles.${member.role}`),
          onPress: changeRole,
        },
        hasJoined &&
          manager.role === 'owner' && {
            icon: 'key-outline',
            label: t('actions.makeOwner'),
            onPress: transferOwnership,
          },
        isCurrent && {
          icon: 'person-remove-outline',
          label: t('actions.remove'),
          isDestructive: true,
          onPress: removeMember,
        },
      ]}
    />
  );
}
