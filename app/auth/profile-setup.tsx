import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteCodeRequestSchema } from '@/core/teams/invites';
import { AuthForm } from '@/src/components/auth/AuthForm';
import { SignOutButton } from '@/src/components/auth/SignOutButton';
import { FormCurrencyField, FormTextField } from '@/src/components/form';
import { useCommand } from '@/src/hooks/useCommand';
import { useUserId } from '@/src/hooks/useCurrentUser';
import { useInvitePreview } from '@/src/hooks/useInvites';
import { useFormSubmission, useSchemaForm } from '@/src/hooks/useSchemaForm';
import { suggestCurrency } from '@/src/utils/locale';
import { profileFormSchema } from '@/src/validation/profile';

/** If `linkUrl`, which opened the app, is an invitation, the name starts as the invited member's. */
export function ProfileSetupScreen({ linkUrl }: { linkUrl: string | null }): ReactNode {
  const { t } = useTranslation('auth');
  const userId = useUserId();
  const { runCommand } = useCommand();
  const form = useSchemaForm(profileFormSchema, { name: '', currency: suggestCurrency() });
  const submission = useFormSubmission(form, (profile) => runCommand('user.update', { id: userId, ...profile }));
  const inviteCode = inviteCodeRequestSchema.safeParse({ code: linkUrl }).data?.code;
  const invitedName = useInvitePreview(inviteCode).data?.memberName;

  useEffect(() => {
    if (invitedName && form.getValues('name') === '') form.setValue('name', invitedName);
  }, [invitedName, form]);

  return (
    <AuthForm
      title={t('profile.title')}
      prompt={t('profile.prompt')}
      submitLabel={t('profile.submit')}
      submission={submission}
      footer={<SignOutButton variant="plain" />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submission.submitForm}
      />
      <FormCurrencyField control={form.control} name="currency" label={t('profile.currency')} />
    </AuthForm>
  );
}
