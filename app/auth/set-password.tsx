import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeRequestForm } from '@/src/components/auth/CodeRequestForm';
import { NewPasswordForm } from '@/src/components/auth/NewPasswordForm';
import type { AuthScreenProps } from './auth-screens';

/** Creating an account and resetting a password are the same two steps. */
export function SetPasswordScreen({ route }: AuthScreenProps<'CreateAccount' | 'ResetPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useState<string | null>(null);
  const title = t(route.name === 'CreateAccount' ? 'createAccount' : 'resetPassword');
  return email === null ? (
    <CodeRequestForm title={title} initialEmail={route.params?.email ?? ''} onCodeSent={setEmail} />
  ) : (
    <NewPasswordForm title={title} email={email} />
  );
}
