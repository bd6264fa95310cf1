import sumBy from 'lodash/sumBy';
import { LIMITS } from '@/core/limits';
import { isCurrencyCode } from '@/core/money';
import { readDateCell, type DateOrder } from '../dateCells';
import { getCell, toSkippedLine, truncateText, type Rejection, type SkippedLine, type TableRow } from '../table';
import { createAmountReader, isAmountCell } from './amounts';
import { getHeaderKey, hasDateAndAmount, isHeaderRow, type Column, type StatementLayout } from './layout';
import type { StatementMapping, StatementRow } from './protocol';
import { isBalanceDescription, isFailedStatus, isHeadingOf, isPendingStatus, isTotalDescription } from './vocabulary';

type ResolvedMapping = StatementMapping & { dateOrder: DateOrder };

const SUMMARY_REASON = 'It is a balance or a total, not a transaction';

function joinDescription(parts: readonly string[]): string {
  return truncateText([...new Set(parts.filter(Boolean))].join(' · '), LIMITS.noteLength);
}

function readDescription(row: TableRow, { descriptionColumns }: StatementMapping): string {
  return joinDescription(descriptionColumns.map((column) => getCell(row, column)));
}

/** Returns the currency in a heading such as "Amount (EUR)" or "Amount in EUR". */
function findHeadingCurrency({ header }: StatementLayout, mapping: StatementMapping): string | undefined {
  const heading = getCell(header, mapping.amountColumn ?? mapping.debitColumn).toUpperCase();
  const code = /\b([A-Z]{3})\)?$/.exec(heading)?.[1];
  return code && isCurrencyCode(code) ? code : undefined;
}

/** Returns the column that gives the currency of each row's amount. */
function findCurrencyColumn(layout: StatementLayout, mapping: StatementMapping): Column | undefined {
  if (findHeadingCurrency(layout, mapping)) return undefined;
  // A currency column that follows "Original amount" belongs to that amount.
  const isForeign = (index: number): boolean => isHeadingOf('foreign', getCell(layout.header, index));
  return layout.columns.find(
    ({ heading, index }) => isHeadingOf('currency', heading) && !isForeign(index) && !isForeign(index - 1)
  );
}

/** Returns the currency that the file names. Of several, `accountCurrency` is preferred. */
export function findFileCurrency(
  layout: StatementLayout,
  mapping: StatementMapping,
  accountCurrency: string
): string | null {
  const cells = findCurrencyColumn(layout, mapping)?.cells ?? [];
  const codes = cells.map((cell) => cell.toUpperCase()).filter(isCurrencyCode);
  if (codes.includes(accountCurrency)) return accountCurrency;
  return codes[0] ?? findHeadingCurrency(layout, mapping) ?? null;
}

function createRowReader(
  layout: StatementLayout,
  mapping: ResolvedMapping,
  currency: string
): (row: TableRow) => StatementRow | Rejection {
  const readAmount = createAmountReader(layout.bodyRows, mapping, currency);
  const statusColumn = layout.columns.find(({ heading }) => isHeadingOf('status', heading))?.index ?? null;
  const currencyColumn = findCurrencyColumn(layout, mapping)?.index ?? null;
  const fileCurrency = findFileCurrency(layout, mapping, currency);

  return (row) => {
    const dateCell = getCell(row, mapping.dateColumn);
    const status = getCell(row, statusColumn);
    const rowCurrency = getCell(row, currencyColumn).toUpperCase();
    const description = readDescription(row, mapping);
    if (isPendingStatus(status) || isPendingStatus(dateCell)) return { reason: 'It is still pending at the bank' };
    if (isFailedStatus(status)) return { reason: 'The bank declined or cancelled it' };
    if (isBalanceDescription(description) || isBalanceDescription(dateCell)) return { reason: SUMMARY_REASON };

    const dateReading = readDateCell(dateCell, mapping.dateOrder);
    if ('reason' in dateReading) return row.cells.some(isTotalDescription) ? { reason: SUMMARY_REASON } : dateReading;
    if (row.cells.slice(layout.columns.length).some(Boolean)) {
      return { reason: 'It has more columns than the other lines, so its amount is not certain' };
    }
    if (isCurrencyCode(rowCurrency) && rowCurrency !== fileCurrency) {
      return { reason: `It is in ${rowCurrency}, not ${fileCurrency ?? currency}` };
    }
    const amountReading = readAmount(row);
    if ('reason' in amountReading) return amountReading;
    return { line: row.line, date: dateReading.date, amount: amountReading.amount, description };
  };
}

/** True for a row that holds only more of the previous row's description. */
function isContinuationRow(row: TableRow, mapping: StatementMapping): boolean {
  // A note at the end of a file starts in the first column.
  const blankColumns = [0, mapping.dateColumn, mapping.amountColumn, mapping.debitColumn, mapping.creditColumn];
  if (blankColumns.some((column) => getCell(row, column) !== '')) return false;
  const description = readDescription(row, mapping);
  return description !== '' && !isBalanceDescription(description) && !isTotalDescription(description);
}

/** "Total" is also the name of a fuel station, so a dated row is a total only if it equals the sum of the others. */
function isTotalOf(row: StatementRow, previousRows: readonly StatementRow[]): boolean {
  return previousRows.length > 1 && isTotalDescription(row.description) && row.amount === sumBy(previousRows, 'amount');
}

/** Reads every body row as a transaction, a continuation of one, or a skipped line. */
export function readStatementRows(
  layout: StatementLayout,
  mapping: ResolvedMapping,
  currency: string
): { rows: StatementRow[]; skipped: SkippedLine[] } {
  const { titleRows, header, bodyRows } = layout;
  const readRow = createRowReader(layout, mapping, currency);
  const rows: StatementRow[] = [];
  const skipped = titleRows.filter(hasDateAndAmount).map((row) => toSkippedLine(row, 'It is above the headings'));
  let continuedRow: StatementRow | undefined;
  let isInOtherTable = false;

  for (const row of bodyRows) {
    if (continuedRow && isContinuationRow(row, mapping)) {
      continuedRow.description = joinDescription([continuedRow.description, readDescription(row, mapping)]);
      continue;
    }
    continuedRow = undefined;
    const reading = isInOtherTable ? { reason: 'It belongs to a second table with other columns' } : readRow(row);
    if ('reason' in reading) {
      const isTitle =
        !header && rows.length === 0 && !row.cells.some(isAmountCell) && row.cells.filter(Boolean).length < 3;
      if (isHeaderRow(row)) isInOtherTable = getHeaderKey(row) !== layout.key;
      else if (!isTitle) skipped.push(toSkippedLine(row, reading.reason));
    } else if (row === bodyRows[bodyRows.length - 1] && isTotalOf(reading, rows)) {
      skipped.push(toSkippedLine(row, SUMMARY_REASON));
    } else {
      rows.push(reading);
      continuedRow = reading;
    }
  }
  return { rows, skipped };
}
