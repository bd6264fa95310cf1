import Big from 'big.js';
import { LIMITS } from '@/core/limits';
import { getCurrencyDecimals, isCurrencyCode } from './currency';
import { getLocaleSeparators } from './format';

export type AmountError = 'empty' | 'invalid' | 'tooManyDecimals' | 'tooLarge';

export interface NumberParts {
  isNegative: boolean;
  integer: string;
  fraction: string;
  /** Set when the text has exactly one separator, which could be a decimal or a grouping separator. */
  onlySeparator: string | null;
}

const NUMBER_WITH_AFFIXES = /^((?:[^\d.,]*[a-z]\.)?[^\d.,]*)([\d.,](?:[\d.,'’\s]*[\d.,])?)(\D*)$/i;
const CURRENCY_SYMBOL = /^([a-z]{0,3}[$£-¥₠-₿฿֏﷼￥円元]|(kr|zł|kč|ft|lei|лв|руб|грн|ден|rs|rp|rm|r|s?fr|tl)\.?)$/i;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$/;
const LAKH_GROUPED_INTEGER = /^[1-9]\d?(,\d{2})+,\d{3}$/;
const NEGATIVE_SIGNS = ['-', '−', '–', '()'];
const MAX_TEXT_LENGTH = 64;

/** Arabic and Persian keypads produce their own digits and decimal separator. */
function normalizeDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace('٫', '.');
}

/** Splits a number with an optional sign, currency and grouping into its digits. Null if `text` is not a number. */
export function splitNumber(text: string): NumberParts | null {
  const match = text.length <= MAX_TEXT_LENGTH && NUMBER_WITH_AFFIXES.exec(normalizeDigits(text));
  if (!match) return null;
  const [, prefix = '', rawBody = '', suffix = ''] = match;

  const sign = (prefix + suffix).replace(/[^-−–+()]/g, '');
  const isNegative = NEGATIVE_SIGNS.includes(sign);
  if (!isNegative && sign !== '' && sign !== '+') return null;

  const units = [prefix, suffix].map((affix) => affix.replace(/[-−–+()\s]/g, '')).filter(Boolean);
  if (!units.every((unit) => CURRENCY_SYMBOL.test(unit) || isCurrencyCode(unit.toUpperCase()))) return null;

  const body = rawBody.replace(/['’\s]/g, ' ');
  const separators: string[] = body.match(/[.,]/g) ?? [];
  const lastSeparator = separators[separators.length - 1] ?? '.';
  // A separator that occurs more than once can only be grouping.
  const segments = body.split(lastSeparator);
  const [integer = '', fraction = ''] = segments.length === 2 ? segments : [body];

  const isUngrouped = /^\d*$/.test(integer);
  if (!isUngrouped && !GROUPED_INTEGER.test(integer) && !LAKH_GROUPED_INTEGER.test(integer)) return null;
  if (!/^\d*$/.test(fraction) || integer + fraction === '') return null;
  return {
    isNegative,
    integer: integer.replace(/\D/g, ''),
    fraction,
    onlySeparator: isUngrouped && separators.length === 1 ? lastSeparator : null,
  };
}

/** True for a number such as `1.234`, whose only separator is valid both as decimal and as grouping separator. */
export function hasAmbiguousSeparator({ onlySeparator, integer, fraction }: NumberParts): boolean {
  return onlySeparator !== null && fraction.length === 3 && /^[1-9]\d{0,2}$/.test(integer);
}

export function readSeparatorAsGrouping(parts: NumberParts): NumberParts {
  return { ...parts, integer: parts.integer + parts.fraction, fraction: '', onlySeparator: null };
}

/** Returns the number times 10 to the power of `decimals`. Never rounds. */
export function scaleNumber(
  { isNegative, integer, fraction }: NumberParts,
  decimals: number
): { amount: number } | { error: AmountError } {
  if (/[1-9]/.test(fraction.slice(decimals))) return { error: 'tooManyDecimals' };
  const magnitude = Number(integer + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (magnitude > LIMITS.amountMinorUnits) return { error: 'tooLarge' };
  return { amount: isNegative ? 0 - magnitude : magnitude };
}

/** Parses a rate, price, quantity or percent to a decimal string. A single point or comma is the decimal separator. */
export function parseDecimal(text: string): string | null {
  const parts = splitNumber(text.trim());
  if (!parts) return null;
  const magnitude = new Big(`${parts.integer || '0'}.${parts.fraction || '0'}`);
  return `${parts.isNegative && magnitude.gt(0) ? '-' : ''}${magnitude.toFixed()}`;
}

/** Parses `text` to minor units, or names the reason it cannot. Never rounds. */
export function validateAmount(
  text: string,
  currency: string,
  locale: string
): { amount: number } | { error: AmountError } {
  if (text.trim() === '') return { error: 'empty' };
  const parts = splitNumber(text.trim());
  if (!parts) return { error: 'invalid' };

  const decimals = getCurrencyDecimals(currency);
  const couldBeGrouping = parts.onlySeparator !== null && parts.fraction.length === 3 && decimals < 3;
  if (!couldBeGrouping) return scaleNumber(parts, decimals);
  const isGrouping = parts.onlySeparator === getLocaleSeparators(locale).grouping && hasAmbiguousSeparator(parts);
  return isGrouping ? scaleNumber(readSeparatorAsGrouping(parts), decimals) : { error: 'tooManyDecimals' };
}

export function parseAmount(text: string, currency: string, locale: string): number | null {
  const result = validateAmount(text, currency, locale);
  return 'amount' in result ? result.amount : null;
}
