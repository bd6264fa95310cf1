import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { Refusal } from '@/core/commands/refusal';
import { isDateCell } from '../dateCells';
import { isBlankAmountCell, readAmountCell } from '../numberCells';
import { getWrittenSign, isAmountCell } from './amounts';
import type { Column, StatementLayout } from './layout';
import { MAX_DESCRIPTION_COLUMN_COUNT, type StatementMapping } from './protocol';
import { isHeadingOf, readDirection, toWords, type HeadingKind } from './vocabulary';

interface MoneyColumns {
  amount?: Column;
  debit?: Column;
  credit?: Column;
}

const MAX_CURRENCY_DECIMALS = 3;

function hasHeading({ heading }: Column, ...kinds: HeadingKind[]): boolean {
  return kinds.some((kind) => isHeadingOf(kind, heading));
}

/** True if at least half of `items` pass `predicate`, which includes an empty list. */
function isTrueOfMost<Item>(items: readonly Item[], predicate: (item: Item, index: number) => boolean): boolean {
  return items.filter(predicate).length * 2 >= items.length;
}

function isNumericColumn({ cells }: Column): boolean {
  const filledCells = cells.filter((cell) => !isBlankAmountCell(cell));
  return isTrueOfMost(filledCells, isAmountCell);
}

const hasNonZeroAmount = ({ cells }: Column): boolean => cells.some((cell) => getWrittenSign(cell) !== 0);
const hasNegativeAmount = ({ cells }: Column): boolean => cells.some((cell) => getWrittenSign(cell) < 0);

/** Prefers the date of the purchase to the date on which the bank posted it. */
function findDateColumn(columns: readonly Column[]): Column | undefined {
  return sortBy(
    columns.filter(({ cells }) => isTrueOfMost(cells, isDateCell)),
    (column) => !hasHeading(column, 'date'),
    (column) => hasHeading(column, 'secondaryDate')
  )[0];
}

function findMoneyColumnsByHeading(columns: readonly Column[], currency: string): MoneyColumns | undefined {
  const [numericColumns, otherColumns] = partition(columns, isNumericColumn);
  // A named side with unreadable cells is still mapped, so that its rows are reported instead of lost.
  const sideCandidates = [...numericColumns, ...otherColumns.filter(({ heading }) => !toWords(heading).includes(' '))];
  const debit = sideCandidates.find((column) => hasHeading(column, 'debit') && !hasHeading(column, 'credit'));
  const credit = sideCandidates.find((column) => hasHeading(column, 'credit') && !hasHeading(column, 'debit'));
  const amounts = numericColumns.filter(
    (column) => column !== debit && column !== credit && hasHeading(column, 'amount') && hasNonZeroAmount(column)
  );
  const preferred =
    amounts.find((column) => hasHeading(column, 'netAmount')) ??
    amounts.find(({ heading }) => toWords(heading).split(' ').includes(currency.toLowerCase()));
  if (debit && credit && !(preferred && hasNegativeAmount(preferred))) return { debit, credit };
  const amount = preferred ?? amounts[0];
  return findComplementaryColumns(amounts) ?? (amount && { amount });
}

/** Finds two adjacent columns of which no row fills both. Debits come first unless a heading or sign says otherwise. */
function findComplementaryColumns(columns: readonly Column[]): MoneyColumns | undefined {
  for (const first of columns) {
    const second = columns.find(({ index }) => index === first.index + 1);
    if (!second) continue;
    const overlaps = first.cells.some(
      (cell, index) => getWrittenSign(cell) * getWrittenSign(second.cells[index] ?? '')
    );
    if (overlaps) continue;
    const hasCreditFirst =
      hasHeading(first, 'credit') ||
      hasHeading(second, 'debit') ||
      (hasNegativeAmount(second) && !hasNegativeAmount(first) && !hasHeading(first, 'debit'));
    return hasCreditFirst ? { debit: second, credit: first } : { debit: first, credit: second };
  }
  return undefined;
}

/** True if `balance` changes by `amount` from row to row, whether the file is sorted oldest or newest first. */
function isRunningBalanceOf(balance: Column, amount: Column): boolean {
  const readValue = ({ cells }: Column, index: number): number => {
    const reading = readAmountCell(cells[index] ?? '', MAX_CURRENCY_DECIMALS, null);
    return 'amount' in reading ? reading.amount : NaN;
  };
  const changes = balance.cells.slice(1).map((_, index) => readValue(balance, index + 1) - readValue(balance, index));
  return (
    changes.length > 0 &&
    isTrueOfMost(changes, (change, index) => [readValue(amount, index + 1), -readValue(amount, index)].includes(change))
  );
}

