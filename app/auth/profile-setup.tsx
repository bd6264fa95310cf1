import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthForm } from '@/src/components/auth/AuthForm';
import { SignOutButton } from '@/src/components/auth/SignOutButton';
import { FormCurrencyField, FormTextField } from '@/src/components/form';
import { useCommand } from '@/src/hooks/useCommand';
import { useUserId } from '@/src/hooks/useCurrentUser';
import { useFormSubmission, useSchemaForm } from '@/src/hooks/useSchemaForm';
import { suggestCurrency } from '@/src/utils/locale';
import { profileFormSchema } from '@/src/validation/profile';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const userId = useUserId();
  const { runCommand } = useCommand();
  const form = useSchemaForm(profileFormSchema, { name: '', currency: suggestCurrency() });
  const submission = useFormSubmission(form, (profile) => runCommand('user.update', { id: userId, ...profile }));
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
