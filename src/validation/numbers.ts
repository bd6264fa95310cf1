import { t } from 'i18next';
import { z } from 'zod';
import { getCurrencyDecimals, parseDecimal, validateAmount, type AmountError } from '@/core/money';
import { decimalSchema, positiveDecimalSchema } from '@/core/records/fields';
import { toDecimalText } from '@/src/utils/format';
import { LOCALE } from '@/src/utils/locale';

// For use inside a form schema's `transform`. An invalid field adds an issue at `path`, which fails the parse, and
// the returned placeholder is never submitted.

type Sign = 'positive' | 'nonNegative' | 'any';

export function addFieldIssue(context: z.RefinementCtx, path: string, message: string): void {
  context.addIssue({ code: 'custom', path: path.split('.'), message });
}

/**
 * Returns `text` parsed by `schema`. Zod skips a `transform` if its input has an issue, so a form that reads numbers
 * there reads its required text there too, and reports all errors at once.
 */
export function readTextField<Output>(
  context: z.RefinementCtx,
  path: string,
  text: string,
  schema: z.ZodType<Output, string>
): Output {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  for (const { message } of result.error.issues) addFieldIssue(context, path, message);
  return z.NEVER;
}

function describeInvalidNumber(): string {
  return t('common:amountErrors.invalid', { example: toDecimalText('12.50') });
}

function describeAmountError(error: AmountError, currency: string): string {
  if (error === 'invalid') return describeInvalidNumber();
  if (error !== 'tooManyDecimals') return t(`common:amountErrors.${error}`);
  const decimals = getCurrencyDecimals(currency);
  return decimals === 0
    ? t('common:amountErrors.noDecimals', { currency })
    : t('common:amountErrors.tooManyDecimals', { currency, decimals });
}

export function checkAmountText(
  text: string,
  currency: string,
  sign: Sign = 'positive'
): { value: number; message?: string } {
  const result = validateAmount(text, currency, LOCALE);
  if ('error' in result) return { value: 0, message: describeAmountError(result.error, currency) };
  if (sign === 'positive' && result.amount <= 0) return { value: 0, message: t('common:amountErrors.notPositive') };
  if (sign === 'nonNegative' && result.amount < 0) return { value: 0, message: t('common:amountErrors.negative') };
  return { value: result.amount };
}

export function checkDecimalText(
  text: string,
  sign: Exclude<Sign, 'any'> = 'positive'
): { value: string; message?: string } {
  const decimal = parseDecimal(text);
  if (decimal === null) return { value: '0', message: describeInvalidNumber() };
  if (decimal.startsWith('-'))
    return {
      value: '0',
      message: t(sign === 'positive' ? 'common:amountErrors.notPositive' : 'common:amountErrors.negative'),
    };
  const message = (sign === 'positive' ? positiveDecimalSchema : decimalSchema).safeParse(decimal).error?.issues[0]
    ?.message;
  return message ? { value: '0', message } : { value: decimal };
}

/** Returns `text` as minor units of `currency`. */
export function readAmountField(
  context: z.RefinementCtx,
  path: string,
  text: string,
  currency: string,
  sign?: Sign
): number {
  const { value, message } = checkAmountText(text, currency, sign);
  if (message) addFieldIssue(context, path, message);
  return value;
}

/** Returns `text` as a decimal string, for a rate, price, quantity or percent. */
export function readDecimalField(
  context: z.RefinementCtx,
  path: string,
  text: string,
  sign?: Exclude<Sign, 'any'>
): string {
  const { value, message } = checkDecimalText(text, sign);
  if (message) addFieldIssue(context, path, message);
  return value;
}
