import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toMinorUnits } from '@/core/money';
import { SplitEditor } from '@/src/components/expenses/form/SplitEditor';
import { FormCurrencyField, FormSheet, FormTextField } from '@/src/components/form';
import { Text } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useGroupExpenses } from '@/src/hooks/useGroupLedger';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { getExpenseFormValues } from '@/src/validation/expenseDefaults';
import { createExpenseFormSchema, type ExpenseDraft } from '@/src/validation/expenses';
import { groupDetailsFormSchema } from '@/src/validation/groups';

export function EditGroupSheet({ group: { team } }: { group: TeamDetails }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { runCommand } = useCommand();
  const hasExpenses = useGroupExpenses(team.id).length > 0;
  const form = useSchemaForm(groupDetailsFormSchema, { name: team.name, currency: team.currency });
  return (
    <FormSheet
      title={t('editGroup')}
      form={form}
      onSubmit={(details) => runCommand('team.update', { id: team.id, ...pickChangedFields(team, details) })}
    >
      <FormTextField control={form.control} name="name" label={t('form.name')} autoFocus autoCapitalize="words" />
      {hasExpenses ? (
        <Text color="muted">{t('form.currencyFixed', { currency: team.currency })}</Text>
      ) : (
        <FormCurrencyField control={form.control} name="currency" label={t('common:currency')} />
      )}
    </FormSheet>
  );
}

export function DefaultSplitSheet({ group }: { group: TeamDetails }): ReactNode {
  const { t } = useTranslation('groups');
  const { runCommand } = useCommand();
  const { id, currency } = group.team;
  // The expense form validates a split only against an amount. This one is never shown or saved.
  const form = useSchemaForm(
    createExpenseFormSchema(currency),
    getExpenseFormValues(group, { amount: toMinorUnits('100', currency) })
  );

  function saveSplit({ money: { splitMode, participants } }: ExpenseDraft): Promise<void> {
    // "Everyone, equally" is stored as null, so that people who join later are included.
    const isEveryoneEqually = splitMode === 'equal' && participants.length === group.currentMembers.length;
    return runCommand('team.update', {
      id,
      defaultSplit: splitMode === 'exact' || isEveryoneEqually ? null : { splitMode, participants },
    });
  }

  return (
    <FormSheet title={t('settings.defaultSplit')} form={form} onSubmit={saveSplit}>
      <Text color="muted">{t('settings.defaultSplitHint')}</Text>
      <SplitEditor form={form} group={group} isTemplate />
    </FormSheet>
  );
}
