import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteCodeRequestSchema } from '@/core/teams/invites';
import { AuthForm } from '@/src/components/auth/AuthForm';
import { FormTextField } from '@/src/components/form';
import { Button, Notice } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useInviteAcceptance, useInvitePreview } from '@/src/hooks/useInvites';
import { useFormSubmission, useSchemaForm } from '@/src/hooks/useSchemaForm';
import { describeError, showToast } from '@/src/hooks/useToast';

function JoinForm({ linkCode }: { linkCode: string | undefined }): ReactNode {
  const { t } = useTranslation('groups');
  const { replaceScreen, openTab } = useAppNavigation();
  const preview = useInvitePreview(linkCode);
  const { mutateAsync: acceptInvite } = useInviteAcceptance();
  const form = useSchemaForm(inviteCodeRequestSchema, { code: linkCode ?? '' });
  const submission = useFormSubmission(form, async (request) => {
    const { teamId, teamName, teamKind } = await acceptInvite(request);
    showToast({ message: t('join.success', { teamName }) });
    replaceScreen(teamKind === 'business' ? 'Team' : 'Group', { teamId });
  });

  return (
    <AuthForm
      title={t(preview.data ? 'join.invitationTitle' : 'join.title')}
      prompt={preview.data ? t('join.preview', preview.data) : t('join.prompt')}
      submitLabel={t('join.submit')}
      submission={submission}
      footer={
        preview.error && <Button variant="plain" label={t('join.alreadyJoined')} onPress={() => openTab('Groups')} />
      }
    >
      {preview.error && !submission.errorMessage && <Notice tone="warning" message={describeError(preview.error)} />}
      {!preview.data && (
        <FormTextField
          control={form.control}
          name="code"
          label={t('join.code')}
          autoFocus={!linkCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submission.submitForm}
        />
      )}
    </AuthForm>
  );
}

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactNode {
  // The key resets the form if another invitation link is opened while this screen is showing.
  return <JoinForm key={route.params?.code} linkCode={route.params?.code} />;
}
