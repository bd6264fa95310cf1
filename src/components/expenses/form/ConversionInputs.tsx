import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ExpenseMoney } from '@/core/expenses/records';
import { convertToGroupCurrency } from '@/core/expenses/split';
import { FormNumberField, FormSegmentedField } from '@/src/components/form';
import { Chip, ChipRow, Stack } from '@/src/components/ui';
import { formatMoney, toDecimalText } from '@/src/utils/format';
import { conversionFieldsSchema, readConversionFields, type ConversionFormValues } from '@/src/validation/conversion';

const CONVERSION_MODES = conversionFieldsSchema.shape.conversionMode.options;

interface ConversionInputsProps {
  groupCurrency: string;
  /** Newest first. The latest rate for the chosen currency is offered again. */
  pastExpenses: readonly Pick<ExpenseMoney, 'currency' | 'rate'>[];
}

/**
 * Asks for the rate or the charged amount, and renders nothing for an amount in `groupCurrency`.
 * Must be inside a `FormProvider` whose form has the fields of `ConversionFormValues`.
 */
export function ConversionInputs({ groupCurrency, pastExpenses }: ConversionInputsProps): ReactNode {
  const { t } = useTranslation('expenses');
  const { control, setValue } = useFormContext<ConversionFormValues>();
  const [amount, currency, conversionMode, rate, chargedAmount] = useWatch({
    control,
    name: ['amount', 'currency', 'conversionMode', 'rate', 'chargedAmount'],
  });
  if (currency === groupCurrency) return null;

  const { conversion } = readConversionFields({ amount, currency, conversionMode, rate, chargedAmount }, groupCurrency);
  const converted = convertToGroupCurrency(conversion, groupCurrency);
  const lastRate = toDecimalText(
    pastExpenses.find((expense) => expense.currency === currency && expense.rate !== null)?.rate
  );
  return (
    <Stack gap="sm">
      <FormSegmentedField
        control={control}
        name="conversionMode"
        label={t('form.conversion', { currency: groupCurrency })}
        isLabelHidden
        options={CONVERSION_MODES.map((value) => ({ value, label: t(`form.conversionModes.${value}`) }))}
      />
      {conversionMode === 'rate' ? (
        <>
          <FormNumberField
            control={control}
            name="rate"
            label={t('form.rate', { currency, groupCurrency })}
            hint={converted ? t('form.converted', { amount: formatMoney(converted, groupCurrency) }) : undefined}
          />
          {lastRate !== '' && rate === '' && (
            <ChipRow>
              <Chip
                label={t('form.lastRate', { rate: lastRate })}
                onPress={() => setValue('rate', lastRate, { shouldValidate: true })}
              />
            </ChipRow>
          )}
        </>
      ) : (
        <FormNumberField
          control={control}
          name="chargedAmount"
          label={t('form.chargedAmount', { currency: groupCurrency })}
        />
      )}
    </Stack>
  );
}
