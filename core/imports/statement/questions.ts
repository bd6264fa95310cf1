import dayjs from 'dayjs';
import { formatAmount } from '@/core/money';
import { findAmbiguousDateCell, readDateCell, type DateOrder } from '../dateCells';
import { decimalSeparatorSchema, inferDecimalSeparator } from '../numberCells';
import { getCell, truncateText } from '../table';
import { listAmountEntries } from './amounts';
import type { StatementLayout } from './layout';
import type { StatementMapping, StatementQuestion, StatementRow } from './protocol';
import { isHeadingOf, isPaymentReceipt, readDirection } from './vocabulary';

const MAX_QUOTED_LENGTH = 60;

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

export function createDateOrderQuestion(cells: readonly string[], orders: readonly DateOrder[]): StatementQuestion {
  const example = findAmbiguousDateCell(cells, orders);
  return {
    field: 'dateOrder',
    message: example ? `Which date is ${example}?` : 'The dates in this file disagree. Which order is right?',
    options: orders.map((value) => {
      const reading = readDateCell(example ?? '', value);
      return { value, label: 'date' in reading ? dayjs(reading.date).format('D MMMM YYYY') : DATE_ORDER_LABELS[value] };
    }),
  };
}

export function createDecimalSeparatorQuestion(example: string): StatementQuestion {
  return {
    field: 'decimalSeparator',
    message: `What does the mark in ${example} separate?`,
    options: decimalSeparatorSchema.options.map((value) => ({
      value,
      label: value === inferDecimalSeparator(example, 'decimal') ? 'Decimals' : 'Thousands',
    })),
  };
}

function isDirectionExplicit({ header, bodyRows }: StatementLayout, mapping: StatementMapping): boolean {
  if (mapping.amountColumn === null) {
    return (
      isHeadingOf('debit', getCell(header, mapping.debitColumn)) ||
      isHeadingOf('credit', getCell(header, mapping.creditColumn))
    );
  }
  return bodyRows.some((row) =>
    listAmountEntries(row, mapping).some(({ text, direction }) => direction !== null || text.startsWith('+'))
  );
}

/** Most rows of a statement are money out, so two thirds of money in is suspect. So is a row that says otherwise. */
function looksInverted(
  { bodyRows }: StatementLayout,
  mapping: StatementMapping,
  rows: readonly StatementRow[]
): boolean {
  const incomingLines = new Set(rows.filter(({ amount }) => amount > 0).map(({ line }) => line));
  const isPurchaseWord = (cell: string): boolean => cell.length > 2 && readDirection(cell) === 'out';
  // Only custom puts debits before credits in two unnamed columns, so a simple majority is enough there.
  const hasDoubtfulColumnOrder = mapping.amountColumn === null && incomingLines.size * 2 > rows.length;
  return (
    hasDoubtfulColumnOrder ||
    incomingLines.size * 3 >= rows.length * 2 ||
    rows.some(({ amount, description }) => amount < 0 && isPaymentReceipt(description)) ||
    bodyRows.some(({ line, cells }) => incomingLines.has(line) && cells.some(isPurchaseWord))
  );
}

/** Asks if the file may be a card statement that writes purchases as positive numbers. */
export function findSignQuestion(
  layout: StatementLayout,
  mapping: StatementMapping,
  rows: readonly StatementRow[],
  currency: string
): StatementQuestion | undefined {
  const example = rows.find(({ amount }) => amount > 0);
  if (!example || isDirectionExplicit(layout, mapping) || !looksInverted(layout, mapping, rows)) return undefined;

  const description = truncateText(example.description, MAX_QUOTED_LENGTH);
  const subject = description ? `“${description}”` : `line ${example.line}`;
  return {
    field: 'invertsSign',
    message: `Is ${subject} (${formatAmount(example.amount, currency)}) money out or money in?`,
    options: [
      { value: true, label: 'Money out' },
      { value: false, label: 'Money in' },
    ],
  };
}
