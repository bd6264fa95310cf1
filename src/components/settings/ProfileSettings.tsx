import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { User } from '@/core/users/records';
import { FormSheet, FormTextField } from '@/src/components/form';
import { Avatar, ListRow, pickCurrency, RowGroup, showOverlay } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useIsPending } from '@/src/hooks/useRecordView';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { renameFormSchema } from '@/src/validation/members';

function ProfileSheet({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const { runCommand } = useCommand();
  const form = useSchemaForm(renameFormSchema, { name: user.name });

  function saveProfile(fields: z.output<typeof renameFormSchema>): Promise<void> {
    return runCommand('user.update', { id: user.id, ...pickChangedFields(user, fields) });
  }

  return (
    <FormSheet title={t('profile.title')} form={form} onSubmit={saveProfile}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth:profile.name')}
        hint={t('auth:profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}

export function ProfileSettings(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const { tryCommand } = useCommand();
  const user = useCurrentUser();

  async function changeCurrency(): Promise<void> {
    const currency = await pickCurrency(user.currency);
    if (currency) await tryCommand('user.update', { id: user.id, currency });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={user.email}
        isPending={useIsPending('user', user.id)}
        hasChevron
        onPress={() => showOverlay(<ProfileSheet user={user} />)}
      />
      <ListRow
        icon="cash-outline"
        tone="positive"
        title={t('auth:profile.currency')}
        value={user.currency}
        hasChevron
        onPress={changeCurrency}
      />
    </RowGroup>
  );
}
