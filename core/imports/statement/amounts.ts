import sumBy from 'lodash/sumBy';
import { getCurrencyDecimals } from '@/core/money';
import { splitNumber } from '@/core/money/parse';
import { readAmountCell } from '../numberCells';
import { getCell, type Rejection, type TableRow } from '../table';
import type { StatementMapping } from './protocol';
import { readDirection, type Direction } from './vocabulary';

/** A number as written, and the direction that its column or a word gives it. */
interface AmountEntry {
  text: string;
  direction: Direction | null;
}

const DIRECTION_SUFFIX = /^(.*\d) ?\(?(cr|dr|db|[cdsh])\.?\)?$/i;

/** Splits a cell such as `12.50 CR`. */
function splitDirectionSuffix(cell: string): AmountEntry {
  const [, text, suffix] = DIRECTION_SUFFIX.exec(cell) ?? [];
  return text && suffix ? { text, direction: readDirection(suffix) } : { text: cell, direction: null };
}

export function isAmountCell(cell: string): boolean {
  return splitNumber(splitDirectionSuffix(cell).text) !== null;
}

/** Returns 0 for zero and for text that is not a number. */
export function getWrittenSign(cell: string): -1 | 0 | 1 {
  const parts = splitNumber(splitDirectionSuffix(cell).text);
  if (!parts || Number(parts.integer + parts.fraction) === 0) return 0;
  return parts.isNegative ? -1 : 1;
}

export function listAmountEntries(row: TableRow, mapping: StatementMapping): AmountEntry[] {
  if (mapping.amountColumn === null) {
    return [
      { text: splitDirectionSuffix(getCell(row, mapping.debitColumn)).text, direction: 'out' },
      { text: splitDirectionSuffix(getCell(row, mapping.creditColumn)).text, direction: 'in' },
    ];
  }
  const { text, direction } = splitDirectionSuffix(getCell(row, mapping.amountColumn));
  return [{ text, direction: direction ?? readDirection(getCell(row, mapping.directionColumn)) }];
}

/** Returns the factor for numbers without a direction, or null if the file marks both directions everywhere else. */
function getUnmarkedFactor(entries: readonly AmountEntry[]): number | null {
  const hasDirection = (direction: Direction): boolean => entries.some((entry) => entry.direction === direction);
  const isSigned = entries.some(({ text, direction }) => direction === null && getWrittenSign(text) < 0);
  if (isSigned || !hasDirection('in')) return 1;
  return hasDirection('out') ? null : -1;
}

/**
 * Returns a function that reads the signed amount of a row. Banks write debits and credits with either sign, so the
 * usual sign of each is taken from `rows`, and an entry with the other sign is a reversal.
 */
export function createAmountReader(
  rows: readonly TableRow[],
  mapping: StatementMapping,
  currency: string
): (row: TableRow) => { amount: number } | Rejection {
  const entries = rows.flatMap((row) => listAmountEntries(row, mapping));
  const getUsualSign = (direction: Direction): number =>
    sumBy(entries, (entry) => (entry.direction === direction ? getWrittenSign(entry.text) : 0)) < 0 ? -1 : 1;
  const factors = { in: getUsualSign('in'), out: -getUsualSign('out') };
  const unmarkedFactor = getUnmarkedFactor(entries);
  const readCell = (cell: string): { amount: number } | Rejection =>
    readAmountCell(cell, getCurrencyDecimals(currency), mapping.decimalSeparator);

  function getFactor(row: TableRow, direction: Direction | null): number | null {
    if (direction) return factors[direction];
    return getCell(row, mapping.directionColumn) === '' ? unmarkedFactor : null;
  }

  return (row) => {
    let total = 0;
    for (const { text, direction } of listAmountEntries(row, mapping)) {
      const reading = readCell(text);
      if ('reason' in reading) return reading;
      const factor = getFactor(row, direction);
      if (factor === null) return { reason: 'It does not say whether the money went in or out' };
      total += reading.amount * factor;
    }
    const fee = readCell(getCell(row, mapping.feeColumn));
    if ('reason' in fee) return fee;
    const amount = (mapping.invertsSign ? -total : total) - Math.abs(fee.amount);
    return amount === 0 ? { reason: 'Its amount is empty or zero' } : { amount };
  };
}
