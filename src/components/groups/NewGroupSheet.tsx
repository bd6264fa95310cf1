import { useEffect, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormCurrencyField, FormSegmentedField, FormSheet, FormTextField } from '@/src/components/form';
import { FieldFrame, Stack } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { newGroupFormSchema } from '@/src/validation/groups';

const GROUP_KINDS = ['household', 'friends'] as const;

/** Creates a group and opens it. */
export function NewGroupSheet({ onCreate }: { onCreate?: (teamId: string) => void }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { currency } = useCurrentUser();
  const { runCommand } = useCommand();
  const { openScreen } = useAppNavigation();
  const form = useSchemaForm(newGroupFormSchema, { name: '', kind: 'household', currency, people: [{ name: '' }] });
  const { fields: personFields, append } = useFieldArray({ control: form.control, name: 'people' });
  const hasEmptyPersonField = useWatch({ control: form.control, name: 'people' }).some(({ name }) => name === '');

  useEffect(() => {
    if (!hasEmptyPersonField) append({ name: '' }, { shouldFocus: false });
  }, [hasEmptyPersonField, append]);

  async function createGroup({ people, ...details }: z.output<typeof newGroupFormSchema>): Promise<void> {
    const teamId = createId();
    await runCommand('team.create', {
      id: teamId,
      ...details,
      members: people.map(({ name }) => ({ id: createId(), name })),
    });
    openScreen('Group', { teamId });
    onCreate?.(teamId);
  }

  return (
    <FormSheet title={t('newGroup')} form={form} onSubmit={createGroup} isTall>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus
        autoCapitalize="words"
      />
      <FormSegmentedField
        control={form.control}
        name="kind"
        label={t('form.kind')}
        options={GROUP_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <FormCurrencyField control={form.control} name="currency" label={t('common:currency')} />
      <FieldFrame label={t('form.people')} hint={t('form.peopleHint')}>
        <Stack gap="sm">
          {personFields.map(({ id }, index) => (
            <FormTextField
              key={id}
              control={form.control}
              name={`people.${index}.name`}
              label={t('form.person', { number: index + 1 })}
              isLabelHidden
              placeholder={t('form.personPlaceholder')}
              autoCapitalize="words"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus(`people.${index + 1}.name`)}
            />
          ))}
        </Stack>
      </FieldFrame>
    </FormSheet>
  );
}
