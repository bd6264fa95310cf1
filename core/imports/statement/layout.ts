import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import { Refusal } from '@/core/commands/refusal';
import { LIMITS } from '@/core/limits';
import { isDateCell } from '../dateCells';
import { getCell, truncateText, type TableRow } from '../table';
import { isAmountCell } from './amounts';
import { isHeadingOf, toWords } from './vocabulary';

const MAX_TITLE_ROW_COUNT = 100;
const SAMPLE_ROW_COUNT = 500;

export interface Column {
  index: number;
  /** Empty in a file without a header row. */
  heading: string;
  /** The column's cell in each sampled transaction row. */
  cells: string[];
}

export interface StatementLayout {
  /** The same for every file with these headings. */
  key: string;
  titleRows: TableRow[];
  header: TableRow | undefined;
  bodyRows: TableRow[];
  columns: Column[];
}

export function hasDateAndAmount({ cells }: TableRow): boolean {
  const dateIndex = cells.findIndex(isDateCell);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isAmountCell(cell));
}

function hasOnlyText({ cells }: TableRow): boolean {
  return !cells.some((cell) => isDateCell(cell) || isAmountCell(cell));
}

/** True for a row that names a date column and an amount column in a known language. */
export function isHeaderRow(row: TableRow): boolean {
  const dateIndex = row.cells.findIndex((cell) => isHeadingOf('date', cell));
  const isAmountHeading = (cell: string, index: number): boolean =>
    index !== dateIndex && (isHeadingOf('amount', cell) || isHeadingOf('debit', cell) || isHeadingOf('credit', cell));
  return dateIndex >= 0 && row.cells.some(isAmountHeading) && hasOnlyText(row);
}

export function getHeaderKey({ cells }: TableRow): string {
  return truncateText(cells.map(toWords).join('|').replace(/\|+$/, ''), LIMITS.noteLength).trim();
}

/** Returns the most frequent cell count. Ties go to the smallest. */
function getUsualCellCount(rows: readonly TableRow[]): number {
  const rowCounts = countBy(rows, ({ cells }) => cells.length);
  return Number(maxBy(Object.keys(rowCounts), (cellCount) => rowCounts[cellCount]));
}

/** A summary table can precede the transactions, so the header with the most rows under it is chosen. */
function findKnownHeader(rows: readonly TableRow[]): TableRow | undefined {
  const sections: { header: TableRow; rowCount: number }[] = [];
  for (const row of rows) {
    const section = sections[sections.length - 1];
    if (isHeaderRow(row)) sections.push({ header: row, rowCount: 0 });
    else if (section && hasDateAndAmount(row)) section.rowCount += 1;
  }
  const [largest] = orderBy(sections, ['rowCount', ({ header }) => header.line], ['desc', 'desc']);
  // A header that is repeated on every page counts from its first occurrence.
  return largest && sections.find(({ header }) => getHeaderKey(header) === getHeaderKey(largest.header))?.header;
}

function findHeader(rows: readonly TableRow[]): TableRow | undefined {
  const leadingRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const knownHeader = findKnownHeader(leadingRows);
  if (knownHeader) return knownHeader;

  // In an unknown language, the header is the row of text above the first transaction that spans its columns.
  const firstIndex = leadingRows.findIndex(hasDateAndAmount);
  const [candidate, firstRow] = [leadingRows[firstIndex - 1], leadingRows[firstIndex]];
  if (!candidate || !firstRow || !hasOnlyText(candidate)) return undefined;
  return candidate.cells.filter(Boolean).length > firstRow.cells.filter(Boolean).length / 2 ? candidate : undefined;
}

function createNoTransactionsRefusal(header: TableRow | undefined, [firstRow]: readonly TableRow[]): Refusal {
  if (!header) return new Refusal(422, 'This does not look like a statement: no line has both a date and an amount');
  if (!firstRow) return new Refusal(422, 'This statement has headings but no transactions');
  const missingValue = firstRow.cells.some(isDateCell) ? 'amount such as 12.50' : 'date such as 2026-01-31';
  return new Refusal(422, `No transaction in this file can be read. Line ${firstRow.line} has no ${missingValue}.`);
}

/** Separates the title rows, the header and the body of a statement, and samples its columns. */
export function findStatementLayout(rows: readonly TableRow[]): StatementLayout {
  const header = findHeader(rows);
  const headerIndex = header ? rows.indexOf(header) : -1;
  const bodyRows = rows.slice(headerIndex + 1);
  const sampleRows = bodyRows.slice(0, SAMPLE_ROW_COUNT).filter(hasDateAndAmount);
  if (sampleRows.length === 0) throw createNoTransactionsRefusal(header, bodyRows);

  const columnCount = header?.cells.length ?? getUsualCellCount(sampleRows);
  const columns = range(columnCount).map((index) => ({
    index,
    heading: getCell(header, index),
    cells: sampleRows.map((row) => getCell(row, index)),
  }));
  return {
    key: header ? getHeaderKey(header) : `${columnCount} columns`,
    titleRows: rows.slice(0, Math.max(0, headerIndex)),
    header,
    bodyRows,
    columns,
  };
}
