import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITE_LIFETIME_DAYS } from '@/core/teams/invites';
import type { Membership } from '@/core/teams/records';
import { EmailField } from '@/src/components/auth/CredentialFields';
import { FormSheet } from '@/src/components/form';
import { Button, Sheet, Stack, Text } from '@/src/components/ui';
import { useInviteCreation, type Invite } from '@/src/hooks/useInvites';
import { useRecord } from '@/src/hooks/useRecordView';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { showToast } from '@/src/hooks/useToast';
import { inviteFormSchema } from '@/src/validation/members';

export function InviteByEmailSheet({ member }: { member: Membership }): ReactNode {
  const { t } = useTranslation('members');
  const { mutateAsync: createInvite } = useInviteCreation();
  const invitation = useRecord('invitation', member.id);
  const form = useSchemaForm(inviteFormSchema, { email: invitation?.email ?? '' });

  async function sendInvite({ email }: { email: string }): Promise<void> {
    await createInvite({ memberId: member.id, email });
    showToast({ message: t('invite.sent', { email }) });
  }

  return (
    <FormSheet
      title={t('invite.title', { name: member.name })}
      submitLabel={t('invite.submit')}
      form={form}
      onSubmit={sendInvite}
      isOnline
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t('invite.hint', { name: member.name })}
        autoFocus
        autoComplete="off"
      />
    </FormSheet>
  );
}

export function InviteCodeSheet({ member, invite }: { member: Membership; invite: Invite }): ReactNode {
  const { t } = useTranslation('members');

  async function copyLink(): Promise<void> {
    if (await setStringAsync(invite.link)) showToast({ message: t('invite.copied') });
  }

  return (
    <Sheet title={t('invite.codeTitle', { name: member.name })}>
      <Stack gap="xs" padding="lg" background="inset" radius="control">
        <Text variant="headline" align="center" selectable>
          {invite.code}
        </Text>
        <Text variant="caption" color="muted" align="center" selectable>
          {invite.link}
        </Text>
      </Stack>
      <Text color="muted" align="center">
        {t('invite.codeHint', { days: INVITE_LIFETIME_DAYS })}
      </Text>
      <Button icon="copy-outline" label={t('invite.copyLink')} onPress={copyLink} />
    </Sheet>
  );
}
