import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import Big from 'big.js';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { Refusal } from '@/core/commands/refusal';
import { LIMITS } from '@/core/limits';
import { getCurrencyDecimals, isCurrencyCode, toMinorUnits } from '@/core/money';
import { findAmbiguousDateCell, listPossibleDateOrders, readDateCell, type DateOrder } from '../dateCells';
import { detectDecimalSeparator, isAmbiguousNumberCell, readAmountCell, type DecimalSeparator } from '../numberCells';
import {
  assertRowCount,
  getCell,
  toSkippedLine,
  truncateText,
  type Rejection,
  type SkippedLine,
  type TableRow,
} from '../table';
import { isPayment } from './categories';
import { COLUMNS, findSplitwiseLayout, isHeaderRow, WRITTEN_DECIMALS, type SplitwiseLayout } from './layout';
import type { SplitwiseBalances, SplitwisePreview, SplitwiseRow } from './protocol';
import { roundToZeroSum } from './rounding';

/** The numbers of a row as integers with `getWrittenDecimals(currency)` decimals. */
interface WrittenAmounts {
  currency: string;
  cost: number;
  nets: number[];
}

const FINGERPRINT_ROW_COUNT = 5;

const getWrittenDecimals = (currency: string): number => Math.max(WRITTEN_DECIMALS, getCurrencyDecimals(currency));
const toMajorUnits = (written: number, currency: string): Big => new Big(`${written}e-${getWrittenDecimals(currency)}`);

/** Identifies a Splitwise group by its oldest rows, so that a later or re-saved export of it is recognised too. */
export function computeFingerprint(rows: readonly SplitwiseRow[]): string {
  const fields = rows
    .slice(0, FINGERPRINT_ROW_COUNT)
    .map(({ date, description, currency, amount }) => [date, description.toLowerCase(), currency, amount]);
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(fields))));
}

function roundNets(nets: number[], currency: string): number[] {
  if (getWrittenDecimals(currency) === getCurrencyDecimals(currency)) return nets;
  const majorUnits = nets.map((net) => toMajorUnits(net, currency));
  return roundToZeroSum(majorUnits, currency);
}

function sumBalances({ people }: SplitwiseLayout, entries: readonly WrittenAmounts[]): SplitwiseBalances {
  return mapValues(groupBy(entries, 'currency'), (currencyEntries, currency) => {
    const sums = people.map((_, index) => sumBy(currencyEntries, ({ nets }) => nets[index] ?? 0));
    const amounts = roundNets(sums, currency);
    return Object.fromEntries(people.map(({ name }, index) => [name, amounts[index] ?? 0]));
  });
}

/** Splitwise writes ISO dates. Only a file that a spreadsheet saved again can leave the order open. */
function requireDateOrder({ bodyRows }: SplitwiseLayout): DateOrder {
  const cells = bodyRows.map((row) => getCell(row, COLUMNS.date));
  const orders = listPossibleDateOrders(cells);
  if (orders[0] && orders.length === 1) return orders[0];
  const example = findAmbiguousDateCell(cells, orders) ?? 'its dates';
  throw new Refusal(
    422,
    `This file does not show whether the day or the month comes first in ${example}. ` +
      'Export it from Splitwise again, and import it without saving it in a spreadsheet.'
  );
}

function readAmounts(
  row: TableRow,
  { people }: SplitwiseLayout,
  decimalSeparator: DecimalSeparator | null
): WrittenAmounts | Rejection {
  const currency = getCell(row, COLUMNS.currency).toUpperCase();
  if (!/^[A-Z]{3}$/.test(currency)) return { reason: 'It has no currency in the fifth column' };
  if (!isCurrencyCode(currency)) return { reason: `Tallykin does not support the currency ${currency}` };

  const decimals = getWrittenDecimals(currency);
  const separator = decimalSeparator ?? (decimals > WRITTEN_DECIMALS ? '.' : null);
  const amounts: number[] = [];
  for (const column of [COLUMNS.cost, ...people.map((person) => person.column)]) {
    const cell = getCell(row, column);
    if (!separator && isAmbiguousNumberCell(cell)) {
      return { reason: `The file does not show whether “${cell}” has decimals or thousands` };
    }
    const reading = readAmountCell(cell, decimals, separator);
    if ('reason' in reading) return reading;
    amounts.push(reading.amount);
  }
  const [cost = 0, ...nets] = amounts;
  return { currency, cost, nets };
}

function readEntry(
  row: TableRow,
  { currency, cost, nets }: WrittenAmounts,
  dateOrder: DateOrder
): SplitwiseRow | Rejection {
  const dateReading = readDateCell(getCell(row, COLUMNS.date), dateOrder);
  if ('reason' in dateReading) return dateReading;
  if (getCell(row, COLUMNS.cost) === '') return { reason: 'It has no cost' };
  if (sum(nets) !== 0) return { reason: 'The people’s amounts do not add up to zero' };
  if (!nets.some(Boolean)) return { reason: 'It changes no balance, so the file does not show who paid' };

  const description = truncateText(getCell(row, COLUMNS.description), LIMITS.noteLength);
  const category = truncateText(getCell(row, COLUMNS.category), LIMITS.nameLength);
  return {
    line: row.line,
    kind: isPayment(category, description) ? 'payment' : 'expense',
    date: dateReading.date,
    description,
    category,
    currency,
    amount: toMinorUnits(toMajorUnits(cost, currency), currency),
    nets: roundNets(nets, currency),
  };
}

function isFooterRow(row: TableRow): boolean {
  return getCell(row, COLUMNS.category) === '' && getCell(row, COLUMNS.cost) === '';
}

function requireLayout(table: readonly TableRow[]): SplitwiseLayout {
  const layout = findSplitwiseLayout(table);
  if (!layout) {
    throw new Refusal(
      422,
      table.every(isHeaderRow)
        ? 'This file has headings but no expenses'
        : 'This is not a Splitwise export. Its columns must be Date, Description, Category, Cost and Currency, then one per person.'
    );
  }
  if (layout.people.length > LIMITS.memberCount) {
    throw new Refusal(422, `This file has ${layout.people.length} people. A group can have ${LIMITS.memberCount}.`);
  }
  return layout;
}

/** Reads the file that Splitwise's "Export as spreadsheet" writes. */
export function previewSplitwise(table: readonly TableRow[]): SplitwisePreview {
  const layout = requireLayout(table);
  const dateOrder = requireDateOrder(layout);
  const decimalSeparator = detectDecimalSeparator(layout.bodyRows.flatMap(({ cells }) => cells.slice(COLUMNS.cost)));
  const rows: SplitwiseRow[] = [];
  const skipped: SkippedLine[] = [];
  const entryAmounts: WrittenAmounts[] = [];
  const footerAmounts: WrittenAmounts[] = [];

  for (const row of layout.bodyRows) {
    const amounts = readAmounts(row, layout, decimalSeparator);
    if ('reason' in amounts) {
      skipped.push(toSkippedLine(row, amounts.reason));
      continue;
    }
    if (isFooterRow(row)) {
      footerAmounts.push(amounts);
      continue;
    }
    const entry = readEntry(row, amounts, dateOrder);
    if ('reason' in entry) {
      skipped.push(toSkippedLine(row, entry.reason));
      continue;
    }
    rows.push(entry);
    entryAmounts.push(amounts);
  }

  assertRowCount(rows.length, skipped);
  return {
    people: layout.people.map(({ name }) => name),
    rows,
    balances: sumBalances(layout, entryAmounts),
    skipped,
    fileTotals: sumBalances(layout, footerAmounts),
    fingerprint: computeFingerprint(rows),
  };
}
