import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';
import { computeMarketValue } from '@/core/investments/portfolio';
import { symbolSchema, type TradeTerms } from '@/core/investments/records';
import { dateSchema } from '@/core/records/fields';
import { getToday, toAmountText, toDecimalText } from '@/src/utils/format';
import { formatDecimal } from '@/src/utils/formatNumbers';
import { addFieldIssue, checkAmountText, checkDecimalText, readDecimalField, readTextField } from './numbers';

export const AMOUNT_MODES = ['total', 'perUnit'] as const;

/** The fields of the holding and trade forms. Each form shows the ones it needs. */
const positionValuesSchema = z.object({
  symbol: z.string(),
  quantity: z.string(),
  amountMode: z.enum(AMOUNT_MODES),
  amount: z.string(),
  date: dateSchema,
  usesCash: z.boolean(),
});
export type PositionValues = z.infer<typeof positionValuesSchema>;

export interface PositionDraft extends TradeTerms {
  symbol: string;
}

export function toPositionValues(draft: Partial<PositionDraft>, currency: string): PositionValues {
  return {
    symbol: draft.symbol ?? '',
    quantity: toDecimalText(draft.quantity),
    amountMode: 'total',
    amount: toAmountText(draft.amount, currency),
    date: draft.date ?? getToday(),
    usesCash: draft.usesCash ?? false,
  };
}

/** Returns the total in minor units, whether it was entered as a total or per unit. */
export function checkTotalText(
  { quantity, amountMode, amount }: Pick<PositionValues, 'quantity' | 'amountMode' | 'amount'>,
  currency: string
): { value: number; message?: string } {
  if (amountMode === 'total') return checkAmountText(amount, currency, 'nonNegative');
  const price = checkDecimalText(amount, 'nonNegative');
  const total = computeMarketValue(checkDecimalText(quantity).value, price.value, currency);
  return total === null
    ? { value: 0, message: t('common:amountErrors.tooLarge') }
    : { value: total, message: price.message };
}

interface PositionRules {
  currency: string;
  allowsZeroQuantity?: boolean;
  maxQuantity?: string;
}

export function createPositionFormSchema({
  currency,
  allowsZeroQuantity,
  maxQuantity,
}: PositionRules): z.ZodType<PositionDraft, PositionValues> {
  return positionValuesSchema.transform((values, context) => {
    const symbol = readTextField(context, 'symbol', values.symbol, symbolSchema);
    const quantity = readDecimalField(
      context,
      'quantity',
      values.quantity,
      allowsZeroQuantity ? 'nonNegative' : 'positive'
    );
    if (maxQuantity !== undefined && new Big(quantity).gt(maxQuantity)) {
      addFieldIssue(context, 'quantity', t('investments:form.exceedsHeld', { quantity: formatDecimal(maxQuantity) }));
    }

    const total = checkTotalText(values, currency);
    if (total.message) addFieldIssue(context, 'amount', total.message);
    return { symbol, quantity, amount: total.value, date: values.date, usesCash: values.usesCash };
  });
}

export const priceFormSchema = z
  .object({ price: z.string() })
  .transform(({ price }, context) => ({ price: readDecimalField(context, 'price', price) }));
