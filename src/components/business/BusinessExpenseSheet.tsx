import pick from 'lodash/pick';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { businessMoneySchema, type BusinessExpense } from '@/core/business/records';
import { isCurrentMember } from '@/core/teams/access';
import { FormAttachmentField } from '@/src/components/attachments';
import { FormCategoryChips } from '@/src/components/categories/FormCategoryChips';
import { ConversionInputs } from '@/src/components/expenses/form/ConversionInputs';
import { FormAmountInput, FormDateField, FormSelectField, FormSheet, FormTextField } from '@/src/components/form';
import { toMemberOptions } from '@/src/components/members/memberOptions';
import { Inline, Notice, Stack } from '@/src/components/ui';
import { useUploads } from '@/src/hooks/useAttachments';
import { useBusinessExpenses, useProjects } from '@/src/hooks/useBusiness';
import { useCommand } from '@/src/hooks/useCommand';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { createId } from '@/src/utils/createId';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import {
  createBusinessExpenseFormSchema,
  getBusinessExpenseFormValues,
  type BusinessExpenseDraft,
} from '@/src/validation/business';
import { toProjectOption } from './businessAppearance';

interface BusinessExpenseSheetProps {
  details: TeamDetails;
  /** The expense to edit. If omitted, the sheet creates one. */
  expense?: BusinessExpense;
  /** The project that a new expense starts in. Defaults to the team's project if it has exactly one. */
  projectId?: string;
}

export function BusinessExpenseSheet({ details, expense, projectId }: BusinessExpenseSheetProps): ReactNode {
  const { t } = useTranslation(['business', 'expenses', 'common']);
  const { runCommand } = useCommand();
  const { queueUploads } = useUploads();
  const { team, members } = details;
  const projects = useProjects(team.id);
  const pastExpenses = useBusinessExpenses(team.id, null);
  // One id per sheet, so that repeated taps on Save cannot create two expenses.
  const [newId] = useState(createId);

  const soleProjectId = projects.length === 1 ? projects[0]?.id : undefined;
  const form = useSchemaForm(
    createBusinessExpenseFormSchema(team.currency),
    getBusinessExpenseFormValues(details, expense ?? { projectId: projectId ?? soleProjectId })
  );
  const { control } = form;
  const [currency, selectedProjectId] = useWatch({ control, name: ['currency', 'projectId'] });
  const needsApproval =
    !expense && projects.some(({ id, requireApproval }) => id === selectedProjectId && requireApproval);
  const payers = members.filter((member) => isCurrentMember(member) || member.id === expense?.payerId);

  function changeCurrency(newCurrency: string): void {
    if (newCurrency === currency) return;
    form.setValue('currency', newCurrency);
    form.setValue('rate', '');
  }

  async function saveExpense({ receipts, ...draft }: BusinessExpenseDraft): Promise<void> {
    if (expense) {
      const changes = pickChangedFields(
        { ...expense, money: pick(expense, businessMoneySchema.keyof().options) },
        draft
      );
      if (Object.keys(changes).length > 0) await runCommand('businessExpense.update', { id: expense.id, ...changes });
    } else {
      await runCommand('businessExpense.create', { id: newId, teamId: team.id, ...draft });
      await queueUploads('businessExpense', newId, receipts);
    }
  }

  return (
    <FormSheet
      title={t(expense ? 'expenses:form.editTitle' : 'expenses:form.newTitle')}
      form={form}
      onSubmit={saveExpense}
      isTall
    >
      {expense?.approvalStatus === 'approved' && <Notice tone="warning" message={t('expenses.reapprovalWarning')} />}
      <FormAmountInput
        control={control}
        name="amount"
        currency={currency}
        onCurrencyChange={changeCurrency}
        autoFocus={!expense}
      />
      <FormProvider {...form}>
        <ConversionInputs groupCurrency={team.currency} pastExpenses={pastExpenses} />
      </FormProvider>
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="note"
          label={t('common:note')}
          isLabelHidden
          placeholder={t('expenses:form.notePlaceholder')}
        />
        <FormCategoryChips control={control} name="categoryId" teamId={team.id} />
      </Stack>
      <FormSelectField
        control={control}
        name="projectId"
        label={t('projects.project')}
        hint={needsApproval ? t('expenses.needsApproval') : undefined}
        options={[
          ...projects.map((project) =>
            toProjectOption(project, project.requireApproval ? t('projects.approvalRequired') : undefined)
          ),
          { value: null, label: t('projects.none'), icon: 'remove-outline', tone: 'neutral' },
        ]}
      />
      <Inline gap="sm" align="flex-start">
        <FormSelectField
          control={control}
          name="payerId"
          label={t('expenses:form.paidBy')}
          options={toMemberOptions(details, payers)}
          isTile
        />
        <FormDateField control={control} name="date" label={t('common:date')} isTile />
      </Inline>
      {!expense && <FormAttachmentField control={control} name="receipts" label={t('expenses:detail.receipts')} />}
    </FormSheet>
  );
}
