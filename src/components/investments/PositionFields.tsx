import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import type { TradeSide } from '@/core/investments/records';
import { FormNumberField, FormSegmentedField, FormSwitchField, FormTextField } from '@/src/components/form';
import { useAccountCash } from '@/src/hooks/useInvestments';
import { formatMoney } from '@/src/utils/format';
import { AMOUNT_MODES, checkTotalText, type PositionDraft, type PositionValues } from '@/src/validation/investments';
import { checkDecimalText } from '@/src/validation/numbers';
import { describeUnitPrice } from './holdingAppearance';

interface PositionFieldProps {
  control: Control<PositionValues, unknown, PositionDraft>;
  account: Account;
  side: TradeSide;
}

export function SymbolField({ control }: Pick<PositionFieldProps, 'control'>): ReactNode {
  const { t } = useTranslation('investments');
  return (
    <FormTextField
      control={control}
      name="symbol"
      label={t('form.symbol')}
      hint={t('form.symbolHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      autoFocus
    />
  );
}

/** The amount, entered in total or per unit, with the other reading shown under it. */
export function AmountFields({ control, account: { currency }, side }: PositionFieldProps): ReactNode {
  const { t } = useTranslation('investments');
  const [quantity, amountMode, amount] = useWatch({ control, name: ['quantity', 'amountMode', 'amount'] });

  function describeOtherReading(): string {
    const units = checkDecimalText(quantity);
    const total = checkTotalText({ quantity, amountMode, amount }, currency);
    if (units.message || total.message) return t(`${side}.totalHint`);
    return amountMode === 'perUnit'
      ? t('form.totalResult', { amount: formatMoney(total.value, currency) })
      : describeUnitPrice(total.value, units.value, currency);
  }

  return (
    <>
      <FormSegmentedField
        control={control}
        name="amountMode"
        label={t('form.amountMode')}
        isLabelHidden
        options={AMOUNT_MODES.map((value) => ({ value, label: t(`form.modes.${value}`) }))}
      />
      <FormNumberField
        control={control}
        name="amount"
        label={t(amountMode === 'perUnit' ? 'form.unitPrice' : `${side}.total`)}
        hint={describeOtherReading()}
        unit={currency}
      />
    </>
  );
}

export function CashField({ control, account, side }: PositionFieldProps): ReactNode {
  const { t } = useTranslation('investments');
  const amount = formatMoney(useAccountCash(account), account.currency);
  return (
    <FormSwitchField
      control={control}
      name="usesCash"
      label={t(`${side}.usesCash`)}
      hint={t('form.cash', { account: account.name, amount })}
    />
  );
}
