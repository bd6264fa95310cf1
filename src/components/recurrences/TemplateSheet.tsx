import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STANDALONE_ENTRY_TYPES } from '@/core/accounts/transactions';
import type { Recurrence, Template, TemplateOf } from '@/core/recurrences/records';
import { TransactionFormSheet } from '@/src/components/accounts/form/TransactionFormSheet';
import { ExpenseFormSheet } from '@/src/components/expenses/form/ExpenseFormSheet';
import { useSelectableAccounts } from '@/src/hooks/useAccounts';
import { useRecurrenceEditor } from '@/src/hooks/useRecurrences';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { toPersonalTemplate, toTransactionPrefill } from '@/src/validation/recurrences';

interface TemplateFormProps<Type extends Template['type']> {
  recurrence: Recurrence;
  template: TemplateOf<Type>;
}

function ExpenseTemplateSheet({
  recurrence,
  template: { money, note, categoryId },
  group,
}: TemplateFormProps<'expense'> & { group: TeamDetails }): ReactNode {
  const { t } = useTranslation('recurrences');
  const saveEdit = useRecurrenceEditor(recurrence);
  return (
    <ExpenseFormSheet
      title={t('editTitle')}
      group={group}
      prefill={{ ...money, note, categoryId, date: recurrence.nextDate }}
      onSubmit={({ date, ...fields }) => saveEdit({ template: { type: 'expense', ...fields }, nextDate: date })}
    />
  );
}

function PersonalTemplateSheet({ recurrence, template }: TemplateFormProps<'transaction' | 'transfer'>): ReactNode {
  const { t } = useTranslation('recurrences');
  const saveEdit = useRecurrenceEditor(recurrence);
  const accounts = useSelectableAccounts(recurrence.accountId ?? undefined, recurrence.toAccountId ?? undefined);
  return (
    <TransactionFormSheet
      title={t('editTitle')}
      accounts={accounts}
      prefill={{ ...toTransactionPrefill(template), date: recurrence.nextDate }}
      entryTypes={template.type === 'transaction' ? STANDALONE_ENTRY_TYPES : undefined}
      onSubmit={(draft) => saveEdit({ template: toPersonalTemplate(recurrence, draft), nextDate: draft.date })}
    />
  );
}

interface TemplateSheetProps {
  recurrence: Recurrence;
  /** Required for a repeating expense. */
  group: TeamDetails | undefined;
}

/** Edits what a recurrence posts, in the form that created it. The form's date is the next date. */
export function TemplateSheet({ recurrence, group }: TemplateSheetProps): ReactNode {
  const { template } = recurrence;
  if (template.type !== 'expense') return <PersonalTemplateSheet recurrence={recurrence} template={template} />;
  if (!group) throw new Error(`group is required for the repeating expense ${recurrence.id}`);
  return <ExpenseTemplateSheet recurrence={recurrence} template={template} group={group} />;
}
