import compact from 'lodash/compact';
import { Refusal } from '@/core/commands/refusal';
import { LIMITS } from '@/core/limits';
import { getCurrencyDecimals } from '@/core/money';
import { dependsOnDateOrder, listPossibleDateOrders } from '../dateCells';
import {
  detectDecimalSeparator,
  inferDecimalSeparator,
  isAmbiguousNumberCell,
  type DecimalSeparator,
} from '../numberCells';
import { isSplitwiseExport } from '../splitwise/layout';
import { assertRowCount, getCell, truncateText, type TableRow } from '../table';
import { listAmountEntries } from './amounts';
import { findStatementLayout, type StatementLayout } from './layout';
import { proposeMapping } from './proposeMapping';
import type { StatementMapping, StatementPreview } from './protocol';
import { createDateOrderQuestion, createDecimalSeparatorQuestion, findSignQuestion } from './questions';
import { findFileCurrency, readStatementRows } from './readRows';

function mergeMapping(layout: StatementLayout, currency: string, choices: Partial<StatementMapping>): StatementMapping {
  const hasChosenDebitOrCredit = typeof (choices.debitColumn ?? choices.creditColumn) === 'number';
  const mapping = {
    ...proposeMapping(layout, currency),
    ...(hasChosenDebitOrCredit && { amountColumn: null, directionColumn: null }),
    ...choices,
  };
  const { dateColumn, descriptionColumns, amountColumn, debitColumn, creditColumn } = mapping;
  const moneyColumns = [amountColumn, debitColumn, creditColumn].filter((column) => column !== null);
  if (moneyColumns.length === 0) throw new Refusal(422, 'Choose the column that holds the amounts');
  if (Math.max(dateColumn, ...descriptionColumns, ...moneyColumns) >= layout.columns.length) {
    throw new Refusal(422, `This file has only ${layout.columns.length} columns`);
  }
  return mapping;
}

/** Returns the file's decimal separator or, if it is open, a number that depends on it. */
function resolveDecimalSeparator(
  layout: StatementLayout,
  mapping: StatementMapping,
  currency: string
): { separator: DecimalSeparator | null; ambiguousCell?: string } {
  const cells = layout.bodyRows.flatMap((row) => listAmountEntries(row, mapping).map(({ text }) => text));
  const separator = detectDecimalSeparator(cells);
  const ambiguousCell = separator ? undefined : cells.find(isAmbiguousNumberCell);
  if (!ambiguousCell) return { separator };

  const decimals = getCurrencyDecimals(currency);
  if (decimals === 0) return { separator: inferDecimalSeparator(ambiguousCell, 'grouping') };
  if (decimals >= 3) return { separator: inferDecimalSeparator(ambiguousCell, 'decimal') };
  return { separator: mapping.decimalSeparator, ambiguousCell };
}

/**
 * Reads a bank or card statement in `currency`. `requestedMapping` overrides the proposed columns and answers
 * questions. Where the file shows the date order or the decimal separator, the file wins.
 */
export function previewStatement(
  table: readonly TableRow[],
  currency: string,
  requestedMapping: Partial<StatementMapping> = {}
): StatementPreview {
  if (isSplitwiseExport(table)) {
    throw new Refusal(422, 'This is a Splitwise export, not a statement. Import it from the Groups tab.');
  }
  const layout = findStatementLayout(table);
  const choices = (requestedMapping.layout ?? layout.key) === layout.key ? requestedMapping : {};
  const merged = mergeMapping(layout, currency, choices);

  const dateCells = [...new Set(layout.bodyRows.map((row) => getCell(row, merged.dateColumn)))];
  const dateOrders = listPossibleDateOrders(dateCells);
  const dateOrder = dateOrders.find((order) => dateOrders.length === 1 || order === merged.dateOrder) ?? null;
  const { separator, ambiguousCell } = resolveDecimalSeparator(layout, merged, currency);
  // The mapping is remembered, so it must not hold an order that neither the file nor the user gave.
  const knownDateOrder = dateOrders.length > 1 || dateCells.some(dependsOnDateOrder) ? dateOrder : merged.dateOrder;
  const mapping = { ...merged, dateOrder: knownDateOrder, decimalSeparator: separator };

  const provisionalOrder = dateOrder ?? dateOrders[0] ?? 'dayFirst';
  const { rows, skipped } = readStatementRows(layout, { ...mapping, dateOrder: provisionalOrder }, currency);
  // If chosen columns give no rows, the user needs the preview to correct them.
  if (rows.length > 0 || choices.dateColumn === undefined) assertRowCount(rows.length, skipped);

  return {
    rows: dateOrder ? rows : rows.map((row) => ({ ...row, date: null })),
    mapping,
    questions: compact([
      !dateOrder && createDateOrderQuestion(dateCells, dateOrders),
      !separator && ambiguousCell && createDecimalSeparatorQuestion(ambiguousCell),
      mapping.invertsSign === null && findSignQuestion(layout, mapping, rows, currency),
    ]),
    skipped,
    columns: layout.columns.map(({ heading, cells }) => ({
      heading: truncateText(heading, LIMITS.nameLength),
      example: truncateText(cells.find(Boolean) ?? '', LIMITS.nameLength),
    })),
    dateOrders,
    isDecimalSeparatorAmbiguous: ambiguousCell !== undefined,
    fileCurrency: findFileCurrency(layout, mapping, currency),
  };
}