function findMoneyColumnsByContent(columns: readonly Column[]): MoneyColumns | undefined {
  const filledColumns = columns.filter(hasNonZeroAmount);
  // A column of plain digits beside one with signs or decimals holds reference numbers.
  const formattedColumns = filledColumns.filter(({ cells }) => cells.some((cell) => /\D/.test(cell)));
  const candidates = formattedColumns.length > 0 ? formattedColumns : filledColumns;
  const [amount] = sortBy(
    candidates,
    (column) => candidates.slice(0, 3).some((other) => other !== column && isRunningBalanceOf(column, other)),
    ({ cells }) => !isTrueOfMost(cells, isAmountCell),
    (column) => !hasNegativeAmount(column)
  );
  const isSignedAmount = amount?.cells.every(isAmountCell) && hasNegativeAmount(amount);
  const pair = findComplementaryColumns(isSignedAmount ? candidates : filledColumns);
  return pair ?? (amount && { amount });
}

function findMoneyColumns(columns: readonly Column[], currency: string): MoneyColumns | undefined {
  const candidates = columns.filter(
    (column) =>
      !hasHeading(column, 'balance', 'fee') &&
      (hasHeading(column, 'amount') || !hasHeading(column, 'identifier', 'date'))
  );
  const domesticCandidates = candidates.filter((column) => !hasHeading(column, 'foreign'));
  return (
    findMoneyColumnsByHeading(domesticCandidates, currency) ??
    findMoneyColumnsByContent(candidates.filter(isNumericColumn))
  );
}

function findDirectionColumn(columns: readonly Column[], amount: Column): Column | undefined {
  return columns.find((column) => {
    const filledCells = column.cells.filter(Boolean);
    const hasDirectionWords = isTrueOfMost(filledCells, (cell) => readDirection(cell) !== null);
    if (filledCells.every(isBlankAmountCell) || !hasDirectionWords) return false;
    if (hasHeading(column, 'owner', 'status', 'description')) return false;
    // Words add nothing to a file that writes money out as negative numbers.
    const debitCells = amount.cells.filter((_, index) => readDirection(column.cells[index] ?? '') === 'out');
    const hasOnlyDirectionWords = column.cells.every((cell) => readDirection(cell) !== null);
    return !hasNegativeAmount(amount) || (hasOnlyDirectionWords && sumBy(debitCells, getWrittenSign) > 0);
  });
}

function findDescriptionColumns(columns: readonly Column[]): Column[] {
  const isText = (cell: string): boolean => cell !== '' && !isAmountCell(cell) && !isDateCell(cell);
  const candidates = columns.filter((column) => !hasHeading(column, 'owner', 'foreign'));
  const namedColumns = sortBy(
    candidates.filter((column) => hasHeading(column, 'counterparty', 'description')),
    (column) => !hasHeading(column, 'counterparty')
  );
  // The same text in every row describes the account, and "Debit" describes nothing.
  const specificColumns = namedColumns.filter(
    ({ cells }) => (cells[0] === '' || new Set(cells).size > 1) && !isTrueOfMost(cells, (cell) => !!readDirection(cell))
  );
  const secondaryColumns = candidates.filter((column) => hasHeading(column, 'secondaryDescription'));
  const preferredColumns = [specificColumns, namedColumns, secondaryColumns].find((group) =>
    group.some(({ cells }) => cells.some(Boolean))
  );
  if (preferredColumns) return preferredColumns.slice(0, MAX_DESCRIPTION_COLUMN_COUNT);

  const textColumns = columns.filter(({ cells }) => cells.some(isText));
  const longestColumn = maxBy(textColumns, ({ cells }) => [...new Set(cells)].join('').length);
  return longestColumn ? [longestColumn] : [];
}

/** Proposes the columns of a statement from its headings, and from its content where they do not help. */
export function proposeMapping({ key, columns }: StatementLayout, currency: string): StatementMapping {
  const date = findDateColumn(columns);
  if (!date) throw new Refusal(422, 'This does not look like a statement: no column holds dates');
  const money = findMoneyColumns(
    columns.filter((column) => column !== date),
    currency
  );
  if (!money) throw new Refusal(422, 'This does not look like a statement: no column holds the amounts');

  const otherColumns = columns.filter((column) => ![date, money.amount, money.debit, money.credit].includes(column));
  const direction = money.amount && findDirectionColumn(otherColumns, money.amount);
  const isFeeIncluded = !money.amount || hasHeading(money.amount, 'netAmount');
  const fee = isFeeIncluded ? undefined : otherColumns.find((column) => hasHeading(column, 'fee'));
  const descriptions = findDescriptionColumns(otherColumns.filter((column) => column !== direction));
  return {
    layout: key,
    dateColumn: date.index,
    descriptionColumns: descriptions.map(({ index }) => index),
    amountColumn: money.amount?.index ?? null,
    directionColumn: direction?.index ?? null,
    debitColumn: money.debit?.index ?? null,
    creditColumn: money.credit?.index ?? null,
    feeColumn: fee?.index ?? null,
    dateOrder: null,
    decimalSeparator: null,
    invertsSign: null,
  };
}
