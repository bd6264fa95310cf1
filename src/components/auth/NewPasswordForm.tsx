import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setPasswordRequestSchema } from '@/core/users/credentials';
import { FormTextField } from '@/src/components/form';
import { Button } from '@/src/components/ui';
import { useCodeRequest, useSetPassword } from '@/src/hooks/useAuth';
import { useFormSubmission, useSchemaForm } from '@/src/hooks/useSchemaForm';
import { showErrorToast, showToast } from '@/src/hooks/useToast';
import { AuthForm } from './AuthForm';
import { PasswordField } from './CredentialFields';

export function NewPasswordForm({ title, email }: { title: string; email: string }): ReactNode {
  const { t } = useTranslation('auth');
  const codeRequest = useCodeRequest();
  const form = useSchemaForm(setPasswordRequestSchema, { email, code: '', password: '' });
  const submission = useFormSubmission(form, useSetPassword().mutateAsync);

  function resendCode(): void {
    codeRequest.mutate(email, { onSuccess: () => showToast({ message: t('codeResent') }), onError: showErrorToast });
  }

  return (
    <AuthForm
      title={title}
      prompt={t('codePrompt', { email })}
      submitLabel={title}
      submission={submission}
      footer={<Button variant="plain" label={t('resendCode')} onPress={resendCode} isLoading={codeRequest.isPending} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
