import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signInRequestSchema } from '@/core/users/credentials';
import { AuthForm } from '@/src/components/auth/AuthForm';
import { EmailField, PasswordField } from '@/src/components/auth/CredentialFields';
import { Button } from '@/src/components/ui';
import { useSessionStatus, useSignIn } from '@/src/hooks/useAuth';
import { useFormSubmission, useSchemaForm } from '@/src/hooks/useSchemaForm';
import type { AuthScreenProps } from './auth-screens';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const { wasExpired } = useSessionStatus();
  const form = useSchemaForm(signInRequestSchema, { email: '', password: '' });
  const submission = useFormSubmission(form, useSignIn().mutateAsync);
  return (
    <AuthForm
      title={t('signIn')}
      prompt={wasExpired ? t('sessionExpired') : undefined}
      submitLabel={t('signIn')}
      submission={submission}
      footer={
        <Button
          variant="plain"
          label={t('forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
