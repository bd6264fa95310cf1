import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Goal } from '@/core/goals/records';
import { FormCurrencyField, FormDateField, FormNumberField, FormSheet, FormTextField } from '@/src/components/form';
import { useCommand } from '@/src/hooks/useCommand';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useContributions } from '@/src/hooks/useGoals';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { toAmountText } from '@/src/utils/format';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { goalFormSchema } from '@/src/validation/goals';

/** Edits `goal`, or creates one if it is omitted. */
export function GoalSheet({ goal }: { goal?: Goal }): ReactNode {
  const { t } = useTranslation(['goals', 'common']);
  const { runCommand } = useCommand();
  const user = useCurrentUser();
  const [id] = useState(() => goal?.id ?? createId());
  const hasContributions = useContributions(id).length > 0;
  const initialCurrency = goal?.currency ?? user.currency;
  const form = useSchemaForm(goalFormSchema, {
    name: goal?.name ?? '',
    target: toAmountText(goal?.target, initialCurrency),
    currency: initialCurrency,
    deadline: goal?.deadline ?? null,
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  function saveGoal(fields: z.output<typeof goalFormSchema>): Promise<void> {
    return goal
      ? runCommand('goal.update', { id, ...pickChangedFields(goal, fields) })
      : runCommand('goal.create', { id, ...fields });
  }

  return (
    <FormSheet title={t(goal ? 'editGoal' : 'newGoal')} form={form} onSubmit={saveGoal}>
      <FormTextField
        control={control}
        name="name"
        label={t('common:name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus={!goal}
      />
      <FormNumberField control={control} name="target" label={t('form.target')} unit={currency} />
      {!hasContributions && <FormCurrencyField control={control} name="currency" label={t('common:currency')} />}
      <FormDateField
        control={control}
        name="deadline"
        label={t('form.deadline')}
        placeholder={t('form.noDeadline')}
        isClearable
      />
    </FormSheet>
  );
}
