import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DELETED_USER_NAME,
  DELETION_GRACE_DAYS,
  deletionRequestSchema,
  type DeletionRequest,
} from '@/core/deletion/requests';
import { PasswordField } from '@/src/components/auth/CredentialFields';
import { FormSheet } from '@/src/components/form';
import { Icon, Inline, Text } from '@/src/components/ui';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { showToast } from '@/src/hooks/useToast';
import { useDeletionRequest } from '@/src/hooks/useUserSettings';

const CONSEQUENCES = [
  { key: 'personal', icon: 'trash-outline' },
  { key: 'shared', icon: 'eye-off-outline' },
  { key: 'teams', icon: 'people-outline' },
  { key: 'devices', icon: 'phone-portrait-outline' },
] as const;

export function DeletionSheet(): ReactNode {
  const { t } = useTranslation('settings');
  const { mutateAsync: requestDeletion } = useDeletionRequest();
  const form = useSchemaForm(deletionRequestSchema, { password: '' });

  async function submitRequest(request: DeletionRequest): Promise<void> {
    await requestDeletion(request);
    showToast({ message: t('deletion.requested') });
  }

  // The password field does not take focus, because the keyboard would cover the consequences.
  return (
    <FormSheet
      title={t('deletion.title')}
      submitLabel={t('deletion.submit')}
      form={form}
      onSubmit={submitRequest}
      isOnline
    >
      <Text>{t('deletion.introduction', { days: DELETION_GRACE_DAYS })}</Text>
      {CONSEQUENCES.map(({ key, icon }) => (
        <Inline key={key} gap="md" align="flex-start">
          <Icon name={icon} color="negative" />
          <Text color="muted" grows>
            {t(`deletion.consequences.${key}`, { name: DELETED_USER_NAME })}
          </Text>
        </Inline>
      ))}
      <PasswordField control={form.control} name="password" hint={t('deletion.passwordHint')} />
    </FormSheet>
  );
}
