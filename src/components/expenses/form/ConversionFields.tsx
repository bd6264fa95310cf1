import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToGroupCurrency } from '@/core/expenses/split';
import { FormNumberField, FormSegmentedField } from '@/src/components/form';
import { Chip, ChipRow, Stack } from '@/src/components/ui';
import { useGroupExpenses } from '@/src/hooks/useGroupLedger';
import { formatMoney, toDecimalText } from '@/src/utils/format';
import type { ExpenseFormPartProps } from './expenseFormTypes';
import { useMoneyReading } from './useMoneyReading';

const CONVERSION_MODES = ['rate', 'chargedAmount'] as const;

/** Asks for the rate or the charged amount. Renders nothing for an expense in the group's currency. */
export function ConversionFields({ form, group }: ExpenseFormPartProps): ReactNode {
  const { t } = useTranslation('expenses');
  const { values, money } = useMoneyReading({ form, group });
  const expenses = useGroupExpenses(group.team.id);
  const { currency } = values;
  const groupCurrency = group.team.currency;
  if (currency === groupCurrency) return null;

  const converted = convertToGroupCurrency(money, groupCurrency);
  const lastRate = toDecimalText(
    expenses.find((expense) => expense.currency === currency && expense.rate !== null)?.rate
  );
  return (
    <Stack gap="sm">
      <FormSegmentedField
        control={form.control}
        name="conversionMode"
        label={t('form.conversion', { currency: groupCurrency })}
        isLabelHidden
        options={CONVERSION_MODES.map((value) => ({ value, label: t(`form.conversionModes.${value}`) }))}
      />
      {values.conversionMode === 'rate' ? (
        <>
          <FormNumberField
            control={form.control}
            name="rate"
            label={t('form.rate', { currency, groupCurrency })}
            hint={converted ? t('form.converted', { amount: formatMoney(converted, groupCurrency) }) : undefined}
          />
          {lastRate !== '' && values.rate === '' && (
            <ChipRow>
              <Chip
                label={t('form.lastRate', { rate: lastRate })}
                onPress={() => form.setValue('rate', lastRate, { shouldValidate: true })}
              />
            </ChipRow>
          )}
        </>
      ) : (
        <FormNumberField
          control={form.control}
          name="chargedAmount"
          label={t('form.chargedAmount', { currency: groupCurrency })}
        />
      )}
    </Stack>
  );
}
