import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordChangeSchema, type PasswordChange } from '@/core/users/passwordChange';
import { PasswordField } from '@/src/components/auth/CredentialFields';
import { FormSheet } from '@/src/components/form';
import { Notice } from '@/src/components/ui';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { showToast } from '@/src/hooks/useToast';
import { usePasswordChange } from '@/src/hooks/useUserSettings';

export function PasswordSheet(): ReactNode {
  const { t } = useTranslation('settings');
  const { mutateAsync: changePassword } = usePasswordChange();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });

  async function savePassword(change: PasswordChange): Promise<void> {
    await changePassword(change);
    showToast({ message: t('password.changed') });
  }

  return (
    <FormSheet title={t('password.title')} form={form} onSubmit={savePassword} isOnline>
      <PasswordField control={form.control} name="currentPassword" label={t('password.current')} autoFocus />
      <PasswordField control={form.control} name="newPassword" isNew />
      <Notice message={t('password.notice')} />
    </FormSheet>
  );
}
