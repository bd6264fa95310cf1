import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema } from '@/core/users/credentials';
import { useCodeRequest } from '@/src/hooks/useAuth';
import { useFormSubmission, useSchemaForm } from '@/src/hooks/useSchemaForm';
import { AuthForm } from './AuthForm';
import { EmailField } from './CredentialFields';

export function CodeRequestForm({
  title,
  initialEmail,
  onCodeSent,
}: {
  title: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}): ReactNode {
  const { t } = useTranslation('auth');
  const { mutateAsync: requestCode } = useCodeRequest();
  const form = useSchemaForm(codeRequestSchema, { email: initialEmail });
  const submission = useFormSubmission(form, async ({ email }) => {
    await requestCode(email);
    onCodeSent(email);
  });
  return (
    <AuthForm title={title} prompt={t('emailPrompt')} submitLabel={t('sendCode')} submission={submission}>
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
