import { z } from 'zod';
import {
  hasAmbiguousSeparator,
  readSeparatorAsGrouping,
  scaleNumber,
  splitNumber,
  type AmountError,
} from '@/core/money/parse';
import { truncateText, type Rejection } from './table';

export const decimalSeparatorSchema = z.enum(['.', ',']);
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;

const MAX_QUOTED_LENGTH = 40;

const ERROR_DESCRIPTIONS: Record<AmountError, string> = {
  empty: 'is not an amount',
  invalid: 'is not an amount',
  tooManyDecimals: 'has more decimals than the currency',
  tooLarge: 'is too large',
};

/** Spreadsheets and banks write a dash where there is no amount. */
export function isBlankAmountCell(cell: string): boolean {
  return /^[-–—]*$/.test(cell);
}

export function isAmbiguousNumberCell(cell: string): boolean {
  const parts = splitNumber(cell);
  return parts !== null && hasAmbiguousSeparator(parts);
}

/** Returns the decimal separator of a file in which the last separator of `cell` has the given role. */
export function inferDecimalSeparator(cell: string, role: 'decimal' | 'grouping'): DecimalSeparator | null {
  const lastSeparator = /([.,])\d+\D*$/.exec(cell)?.[1];
  if (!lastSeparator) return null;
  if (role === 'decimal') return lastSeparator === '.' ? '.' : ',';
  return lastSeparator === '.' ? ',' : '.';
}

/** Returns the decimal separator that the unambiguous numbers in `cells` agree on, or null. */
export function detectDecimalSeparator(cells: readonly string[]): DecimalSeparator | null {
  let detected: DecimalSeparator | null = null;
  for (const cell of new Set(cells)) {
    const parts = splitNumber(cell);
    if (!parts || hasAmbiguousSeparator(parts)) continue;
    const separator = inferDecimalSeparator(cell, parts.fraction === '' ? 'grouping' : 'decimal');
    if (separator && detected && separator !== detected) return null;
    detected ??= separator;
  }
  return detected;
}

/** Reads `cell` in units of 10 to the power of `-decimals`. A blank cell is zero. */
export function readAmountCell(
  cell: string,
  decimals: number,
  decimalSeparator: DecimalSeparator | null
): { amount: number } | Rejection {
  if (isBlankAmountCell(cell)) return { amount: 0 };
  const toRejection = (error: AmountError): Rejection => ({
    reason: `“${truncateText(cell, MAX_QUOTED_LENGTH)}” ${ERROR_DESCRIPTIONS[error]}`,
  });
  const parts = splitNumber(cell);
  if (!parts) return toRejection('invalid');
  const isGrouped = hasAmbiguousSeparator(parts) && parts.onlySeparator !== decimalSeparator;
  const result = scaleNumber(isGrouped ? readSeparatorAsGrouping(parts) : parts, decimals);
  return 'error' in result ? toRejection(result.error) : result;
}
