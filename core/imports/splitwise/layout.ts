import sum from 'lodash/sum';
import { LIMITS } from '@/core/limits';
import { splitNumber } from '@/core/money/parse';
import { isDateCell } from '../dateCells';
import { readAmountCell } from '../numberCells';
import { getCell, truncateText, type TableRow } from '../table';

/** The headings are in the exporting user's language, so these columns are found by position. */
export const COLUMNS = { date: 0, description: 1, category: 2, cost: 3, currency: 4, firstPerson: 5 } as const;

/** Splitwise writes two decimals in every currency, yen included. */
export const WRITTEN_DECIMALS = 2;

const MAX_TITLE_ROW_COUNT = 100;
// Leaves room for the number that tells equal names apart.
const MAX_NAME_LENGTH = LIMITS.nameLength - ' (200)'.length;

export interface SplitwiseLayout {
  people: { name: string; column: number }[];
  bodyRows: TableRow[];
}

const isNumberCell = (cell: string): boolean => splitNumber(cell) !== null;

function isEntryRow(row: TableRow): boolean {
  return (
    isDateCell(getCell(row, COLUMNS.date)) &&
    /^[a-z]{3}$/i.test(getCell(row, COLUMNS.currency)) &&
    row.cells.slice(COLUMNS.firstPerson).some(isNumberCell)
  );
}

export function isHeaderRow(row: TableRow): boolean {
  const hasEveryHeading = Object.values(COLUMNS).every((column) => getCell(row, column) !== '');
  return hasEveryHeading && !/\d/.test(getCell(row, COLUMNS.date) + getCell(row, COLUMNS.cost));
}

function listPeople(header: TableRow, bodyRows: readonly TableRow[]): SplitwiseLayout['people'] {
  const people: SplitwiseLayout['people'] = [];
  for (const [column, heading] of header.cells.entries()) {
    if (column < COLUMNS.firstPerson || heading === '') continue;
    const hasAmounts = bodyRows.some((row) => isNumberCell(getCell(row, column)));
    if (!hasAmounts) continue;
    const baseName = truncateText(heading, MAX_NAME_LENGTH).trim();
    let name = baseName;
    for (let number = 2; people.some((person) => person.name === name); number++) name = `${baseName} (${number})`;
    people.push({ name, column });
  }
  return people;
}

/** Returns undefined if `table` does not have the columns of a Splitwise export. */
export function findSplitwiseLayout(table: readonly TableRow[]): SplitwiseLayout | undefined {
  const firstEntryIndex = table.slice(0, MAX_TITLE_ROW_COUNT).findIndex(isEntryRow);
  const header = table.slice(0, Math.max(0, firstEntryIndex)).reverse().find(isHeaderRow);
  if (!header) return undefined;
  const bodyRows = table.slice(table.indexOf(header) + 1);
  const people = listPeople(header, bodyRows);
  return people.length > 1 ? { people, bodyRows } : undefined;
}

/** True if `table` has the columns of a Splitwise export and the people's amounts in its first rows cancel out. */
export function isSplitwiseExport(table: readonly TableRow[]): boolean {
  const layout = findSplitwiseLayout(table.slice(0, MAX_TITLE_ROW_COUNT));
  if (!layout) return false;
  const netsByRow = layout.bodyRows.filter(isEntryRow).map((row) =>
    layout.people.map(({ column }) => {
      const reading = readAmountCell(getCell(row, column), WRITTEN_DECIMALS, null);
      return 'amount' in reading ? reading.amount : NaN;
    })
  );
  return netsByRow.some((nets) => nets.some(Boolean)) && netsByRow.every((nets) => sum(nets) === 0);
}
