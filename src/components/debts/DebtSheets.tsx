import isMatch from 'lodash/isMatch';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CommandCall } from '@/core/commands/registry';
import { isShared } from '@/core/debts/parties';
import { canRenameCounterparty } from '@/core/debts/permissions';
import { debtDirectionSchema, type DebtDirection } from '@/core/debts/records';
import { EmailField } from '@/src/components/auth/CredentialFields';
import { FormAmountInput, FormDateField, FormSegmentedField, FormSheet, FormTextField } from '@/src/components/form';
import { Notice } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import type { DebtDetails } from '@/src/hooks/useDebtList';
import { useDebtSigning } from '@/src/hooks/useDebtSigning';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { showErrorToast } from '@/src/hooks/useToast';
import { createId } from '@/src/utils/createId';
import { toAmountText } from '@/src/utils/format';
import { debtFormSchema, type DebtFormOutput, type DebtFormValues } from '@/src/validation/debts';

interface DebtFieldsProps extends PropsWithChildren {
  form: UseFormReturn<DebtFormValues, unknown, DebtFormOutput>;
  canEditName: boolean;
  canEditCurrency: boolean;
}

/** `children` go between the name and the due date. */
function DebtFields({
  form: { control, setValue },
  canEditName,
  canEditCurrency,
  children,
}: DebtFieldsProps): ReactNode {
  const { t } = useTranslation('debts');
  const [currency, direction] = useWatch({ control, name: ['currency', 'direction'] });
  return (
    <>
      <FormAmountInput
        control={control}
        name="amount"
        currency={currency}
        onCurrencyChange={canEditCurrency ? (newCurrency) => setValue('currency', newCurrency) : undefined}
        autoFocus
      />
      {canEditName && (
        <FormTextField
          control={control}
          name="counterpartyName"
          label={t(`form.names.${direction}`)}
          placeholder={t('form.namePlaceholder')}
          autoCapitalize="words"
        />
      )}
      {children}
      <FormDateField
        control={control}
        name="dueAt"
        label={t('form.dueDate')}
        placeholder={t('form.noDueDate')}
        isClearable
      />
    </>
  );
}

export function NewDebtSheet({ direction }: { direction: DebtDirection }): ReactNode {
  const { t } = useTranslation('debts');
  const { openScreen } = useAppNavigation();
  const { runCommand } = useCommand();
  const { sendDebt } = useDebtSigning();
  const [id] = useState(createId);
  const form = useSchemaForm(debtFormSchema, {
    direction,
    amount: '',
    currency: useCurrentUser().currency,
    counterpartyName: '',
    counterpartyEmail: '',
    dueAt: null,
  });

  async function createDebt({ terms, ...fields }: DebtFormOutput): Promise<void> {
    await runCommand('debt.create', { id, ...fields, ...terms });
    // The debt is saved either way, and its screen offers to send it again.
    if (fields.counterpartyEmail) await sendDebt({ id, email: fields.counterpartyEmail }).catch(showErrorToast);
    openScreen('Debt', { debtId: id });
  }

  return (
    <FormSheet title={t('newDebt')} form={form} onSubmit={createDebt} isOnline>
      <FormSegmentedField
        control={form.control}
        name="direction"
        label={t('directionLabel')}
        isLabelHidden
        options={debtDirectionSchema.options.map((value) => ({ value, label: t(`form.directions.${value}`) }))}
      />
      <DebtFields form={form} canEditName canEditCurrency>
        <EmailField
          control={form.control}
          name="counterpartyEmail"
          label={t('form.email')}
          hint={t('form.emailHint')}
          autoComplete="off"
        />
      </DebtFields>
    </FormSheet>
  );
}

export function EditDebtSheet({
  details: { debt, userId, signatures, payments },
}: {
  details: DebtDetails;
}): ReactNode {
  const { t } = useTranslation('debts');
  const { runCommands } = useCommand();
  const { id, direction, currency, dueAt } = debt;
  const form = useSchemaForm(debtFormSchema, {
    direction,
    amount: toAmountText(debt.amount, currency),
    currency,
    counterpartyName: debt.counterpartyName,
    counterpartyEmail: '',
    dueAt,
  });

  async function updateDebt({ terms, counterpartyName }: DebtFormOutput): Promise<void> {
    const calls: CommandCall[] = [];
    if (!isMatch(debt, terms)) calls.push({ type: 'debt.update', input: { id, terms } });
    if (counterpartyName !== debt.counterpartyName)
      calls.push({ type: 'debt.rename', input: { id, counterpartyName } });
    if (calls.length > 0) await runCommands(calls);
  }

  return (
    <FormSheet title={t('editDebt')} form={form} onSubmit={updateDebt}>
      {isShared(debt) && signatures.length > 0 && <Notice tone="warning" message={t('form.clearsSignatures')} />}
      <DebtFields
        form={form}
        canEditName={canRenameCounterparty(debt, userId)}
        canEditCurrency={payments.length === 0}
      />
    </FormSheet>
  );
}
