import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '@/core/teams/records';
import { FormSheet, FormTextField } from '@/src/components/form';
import { useCommand } from '@/src/hooks/useCommand';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { renameFormSchema } from '@/src/validation/members';

export function RenameMemberSheet({ member }: { member: Membership }): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { runCommand } = useCommand();
  const form = useSchemaForm(renameFormSchema, { name: member.name });
  return (
    <FormSheet
      title={t('actions.rename')}
      form={form}
      onSubmit={({ name }) => runCommand('membership.rename', { id: member.id, name })}
    >
      <FormTextField control={form.control} name="name" label={t('common:name')} autoFocus autoCapitalize="words" />
    </FormSheet>
  );
}
