import { z } from 'zod';
import type { ExpenseMoney } from '@/core/expenses/records';
import { findConversionError } from '@/core/expenses/split';
import { currencySchema } from '@/core/records/fields';
import { toAmountText, toDecimalText } from '@/src/utils/format';
import { checkAmountText, checkDecimalText } from './numbers';

type Conversion = Pick<ExpenseMoney, 'amount' | 'currency' | 'rate' | 'chargedAmount'>;

/** An amount in any currency with its rate or charged amount, as typed. Shared and business expenses have these. */
export const conversionFieldsSchema = z.object({
  amount: z.string(),
  currency: currencySchema,
  conversionMode: z.enum(['rate', 'chargedAmount']),
  rate: z.string(),
  chargedAmount: z.string(),
});
export type ConversionFormValues = z.infer<typeof conversionFieldsSchema>;

interface ConversionReading {
  /** Unreadable numbers are zero. */
  conversion: Conversion;
  /** Messages by form field path. */
  errors: Map<string, string>;
}

export function getConversionFormValues(prefill: Partial<Conversion>, groupCurrency: string): ConversionFormValues {
  const { amount, currency = groupCurrency, rate, chargedAmount } = prefill;
  return {
    amount: toAmountText(amount, currency),
    currency,
    conversionMode: chargedAmount ? 'chargedAmount' : 'rate',
    rate: toDecimalText(rate),
    chargedAmount: toAmountText(chargedAmount, groupCurrency),
  };
}

/** Returns the value of a checked field, and adds its message to `errors` if it has one. */
export function collectField<Value>(
  errors: Map<string, string>,
  path: string,
  { value, message }: { value: Value; message?: string }
): Value {
  if (message) errors.set(path, message);
  return value;
}

/** Reads the fields as typed so far. Both the live preview and validation use it. */
export function readConversionFields(fields: ConversionFormValues, groupCurrency: string): ConversionReading {
  const { currency, conversionMode } = fields;
  const errors = new Map<string, string>();

  const amount = collectField(errors, 'amount', checkAmountText(fields.amount, currency));
  const isForeign = currency !== groupCurrency;
  const rate =
    isForeign && conversionMode === 'rate' && fields.rate.trim()
      ? collectField(errors, 'rate', checkDecimalText(fields.rate))
      : null;
  const chargedAmount =
    isForeign && conversionMode === 'chargedAmount'
      ? collectField(errors, 'chargedAmount', checkAmountText(fields.chargedAmount, groupCurrency))
      : null;

  const conversion = { amount, currency, rate, chargedAmount };
  const conversionError = findConversionError(conversion, groupCurrency);
  if (conversionError && errors.size === 0) errors.set(conversionMode, conversionError);
  return { conversion, errors };
}
