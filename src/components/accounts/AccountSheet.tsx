import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { accountTypeSchema, type Account, type AccountType } from '@/core/accounts/records';
import {
  FormCurrencyField,
  FormNumberField,
  FormSegmentedField,
  FormSheet,
  FormTextField,
} from '@/src/components/form';
import { Inline, Section, Text } from '@/src/components/ui';
import { useAccountUsage } from '@/src/hooks/useAccounts';
import { useCommand } from '@/src/hooks/useCommand';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { toAmountText } from '@/src/utils/format';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import { accountFormSchema, getAccountFormValues, type AccountDraft } from '@/src/validation/accounts';

const DAY_FIELDS = ['statementDay', 'dueDay'] as const;

function CardFields({
  control,
}: {
  control: Control<z.input<typeof accountFormSchema>, unknown, AccountDraft>;
}): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  return (
    <Section
      title={t('form.cardDetails')}
      trailing={
        <Text variant="caption" color="muted">
          {t('common:optional')}
        </Text>
      }
    >
      <Inline gap="sm" align="flex-start">
        <FormNumberField control={control} name="creditLimit" label={t('form.creditLimit')} grows />
        <FormTextField
          control={control}
          name="lastFourDigits"
          label={t('form.lastFourDigits')}
          keyboardType="number-pad"
          maxLength={4}
          grows
        />
      </Inline>
      <Inline gap="sm" align="flex-start">
        {DAY_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`form.${name}`)}
            placeholder={t('form.dayPlaceholder')}
            keyboardType="number-pad"
            maxLength={2}
            grows
          />
        ))}
      </Inline>
    </Section>
  );
}

interface AccountSheetProps {
  /** The account to edit. If omitted, the sheet creates one. */
  account?: Account;
  /** The type that a new account starts with. */
  type?: AccountType;
}

export function AccountSheet({ account, type: initialType = 'bank' }: AccountSheetProps): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { runCommand } = useCommand();
  const user = useCurrentUser();
  const [id] = useState(() => account?.id ?? createId());
  const { isUsed, hasHoldings } = useAccountUsage(id);
  const form = useSchemaForm(
    accountFormSchema,
    getAccountFormValues(account ?? { type: initialType, currency: user.currency })
  );
  const { control } = form;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });

  function saveAccount(draft: AccountDraft): Promise<void> {
    return account
      ? runCommand('account.update', { id, ...pickChangedFields(account, draft) })
      : runCommand('account.create', { id, ...draft });
  }

  return (
    <FormSheet title={t(account ? 'form.editTitle' : 'newAccount')} form={form} onSubmit={saveAccount}>
      {!hasHoldings && (
        <FormSegmentedField
          control={control}
          name="type"
          label={t('form.type')}
          isLabelHidden
          options={accountTypeSchema.options.map((value) => ({ value, label: t(`form.shortTypes.${value}`) }))}
        />
      )}
      <FormTextField control={control} name="name" label={t('common:name')} autoFocus={!account} />
      <FormNumberField
        control={control}
        name="openingBalance"
        label={t(`form.openingBalance.${type}`)}
        hint={t('form.openingBalanceHint')}
        placeholder={toAmountText(0, currency)}
        unit={currency}
        allowsNegative
      />
      {!isUsed && <FormCurrencyField control={control} name="currency" label={t('common:currency')} />}
      {type === 'credit' && <CardFields control={control} />}
    </FormSheet>
  );
}
