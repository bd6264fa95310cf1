import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { EmailField } from '@/src/components/auth/CredentialFields';
import { FormSelectField, FormSheet, FormTextField } from '@/src/components/form';
import { useCommand } from '@/src/hooks/useCommand';
import { useInviteCreation } from '@/src/hooks/useInvites';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { describeError, showToast } from '@/src/hooks/useToast';
import { createId } from '@/src/utils/createId';
import { newMemberFormSchema } from '@/src/validation/members';
import { listRoleOptions } from './roleOptions';

export function AddMemberSheet({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { runCommand } = useCommand();
  const { mutateAsync: createInvite } = useInviteCreation();
  const form = useSchemaForm(newMemberFormSchema, { name: '', email: '', role: 'member' });

  async function addMember({ name, email, role }: z.output<typeof newMemberFormSchema>): Promise<void> {
    const memberId = createId();
    await runCommand('membership.create', { id: memberId, teamId, name, role });
    if (!email) return;
    // The member exists either way, so the sheet closes and the invitation can be sent again from their row.
    await createInvite({ memberId, email }).then(
      () => showToast({ message: t('invite.sent', { email }) }),
      (error: unknown) =>
        showToast({ message: t('invite.notSent', { name, reason: describeError(error) }), isError: true })
    );
  }

  return (
    <FormSheet title={t('addPerson')} submitLabel={t('common:add')} form={form} onSubmit={addMember} isOnline>
      <FormTextField control={form.control} name="name" label={t('common:name')} autoFocus autoCapitalize="words" />
      <EmailField
        control={form.control}
        name="email"
        label={t('optionalEmail')}
        hint={t('optionalEmailHint')}
        autoComplete="off"
      />
      <FormSelectField control={form.control} name="role" label={t('role')} options={listRoleOptions()} />
    </FormSheet>
  );
}
